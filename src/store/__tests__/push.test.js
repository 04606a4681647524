import { createFakePush } from '../../../dev/fakes/push';
import { createDeferred } from '../../../test/createDeferred';
import {
  buildNotification,
  buildNotificationPage,
} from '../../../test/fixtures/notifications';
import { advanceTime, startStore } from '../../../test/startStore';
import { showUnreadNotifications } from '../notifications/showUnreadNotifications';
import { signOut } from '../session/sessionThunks';
import { appStateChanged } from '../slices/syncSlice';
import { syncNow } from '../sync/lifecycleThunks';

const notification = buildNotification({
  status: 'rejected',
  note: 'Out of stock',
});

function setServerNotifications(phone, items) {
  phone.api.on('GET /notifications', buildNotificationPage(items));
}

function receiveNotification(phone, shouldShowBanner) {
  setServerNotifications(phone, [notification]);
  return phone.emitEvent({
    type: 'notification',
    notification,
    shouldShowBanner,
  });
}

test('signing in saves the push token', async () => {
  const phone = await startStore();

  expect(phone.api.getRequests('PUT /me/push-token')).toMatchObject([
    { body: { pushToken: 'fake-push-token' } },
  ]);
});

test('the app continues when registration fails', async () => {
  const register = () => Promise.reject(new Error('denied'));
  const push = { ...createFakePush(), register };
  const phone = await startStore({ services: { push } });

  expect(await phone.saveOrder('a')).toEqual({ isQueued: false });
});

test('a live notification shows a banner', async () => {
  const phone = await startStore();

  await receiveNotification(phone, true);

  expect(phone.services.push.shownNotifications).toMatchObject([
    {
      title: 'Order rejected',
      body: 'ORD-2026-00042 · Green Valley Agro\nVikram Shah: Out of stock',
    },
  ]);
});

test('a phone that does not hold the push token shows no banner', async () => {
  const phone = await startStore();

  await receiveNotification(phone, false);

  expect(phone.services.push.shownNotifications).toEqual([]);
});

test('signing out removes the banners', async () => {
  const phone = await startStore();
  await receiveNotification(phone, true);

  await phone.run(signOut());

  expect(phone.services.push.shownNotifications).toEqual([]);
});

describe('the background task', () => {
  test('shows each unread notification once', async () => {
    const phone = await startStore();
    const readNotification = buildNotification({ isRead: true });
    setServerNotifications(phone, [notification, readNotification]);

    await showUnreadNotifications(phone.services);
    await showUnreadNotifications(phone.services);

    expect(phone.services.push.shownNotifications).toMatchObject([
      { id: notification.id },
    ]);
  });

  test('does not repeat a banner that the running app showed', async () => {
    const phone = await startStore();
    await phone.run(appStateChanged('background'));
    await receiveNotification(phone, true);

    await showUnreadNotifications(phone.services);

    expect(phone.services.push.shownNotifications).toHaveLength(1);
  });

  test.each([
    ['background', 1],
    ['active', 0],
  ])(
    'after a refresh in the %s state shows %i banners',
    async (appState, expected) => {
      const phone = await startStore();
      await phone.run(appStateChanged(appState));
      setServerNotifications(phone, [notification]);
      await phone.run(syncNow());

      await showUnreadNotifications(phone.services);

      expect(phone.services.push.shownNotifications).toHaveLength(expected);
    },
  );

  test('does not repeat its banner after an offline start of the app', async () => {
    const phone = await startStore();
    setServerNotifications(phone, [notification]);
    await showUnreadNotifications(phone.services);
    await phone.setOnline(false);
    await phone.restart();

    await showUnreadNotifications(phone.services);

    expect(phone.services.push.shownNotifications).toHaveLength(1);
  });

  test('shows nothing if the user signs out during its request', async () => {
    const phone = await startStore();
    const response = createDeferred();
    phone.api.on('GET /notifications', () => response.promise);
    const task = showUnreadNotifications(phone.services);
    await advanceTime();
    await phone.run(signOut());

    response.resolve(buildNotificationPage([notification]));
    await task;

    expect(phone.services.push.shownNotifications).toEqual([]);
  });

  test('sends no request after sign-out', async () => {
    const phone = await startStore();
    await phone.run(signOut());
    const requestCount = phone.api.getRequests('GET /notifications').length;

    await showUnreadNotifications(phone.services);

    expect(phone.api.getRequests('GET /notifications')).toHaveLength(
      requestCount,
    );
  });
});
