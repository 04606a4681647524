import { StyleSheet, Switch, View } from 'react-native';
import { sizes, spacing, useTheme } from '../theme';
import { AppText } from './AppText';

export function SwitchRow({
  leading,
  label,
  description,
  value,
  onValueChange,
  isDisabled = false,
}) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      <Switch
        accessibilityLabel={label}
        disabled={isDisabled}
        hitSlop={spacing.sm}
        value={value}
        onValueChange={onValueChange}
        thumbColor={colors.onHeader}
        trackColor={{ false: colors.controlOutline, true: colors.brand }}
        ios_backgroundColor={colors.controlOutline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
