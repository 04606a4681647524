import { startLiveUpdates } from '../live/startLiveUpdates';
import { startPush } from '../notifications/startPush';
import { restoreSession } from '../session/sessionThunks';
import {
  selectSession,
  updateRequirementChanged,
} from '../slices/sessionSlice';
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
      startQueueSender(store, 'receipt'),
      startLiveUpdates(store, { api, services }),
      startPush(store, { api, services }),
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

function checkAppVersion() {
  return async (dispatch, getState, { api }) => {
    await api.request({ url: '/auth/setup' });
    dispatch(updateRequirementChanged(false));
  };
}

/** Checks the connection again, retries the queue and refreshes the cache. Never rejects. */
export function syncNow() {
  return (dispatch, getState, { services }) => {
    services.connectivity.refresh().catch(() => {});
    return selectSession(getState()).isUpdateRequired
      ? dispatch(checkAppVersion()).catch(() => {})
      : dispatch(refreshWorkingSet());
  };
}

export function saveCache() {
  return (dispatch, getState, { persistor }) => persistor.save();
}
