import { isConnectionError, serializeError } from '../../api/errors';
import { acknowledgeWrite, fetchRecord } from '../cache/recordThunks';
import { refreshProfile, refreshResource } from '../cache/refreshThunks';
import { selectEntries, selectEntry } from '../slices/queueSlice';
import { selectCanReachServer } from '../slices/syncSlice';
import { findNextEntry, findRecordEntries, reviseEntry } from './entries';
import { sendEntry } from './entryRequests';
import { removeEntries, storeEntries, updateEntry } from './entryThunks';
import { deleteEntries } from './queueStorage';

const TEMPORARY_STATUSES = [401, 408, 426, 429, 502, 503, 504];
const MAX_SERVER_ERROR_COUNT = 3;

export function selectSendableEntry(state, kind) {
  return selectCanReachServer(state)
    ? findNextEntry(selectEntries(state), kind)
    : undefined;
}

function beginAttempt(kind) {
  return async (dispatch, getState) => {
    const entry = selectSendableEntry(getState(), kind);
    if (entry?.status === 'pending') {
      await dispatch(updateEntry({ ...entry, status: 'sending' }));
    }
    return entry;
  };
}

function completeEntry(entry, record) {
  return (dispatch, getState, { services, persistor }) => {
    // The entry stays in storage until the cached record has been written, so
    // that a restart shows one of the two. Sending it again changes nothing.
    persistor.runAfterSave(() => deleteEntries(services, [entry]));
    const { id: entryId, entityType, recordId: id } = entry;
    dispatch(acknowledgeWrite({ entityType, id, record, entryId }));
    if (entry.kind === 'receipt') {
      // The upload raised the expense's version, which its response lacks.
      dispatch(fetchRecord(entityType, id)).catch(() => {});
    }
  };
}

/** Hands a refused entry's work to the newer save of the same record. */
function supersedeEntry(entry, newerEntry) {
  return async dispatch => {
    const shouldCreate = entry.method === 'POST' && newerEntry.method === 'PUT';
    const method = shouldCreate ? 'POST' : newerEntry.method;
    await dispatch(
      storeEntries([{ ...newerEntry, method, hasEarlierSave: true }]),
    );
    await dispatch(removeEntries([entry]));
  };
}

/** Fetches what a refusal shows to be out of date, so that the user edits against current data. */
function refreshAfterRefusal({ entityType, recordId, method }, error) {
  return dispatch => {
    if (error.status === 422) {
      dispatch(refreshResource('products'));
      dispatch(refreshResource('dealers'));
      dispatch(refreshProfile());
    } else if (method !== 'POST') {
      dispatch(fetchRecord(entityType, recordId)).catch(() => {});
    }
  };
}

/** Ends the attempts at `entry`. The caller holds the queue's lock. */
export function handleRefusal(entry, error) {
  return async (dispatch, getState, { services }) => {
    if (error.code === 'already_exists' && entry.method === 'POST') {
      // An earlier save of this form reached the server under another key.
      const update = reviseEntry(entry, services.createId(), { method: 'PUT' });
      return dispatch(storeEntries([update]));
    }
    const [, newerEntry] = findRecordEntries(
      selectEntries(getState()),
      entry.recordId,
      entry.kind,
    );
    if (newerEntry) {
      return dispatch(supersedeEntry(entry, newerEntry));
    }
    dispatch(refreshAfterRefusal(entry, error));
    return dispatch(updateEntry({ ...entry, status: 'failed' }));
  };
}

/** Returns true if the entry is to be sent again after a delay. */
function handleFailure(sentEntry, error) {
  return async dispatch => {
    const isServerError = error.status === 500;
    const entry = {
      ...sentEntry,
      error: serializeError(error),
      serverErrorCount: isServerError ? sentEntry.serverErrorCount + 1 : 0,
    };
    const isTemporary =
      isConnectionError(error) ||
      TEMPORARY_STATUSES.includes(error.status) ||
      (isServerError && entry.serverErrorCount < MAX_SERVER_ERROR_COUNT);
    await dispatch(
      isTemporary ? updateEntry(entry) : handleRefusal(entry, error),
    );
    return isTemporary;
  };
}

function attemptNextEntry(kind) {
  return async (dispatch, getState, { runExclusive }) => {
    const nextEntry = await runExclusive(() => dispatch(beginAttempt(kind)));
    // The user may have signed out while the entry was being stored.
    if (!selectEntry(getState(), nextEntry?.id)) {
      return false;
    }
    const { record, error } = await dispatch(sendEntry(nextEntry)).then(
      result => ({ record: result }),
      cause => ({ error: cause }),
    );

    return runExclusive(async () => {
      const entry = selectEntry(getState(), nextEntry.id);
      if (!entry || error?.code === 'session_changed') {
        return false;
      }
      if (error) {
        return dispatch(handleFailure(entry, error));
      }
      dispatch(completeEntry(entry, record));
      return false;
    });
  };
}

/** Makes one attempt at the next entry of `kind`. Returns true if it must be repeated after a delay. */
export function sendNextEntry(kind) {
  return (dispatch, getState, { sendMutexes }) =>
    sendMutexes[kind](() => dispatch(attemptNextEntry(kind)));
}
