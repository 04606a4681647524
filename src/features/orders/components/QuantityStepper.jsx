import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from '../../../components';
import { createThemedStyles, radii, sizes, typography } from '../../../theme';
import { stepQuantity } from '../utils/orderForm';

export function QuantityStepper({ productName, value, hasError, onChange }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.stepper,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      <IconButton
        icon="remove"
        variant="plain"
        accessibilityLabel={`Less ${productName}`}
        onPress={() => onChange(stepQuantity(value, -1))}
      />
      <TextInput
        accessibilityLabel={`Quantity of ${productName}`}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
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
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: radii.control,
    backgroundColor: colors.inputFill,
  },
  focused: { borderColor: colors.focusOutline },
  invalid: { borderColor: colors.error },
  input: {
    ...typography.heading,
    width: 72,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineWidth: 0,
    textAlign: 'center',
    color: colors.textPrimary,
  },
}));
