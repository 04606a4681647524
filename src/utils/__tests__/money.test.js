import orderTotals from '../../../server/api/vectors/order-totals.json';
import {
  calculateLineTotal,
  calculateSubtotal,
  formatMoney,
  formatQuantity,
} from '../money';

describe.each(orderTotals)('$name', ({ lines, subtotal }) => {
  test('line totals equal the server’s', () => {
    const actual = lines.map(line =>
      calculateLineTotal(Number(line.qty), Number(line.unitPrice)),
    );

    expect(actual).toEqual(lines.map(line => Number(line.lineTotal)));
  });

  test('the subtotal equals the server’s', () => {
    expect(calculateSubtotal(lines)).toBe(Number(subtotal));
  });
});

test.each([
  [0, 'INR', '₹0.00'],
  [2804.97, 'INR', '₹2,804.97'],
  [125000.5, 'INR', '₹1,25,000.50'],
  [999999999999.99, 'INR', '₹9,99,99,99,99,999.99'],
  [-125000, 'INR', '-₹1,25,000.00'],
  [1250000.5, 'USD', '$1,250,000.50'],
  [500, 'KES', 'KES\u00a0500.00'],
])('formats %s %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
  [18400, '₹18,400'],
  [18400.5, '₹18,400.50'],
])('omits only a zero fraction of %s', (amount, expected) => {
  const actual = formatMoney(amount, 'INR', { shouldOmitZeroFraction: true });

  expect(actual).toBe(expected);
});

test('formats a quantity without trailing zeros', () => {
  expect(formatQuantity(100000.125, 'INR')).toBe('1,00,000.125');
});
