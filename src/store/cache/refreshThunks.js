// These thunks never reject: a failure is stored for the screens that show the data.
import { serializeError } from '../../api/errors';
import { recordTypes } from '../recordTypes';
import { refreshUser } from '../session/sessionThunks';
import {
  resourceReceived,
  selectResourcePages,
} from '../slices/resourcesSlice';
import { selectPermissions } from '../slices/sessionSlice';
import {
  refreshFailed,
  refreshSucceeded,
  selectCanReachServer,
} from '../slices/syncSlice';
import { fetchNewestRecords } from './newestRecords';
import { resources } from './resources';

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
