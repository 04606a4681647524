// These thunks never reject: a failure is stored for the screens that show the data.
import { serializeError } from '../../api/errors';
import { recordTypes } from '../recordTypes';
import { refreshUser } from '../session/sessionThunks';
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
// Android's timeout covers the whole download, which on 2G exceeds the default 10 s.
const WORKING_SET_TIMEOUT_MS = 30_000;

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

    if (selectResourcePages(getState(), name) !== cachedPages) {
      // A write changed the cached pages meanwhile, and `pages` may predate it.
      await dispatch(fetchResource(name));
    } else if (pages.some((page, index) => page !== cachedPages[index])) {
      dispatch(resourceReceived({ name, pages }));
    }
  };
}

/**
 * Returns the cached IDs that are not among the newest `ids`. A missing record
 * is no longer visible. The response says nothing about an older one, which may
 * be invisible too, so that is evicted unless a screen shows it.
 */
function findRemovedIds(state, entityType, ids) {
  const { entities } = selectTable(state, entityType);
  const oldestRecord = ids.length === WORKING_SET_SIZE && entities[ids.at(-1)];
  const isOlder = id =>
    oldestRecord &&
    getCreationTime(entities[id]) <= getCreationTime(oldestRecord);
  const newestIds = new Set(ids);
  const retainedIds = new Set(selectRetainedIds(state));
  const otherIds = Object.keys(entities).filter(id => !newestIds.has(id));
  return {
    missingIds: otherIds.filter(id => !isOlder(id)),
    evictedIds: otherIds.filter(id => isOlder(id) && !retainedIds.has(id)),
  };
}

function fetchNewestRecords(entityType) {
  return async (dispatch, getState, { api }) => {
    const request = { entityType, startSequence: selectSequence(getState()) };
    const { entities, workingSet } = selectTable(getState(), entityType);
    const isComplete = workingSet.ids.every(id => id in entities);
    const response = await api.getIfChanged(recordTypes[entityType].path, {
      params: { limit: WORKING_SET_SIZE },
      etag: isComplete ? workingSet.etag : null,
      timeout: WORKING_SET_TIMEOUT_MS,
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
    const removedIds = findRemovedIds(getState(), entityType, ids);
    dispatch(recordsReceived({ ...request, ...removedIds }));
  };
}

export function refreshResource(name) {
  return runRefresh(name, resources[name], fetchResource(name));
}

function refreshRecords(entityType) {
  return runRefresh(
    entityType,
    recordTypes[entityType],
    fetchNewestRecords(entityType),
  );
}

export function refreshProfile() {
  return runRefresh('profile', { canRead: () => true }, refreshUser());
}

/** Refreshes one part of the working set: 'profile', a resource name or an entity type. */
export function refreshPart(name) {
  if (name === 'profile') {
    return refreshProfile();
  }
  return name in resources ? refreshResource(name) : refreshRecords(name);
}
