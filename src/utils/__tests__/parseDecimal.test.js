import { parseDecimal } from '../parseDecimal';

test.each([
  ['1,25,000.50', 125000.5],
  ['125,000.50', 125000.5],
  ['₹ 500', 500],
  ['Rs. 500/-', 500],
  ['५०००', 5000],
  ['௫௦', 50],
  ['１２', 12],
  [' .5 ', 0.5],
  ['12.', 12],
  ['12.500', 12.5],
  ['999999999999.99', 999999999999.99],
])('reads %p as %p', (text, expected) => {
  expect(parseDecimal(text)).toEqual({ value: expected, error: null });
});

test.each(['12,50', '0,500', '1.250,50', '1,2,3', '500,'])(
  'refuses %p and names the comma',
  text => {
    expect(parseDecimal(text)).toEqual({
      value: null,
      error: expect.stringContaining('comma'),
    });
  },
);

test.each([
  ['abc', 'Enter a number'],
  ['.', 'Enter a number'],
  ['₹', 'Enter a number'],
  ['1e5', 'Enter a number'],
  ['1 2', 'Enter a number'],
  ['-5', 'Enter a number without a minus sign'],
  ['1.005', 'Use at most 2 decimal places'],
  ['9007199254740993', 'This number is too large'],
])('refuses %p', (text, expected) => {
  expect(parseDecimal(text)).toEqual({ value: null, error: expected });
});

test('accepts the given number of decimal places', () => {
  expect(parseDecimal('1.005', { maxFractionDigits: 3 }).value).toBe(1.005);
});

test('treats blank text as no value', () => {
  expect(parseDecimal('  ')).toEqual({ value: null, error: null });
});
