import { hasInconclusiveFailure } from '../../../store/queue/entries';
import { PAYMENT_MODES } from '../../collections/utils/paymentModes';
import { describeQuantity } from '../../orders/utils/orderText';
import { describeEntry } from './entryText';

const detailBuilders = {
  order: (order, { formatMoney, formatQuantity }) => [
    ...order.lines.map(
      line =>
        `${line.productName}: ${describeQuantity(line, formatQuantity)} × ${formatMoney(line.unitPrice)}`,
    ),
    order.note,
  ],
  collection: (collection, { formatDate }) => [
    `${PAYMENT_MODES[collection.mode].label} ${collection.reference}`.trim(),
    `Collected on ${formatDate(collection.collectedOn)}`,
    collection.orderNumber && `For ${collection.orderNumber}`,
  ],
  expense: (expense, { formatDate, formatQuantity }) => [
    expense.spentOn && `Spent on ${formatDate(expense.spentOn)}`,
    expense.vehicleRegistration,
    expense.odometerKm !== null && `${formatQuantity(expense.odometerKm)} km`,
    expense.description,
  ],
};

/**
 * Returns everything that the user entered in a queued save, one fact a line.
 *
 * @param {import('../../../store/queue/entries').QueueEntry} entry
 */
export function listEntryDetails(entry, formatters) {
  const { kind, method, entityType, preview } = entry;
  return kind === 'record' && method !== 'DELETE'
    ? detailBuilders[entityType](preview, formatters).filter(Boolean)
    : [];
}

function buildEntryText(entry, role, formatters) {
  const { title, actionLabel, amount } = describeEntry(entry, role);
  const mayBeOnServer =
    entry.status === 'sending' || hasInconclusiveFailure(entry);
  return [
    `${actionLabel}: ${title}`,
    ...listEntryDetails(entry, formatters),
    amount && `Total ${formatters.formatMoney(amount)}`,
    `Saved ${formatters.formatDateTime(entry.queuedAt)}`,
    // The office must not enter it a second time unchecked.
    mayBeOnServer && 'May already have reached head office',
  ]
    .filter(Boolean)
    .join('\n');
}

export function buildShareText(user, entries, formatters) {
  return [
    `Unsent in Tillbook, from ${user.name}`,
    ...entries.map(entry => buildEntryText(entry, user.role, formatters)),
  ].join('\n\n');
}
