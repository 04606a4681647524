import dateVectors from '../../../../server/api/vectors/expense-dates.json';
import { toCalendarDate } from '../../../utils/dates';
import { MAX_EXPENSE_AGE_DAYS } from '../../expenses/utils/expenseForm';
import { validateAmount, validateDate } from '../utils/amountAndDateRules';

const DATE_MESSAGES = {
  date_in_future: "The date can't be in the future",
  date_too_old: 'Choose one of the last 90 days',
};

const LIMITS = { maxAmount: 1_000_000, maxAmountText: '₹10,00,000' };

test.each(dateVectors)(
  'the date window $name',
  ({ now, timeZone, spentOn, errorCode }) => {
    const actual = validateDate(spentOn, {
      today: toCalendarDate(now, timeZone),
      maxAgeDays: MAX_EXPENSE_AGE_DAYS,
    });

    expect(actual).toBe(DATE_MESSAGES[errorCode] ?? true);
  },
);

test('a date of any age is accepted without maxAgeDays', () => {
  expect(validateDate('2001-01-01', { today: '2026-03-10' })).toBe(true);
});

test.each([
  ['0.01', true],
  ['10,00,000', true],
  ['', 'Enter the amount'],
  ['0', 'Enter an amount above 0'],
  ['1000000.01', 'Enter ₹10,00,000 or less'],
  ['1.005', 'Use at most 2 decimal places'],
])('the required amount "%s" gives %s', (text, expected) => {
  expect(validateAmount(text, { ...LIMITS, isRequired: true })).toBe(expected);
});

test('an optional amount may be blank', () => {
  expect(validateAmount('', { ...LIMITS, isRequired: false })).toBe(true);
});
