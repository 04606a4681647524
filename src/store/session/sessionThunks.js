import { createStorageError } from '../../api/errors';
import { sessionEnded, sessionStarted } from '../actions';
import { readEntries } from '../queue/queueStorage';
import { selectEntries } from '../slices/queueSlice';
import {
  getCacheOwner,
  lockedQueueChanged,
  profileReceived,
  selectCacheOwner,
  selectUser,
} from '../slices/sessionSlice';
import {
  readQueueOwner,
  readSession,
  removeSession,
  writeQueueOwner,
  writeSession,
  writeUser,
} from './sessionStorage';

/** Loads the user's cache and queue. The caller holds the queue's lock. */
function loadSession({ token, user }) {
  return async (dispatch, getState, { api, services, persistor }) => {
    const [cache, entries] = await Promise.all([
      persistor.load(getCacheOwner(user)),
      readEntries(services.storage, user.id),
    ]);
    api.setToken(token);
    dispatch(sessionStarted({ user, cache, entries }));
    persistor.markSaved();
  };
}

export function restoreSession() {
  return (dispatch, getState, { services, runExclusive }) =>
    runExclusive(async () => {
      // With unreadable storage, signing in again is the way forward.
      const session = await readSession(services).catch(() => null);
      if (session) {
        await dispatch(loadSession(session)).catch(() => {});
      }
      if (!selectUser(getState())) {
        dispatch(sessionEnded({ reason: null }));
      }
    });
}

/** Stores `session` and opens it with an empty cache. The caller holds the queue's lock. */
function startSession(session) {
  return async (dispatch, getState, { services, persistor }) => {
    try {
      await persistor.clear();
      await writeSession(services, session);
      await dispatch(loadSession(session));
    } catch (cause) {
      throw createStorageError(cause);
    }
  };
}

function showLockedQueue(email) {
  return async (dispatch, getState, { services }) => {
    const user = await readQueueOwner(services, email);
    const entries = user ? await readEntries(services.storage, user.id) : [];
    dispatch(lockedQueueChanged(entries.length > 0 ? { user, entries } : null));
  };
}

/** Posts `data` to a route that answers with a session: login, setup or a password code. */
export function authenticate(url, data) {
  return async (dispatch, getState, { api, runExclusive }) => {
    dispatch(lockedQueueChanged(null));
    try {
      const session = await api.request({ method: 'POST', url, data });
      await runExclusive(() => dispatch(startSession(session)));
    } catch (error) {
      // The server gives this code only after a correct password.
      if (error.code === 'account_disabled') {
        await dispatch(showLockedQueue(data.email));
      }
      throw error;
    }
  };
}

/** Deletes the token and the cache. The queue stays in storage for the user's next sign-in. */
export function endSession(reason) {
  return (dispatch, getState, { api, services, persistor, runExclusive }) =>
    runExclusive(async () => {
      const user = selectUser(getState());
      if (!user) {
        return;
      }
      const entries = selectEntries(getState());
      api.setToken(null);
      dispatch(sessionEnded({ reason }));
      if (reason === 'account_disabled' && entries.length > 0) {
        dispatch(lockedQueueChanged({ user, entries }));
      }
      await removeSession(services);
      await Promise.allSettled([persistor.clear(), persistor.save()]);
      if (entries.length > 0) {
        await writeQueueOwner(services, user).catch(() => {});
      }
    });
}

export function signOut() {
  return (dispatch, getState, { api }) => {
    // Not awaited, since signing out works offline. Without a signal, the end
    // of the session does not abort the request.
    api
      .request({ method: 'POST', url: '/auth/logout', signal: null })
      .catch(() => {});
    return dispatch(endSession(null));
  };
}

/** Fetches the profile. A new role or dealer restarts the session with an empty cache. */
export function refreshUser() {
  return async (
    dispatch,
    getState,
    { api, services, persistor, runExclusive },
  ) => {
    const token = api.getToken();
    const user = await api.request({ url: '/me' });
    await runExclusive(async () => {
      const state = getState();
      const isUnchanged =
        JSON.stringify(user) === JSON.stringify(selectUser(state));
      if (isUnchanged || api.getToken() !== token) {
        return;
      }
      if (getCacheOwner(user) !== selectCacheOwner(state)) {
        // Saving removes the sent entries from storage, before the queue is read again.
        await persistor.save();
        await dispatch(startSession({ token, user }));
        return;
      }
      dispatch(profileReceived(user));
      await writeUser(services, user);
    });
  };
}
