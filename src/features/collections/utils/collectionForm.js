import { validateMaxLength } from '../../../utils/fieldRules';
import { parseDecimal } from '../../../utils/parseDecimal';
import { PAYMENT_MODES } from './paymentModes';

const MAX_REFERENCE_LENGTH = 100;

/** @param {import('../../../api/schema').components['schemas']['Collection']} collection */
export function getFormValues(collection) {
  return {
    dealerId: collection.dealerId,
    orderId: collection.orderId,
    amount: String(collection.amount),
    mode: collection.mode,
    reference: collection.reference,
    collectedOn: collection.collectedOn,
  };
}

/** @returns {import('../../../api/schema').components['schemas']['CollectionInput']} */
export function buildCollectionInput(values) {
  return {
    dealerId: values.dealerId,
    orderId: values.orderId,
    amount: parseDecimal(values.amount).value,
    mode: values.mode,
    reference: values.reference.trim(),
    collectedOn: values.collectedOn,
  };
}

export function validateReference(text, { mode }) {
  const reference = text.trim();
  if (reference === '' && PAYMENT_MODES[mode]?.isReferenceRequired) {
    return `Enter the ${PAYMENT_MODES[mode].referenceLabel.toLowerCase()}`;
  }
  return validateMaxLength(reference, MAX_REFERENCE_LENGTH);
}
