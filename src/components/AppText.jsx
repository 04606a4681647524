import { StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, typography, useColor } from '../theme';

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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
