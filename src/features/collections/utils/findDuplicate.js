import { normalizeSearchText } from '../../../utils/search';

/**
 * Returns the collection that `input` probably repeats, or undefined. A shared
 * reference takes precedence over the same amount and date.
 *
 * @param {import('../../../api/schema').components['schemas']['CollectionInput']} input
 * @param {import('../../../api/schema').components['schemas']['Collection'][]} collections
 * @returns {{collection: object, match: 'reference'|'amount_and_date'} | undefined}
 */
export function findDuplicate(input, collections) {
  const candidates = collections.filter(
    ({ id, dealerId, status }) =>
      id !== input.id && dealerId === input.dealerId && status !== 'rejected',
  );
  const reference = normalizeSearchText(input.reference);

  const sameReference = candidates.find(
    candidate =>
      reference !== '' &&
      normalizeSearchText(candidate.reference) === reference,
  );
  if (sameReference) {
    return { collection: sameReference, match: 'reference' };
  }
  const sameAmountAndDate = candidates.find(
    ({ amount, collectedOn }) =>
      amount === input.amount && collectedOn === input.collectedOn,
  );
  return (
    sameAmountAndDate && {
      collection: sameAmountAndDate,
      match: 'amount_and_date',
    }
  );
}
