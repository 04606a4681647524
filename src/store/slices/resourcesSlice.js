// Cached responses other than records. Each resource is a list of `{data, etag}` pages.
import { createSlice, original } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted, writeAcknowledged } from '../actions';
import { applyRecordChange } from '../cache/dashboardCounts';
import { applyCollectionChange } from '../cache/pendingAmounts';
import { RESOURCE_NAMES } from '../cache/resources';

function createResources(cache = {}) {
  return Object.fromEntries(
    RESOURCE_NAMES.map(name => [name, cache[name] ?? []]),
  );
}

function updateBalance(state, dealerId, getNewBalance) {
  original(state).balances.forEach(({ data: { items } }, pageIndex) => {
    const index = items.findIndex(item => item.dealerId === dealerId);
    if (index !== -1) {
      state.balances[pageIndex].data.items[index] = getNewBalance(items[index]);
      state.balances[pageIndex].etag = null;
    }
  });
}

const resourcesSlice = createSlice({
  name: 'resources',
  initialState: createResources(),
  reducers: {
    resourceReceived(state, { payload: { name, pages } }) {
      state[name] = pages;
    },
    balanceReceived(state, { payload: balance }) {
      updateBalance(state, balance.dealerId, () => balance);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (state, { payload: { cache } }) =>
        createResources(cache),
      )
      .addCase(sessionEnded, () => createResources())
      // Keeps the counts and pending amounts right from the acknowledgement until the next refresh.
      .addCase(writeAcknowledged, (state, { payload }) => {
        state.dashboard = state.dashboard.map(({ data }) => ({
          data: applyRecordChange(data, payload),
          etag: null,
        }));
        const { entityType, entryId, record } = payload;
        if (entityType === 'collection' && entryId && record) {
          updateBalance(state, record.dealerId, balance =>
            applyCollectionChange(balance, payload),
          );
        }
      });
  },
});

export const { resourceReceived, balanceReceived } = resourcesSlice.actions;
export const resourcesReducer = resourcesSlice.reducer;

export const selectResourcePages = (state, name) => state.resources[name];
