import { screen } from '@testing-library/react-native';

import { reply } from '../../../../test/createFakeApi';
import {
  buildBalance,
  buildDealer,
  buildPage,
  buildUser,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { fillField, openTab, press } from '../../../../test/userActions';

const deccan = buildDealer({ name: 'Deccan Farm Supply' });
const greenValley = buildDealer({ creditLimit: 100000 });
const otherDealer = buildDealer({
  name: 'Kisan Seva Kendra',
  region: 'Pune',
  repId: 'other-rep',
  repName: 'Ravi Menon',
});

const ROUTES = {
  'GET /dealers': buildPage([deccan, greenValley, otherDealer]),
  'GET /balances': buildPage([
    buildBalance({
      dealerId: deccan.id,
      outstandingAmount: 26300,
      ageingAmounts: [0, 0, 0, 26300],
    }),
    buildBalance({
      dealerId: greenValley.id,
      outstandingAmount: 138500,
      availableCredit: -38500,
    }),
  ]),
};

async function openList(routes = ROUTES) {
  const phone = await renderApp({ signedInAs: buildUser(), routes });
  await openTab('Dealers');
  return phone;
}

async function openListAsAdmin() {
  await renderApp({ signedInAs: buildUser({ role: 'admin' }), routes: ROUTES });
  await openTab('More');
  await press(/^Dealers/);
  await screen.findByText(deccan.name);
}

test('a row shows the outstanding amount and what needs attention', async () => {
  await openList();

  expect(
    await screen.findByLabelText(
      'Green Valley Agro, Nashik, ₹1,38,500 outstanding, ₹38,500 over credit limit',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('₹26,300 due over 90 days')).toBeOnTheScreen();
});

test("another rep's dealer has no figures", async () => {
  await openList();

  expect(
    await screen.findByLabelText('Kisan Seva Kendra, Pune · Ravi Menon'),
  ).toBeOnTheScreen();
});

test('the total adds up the listed balances', async () => {
  await openList();

  expect(await screen.findByText('₹1,64,800 outstanding')).toBeOnTheScreen();
});

test('the list sorts by the outstanding amount', async () => {
  await openList();

  await press('Highest outstanding', 'radio');

  const [firstRow] = await screen.findAllByRole('button', { name: /, Nashik/ });
  expect(firstRow).toHaveAccessibleName(/^Green Valley Agro/);
});

test('after an offline restart, a search by region works with figures', async () => {
  const phone = await openList();
  await screen.findByText('₹1,38,500');
  await phone.setOnline(false);
  await phone.restart();

  await openTab('Dealers');
  await fillField('Search', 'nashik');

  expect(await screen.findByText('₹1,38,500')).toBeOnTheScreen();
  expect(screen.queryByText(otherDealer.name)).toBeNull();
});

test('a search without matches offers all dealers', async () => {
  await openList();

  await fillField('Search', 'tractor');
  await press('Show all dealers');

  expect(await screen.findByText(deccan.name)).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { api } = await openList({
    'GET /dealers': reply(500, { code: 'internal_error' }),
  });
  await screen.findByText("Couldn't load this");
  api.on('GET /dealers', buildPage([deccan]));

  await press('Try again');

  expect(await screen.findByText(deccan.name)).toBeOnTheScreen();
});

test('a rep cannot add or import dealers', async () => {
  await openList({});

  await screen.findByText('No dealers yet');
  expect(
    screen.queryByRole('button', { name: /New dealer|Import/ }),
  ).toBeNull();
});

test('an admin opens the form for a new dealer', async () => {
  await openListAsAdmin();

  await press('New dealer');

  expect(await screen.findByLabelText('Region')).toBeOnTheScreen();
});
