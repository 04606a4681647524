import { useFormContext, useWatch } from 'react-hook-form';
import { FormField, SelectField } from '../../../components';
import { useOpenModal } from '../../records/hooks/useModalResult';

/** A field that holds an ID or null, chosen in the modal route `pickerRoute`. */
export function PickerField({ name, rules, pickerRoute, ...selectProps }) {
  const { setValue } = useFormContext();
  const selectedId = useWatch({ name });
  const openPicker = useOpenModal(pickerRoute, id =>
    setValue(name, id, { shouldValidate: true }),
  );

  return (
    <FormField name={name} rules={rules} shouldShowError={false}>
      {({ fieldState }) => (
        <SelectField
          icon="chevron-forward"
          error={fieldState.error?.message}
          onPress={() => openPicker({ selectedId })}
          {...selectProps}
        />
      )}
    </FormField>
  );
}
