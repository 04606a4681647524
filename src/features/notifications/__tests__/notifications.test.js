import { act, screen } from '@testing-library/react-native';

import { reply } from '../../../../test/createFakeApi';
import { buildOrder, buildUser } from '../../../../test/fixtures';
import {
  buildNotification,
  buildNotificationPage,
} from '../../../../test/fixtures/notifications';
import { renderApp } from '../../../../test/renderApp';
import { press } from '../../../../test/userActions';

const rep = buildUser();
const order = buildOrder({ status: 'approved' });
const notification = buildNotification({ entityId: order.id });
const tapEvent = { data: { ...notification, userId: rep.id }, isOpened: true };

function renderWithNotifications(initialItems) {
  let items = initialItems;
  return renderApp({
    signedInAs: rep,
    routes: {
      'GET /orders/:id': order,
      'GET /notifications': () => buildNotificationPage(items),
      'POST /notifications/read': () => {
        items = items.map(item => ({ ...item, isRead: true }));
        return reply(204);
      },
    },
  });
}

function findOrderDetail() {
  return screen.findByRole('header', { name: order.number });
}

test('an empty list says what will appear in it', async () => {
  await renderWithNotifications([]);

  await press('Notifications');

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('tapping a row opens its record and marks it as read', async () => {
  const { api } = await renderWithNotifications([notification]);
  await press('Notifications, 1 unread');

  await press(/^Unread, Order approved, ORD-2026-00042/);

  expect(await findOrderDetail()).toBeOnTheScreen();
  expect(api.getRequests('POST /notifications/read')).toMatchObject([
    { body: { ids: [notification.id] } },
  ]);
});

test('marking all as read clears the badge', async () => {
  await renderWithNotifications([notification, buildNotification()]);
  await press('Notifications, 2 unread');

  await press('Mark all read');
  await press('Back');

  expect(
    await screen.findByRole('button', { name: 'Notifications' }),
  ).toBeOnTheScreen();
});

test('the list is readable offline', async () => {
  const phone = await renderWithNotifications([notification]);
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  await phone.setOnline(false);

  await press('Notifications, 1 unread');

  expect(await screen.findByText('Order approved')).toBeOnTheScreen();
});

test('tapping a banner opens its record', async () => {
  const { services } = await renderWithNotifications([notification]);

  await act(async () => services.push.emit(tapEvent));

  expect(await findOrderDetail()).toBeOnTheScreen();
});

test('the banner that starts the app opens its record', async () => {
  const phone = await renderWithNotifications([notification]);
  await phone.close();
  phone.services.push.emit(tapEvent);

  await phone.restart();

  expect(await findOrderDetail()).toBeOnTheScreen();
});

test('a banner for another user opens nothing', async () => {
  const { services, api } = await renderWithNotifications([]);
  const data = { ...notification, userId: 'another user' };

  await act(async () => services.push.emit({ data, isOpened: true }));

  expect(await screen.findByText('Your work')).toBeOnTheScreen();
  expect(api.getRequests('GET /orders/:id')).toEqual([]);
});
