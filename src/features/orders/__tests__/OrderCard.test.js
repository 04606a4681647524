import { screen } from '@testing-library/react-native';

import {
  buildOrder,
  buildOrderLine,
  buildPage,
  buildUser,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { openTab, press } from '../../../../test/userActions';

test("in a product's list, a card shows that product's share of the order", async () => {
  const line = buildOrderLine({ qty: 10, lineTotal: 2505 });
  const otherLine = buildOrderLine({ productName: 'Neem oil' });
  const order = buildOrder({
    status: 'approved',
    lines: [line, otherLine],
    subtotal: 5010,
  });
  await renderApp({
    signedInAs: buildUser({ role: 'superadmin' }),
    routes: {
      'GET /orders': buildPage([order]),
      'GET /production/totals': { items: [{ ...line, orderCount: 1 }] },
    },
  });
  await openTab('More');
  await press(/^Production/);
  await press(/^To produce/);

  await press(/In 1 order/);

  expect(
    await screen.findByRole('button', {
      name: /₹2,505, Approved, 10 kg · order total ₹5,010$/,
    }),
  ).toBeOnTheScreen();
});

test("a dealer's card leads with the products, and names who placed the order", async () => {
  const order = buildOrder();
  await renderApp({
    signedInAs: buildUser({ role: 'dealer', dealerId: order.dealerId }),
    routes: { 'GET /orders': buildPage([order]) },
  });

  await openTab('Orders');

  expect(
    await screen.findByRole('button', {
      name: /^Zinc sulphate, ORD-2026-00042 .*, Submitted, By Asha Rao$/,
    }),
  ).toBeOnTheScreen();
});
