import { screen, waitFor } from '@testing-library/react-native';

import {
  buildCollection,
  buildDealer,
  buildOrder,
  buildPage,
  buildUser,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { openTab, press } from '../../../../test/userActions';

async function openCollection(collection, { user = buildUser(), routes } = {}) {
  const phone = await renderApp({
    signedInAs: user,
    routes: {
      'GET /collections': buildPage([collection]),
      'GET /collections/:id': collection,
      ...routes,
    },
  });
  await openTab('Collections');
  await press(new RegExp(collection.number));
  await screen.findByText('Paid by');
  return phone;
}

async function shareReceipt({ services }) {
  await press('Share receipt');
  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  return services.printing.documents[0].html;
}

test('the date is shown as stored, in a company zone behind UTC too', async () => {
  const company = {
    name: 'Valley Supply',
    currency: 'USD',
    timeZone: 'America/Los_Angeles',
  };

  await openCollection(buildCollection({ collectedOn: '2026-04-01' }), {
    user: buildUser({ company }),
  });

  expect(screen.getByText('1 Apr 2026')).toBeOnTheScreen();
});

test('the linked order opens from the detail', async () => {
  const order = buildOrder();
  await openCollection(
    buildCollection({ orderId: order.id, orderNumber: order.number }),
    { routes: { 'GET /orders/:id': order } },
  );

  await press(new RegExp(order.number));

  expect(await screen.findByText('Items (1)')).toBeOnTheScreen();
});

test("an admin's confirmation carries the version on screen", async () => {
  const collection = buildCollection({
    version: 3,
    allowedActions: ['approve', 'reject'],
  });
  const { api } = await openCollection(collection, {
    user: buildUser({ role: 'admin' }),
    routes: {
      'POST /collections/:id/transition': {
        ...collection,
        status: 'confirmed',
        version: 4,
        allowedActions: [],
      },
    },
  });

  await press('Confirm');

  await screen.findByText('Collection confirmed');
  const [request] = api.getRequests('POST /collections/:id/transition');
  expect(request.body).toEqual({ to: 'confirmed', version: 3 });
});

test('the receipt of a confirmed payment is made offline', async () => {
  const phone = await openCollection(buildCollection({ status: 'confirmed' }));
  await phone.setOnline(false);

  const html = await shareReceipt(phone);

  expect(html).toContain('Amount received');
  expect(html).toContain('₹5,000.00');
});

test("a pending collection's main action shares its receipt", async () => {
  const phone = await openCollection(buildCollection());

  const html = await shareReceipt(phone);

  expect(html).toContain('Amount to be confirmed');
});

test('the status history names the first step Submitted', async () => {
  const event = {
    to: 'pending',
    byUserName: 'Asha Rao',
    at: '2026-03-09T05:00:00Z',
    note: '',
  };

  await openCollection(buildCollection({ statusEvents: [event] }));

  expect(screen.getByLabelText(/^Submitted, Asha Rao/)).toBeOnTheScreen();
});

test("the dealer's name opens their account", async () => {
  const dealer = buildDealer({ name: 'Sunrise Seeds' });
  const collection = buildCollection({
    dealerId: dealer.id,
    dealerName: dealer.name,
  });
  await openCollection(collection, {
    routes: { 'GET /dealers': buildPage([dealer]) },
  });

  await press(dealer.name, 'link');

  expect(
    await screen.findByRole('header', { name: dealer.name }),
  ).toBeOnTheScreen();
});
