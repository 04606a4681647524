import { createDeferred } from '../../../test/createDeferred';
import { createNetworkError, reply } from '../../../test/createFakeApi';
import { buildOrder, buildPage, buildUser } from '../../../test/fixtures';
import { advanceTime, MINUTE_MS, startStore } from '../../../test/startStore';
import { selectRecords } from '../cache/recordSelectors';
import {
  fetchRecord,
  fetchRecordPage,
  transitionRecord,
} from '../cache/recordThunks';
import { deleteRecord } from '../queue/writeThunks';
import { recordsRetained } from '../slices/retainedRecordsSlice';
import { selectUser } from '../slices/sessionSlice';
import { syncNow } from '../sync/lifecycleThunks';
import { buildOrders, startWithOrders, viewOrders } from './cacheSetup';

test('the newest records may take 30 s to download', async () => {
  const phone = await startStore();

  expect(phone.api.getRequests('GET /orders')).toMatchObject([
    { timeout: 30_000 },
  ]);
});

test('a factory manager requests no master data', async () => {
  const phone = await startStore({ user: buildUser({ role: 'factory' }) });

  expect(phone.api.getRequests('GET /products')).toEqual([]);
  expect(phone.api.getRequests('GET /dealers')).toEqual([]);
});

test('a record that the user may no longer see leaves the cache', async () => {
  const [visible, hidden] = buildOrders(2);
  const phone = await startWithOrders([visible, hidden]);
  phone.api.on('GET /orders', buildPage([visible]));

  await phone.run(syncNow());

  expect(phone.select(selectRecords, 'order')).toEqual([visible]);
});

test('a record older than the working set stays only while on screen', async () => {
  const newest = buildOrders(500);
  const [shown, other] = buildOrders(2, { createdAt: '2020-01-01T00:00:00Z' });
  const phone = await startWithOrders(newest);
  await viewOrders(phone, [shown, other]);
  await phone.run(recordsRetained({ screenId: 'detail', ids: [shown.id] }));
  phone.api.on('GET /orders', buildPage(newest, 'cursor'));

  await phone.run(syncNow());

  expect(phone.getOrder(shown.id)).toEqual(shown);
  expect(phone.getOrder(other.id)).toBeNull();
});

test('a list still receives an older record that a refresh evicted meanwhile', async () => {
  const newest = buildOrders(500);
  const oldOrder = buildOrder({ createdAt: '2020-01-01T00:00:00Z' });
  const phone = await startWithOrders(newest);
  await viewOrders(phone, [oldOrder]);
  const listResponse = createDeferred();
  phone.api.on('GET /orders', ({ query }) =>
    query.to ? listResponse.promise : buildPage(newest, 'cursor'),
  );
  phone.getStore().dispatch(fetchRecordPage('order', { to: '2020-12-31' }));
  await phone.run(syncNow());

  listResponse.resolve(buildPage([oldOrder]));
  await advanceTime();

  expect(phone.getOrder(oldOrder.id)).toEqual(oldOrder);
});

test('a profile request that fails is repeated', async () => {
  const phone = await startStore();
  phone.api.on('GET /me', createNetworkError);
  await phone.run(syncNow());
  phone.api.on('GET /me', buildUser({ vehicleId: 'vehicle' }));

  await advanceTime(MINUTE_MS);

  expect(phone.select(selectUser).vehicleId).toBe('vehicle');
});

test('the higher version wins a merge', async () => {
  const order = buildOrder({ version: 2, status: 'approved' });
  const phone = await startWithOrders([order]);
  phone.api.on('GET /orders/:id', {
    ...order,
    version: 1,
    status: 'submitted',
  });

  await phone.run(fetchRecord('order', order.id));

  expect(phone.getOrder(order.id).status).toBe('approved');
});

test('a slow response does not remove a record saved after its request', async () => {
  const phone = await startStore();
  const respond = await phone.startSlowRefresh('GET /orders');
  await phone.saveOrder('a');

  await respond(buildPage());

  expect(phone.getOrder('a')).not.toBeNull();
});

test('a slow response does not restore a draft deleted after its request', async () => {
  const draft = buildOrder({ status: 'draft' });
  const phone = await startWithOrders([draft]);
  phone.api.on('DELETE /orders/:id', reply(204));
  const respond = await phone.startSlowRefresh('GET /orders');
  await phone.run(deleteRecord('order', draft.id));

  await respond(buildPage([draft]));

  expect(phone.getOrder(draft.id)).toBeNull();
});

describe('a transition', () => {
  const order = buildOrder({ version: 3 });
  const approve = transitionRecord('order', order, { to: 'approved' });

  test('is refused offline and never queued', async () => {
    const phone = await startWithOrders([order]);
    await phone.setOnline(false);

    await expect(phone.run(approve)).rejects.toMatchObject({ code: 'offline' });

    expect(phone.getEntries()).toEqual([]);
  });

  test('on a stale record fetches the current one', async () => {
    const phone = await startWithOrders([order]);
    const conflict = reply(409, { code: 'stale_record' });
    phone.api.on('POST /orders/:id/transition', conflict);
    phone.api.on('GET /orders/:id', {
      ...order,
      version: 4,
      status: 'rejected',
    });

    await expect(phone.run(approve)).rejects.toMatchObject({
      code: 'stale_record',
    });

    expect(phone.getOrder(order.id).status).toBe('rejected');
  });
});
