import { useWatch } from 'react-hook-form';
import { useVehicle } from '../../../hooks/useMasterData';
import { PickerField } from '../../masterData/components/PickerField';

/** The form's `vehicleId` field. */
export function VehicleField() {
  const vehicle = useVehicle(useWatch({ name: 'vehicleId' }));
  return (
    <PickerField
      name="vehicleId"
      label="Vehicle (optional)"
      hint="Needed to claim vehicle maintenance."
      pickerRoute="VehiclePicker"
      placeholder="Not assigned"
      valueText={vehicle && `${vehicle.registration} · ${vehicle.model}`}
    />
  );
}
