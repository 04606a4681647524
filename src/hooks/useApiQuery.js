import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { fetchIfChanged } from '../store/requestThunks';
import { useDataRevision } from './useDataRevision';
import { useLoader } from './useLoader';
import { useQueryParams } from './useQueryParams';

/**
 * An uncached GET of `path`, or of nothing if it is null. It loads again on
 * reconnect, after a write by this phone, and when one of `entityTypes` changes.
 * After a failed reload, `data` keeps the last response beside `error`.
 */
export function useApiQuery(path, filters, { entityTypes } = {}) {
  const dispatch = useDispatch();
  const { params, delayMs } = useQueryParams(filters);
  const revision = useDataRevision(entityTypes);

  const load = useCallback(
    async previous =>
      (await dispatch(
        fetchIfChanged(path, { params, etag: previous?.etag }),
      )) ?? previous,
    [dispatch, path, params],
  );
  const { result, error, isPending, isRefreshing, refresh } = useLoader(
    path ? load : null,
    { revision, delayMs },
  );

  return {
    data: result?.data ?? null,
    isLoading: isPending,
    isRefreshing,
    error,
    refresh,
  };
}
