import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { createOfflineError } from '../../../api/errors';
import { useDataRevision } from '../../../hooks/useDataRevision';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLoader } from '../../../hooks/useLoader';
import { useRetainedRecords } from '../../../hooks/useRetainedRecords';
import { ENTITY_TYPES } from '../../../store/recordTypes';
import { fetchApprovals } from '../api/fetchApprovals';
import { selectPendingItems } from '../utils/pendingItems';

const NO_IDS = [];

/** The records awaiting a decision: the cached ones at once and offline, then the server's. */
export function useApprovalInbox(entityType) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const revision = useDataRevision(ENTITY_TYPES);
  const pendingItems = useSelector(selectPendingItems);

  const load = useCallback(
    previous =>
      dispatch(fetchApprovals({ entityType, itemCount: previous?.ids.length })),
    [dispatch, entityType],
  );
  const loader = useLoader(isOnline ? load : null, { revision });
  const serverIds = loader.result?.ids;
  useRetainedRecords(serverIds ?? NO_IDS);

  const items = useMemo(() => {
    const listedIds = serverIds && new Set(serverIds);
    return pendingItems.filter(
      item =>
        (!entityType || item.entityType === entityType) &&
        (!listedIds || listedIds.has(item.id)),
    );
  }, [entityType, pendingItems, serverIds]);

  async function appendItems(previous, itemCount) {
    if (!previous.nextCursor) {
      return previous;
    }
    const { ids, nextCursor } = await dispatch(
      fetchApprovals({ entityType, cursor: previous.nextCursor, itemCount }),
    );
    return { ids: [...previous.ids, ...ids], nextCursor };
  }

  const hasMore = Boolean(loader.result?.nextCursor);
  const isEmpty = items.length === 0;
  const offlineError = isEmpty ? createOfflineError() : null;

  return {
    items,
    // With every loaded row decided, the next page is already on its way.
    isLoading: isEmpty && !loader.error && (loader.isPending || hasMore),
    isRefreshing: loader.isRefreshing,
    isLoadingMore: loader.isLoadingMore,
    error: isOnline ? loader.error : offlineError,
    refresh: loader.refresh,
    hasMore,
    loadMore: async () => hasMore && loader.loadMore(appendItems),
    loadAll: () => loader.loadMore(previous => appendItems(previous, Infinity)),
  };
}
