import { refreshRecords, refreshResource } from '../cache/refreshThunks';
import { RESOURCE_NAMES } from '../cache/resources';
import { ENTITY_TYPES } from '../recordTypes';
import { refreshUser } from '../session/sessionThunks';
import { fullRefreshStarted, selectCanReachServer } from '../slices/syncSlice';

/** Fetches everything that the user needs offline, and reloads the open screens. Never rejects. */
export function refreshWorkingSet() {
  return async (dispatch, getState) => {
    if (!selectCanReachServer(getState())) {
      return;
    }
    dispatch(fullRefreshStarted());
    await Promise.allSettled([
      dispatch(refreshUser()),
      ...RESOURCE_NAMES.map(name => dispatch(refreshResource(name))),
      ...ENTITY_TYPES.map(entityType => dispatch(refreshRecords(entityType))),
    ]);
  };
}
