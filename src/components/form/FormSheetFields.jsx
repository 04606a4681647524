import { formatDate } from '../../utils/dates';
import { DateSheet } from '../sheets/DateSheet';
import { MultiSelectSheet, OptionSheet } from '../sheets/OptionSheet';
import { Tag } from '../Tag';
import { useDisclosure } from '../useDisclosure';
import { FormField } from './FormFields';
import { SelectField } from './SelectField';

/** With `clearLabel`, the sheet's first option sets the value to null. */
export function FormSelect({
  name,
  rules,
  options,
  clearLabel,
  containerStyle,
  ...selectProps
}) {
  const sheet = useDisclosure();
  const sheetOptions = clearLabel
    ? [{ value: null, label: clearLabel }, ...options]
    : options;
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
            valueText={
              options.find(option => option.value === field.value)?.label
            }
            placeholder={clearLabel}
            error={fieldState.error?.message}
            onPress={sheet.open}
            {...selectProps}
          />
          <OptionSheet
            isOpen={sheet.isOpen}
            onClose={sheet.close}
            title={selectProps.label}
            options={sheetOptions}
            value={field.value}
            onSelect={field.onChange}
          />
        </>
      )}
    </FormField>
  );
}

export function FormMultiSelect({
  name,
  rules,
  options,
  containerStyle,
  ...selectProps
}) {
  const sheet = useDisclosure();
  return (
    <FormField
      name={name}
      rules={rules}
      shouldShowError={false}
      style={containerStyle}
    >
      {({ field, fieldState }) => {
        const labels = options
          .filter(option => field.value.includes(option.value))
          .map(option => option.label);
        return (
          <>
            <SelectField
              valueText={labels.join(', ')}
              error={fieldState.error?.message}
              onPress={sheet.open}
              {...selectProps}
            >
              {labels.length > 0
                ? labels.map(label => <Tag key={label} label={label} />)
                : null}
            </SelectField>
            <MultiSelectSheet
              isOpen={sheet.isOpen}
              onClose={sheet.close}
              title={selectProps.label}
              options={options}
              values={field.value}
              onChange={field.onChange}
            />
          </>
        );
      }}
    </FormField>
  );
}

/** The value, `today`, `minDate` and `maxDate` are calendar dates (YYYY-MM-DD). */
export function FormDateField({
  name,
  rules,
  today,
  minDate,
  maxDate,
  containerStyle,
  ...selectProps
}) {
  const sheet = useDisclosure();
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
            icon="calendar-outline"
            valueText={
              field.value === today
                ? 'Today'
                : field.value && formatDate(field.value)
            }
            error={fieldState.error?.message}
            onPress={sheet.open}
            {...selectProps}
          />
          <DateSheet
            isOpen={sheet.isOpen}
            onClose={sheet.close}
            title={selectProps.label}
            value={field.value}
            today={today}
            minDate={minDate}
            maxDate={maxDate}
            onSelect={field.onChange}
          />
        </>
      )}
    </FormField>
  );
}
