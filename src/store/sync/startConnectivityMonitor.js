import { getBackoffDelay } from '../../utils/concurrency';
import { connectivityChanged } from '../slices/syncSlice';

/**
 * Copies the connection state into the store. While offline it probes with
 * backoff, because a probe that fails as the signal returns is followed by no
 * further system event. Returns a function that stops it.
 */
export function startConnectivityMonitor(store, connectivity) {
  let probeTimer = null;

  function scheduleProbe(failureCount) {
    probeTimer = setTimeout(() => {
      scheduleProbe(failureCount + 1);
      connectivity.refresh().catch(() => {});
    }, getBackoffDelay(failureCount));
  }

  const unsubscribe = connectivity.subscribe(isOnline => {
    if (isOnline) {
      clearTimeout(probeTimer);
      probeTimer = null;
    } else if (probeTimer === null) {
      scheduleProbe(1);
    }
    store.dispatch(connectivityChanged(isOnline));
  });

  return () => {
    unsubscribe();
    clearTimeout(probeTimer);
  };
}
