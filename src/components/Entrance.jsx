import { useEffect, useState } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 300;
const STAGGER_MS = 45;
const SLIDE_DISTANCE = 12;
const ANIMATED_ROW_COUNT = 6;

/** Fades and slides its children in on mount. Rows past the first few appear at once. */
export function Entrance({ index = 0, style, children }) {
  const shouldReduceMotion = useReducedMotion();
  // A recycled list row receives a new index, which must not restart the animation.
  const [initialIndex] = useState(index);
  const shouldAnimate =
    !shouldReduceMotion && initialIndex < ANIMATED_ROW_COUNT;
  const progress = useSharedValue(shouldAnimate ? 0 : 1);

  useEffect(() => {
    if (shouldAnimate) {
      progress.set(
        withDelay(
          initialIndex * STAGGER_MS,
          withTiming(1, { duration: DURATION_MS }),
        ),
      );
    }
  }, [initialIndex, progress, shouldAnimate]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
