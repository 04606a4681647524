import {
  createFakeApi,
  createNetworkError,
  reply,
  createTimeoutError,
} from '../../../test/createFakeApi';
import { createApiClient } from '../createApiClient';
import { getErrorMessage, getFieldErrors } from '../errorMessages';

const FOREIGN_HEADERS = { 'x-tillbook-request-id': false };

function createClient(handler) {
  const api = createFakeApi({ 'GET /orders': handler });
  const adapter = jest.fn(api.adapter);
  const onUnauthorized = jest.fn();
  const client = createApiClient(
    {
      apiBaseUrl: 'https://api.example.com',
      appVersion: '1.2.3',
      httpAdapter: adapter,
    },
    { onUnauthorized },
  );
  client.setToken('token');
  const getOrders = params => client.request({ url: '/orders', params });
  return { client, adapter, onUnauthorized, getOrders };
}

test('a request carries the token, the app version and a 10 s timeout', async () => {
  const { adapter, getOrders } = createClient({});

  await getOrders();

  expect(adapter.mock.lastCall[0]).toMatchObject({
    timeout: 10_000,
    headers: { Authorization: 'Bearer token', 'X-App-Version': '1.2.3' },
  });
});

test('empty parameters are omitted and arrays joined', async () => {
  const { adapter, getOrders } = createClient({});

  await getOrders({
    q: '',
    to: null,
    status: ['draft', 'ready'],
    active: false,
  });

  expect(adapter.mock.lastCall[0].params).toEqual({
    status: 'draft,ready',
    active: false,
  });
});

test.each([
  ['no response', createNetworkError(), 'unreachable'],
  ['a timeout', createTimeoutError(), 'timeout'],
  ['a captive portal’s JSON', reply(200, {}, FOREIGN_HEADERS), 'unreachable'],
  ['a captive portal’s 204', reply(204, '', FOREIGN_HEADERS), 'unreachable'],
  ['a body that is not JSON', reply(200, '{"items": ['), 'unreachable'],
  ['a proxy’s 413', reply(413, '<html>', FOREIGN_HEADERS), 'too_large'],
  ['a refusal', reply(409, { code: 'stale_record' }), 'stale_record'],
])('%s rejects with its code', async (name, response, code) => {
  await expect(createClient(response).getOrders()).rejects.toMatchObject({
    code,
  });
});

test('a captive portal’s 401 does not end the session', async () => {
  const { getOrders, onUnauthorized } = createClient(
    reply(401, {}, FOREIGN_HEADERS),
  );

  await getOrders().catch(() => {});

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a response for the previous session is dropped', async () => {
  const { client, getOrders } = createClient(() => {
    client.setToken('another token');
    return { items: [] };
  });

  await expect(getOrders()).rejects.toMatchObject({ code: 'session_changed' });
});

test('a current ETag returns no data', async () => {
  const { client } = createClient(({ headers }) =>
    headers['If-None-Match'] === '"v1"' ? reply(304) : {},
  );

  expect(await client.getIfChanged('/orders', { etag: '"v1"' })).toBeNull();
});

test('an unknown error shows no developer text', () => {
  const actual = getErrorMessage(new TypeError('x is undefined'));

  expect(actual).toBe('Something went wrong. Please try again.');
});

test('field errors are worded by field and code', () => {
  const fieldErrors = [{ field: 'lines.1.productId', code: 'inactive' }];

  expect(getFieldErrors({ fieldErrors })).toEqual({
    'lines.1.productId': 'This product has been deactivated',
  });
});
