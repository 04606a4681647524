import { createNetworkError, reply } from '../../../test/createFakeApi';
import { buildOrder, buildPage } from '../../../test/fixtures';
import {
  acceptOrder,
  advanceTime,
  buildOrderInput,
  MINUTE_MS,
  startStore,
} from '../../../test/startStore';
import { selectDashboard, selectRecords } from '../cache/recordSelectors';
import { deleteRecord, saveRecord } from '../queue/writeThunks';

function getSentBodies(phone, route = 'POST /orders') {
  return phone.api.getRequests(route).map(request => request.body);
}

async function startOffline(options) {
  const phone = await startStore(options);
  await phone.setOnline(false);
  return phone;
}

test('an online save resolves once the server has the record', async () => {
  const phone = await startStore();

  const actual = await phone.saveOrder('a');

  expect(actual).toEqual({ isQueued: false });
  expect(phone.getOrder('a').number).toBe('ORD-2026-00042');
});

test('an offline save shows the record with its names and total', async () => {
  const phone = await startOffline();

  await phone.saveOrder('a');

  expect(phone.getOrder('a')).toMatchObject({
    number: null,
    status: 'submitted',
    syncState: 'waiting',
    dealerName: 'Green Valley Agro',
    lines: [{ productName: 'Zinc sulphate', lineTotal: 2505 }],
    subtotal: 2505,
    allowedActions: [],
  });
});

test('a form stops waiting for a slow server after 3 s', async () => {
  const phone = await startStore({
    routes: { 'POST /orders': () => new Promise(() => {}) },
  });
  const save = { entityType: 'order', id: 'a', input: buildOrderInput() };

  const actual = await phone.run(saveRecord(save), 3000);

  expect(actual).toEqual({ isQueued: true });
});

test('entries are sent in order after a reconnect', async () => {
  const phone = await startOffline();
  for (const id of ['c', 'a', 'b']) {
    await phone.saveOrder(id);
  }

  await phone.setOnline(true);

  expect(getSentBodies(phone).map(body => body.id)).toEqual(['c', 'a', 'b']);
});

test('a failed storage write rejects the save and sends nothing', async () => {
  const phone = await startStore();
  jest
    .spyOn(phone.services.storage, 'multiSet')
    .mockRejectedValue(new Error('disk full'));

  await expect(phone.saveOrder('a')).rejects.toMatchObject({
    code: 'storage_failed',
  });

  expect(phone.getOrder('a')).toBeNull();
  expect(getSentBodies(phone)).toEqual([]);
});

test('a newer save replaces an unsent one', async () => {
  const phone = await startOffline();
  await phone.saveOrder('a', { shouldSubmit: false, note: 'first' });
  await phone.saveOrder('a', { note: 'second' });

  await phone.restart();
  await phone.setOnline(true);

  expect(getSentBodies(phone)).toMatchObject([{ id: 'a', note: 'second' }]);
});

test('a newer save follows an attempted one, even after a restart', async () => {
  const phone = await startStore({
    routes: { 'POST /orders': createNetworkError },
  });
  await phone.saveOrder('a', { shouldSubmit: false, note: 'first' });
  await phone.setOnline(false);
  await phone.restart();

  await phone.saveOrder('a', { note: 'second' });

  expect(phone.getEntries()).toMatchObject([
    { method: 'POST', body: { note: 'first' } },
    { method: 'PUT', body: { note: 'second' } },
  ]);
});

test('deleting an unsent draft sends nothing', async () => {
  const phone = await startOffline();
  await phone.saveOrder('a', { shouldSubmit: false });

  await phone.run(deleteRecord('order', 'a'));
  await phone.restart();

  expect(phone.getEntries()).toEqual([]);
});

test('a queued deletion hides the draft', async () => {
  const draft = buildOrder({ status: 'draft' });
  const phone = await startOffline({
    routes: { 'GET /orders': buildPage([draft]) },
  });

  await phone.run(deleteRecord('order', draft.id));

  expect(phone.select(selectRecords, 'order')).toEqual([]);
});

test.each([
  ['no response', createNetworkError],
  ['429', reply(429, { code: 'too_many_attempts' })],
  ['408', reply(408, { code: 'unavailable' })],
  ['502', reply(502, { code: 'unavailable' })],
  ['503', reply(503, { code: 'unavailable' })],
  ['504', reply(504, { code: 'unavailable' })],
  ['a captive portal', reply(200, {}, { 'x-tillbook-request-id': false })],
])('after %s for an hour the same request succeeds', async (name, failure) => {
  const phone = await startStore({ routes: { 'POST /orders': failure } });
  await phone.saveOrder('a');
  await advanceTime(60 * MINUTE_MS);

  phone.api.on('POST /orders', acceptOrder);
  await advanceTime(MINUTE_MS);

  const keys = phone.api
    .getRequests('POST /orders')
    .map(request => request.headers['Idempotency-Key']);
  expect(new Set(keys).size).toBe(1);
  expect(phone.getOrder('a').number).toBe('ORD-2026-00042');
});

test('an entry refused with 426 is sent after the app is updated', async () => {
  const phone = await startStore({
    routes: { 'POST /orders': reply(426, { code: 'update_required' }) },
  });
  await phone.saveOrder('a');
  phone.api.on('POST /orders', acceptOrder);

  await phone.restart();

  expect(phone.getOrder('a').number).toBe('ORD-2026-00042');
});

test('retries back off', async () => {
  const phone = await startStore({
    routes: { 'POST /orders': createNetworkError },
  });
  await phone.saveOrder('a');

  await advanceTime(MINUTE_MS);

  expect(getSentBodies(phone).length).toBeLessThan(10);
});

test('a reconnect ends the backoff at once', async () => {
  const phone = await startStore({
    routes: { 'POST /orders': createNetworkError },
  });
  await phone.saveOrder('a');
  await advanceTime(MINUTE_MS);
  await phone.setOnline(false);
  phone.api.on('POST /orders', acceptOrder);

  await phone.setOnline(true);

  expect(phone.getEntries()).toEqual([]);
});

test('the app comes back online when the first probe after a gap fails', async () => {
  const phone = await startOffline();
  const { connectivity } = phone.services;
  await phone.saveOrder('a');
  jest
    .spyOn(connectivity, 'refresh')
    .mockRejectedValueOnce(new Error('probe failed'))
    .mockImplementation(async () => connectivity.setOnline(true));

  await advanceTime(MINUTE_MS);

  expect(phone.getEntries()).toEqual([]);
});

test('a sent entry stays in storage until its record is cached there', async () => {
  const phone = await startStore();
  const listKeys = () => phone.services.storage.getAllKeys();
  const queueKey = expect.stringMatching(/^queue:/);

  await phone.saveOrder('a');
  expect(await listKeys()).toContainEqual(queueKey);
  await advanceTime(1000);

  expect(await listKeys()).toContain('cache:order:0');
  expect(await listKeys()).not.toContainEqual(queueKey);
});

test('an entry in an unknown format stays in storage', async () => {
  const phone = await startStore();
  const key = `queue:${phone.select(state => state.queue.userId)}:future`;
  const value = JSON.stringify({ formatVersion: 2, entry: {} });
  await phone.services.storage.setItem(key, value);

  await phone.restart();
  await phone.saveOrder('a');

  expect(await phone.services.storage.getItem(key)).toBe(value);
});

describe('dashboard counts', () => {
  function getSubmitted(phone) {
    const { orders } = phone.select(selectDashboard);
    return orders.find(({ status }) => status === 'submitted');
  }

  test('include a queued order', async () => {
    const phone = await startOffline();

    await phone.saveOrder('a');

    expect(getSubmitted(phone)).toMatchObject({ count: 1, amount: 2505 });
  });

  test('count a submitted draft once', async () => {
    const draft = buildOrder({ status: 'draft' });
    const orders = [
      { status: 'draft', count: 1, amount: 2505 },
      { status: 'submitted', count: 0, amount: 0 },
    ];
    const phone = await startOffline({
      routes: {
        'GET /orders': buildPage([draft]),
        'GET /dashboard': { orders },
      },
    });

    await phone.saveOrder(draft.id);

    expect(phone.select(selectDashboard).orders).toEqual([
      { status: 'draft', count: 0, amount: 0 },
      { status: 'submitted', count: 1, amount: 2505 },
    ]);
  });

  test('keep a sent order until the dashboard is fetched again', async () => {
    const phone = await startStore();
    phone.api.on('GET /dashboard', createNetworkError);

    await phone.saveOrder('a');

    expect(getSubmitted(phone)).toMatchObject({ count: 1, amount: 2505 });
  });
});
