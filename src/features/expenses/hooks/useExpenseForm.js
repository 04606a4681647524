import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { useRecordForm } from '../../records/hooks/useRecordForm';
import { buildExpenseInput, getFormValues } from '../utils/expenseForm';
import { useAssignedVehicle } from './useAssignedVehicle';
import { useFormPhotoStorage } from './useFormPhotoStorage';

const VEHICLE_FIELDS = ['vehicleId', 'odometerKm'];

function isAboutVehicle({ code, fieldErrors }) {
  return (
    code === 'vehicle_changed' ||
    fieldErrors?.some(({ field }) => VEHICLE_FIELDS.includes(field))
  );
}

/** Returns the `recordForm` that edits `record`, copies `source`, or starts empty. */
export function useExpenseForm({ record, source, draft }) {
  const { refreshUser } = useSession();
  const { getToday } = useFormatters();
  const vehicle = useAssignedVehicle();
  const { deletePhoto } = useFormPhotoStorage();

  return useRecordForm({
    entityType: 'expense',
    record,
    draft,
    defaultValues: getFormValues(record ?? source ?? {}, {
      today: getToday(),
      vehicle,
    }),
    buildInput: values => buildExpenseInput(values, vehicle),
    onRefusal: error => {
      // The refusal shows that the cached vehicle is out of date.
      if (isAboutVehicle(error)) {
        refreshUser().catch(() => {});
      }
      return false;
    },
    onClosed: values => deletePhoto(values.receipt),
  });
}
