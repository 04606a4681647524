import {
  buildDealer,
  buildStatement,
  buildStatementEntry,
} from '../../../../test/fixtures';
import { createFormatters } from '../../../hooks/useFormatters';
import { renderDocument } from '../../documents/utils/renderDocument';
import { buildStatementDocument } from '../utils/statementDocument';

const formatters = createFormatters({
  currency: 'INR',
  timeZone: 'Asia/Kolkata',
});

const orderEntry = buildStatementEntry({ amount: 0.3, balance: 100.3 });
const paymentEntry = buildStatementEntry({
  type: 'collection',
  number: 'COL-2026-00017',
  mode: 'cheque',
  amount: -0.1,
  balance: 100.2,
});

function buildDocument(entries) {
  const statement = buildStatement(entries, { openingBalance: 100 });
  return buildStatementDocument(
    { dealer: buildDealer(), range: {}, statement },
    formatters,
  );
}

test('the PDF lists the oldest entry first, as a debit or a credit', () => {
  const { rows } = buildDocument([paymentEntry, orderEntry]).table;

  expect(rows.map(cells => cells.slice(1))).toEqual([
    ['Order · ORD-2026-00042', '₹0.30', '', '₹100.30'],
    ['Payment by cheque · COL-2026-00017', '', '₹0.10', '₹100.20'],
  ]);
});

test("the PDF's totals lead from the opening to the closing balance", () => {
  const { totals } = buildDocument([paymentEntry, orderEntry]);

  expect(totals.map(total => total.value)).toEqual([
    '₹100.00',
    '₹0.30',
    '-₹0.10',
    '₹100.20',
  ]);
});

test("markup in an adjustment's reason stays text", () => {
  const entry = buildStatementEntry({
    type: 'adjustment',
    kind: 'correction',
    number: undefined,
    reason: '</td><script>',
  });

  expect(renderDocument(buildDocument([entry]))).toContain(
    '&lt;/td&gt;&lt;script&gt;',
  );
});
