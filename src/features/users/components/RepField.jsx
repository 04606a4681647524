import { useWatch } from 'react-hook-form';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { PickerField } from '../../masterData/components/PickerField';

export function RepField({ name, ...fieldProps }) {
  const repId = useWatch({ name });
  const { data: rep } = useApiQuery(repId ? `/users/${repId}` : null);
  return (
    <PickerField
      name={name}
      pickerRoute="RepPicker"
      placeholder={repId ? 'Assigned' : 'Not assigned'}
      valueText={rep?.name}
      {...fieldProps}
    />
  );
}
