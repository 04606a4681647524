import { formatShare, formatShortAmount } from '../utils/figures';
import { formatRange, getTrendRange, listPeriods } from '../utils/periods';

test.each([
  ['thisMonth', '2028-02-10', 'INR', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-31', 'INR', '2026-12-01', '2026-12-31'],
  ['quarter', '2027-01-10', 'INR', '2026-11-01', '2027-01-31'],
  ['year', '2027-03-31', 'INR', '2026-04-01', '2027-03-31'],
  ['year', '2027-04-01', 'INR', '2027-04-01', '2027-04-30'],
  ['year', '2027-03-31', 'KES', '2027-01-01', '2027-03-31'],
])('%s on %s in %s is %s to %s', (value, today, currency, from, to) => {
  const period = listPeriods(today, currency).find(
    preset => preset.value === value,
  );

  expect(period.range).toEqual({ from, to });
});

test.each([
  ['at least 6 months', '2027-01-05', '2026-08-01'],
  ['every month of a longer period', '2026-04-15', '2026-04-01'],
  ['at most 24 months', '2001-01-01', '2025-02-01'],
])('the trend covers %s', (_, from, expectedFrom) => {
  expect(getTrendRange({ from, to: '2027-01-09' })).toEqual({
    from: expectedFrom,
    to: '2027-01-31',
  });
});

test.each([
  ['2027-01-01', '2027-01-31', 'Jan 2027'],
  ['2026-11-01', '2027-01-31', 'Nov 2026 – Jan 2027'],
  ['2027-01-09', '2027-01-09', '9 Jan 2027'],
  ['2027-01-01', '2027-01-09', '1 Jan 2027 – 9 Jan 2027'],
])('%s to %s reads "%s"', (from, to, expected) => {
  expect(formatRange({ from, to })).toBe(expected);
});

test.each([
  [0, 'INR', '0'],
  [950.4, 'INR', '950'],
  [99_990, 'INR', '1L'],
  [1_129_473.95, 'INR', '11.3L'],
  [999_999_999.99, 'INR', '100Cr'],
  [1_129_473.95, 'USD', '1.1M'],
])('the chart label of %d in %s is %s', (amount, currency, expected) => {
  expect(formatShortAmount(amount, currency)).toBe(expected);
});

test('a small share is not shown as 0%', () => {
  expect(formatShare(1, 1000)).toBe('<1%');
});
