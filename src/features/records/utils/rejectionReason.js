import { countCharacters, validateMaxLength } from '../../../utils/fieldRules';

const MIN_REASON_LENGTH = 5;
export const MAX_REASON_LENGTH = 300;

export function validateRejectionReason(reason) {
  const characterCount = countCharacters(reason);
  if (characterCount === 0) {
    return 'Choose or type a reason';
  }
  if (characterCount < MIN_REASON_LENGTH) {
    return `Use at least ${MIN_REASON_LENGTH} characters`;
  }
  return validateMaxLength(reason, MAX_REASON_LENGTH);
}
