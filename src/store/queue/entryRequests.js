import { ApiError } from '../../api/errors';
import { cacheReceipt } from '../cache/receiptThunks';
import { getRecordPath, recordTypes } from '../recordTypes';
import { uploadProgressed } from '../slices/queueSlice';
import { selectCachedRecord } from '../slices/recordsSlice';

const UPLOAD_TIMEOUT_MS = 180_000;

function sendRecordEntry({ id, entityType, recordId, method, body }) {
  return async (dispatch, getState, { api }) => {
    const isNew = method === 'POST';
    try {
      return await api.request({
        method,
        url: isNew
          ? recordTypes[entityType].path
          : getRecordPath(entityType, recordId),
        data: isNew ? { ...body, id: recordId } : (body ?? undefined),
        headers: { 'Idempotency-Key': id },
      });
    } catch (error) {
      if (method === 'DELETE' && error.status === 404) {
        return null;
      }
      throw error;
    }
  };
}

function sendReceiptEntry({ id, entityType, recordId, file }) {
  return async (dispatch, getState, { api, services }) => {
    const token = api.getToken();
    const data = await services.fileStorage.createFormData(file);
    if (api.getToken() !== token) {
      throw new ApiError({ code: 'session_changed' });
    }

    const setProgress = progress =>
      dispatch(uploadProgressed({ entryId: id, progress }));
    setProgress(0);
    const receipt = await api
      .request({
        method: 'POST',
        url: `${getRecordPath(entityType, recordId)}/receipt`,
        data,
        headers: {
          'Idempotency-Key': id,
          'Content-Type': 'multipart/form-data',
        },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: event => setProgress(event.progress ?? 0),
      })
      .finally(() => setProgress(null));
    if (receipt) {
      await dispatch(cacheReceipt(receipt.receiptUrl, file));
    }

    const expense = selectCachedRecord(getState(), entityType, recordId);
    return receipt && expense && { ...expense, ...receipt };
  };
}

/** Sends `entry`, and returns the record as the server now has it, or null if it is gone. */
export function sendEntry(entry) {
  return entry.kind === 'receipt'
    ? sendReceiptEntry(entry)
    : sendRecordEntry(entry);
}
