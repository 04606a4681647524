import { screen } from '@testing-library/react-native';

import { reply, createTimeoutError } from '../../../../test/createFakeApi';
import {
  buildBalance,
  buildDealer,
  buildPage,
  buildStatement,
  buildUser,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { fillField, openTab, press } from '../../../../test/userActions';

const ADJUSTMENT_ROUTE = 'POST /dealers/:id/adjustments';

const dealer = buildDealer();
const balance = buildBalance({ dealerId: dealer.id, outstandingAmount: 10000 });

async function navigateToForm() {
  await openTab('More');
  await press(/^Dealers/);
  await press(/^Green Valley Agro/);
  await press('Add adjustment');
  await screen.findByLabelText('Reason');
}

async function openForm(routes) {
  const phone = await renderApp({
    signedInAs: buildUser({ role: 'admin' }),
    routes: {
      'GET /dealers': buildPage([dealer]),
      'GET /balances': buildPage([balance]),
      'GET /dealers/:id/statement': buildStatement(),
      [ADJUSTMENT_ROUTE]: reply(201, balance),
      ...routes,
    },
  });
  await navigateToForm();
  return phone;
}

async function openFilledForm(kind, routes) {
  const phone = await openForm(routes);
  await press(kind, 'radio');
  await fillField('Amount', '1,200.50');
  await fillField('Reason', 'Damaged bags');
  return phone;
}

async function submitAdjustment() {
  await press('Add adjustment');
  await press('Confirm');
}

async function submitAndGetBody(api) {
  await submitAdjustment();
  await screen.findByText('Adjustment added');
  return api.getRequests(ADJUSTMENT_ROUTE).at(-1).body;
}

test('an empty form names the missing kind, amount and reason', async () => {
  await openForm();

  await press('Add adjustment');

  expect(
    await screen.findByText('Choose the kind of adjustment'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Enter the amount')).toBeOnTheScreen();
  expect(screen.getByText('Enter the reason')).toBeOnTheScreen();
});

test.each([
  ['Opening balance', 1200.5],
  ['Returned cheque', 1200.5],
  ['Credit note', -1200.5],
])('the kind %s sends %d', async (kind, expected) => {
  const { api } = await openFilledForm(kind);

  expect((await submitAndGetBody(api)).amount).toBe(expected);
});

test('a correction can lower the balance', async () => {
  const { api } = await openFilledForm('Correction');

  await press('Dealer owes less', 'radio');

  expect((await submitAndGetBody(api)).amount).toBe(-1200.5);
});

test('the form previews the resulting balance', async () => {
  await openFilledForm('Credit note');

  expect(await screen.findByText('₹8,799.50')).toBeOnTheScreen();
});

test('a retry after a timeout and a restart carries the same ID', async () => {
  const phone = await openFilledForm('Credit note', {
    [ADJUSTMENT_ROUTE]: createTimeoutError(),
  });
  await submitAdjustment();
  await screen.findByText(/^The server is taking too long/);
  await phone.restart();
  phone.api.on(ADJUSTMENT_ROUTE, reply(201, balance));

  await navigateToForm();
  const retriedBody = await submitAndGetBody(phone.api);

  expect(retriedBody).toEqual(phone.api.getRequests(ADJUSTMENT_ROUTE)[0].body);
});

test('a changed retry of an adjustment that was added says so', async () => {
  await openFilledForm('Credit note', {
    [ADJUSTMENT_ROUTE]: reply(409, { code: 'already_exists' }),
  });

  await submitAdjustment();

  expect(
    await screen.findByText('Your earlier attempt was already added'),
  ).toBeOnTheScreen();
});

test('offline, an adjustment is refused and the input stays', async () => {
  const phone = await openFilledForm('Credit note');
  await phone.setOnline(false);

  await submitAdjustment();

  expect(
    await screen.findByRole('alert', { name: "You're offline" }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Damaged bags');
});
