import { buildCollection } from '../../../../test/fixtures';
import { createFormatters } from '../../../hooks/useFormatters';
import { renderDocument } from '../../documents/utils/renderDocument';
import { buildReceiptDocument } from '../utils/receiptDocument';

const formatters = createFormatters({
  currency: 'INR',
  timeZone: 'Asia/Kolkata',
});

function buildDocument(overrides) {
  return buildReceiptDocument(buildCollection(overrides), formatters);
}

test.each([
  [{ status: 'confirmed' }, 'Confirmed', 'Amount received'],
  [{ status: 'pending' }, 'Pending', 'Amount to be confirmed'],
  [{ status: 'rejected' }, 'Rejected', 'Amount rejected'],
  [{ syncState: 'waiting' }, 'Not yet sent', 'Amount to be confirmed'],
])('%o prints as %s', (overrides, statusLabel, amountLabel) => {
  const { status, totals } = buildDocument(overrides);

  expect([status.label, totals[0].label]).toEqual([statusLabel, amountLabel]);
});

test('markup in a name or reference stays text', () => {
  const html = renderDocument(
    buildDocument({ dealerName: '<b>Agro</b>', reference: '<img src=x>' }),
  );

  expect(html).toContain('&lt;b&gt;Agro&lt;/b&gt;');
  expect(html).toContain('&lt;img src=x&gt;');
});
