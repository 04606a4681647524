// The only copy of the records that the server has sent.
//
// Responses arrive in any order, so each change is stamped with `sequence`. A
// request notes the sequence at its start, and its response neither removes
// nor restores a record that changed after that.
import { createSlice, original } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted, writeAcknowledged } from '../actions';
import { ENTITY_TYPES } from '../recordTypes';

function createTable(stored) {
  return {
    entities: Object.fromEntries(
      (stored?.records ?? []).map(record => [record.id, record]),
    ),
    changeSequences: {},
    // The `{id, hash}` of each of the newest records, and the ETag of their page.
    workingSet: stored?.workingSet ?? { items: [], etag: null },
  };
}

function createTables(cache = {}) {
  return Object.fromEntries(
    ENTITY_TYPES.map(entityType => [
      entityType,
      createTable(cache[entityType]),
    ]),
  );
}

function hasChangedSince(table, id, startSequence) {
  return table.changeSequences[id] > startSequence;
}

/** Makes the next refresh fetch a record whose cached copy no longer has the hash that the server sent. */
function clearHash(state, entityType, id) {
  const { items } = original(state).tables[entityType].workingSet;
  const index = items.findIndex(item => item.id === id);
  if (index >= 0) {
    const { workingSet } = state.tables[entityType];
    workingSet.items[index].hash = null;
    workingSet.etag = null;
  }
}

function setRecord(state, entityType, id, record) {
  clearHash(state, entityType, id);
  const table = state.tables[entityType];
  state.sequence += 1;
  table.changeSequences[id] = state.sequence;
  if (record) {
    table.entities[id] = record;
  } else {
    delete table.entities[id];
  }
}

function shouldAccept(table, record, startSequence) {
  const cachedRecord = table.entities[record.id];
  if (cachedRecord && cachedRecord.version !== record.version) {
    return record.version > cachedRecord.version;
  }
  // Names and allowed actions can change without a new version.
  return (
    !hasChangedSince(table, record.id, startSequence) &&
    JSON.stringify(cachedRecord) !== JSON.stringify(record)
  );
}

const recordsSlice = createSlice({
  name: 'records',
  initialState: { sequence: 0, tables: createTables() },
  reducers: {
    recordsReceived(state, { payload }) {
      const { entityType, startSequence, workingSet } = payload;
      const { records = [], missingIds = [], evictedIds = [] } = payload;
      const table = original(state).tables[entityType];
      records
        .filter(record => shouldAccept(table, record, startSequence))
        .forEach(record => setRecord(state, entityType, record.id, record));
      missingIds
        .filter(id => !hasChangedSince(table, id, startSequence))
        .forEach(id => setRecord(state, entityType, id, null));
      // An eviction is not stamped, so that a request in flight can restore the record.
      evictedIds
        .filter(id => !hasChangedSince(table, id, startSequence))
        .forEach(id => delete state.tables[entityType].entities[id]);
      if (workingSet) {
        state.tables[entityType].workingSet = workingSet;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (state, { payload: { cache } }) => {
        state.tables = createTables(cache);
      })
      .addCase(sessionEnded, state => {
        state.tables = createTables();
      })
      .addCase(writeAcknowledged, (state, { payload }) => {
        const { entityType, id, record } = payload;
        setRecord(state, entityType, id, record);
      });
  },
});

export const { recordsReceived } = recordsSlice.actions;
export const recordsReducer = recordsSlice.reducer;

export const selectSequence = state => state.records.sequence;
export const selectTable = (state, entityType) =>
  state.records.tables[entityType];
export const selectCachedRecord = (state, entityType, id) =>
  selectTable(state, entityType).entities[id] ?? null;
