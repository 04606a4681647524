import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { createOfflineError } from '../api/errors';
import { refreshResource } from '../store/cache/refreshThunks';
import { resources } from '../store/cache/resources';
import { selectResourcePages } from '../store/slices/resourcesSlice';
import {
  selectRefreshError,
  selectUpdateTime,
} from '../store/slices/syncSlice';
import { syncNow } from '../store/sync/lifecycleThunks';
import { useIsOnline } from './useIsOnline';
import { usePendingDispatch } from './usePendingDispatch';
import { usePermissions } from './usePermissions';

const STALE_AFTER_MS = 60_000;

function useRefreshWhenStale(name) {
  const dispatch = useDispatch();
  const store = useStore();

  useEffect(() => {
    const state = store.getState();
    const ageMs = Date.now() - Date.parse(selectUpdateTime(state, name));
    if (ageMs > STALE_AFTER_MS || selectRefreshError(state, name)) {
      dispatch(refreshResource(name));
    }
  }, [dispatch, store, name]);
}

/** The loading state of the cached resource `name`. `error` is set only while nothing is cached. */
export function useResource(name) {
  const isOnline = useIsOnline();
  const canRead = resources[name].canRead(usePermissions());
  const isCached = useSelector(
    state => selectResourcePages(state, name).length > 0,
  );
  const refreshError = useSelector(state => selectRefreshError(state, name));
  const updatedAt = useSelector(state => selectUpdateTime(state, name));
  const [dispatch, isRefreshing] = usePendingDispatch();
  useRefreshWhenStale(name);

  const refresh = useCallback(
    () => dispatch(isOnline ? refreshResource(name) : syncNow()),
    [dispatch, isOnline, name],
  );

  const isMissing = canRead && !isCached;
  const error = isOnline ? refreshError : createOfflineError();
  return {
    isLoading: isMissing && !error,
    isRefreshing,
    error: isMissing ? error : null,
    updatedAt,
    refresh,
  };
}
