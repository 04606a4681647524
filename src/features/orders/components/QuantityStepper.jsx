import { useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { getDecimalKeyboardType, IconButton } from '../../../components';
import { useInputBoxStyle } from '../../../components/form/useInputBoxStyle';
import {
  createThemedStyles,
  fonts,
  MAX_FONT_SCALE,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../../theme';
import { stepQuantity } from '../utils/orderForm';

const CHARACTER_WIDTH = 11;
const MIN_CHARACTER_COUNT = 5;

export function QuantityStepper({ productName, value, hasError, onChange }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontScale } = useWindowDimensions();
  const width =
    Math.max(value.length, MIN_CHARACTER_COUNT) *
    CHARACTER_WIDTH *
    Math.min(fontScale, MAX_FONT_SCALE);
  const boxStyle = useInputBoxStyle({ isFocused, hasError });

  return (
    <View style={[boxStyle, styles.stepper]}>
      <IconButton
        icon="remove"
        variant="plain"
        accessibilityLabel={`Less ${productName}`}
        onPress={() => onChange(stepQuantity(value, -1))}
      />
      <TextInput
        accessibilityLabel={`Quantity of ${productName}`}
        keyboardType={getDecimalKeyboardType()}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { width }]}
      />
      <IconButton
        icon="add"
        variant="plain"
        accessibilityLabel={`More ${productName}`}
        onPress={() => onChange(stepQuantity(value, 1))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    gap: 0,
    paddingHorizontal: 0,
  },
  input: {
    ...typography.input,
    fontFamily: fonts.semiBold,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    textAlign: 'center',
    color: colors.textPrimary,
  },
}));
