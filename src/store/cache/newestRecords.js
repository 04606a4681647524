// The newest records of a type, which belong to the working set.
import { recordTypes } from '../recordTypes';
import {
  recordsReceived,
  selectSequence,
  selectTable,
} from '../slices/recordsSlice';
import { selectRetainedIds } from '../slices/retainedRecordsSlice';
import { getCreationTime } from './recordOrder';

const WORKING_SET_SIZE = 500;
// Android's timeout covers the whole download, which on 2G exceeds the default 10 s.
const WORKING_SET_TIMEOUT_MS = 30_000;

/** Returns the `{path, params, etag}` of the newest records. `etag` is null if one of them has left the cache. */
export function selectNewestRecordsRequest(state, entityType) {
  const { entities, workingSet } = selectTable(state, entityType);
  const isComplete = workingSet.items.every(({ id }) => id in entities);
  return {
    path: recordTypes[entityType].path,
    params: { limit: WORKING_SET_SIZE },
    etag: isComplete ? workingSet.etag : null,
  };
}

/** Returns the `{id, hash}` of each record on a page, including the `knownItems` that the server omitted. */
function listPageItems({ items, delta }, knownItems) {
  const sentItems = items.map(({ id }, index) => ({
    id,
    hash: delta?.itemHashes[index],
  }));
  const omittedItems = knownItems.filter(
    ({ hash }) => delta && !delta.removedHashes.includes(hash),
  );
  return [...sentItems, ...omittedItems];
}

/**
 * Removes the cached records that are not among the newest, unless they changed
 * after `startSequence`. A missing record is no longer visible. The server said
 * nothing about an older one, which may be invisible too, so that is evicted
 * unless a screen shows it.
 */
export function pruneRecords(entityType, startSequence) {
  return (dispatch, getState) => {
    const { entities, workingSet } = selectTable(getState(), entityType);
    const newestIds = new Set(workingSet.items.map(({ id }) => id));
    const retainedIds = new Set(selectRetainedIds(getState()));
    const ids = Object.keys(entities);
    const getTime = id => getCreationTime(entities[id]);
    const endTime =
      newestIds.size === WORKING_SET_SIZE
        ? Math.min(...ids.filter(id => newestIds.has(id)).map(getTime))
        : -Infinity;
    const otherIds = ids.filter(id => !newestIds.has(id));
    dispatch(
      recordsReceived({
        entityType,
        startSequence,
        missingIds: otherIds.filter(id => getTime(id) > endTime),
        evictedIds: otherIds.filter(
          id => getTime(id) <= endTime && !retainedIds.has(id),
        ),
      }),
    );
  };
}

/** Fetches those of the newest records that differ from the cached ones. */
export function fetchNewestRecords(entityType) {
  return async (dispatch, getState, { api }) => {
    const state = getState();
    const startSequence = selectSequence(state);
    const { entities, workingSet } = selectTable(state, entityType);
    const knownItems = workingSet.items.filter(
      ({ id, hash }) => hash && id in entities,
    );
    const knownHashes = knownItems.map(({ hash }) => hash).join(',');
    const { path, ...request } = selectNewestRecordsRequest(state, entityType);
    const response = await api.getIfChanged(path, {
      ...request,
      headers: { 'X-Known-Items': knownHashes || 'none' },
      timeout: WORKING_SET_TIMEOUT_MS,
    });

    if (response) {
      const { data: page, etag } = response;
      dispatch(
        recordsReceived({
          entityType,
          startSequence,
          records: page.items,
          workingSet: { items: listPageItems(page, knownItems), etag },
        }),
      );
    }
    dispatch(pruneRecords(entityType, startSequence));
  };
}
