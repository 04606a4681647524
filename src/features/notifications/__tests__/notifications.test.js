import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { reply } from '../../../../test/createFakeApi';
import { buildOrder, buildUser } from '../../../../test/fixtures';
import {
  buildNotification,
  buildNotificationPage,
} from '../../../../test/fixtures/notifications';
import { renderApp } from '../../../../test/renderApp';
import { openNewOrderForm, press } from '../../../../test/userActions';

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

test('a double tap on a row opens its record once', async () => {
  await renderWithNotifications([notification]);
  await press('Notifications, 1 unread');
  const row = await screen.findByRole('button', { name: /^Unread, / });

  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await findOrderDetail();
  await press('Back');

  expect(
    await screen.findByRole('header', { name: 'Notifications' }),
  ).toBeOnTheScreen();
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

test('a record that a banner opens over a modal measures its own safe area', async () => {
  const { services } = await renderWithNotifications([notification]);
  await openNewOrderForm();
  await press('Choose a dealer');

  await act(async () => services.push.emit(tapEvent));

  await findOrderDetail();
  const topSafeArea = screen.UNSAFE_getAllByType(SafeAreaProvider).at(-1);
  expect(
    within(topSafeArea).getByRole('header', { name: order.number }),
  ).toBeOnTheScreen();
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
