import {
  getSubtotal,
  stepQuantity,
  validateLines,
  validateQuantity,
  validateUnitPrice,
} from '../utils/orderForm';

const SUBMIT = { shouldSubmit: true };

test.each(['0.001', '1,000', '10,00,000', '५०'])(
  'the quantity %s can be submitted',
  text => {
    expect(validateQuantity(text, SUBMIT)).toBe(true);
  },
);

test.each(['', '0', '-1', '1000000.001', '1.0001', '12,50', 'ten'])(
  'the quantity "%s" cannot be submitted',
  text => {
    expect(validateQuantity(text, SUBMIT)).toEqual(expect.any(String));
  },
);

test('a draft may leave a quantity empty', () => {
  expect(validateQuantity('', { shouldSubmit: false })).toBe(true);
});

test.each(['0', '1000000'])('the unit price %s is valid', text => {
  expect(validateUnitPrice(text)).toBe(true);
});

test.each(['', '1000000.01', '1.005'])('the unit price "%s" is not', text => {
  expect(validateUnitPrice(text)).toEqual(expect.any(String));
});

test('a subtotal past the limit is refused', () => {
  const lines = [{ qty: '1000000', unitPrice: '1000000' }];

  expect(validateLines(lines, SUBMIT)).toMatch(/too large/);
});

test('a half-typed line adds nothing to the subtotal', () => {
  const lines = [
    { qty: '0.5', unitPrice: '2.01' },
    { qty: '1,', unitPrice: '100' },
  ];

  expect(getSubtotal(lines)).toBe(1.01);
});

test.each([
  ['1.1', 1, '2.1'],
  ['2.3', -1, '1.3'],
  ['', 1, '1'],
  ['1', -1, '1'],
  ['1000000', 1, '1000000'],
])('stepping "%s" by %d gives %s', (text, step, expected) => {
  expect(stepQuantity(text, step)).toBe(expected);
});
