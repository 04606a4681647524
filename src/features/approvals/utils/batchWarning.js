import { sumAmounts } from '../../../utils/money';
import { hasWarning } from './approvalHints';

/** Each order's own hint assumes that it is the only one approved. */
function listDealersOverLimit(items, balancesByDealerId) {
  const orders = items
    .filter(item => item.entityType === 'order')
    .map(item => item.record);

  return [...new Set(orders.map(order => order.dealerId))].flatMap(dealerId => {
    const dealerOrders = orders.filter(order => order.dealerId === dealerId);
    const availableCredit = balancesByDealerId.get(dealerId)?.availableCredit;
    const isOverLimit =
      dealerOrders.length > 1 &&
      availableCredit != null &&
      sumAmounts(dealerOrders.map(order => order.subtotal)) > availableCredit;
    return isOverLimit ? [dealerOrders[0].dealerName] : [];
  });
}

/** Returns what to tell an admin who is about to approve `items` together. */
export function getBatchWarning(items, balancesByDealerId) {
  const warningCount = items.filter(hasWarning).length;
  const dealerNames = listDealersOverLimit(items, balancesByDealerId);

  return [
    warningCount > 0 &&
      `${warningCount} ${warningCount === 1 ? 'item has' : 'items have'} a warning.`,
    dealerNames.length > 0 &&
      `Together, these orders go over the credit limit of ${dealerNames.join(', ')}.`,
    "This can't be undone.",
  ]
    .filter(Boolean)
    .join(' ');
}
