import { useController, useFormContext } from 'react-hook-form';
import { ChipGroup } from '../ChipGroup';
import { SwitchRow } from '../SwitchRow';
import { Field } from './Field';
import { FieldAnchor } from './Form';
import { TextField } from './TextField';

/** Connects any control to the enclosing Form. `children` receives `{ field, fieldState }`. */
export function FormField({
  name,
  rules,
  label,
  hint,
  shouldShowError = true,
  style,
  children,
}) {
  const { field, fieldState } = useController({ name, rules });
  return (
    <FieldAnchor name={name} style={style}>
      <Field
        label={label}
        hint={hint}
        error={shouldShowError ? fieldState.error?.message : undefined}
      >
        {children({ field, fieldState })}
      </Field>
    </FieldAnchor>
  );
}

/** `nextField` names the field that the return key focuses. */
export function FormTextField({
  name,
  rules,
  nextField,
  containerStyle,
  ...textFieldProps
}) {
  const { setFocus } = useFormContext();
  const nextFieldProps = nextField && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextField),
  };
  return (
    <FormField
      name={name}
      rules={rules}
      shouldShowError={false}
      style={containerStyle}
    >
      {({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...nextFieldProps}
          {...textFieldProps}
        />
      )}
    </FormField>
  );
}

export function FormChipGroup({ name, rules, label, hint, ...chipGroupProps }) {
  return (
    <FormField name={name} rules={rules} label={label} hint={hint}>
      {({ field }) => (
        <ChipGroup
          accessibilityLabel={label}
          value={field.value}
          onChange={field.onChange}
          {...chipGroupProps}
        />
      )}
    </FormField>
  );
}

export function FormSwitch({ name, rules, ...switchRowProps }) {
  return (
    <FormField name={name} rules={rules}>
      {({ field }) => (
        <SwitchRow
          value={field.value}
          onValueChange={field.onChange}
          {...switchRowProps}
        />
      )}
    </FormField>
  );
}
