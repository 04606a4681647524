import { buildOrder, buildOrderLine } from '../../../../test/fixtures';
import { buildOrderSummary } from '../utils/orderSummary';

function summarize(overrides) {
  return buildOrderSummary(buildOrder(overrides), 'INR');
}

test('names the number, dealer, items, total and status', () => {
  const actual = summarize({
    number: 'ORD-2025-00042',
    status: 'approved',
    subtotal: 18400,
    lines: [
      buildOrderLine({ productName: 'Urea 50 kg bag', qty: 20 }),
      buildOrderLine({ productName: 'Humic acid', qty: 2.5 }),
    ],
  });

  expect(actual).toBe(
    'Order ORD-2025-00042 for Green Valley Agro, 2 items: Urea 50 kg bag, 20 units; Humic acid, 2.5 units. Total 18,400. Status approved.',
  );
});

test('uses the singular for one item and one unit', () => {
  const actual = summarize({ lines: [buildOrderLine({ qty: 1 })] });

  expect(actual).toContain('1 item: Zinc sulphate, 1 unit.');
});

test('reads all of 50 lines', () => {
  const lines = Array.from({ length: 50 }, (_, index) =>
    buildOrderLine({ productName: `Product ${index + 1}` }),
  );

  expect(summarize({ lines }).match(/Product \d+, 10 units/g)).toHaveLength(50);
});

test('calls an empty draft a draft order with no items', () => {
  const actual = summarize({ number: null, status: 'draft', lines: [] });

  expect(actual).toMatch(/^Draft order for Green Valley Agro, no items yet\./);
});

test('says that a queued order is waiting to sync', () => {
  const actual = summarize({ number: null, syncState: 'waiting' });

  expect(actual).toMatch(/^New order for .* Status waiting to sync\.$/);
});

test("has no total in a factory manager's order", () => {
  const actual = summarize({ subtotal: undefined, status: 'in_production' });

  expect(actual).toMatch(/10 units\. Status in production\.$/);
});
