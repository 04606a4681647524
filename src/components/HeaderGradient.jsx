import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The navy-to-teal ground of tile headers, summary cards and the sign-in screen. */
export function HeaderGradient(viewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={colors.headerGradient}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      {...viewProps}
    />
  );
}
