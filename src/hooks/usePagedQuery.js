import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { fetchPages } from '../api/fetchPages';
import { fetchIfChanged } from '../store/requestThunks';
import { useDataRevision } from './useDataRevision';
import { useLoader } from './useLoader';
import { useQueryParams } from './useQueryParams';

const NO_ITEMS = [];

/** Like `useApiQuery`, for a route that returns `{items, nextCursor}`. `data` has the first page's other fields. */
export function usePagedQuery(path, filters, { entityTypes } = {}) {
  const dispatch = useDispatch();
  const { params, delayMs } = useQueryParams(filters);
  const revision = useDataRevision(entityTypes);

  const fetchPage = useCallback(
    async pageParams => {
      const request = { params: { ...params, ...pageParams } };
      return (await dispatch(fetchIfChanged(path, request))).data;
    },
    [dispatch, path, params],
  );
  const load = useCallback(
    previous => fetchPages(fetchPage, { itemCount: previous?.items.length }),
    [fetchPage],
  );
  const loader = useLoader(path ? load : null, { revision, delayMs });
  const hasMore = Boolean(loader.result?.nextCursor);

  async function appendPage(previous) {
    if (!previous.nextCursor) {
      return previous;
    }
    const { items, nextCursor } = await fetchPages(fetchPage, {
      cursor: previous.nextCursor,
    });
    return { ...previous, items: [...previous.items, ...items], nextCursor };
  }

  return {
    items: loader.result?.items ?? NO_ITEMS,
    data: loader.result,
    isLoading: loader.isPending,
    isRefreshing: loader.isRefreshing,
    isLoadingMore: loader.isLoadingMore,
    hasMore,
    error: loader.error,
    refresh: loader.refresh,
    loadMore: async () => hasMore && loader.loadMore(appendPage),
  };
}
