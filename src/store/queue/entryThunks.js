// The steps that change the queue. Their callers hold the queue's lock.
import { throwStorageError } from '../../api/errors';
import { selectCachedRecord } from '../slices/recordsSlice';
import {
  entriesRemoved,
  entriesWritten,
  selectEntries,
} from '../slices/queueSlice';
import { isOnlyOnPhone, reviseEntry } from './entries';
import { deleteEntries, writeEntries } from './queueStorage';

/** Writes `entries` to storage, and shows them only once that has succeeded. */
export function storeEntries(entries) {
  return async (dispatch, getState, { services, persistor }) => {
    await persistor
      .writeWithPriority(() => writeEntries(services.storage, entries))
      .catch(throwStorageError);
    dispatch(entriesWritten(entries));
  };
}

/**
 * Records the progress of `entry`, in memory even if storage is full. After a
 * restart the earlier state is sent again, which its key makes harmless.
 */
export function updateEntry(entry) {
  return dispatch =>
    dispatch(storeEntries([entry])).catch(() =>
      dispatch(entriesWritten([entry])),
    );
}

export function removeEntries(entries) {
  return async (dispatch, getState, { services }) => {
    await deleteEntries(services, entries).catch(throwStorageError);
    dispatch(entriesRemoved(entries.map(entry => entry.id)));
  };
}

function unlinkCollections(orderId) {
  return async (dispatch, getState, { services }) => {
    const unlinkedEntries = selectEntries(getState())
      .filter(entry => entry.body?.orderId === orderId)
      .filter(entry => entry.status !== 'sending')
      .map(entry =>
        reviseEntry(entry, services.createId(), {
          body: { ...entry.body, orderId: null },
          preview: { ...entry.preview, orderId: null, orderNumber: null },
        }),
      );
    if (unlinkedEntries.length > 0) {
      await dispatch(storeEntries(unlinkedEntries));
    }
  };
}

/** Removes `entry`, and whatever else cannot be sent without it. */
export function dropEntry(entry) {
  return async (dispatch, getState) => {
    const { entityType, recordId, preview } = entry;
    const cachedRecord = selectCachedRecord(getState(), entityType, recordId);
    if (entityType === 'order' && !(cachedRecord ?? preview).number) {
      await dispatch(unlinkCollections(recordId));
    }
    const isNewRecord = isOnlyOnPhone(entry, cachedRecord);
    const recordEntries = selectEntries(getState()).filter(
      other => other.recordId === recordId,
    );
    await dispatch(removeEntries(isNewRecord ? recordEntries : [entry]));
  };
}
