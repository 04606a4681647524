import { screen, waitFor } from '@testing-library/react-native';
import { reply } from '../../../../test/createFakeApi';
import {
  buildDashboard,
  buildMonthSummary,
  buildOrder,
  buildPage,
  buildProduct,
  buildUser,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { press } from '../../../../test/userActions';

const DASHBOARD = buildDashboard({
  orders: [
    { status: 'draft', count: 2, amount: 46200 },
    { status: 'submitted', count: 4, amount: 100.3 },
    { status: 'approved', count: 5, amount: 200.3 },
  ],
});

function renderHome(role, dashboard = DASHBOARD) {
  return renderApp({
    signedInAs: buildUser({ role }),
    routes: { 'GET /dashboard': dashboard },
  });
}

test("shows a tile's count and amount", async () => {
  await renderHome('rep');

  const tile = await screen.findByRole('button', { name: 'Draft orders: 2' });

  expect(tile).toHaveTextContent(/₹46,200/);
});

test("adds up every open status in a dealer's tile before rounding", async () => {
  await renderHome('dealer');

  const tile = await screen.findByRole('button', { name: 'Open orders: 9' });

  expect(tile).toHaveTextContent(/₹301/);
});

test('opens the list filtered by the status of the tile', async () => {
  const { api } = await renderHome('rep');

  await press('Draft orders: 2');

  await waitFor(() =>
    expect(
      api.getRequests('GET /orders').map(({ query }) => String(query.status)),
    ).toContain('draft'),
  );
});

test('keeps the shortcuts when the counts fail to load', async () => {
  await renderHome('rep', reply(500, { code: 'internal_error' }));

  await screen.findByRole('button', { name: 'Try again' });

  expect(
    screen.getByRole('button', { name: 'Place a new order' }),
  ).toBeOnTheScreen();
});

test('says offline when the counts were updated', async () => {
  const phone = await renderHome('rep');
  await screen.findByRole('button', { name: 'Draft orders: 2' });

  await phone.setOnline(false);

  expect(await screen.findByText(/^Updated /)).toBeOnTheScreen();
});

test('shows a skeleton until the counts arrive', async () => {
  await renderHome('rep', () => new Promise(() => {}));

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('loads the counts on a retry after a server error', async () => {
  const { api } = await renderHome(
    'rep',
    reply(500, { code: 'internal_error' }),
  );
  await screen.findByText(/The server had a problem/);
  api.on('GET /dashboard', DASHBOARD);

  await press('Try again');

  expect(
    await screen.findByRole('button', { name: 'Draft orders: 2' }),
  ).toBeOnTheScreen();
});

test.each([
  [{ role: 'rep' }, ['Home', 'Orders', 'Collections', 'Expenses', 'Dealers']],
  [{ role: 'admin' }, ['Home', 'Approvals', 'Orders', 'Collections', 'More']],
  [{ role: 'factory' }, ['Home', 'Production', 'Orders', 'Profile']],
  [{ role: 'dealer' }, ['Home', 'Orders', 'Payments', 'Account']],
])('shows the tabs of %j', async (user, expectedTabs) => {
  await renderApp({ signedInAs: buildUser(user) });

  const tabs = await screen.findAllByRole('tab');

  expect(tabs.map(tab => tab.props.accessibilityLabel)).toEqual(expectedTabs);
});

test('offers a dealer only the actions that their permissions allow', async () => {
  await renderApp({
    signedInAs: buildUser({ role: 'dealer', canCollect: true }),
  });

  expect(
    await screen.findByRole('button', { name: 'Record a payment' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('New order')).toBeNull();
});

test('shows no bell to a factory manager, who is never notified', async () => {
  await renderHome('factory');

  await screen.findByRole('button', { name: 'Approved: 5' });

  expect(screen.queryByRole('button', { name: 'Notifications' })).toBeNull();
});

test('shows a factory manager the largest quantity to produce', async () => {
  const total = {
    productId: 'urea',
    productName: 'Urea',
    unit: 'bag',
    qty: 340,
  };

  await renderApp({
    signedInAs: buildUser({ role: 'factory' }),
    routes: { 'GET /production/totals': { items: [total] } },
  });

  expect(await screen.findByLabelText('Urea: 340 bags')).toBeOnTheScreen();
});

test('shows no amount to a factory manager', async () => {
  await renderHome(
    'factory',
    buildDashboard({ orders: [{ status: 'approved', count: 5 }] }),
  );

  await screen.findByRole('button', { name: 'Approved: 5' });

  expect(screen.queryByText(/₹/)).toBeNull();
});

describe('month summary', () => {
  const summary = buildMonthSummary({
    approvedAmount: 842300,
    approvedCount: 23,
    months: [
      { month: '2026-02', amount: 500000 },
      { month: '2026-03', amount: 842300 },
    ],
  });

  function renderSummary() {
    return renderApp({
      signedInAs: buildUser(),
      routes: { 'GET /reports/summary': summary },
    });
  }

  test("shows this month's approved amount", async () => {
    await renderSummary();

    expect(await screen.findByText('₹8,42,300')).toBeOnTheScreen();
    expect(screen.getByText('Approved in March')).toBeOnTheScreen();
  });

  test('rounds the figures to whole rupees', async () => {
    await renderApp({
      signedInAs: buildUser(),
      routes: {
        'GET /reports/summary': { ...summary, approvedAmount: 393536.9 },
      },
    });

    expect(await screen.findByText('₹3,93,537')).toBeOnTheScreen();
  });

  test('describes the bars in text', async () => {
    await renderSummary();

    expect(
      await screen.findByLabelText(/Feb 2026: ₹5,00,000, Mar 2026: ₹8,42,300/),
    ).toBeOnTheScreen();
  });

  test('opens the orders approved this month', async () => {
    const { api } = await renderSummary();

    await press('Orders: 23');

    await waitFor(() =>
      expect(api.getRequests('GET /orders').at(-1).query).toMatchObject({
        approvedFrom: '2026-03-01',
        approvedTo: '2026-03-31',
      }),
    );
  });
});

describe('needs your attention', () => {
  function renderOrders(role, orders) {
    return renderApp({
      signedInAs: buildUser({ role }),
      routes: { 'GET /orders': buildPage(orders) },
    });
  }

  test('lists only the rejected orders that the user can correct', async () => {
    await renderOrders('rep', [
      buildOrder({
        status: 'rejected',
        rejectionReason: 'Too much urea',
        allowedActions: ['edit', 'submit'],
      }),
      buildOrder({
        status: 'rejected',
        rejectionReason: 'Placed by the dealer',
        allowedActions: [],
      }),
    ]);

    expect(await screen.findByText('Too much urea')).toBeOnTheScreen();
    expect(screen.queryByText('Placed by the dealer')).toBeNull();
  });

  test('shows an admin the longest wait first', async () => {
    const allowedActions = ['approve', 'reject'];
    await renderOrders('admin', [
      buildOrder({
        dealerName: 'Newer Agro',
        updatedAt: '2026-03-09T05:00:00Z',
        allowedActions,
      }),
      buildOrder({
        dealerName: 'Older Agro',
        updatedAt: '2026-03-02T05:00:00Z',
        allowedActions,
      }),
    ]);

    const [firstTitle] = await screen.findAllByText(/ Agro$/);

    expect(firstTitle).toHaveTextContent('Older Agro');
  });

  test('says so when nothing waits', async () => {
    await renderOrders('rep', []);

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });
});

test('shows an admin the steps left to set the company up', async () => {
  await renderApp({
    signedInAs: buildUser({ role: 'admin' }),
    routes: { 'GET /products': buildPage([buildProduct()]) },
  });

  expect(
    await screen.findByText('Get started · 1 of 3 done'),
  ).toBeOnTheScreen();
});
