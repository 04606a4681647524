import { reply } from '../../../test/createFakeApi';
import { startStore } from '../../../test/startStore';
import { discardEntry } from '../queue/recoveryThunks';

const REFUSAL = reply(422, { code: 'validation_failed' });

function getSentCollections(phone) {
  return phone.api.getRequests('POST /collections').map(({ body }) => body);
}

/** Queues the order "order", a collection "linked" to it, and a collection "other". */
async function startWithQueue(routes) {
  const phone = await startStore({ routes });
  await phone.setOnline(false);
  await phone.saveOrder('order');
  await phone.saveCollection('linked', { orderId: 'order' });
  await phone.saveCollection('other');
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
