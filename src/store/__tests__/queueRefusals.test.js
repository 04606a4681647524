import { createNetworkError, reply } from '../../../test/createFakeApi';
import { buildOrder, buildPage } from '../../../test/fixtures';
import {
  acceptOrder,
  advanceTime,
  buildOrderInput,
  product,
  MINUTE_MS,
  startStore,
} from '../../../test/startStore';
import {
  acceptCurrentPrices,
  discardEntry,
  retryEntry,
} from '../queue/recoveryThunks';
import { deleteRecord, saveRecord } from '../queue/writeThunks';
import { syncNow } from '../sync/lifecycleThunks';

const REFUSAL = reply(422, {
  code: 'validation_failed',
  fieldErrors: [{ field: 'lines.0.productId', code: 'inactive' }],
});

/** Returns a phone on which the queued order "a" has met `response`. */
async function startWithRefusedOrder(response = REFUSAL) {
  const phone = await startStore({ routes: { 'POST /orders': response } });
  await phone.setOnline(false);
  await phone.saveOrder('a');
  await phone.setOnline(true);
  await advanceTime(MINUTE_MS);
  return phone;
}

test('an immediate refusal goes back to the form and leaves the queue', async () => {
  const phone = await startStore({ routes: { 'POST /orders': REFUSAL } });

  await expect(phone.saveOrder('a')).rejects.toMatchObject({
    fieldErrors: [{ field: 'lines.0.productId' }],
  });

  await phone.restart();
  expect(phone.getEntries()).toEqual([]);
});

test('an immediate refusal needs attention if the user has left the form', async () => {
  const phone = await startStore({ routes: { 'POST /orders': REFUSAL } });
  const save = { entityType: 'order', id: 'a', input: buildOrderInput() };

  await phone.run(saveRecord({ ...save, canShowRefusal: () => false }));

  expect(phone.getOrder('a').syncState).toBe('failed');
});

test.each([
  ['a refusal', REFUSAL, 1],
  ['a proxy’s 413', reply(413, '', { 'x-tillbook-request-id': false }), 1],
  ['a third 500', reply(500, { code: 'internal_error' }), 3],
])('%s needs attention', async (name, response, attemptCount) => {
  const phone = await startWithRefusedOrder(response);

  await phone.restart();

  expect(phone.api.getRequests('POST /orders')).toHaveLength(attemptCount);
  expect(phone.getOrder('a')).toMatchObject({
    syncState: 'failed',
    allowedActions: ['edit', 'delete'],
  });
});

test('three 500s that are not consecutive need no attention', async () => {
  const serverError = reply(500, { code: 'internal_error' });
  const responses = [
    serverError,
    serverError,
    createNetworkError(),
    serverError,
  ];
  const phone = await startStore({
    routes: {
      'POST /orders': request => responses.shift() ?? acceptOrder(request),
    },
  });
  await phone.saveOrder('a');

  await advanceTime(MINUTE_MS);

  expect(phone.getOrder('a').number).toBe('ORD-2026-00042');
});

test('other entries pass a refused one', async () => {
  const phone = await startWithRefusedOrder();
  phone.api.on('POST /orders', acceptOrder);

  await phone.saveOrder('b');

  expect(phone.getEntries()).toMatchObject([{ recordId: 'a' }]);
});

test('an edit that is refused again stays in the queue', async () => {
  const phone = await startWithRefusedOrder();

  await expect(phone.saveOrder('a', { note: 'edited' })).rejects.toMatchObject({
    code: 'validation_failed',
  });

  expect(phone.getOrder('a')).toMatchObject({
    syncState: 'failed',
    note: 'edited',
  });
});

test('a retried entry is sent again', async () => {
  const phone = await startWithRefusedOrder();
  phone.api.on('POST /orders', acceptOrder);

  await phone.run(retryEntry(phone.getEntries()[0].id));

  expect(phone.getOrder('a').number).toBe('ORD-2026-00042');
});

test('a discarded entry does not return after a restart', async () => {
  const phone = await startWithRefusedOrder();

  await phone.run(discardEntry(phone.getEntries()[0].id));
  await phone.restart();

  expect(phone.getOrder('a')).toBeNull();
});

test('an entry that the server may have cannot be discarded', async () => {
  const phone = await startStore({
    routes: { 'POST /orders': createNetworkError },
  });
  await phone.saveOrder('a');

  const discard = phone.run(discardEntry(phone.getEntries()[0].id));

  await expect(discard).rejects.toMatchObject({ code: 'stale_record' });
});

test('accepting changed prices submits at those prices', async () => {
  const priceChanges = [{ productId: product.id, currentPrice: 260 }];
  const phone = await startWithRefusedOrder(
    reply(422, { code: 'price_changed', priceChanges }),
  );
  phone.api.on('POST /orders', acceptOrder);

  await phone.run(acceptCurrentPrices(phone.getEntries()[0]));

  expect(phone.api.getRequests('POST /orders').at(-1).body).toMatchObject({
    id: 'a',
    lines: [{ unitPrice: 260 }],
    shouldSubmit: true,
  });
});

test('a newer save creates the record when the first one is refused', async () => {
  const phone = await startStore({
    routes: { 'POST /orders': createNetworkError },
  });
  await phone.saveOrder('a', { shouldSubmit: false, note: 'first' });
  await phone.setOnline(false);
  await phone.saveOrder('a', { note: 'second' });
  phone.api.on('POST /orders', request =>
    request.body.note === 'first' ? REFUSAL : acceptOrder(request),
  );

  await phone.setOnline(true);

  expect(phone.getEntries()).toEqual([]);
  expect(phone.getOrder('a').note).toBe('second');
});

test('a record that already exists is updated instead', async () => {
  const phone = await startStore({
    routes: { 'POST /orders': reply(409, { code: 'already_exists' }) },
  });

  const actual = await phone.saveOrder('a');

  expect(actual).toEqual({ isQueued: false });
  expect(phone.api.getRequests('PUT /orders/a')).toHaveLength(1);
});

test('deleting a draft that is already gone succeeds', async () => {
  const phone = await startStore();
  await phone.saveOrder('a', { shouldSubmit: false });
  phone.api.on('DELETE /orders/a', reply(404, { code: 'not_found' }));

  await phone.run(deleteRecord('order', 'a'));

  expect(phone.getOrder('a')).toBeNull();
});

test('editing a draft that was deleted elsewhere creates it again', async () => {
  const phone = await startStore();
  await phone.saveOrder('a', { shouldSubmit: false });
  await phone.setOnline(false);
  await phone.saveOrder('a', { note: 'edited' });
  phone.api.on('PUT /orders/a', reply(404, { code: 'not_found' }));
  await phone.setOnline(true);

  const actual = await phone.saveOrder('a', { note: 'edited' });

  expect(actual).toEqual({ isQueued: false });
});

describe('the refused resubmission of an order that has left the cache', () => {
  const order = buildOrder({ status: 'rejected' });

  async function startWithRefusedResubmission() {
    const phone = await startStore({
      routes: { 'GET /orders': buildPage([order]), 'PUT /orders/:id': REFUSAL },
    });
    await phone.setOnline(false);
    await phone.saveOrder(order.id);
    await phone.saveCollection('linked', { orderId: order.id });
    await phone.setOnline(true);
    phone.api.on('GET /orders', buildPage());
    await phone.run(syncNow());
    await phone.setOnline(false);
    return phone;
  }

  test('keeps its number when edited', async () => {
    const phone = await startWithRefusedResubmission();

    await phone.saveOrder(order.id, { note: 'edited' });

    expect(phone.getOrder(order.id).number).toBe(order.number);
  });

  test('keeps its collections linked when discarded', async () => {
    const phone = await startWithRefusedResubmission();

    await phone.run(discardEntry(phone.getEntries()[0].id));

    expect(phone.getEntries()).toMatchObject([{ body: { orderId: order.id } }]);
  });
});
