import { isConnectionError } from '../../api/errors';
import { getBackoffDelay } from '../../utils/concurrency';
import { refreshPart } from '../cache/refreshThunks';
import { selectConnectedOwner } from '../slices/syncSlice';
import { watchState } from '../watchState';
import { refreshWorkingSet } from './refreshWorkingSet';

/** Returns the parts of the working set whose last refresh failed for a temporary reason. */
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
        store.dispatch(refreshPart(name));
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
