// Cached responses other than records. Each resource is a list of `{data, etag}` pages.
import { createSlice, original } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted, writeAcknowledged } from '../actions';
import { applyRecordChange } from '../cache/dashboardCounts';
import { RESOURCE_NAMES } from '../cache/resources';

function createResources(cache = {}) {
  return Object.fromEntries(
    RESOURCE_NAMES.map(name => [name, cache[name] ?? []]),
  );
}

const resourcesSlice = createSlice({
  name: 'resources',
  initialState: createResources(),
  reducers: {
    resourceReceived(state, { payload: { name, pages } }) {
      state[name] = pages;
    },
    balanceReceived(state, { payload: balance }) {
      original(state).balances.forEach(({ data }, pageIndex) => {
        const index = data.items.findIndex(
          item => item.dealerId === balance.dealerId,
        );
        if (index !== -1) {
          state.balances[pageIndex].data.items[index] = balance;
          state.balances[pageIndex].etag = null;
        }
      });
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (state, { payload: { cache } }) =>
        createResources(cache),
      )
      .addCase(sessionEnded, () => createResources())
      // Keeps the counts right from the acknowledgement until the next refresh.
      .addCase(writeAcknowledged, (state, { payload }) => {
        state.dashboard = state.dashboard.map(({ data }) => ({
          data: applyRecordChange(data, payload),
          etag: null,
        }));
      });
  },
});

export const { resourceReceived, balanceReceived } = resourcesSlice.actions;
export const resourcesReducer = resourcesSlice.reducer;

export const selectResourcePages = (state, name) => state.resources[name];
