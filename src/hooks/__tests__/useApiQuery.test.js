import { act } from '@testing-library/react-native';

import { buildPage } from '../../../test/fixtures';
import { startStore } from '../../../test/startStore';
import { sendMutation } from '../../store/requestThunks';
import { useApiQuery } from '../useApiQuery';
import { usePagedQuery } from '../usePagedQuery';
import { renderStoreHook, runEffects } from './renderStoreHook';

async function renderQuery(phone, useQuery) {
  const { result } = renderStoreHook(phone, useQuery);
  await runEffects();
  return result;
}

test('offline, a query fails and then loads on reconnect', async () => {
  const phone = await startStore({ routes: { 'GET /report': { total: 1 } } });
  await phone.setOnline(false);
  const result = await renderQuery(phone, () => useApiQuery('/report'));
  expect(result.current.error.code).toBe('offline');

  await act(() => phone.setOnline(true));
  await runEffects();

  expect(result.current).toMatchObject({ data: { total: 1 }, error: null });
});

test('a query loads again after a write by this phone', async () => {
  const phone = await startStore({ routes: { 'GET /report': { total: 1 } } });
  const result = await renderQuery(phone, () => useApiQuery('/report'));
  phone.api.on('GET /report', { total: 2 });
  phone.api.on('POST /users', {});

  await act(() => phone.run(sendMutation({ method: 'POST', url: '/users' })));
  await runEffects();

  expect(result.current.data).toEqual({ total: 2 });
});

test('a paged query appends its next page', async () => {
  const phone = await startStore();
  phone.api.on('GET /users', ({ query }) =>
    query.cursor ? buildPage(['second']) : buildPage(['first'], 'next'),
  );
  const result = await renderQuery(phone, () => usePagedQuery('/users'));

  await act(() => result.current.loadMore());

  expect(result.current.items).toEqual(['first', 'second']);
});
