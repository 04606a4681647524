import { createDeferred } from '../../../test/createDeferred';
import { reply } from '../../../test/createFakeApi';
import { buildOrder } from '../../../test/fixtures';
import {
  acceptOrder,
  advanceTime,
  MINUTE_MS,
  startStore,
} from '../../../test/startStore';
import {
  discardEntry,
  retryEntry,
  suspendEntry,
} from '../queue/recoveryThunks';
import { deleteRecord } from '../queue/writeThunks';

const FIREWALL_PAGE = reply(403, '<html>', { 'x-tillbook-request-id': false });

/** Returns a phone whose order "a" always meets a firewall, with the order "b" behind it. */
async function startWithBlockedOrder() {
  const phone = await startStore({
    routes: {
      'POST /orders': request =>
        request.body.id === 'a' ? FIREWALL_PAGE : acceptOrder(request),
    },
  });
  await phone.setOnline(false);
  await phone.saveOrder('a');
  await phone.saveOrder('b');
  await phone.setOnline(true);
  await advanceTime(MINUTE_MS);
  return { phone, entry: phone.getEntries()[0] };
}

test('other entries pass a suspended one', async () => {
  const { phone, entry } = await startWithBlockedOrder();

  await phone.run(suspendEntry(entry));

  expect(phone.getEntries()).toMatchObject([
    { recordId: 'a', status: 'failed' },
  ]);
});

test('a suspended entry is retried under the same key', async () => {
  const { phone, entry } = await startWithBlockedOrder();
  await phone.run(suspendEntry(entry));
  phone.api.on('POST /orders', acceptOrder);

  await phone.run(retryEntry(entry.id));

  const { headers } = phone.api.getRequests('POST /orders').at(-1);
  expect(headers['Idempotency-Key']).toBe(entry.id);
  expect(phone.getEntries()).toEqual([]);
});

test('an entry is not suspended until the server says whether it has the record', async () => {
  const { phone, entry } = await startWithBlockedOrder();
  phone.api.on('GET /orders/a', FIREWALL_PAGE);

  await expect(phone.run(suspendEntry(entry))).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(phone.getEntries()[0].status).toBe('sending');
});

test('discarding a suspended entry that the server has keeps the record', async () => {
  const { phone, entry } = await startWithBlockedOrder();
  const order = buildOrder({ id: 'a' });
  phone.api.on('GET /orders/a', order);
  await phone.run(suspendEntry(entry));

  await phone.run(discardEntry(entry.id));

  expect(phone.getOrder('a')).toEqual(order);
});

test('a suspended order that the server has does not offer deletion', async () => {
  const { phone, entry } = await startWithBlockedOrder();
  phone.api.on('GET /orders/a', buildOrder({ id: 'a' }));

  await phone.run(suspendEntry(entry));

  expect(phone.getOrder('a').allowedActions).toEqual(['edit']);
});

test('deleting a retried draft that the server has queues a deletion', async () => {
  const { phone, entry } = await startWithBlockedOrder();
  phone.api.on('GET /orders/a', buildOrder({ id: 'a', status: 'draft' }));
  await phone.run(suspendEntry(entry));
  await phone.setOnline(false);
  await phone.run(retryEntry(entry.id));

  await phone.run(deleteRecord('order', 'a'));

  expect(phone.getEntries()).toMatchObject([
    { recordId: 'a', method: 'DELETE' },
  ]);
});

test('an entry is not suspended while an attempt may still store it', async () => {
  const { phone, entry } = await startWithBlockedOrder();
  phone.api.on('POST /orders', () => createDeferred().promise);
  await advanceTime(MINUTE_MS);

  phone.getStore().dispatch(suspendEntry(entry));
  await advanceTime();

  expect(phone.getEntries()[0].status).toBe('sending');
});
