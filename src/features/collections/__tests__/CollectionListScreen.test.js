import { screen } from '@testing-library/react-native';

import {
  buildCollection,
  buildPage,
  buildUser,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { fillField, openTab } from '../../../../test/userActions';

function buildDealerUser(overrides) {
  return buildUser({ role: 'dealer', dealerId: 'dealer-id', ...overrides });
}

test("a rep's empty list offers a new collection", async () => {
  await renderApp({ signedInAs: buildUser() });

  await openTab('Collections');

  expect(await screen.findByText('No collections yet')).toBeOnTheScreen();
  expect(
    screen.getAllByRole('button', { name: 'New collection' }),
  ).toHaveLength(2);
});

test.each([
  ['an admin', buildUser({ role: 'admin' }), 'Collections'],
  ['a dealer without canCollect', buildDealerUser(), 'Payments'],
])('%s has no create button', async (_name, user, tabName) => {
  await renderApp({ signedInAs: user });

  await openTab(tabName);

  await screen.findByText(`No ${tabName.toLowerCase()} yet`);
  expect(screen.queryByRole('button', { name: /^New / })).toBeNull();
});

test('a dealer sees each payment as Pending, Confirmed or Rejected', async () => {
  const collections = [
    buildCollection({ amount: 100 }),
    buildCollection({ amount: 200, status: 'confirmed' }),
    buildCollection({
      amount: 300,
      status: 'rejected',
      rejectionReason: 'Cheque returned',
    }),
  ];
  await renderApp({
    signedInAs: buildDealerUser(),
    routes: { 'GET /collections': buildPage(collections) },
  });

  await openTab('Payments');

  expect(await screen.findByLabelText(/₹100, Pending/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/₹200, Confirmed/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/₹300, Rejected, Cheque returned/),
  ).toBeOnTheScreen();
});

test("a dealer's card leads with the payment mode", async () => {
  const collection = buildCollection({ mode: 'cheque', reference: '004512' });
  await renderApp({
    signedInAs: buildDealerUser(),
    routes: { 'GET /collections': buildPage([collection]) },
  });

  await openTab('Payments');

  expect(
    await screen.findByLabelText(/^Cheque, COL-.*, Ref\. 004512$/),
  ).toBeOnTheScreen();
});

test('offline, a search finds a collection by its reference', async () => {
  const phone = await renderApp({
    signedInAs: buildUser(),
    routes: {
      'GET /collections': buildPage([
        buildCollection({ mode: 'cheque', reference: '004512' }),
        buildCollection({ dealerName: 'Kisan Seva Kendra' }),
      ]),
    },
  });
  await openTab('Collections');
  await screen.findByText('Kisan Seva Kendra');
  await phone.setOnline(false);

  await fillField('Search', '4512');

  expect(await screen.findByText('Cheque · 004512')).toBeOnTheScreen();
  expect(screen.queryByText('Kisan Seva Kendra')).toBeNull();
});
