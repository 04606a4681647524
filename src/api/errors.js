/**
 * A failed request or save. `code` is the API's, or one of the app's own:
 * offline, timeout, unreachable, session_changed, storage_failed, suspended.
 */
export class ApiError extends Error {
  /** @param {Partial<import('./schema').components['schemas']['Error']> & {status?: number}} fields */
  constructor({ code, message, status, fieldErrors, priceChanges }, options) {
    super(message ?? code, options);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors ?? [];
    this.priceChanges = priceChanges ?? [];
  }
}

export function createOfflineError() {
  return new ApiError({ code: 'offline', message: 'The device is offline.' });
}

export function createStorageError(cause) {
  return new ApiError(
    { code: 'storage_failed', message: `Storage failed: ${cause.message}` },
    { cause },
  );
}

export function throwStorageError(cause) {
  throw createStorageError(cause);
}

/** Returns the fields of `error` as a plain object, for the store and for storage. */
export function serializeError({ code, status, fieldErrors, priceChanges }) {
  return { code, status, fieldErrors, priceChanges };
}

/** Reports whether the request got no response from this API. */
export function isConnectionError(error) {
  return ['offline', 'timeout', 'unreachable'].includes(error?.code);
}
