import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function TextButton({
  label,
  onPress,
  color = 'brand',
  icon,
  isDisabled = false,
  accessibilityLabel = label,
  textProps,
  style,
}) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      {icon ? <Icon isInline name={icon} size={16} color={color} /> : null}
      <AppText variant="label" color={color} {...textProps}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  disabled: { opacity: 0.45 },
});
