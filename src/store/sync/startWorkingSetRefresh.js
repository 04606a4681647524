import { selectCacheOwner } from '../slices/sessionSlice';
import { selectCanReachServer } from '../slices/syncSlice';
import { watchState } from '../watchState';
import { refreshWorkingSet } from './refreshWorkingSet';

/** Returns a value that changes at each sign-in and reconnect, and is null without a server. */
export function selectConnectedOwner(state) {
  return selectCanReachServer(state) ? selectCacheOwner(state) : null;
}

/** Refreshes the working set at sign-in and on reconnect. Returns a function that stops it. */
export function startWorkingSetRefresh(store) {
  return watchState(store, selectConnectedOwner, () =>
    store.dispatch(refreshWorkingSet()),
  );
}
