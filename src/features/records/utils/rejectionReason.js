export const MIN_REASON_LENGTH = 5;
export const MAX_REASON_LENGTH = 300;

/** Counts code points after trimming, as the server does. */
export function countReasonCharacters(reason) {
  return [...reason.trim()].length;
}

export function validateRejectionReason(reason) {
  const characterCount = countReasonCharacters(reason);
  if (characterCount === 0) {
    return 'Choose or type a reason.';
  }
  if (characterCount < MIN_REASON_LENGTH) {
    return `Use at least ${MIN_REASON_LENGTH} characters.`;
  }
  if (characterCount > MAX_REASON_LENGTH) {
    return `Use at most ${MAX_REASON_LENGTH} characters.`;
  }
  return true;
}
