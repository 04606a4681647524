/**
 * One queued request.
 *
 * @typedef {object} QueueEntry
 * @property {string} id The Idempotency-Key. A changed request gets a new one.
 * @property {string} storageId Kept by a replacement, which so takes a single storage write.
 * @property {number} position Its index in the sending order.
 * @property {string} userId
 * @property {'record' | 'receipt'} kind Each kind is sent independently of the other.
 * @property {string} entityType
 * @property {string} recordId
 * @property {'POST' | 'PUT' | 'DELETE'} method
 * @property {object | null} body
 * @property {object} preview The record as it is shown until the server answers.
 * @property {'pending' | 'sending' | 'failed'} status `sending` lasts from the
 *   first attempt until a definite answer or `suspendEntry`. The server may
 *   already have such an entry, so it is never changed or discarded.
 * @property {object | null} error The error of the last attempt.
 * @property {number} serverErrorCount Consecutive responses with status 500.
 * @property {boolean} hasEarlierSave Whether it took over an earlier save of the record.
 * @property {string} queuedAt
 * @property {object} [file] A receipt's stored file.
 * @property {boolean} [isReplacement] Whether a receipt replaces another.
 */

export const UNSENT_STATE = {
  status: 'pending',
  error: null,
  serverErrorCount: 0,
};

/** Returns `entry` with `changes` to its request, to be sent under the new key `id`. */
export function reviseEntry(entry, id, changes) {
  return { ...entry, ...changes, ...UNSENT_STATE, id };
}

/** Reports whether `entry` failed without a refusal of its content: after server errors, or by being suspended. */
export function hasInconclusiveFailure({ error }) {
  return error?.status === 500 || error?.code === 'suspended';
}

/** Reports whether `entry` creates a record that, as far as the cache shows, the server doesn't have. */
export function isOnlyOnPhone({ kind, method }, cachedRecord) {
  return kind === 'record' && method === 'POST' && !cachedRecord;
}

export function findRecordEntries(entries, recordId, kind = 'record') {
  return entries.filter(
    entry => entry.recordId === recordId && entry.kind === kind,
  );
}

/** Returns the record's last entry of `kind`, if a newer save may replace it. */
export function findReplaceableEntry(entries, recordId, kind) {
  const lastEntry = findRecordEntries(entries, recordId, kind).at(-1);
  return lastEntry?.status === 'sending' ? undefined : lastEntry;
}

function dependsOn(entry, other) {
  if (other.recordId !== entry.recordId) {
    return other.recordId === entry.body?.orderId;
  }
  if (other.kind === entry.kind) {
    return other.position < entry.position;
  }
  if (entry.kind === 'receipt') {
    return other.method === 'POST';
  }
  // The server replaces a receipt only on a draft, so that precedes the submit.
  return (
    other.isReplacement && entry.method === 'PUT' && entry.body.shouldSubmit
  );
}

/** Returns the entry that must be sent before `entry`, if any. */
export function findDependency(entries, entry) {
  return entries.find(other => dependsOn(entry, other));
}

/** Returns the first entry of `kind` that has not failed and waits for no other. */
export function findNextEntry(entries, kind) {
  return entries.find(
    entry =>
      entry.kind === kind &&
      entry.status !== 'failed' &&
      !findDependency(entries, entry),
  );
}
