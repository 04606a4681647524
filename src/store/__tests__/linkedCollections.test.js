import { reply } from '../../../test/createFakeApi';
import { buildPage } from '../../../test/fixtures';
import { dealer, startStore } from '../../../test/startStore';
import { selectBalances } from '../cache/balanceSelectors';
import { discardEntry } from '../queue/recoveryThunks';
import { saveRecord } from '../queue/writeThunks';

const REFUSAL = reply(422, { code: 'validation_failed' });

function saveCollection(phone, id, orderId) {
  const input = {
    dealerId: dealer.id,
    orderId,
    amount: 5000,
    mode: 'cash',
    collectedOn: '2026-03-09',
  };
  return phone.run(saveRecord({ entityType: 'collection', id, input }));
}

function getSentCollections(phone) {
  return phone.api.getRequests('POST /collections').map(({ body }) => body);
}

/** Queues the order "order", a collection "linked" to it, and a collection "other". */
async function startWithQueue(routes) {
  const phone = await startStore({
    routes: {
      'POST /collections': ({ body }) => ({ ...body, version: 1 }),
      ...routes,
    },
  });
  await phone.setOnline(false);
  await phone.saveOrder('order');
  await saveCollection(phone, 'linked', 'order');
  await saveCollection(phone, 'other', null);
  return phone;
}

test('a collection linked to a queued order is sent with its link', async () => {
  const phone = await startWithQueue();

  await phone.setOnline(true);

  expect(getSentCollections(phone)).toMatchObject([
    { id: 'linked', orderId: 'order' },
    { id: 'other' },
  ]);
});

test('only the linked collection waits for a refused order', async () => {
  const phone = await startWithQueue({ 'POST /orders': REFUSAL });

  await phone.setOnline(true);

  expect(getSentCollections(phone)).toMatchObject([{ id: 'other' }]);
});

test('discarding the order unlinks its collection and sends it', async () => {
  const phone = await startWithQueue({ 'POST /orders': REFUSAL });
  await phone.setOnline(true);

  await phone.run(discardEntry(phone.getEntries()[0].id));

  expect(getSentCollections(phone).at(-1)).toMatchObject({
    id: 'linked',
    orderId: null,
  });
});

test('queued collections count as pending in the dealer’s balance', async () => {
  const balance = { dealerId: dealer.id, pendingAmount: 0.1 };

  const phone = await startWithQueue({ 'GET /balances': buildPage([balance]) });

  const actual = phone.select(selectBalances).get(dealer.id);
  expect(actual.pendingAmount).toBe(10_000.1);
});
