/**
 * One fact that bears on a decision.
 *
 * @typedef {object} Hint
 * @property {string} icon
 * @property {string} text
 * @property {'error'|'warning'|'success'|'neutral'} tone
 * @property {string} [explanation] Added on the record's detail.
 * @property {string} [duplicateId] The record that this one may repeat.
 * @property {boolean} [isOnDetail] The record's detail already shows this fact.
 */

function createFact(icon, text) {
  return { icon, text, tone: 'neutral' };
}

function createDuplicateHint(duplicate, text, explanation) {
  return {
    icon: 'copy-outline',
    text,
    explanation,
    tone: 'warning',
    duplicateId: duplicate.id,
  };
}

function getOrderHints({ approvalHints }, { formatTrimmedMoney }) {
  const excess = approvalHints?.overCreditLimitAmount;
  if (excess > 0) {
    const amount = formatTrimmedMoney(excess);
    return [
      {
        icon: 'alert-circle-outline',
        text: `${amount} over credit limit`,
        tone: 'error',
      },
    ];
  }
  if (excess === 0) {
    return [
      {
        icon: 'shield-checkmark-outline',
        text: 'Within credit limit',
        tone: 'success',
      },
    ];
  }
  return [approvalHints && createFact('infinite-outline', 'No credit limit')];
}

function createDuplicatePaymentHint(duplicate, mode) {
  if (duplicate.match === 'reference') {
    const noun = mode === 'cheque' ? 'cheque' : 'reference';
    return createDuplicateHint(
      duplicate,
      `Same ${noun} as ${duplicate.number}`,
      'The same dealer has another payment with this number.',
    );
  }
  return createDuplicateHint(
    duplicate,
    `Likely duplicate of ${duplicate.number}`,
    'The dealer, amount and date are the same.',
  );
}

function getCollectionHints(collection) {
  const { approvalHints, mode, orderNumber } = collection;
  const duplicate = approvalHints?.duplicate;
  const duplicateHint =
    duplicate && createDuplicatePaymentHint(duplicate, mode);
  const originHint = orderNumber
    ? createFact('link-outline', `For ${orderNumber}`)
    : createFact('person-outline', `Recorded by ${collection.createdByName}`);
  return [duplicateHint, { ...originHint, isOnDetail: true }];
}

function getReceiptHint(receiptUrl) {
  return receiptUrl
    ? { ...createFact('image-outline', 'Receipt attached'), isOnDetail: true }
    : createFact('eye-off-outline', 'No receipt');
}

function getExpenseHints(expense, { formatQuantity }) {
  const { approvalHints, odometerKm, receiptUrl } = expense;
  const { distanceKm, duplicate } = approvalHints ?? {};
  const distanceText =
    distanceKm === undefined
      ? ''
      : ` (${distanceKm < 0 ? '−' : '+'}${formatQuantity(Math.abs(distanceKm))})`;
  const receiptText = receiptUrl ? 'Receipt' : 'No receipt';

  return [
    duplicate &&
      createDuplicateHint(
        duplicate,
        'Likely duplicate expense',
        `${expense.createdByName} has claimed the same amount for the same date.`,
      ),
    odometerKm === null
      ? getReceiptHint(receiptUrl)
      : createFact(
          'speedometer-outline',
          `${formatQuantity(odometerKm)} km${distanceText} · ${receiptText}`,
        ),
  ];
}

const HINT_BUILDERS = {
  order: getOrderHints,
  collection: getCollectionHints,
  expense: getExpenseHints,
};

/**
 * @param {import('./pendingItems').ApprovalItem} item
 * @returns {Hint[]} Warnings first.
 */
export function getApprovalHints({ entityType, record }, formatters) {
  return HINT_BUILDERS[entityType](record, formatters).filter(Boolean);
}

/** @param {import('./pendingItems').ApprovalItem} item */
export function hasWarning({ record: { approvalHints } }) {
  return (
    approvalHints?.overCreditLimitAmount > 0 ||
    Boolean(approvalHints?.duplicate)
  );
}
