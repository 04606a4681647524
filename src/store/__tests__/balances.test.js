import { createNetworkError } from '../../../test/createFakeApi';
import {
  buildBalance,
  buildCollection,
  buildDealer,
  buildPage,
} from '../../../test/fixtures';
import { dealer, startStore } from '../../../test/startStore';
import { selectBalances } from '../cache/balanceSelectors';

const balance = buildBalance({ dealerId: dealer.id, pendingAmount: 0.1 });

function startWithBalance(routes) {
  return startStore({
    routes: { 'GET /balances': buildPage([balance]), ...routes },
  });
}

function getPendingAmount(phone) {
  return phone.select(selectBalances).get(dealer.id).pendingAmount;
}

test('queued collections are added to the pending amount in decimal', async () => {
  const phone = await startWithBalance();
  await phone.setOnline(false);

  await phone.saveCollection('a', { amount: 0.2 });
  await phone.saveCollection('b', { amount: 0.4 });

  expect(getPendingAmount(phone)).toBe(0.7);
});

test('a queued collection that the server already has is counted once', async () => {
  const collection = buildCollection({
    id: 'a',
    dealerId: dealer.id,
    amount: 0.1,
  });
  const phone = await startWithBalance({
    'GET /collections': buildPage([collection]),
  });
  await phone.setOnline(false);

  await phone.saveCollection('a', { amount: 0.1 });

  expect(getPendingAmount(phone)).toBe(0.1);
});

test('a sent collection stays pending until the balance is fetched again', async () => {
  const phone = await startWithBalance({
    'GET /dealers/:id/balance': createNetworkError,
  });
  phone.api.on('GET /balances', createNetworkError);

  await phone.saveCollection('a', { amount: 5000 });

  expect(getPendingAmount(phone)).toBe(5000.1);
});

test('a slow list of balances does not replace a newer balance', async () => {
  const newBalance = { ...balance, pendingAmount: 5000.1 };
  const phone = await startWithBalance({
    'GET /dealers/:id/balance': newBalance,
  });
  const respond = await phone.startSlowRefresh('GET /balances');
  await phone.saveCollection('a', { amount: 5000 });
  phone.api.on('GET /balances', buildPage([newBalance]));

  await respond(buildPage([balance]));

  expect(getPendingAmount(phone)).toBe(5000.1);
});

test('a dealer created on another phone gets a balance', async () => {
  const newDealer = buildDealer({ repId: null });
  const newBalance = buildBalance({ dealerId: newDealer.id });
  const phone = await startWithBalance();
  phone.api.on('GET /dealers', buildPage([dealer, newDealer]));
  phone.api.on('GET /balances', buildPage([balance, newBalance]));

  await phone.emitEvent({
    type: 'change',
    entityType: 'dealer',
    id: newDealer.id,
  });

  expect(phone.select(selectBalances).get(newDealer.id)).toEqual(newBalance);
});
