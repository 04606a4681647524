import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The base of every tappable control: a role, and feedback while pressed. */
export function Touchable({ style, ...pressableProps }) {
  const shouldReduceMotion = useReducedMotion();
  const pressedStyle = [styles.dimmed, !shouldReduceMotion && styles.scaled];
  return (
    <Pressable
      accessibilityRole="button"
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.97 }] },
});
