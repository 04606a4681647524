import { useState } from 'react';
import { TextInput, View } from 'react-native';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useIsCompact } from '../useIsCompact';
import { Field } from './Field';
import { useInputBoxStyle } from './useInputBoxStyle';

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

export function TextField({
  label,
  error,
  hint,
  icon,
  prefix,
  suffix,
  trailing,
  isPassword = false,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  // At large font sizes, an icon that only repeats the label gives its width to the text.
  const isIconHidden = useIsCompact() && Boolean(label);
  const boxStyle = useInputBoxStyle({
    isFocused,
    hasError: Boolean(error),
  });

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  const buttons = isPassword ? (
    <IconButton
      icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
      variant="plain"
      color="textSecondary"
      accessibilityLabel={
        isPasswordVisible ? 'Hide characters' : 'Show characters'
      }
      onPress={() => setIsPasswordVisible(!isPasswordVisible)}
    />
  ) : (
    trailing
  );

  return (
    <Field label={label} error={error} hint={hint} style={containerStyle}>
      <View style={boxStyle}>
        {icon && !isIconHidden ? (
          <Icon name={icon} color="textSecondary" />
        ) : null}
        {prefix ? (
          <AppText variant="input" color="textSecondary">
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isPassword && !isPasswordVisible}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.focusOutline}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
        />
        {suffix ? (
          <AppText variant="input" color="textSecondary">
            {suffix}
          </AppText>
        ) : null}
        {buttons ? <View style={styles.buttons}>{buttons}</View> : null}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.cardGap,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 76,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
  buttons: {
    flexDirection: 'row',
    marginLeft: -spacing.sm,
    marginRight: -spacing.cardGap,
  },
}));
