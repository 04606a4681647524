import { screen, waitFor } from '@testing-library/react-native';
import { reply } from '../../../../test/createFakeApi';
import { buildDashboard, buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { press } from '../../../../test/userActions';

const DASHBOARD = buildDashboard({
  orders: [
    { status: 'draft', count: 2, amount: 46200 },
    { status: 'submitted', count: 4, amount: 0.1 },
    { status: 'approved', count: 5, amount: 0.2 },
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

test("adds up every open status in a dealer's tile", async () => {
  await renderHome('dealer');

  const tile = await screen.findByRole('button', { name: 'Open orders: 9' });

  expect(tile).toHaveTextContent(/₹0\.30/);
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
