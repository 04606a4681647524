import { MAX_ODOMETER_KM } from '../../../utils/fieldRules';
import { parseDecimal } from '../../../utils/parseDecimal';
import { validateDate } from '../../records/utils/amountAndDateRules';

export const MAX_EXPENSE_AMOUNT = 1_000_000;
export const MAX_EXPENSE_AGE_DAYS = 90;
export const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_DISTANCE_KM = 20_000;

/**
 * Returns the values that a form starts with. `receipt` is a newly chosen photo,
 * and `vehicleId` the vehicle for which the reading was entered.
 *
 * @param {Partial<import('../../../api/schema').components['schemas']['Expense']>} expense
 */
export function getFormValues(expense, { today, vehicle }) {
  return {
    category: expense.category ?? null,
    subcategories: expense.subcategories ?? [],
    vehicleId: expense.vehicleId ?? vehicle?.id ?? null,
    odometerKm: String(expense.odometerKm ?? ''),
    amount: String(expense.amount ?? ''),
    spentOn: expense.spentOn ?? today,
    description: expense.description ?? '',
    receipt: null,
  };
}

function parseOdometer(text) {
  return parseDecimal(text, { maxFractionDigits: 0 });
}

/**
 * `vehicle` is the one that the form shows.
 *
 * @param {import('../../../api/schema').components['schemas']['Vehicle']} vehicle
 * @returns {import('../../../api/schema').components['schemas']['ExpenseInput']}
 */
export function buildExpenseInput(values, vehicle) {
  const maintenanceFields = values.category === 'vehicle_maintenance' && {
    subcategories: values.subcategories,
    vehicleId: vehicle?.id ?? null,
    odometerKm: parseOdometer(values.odometerKm).value,
  };
  return {
    category: values.category,
    ...maintenanceFields,
    amount: parseDecimal(values.amount).value,
    spentOn: values.spentOn,
    description: values.description.trim(),
    shouldSubmit: values.shouldSubmit,
  };
}

/** Returns true, or what is wrong with the typed reading. A draft's may be blank or out of range. */
export function validateOdometer(
  text,
  { shouldSubmit, lastOdometerKm, formatQuantity },
) {
  const { value, error } = parseOdometer(text);
  if (error) {
    return error;
  }
  if (!shouldSubmit) {
    return value <= MAX_ODOMETER_KM || 'This reading is too high';
  }
  if (value === null) {
    return 'Enter the odometer reading';
  }
  if (value < lastOdometerKm) {
    return `Enter ${formatQuantity(lastOdometerKm)} km or more, the last reading`;
  }
  const maxKm = Math.min(lastOdometerKm + MAX_DISTANCE_KM, MAX_ODOMETER_KM);
  return (
    value <= maxKm ||
    `Enter ${formatQuantity(maxKm)} km or less. If the reading is right, contact your admin.`
  );
}

function isMaintenanceComplete(
  { subcategories, vehicleId, odometerKm },
  vehicle,
) {
  const options = {
    shouldSubmit: true,
    lastOdometerKm: vehicle?.lastOdometerKm,
    formatQuantity: String,
  };
  return (
    vehicleId === vehicle?.id &&
    subcategories.length > 0 &&
    validateOdometer(odometerKm, options) === true
  );
}

/**
 * Returns the request body that submits `expense` unchanged, or null if the form would refuse it.
 *
 * @param {import('../../../api/schema').components['schemas']['Expense']} expense
 */
export function buildSubmitInput(expense, { today, vehicle }) {
  const { amount, spentOn, category } = expense;
  const values = getFormValues(expense, { today, vehicle });
  const isComplete =
    amount > 0 &&
    spentOn !== null &&
    validateDate(spentOn, { today, maxAgeDays: MAX_EXPENSE_AGE_DAYS }) ===
      true &&
    (category !== 'vehicle_maintenance' ||
      isMaintenanceComplete(values, vehicle));
  return isComplete
    ? buildExpenseInput({ ...values, shouldSubmit: true }, vehicle)
    : null;
}
