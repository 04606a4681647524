import { useEffect, useId } from 'react';
import { useDispatch } from 'react-redux';

import {
  recordsReleased,
  recordsRetained,
} from '../store/slices/retainedRecordsSlice';

/** Keeps the records `ids`, a memoized array, in the cache while the calling screen is open. */
export function useRetainedRecords(ids) {
  const dispatch = useDispatch();
  const screenId = useId();

  useEffect(() => {
    dispatch(recordsRetained({ screenId, ids }));
    return () => {
      dispatch(recordsReleased(screenId));
    };
  }, [dispatch, screenId, ids]);
}
