import { screen } from '@testing-library/react-native';

import { reply } from '../../../../test/createFakeApi';
import {
  buildDashboard,
  buildOrder,
  buildPage,
  buildUser,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { fillField, openTab, press } from '../../../../test/userActions';

const TRANSITION = 'POST /orders/:id/transition';
const DAY_MS = 24 * 60 * 60 * 1000;

const readyOrder = buildOrder({
  status: 'ready',
  version: 4,
  allowedActions: ['advance'],
  statusEvents: [
    {
      to: 'ready',
      at: new Date(Date.now() - 2.1 * DAY_MS).toISOString(),
      byUserName: 'Imran Khan',
      note: '',
    },
  ],
});

async function openBoard(routes) {
  const phone = await renderApp({
    signedInAs: buildUser({ role: 'factory' }),
    routes: {
      'GET /dashboard': buildDashboard({
        orders: [
          { status: 'approved', count: 0 },
          { status: 'in_production', count: 3 },
          { status: 'ready', count: 1 },
        ],
      }),
      'GET /orders': ({ query }) =>
        buildPage(String(query.status) === 'approved' ? [] : [readyOrder]),
      'GET /orders/:id': readyOrder,
      ...routes,
    },
  });
  await openTab('Production');
  return phone;
}

test('the header counts the orders of every open stage', async () => {
  await openBoard();

  expect(await screen.findByText('4 open orders')).toBeOnTheScreen();
});

test('an empty stage says how orders reach it', async () => {
  await openBoard();

  expect(await screen.findByText('Nothing approved')).toBeOnTheScreen();
});

test('a card shows how long the order has waited in its stage', async () => {
  await openBoard();

  await press('Ready 1', 'tab');

  expect(
    await screen.findByText('ORD-2026-00042 · waiting 2 days'),
  ).toBeOnTheScreen();
});

test('a stage change carries its note', async () => {
  const { api } = await openBoard({
    [TRANSITION]: { ...readyOrder, status: 'dispatched', version: 5 },
  });
  await press('Ready 1', 'tab');

  await press('Mark dispatched, ORD-2026-00042');
  await fillField('Note (optional)', ' MH 15 AB 1234 ');
  await press('Mark dispatched');

  await screen.findByText('Order dispatched');
  expect(api.getRequests(TRANSITION)[0].body).toEqual({
    to: 'dispatched',
    reason: 'MH 15 AB 1234',
    version: 4,
  });
});

test('a stage change that someone else made first is refused', async () => {
  await openBoard({ [TRANSITION]: reply(409, { code: 'stale_record' }) });
  await press('Ready 1', 'tab');

  await press('Mark dispatched, ORD-2026-00042');
  await press('Mark dispatched');

  expect(
    await screen.findByText('This item was already updated'),
  ).toBeOnTheScreen();
});

describe('the totals to produce', () => {
  const total = {
    productId: 'urea',
    productName: 'Urea',
    unit: 'bag',
    qty: 1340,
    orderCount: 3,
  };
  const routes = {
    'GET /orders': buildPage([buildOrder({ status: 'approved' })]),
    'GET /production/totals': { items: [total] },
  };

  test('open from the board', async () => {
    await openBoard(routes);

    await press('To produce, Urea: 1,340 bags');

    expect(await screen.findByText('In 3 orders')).toBeOnTheScreen();
  });

  test('open without a connection', async () => {
    const phone = await openBoard(routes);
    await screen.findByText('Urea: 1,340 bags');
    await phone.setOnline(false);

    await press('To produce, Urea: 1,340 bags');

    expect(await screen.findByText('In 3 orders')).toBeOnTheScreen();
  });
});
