import { useCallback } from 'react';

import { transitionRecord } from '../store/cache/recordThunks';
import { usePendingDispatch } from './usePendingDispatch';

/** Changes a record's status, online only. After `stale_record` the record has been fetched again. */
export function useRecordTransition() {
  const [dispatch, isPending] = usePendingDispatch();
  return {
    isPending,
    transitionRecord: useCallback(
      (entityType, record, transition) =>
        dispatch(transitionRecord(entityType, record, transition)),
      [dispatch],
    ),
  };
}
