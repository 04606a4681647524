import { useCallback } from 'react';

import { deleteRecord, saveRecord } from '../store/queue/writeThunks';
import { usePendingDispatch } from './usePendingDispatch';

/**
 * Saves and deletes through the queue. Both resolve with `{isQueued}`, and
 * reject if storage fails or the server refuses at once.
 */
export function useRecordWrites(entityType) {
  const [dispatch, isSaving] = usePendingDispatch();
  return {
    isSaving,
    saveRecord: useCallback(
      (id, input, { receipt, canShowRefusal } = {}) =>
        dispatch(
          saveRecord({ entityType, id, input, receipt, canShowRefusal }),
        ),
      [dispatch, entityType],
    ),
    deleteRecord: useCallback(
      id => dispatch(deleteRecord(entityType, id)),
      [dispatch, entityType],
    ),
  };
}
