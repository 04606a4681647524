import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { createOfflineError } from '../api/errors';
import { selectRecord } from '../store/cache/recordSelectors';
import { fetchRecord } from '../store/cache/recordThunks';
import { selectRefreshCount } from '../store/slices/syncSlice';
import { useIsOnline } from './useIsOnline';
import { useLoader } from './useLoader';
import { useRetainedRecords } from './useRetainedRecords';

/** One record: the cached or queued one at once, then the server's. `error` is set only without a record. */
export function useRecord(entityType, id) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const revision = useSelector(selectRefreshCount);
  const record = useSelector(state => selectRecord(state, entityType, id));
  useRetainedRecords(useMemo(() => (id ? [id] : []), [id]));

  const isOnServer = record?.version !== 0;
  const load = useCallback(
    () => dispatch(fetchRecord(entityType, id)),
    [dispatch, entityType, id],
  );
  const loader = useLoader(id && isOnline && isOnServer ? load : null, {
    revision,
  });

  const isMissing = Boolean(id) && !record;
  const error = isOnline ? loader.error : createOfflineError();
  return {
    record,
    isLoading: isMissing && loader.isPending,
    isRefreshing: loader.isRefreshing,
    isNotFound: isMissing && !loader.isPending && !error,
    error: isMissing ? error : null,
    refresh: loader.refresh,
  };
}
