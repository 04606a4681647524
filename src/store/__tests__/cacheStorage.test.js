import { createFakeStorage } from '../../../dev/fakes/storage';
import { reply } from '../../../test/createFakeApi';
import {
  buildOrder,
  buildOrderLine,
  buildPage,
  buildProduct,
} from '../../../test/fixtures';
import { product, startStore } from '../../../test/startStore';
import { selectProducts } from '../cache/masterDataSelectors';
import { selectRecords } from '../cache/recordSelectors';
import { selectUpdateTime } from '../slices/syncSlice';
import { saveCache } from '../sync/lifecycleThunks';
import { buildOrders, startWithOrders, viewOrders } from './cacheSetup';

const MEGABYTE = 1024 * 1024;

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

test('a section that storage refused is written by the next save', async () => {
  const phone = await startStore();
  const write = jest
    .spyOn(phone.services.storage, 'multiSet')
    .mockRejectedValue(new Error('disk full'));
  await phone.run(saveCache());
  write.mockRestore();

  await restartOffline(phone);

  expect(phone.select(selectProducts)).toEqual([product]);
});

test('a section that is missing from storage has no update time', async () => {
  const phone = await startWithOrders([buildOrder()]);
  await phone.run(saveCache());
  await phone.services.storage.removeItem('cache:order:0');

  await restartOffline(phone);

  expect(phone.select(selectUpdateTime, 'order')).toBeNull();
});

test('the stored cache of another role is ignored', async () => {
  const phone = await startWithOrders([buildOrder()]);
  const { storage } = phone.services;
  const user = JSON.parse(await storage.getItem('session:user'));
  await storage.setItem(
    'session:user',
    JSON.stringify({ ...user, role: 'factory' }),
  );

  await restartOffline(phone);

  expect(phone.select(selectRecords, 'order')).toEqual([]);
});
