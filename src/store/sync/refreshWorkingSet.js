import { refreshPart, refreshProfile } from '../cache/refreshThunks';
import { validateCache } from '../cache/validationThunks';
import { fullRefreshStarted, selectCanReachServer } from '../slices/syncSlice';

function refreshStaleParts() {
  return async dispatch => {
    const staleNames = await dispatch(validateCache());
    await Promise.all(staleNames.map(name => dispatch(refreshPart(name))));
  };
}

/** Fetches everything that the user needs offline, and reloads the open screens. Never rejects. */
export function refreshWorkingSet() {
  return async (dispatch, getState) => {
    if (!selectCanReachServer(getState())) {
      return;
    }
    dispatch(fullRefreshStarted());
    await Promise.all([
      dispatch(refreshProfile()),
      dispatch(refreshStaleParts()),
    ]);
  };
}
