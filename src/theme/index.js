export { radii, sizes, spacing } from './metrics';
export {
  createThemedStyles,
  ThemeProvider,
  useColor,
  useTheme,
} from './ThemeProvider';
export {
  fonts,
  MAX_FONT_SCALE,
  MAX_HEADER_FONT_SCALE,
  typography,
} from './typography';
