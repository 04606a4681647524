import { refreshPart } from '../cache/refreshThunks';
import { RESOURCE_NAMES } from '../cache/resources';
import { ENTITY_TYPES } from '../recordTypes';
import { fullRefreshStarted, selectCanReachServer } from '../slices/syncSlice';

const PART_NAMES = ['profile', ...RESOURCE_NAMES, ...ENTITY_TYPES];

/** Fetches everything that the user needs offline, and reloads the open screens. Never rejects. */
export function refreshWorkingSet() {
  return async (dispatch, getState) => {
    if (!selectCanReachServer(getState())) {
      return;
    }
    dispatch(fullRefreshStarted());
    await Promise.all(PART_NAMES.map(name => dispatch(refreshPart(name))));
  };
}
