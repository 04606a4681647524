import { useWatch } from 'react-hook-form';
import { formatDate } from '../../utils/dates';
import { DateSheet } from '../sheets/DateSheet';
import { MultiSelectSheet, OptionSheet } from '../sheets/OptionSheet';
import { Tag } from '../Tag';
import { useDisclosure } from '../useDisclosure';
import { FormField } from './FormFields';
import { SelectField } from './SelectField';

export function FormSelect({ options, ...fieldProps }) {
  const value = useWatch({ name: fieldProps.name });
  return (
    <SheetField
      valueText={options.find(option => option.value === value)?.label}
      renderSheet={(sheetProps, onChange) => (
        <OptionSheet
          {...sheetProps}
          options={options}
          value={value}
          onSelect={onChange}
        />
      )}
      {...fieldProps}
    />
  );
}

export function FormMultiSelect({ options, ...fieldProps }) {
  const values = useWatch({ name: fieldProps.name });
  const labels = options
    .filter(option => values.includes(option.value))
    .map(option => option.label);
  return (
    <SheetField
      valueText={labels.join(', ')}
      renderSheet={(sheetProps, onChange) => (
        <MultiSelectSheet
          {...sheetProps}
          options={options}
          values={values}
          onChange={onChange}
        />
      )}
      {...fieldProps}
    >
      {labels.length > 0
        ? labels.map(label => <Tag key={label} label={label} />)
        : null}
    </SheetField>
  );
}

/** The value, `today`, `minDate` and `maxDate` are calendar dates (YYYY-MM-DD). */
export function FormDateField({ today, minDate, maxDate, ...fieldProps }) {
  const value = useWatch({ name: fieldProps.name });
  return (
    <SheetField
      icon="calendar-outline"
      valueText={value === today ? 'Today' : value && formatDate(value)}
      renderSheet={(sheetProps, onChange) => (
        <DateSheet
          {...sheetProps}
          value={value}
          today={today}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={onChange}
        />
      )}
      {...fieldProps}
    />
  );
}

function SheetField({
  name,
  rules,
  containerStyle,
  renderSheet,
  ...selectProps
}) {
  const { isOpen, open, close } = useDisclosure();
  return (
    <FormField
      name={name}
      rules={rules}
      shouldShowError={false}
      style={containerStyle}
    >
      {({ field, fieldState }) => (
        <>
          <SelectField
            error={fieldState.error?.message}
            onPress={open}
            {...selectProps}
          />
          {renderSheet(
            { isOpen, onClose: close, title: selectProps.label },
            field.onChange,
          )}
        </>
      )}
    </FormField>
  );
}
