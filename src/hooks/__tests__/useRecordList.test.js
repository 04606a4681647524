import { act } from '@testing-library/react-native';

import { reply } from '../../../test/createFakeApi';
import { buildOrder, buildPage } from '../../../test/fixtures';
import { startStore } from '../../../test/startStore';
import { useRecordList } from '../useRecordList';
import { renderStoreHook, runEffects } from './renderStoreHook';

const ram = buildOrder({
  id: 'ram',
  dealerName: 'राम एग्रो',
  createdAt: '2026-03-09T19:00:00Z',
});
const rama = buildOrder({
  id: 'rama',
  dealerId: 'rama-dealer',
  dealerName: 'रमा एग्रो',
  status: 'approved',
  createdAt: '2026-03-09T18:00:00Z',
});

function startWithOrders() {
  return startStore({ routes: { 'GET /orders': buildPage([ram, rama]) } });
}

function renderList(phone, filters) {
  const hook = renderStoreHook(
    phone,
    props => useRecordList('order', props),
    filters,
  );
  const getIds = () => hook.result.current.records.map(record => record.id);
  return { ...hook, getIds };
}

test('cached records show in the first render', async () => {
  const phone = await startWithOrders();
  phone.api.on('GET /orders', () => new Promise(() => {}));

  expect(renderList(phone).getIds()).toEqual(['ram', 'rama']);
});

test.each([
  [{ q: 'राम' }, ['ram']],
  [{ status: ['approved', 'ready'] }, ['rama']],
  [{ from: '2026-03-10' }, ['ram']],
  [{ to: '2026-03-09' }, ['rama']],
  [{ dealerId: rama.dealerId }, ['rama']],
  [{ sort: 'oldest' }, ['rama', 'ram']],
])('offline, the cache answers %j', async (filters, expected) => {
  const phone = await startWithOrders();
  await phone.setOnline(false);

  const list = renderList(phone, filters);

  expect(list.getIds()).toEqual(expected);
  expect(list.result.current.error).toBeNull();
});

test('a cached record that the server leaves out is hidden', async () => {
  const phone = await startWithOrders();
  phone.api.on('GET /orders', buildPage([rama]));
  const list = renderList(phone);

  await runEffects();

  expect(list.getIds()).toEqual(['rama']);
});

test('a queued record turns into the numbered one in place', async () => {
  const phone = await startWithOrders();
  const list = renderList(phone);
  await runEffects();

  await act(() => phone.saveOrder('new'));

  expect(list.getIds()).toContain('new');
});

test('loading more appends the next page', async () => {
  const phone = await startStore();
  phone.api.on('GET /orders', ({ query }) =>
    query.cursor ? buildPage([rama]) : buildPage([ram], 'next'),
  );
  const list = renderList(phone);
  await runEffects();

  await act(() => list.result.current.loadMore());

  expect(list.getIds()).toEqual(['ram', 'rama']);
  expect(list.result.current.hasMore).toBe(false);
});

test('an unchanged list is confirmed by its ETag', async () => {
  const phone = await startWithOrders();
  phone.api.on('GET /orders', reply(200, buildPage([rama]), { etag: '"v1"' }));
  const list = renderList(phone);
  await runEffects();
  phone.api.on('GET /orders', ({ headers }) =>
    headers['If-None-Match'] === '"v1"' ? reply(304) : buildPage(),
  );

  await act(() => list.result.current.refresh());

  expect(list.getIds()).toEqual(['rama']);
});

test('typing sends one request, for the last text', async () => {
  const phone = await startWithOrders();
  const list = renderList(phone, { q: 'g' });

  list.rerender({ q: 'gr' });
  list.rerender({ q: 'green' });
  await runEffects(1000);

  const queries = phone.api
    .getRequests('GET /orders')
    .map(({ query }) => query.q);
  expect(queries.filter(Boolean)).toEqual(['green']);
});
