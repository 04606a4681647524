// The signed-in user's unsent writes, in order. The thunks in ../queue keep storage in step.
import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted, writeAcknowledged } from '../actions';

const initialState = {
  userId: null,
  entries: [],
  nextPosition: 1,
  upload: null,
};

function setEntries(state, entries) {
  state.entries = entries.sort((a, b) => a.position - b.position);
  state.nextPosition = Math.max(
    state.nextPosition,
    (state.entries.at(-1)?.position ?? 0) + 1,
  );
}

const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    entriesWritten(state, { payload: entries }) {
      const ownEntries = entries.filter(entry => entry.userId === state.userId);
      const storageIds = ownEntries.map(entry => entry.storageId);
      setEntries(state, [
        ...state.entries.filter(entry => !storageIds.includes(entry.storageId)),
        ...ownEntries,
      ]);
    },
    uploadProgressed(state, { payload: { entryId, progress } }) {
      state.upload = { entryId, progress };
    },
    entriesRemoved(state, { payload: entryIds }) {
      state.entries = state.entries.filter(({ id }) => !entryIds.includes(id));
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (state, { payload: { user, entries } }) => {
        state.userId = user.id;
        setEntries(state, [...entries]);
      })
      .addCase(sessionEnded, () => initialState)
      .addCase(writeAcknowledged, (state, { payload: { entryId } }) => {
        if (entryId) {
          state.entries = state.entries.filter(({ id }) => id !== entryId);
        }
      });
  },
});

export const { entriesWritten, entriesRemoved, uploadProgressed } =
  queueSlice.actions;
export const queueReducer = queueSlice.reducer;

export const selectEntries = state => state.queue.entries;
export const selectNextPosition = state => state.queue.nextPosition;
export const selectFailedCount = state =>
  selectEntries(state).filter(entry => entry.status === 'failed').length;
export const selectEntry = (state, entryId) =>
  selectEntries(state).find(entry => entry.id === entryId);

/** Returns the progress from 0 to 1, or null if the entry is not being uploaded. */
export function selectUploadProgress({ queue: { upload } }, entryId) {
  return upload && upload.entryId === entryId ? upload.progress : null;
}
