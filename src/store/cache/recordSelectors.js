// What screens show: the cached records with the queued writes laid over them.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { isOnlyOnPhone } from '../queue/entries';
import { selectEntries } from '../slices/queueSlice';
import { selectCachedRecord, selectTable } from '../slices/recordsSlice';
import { selectResourcePages } from '../slices/resourcesSlice';
import { applyRecordChange } from './dashboardCounts';
import { compareNewestFirst } from './recordOrder';

const ACTIONS_WHILE_WAITING = {
  draft: ['edit', 'delete', 'submit'],
  rejected: ['edit', 'submit'],
};

function deriveActions(entry, cachedRecord) {
  if (entry.status === 'failed') {
    return isOnlyOnPhone(entry, cachedRecord) ? ['edit', 'delete'] : ['edit'];
  }
  return ACTIONS_WHILE_WAITING[entry.preview.status] ?? [];
}

// Memoized, so that a row re-renders only when its own entry changes.
const overlayEntry = weakMapMemoize((entry, cachedRecord) => {
  const hasFailed = entry.status === 'failed';
  if (entry.method === 'DELETE' && !hasFailed) {
    return null;
  }
  return {
    ...entry.preview,
    ...(cachedRecord && { createdAt: cachedRecord.createdAt }),
    allowedActions: deriveActions(entry, cachedRecord),
    syncState: hasFailed ? 'failed' : 'waiting',
    syncError: hasFailed ? entry.error : null,
  };
});

/** The newest record entry of each queued record, by record ID. */
const selectLatestEntries = createSelector(
  [selectEntries],
  entries =>
    new Map(
      entries
        .filter(entry => entry.kind === 'record')
        .map(entry => [entry.recordId, entry]),
    ),
);

export function selectRecord(state, entityType, id) {
  const entry = selectLatestEntries(state).get(id);
  const cachedRecord = selectCachedRecord(state, entityType, id);
  return entry ? overlayEntry(entry, cachedRecord) : cachedRecord;
}

/** Returns all records of `entityType`, newest first. */
export const selectRecords = createSelector(
  [
    (state, entityType) => selectTable(state, entityType).entities,
    selectLatestEntries,
    (state, entityType) => entityType,
  ],
  (entities, latestEntries, entityType) => {
    const queuedRecords = [...latestEntries.values()]
      .filter(entry => entry.entityType === entityType)
      .map(entry => overlayEntry(entry, entities[entry.recordId] ?? null))
      .filter(Boolean);
    return Object.values(entities)
      .filter(record => !latestEntries.has(record.id))
      .concat(queuedRecords)
      .sort(compareNewestFirst);
  },
);

/** Returns each queued write as `{entityType, previousRecord, record}`. */
export const selectQueuedChanges = createSelector(
  [selectLatestEntries, state => state.records.tables],
  (latestEntries, tables) =>
    [...latestEntries.values()].map(entry => {
      const { entityType, recordId } = entry;
      const previousRecord = tables[entityType].entities[recordId] ?? null;
      const record = overlayEntry(entry, previousRecord);
      return { entityType, previousRecord, record };
    }),
);

/** Returns the cached dashboard with the queued records counted, or null. */
export const selectDashboard = createSelector(
  [state => selectResourcePages(state, 'dashboard')[0], selectQueuedChanges],
  (page, changes) =>
    page ? changes.reduce(applyRecordChange, page.data) : null,
);
