/**
 * One fact that bears on a decision. `duplicateId` names the record that it may
 * repeat, and `isOnDetail` marks a fact that the record's detail already shows.
 * @typedef {{icon: string, text: string, tone: string, duplicateId?: string, isOnDetail?: boolean}} Hint
 */

function createFact(icon, text) {
  return { icon, text, tone: 'neutral' };
}

function createDuplicateHint({ duplicate }, referenceNoun) {
  const match =
    duplicate.match === 'reference' ? referenceNoun : 'amount and date';
  return {
    icon: 'copy-outline',
    text: `Same ${match} as ${duplicate.number ?? 'another expense'}`,
    tone: 'warning',
    duplicateId: duplicate.id,
  };
}

function getOrderHints({ approvalHints }, { formatMoney }) {
  const excess = approvalHints?.overCreditLimitAmount;
  if (excess > 0) {
    const amount = formatMoney(excess, { shouldOmitZeroFraction: true });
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

function getCollectionHints(collection) {
  const { approvalHints, mode, orderNumber } = collection;
  const duplicateHint =
    approvalHints?.duplicate &&
    createDuplicateHint(approvalHints, mode === 'cheque' ? mode : 'reference');
  const originHint = orderNumber
    ? createFact('link-outline', `For ${orderNumber}`)
    : createFact('person-outline', `Recorded by ${collection.createdByName}`);
  return [duplicateHint, { ...originHint, isOnDetail: true }];
}

function getExpenseHints(expense, { formatQuantity }) {
  const { approvalHints, odometerKm, receiptUrl } = expense;
  const distanceKm = approvalHints?.distanceKm;
  const distanceText =
    distanceKm === undefined
      ? ''
      : ` (${distanceKm < 0 ? '−' : '+'}${formatQuantity(Math.abs(distanceKm))})`;
  const receiptText = receiptUrl ? 'Receipt' : 'No receipt';

  return [
    approvalHints?.duplicate && createDuplicateHint(approvalHints),
    odometerKm === null
      ? createFact(
          receiptUrl ? 'image-outline' : 'eye-off-outline',
          receiptText,
        )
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

/** @returns {Hint[]} Warnings first. */
export function getApprovalHints({ entityType, record }, formatters) {
  return HINT_BUILDERS[entityType](record, formatters).filter(Boolean);
}

export function hasWarning({ record: { approvalHints } }) {
  return (
    approvalHints?.overCreditLimitAmount > 0 ||
    Boolean(approvalHints?.duplicate)
  );
}
