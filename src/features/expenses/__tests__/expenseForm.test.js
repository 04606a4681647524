import odometerVectors from '../../../../server/api/vectors/odometer.json';
import { buildExpense, buildVehicle } from '../../../../test/fixtures';
import {
  buildExpenseInput,
  getFormValues,
  validateOdometer,
} from '../utils/expenseForm';

const ODOMETER_MESSAGES = {
  odometer_too_low: expect.stringContaining('42000 km or more'),
  odometer_too_high: expect.stringContaining('62000 km or less'),
};

function validateReading(text, overrides) {
  return validateOdometer(text, {
    shouldSubmit: true,
    lastOdometerKm: 42000,
    formatQuantity: String,
    ...overrides,
  });
}

test.each(odometerVectors)(
  'the odometer rule $name',
  ({ lastOdometerKm, odometerKm, errorCode }) => {
    const actual = validateReading(String(odometerKm), { lastOdometerKm });

    expect(actual).toEqual(ODOMETER_MESSAGES[errorCode] ?? true);
  },
);

test.each([
  ['', 'Enter the odometer reading'],
  ['42300.5', 'Enter a whole number'],
])('the reading "%s" is refused on submit', (text, expected) => {
  expect(validateReading(text)).toBe(expected);
});

test.each(['', '41500'])('a draft may have the reading "%s"', text => {
  expect(validateReading(text, { shouldSubmit: false })).toBe(true);
});

test('vehicle fields left from another category are not sent', () => {
  const vehicle = buildVehicle();
  const values = getFormValues(
    buildExpense({ category: 'food', subcategories: ['tyre'], odometerKm: 1 }),
    { vehicle },
  );

  expect(buildExpenseInput(values, vehicle)).toEqual({
    category: 'food',
    amount: 450,
    spentOn: '2026-03-09',
    description: 'Bus to Sinnar',
  });
});
