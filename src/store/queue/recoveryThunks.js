// What the user can do about an entry that has not gone through.
import { ApiError, serializeError } from '../../api/errors';
import { applyCurrentPrices } from '../../utils/money';
import { fetchRecord } from '../cache/recordThunks';
import { selectEntry } from '../slices/queueSlice';
import { UNSENT_STATE } from './entries';
import { dropEntry, storeEntries } from './entryThunks';
import { handleRefusal } from './sendThunks';
import { saveRecord } from './writeThunks';

function changeUnsentEntry(entryId, createThunk) {
  return (dispatch, getState, { runExclusive }) =>
    runExclusive(() => {
      const entry = selectEntry(getState(), entryId);
      if (!entry || entry.status === 'sending') {
        throw new ApiError({
          code: 'stale_record',
          message: `Queue entry ${entryId} has already been sent.`,
        });
      }
      return dispatch(createThunk(entry));
    });
}

export function retryEntry(entryId) {
  return changeUnsentEntry(entryId, entry =>
    storeEntries([{ ...entry, ...UNSENT_STATE }]),
  );
}

export function discardEntry(entryId) {
  return changeUnsentEntry(entryId, dropEntry);
}

/**
 * Makes an entry that gets no answer need attention, so that the others pass it.
 * Its record is fetched first, between two attempts, so the cache then shows
 * whether the server has it. Rejects if that fails, and the retries continue.
 */
export function suspendEntry({ id, kind, entityType, recordId }) {
  const error = serializeError(new ApiError({ code: 'suspended' }));
  return (dispatch, getState, { runExclusive, sendMutexes }) =>
    sendMutexes[kind](async () => {
      await dispatch(fetchRecord(entityType, recordId));
      await runExclusive(async () => {
        const entry = selectEntry(getState(), id);
        if (entry?.status === 'sending') {
          await dispatch(handleRefusal({ ...entry, error }, error));
        }
      });
    });
}

/** Saves the order of an entry refused with `price_changed` again, at the current prices. */
export function acceptCurrentPrices({ recordId, body, error }) {
  const lines = applyCurrentPrices(body.lines, error.priceChanges);
  return saveRecord({
    entityType: 'order',
    id: recordId,
    input: { ...body, lines },
  });
}
