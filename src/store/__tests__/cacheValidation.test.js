import { createNetworkError, reply } from '../../../test/createFakeApi';
import { buildOrder, buildPage } from '../../../test/fixtures';
import { advanceTime, MINUTE_MS, startStore } from '../../../test/startStore';
import { fetchRecord } from '../cache/recordThunks';
import { selectUpdateTime } from '../slices/syncSlice';
import { syncNow } from '../sync/lifecycleThunks';
import { viewOrders } from './cacheSetup';

const VALIDATION_ROUTE = 'POST /cache/validate';
const order = buildOrder();

function startWithCurrentOrders() {
  const delta = { itemHashes: ['hash'], removedHashes: [] };
  const page = { ...buildPage([order]), delta };
  return startStore({
    routes: {
      'GET /orders': reply(200, page, { etag: '"v1"' }),
      [VALIDATION_ROUTE]: { staleUrls: [] },
    },
  });
}

test('a confirmed part counts as updated without a request of its own', async () => {
  const phone = await startWithCurrentOrders();
  await advanceTime(MINUTE_MS);

  await phone.run(syncNow());

  expect(phone.api.getRequests('GET /orders')).toHaveLength(1);
  expect(phone.select(selectUpdateTime, 'order')).toBe(
    new Date().toISOString(),
  );
});

test('a confirmation removes a cached record that is not on the page', async () => {
  const phone = await startWithCurrentOrders();
  const deletedDraft = buildOrder({ status: 'draft' });
  await viewOrders(phone, [deletedDraft]);

  await phone.run(syncNow());

  expect(phone.getOrder(deletedDraft.id)).toBeNull();
});

test('a slow confirmation does not remove a record saved after its request', async () => {
  const phone = await startWithCurrentOrders();
  const respond = await phone.startSlowRefresh(VALIDATION_ROUTE);
  await phone.saveOrder('a');

  await respond({ staleUrls: [] });

  expect(phone.getOrder('a')).not.toBeNull();
});

test('each part is fetched by itself when the validation fails', async () => {
  const phone = await startWithCurrentOrders();
  phone.api.on(VALIDATION_ROUTE, createNetworkError);

  await phone.run(syncNow());

  expect(phone.api.getRequests('GET /orders')).toHaveLength(2);
});

test('a record that has left the cache is not reported as known', async () => {
  const phone = await startWithCurrentOrders();
  phone.api.on('GET /orders/:id', reply(404, { code: 'not_found' }));
  await phone.run(fetchRecord('order', order.id));

  await phone.run(syncNow());

  const [, { headers }] = phone.api.getRequests('GET /orders');
  expect(headers['X-Known-Items']).toBe('none');
  expect(headers['If-None-Match']).toBeUndefined();
});

test('a record that changed outside a refresh is not reported as known', async () => {
  const phone = await startWithCurrentOrders();
  phone.api.on('GET /orders/:id', { ...order, dealerName: 'Renamed Agro' });
  await phone.run(fetchRecord('order', order.id));

  await phone.run(syncNow());

  const [, { headers }] = phone.api.getRequests('GET /orders');
  expect(headers['X-Known-Items']).toBe('none');
});
