import { createFormatters } from '../../../hooks/useFormatters';
import { getApprovalHints, hasWarning } from '../utils/approvalHints';

const formatters = createFormatters({
  currency: 'INR',
  timeZone: 'Asia/Kolkata',
});

function getHintTexts(entityType, record) {
  return getApprovalHints({ entityType, record }, formatters).map(
    hint => hint.text,
  );
}

test.each([
  [{ overCreditLimitAmount: 138500 }, ['₹1,38,500 over credit limit']],
  [{ overCreditLimitAmount: 0 }, ['Within credit limit']],
  [{}, ['No credit limit']],
  [undefined, []],
])('an order with the hints %j says %j', (approvalHints, expected) => {
  expect(getHintTexts('order', { approvalHints })).toEqual(expected);
});

test.each([
  ['cheque', 'reference', 'Same cheque as COL-2027-00012'],
  ['upi_other', 'reference', 'Same reference as COL-2027-00012'],
  ['cash', 'amount_and_date', 'Likely duplicate of COL-2027-00012'],
])('a duplicate %s payment matched by %s says so', (mode, match, expected) => {
  const duplicate = { id: 'other', number: 'COL-2027-00012', match };

  const [firstText] = getHintTexts('collection', {
    mode,
    approvalHints: { duplicate },
  });

  expect(firstText).toBe(expected);
});

test('a collection names its order', () => {
  expect(getHintTexts('collection', { orderNumber: 'ORD-2027-00036' })).toEqual(
    ['For ORD-2027-00036'],
  );
});

test.each([
  [300, '42,300 km (+300) · Receipt'],
  [-200, '42,300 km (−200) · Receipt'],
])(
  'a vehicle expense %d km past the last reading says %s',
  (distanceKm, expected) => {
    const expense = {
      odometerKm: 42300,
      receiptUrl: '/expenses/1/receipt',
      approvalHints: { distanceKm },
    };

    expect(getHintTexts('expense', expense)).toEqual([expected]);
  },
);

test('a duplicate expense without a receipt says both', () => {
  const expense = {
    odometerKm: null,
    receiptUrl: null,
    approvalHints: { duplicate: { id: 'other', match: 'amount_and_date' } },
  };

  expect(getHintTexts('expense', expense)).toEqual([
    'Likely duplicate expense',
    'No receipt',
  ]);
});

test.each([
  [{ overCreditLimitAmount: 0.01 }, true],
  [{ duplicate: { id: 'other' } }, true],
  [{ overCreditLimitAmount: 0 }, false],
  [{ distanceKm: 300 }, false],
])('the hints %j are a warning: %s', (approvalHints, expected) => {
  expect(hasWarning({ record: { approvalHints } })).toBe(expected);
});
