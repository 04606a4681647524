import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { useInputBoxStyle } from './useInputBoxStyle';

/** Looks like an input, and opens a sheet or picker. `children` replace the drawn `valueText`. */
export function SelectField({
  label,
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  error,
  hint,
  onPress,
  children,
}) {
  const boxStyle = useInputBoxStyle({
    hasError: Boolean(error),
  });
  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        accessibilityValue={{ text: valueText || placeholder }}
        onPress={() => onPress()}
        style={boxStyle}
      >
        <View style={styles.value}>
          {children ?? (
            <AppText
              variant="input"
              color={valueText ? 'textPrimary' : 'textSecondary'}
              style={styles.text}
            >
              {valueText || placeholder}
            </AppText>
          )}
        </View>
        <Icon name={icon} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingVertical: spacing.cardGap,
  },
  text: { flexShrink: 1 },
});
