import { View } from 'react-native';
import { createThemedStyles, radii, spacing, useColor } from '../theme';

/** `progress` is a fraction, clamped to the range 0 to 1. */
export function ProgressBar({ progress, color = 'brand', accessibilityLabel }) {
  const styles = useStyles();
  const backgroundColor = useColor(color);
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

export function StepBar({ stepCount, completedCount, accessibilityLabel }) {
  const styles = useStyles();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={completedCount}
      style={styles.steps}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.track,
            styles.step,
            index < completedCount && styles.completed,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.skeleton,
  },
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1 },
  completed: { backgroundColor: colors.brand },
}));
