// These thunks never reject: a failure is stored for the screens that show the data.
import { serializeError } from '../../api/errors';
import { recordTypes } from '../recordTypes';
import {
  recordsReceived,
  selectSequence,
  selectTable,
} from '../slices/recordsSlice';
import {
  resourceReceived,
  selectResourcePages,
} from '../slices/resourcesSlice';
import { selectRetainedIds } from '../slices/retainedRecordsSlice';
import { selectPermissions } from '../slices/sessionSlice';
import {
  refreshFailed,
  refreshSucceeded,
  selectCanReachServer,
} from '../slices/syncSlice';
import { getCreationTime } from './recordOrder';
import { resources } from './resources';

const WORKING_SET_SIZE = 500;

function runRefresh(name, { canRead }, fetchThunk) {
  return (dispatch, getState, { runCoalesced }) =>
    runCoalesced(name, async () => {
      const state = getState();
      if (!selectCanReachServer(state) || !canRead(selectPermissions(state))) {
        return;
      }
      try {
        await dispatch(fetchThunk);
        dispatch(refreshSucceeded({ name, time: new Date().toISOString() }));
      } catch (error) {
        if (error.code !== 'session_changed') {
          dispatch(refreshFailed({ name, error: serializeError(error) }));
        }
      }
    });
}

function fetchResource(name) {
  return async (dispatch, getState, { api }) => {
    const { path, params, isFirstPageOnly } = resources[name];
    const cachedPages = selectResourcePages(getState(), name);
    const pages = [];
    let cursor;
    do {
      const cachedPage = cachedPages[pages.length];
      const changedPage = await api.getIfChanged(path, {
        params: { ...params, cursor },
        etag: cachedPage?.etag,
      });
      pages.push(changedPage ?? cachedPage);
      cursor = pages.at(-1).data.nextCursor;
    } while (cursor && !isFirstPageOnly);

    if (pages.some((page, index) => page !== cachedPages[index])) {
      dispatch(resourceReceived({ name, pages }));
    }
  };
}

/**
 * Returns the cached IDs to drop. The newest records say nothing about older
 * ones, which the user may no longer see, so those stay only while on screen.
 */
function findMissingIds(state, entityType, ids) {
  const { entities } = selectTable(state, entityType);
  const oldestRecord = ids.length === WORKING_SET_SIZE && entities[ids.at(-1)];
  const isOlder = id =>
    oldestRecord &&
    id in entities &&
    getCreationTime(entities[id]) <= getCreationTime(oldestRecord);
  const keptIds = new Set([
    ...ids,
    ...selectRetainedIds(state).filter(isOlder),
  ]);
  return Object.keys(entities).filter(id => !keptIds.has(id));
}

function fetchNewestRecords(entityType) {
  return async (dispatch, getState, { api }) => {
    const request = { entityType, startSequence: selectSequence(getState()) };
    const { entities, workingSet } = selectTable(getState(), entityType);
    const isComplete = workingSet.ids.every(id => id in entities);
    const response = await api.getIfChanged(recordTypes[entityType].path, {
      params: { limit: WORKING_SET_SIZE },
      etag: isComplete ? workingSet.etag : null,
    });

    let { ids } = workingSet;
    if (response) {
      const { data, etag } = response;
      ids = data.items.map(record => record.id);
      dispatch(
        recordsReceived({
          ...request,
          records: data.items,
          workingSet: { ids, etag },
        }),
      );
    }
    const missingIds = findMissingIds(getState(), entityType, ids);
    dispatch(recordsReceived({ ...request, missingIds }));
  };
}

export function refreshResource(name) {
  return runRefresh(name, resources[name], fetchResource(name));
}

export function refreshRecords(entityType) {
  return runRefresh(
    entityType,
    recordTypes[entityType],
    fetchNewestRecords(entityType),
  );
}
