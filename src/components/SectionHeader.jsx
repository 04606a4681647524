import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';
import { useIsCompact } from './useIsCompact';

export function SectionHeader({ title, actionLabel, onAction }) {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.row, isCompact && styles.wrapped]}>
      <AppText
        variant="heading"
        accessibilityRole="header"
        style={styles.title}
      >
        {title}
      </AppText>
      {actionLabel ? (
        <TextButton
          label={actionLabel}
          onPress={onAction}
          style={!isCompact && styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
    marginBottom: -2,
  },
  wrapped: { flexWrap: 'wrap' },
  title: { flexShrink: 1 },
  // The touch target overhangs the row, so that an action doesn't change its height.
  action: { marginVertical: -11 },
});
