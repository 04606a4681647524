import { FormTextField } from '../../../components';
import {
  createDecimalRules,
  createTextRules,
  MAX_ODOMETER_KM,
} from '../../../utils/fieldRules';
import { parseDecimal } from '../../../utils/parseDecimal';
import { ActivationButton } from '../../masterData/components/ActivationButton';
import { MasterDataForm } from '../../masterData/components/MasterDataForm';
import { MasterDataFormLoader } from '../../masterData/components/MasterDataLoader';
import { useMasterDataForm } from '../../masterData/hooks/useMasterDataForm';
import { RepField } from '../../users/components/RepField';

const REGISTRATION_RULES = createTextRules('Enter the registration number', 30);
const ODOMETER_RULES = createDecimalRules({
  requiredMessage: 'Enter the current reading',
  max: MAX_ODOMETER_KM,
  maxFractionDigits: 0,
});

function getDefaultValues(vehicle) {
  return {
    registration: vehicle?.registration ?? '',
    model: vehicle?.model ?? '',
    lastOdometerKm: String(vehicle?.lastOdometerKm ?? ''),
    assignedUserId: vehicle?.assignedUserId ?? null,
  };
}

/** @returns {import('../../../api/schema').components['schemas']['VehicleCreate']} */
function buildBody({ registration, model, lastOdometerKm, assignedUserId }) {
  return {
    registration: registration.trim(),
    model: model.trim(),
    lastOdometerKm: parseDecimal(lastOdometerKm).value,
    assignedUserId,
  };
}

export function VehicleFormScreen() {
  return (
    <MasterDataFormLoader type="vehicle">
      {loaded => <VehicleForm {...loaded} />}
    </MasterDataFormLoader>
  );
}

function VehicleForm({ item: vehicle, draft }) {
  const editor = useMasterDataForm({
    type: 'vehicle',
    item: vehicle,
    draft,
    defaultValues: getDefaultValues(vehicle),
    buildBody,
  });

  return (
    <MasterDataForm editor={editor}>
      <FormTextField
        name="registration"
        label="Registration"
        placeholder="e.g. MH 15 AB 1234"
        rules={REGISTRATION_RULES}
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="model"
      />
      <FormTextField
        name="model"
        label="Model"
        placeholder="Make and model"
        rules={createTextRules('Enter the make and model')}
        autoCapitalize="words"
        nextField="lastOdometerKm"
      />
      <FormTextField
        name="lastOdometerKm"
        label="Odometer"
        suffix="km"
        hint="Each approved maintenance expense updates this reading."
        rules={ODOMETER_RULES}
        inputMode="numeric"
      />
      <RepField
        name="assignedUserId"
        label="Assigned to (optional)"
        hint="A representative has one vehicle at a time."
      />
      {vehicle ? (
        <ActivationButton
          type="vehicle"
          item={vehicle}
          name={vehicle.registration}
          consequence="Its history stays, but no new maintenance can be claimed for it."
        />
      ) : null}
    </MasterDataForm>
  );
}
