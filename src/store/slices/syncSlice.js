import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted, writeAcknowledged } from '../actions';
import { selectCacheOwner } from './sessionSlice';

// The counters only grow. An open screen reloads when one that it follows changes.
const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isOnline: true,
    isInBackground: false,
    refreshCount: 0,
    writeCount: 0,
    changeCounts: {},
    // Both are keyed by the name of a part of the working set.
    updateTimes: {},
    errors: {},
  },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    appStateChanged(state, { payload: appState }) {
      state.isInBackground = appState === 'background';
    },
    fullRefreshStarted(state) {
      state.refreshCount += 1;
    },
    mutationSucceeded(state) {
      state.writeCount += 1;
    },
    changesReported(state, { payload: entityTypes }) {
      for (const entityType of entityTypes) {
        state.changeCounts[entityType] =
          (state.changeCounts[entityType] ?? 0) + 1;
      }
    },
    refreshSucceeded(state, { payload: { name, time } }) {
      state.updateTimes[name] = time;
      delete state.errors[name];
    },
    // Live updates keep current whatever was refreshed without an error.
    heartbeatReceived(state, { payload: time }) {
      Object.keys(state.updateTimes)
        .filter(name => !state.errors[name])
        .forEach(name => (state.updateTimes[name] = time));
    },
    refreshFailed(state, { payload: { name, error } }) {
      state.errors[name] = error;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (state, { payload: { cache } }) => {
        // A time without its section would pass an empty list off as current.
        state.updateTimes = Object.fromEntries(
          Object.entries(cache.updateTimes ?? {}).filter(
            ([name]) => cache[name],
          ),
        );
        state.errors = {};
      })
      .addCase(sessionEnded, state => {
        state.updateTimes = {};
        state.errors = {};
      })
      .addCase(writeAcknowledged, state => {
        state.writeCount += 1;
      });
  },
});

export const {
  connectivityChanged,
  appStateChanged,
  fullRefreshStarted,
  mutationSucceeded,
  changesReported,
  refreshSucceeded,
  heartbeatReceived,
  refreshFailed,
} = syncSlice.actions;
export const syncReducer = syncSlice.reducer;

export const selectIsOnline = state => state.sync.isOnline;
export const selectIsInBackground = state => state.sync.isInBackground;
export const selectRefreshCount = state => state.sync.refreshCount;
export const selectUpdateTime = (state, name) =>
  state.sync.updateTimes[name] ?? null;
export const selectRefreshError = (state, name) =>
  state.sync.errors[name] ?? null;

export function selectCanReachServer(state) {
  const { status, isUpdateRequired } = state.session;
  return status === 'signedIn' && !isUpdateRequired && selectIsOnline(state);
}

/** Returns a value that changes at each sign-in and reconnect, and is null without a server. */
export function selectConnectedOwner(state) {
  return selectCanReachServer(state) ? selectCacheOwner(state) : null;
}

/** Returns a number that grows whenever data built from `entityTypes` may have changed. */
export function selectDataRevision(state, entityTypes) {
  const { refreshCount, writeCount, changeCounts } = state.sync;
  return entityTypes.reduce(
    (revision, entityType) => revision + (changeCounts[entityType] ?? 0),
    refreshCount + writeCount,
  );
}
