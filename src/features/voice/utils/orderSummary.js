import { getStatusLabel } from '../../../components';
import { formatAmount, formatCount } from '../../../utils/money';
import {
  getDisplayStatus,
  getRecordName,
} from '../../records/utils/recordTypes';

function describeLines(lines, currency) {
  if (lines.length === 0) {
    return 'no items yet';
  }
  const lineTexts = lines.map(
    line => `${line.productName}, ${formatCount(line.qty, 'unit', currency)}`,
  );
  return `${formatCount(lines.length, 'item', currency)}: ${lineTexts.join('; ')}`;
}

/**
 * Returns the text to speak. A factory manager's order has no subtotal.
 *
 * @param {import('../../../api/schema').components['schemas']['Order']} order
 */
export function buildOrderSummary(order, currency) {
  const name = order.number
    ? `Order ${order.number}`
    : getRecordName('order', order);
  const sentences = [
    `${name} for ${order.dealerName}, ${describeLines(order.lines, currency)}.`,
  ];
  if (order.subtotal !== undefined) {
    const options = { shouldOmitZeroFraction: true };
    sentences.push(`Total ${formatAmount(order.subtotal, currency, options)}.`);
  }
  const statusLabel = getStatusLabel(getDisplayStatus(order));
  sentences.push(`Status ${statusLabel.toLowerCase()}.`);
  return sentences.join(' ');
}
