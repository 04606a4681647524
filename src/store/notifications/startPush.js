// The app works without push, so every failure here is ignored.
import {
  pushTokenRegistered,
  selectSession,
  selectUser,
} from '../slices/sessionSlice';
import {
  selectConnectedOwner,
  selectIsInBackground,
} from '../slices/syncSlice';
import { watchState } from '../watchState';
import { addKnownIds } from './banners';
import { selectNotificationPage } from './notificationThunks';

// The system can resume the app in the background, where a refresh shows the user nothing.
function selectVisiblePage(state) {
  return selectIsInBackground(state) ? null : selectNotificationPage(state);
}

/** Registers this installation for the user's banners at sign-in and on reconnect. Returns a function that stops it. */
export function startPush(store, { api, services }) {
  const { push } = services;

  async function registerToken() {
    const pushToken = await push.register();
    // The permission prompt can outlast the session.
    if (selectConnectedOwner(store.getState())) {
      store.dispatch(pushTokenRegistered(pushToken));
      const url = '/me/push-token';
      await api.request({ method: 'PUT', url, data: { pushToken } });
    }
  }

  const unsubscribers = [
    watchState(store, selectConnectedOwner, owner => {
      if (owner) {
        registerToken().catch(() => {});
      }
    }),
    watchState(store, selectVisiblePage, page => {
      if (page) {
        const user = selectUser(store.getState());
        addKnownIds(services, user, page.items).catch(() => {});
      }
    }),
    watchState(
      store,
      state => selectSession(state).status === 'signedOut',
      isSignedOut => isSignedOut && push.unregister().catch(() => {}),
    ),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
