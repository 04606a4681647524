import { getRecordPath, recordTypes } from '../recordTypes';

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

/** Sends `entry`, and returns the record as the server now has it, or null if it is gone. */
export function sendEntry(entry) {
  return sendRecordEntry(entry);
}
