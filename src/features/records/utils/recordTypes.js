/** @typedef {import('../../../api/schema').components['schemas']} Schemas */
/** @typedef {Schemas['Order'] | Schemas['Collection'] | Schemas['Expense']} WorkflowRecord */

/** What the shared list, detail and form need to know about each `entityType`. */
export const RECORD_TYPES = {
  order: {
    noun: 'order',
    label: 'Order',
    pluralLabel: 'Orders',
    icon: 'receipt-outline',
    detailRoute: 'OrderDetail',
    formRoute: 'OrderForm',
    statuses: [
      'draft',
      'submitted',
      'approved',
      'in_production',
      'ready',
      'dispatched',
      'delivered',
      'rejected',
    ],
    statusSequence: [
      'submitted',
      'approved',
      'in_production',
      'ready',
      'dispatched',
      'delivered',
    ],
    pendingStatus: 'submitted',
    pendingLabel: 'Awaiting approval',
    approvedStatus: 'approved',
    approveLabel: 'Approve',
    rejectionReasons: [
      'Over the credit limit',
      'Clear the overdue payments first',
      'Quantity looks too high',
      'Out of stock',
      'Duplicate order',
    ],
  },
  collection: {
    noun: 'collection',
    label: 'Collection',
    pluralLabel: 'Collections',
    icon: 'wallet-outline',
    detailRoute: 'CollectionDetail',
    formRoute: 'CollectionForm',
    statuses: ['pending', 'confirmed', 'rejected'],
    statusSequence: ['pending', 'confirmed'],
    pendingStatus: 'pending',
    pendingLabel: 'Awaiting confirmation',
    approvedStatus: 'confirmed',
    approveLabel: 'Confirm',
    rejectionReasons: [
      'Payment not received',
      "Amount doesn't match",
      'Wrong reference number',
      'Cheque returned',
      'Duplicate payment',
    ],
  },
  expense: {
    noun: 'expense',
    label: 'Expense',
    pluralLabel: 'Expenses',
    icon: 'car-outline',
    detailRoute: 'ExpenseDetail',
    formRoute: 'ExpenseForm',
    statuses: ['draft', 'submitted', 'approved', 'rejected'],
    statusSequence: ['submitted', 'approved'],
    pendingStatus: 'submitted',
    pendingLabel: 'Awaiting approval',
    approvedStatus: 'approved',
    approveLabel: 'Approve',
    rejectedLabel: "Can't be resubmitted",
    rejectionReasons: [
      'Receipt is missing',
      "Amount doesn't match the receipt",
      'Not a work expense',
      'Duplicate expense',
    ],
  },
};

// What the company collects is, to a dealer, a payment.
const DEALER_COLLECTION_TYPE = {
  ...RECORD_TYPES.collection,
  noun: 'payment',
  label: 'Payment',
  pluralLabel: 'Payments',
};

/** Returns the entry of `RECORD_TYPES` in the words of a user with `role`. */
export function getRecordType(entityType, role) {
  return entityType === 'collection' && role === 'dealer'
    ? DEALER_COLLECTION_TYPE
    : RECORD_TYPES[entityType];
}

/** Returns the status that follows `status` when all goes well, if there is one. */
export function getNextStatus(entityType, status) {
  const { statusSequence } = RECORD_TYPES[entityType];
  const index = statusSequence.indexOf(status);
  return index === -1 ? undefined : statusSequence[index + 1];
}

/**
 * Returns the record's number, or a description while it has none.
 *
 * @param {WorkflowRecord} record
 */
export function getRecordName(entityType, record, role) {
  const { label, noun } = getRecordType(entityType, role);
  if (record.number) {
    return record.number;
  }
  if (record.status === 'draft') {
    return `Draft ${noun}`;
  }
  return record.syncState ? `New ${noun}` : label;
}

const SYNC_STATUSES = { waiting: 'waiting_to_sync', failed: 'needs_attention' };

/**
 * Returns the `StatusChip` status, in which an unsent write takes precedence.
 *
 * @param {WorkflowRecord} record
 */
export function getDisplayStatus(record) {
  return SYNC_STATUSES[record.syncState] ?? record.status;
}

/**
 * Returns "By you" or "By Asha Rao".
 *
 * @param {WorkflowRecord} record
 */
export function describeCreator({ createdBy, createdByName }, user) {
  return `By ${createdBy === user.id ? 'you' : createdByName}`;
}

/** Returns the confirmation of a save. `label` names the record type. */
export function getSaveMessage(label, { isQueued, isSubmitted }) {
  if (isQueued) {
    return `${label} saved on this phone`;
  }
  return isSubmitted ? `${label} submitted` : 'Draft saved';
}
