import { sumAmounts } from '../../../utils/money';
import { formatRange } from '../../reports/utils/periods';
import { describeEntry } from './statementText';

const COLUMNS = [
  { label: 'Date', isNumeric: true },
  { label: 'Details' },
  { label: 'Debit', isNumeric: true },
  { label: 'Credit', isNumeric: true },
  { label: 'Balance', isNumeric: true },
];

function buildRow(entry, { formatMoney, formatDate }) {
  const { date, number, reason, amount, balance } = entry;
  return [
    formatDate(date),
    [describeEntry(entry), number ?? reason].join(' · '),
    amount >= 0 ? formatMoney(amount) : '',
    amount < 0 ? formatMoney(-amount) : '',
    formatMoney(balance),
  ];
}

/**
 * Returns the content of a statement's PDF, oldest entry first.
 *
 * @param {object} content
 * @param {import('../../../api/schema').components['schemas']['Statement']} content.statement Holds every entry of `range`.
 */
export function buildStatementDocument(
  { dealer, range, statement },
  formatters,
) {
  const { formatMoney } = formatters;
  const entries = [...statement.items].reverse();
  const amounts = entries.map(entry => entry.amount);
  const debitTotal = sumAmounts(amounts.filter(amount => amount > 0));
  const creditTotal = sumAmounts(amounts.filter(amount => amount < 0));
  const closingBalance = {
    label: 'Closing balance',
    value: formatMoney(statement.closingBalance),
  };

  return {
    name: `Statement ${dealer.name}`,
    title: 'Account statement',
    facts: [
      { label: 'Dealer', value: `${dealer.name}, ${dealer.region}` },
      { label: 'Period', value: range.from ? formatRange(range) : 'All dates' },
      closingBalance,
    ],
    table: {
      columns: COLUMNS,
      rows: entries.map(entry => buildRow(entry, formatters)),
    },
    totals: [
      {
        label: 'Brought forward',
        value: formatMoney(statement.openingBalance),
      },
      { label: 'Debits', value: formatMoney(debitTotal) },
      { label: 'Credits', value: formatMoney(creditTotal) },
      closingBalance,
    ],
    note: 'Only approved orders and confirmed payments are listed. A negative balance is paid in advance.',
  };
}
