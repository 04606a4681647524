import { createFakeStorage } from '../../../dev/fakes/storage';
import { reply } from '../../../test/createFakeApi';
import {
  buildOrder,
  buildOrderLine,
  buildPage,
  buildProduct,
  buildUser,
} from '../../../test/fixtures';
import { advanceTime, startStore } from '../../../test/startStore';
import { selectProducts } from '../cache/masterDataSelectors';
import { selectRecords } from '../cache/recordSelectors';
import {
  fetchRecord,
  fetchRecordPage,
  transitionRecord,
} from '../cache/recordThunks';
import { deleteRecord } from '../queue/writeThunks';
import { recordsRetained } from '../slices/retainedRecordsSlice';
import { saveCache, syncNow } from '../sync/lifecycleThunks';

const MEGABYTE = 1024 * 1024;

function buildOrders(count, overrides) {
  return Array.from({ length: count }, () => buildOrder(overrides));
}

function startWithOrders(orders, options) {
  const routes = { 'GET /orders': buildPage(orders) };
  return startStore({ routes, ...options });
}

async function viewOrders(phone, orders) {
  phone.api.on('GET /orders', buildPage(orders));
  await phone.run(fetchRecordPage('order', {}));
}

/** Starts a refresh, and returns a function that answers its request for orders. */
async function holdRefresh(phone) {
  let respond;
  phone.api.on(
    'GET /orders',
    () => new Promise(resolve => (respond = resolve)),
  );
  phone.getStore().dispatch(syncNow());
  await advanceTime();
  return orders => {
    respond(buildPage(orders));
    return advanceTime();
  };
}

async function restartOffline(phone) {
  await phone.setOnline(false);
  await phone.restart();
}

test('every page of master data is available after an offline restart', async () => {
  const products = Array.from({ length: 6000 }, (_, index) =>
    buildProduct({ name: `${'यूरिया 🌾 '.repeat(8)}${index}` }),
  );
  const phone = await startStore({
    services: { storage: createFakeStorage({ maxValueSize: MEGABYTE }) },
    routes: {
      'GET /products': ({ query }) => {
        const start = Number(query.cursor ?? 0);
        const end = start + query.limit;
        const nextCursor = end < products.length ? String(end) : null;
        return buildPage(products.slice(start, end), nextCursor);
      },
    },
  });

  await restartOffline(phone);

  expect(phone.select(selectProducts)).toEqual(products);
});

test('a half-written section is ignored', async () => {
  const phone = await startWithOrders(
    buildOrders(500, { note: 'x'.repeat(500) }),
  );
  await phone.run(saveCache());
  await phone.services.storage.removeItem('cache:order:1');

  await restartOffline(phone);

  expect(phone.select(selectRecords, 'order')).toEqual([]);
  expect(phone.select(selectProducts)).toHaveLength(1);
});

test('an unchanged working set is confirmed by its ETag after a restart', async () => {
  const page = reply(200, buildPage(buildOrders(2)), { etag: '"v1"' });
  const phone = await startStore({ routes: { 'GET /orders': page } });
  phone.api.on('GET /orders', ({ headers }) =>
    headers['If-None-Match'] === '"v1"' ? reply(304) : buildPage(),
  );

  await phone.restart();

  expect(phone.select(selectRecords, 'order')).toHaveLength(2);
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
  const respond = await holdRefresh(phone);
  await phone.saveOrder('a');

  await respond([]);

  expect(phone.getOrder('a')).not.toBeNull();
});

test('a slow response does not restore a draft deleted after its request', async () => {
  const draft = buildOrder({ status: 'draft' });
  const phone = await startWithOrders([draft]);
  phone.api.on('DELETE /orders/:id', reply(204));
  const respond = await holdRefresh(phone);
  await phone.run(deleteRecord('order', draft.id));

  await respond([draft]);

  expect(phone.getOrder(draft.id)).toBeNull();
});

test('the oldest closed records leave storage first', async () => {
  const openOrder = buildOrder({ createdAt: '2020-01-01T00:00:00Z' });
  const phone = await startStore();
  await viewOrders(phone, [
    ...buildOrders(1200, { status: 'delivered' }),
    openOrder,
  ]);

  await restartOffline(phone);

  expect(phone.select(selectRecords, 'order')).toHaveLength(1000);
  expect(phone.getOrder(openOrder.id)).toEqual(openOrder);
});

test('a queued order survives a restart after 5,000 orders were viewed in 6 MB', async () => {
  const storage = createFakeStorage({
    maxValueSize: 2 * MEGABYTE,
    maxTotalSize: 6 * MEGABYTE,
  });
  const phone = await startStore({ services: { storage } });
  const lines = Array.from({ length: 10 }, () => buildOrderLine());
  await viewOrders(phone, buildOrders(5000, { lines }));
  await restartOffline(phone);

  await phone.saveOrder('a');
  await phone.restart();

  expect(phone.getOrder('a').syncState).toBe('waiting');
});

test('cached records make room for a queued order', async () => {
  const storage = createFakeStorage({ maxTotalSize: 100_000 });
  const phone = await startWithOrders(buildOrders(50), {
    services: { storage },
  });
  await restartOffline(phone);
  const entries = await storage.multiGet(await storage.getAllKeys());
  const usedSize = entries.map(([, value]) => value).join('').length;
  await storage.setItem('other', 'x'.repeat(100_000 - usedSize));

  await phone.saveOrder('a');
  await phone.restart();

  expect(phone.getOrder('a').syncState).toBe('waiting');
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
