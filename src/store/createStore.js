import { configureStore } from '@reduxjs/toolkit';

import { createApiClient } from '../api/createApiClient';
import { createCoalescer, createMutex } from '../utils/concurrency';
import { createCachePersistor } from './cache/createCachePersistor';
import { endSession } from './session/sessionThunks';
import { queueReducer } from './slices/queueSlice';
import { recordsReducer } from './slices/recordsSlice';
import { resourcesReducer } from './slices/resourcesSlice';
import { retainedRecordsReducer } from './slices/retainedRecordsSlice';
import {
  sessionReducer,
  updateRequirementChanged,
} from './slices/sessionSlice';
import { settingsReducer } from './slices/settingsSlice';
import { syncReducer } from './slices/syncSlice';
import { waitForState } from './watchState';

function getSignOutReason({ code }) {
  return code === 'account_disabled' ? code : 'session_expired';
}

/** Creates an idle store. Dispatching `startSync()` restores it and starts the background work. */
export function createStore(services) {
  const thunkContext = {
    services,
    api: createApiClient(services, {
      onUnauthorized: error =>
        store.dispatch(endSession(getSignOutReason(error))),
      onUpdateRequired: () => store.dispatch(updateRequirementChanged(true)),
    }),
    persistor: createCachePersistor(services, () => store.getState()),
    // The queue's lock. Sign-in and sign-out hold it too, so the user cannot change mid-write.
    runExclusive: createMutex(),
    // Held for the whole of an attempt at an entry of that kind.
    sendMutexes: { record: createMutex(), receipt: createMutex() },
    runCoalesced: createCoalescer(),
    subscribe: listener => store.subscribe(listener),
    waitForState: (isReady, timeoutMs) =>
      waitForState(store, isReady, timeoutMs),
  };

  const store = configureStore({
    reducer: {
      session: sessionReducer,
      settings: settingsReducer,
      sync: syncReducer,
      records: recordsReducer,
      retainedRecords: retainedRecordsReducer,
      resources: resourcesReducer,
      queue: queueReducer,
    },
    // Both development checks walk every cached record on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkContext },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
