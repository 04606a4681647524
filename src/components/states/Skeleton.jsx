import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { Card, Divider } from '../Card';

const PULSE_DURATION_MS = 800;

export function Skeleton({ width = '100%', height, radius = 6 }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.skeleton,
      }}
    />
  );
}

/** Pulses the skeletons inside it, and stands for them to a screen reader. */
export function SkeletonGroup({ style, children }) {
  const shouldReduceMotion = useReducedMotion();
  const opacity = useSharedValue(1);

  useEffect(() => {
    if (!shouldReduceMotion) {
      opacity.set(
        withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
      );
    }
    return () => cancelAnimation(opacity);
  }, [opacity, shouldReduceMotion]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel="Loading"
      style={[styles.group, style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonList({ count = 5 }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <SkeletonCard key={index} />
      ))}
    </SkeletonGroup>
  );
}

function SkeletonCard() {
  return (
    <Card>
      <View style={styles.row}>
        <Skeleton
          width={sizes.iconSquare}
          height={sizes.iconSquare}
          radius={radii.iconSquare}
        />
        <View style={styles.lines}>
          <Skeleton width="75%" height={14} />
          <Skeleton width="50%" height={10} />
        </View>
        <Skeleton width={64} height={16} />
      </View>
      <Divider />
      <View style={styles.row}>
        <Skeleton width="45%" height={10} />
        <Skeleton width={84} height={20} radius={radii.full} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.cardGap },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
