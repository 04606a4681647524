/** Creates the error that an adapter throws. Callers branch on `code`. */
export function createServiceError(code, message, properties = {}) {
  return Object.assign(new Error(message), { code }, properties);
}
