import Ionicons from '@expo/vector-icons/Ionicons';
import { useColor } from '../theme';

const MAX_INLINE_SCALE = 1.7;

/**
 * A decorative icon: the control or text beside it carries the accessible name.
 * With `isInline`, it grows with the font size of that text.
 */
export function Icon({
  name,
  size = 20,
  color = 'textPrimary',
  isInline = false,
  style,
}) {
  return (
    <Ionicons
      aria-hidden
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_INLINE_SCALE}
      name={name}
      size={size}
      color={useColor(color)}
      style={style}
    />
  );
}
