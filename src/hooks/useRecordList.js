import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { createOfflineError } from '../api/errors';
import { PAGE_SIZE } from '../api/fetchPages';
import {
  applyListWindow,
  extendListWindow,
  loadListWindow,
} from '../store/cache/listWindow';
import { canFilterLocally, filterRecords } from '../store/cache/recordFilters';
import { selectRecords } from '../store/cache/recordSelectors';
import { selectTable } from '../store/slices/recordsSlice';
import {
  selectRefreshCount,
  selectUpdateTime,
} from '../store/slices/syncSlice';
import { syncNow } from '../store/sync/lifecycleThunks';
import { useCompany } from './useCompany';
import { useIsOnline } from './useIsOnline';
import { useLoader } from './useLoader';
import { useQueryParams } from './useQueryParams';
import { useRetainedRecords } from './useRetainedRecords';

function useListRecords(entityType, params, listWindow) {
  const { timeZone } = useCompany();
  const allRecords = useSelector(state => selectRecords(state, entityType));
  const changeSequences = useSelector(
    state => selectTable(state, entityType).changeSequences,
  );
  useRetainedRecords(useMemo(() => listWindow?.ids ?? [], [listWindow]));

  return useMemo(() => {
    const matches = filterRecords(allRecords, { entityType, params, timeZone });
    return applyListWindow(matches, { listWindow, params, changeSequences });
  }, [allRecords, entityType, params, timeZone, listWindow, changeSequences]);
}

/** A filtered list: the cached and queued matches at once, then the server's pages. */
export function useRecordList(
  entityType,
  filters,
  { shouldFetch = true } = {},
) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const revision = useSelector(selectRefreshCount);
  const updatedAt = useSelector(state => selectUpdateTime(state, entityType));
  const { params, delayMs } = useQueryParams(filters);

  const load = useCallback(
    previousWindow =>
      dispatch(loadListWindow({ entityType, params, previousWindow })),
    [dispatch, entityType, params],
  );
  const loader = useLoader(isOnline && shouldFetch ? load : null, {
    revision,
    delayMs,
  });
  const records = useListRecords(entityType, params, loader.result);
  const hasMore = Boolean(loader.result?.nextCursor);

  // Cached records may already show beyond the window, so it grows past them.
  function extendWindow(previousWindow) {
    const itemCount = records.length - previousWindow.ids.length + PAGE_SIZE;
    return dispatch(
      extendListWindow({ entityType, params, itemCount, previousWindow }),
    );
  }

  // Offline, an empty result is true only if the cache can answer the query.
  const isUnanswered =
    records.length === 0 && !(updatedAt && canFilterLocally(params));
  const offlineError = isUnanswered ? createOfflineError() : null;
  return {
    records,
    isLoading: loader.isPending && records.length === 0,
    isRefreshing: loader.isRefreshing,
    isLoadingMore: loader.isLoadingMore,
    hasMore,
    error: isOnline ? loader.error : offlineError,
    updatedAt,
    refresh: isOnline ? loader.refresh : () => dispatch(syncNow()),
    loadMore: async () => hasMore && loader.loadMore(extendWindow),
  };
}
