// The one path by which a form changes a record, online or not.
import { ApiError, throwStorageError } from '../../api/errors';
import { selectEntries, selectEntry } from '../slices/queueSlice';
import { selectUser } from '../slices/sessionSlice';
import { selectCanReachServer } from '../slices/syncSlice';
import { enqueueDelete, enqueueReceipt, enqueueSave } from './enqueueThunks';
import { findDependency } from './entries';
import { removeEntries } from './entryThunks';
import { deleteFiles } from './queueStorage';

const FIRST_ATTEMPT_TIMEOUT_MS = 3000;

// An entry keeps its storage ID when the sender revises it.
function selectCurrentEntry(state, { storageId }) {
  return selectEntries(state).find(entry => entry.storageId === storageId);
}

function isFirstAttemptOver(state, queuedEntry) {
  const entry = selectCurrentEntry(state, queuedEntry);
  return (
    !entry ||
    entry.error !== null ||
    !selectCanReachServer(state) ||
    findDependency(selectEntries(state), entry)?.status === 'failed'
  );
}

/**
 * Removes a refused save, whose input is still in the form, and returns the
 * refusal. An entry that holds an earlier save stays, to need attention.
 */
function removeRefusedSave(queuedEntry, receiptEntry) {
  return async (dispatch, getState) => {
    const entry = selectCurrentEntry(getState(), queuedEntry);
    if (entry?.status !== 'failed') {
      return null;
    }
    if (!entry.hasEarlierSave) {
      const receipt = selectEntry(getState(), receiptEntry?.id);
      const isReceiptUnsent = receipt?.status === 'pending';
      await dispatch(
        removeEntries(isReceiptUnsent ? [entry, receipt] : [entry]),
      );
    }
    return new ApiError(entry.error);
  };
}

function runEnqueue(enqueueThunk) {
  return (dispatch, getState, { runExclusive }) =>
    runExclusive(() => {
      if (!selectUser(getState())) {
        throw new ApiError({ code: 'unauthenticated' });
      }
      return dispatch(enqueueThunk);
    });
}

function runWrite(enqueueThunk, canShowRefusal = () => true) {
  return async (dispatch, getState, { runExclusive, waitForState }) => {
    const [entry, receiptEntry] = await dispatch(runEnqueue(enqueueThunk));
    if (!entry) {
      return { isQueued: false };
    }
    await waitForState(
      state => isFirstAttemptOver(state, entry),
      FIRST_ATTEMPT_TIMEOUT_MS,
    );
    const refusal = await runExclusive(() =>
      canShowRefusal()
        ? dispatch(removeRefusedSave(entry, receiptEntry))
        : null,
    );
    if (refusal) {
      throw refusal;
    }
    const isSameUser = selectUser(getState())?.id === entry.userId;
    return {
      isQueued: !isSameUser || Boolean(selectCurrentEntry(getState(), entry)),
    };
  };
}

/** Enqueues with the queue's own copy of `receipt`, since a picker's file is temporary. */
function enqueueWithReceipt(receipt, createEnqueueThunk) {
  return async (dispatch, getState, { services: { fileStorage } }) => {
    const file = await fileStorage.saveFile(receipt).catch(throwStorageError);
    try {
      return await dispatch(createEnqueueThunk(file));
    } catch (error) {
      await deleteFiles(fileStorage, [{ file }]);
      throw error;
    }
  };
}

/**
 * Saves a record, with an optional `receipt` file. Resolves with `{isQueued}`.
 * Rejects if storage fails, or if the server refuses while the form waits. Once
 * `canShowRefusal()` is false, a refused save stays queued and needs attention.
 */
export function saveRecord({ entityType, id, input, receipt, canShowRefusal }) {
  const createEnqueueThunk = file =>
    enqueueSave({ entityType, id, input, file });
  return runWrite(
    receipt
      ? enqueueWithReceipt(receipt, createEnqueueThunk)
      : createEnqueueThunk(),
    canShowRefusal,
  );
}

export function deleteRecord(entityType, id) {
  return runWrite(enqueueDelete(entityType, id));
}

/** Queues `receipt` for an existing expense, without waiting for the upload. */
export function attachReceipt(expenseId, receipt) {
  return runEnqueue(
    enqueueWithReceipt(receipt, file => enqueueReceipt(expenseId, file)),
  );
}
