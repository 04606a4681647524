import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Card,
  CardRow,
  FormField,
  FormMultiSelect,
  FormTextField,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { useAssignedVehicle } from '../hooks/useAssignedVehicle';
import { validateOdometer } from '../utils/expenseForm';
import { SUBCATEGORY_LABELS } from '../utils/expenseText';

const NO_VEHICLE_MESSAGE = 'No vehicle assigned — contact admin';

const SUBCATEGORY_OPTIONS = Object.entries(SUBCATEGORY_LABELS).map(
  ([value, label]) => ({ value, label }),
);

const SUBCATEGORY_RULES = {
  validate: (subcategories, { shouldSubmit }) =>
    !shouldSubmit ||
    subcategories.length > 0 ||
    'Choose at least one kind of work',
};

/** The vehicle, the work done and the odometer, shown only for vehicle maintenance. */
export function MaintenanceFields() {
  const category = useWatch({ name: 'category' });
  const vehicle = useAssignedVehicle();
  const { formatQuantity } = useFormatters();
  if (category !== 'vehicle_maintenance') {
    return null;
  }

  const odometerRules = {
    validate: (text, { shouldSubmit }) =>
      validateOdometer(text, {
        shouldSubmit: shouldSubmit && Boolean(vehicle),
        lastOdometerKm: vehicle?.lastOdometerKm,
        formatQuantity,
      }),
  };
  return (
    <Card style={styles.card}>
      <VehicleField vehicle={vehicle} />
      <FormMultiSelect
        name="subcategories"
        label="Work done"
        placeholder="Choose one or more"
        options={SUBCATEGORY_OPTIONS}
        rules={SUBCATEGORY_RULES}
      />
      <FormTextField
        name="odometerKm"
        label="Odometer"
        suffix="km"
        inputMode="numeric"
        nextField="amount"
        rules={odometerRules}
      />
    </Card>
  );
}

function VehicleField({ vehicle }) {
  const { formatQuantity } = useFormatters();
  const rules = {
    validate: (_vehicleId, { shouldSubmit }) =>
      !shouldSubmit || Boolean(vehicle) || NO_VEHICLE_MESSAGE,
  };

  function renderVehicle({ field, fieldState }) {
    if (!vehicle) {
      const tone = fieldState.error ? 'error' : 'warning';
      return <Banner tone={tone} message={NO_VEHICLE_MESSAGE} />;
    }
    const hasChanged = field.value !== null && field.value !== vehicle.id;
    return (
      <>
        <CardRow
          icon="car-outline"
          title={vehicle.registration}
          subtitle={`Your vehicle · last reading ${formatQuantity(vehicle.lastOdometerKm)} km`}
        />
        {hasChanged && (
          <Banner message="This was written for another vehicle. Check the work done and the reading." />
        )}
      </>
    );
  }

  return (
    <FormField
      name="vehicleId"
      rules={rules}
      shouldShowError={Boolean(vehicle)}
    >
      {renderVehicle}
    </FormField>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
