import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createTimeoutError } from '../../../../test/createFakeApi';
import { buildBalance, buildPage } from '../../../../test/fixtures';
import { press } from '../../../../test/userActions';
import {
  buildPendingOrder,
  listDecidedIds,
  openInbox,
  TRANSITION,
} from './openInbox';

const first = buildPendingOrder(1);
const second = buildPendingOrder(2);
const overLimit = buildPendingOrder(3, {
  approvalHints: { overCreditLimitAmount: 38500 },
});
const own = buildPendingOrder(4, { allowedActions: [] });

afterEach(() => jest.restoreAllMocks());

async function selectBoth(routes) {
  const phone = await openInbox([first, second], routes);
  await press('Select');
  await press('Select all');
  return phone;
}

async function approveBoth() {
  await press('Approve 2');
  await press('Approve 2 items');
}

test('the selected records are approved in order', async () => {
  const { api } = await selectBoth();

  await approveBoth();

  expect(await screen.findByText('2 of 2 approved')).toBeOnTheScreen();
  expect(listDecidedIds(api)).toEqual([first.id, second.id]);
});

test('cancelling the confirmation approves nothing', async () => {
  const { api } = await selectBoth();

  await press('Approve 2');
  await screen.findByText('Approve 2 items?');
  await press('Cancel');

  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  expect(listDecidedIds(api)).toEqual([]);
});

test("selecting all leaves out warnings and the user's own records", async () => {
  await openInbox([first, overLimit, own]);
  await press('Select');

  await press('Select all without warnings');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    /^Dealer 1/,
  );
});

test('selecting all includes the rows that were not scrolled to', async () => {
  const orders = Array.from({ length: 120 }, () => buildPendingOrder(1));
  const items = orders.map(order => ({ entityType: 'order', order }));
  await openInbox(orders, {
    'GET /approvals': ({ query }) =>
      query.cursor
        ? buildPage(items.slice(100))
        : { items: items.slice(0, 100), nextCursor: 'page2' },
  });
  await press('Select');

  await screen.findByRole('button', { name: 'Select all', disabled: false });
  await press('Select all');

  expect(await screen.findByText('120 selected')).toBeOnTheScreen();
});

test("Android's back button ends the selection", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  jest.replaceProperty(Platform, 'OS', 'android');
  await openInbox([first]);
  await screen.findByText('1 waiting · oldest first');
  await press('Select');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

test('the confirmation counts the warnings', async () => {
  await openInbox([first, overLimit]);
  await press('Select');
  await press(/^Dealer 3/, 'checkbox');

  await press('Approve 1');

  expect(await screen.findByText(/^1 item has a warning/)).toBeOnTheScreen();
});

test('the confirmation warns of orders that pass a credit limit only together', async () => {
  const { dealerId, dealerName, subtotal } = first;
  const balance = buildBalance({ dealerId, availableCredit: subtotal });
  await openInbox([first, { ...second, dealerId, dealerName }], {
    'GET /balances': buildPage([balance]),
  });
  await press('Select');
  await press('Select all');

  await press('Approve 2');

  expect(
    await screen.findByText(/go over the credit limit of Dealer 1/),
  ).toBeOnTheScreen();
});

test('a record that changed meanwhile fails alone', async () => {
  const phone = await selectBoth();
  phone.changeOrder(first.id, { subtotal: 900000 });

  await approveBoth();

  await screen.findByText('1 of 2 approved');
  expect(
    screen.getByLabelText(/^Dealer 1, .*This item was already updated$/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Dealer 2, .*Approved$/)).toBeOnTheScreen();
});

test('a timeout ends the batch, and keeps the selection for another try', async () => {
  const { api } = await selectBoth({ [TRANSITION]: createTimeoutError });

  await approveBoth();
  await screen.findByText('0 of 2 approved');
  await press('Done');

  expect(listDecidedIds(api)).toEqual([first.id]);
  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
});
