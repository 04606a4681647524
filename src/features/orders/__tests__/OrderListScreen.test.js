import { screen, waitFor } from '@testing-library/react-native';

import { reply } from '../../../../test/createFakeApi';
import { buildOrder, buildPage, buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { fillField, openTab, press } from '../../../../test/userActions';
import { formatDate, getToday } from '../../../utils/dates';

async function openList(response, role = 'rep') {
  const phone = await renderApp({
    signedInAs: buildUser({ role }),
    routes: { 'GET /orders': response },
  });
  await openTab('Orders');
  return phone;
}

function getLastQuery(api) {
  return api.getRequests('GET /orders').at(-1).query;
}

test('a card names the dealer, number, date, total, status and products', async () => {
  await openList(buildPage([buildOrder()]));

  expect(
    await screen.findByRole('button', {
      name: /^Green Valley Agro, ORD-2026-00042 · 9 Mar.*, ₹2,505, Submitted, Zinc sulphate$/,
    }),
  ).toBeOnTheScreen();
});

test('a rejected card shows the reason', async () => {
  await openList(
    buildPage([
      buildOrder({ status: 'rejected', rejectionReason: 'Out of stock' }),
    ]),
  );

  expect(await screen.findByText('Out of stock')).toBeOnTheScreen();
});

test('a skeleton shows until the first response', async () => {
  await openList(() => new Promise(() => {}));

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('an empty list offers a rep the first order', async () => {
  await openList(buildPage());

  await screen.findByText('No orders yet');

  expect(screen.getAllByRole('button', { name: 'New order' })).toHaveLength(2);
});

test('a failed list loads on "Try again"', async () => {
  const { api } = await openList(reply(500, { code: 'internal_error' }));
  await screen.findByText(/The server had a problem/);
  api.on('GET /orders', buildPage([buildOrder()]));

  await press('Try again');

  expect(await screen.findByText('Green Valley Agro')).toBeOnTheScreen();
});

test('a search without matches can be cleared', async () => {
  await openList(({ query }) => buildPage(query.q ? [] : [buildOrder()]));
  await fillField('Search', 'absent');
  await screen.findByText('No matches');

  await press('Show all orders');

  expect(await screen.findByText('Green Valley Agro')).toBeOnTheScreen();
});

test('a status chip filters the list', async () => {
  const { api } = await openList(buildPage([buildOrder()]));

  await press('Approved', 'radio');

  await waitFor(() =>
    expect(String(getLastQuery(api).status)).toBe('approved'),
  );
});

test('the filter sheet applies several statuses at once', async () => {
  const { api } = await openList(buildPage([buildOrder()]));

  await press(/^Filters/);
  await press('Ready', 'checkbox');
  await press('Dispatched', 'checkbox');
  await press('Show results');

  await screen.findByText('Ready, Dispatched');
  await waitFor(() =>
    expect(String(getLastQuery(api).status).split(',').sort()).toEqual([
      'dispatched',
      'ready',
    ]),
  );
});

test('the filter sheet applies a date range', async () => {
  const { api } = await openList(buildPage([buildOrder()]));
  const today = getToday('Asia/Kolkata');
  const firstOfMonth = `${today.slice(0, 8)}01`;

  await press(/^Filters/);
  await press(formatDate(firstOfMonth));
  await press(formatDate(today));
  await press('Show results');

  await waitFor(() =>
    expect(getLastQuery(api)).toMatchObject({ from: firstOfMonth, to: today }),
  );
});

test('a factory manager is offered no status from before approval', async () => {
  await openList(buildPage([buildOrder({ status: 'approved' })]), 'factory');

  await screen.findByRole('radio', { name: 'Approved' });

  expect(screen.queryByRole('radio', { name: 'Submitted' })).toBeNull();
});

test('a dealer without canOrder is offered no Draft filter', async () => {
  await openList(buildPage([buildOrder()]), 'dealer');

  await screen.findByRole('radio', { name: 'Submitted' });

  expect(screen.queryByRole('radio', { name: 'Draft' })).toBeNull();
});
