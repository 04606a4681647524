// What the user can do about an entry that the server cannot already have.
import { ApiError } from '../../api/errors';
import { applyCurrentPrices } from '../../utils/money';
import { selectEntry } from '../slices/queueSlice';
import { UNSENT_STATE } from './entries';
import { dropEntry, storeEntries } from './entryThunks';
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

/** Saves the order of an entry refused with `price_changed` again, at the current prices. */
export function acceptCurrentPrices({ recordId, body, error }) {
  const lines = applyCurrentPrices(body.lines, error.priceChanges);
  return saveRecord({
    entityType: 'order',
    id: recordId,
    input: { ...body, lines },
  });
}
