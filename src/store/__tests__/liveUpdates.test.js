import { createNetworkError, reply } from '../../../test/createFakeApi';
import { buildOrder, buildPage, buildUser } from '../../../test/fixtures';
import {
  advanceTime,
  dealer,
  product,
  startStore,
} from '../../../test/startStore';
import { selectBalances } from '../cache/balanceSelectors';
import { selectProducts, selectVehicles } from '../cache/masterDataSelectors';
import { signOut } from '../session/sessionThunks';
import { selectSession } from '../slices/sessionSlice';
import { selectUpdateTime } from '../slices/syncSlice';

const order = buildOrder();
const approvedOrder = {
  ...order,
  status: 'approved',
  approvedAt: order.createdAt,
  version: 2,
};

function emitChange(phone, entityType, id) {
  return phone.emitEvent({ type: 'change', entityType, id });
}

async function startConnected(routes) {
  const phone = await startStore({
    routes: {
      'GET /orders': buildPage([order]),
      'GET /orders/:id': approvedOrder,
      ...routes,
    },
  });
  phone.getSocket().emitOpen();
  await phone.emitEvent({ type: 'ready' });
  return phone;
}

test('the first message carries the tokens, and the address none', async () => {
  const phone = await startConnected();

  expect(phone.getSocket()).toMatchObject({
    url: 'wss://api.example.com/ws',
    sentMessages: [{ token: 'asha@example.com', pushToken: 'fake-push-token' }],
  });
});

test('a change is fetched without delay', async () => {
  const phone = await startConnected();

  await emitChange(phone, 'order', order.id);

  expect(phone.getOrder(order.id).status).toBe('approved');
});

test('a record that is no longer visible leaves the cache', async () => {
  const phone = await startConnected({
    'GET /orders/:id': reply(404, { code: 'not_found' }),
  });

  await emitChange(phone, 'order', order.id);

  expect(phone.getOrder(order.id)).toBeNull();
});

test('an approval refreshes the dealer’s balance', async () => {
  const balance = { dealerId: dealer.id, outstandingAmount: 0 };
  const phone = await startConnected({
    'GET /orders/:id': { ...approvedOrder, dealerId: dealer.id },
    'GET /balances': buildPage([balance]),
    'GET /dealers/:id/balance': { ...balance, outstandingAmount: 2505 },
  });

  await emitChange(phone, 'order', order.id);

  const actual = phone.select(selectBalances).get(dealer.id);
  expect(actual.outstandingAmount).toBe(2505);
});

test('a price change reaches the cached products', async () => {
  const phone = await startConnected();
  phone.api.on('GET /products', buildPage([{ ...product, unitPrice: 260 }]));

  await emitChange(phone, 'product', product.id);

  expect(phone.select(selectProducts)).toMatchObject([{ unitPrice: 260 }]);
});

test('a burst of 150 changes takes one list request', async () => {
  const phone = await startConnected();
  const listCount = phone.api.getRequests('GET /orders').length;

  for (let index = 0; index < 150; index += 1) {
    await emitChange(phone, 'order', `order-${index}`);
  }
  await advanceTime(1000);

  expect(phone.api.getRequests('GET /orders/:id')).toHaveLength(1);
  expect(phone.api.getRequests('GET /orders')).toHaveLength(listCount + 1);
});

test('a change whose request fails is fetched again', async () => {
  const phone = await startConnected({ 'GET /orders/:id': createNetworkError });
  await emitChange(phone, 'order', order.id);
  phone.api.on('GET /orders/:id', approvedOrder);

  await advanceTime(2000);

  expect(phone.getOrder(order.id).status).toBe('approved');
});

test('what changed during a gap is fetched after the reconnect', async () => {
  const phone = await startConnected();
  phone.getSocket().emitClose();
  phone.api.on('GET /orders', buildPage([approvedOrder]));

  await advanceTime(1000);
  await phone.emitEvent({ type: 'ready' });

  expect(phone.getOrder(order.id).status).toBe('approved');
});

test('a silent connection is replaced', async () => {
  const phone = await startConnected();
  const silentSocket = phone.getSocket();

  await advanceTime(80_000);

  expect(phone.getSocket()).not.toBe(silentSocket);
});

test('reconnecting backs off', async () => {
  const phone = await startConnected();
  const { instances } = phone.services.WebSocket;
  const initialCount = instances.length;

  for (let second = 0; second < 60; second += 1) {
    phone.getSocket().emitClose();
    await advanceTime(1000);
  }

  expect(instances.length - initialCount).toBeLessThan(10);
});

test('a user who is disabled is signed out at once', async () => {
  const phone = await startConnected();
  phone.api.on('GET /me', reply(401, { code: 'account_disabled' }));

  phone.getSocket().emitClose(4401);
  await advanceTime();

  expect(phone.select(selectSession).signOutReason).toBe('account_disabled');
});

test('signing out closes the connection for good', async () => {
  const phone = await startConnected();

  await phone.run(signOut());
  await advanceTime(60_000);

  expect(phone.getSocket().readyState).toBe(phone.services.WebSocket.CLOSED);
});

test('a part of the working set that fails is fetched again', async () => {
  const phone = await startStore({
    routes: { 'GET /products': createNetworkError },
  });
  phone.api.on('GET /products', buildPage([product]));

  await advanceTime(2000);

  expect(phone.select(selectProducts)).toEqual([product]);
});

test('an approved vehicle expense refreshes an admin’s vehicles', async () => {
  const vehicle = { id: 'vehicle', lastOdometerKm: 42_300 };
  const expense = { id: 'expense', status: 'approved', vehicleId: vehicle.id };
  const phone = await startStore({ user: buildUser({ role: 'admin' }) });
  phone.api.on('GET /expenses/:id', expense);
  phone.api.on('GET /vehicles', buildPage([vehicle]));

  await emitChange(phone, 'expense', expense.id);

  expect(phone.select(selectVehicles)).toEqual([vehicle]);
});

test('a heartbeat keeps the connection open', async () => {
  const phone = await startConnected();
  const socket = phone.getSocket();

  for (let count = 0; count < 5; count += 1) {
    await advanceTime(30_000);
    await phone.emitEvent({ type: 'heartbeat' });
  }

  expect(phone.getSocket()).toBe(socket);
});

test('a heartbeat advances the time of the last update', async () => {
  const phone = await startConnected();
  await advanceTime(30_000);

  await phone.emitEvent({ type: 'heartbeat' });

  expect(phone.select(selectUpdateTime, 'order')).toBe(
    new Date().toISOString(),
  );
});
