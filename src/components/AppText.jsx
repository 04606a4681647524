import { StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, typography, useColor } from '../theme';

// Text that is already large grows less, as the platforms' own does, so that an amount still fits.
const LARGE_TEXT_MAX_SCALES = { display: 1.4, amount: 1.6 };

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...textProps
}) {
  const textColor = useColor(color);
  return (
    <Text
      maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: textColor, textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
