import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reply } from '../../../../test/createFakeApi';
import { buildDealer, buildPage, buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { fillField, openTab, press } from '../../../../test/userActions';

const DEALER = buildDealer({ repId: null, repName: null });
const REP = buildUser();
const DEALER_USER = buildUser({
  role: 'dealer',
  name: 'Suresh Patil',
  dealerId: DEALER.id,
  dealerName: DEALER.name,
});

async function renderUserList({ role = 'admin', users = [REP], routes } = {}) {
  const phone = await renderApp({
    signedInAs: buildUser({ role, name: 'Vikram Shah' }),
    routes: {
      'GET /dealers': buildPage([DEALER]),
      'GET /users': buildPage(users),
      'GET /users/:id': ({ params }) =>
        users.find(user => user.id === params.id),
      'PATCH /users/:id': ({ body }) => ({ ...users[0], ...body }),
      ...routes,
    },
  });
  await openTab('More');
  await press('Users');
  return phone;
}

async function renderUserDetail(user, options) {
  const phone = await renderUserList({ users: [user], ...options });
  await press(new RegExp(`^${user.name},`));
  await screen.findByText(user.email);
  return phone;
}

async function waitForBody(api, route) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  return api.getRequests(route)[0].body;
}

describe('list', () => {
  test.each([
    ['Invited', { hasPassword: false }],
    ['Disabled', { active: false }],
  ])('marks a user as %s', async (expectedTag, overrides) => {
    await renderUserList({ users: [buildUser(overrides)] });

    expect(
      await screen.findByRole('button', { name: /^Asha Rao/ }),
    ).toHaveTextContent(new RegExp(expectedTag));
  });

  test('searches on the server', async () => {
    await renderUserList({
      routes: { 'GET /users': ({ query }) => buildPage(query.q ? [] : [REP]) },
    });

    await fillField('Search', 'nobody');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});

describe('form', () => {
  test('does not offer the admin roles to an admin', async () => {
    await renderUserList();

    await press('New user');

    const roleChips = await screen.findAllByRole('radio');
    expect(roleChips.map(chip => chip.props.accessibilityLabel)).toEqual([
      'Sales representative',
      'Dealer',
      'Factory manager',
    ]);
  });

  test('requires a dealer for the dealer role', async () => {
    await renderUserList();
    await press('New user');
    await press('Dealer', 'radio');

    await press('Create and invite');

    expect(await screen.findByHintText('Choose a dealer')).toBeOnTheScreen();
  });

  test('shows an admin the dealer switches read-only, with the reason', async () => {
    await renderUserDetail(DEALER_USER);

    await press('Edit user');

    expect(await screen.findByLabelText('Can place orders')).toHaveProp(
      'disabled',
      true,
    );
    expect(
      screen.getByText(/Only a superadmin can change these/),
    ).toBeOnTheScreen();
  });

  test('lets a superadmin allow a dealer to order', async () => {
    const { api } = await renderUserDetail(DEALER_USER, { role: 'superadmin' });
    await press('Edit user');
    fireEvent(
      await screen.findByLabelText('Can place orders'),
      'valueChange',
      true,
    );

    await press('Save changes');

    expect(await waitForBody(api, 'PATCH /users/:id')).toEqual({
      canOrder: true,
    });
  });

  test('clears the dealer link and permissions when the role changes', async () => {
    const { api } = await renderUserDetail({ ...DEALER_USER, canOrder: true });
    await press('Edit user');
    await press('Factory manager', 'radio');

    await press('Save changes');

    expect(await waitForBody(api, 'PATCH /users/:id')).toEqual({
      role: 'factory',
      dealerId: null,
      canOrder: false,
    });
  });

  test("warns that a rep's dealers lose their rep with the role", async () => {
    await renderUserDetail(REP);
    await press('Edit user');

    await press('Factory manager', 'radio');

    expect(
      screen.getByText('Their dealers will be left without a rep.'),
    ).toBeOnTheScreen();
  });

  test('explains why the last superadmin keeps the role', async () => {
    await renderUserDetail(buildUser({ role: 'superadmin' }), {
      role: 'superadmin',
      routes: { 'PATCH /users/:id': reply(422, { code: 'last_superadmin' }) },
    });
    await press('Edit user');
    await press('Admin', 'radio');

    await press('Save changes');

    expect(
      await screen.findByText(/at least one active superadmin/),
    ).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test("gives an admin no actions on another admin's account", async () => {
    await renderUserDetail(buildUser({ role: 'admin' }));

    expect(
      screen.queryByRole('button', {
        name: /Edit user|Disable user|Issue a new code/,
      }),
    ).toBeNull();
    expect(
      screen.getByText(/Only a superadmin can change an admin/),
    ).toBeOnTheScreen();
  });

  test('disables a user after a confirmation', async () => {
    const { api } = await renderUserDetail(REP);
    await press('Disable user');

    await press('Disable');

    expect(await waitForBody(api, 'PATCH /users/:id')).toEqual({
      active: false,
    });
  });

  test('shares a newly issued code with the email it belongs to', async () => {
    const { services } = await renderUserDetail(REP, {
      routes: { 'POST /users/:id/invite': { ...REP, inviteCode: 'K7QM-4XTD' } },
    });
    await press('Issue a new code');
    await press('Issue code');

    await press('Share code');

    expect(services.sharing.sharedTexts[0]).toContain(
      'Email: asha@example.com\nCode: K7QM-4XTD',
    );
  });

  test('stops showing a code once the email has changed', async () => {
    const { api } = await renderUserDetail(REP, {
      routes: { 'POST /users/:id/invite': { ...REP, inviteCode: 'K7QM-4XTD' } },
    });
    await press('Issue a new code');
    await press('Issue code');
    await screen.findByText('K7QM-4XTD');
    await press('Edit user');
    await fillField('Email', 'rao@example.com');
    api.on('GET /users/:id', { ...REP, email: 'rao@example.com' });

    await press('Save changes');

    await screen.findByText('rao@example.com');
    expect(screen.queryByText('K7QM-4XTD')).toBeNull();
  });

  test("asks before taking over another rep's dealer", async () => {
    const dealer = buildDealer({
      repId: crypto.randomUUID(),
      repName: 'Ravi Menon',
    });
    const { api } = await renderUserDetail(REP, {
      routes: {
        'GET /dealers': buildPage([dealer]),
        'PATCH /dealers/:id': ({ body }) => ({ ...dealer, ...body }),
      },
    });
    await press(/^Dealers \(0\)/);
    await press(dealer.name, 'checkbox');
    await screen.findByText(/takes over from Ravi Menon/);

    await press('Move dealer');

    expect(await waitForBody(api, 'PATCH /dealers/:id')).toEqual({
      repId: REP.id,
    });
  });
});
