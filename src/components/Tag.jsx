import { StyleSheet, View } from 'react-native';
import { fonts, radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A small tinted pill. `colors` ({ text, fill }) overrides `tone`. */
export function Tag({ label, icon, tone = 'brand', colors, style }) {
  const theme = useTheme();
  const { text, fill } = colors ?? theme.colors.tones[tone];
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.tag,
          { backgroundColor: fill, borderColor: text },
          style,
        ]}
      >
        {icon ? <Icon isInline name={icon} size={14} color={text} /> : null}
        <AppText variant="caption" color={text} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its label in a column, and centred in a row.
  container: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1, fontFamily: fonts.semiBold },
});
