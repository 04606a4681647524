import { selectRecords } from '../../src/store/cache/recordSelectors';
import { createStore } from '../../src/store/createStore';
import { authenticate } from '../../src/store/session/sessionThunks';
import { refreshWorkingSet } from '../../src/store/sync/refreshWorkingSet';
import { startCompany } from '../support/company';
import { createNodeServices } from './createNodeServices';

/** Signs `user` in on a store without live updates, and fills its cache. */
async function startWithCache(company, { email, password }) {
  const services = createNodeServices(company.server);
  const httpAdapter = jest.fn(services.httpAdapter);
  const store = createStore({ ...services, httpAdapter });
  await store.dispatch(authenticate('/auth/login', { email, password }));

  /** Refreshes the working set, and returns the response bodies by path. */
  async function refreshCache() {
    httpAdapter.mockClear();
    await store.dispatch(refreshWorkingSet());
    const responses = await Promise.all(
      httpAdapter.mock.results.map(result => result.value),
    );
    return Object.fromEntries(
      responses.map(({ config, data }) => [config.url, data]),
    );
  }

  await refreshCache();
  return { store, refreshCache };
}

/** Caches, for a rep, one order that an admin placed for the rep's dealer. */
async function startWithCachedOrder() {
  const company = await startCompany();
  const rep = await company.createUser({ role: 'rep' });
  const dealer = await company.createDealer({ repId: rep.id });
  const order = await company.createOrder(company.superadmin, { dealer });

  const { store, refreshCache } = await startWithCache(company, rep);
  const getOrders = () => selectRecords(store.getState(), 'order');
  const updateDealer = fields =>
    company.superadmin.api.patch(`/dealers/${dealer.id}`, fields);
  return { company, rep, order, refreshCache, getOrders, updateDealer };
}

test('an unchanged working set is confirmed by one request, beside the profile', async () => {
  const company = await startCompany();
  // A superadmin caches every kind of response.
  const { refreshCache } = await startWithCache(company, company.superadmin);

  const bodies = await refreshCache();

  expect(Object.keys(bodies).sort()).toEqual(['/cache/validate', '/me']);
});

test('a new order is downloaded without the cached ones', async () => {
  const { company, rep, order, refreshCache, getOrders } =
    await startWithCachedOrder();
  const { id } = await company.createOrder(rep);

  const bodies = await refreshCache();

  expect(bodies['/orders'].items).toMatchObject([{ id }]);
  expect(getOrders()).toMatchObject([{ id }, { id: order.id }]);
});

test('a cached order follows its dealer’s new name', async () => {
  const { refreshCache, getOrders, updateDealer } =
    await startWithCachedOrder();
  await updateDealer({ name: 'Renamed Agro' });

  await refreshCache();

  expect(getOrders()).toMatchObject([{ dealerName: 'Renamed Agro' }]);
});

test('an order leaves the cache when its dealer leaves the rep', async () => {
  const { refreshCache, getOrders, updateDealer } =
    await startWithCachedOrder();
  await updateDealer({ repId: null });

  await refreshCache();

  expect(getOrders()).toEqual([]);
});

test('a draft that was deleted on another phone leaves the cache', async () => {
  const { company, rep, order, refreshCache, getOrders } =
    await startWithCachedOrder();
  const draft = await company.createOrder(rep, { status: 'draft' });
  await refreshCache();
  await rep.api.delete(`/orders/${draft.id}`);

  await refreshCache();

  expect(getOrders()).toMatchObject([{ id: order.id }]);
});
