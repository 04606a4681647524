import { restoreSession } from '../session/sessionThunks';
import { updateRequirementChanged } from '../slices/sessionSlice';
import { restoreSettings } from '../slices/settingsSlice';
import { refreshWorkingSet } from './refreshWorkingSet';
import { startCacheSaver } from './startCacheSaver';
import { startConnectivityMonitor } from './startConnectivityMonitor';
import { startQueueSender } from './startQueueSender';
import { startWorkingSetRefresh } from './startWorkingSetRefresh';

/** Restores the stored state and starts the background work. Returns a function that stops it. */
export function startSync() {
  return (dispatch, getState, { api, services, persistor, subscribe }) => {
    const store = { dispatch, getState, subscribe };
    const stopFunctions = [
      startConnectivityMonitor(store, services.connectivity),
      startCacheSaver(store, persistor),
      startWorkingSetRefresh(store),
      startQueueSender(store, 'record'),
    ];
    // Unreadable settings leave the defaults.
    dispatch(restoreSettings()).catch(() => {});
    dispatch(restoreSession());

    return () => {
      stopFunctions.forEach(stop => stop());
      api.setToken(null);
    };
  };
}

/** Checks the connection and the app version again, retries the queue and refreshes the cache. */
export function syncNow() {
  return (dispatch, getState, { services }) => {
    services.connectivity.refresh().catch(() => {});
    dispatch(updateRequirementChanged(false));
    return dispatch(refreshWorkingSet());
  };
}

export function saveCache() {
  return (dispatch, getState, { persistor }) => persistor.save();
}
