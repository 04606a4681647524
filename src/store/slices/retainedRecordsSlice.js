// The IDs that each open screen shows. They stay cached even outside the working set.
import { createSlice } from '@reduxjs/toolkit';

const retainedRecordsSlice = createSlice({
  name: 'retainedRecords',
  initialState: {},
  reducers: {
    recordsRetained(state, { payload: { screenId, ids } }) {
      state[screenId] = ids;
    },
    recordsReleased(state, { payload: screenId }) {
      delete state[screenId];
    },
  },
});

export const { recordsRetained, recordsReleased } =
  retainedRecordsSlice.actions;
export const retainedRecordsReducer = retainedRecordsSlice.reducer;

export const selectRetainedIds = state =>
  Object.values(state.retainedRecords).flat();
