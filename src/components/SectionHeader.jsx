import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

export function SectionHeader({ title, actionLabel, onAction }) {
  return (
    <View style={styles.row}>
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
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    marginBottom: -2,
  },
  title: { flex: 1 },
  // The touch target overhangs the row, so that an action doesn't change its height.
  action: { marginVertical: -11 },
});
