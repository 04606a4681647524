import { isConnectionError } from '../../api/errors';
import { getBackoffDelay } from '../../utils/concurrency';
import { refreshRecords, refreshResource } from '../cache/refreshThunks';
import { resources } from '../cache/resources';
import { selectConnectedOwner } from '../slices/syncSlice';
import { watchState } from '../watchState';
import { refreshWorkingSet } from './refreshWorkingSet';

/** Returns the entity types and resources whose last refresh failed for a temporary reason. */
function selectRetryableNames(state) {
  return Object.entries(state.sync.errors)
    .filter(([, error]) => isConnectionError(error) || error.status >= 500)
    .map(([name]) => name);
}

function selectHasRetryableError(state) {
  return selectRetryableNames(state).length > 0;
}

/**
 * Refreshes the working set at sign-in and on reconnect, and retries the parts
 * that fail with backoff. Returns a function that stops it.
 */
export function startWorkingSetRefresh(store) {
  let retryTimer = null;

  function scheduleRetry(failureCount) {
    retryTimer = setTimeout(() => {
      scheduleRetry(failureCount + 1);
      for (const name of selectRetryableNames(store.getState())) {
        const refresh = name in resources ? refreshResource : refreshRecords;
        store.dispatch(refresh(name));
      }
    }, getBackoffDelay(failureCount));
  }

  const unsubscribers = [
    watchState(store, selectConnectedOwner, () =>
      store.dispatch(refreshWorkingSet()),
    ),
    watchState(store, selectHasRetryableError, hasError =>
      hasError ? scheduleRetry(1) : clearTimeout(retryTimer),
    ),
  ];
  return () => {
    clearTimeout(retryTimer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
