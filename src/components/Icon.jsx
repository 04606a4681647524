import Ionicons from '@expo/vector-icons/Ionicons';
import { useColor } from '../theme';

/** A decorative icon: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'textPrimary', style }) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={useColor(color)}
      style={style}
    />
  );
}
