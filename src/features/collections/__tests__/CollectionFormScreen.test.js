import { screen } from '@testing-library/react-native';

import { reply } from '../../../../test/createFakeApi';
import {
  buildBalance,
  buildCollection,
  buildDealer,
  buildOrder,
  buildPage,
  buildUser,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import {
  chooseDealer,
  fillField,
  openNewForm,
  press,
} from '../../../../test/userActions';
import * as dates from '../../../utils/dates';

const dealer = buildDealer();
const otherDealer = buildDealer({ name: 'Kisan Seva Kendra' });
const order = buildOrder({ dealerId: dealer.id });

async function openForm(routes) {
  const phone = await renderApp({
    signedInAs: buildUser(),
    routes: {
      'GET /dealers': buildPage([dealer, otherDealer]),
      'GET /orders': buildPage([order]),
      'GET /orders/:id': order,
      'POST /collections': ({ body }) =>
        reply(201, buildCollection({ id: body.id })),
      'GET /collections/:id': ({ params }) =>
        buildCollection({ id: params.id }),
      ...routes,
    },
  });
  await openNewForm('Collections', 'New collection');
  return phone;
}

async function openFilledForm(routes) {
  const phone = await openForm(routes);
  await chooseDealer(dealer.name);
  await fillField('Amount', '5000');
  await press('Cash', 'radio');
  return phone;
}

async function submitAndGetBody(api, buttonName = 'Submit collection') {
  await press(buttonName);
  await screen.findByRole('header', { name: 'COL-2026-00017' });
  return api.getRequests('POST /collections').at(-1).body;
}

async function linkOrder() {
  await press('Link an order');
  await press(new RegExp(order.number));
  await screen.findByRole('button', { name: 'Unlink order' });
}

afterEach(() => jest.restoreAllMocks());

test('an empty form names what is missing, and sends nothing', async () => {
  const { api } = await openForm();

  await press('Submit collection');

  expect(
    await screen.findByRole('alert', { name: 'Choose a dealer' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Enter the amount')).toBeOnTheScreen();
  expect(screen.getByText('Choose how it was paid')).toBeOnTheScreen();
  expect(api.getRequests('POST /collections')).toEqual([]);
});

test("a cash collection is sent without a reference, on the company's date", async () => {
  const { api } = await openFilledForm();

  expect(await submitAndGetBody(api)).toEqual({
    id: expect.any(String),
    dealerId: dealer.id,
    orderId: null,
    amount: 5000,
    mode: 'cash',
    reference: '',
    collectedOn: dates.getToday('Asia/Kolkata'),
  });
});

test.each([
  ['1,25,000.50', 125000.5],
  ['५०००', 5000],
])('the typed amount %s is sent as %d', async (text, expected) => {
  const { api } = await openFilledForm();

  await fillField('Amount', text);

  expect((await submitAndGetBody(api)).amount).toBe(expected);
});

test('a long amount is repeated with digit grouping', async () => {
  await openForm();

  await fillField('Amount', '1250000');

  expect(await screen.findByText('That is ₹12,50,000')).toBeOnTheScreen();
});

test('the amount 12,50 gets an error that names the comma', async () => {
  await openFilledForm();

  await fillField('Amount', '12,50');
  await press('Submit collection');

  expect(await screen.findByText(/^Check the comma/)).toBeOnTheScreen();
});

test.each([
  ['Cheque', 'Enter the cheque number'],
  ['Bank transfer', 'Enter the transfer reference'],
])('the mode %s needs a reference', async (mode, expected) => {
  await openFilledForm();

  await press(mode, 'radio');
  await press('Submit collection');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('the calendar disables the days after today', async () => {
  jest.spyOn(dates, 'getToday').mockReturnValue('2026-03-10');
  await openForm();

  await press('Date');

  expect(await screen.findByLabelText('10 Mar 2026')).toBeEnabled();
  expect(screen.getByLabelText('11 Mar 2026')).toBeDisabled();
});

test('a linked order is sent with the collection', async () => {
  const { api } = await openFilledForm();

  await linkOrder();

  expect((await submitAndGetBody(api)).orderId).toBe(order.id);
});

test('changing the dealer unlinks the order', async () => {
  const { api } = await openFilledForm();
  await linkOrder();

  await press('Change dealer');
  await press(/^Kisan Seva Kendra/);
  await screen.findByRole('button', { name: 'Link an order' });

  expect(await submitAndGetBody(api)).toMatchObject({
    dealerId: otherDealer.id,
    orderId: null,
  });
});

test('the form shows what the dealer owes', async () => {
  await openFilledForm({
    'GET /balances': buildPage([
      buildBalance({ dealerId: dealer.id, outstandingAmount: 376000 }),
    ]),
  });

  expect(await screen.findByText('₹3,76,000')).toBeOnTheScreen();
});

test('an amount above what the dealer owes shows the excess', async () => {
  await openFilledForm({
    'GET /balances': buildPage([
      buildBalance({ dealerId: dealer.id, outstandingAmount: 499.9 }),
    ]),
  });

  expect(
    await screen.findByText(/₹4,500.10 more than is outstanding/),
  ).toBeOnTheScreen();
});

test('a repeated reference shows a warning, offline too', async () => {
  const earlier = buildCollection({ dealerId: dealer.id, reference: '004512' });
  const phone = await openFilledForm({
    'GET /collections': buildPage([earlier]),
  });
  await phone.setOnline(false);

  await press('Cheque', 'radio');
  await fillField('Cheque number', '004512');

  expect(
    await screen.findByText(
      'Possible duplicate. Same reference as COL-2026-00017',
    ),
  ).toBeOnTheScreen();
});

test('a duplicate that is too old for the cache is found on the server', async () => {
  const earlier = buildCollection({ dealerId: dealer.id, reference: '004512' });
  await openFilledForm({
    'GET /collections': ({ query }) =>
      buildPage(query.q === '004512' ? [earlier] : []),
  });

  await fillField('Receipt number (optional)', '004512');

  expect(await screen.findByText(/^Possible duplicate/)).toBeOnTheScreen();
});

test('a likely duplicate can still be submitted', async () => {
  const earlier = buildCollection({
    number: 'COL-2026-00012',
    dealerId: dealer.id,
    collectedOn: dates.getToday('Asia/Kolkata'),
  });
  const { api } = await openFilledForm({
    'GET /collections': buildPage([earlier]),
  });
  await screen.findByText(/Same amount and date as COL-2026-00012/);

  const body = await submitAndGetBody(api, 'Submit possible duplicate');

  expect(body.amount).toBe(5000);
});

test("the server's refusal of the order shows at its field, and keeps the input", async () => {
  await openFilledForm({
    'POST /collections': reply(422, {
      code: 'validation_failed',
      fieldErrors: [{ field: 'orderId', code: 'not_found' }],
    }),
  });
  await linkOrder();

  await press('Submit collection');

  expect(
    await screen.findByText('The linked order is no longer available'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5000');
});

test('no duplicate is looked up before a dealer is chosen', async () => {
  const { api } = await openForm();

  const lookups = api
    .getRequests('GET /collections')
    .filter(({ query }) => query.from);

  expect(lookups).toEqual([]);
});
