import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';

const MESSAGE_WIDTH = 256;

export function EmptyState({
  icon,
  tone = 'brand',
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
}) {
  const { text, fill } = useTheme().colors.tones[tone];
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: fill }]}>
        <Icon name={icon} size={38} color={text} />
      </View>
      <AppText variant="title" align="center" accessibilityRole="header">
        {title}
      </AppText>
      {message ? (
        <AppText
          color="textSecondary"
          align="center"
          style={{ maxWidth: MESSAGE_WIDTH * fontScale }}
        >
          {message}
        </AppText>
      ) : null}
      {actionLabel ? (
        <Button
          label={actionLabel}
          icon={actionIcon}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxxl,
    paddingBottom: 64,
  },
  circle: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
  action: {
    minWidth: 190,
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
