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

function describeFlaggedItems(items) {
  const [{ entityType, record }] = items;
  const name = `the ${entityType} of ${record.dealerName ?? record.createdByName}`;
  return items.length === 1
    ? `1 item has a warning: ${name}.`
    : `${items.length} items have a warning, among them ${name}.`;
}

/** Returns what to tell an admin who is about to approve `items` together. */
export function getBatchWarning(items, balancesByDealerId) {
  const flaggedItems = items.filter(hasWarning);
  const dealerNames = listDealersOverLimit(items, balancesByDealerId);

  return [
    flaggedItems.length > 0 && describeFlaggedItems(flaggedItems),
    dealerNames.length > 0 &&
      `Together, these orders go over the credit limit of ${dealerNames.join(', ')}.`,
    "This can't be undone.",
  ]
    .filter(Boolean)
    .join(' ');
}
