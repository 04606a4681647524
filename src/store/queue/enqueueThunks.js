// The steps that add to the queue. Their callers hold the queue's lock.
import { selectRecord } from '../cache/recordSelectors';
import { selectEntries, selectNextPosition } from '../slices/queueSlice';
import { selectCachedRecord } from '../slices/recordsSlice';
import { selectUser } from '../slices/sessionSlice';
import { buildPreview } from './buildPreview';
import {
  findRecordEntries,
  findReplaceableEntry,
  isOnlyOnPhone,
  UNSENT_STATE,
} from './entries';
import { dropEntry, removeEntries, storeEntries } from './entryThunks';
import { deleteFiles } from './queueStorage';

/** Builds an entry that replaces the record's unsent one of the same kind, or else goes last. */
function buildEntry(state, id, request) {
  const { recordId, kind } = request;
  const replaced = findReplaceableEntry(selectEntries(state), recordId, kind);
  return {
    ...request,
    ...UNSENT_STATE,
    id,
    storageId: replaced?.storageId ?? id,
    position: replaced?.position ?? selectNextPosition(state),
    userId: selectUser(state).id,
    hasEarlierSave: Boolean(replaced),
    queuedAt: new Date().toISOString(),
  };
}

function chooseSaveMethod(state, entityType, recordId) {
  const entries = selectEntries(state);
  const replaced = findReplaceableEntry(entries, recordId);
  // A draft that was deleted on another phone is created again from the edit.
  if (replaced?.method === 'POST' || replaced?.error?.code === 'not_found') {
    return 'POST';
  }
  const isKnown =
    selectCachedRecord(state, entityType, recordId) ||
    findRecordEntries(entries, recordId).length > 0;
  return isKnown ? 'PUT' : 'POST';
}

function buildReceiptEntry(state, id, { recordId, preview, file }) {
  const isUploading = findRecordEntries(
    selectEntries(state),
    recordId,
    'receipt',
  ).some(entry => entry.status === 'sending');
  return buildEntry(state, id, {
    kind: 'receipt',
    entityType: 'expense',
    recordId,
    method: 'POST',
    body: null,
    preview,
    file,
    isReplacement: isUploading || Boolean(preview.receiptUrl),
  });
}

/** Stores `entries` in one write, then deletes the files of the receipts that they replace. */
function addEntries(entries) {
  return async (dispatch, getState, { services }) => {
    const replacedEntries = selectEntries(getState()).filter(({ storageId }) =>
      entries.some(entry => entry.storageId === storageId),
    );
    await dispatch(storeEntries(entries));
    await deleteFiles(services.fileStorage, replacedEntries);
    return entries;
  };
}

/** Queues a save and, given the stored `file`, its receipt. Returns the entries, the save first. */
export function enqueueSave({ entityType, id, input, file }) {
  return (dispatch, getState, { services: { createId } }) => {
    const state = getState();
    const preview = buildPreview(state, { entityType, id, input });
    const entry = buildEntry(state, createId(), {
      kind: 'record',
      entityType,
      recordId: id,
      method: chooseSaveMethod(state, entityType, id),
      body: input,
      preview,
    });
    if (!file) {
      return dispatch(addEntries([entry]));
    }
    const receipt = buildReceiptEntry(state, createId(), {
      recordId: id,
      preview,
      file,
    });
    // Both were built from one state, so they can have taken the same position.
    const position = Math.max(receipt.position, entry.position + 1);
    return dispatch(addEntries([entry, { ...receipt, position }]));
  };
}

export function enqueueReceipt(recordId, file) {
  return (dispatch, getState, { services: { createId } }) => {
    const state = getState();
    const preview = selectRecord(state, 'expense', recordId);
    return dispatch(
      addEntries([
        buildReceiptEntry(state, createId(), { recordId, preview, file }),
      ]),
    );
  };
}

/** Queues a deletion and returns its entries: none if the record never left the phone. */
export function enqueueDelete(entityType, recordId) {
  return async (dispatch, getState, { services: { createId } }) => {
    const entries = selectEntries(getState());
    const unsentEntry = findReplaceableEntry(entries, recordId);
    const cachedRecord = selectCachedRecord(getState(), entityType, recordId);
    if (unsentEntry && isOnlyOnPhone(unsentEntry, cachedRecord)) {
      await dispatch(dropEntry(unsentEntry));
      return [];
    }

    const entry = buildEntry(getState(), createId(), {
      kind: 'record',
      entityType,
      recordId,
      method: 'DELETE',
      body: null,
      preview: selectRecord(getState(), entityType, recordId),
    });
    await dispatch(storeEntries([entry]));
    const receiptEntries = findRecordEntries(entries, recordId, 'receipt');
    if (receiptEntries.length > 0) {
      await dispatch(removeEntries(receiptEntries));
    }
    return [entry];
  };
}
