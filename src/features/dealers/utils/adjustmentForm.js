import { parseDecimal } from '../../../utils/parseDecimal';

/** A kind with a `sign` always moves the balance that way. For the others, the admin chooses. */
export const ADJUSTMENT_KINDS = {
  opening_balance: { label: 'Opening balance' },
  returned_cheque: { label: 'Returned cheque', sign: 1 },
  credit_note: { label: 'Credit note', sign: -1 },
  correction: { label: 'Correction' },
};

/** Returns what the form adds to the balance, or 0 while it is incomplete. */
export function getSignedAmount({ kind, sign, amount }) {
  if (!kind) {
    return 0;
  }
  const appliedSign = ADJUSTMENT_KINDS[kind].sign ?? sign;
  return appliedSign * (parseDecimal(amount).value ?? 0);
}

/** @returns {import('../../../api/schema').components['schemas']['AdjustmentInput']} */
export function buildAdjustmentInput(id, values) {
  return {
    id,
    kind: values.kind,
    amount: getSignedAmount(values),
    effectiveOn: values.effectiveOn,
    reason: values.reason.trim(),
  };
}
