import { refreshProfile } from '../cache/refreshThunks';
import { receiveNotification } from '../notifications/notificationThunks';
import { selectPushToken } from '../slices/sessionSlice';
import { heartbeatReceived, selectConnectedOwner } from '../slices/syncSlice';
import { refreshWorkingSet } from '../sync/refreshWorkingSet';
import { watchState } from '../watchState';
import { applyChanges } from './changeThunks';
import { createChangeBatcher } from './createChangeBatcher';
import { openSocket } from './openSocket';

const SESSION_CHANGED_CLOSE_CODE = 4401;

function openConnection({ dispatch, getState }, { api, services }) {
  const batcher = createChangeBatcher(idsByType =>
    dispatch(applyChanges(idsByType)),
  );

  /** @param {import('../../api/schema').components['schemas']['SocketEvent']} event */
  function handleEvent(event) {
    if (event.type === 'ready' || event.type === 'resync') {
      // Changes made before this moment were not reported.
      dispatch(refreshWorkingSet());
    } else if (event.type === 'change') {
      batcher.addChange(event);
    } else if (event.type === 'notification') {
      dispatch(receiveNotification(event));
    } else if (event.type === 'heartbeat') {
      dispatch(heartbeatReceived(new Date().toISOString()));
    }
  }

  const closeSocket = openSocket({
    WebSocket: services.WebSocket,
    url: `${services.apiBaseUrl.replace(/^http/, 'ws')}/ws`,
    getAuthentication: () => ({
      token: api.getToken(),
      pushToken: selectPushToken(getState()) ?? undefined,
    }),
    onEvent: handleEvent,
    onClose(code) {
      if (code === SESSION_CHANGED_CLOSE_CODE) {
        // The response tells a sign-out from a new role.
        dispatch(refreshProfile());
      }
    },
  });

  return () => {
    closeSocket();
    batcher.stop();
  };
}

// The push token is part of the first message, so a new one needs a new connection.
function selectConnectionKey(state) {
  const owner = selectConnectedOwner(state);
  return owner && `${owner}:${selectPushToken(state)}`;
}

/** Follows the server's events while a user is signed in and online. Returns a function that stops it. */
export function startLiveUpdates(store, thunkContext) {
  let closeConnection = null;
  const unsubscribe = watchState(store, selectConnectionKey, key => {
    closeConnection?.();
    closeConnection = key ? openConnection(store, thunkContext) : null;
  });
  return () => {
    unsubscribe();
    closeConnection?.();
  };
}
