import { reply } from '../../../test/createFakeApi';
import { buildOrder, buildPage, buildUser } from '../../../test/fixtures';
import { acceptOrder, advanceTime, startStore } from '../../../test/startStore';
import { selectRecords } from '../cache/recordSelectors';
import { authenticate, signOut } from '../session/sessionThunks';
import { selectSession } from '../slices/sessionSlice';

const asha = buildUser();
const ravi = buildUser({ id: 'ravi', email: 'ravi@example.com' });
const DISABLED = reply(401, { code: 'account_disabled' });

function startWithOrder() {
  return startStore({ routes: { 'GET /orders': buildPage([buildOrder()]) } });
}

async function startSignedOutWithEntry() {
  const phone = await startStore({ user: asha });
  await phone.setOnline(false);
  await phone.saveOrder('a');
  await phone.run(signOut());
  await phone.setOnline(true);
  return phone;
}

test('a restart without a connection keeps the user signed in', async () => {
  const phone = await startStore();
  await phone.setOnline(false);

  await phone.restart();

  expect(phone.select(selectSession).user).toEqual(asha);
});

test('a token that outlives a reinstall signs nobody in', async () => {
  const phone = await startStore();
  await phone.services.storage.clear();

  await phone.restart();

  expect(phone.select(selectSession).status).toBe('signedOut');
});

test('signing out revokes the token on the server', async () => {
  const phone = await startStore();

  await phone.run(signOut());

  expect(phone.api.getRequests('POST /auth/logout')).toMatchObject([
    { headers: { Authorization: `Bearer ${asha.email}` } },
  ]);
});

test('signing out deletes the token and the cache', async () => {
  const phone = await startWithOrder();
  await advanceTime(5000);

  await phone.run(signOut());
  await advanceTime(5000);

  expect(await phone.services.tokenStorage.getToken()).toBeNull();
  expect(await phone.services.storage.getAllKeys()).toEqual([]);
});

test('the next user neither sees nor sends an unsent entry', async () => {
  const phone = await startSignedOutWithEntry();

  await phone.signIn(ravi);

  expect(phone.getOrder('a')).toBeNull();
  expect(phone.api.getRequests('POST /orders')).toEqual([]);
});

test('an unsent entry is sent once when its user returns', async () => {
  const phone = await startSignedOutWithEntry();
  await phone.signIn(ravi);
  await phone.run(signOut());

  await phone.signIn(asha);

  expect(phone.api.getRequests('POST /orders')).toMatchObject([
    { headers: { Authorization: `Bearer ${asha.email}` } },
  ]);
});

test('a 401 pauses the queue until the user signs in again', async () => {
  const phone = await startStore({
    routes: { 'POST /orders': reply(401, { code: 'unauthenticated' }) },
  });
  await phone.saveOrder('a');
  expect(phone.select(selectSession).signOutReason).toBe('session_expired');
  phone.api.on('POST /orders', acceptOrder);

  await phone.signIn(asha);

  expect(phone.api.getRequests('POST /orders')).toHaveLength(2);
  expect(phone.getEntries()).toEqual([]);
});

test('a user who is disabled while signed in can still read the queue', async () => {
  const phone = await startStore({ routes: { 'POST /orders': DISABLED } });

  await phone.saveOrder('a');

  expect(phone.select(selectSession).lockedQueue.entries).toMatchObject([
    { recordId: 'a' },
  ]);
});

test.each([
  ['account_disabled', 1],
  ['invalid_credentials', undefined],
])('a sign-in refused with %s shows %s entries', async (code, expected) => {
  const phone = await startSignedOutWithEntry();
  phone.api.on('POST /auth/login', reply(401, { code }));

  await phone
    .run(authenticate('/auth/login', { email: ' Asha@Example.com' }))
    .catch(() => {});

  const { lockedQueue } = phone.select(selectSession);
  expect(lockedQueue?.entries.length).toBe(expected);
});

test.each([{ role: 'factory' }, { dealerId: 'another-dealer' }])(
  'the profile change %j empties the cache',
  async change => {
    const phone = await startWithOrder();
    phone.api.on('GET /me', { ...asha, ...change });

    await phone.startSlowRefresh('GET /orders');

    expect(phone.select(selectSession).user).toMatchObject(change);
    expect(phone.select(selectRecords, 'order')).toEqual([]);
  },
);

test('a late response for the previous user is dropped', async () => {
  const phone = await startStore();
  const respond = await phone.startSlowRefresh('GET /orders');
  await phone.run(signOut());
  phone.api.on('GET /orders', () => new Promise(() => {}));
  await phone.signIn(ravi);

  await respond(buildPage([buildOrder()]));

  expect(phone.select(selectRecords, 'order')).toEqual([]);
});
