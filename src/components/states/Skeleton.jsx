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
import { spacing, useTheme } from '../../theme';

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

const styles = StyleSheet.create({
  group: { gap: spacing.cardGap },
});
