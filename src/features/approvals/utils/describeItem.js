import { PAYMENT_MODES } from '../../collections/utils/paymentModes';
import {
  EXPENSE_CATEGORIES,
  getExpenseTitle,
} from '../../expenses/utils/expenseText';
import { getRecordName, RECORD_TYPES } from '../../records/utils/recordTypes';

const DESCRIBERS = {
  order: order => ({
    title: order.dealerName,
    detail: order.createdByName,
    amount: order.subtotal,
  }),
  collection: collection => ({
    title: collection.dealerName,
    detail: PAYMENT_MODES[collection.mode].label,
    amount: collection.amount,
  }),
  expense: expense => ({
    icon: EXPENSE_CATEGORIES[expense.category].icon,
    title: getExpenseTitle(expense),
    detail: expense.createdByName,
    amount: expense.amount,
  }),
};

/**
 * Returns the `CardRow` props that identify an inbox item.
 *
 * @param {import('./pendingItems').ApprovalItem} item
 */
export function describeItem({ entityType, record }, { formatTrimmedMoney }) {
  const { icon, title, detail, amount } = DESCRIBERS[entityType](record);
  return {
    icon: icon ?? RECORD_TYPES[entityType].icon,
    title,
    subtitle: `${getRecordName(entityType, record)} · ${detail}`,
    value: formatTrimmedMoney(amount),
  };
}
