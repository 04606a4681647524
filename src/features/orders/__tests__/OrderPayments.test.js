import { screen } from '@testing-library/react-native';

import {
  buildCollection,
  buildOrder,
  buildPage,
  buildUser,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { openOrder } from '../../../../test/userActions';

const order = buildOrder({
  status: 'approved',
  approvedAt: '2026-03-09T06:00:00Z',
  subtotal: 18400,
});

function buildPayment(status, amount) {
  return buildCollection({ orderId: order.id, status, amount });
}

async function openDetail(collectionResponse, role = 'rep') {
  await renderApp({
    signedInAs: buildUser({ role }),
    routes: {
      'GET /orders': buildPage([order]),
      'GET /orders/:id': order,
      'GET /collections': collectionResponse,
    },
  });
  await openOrder(order.number);
}

test('only confirmed payments for the order count as collected', async () => {
  await openDetail(
    buildPage([
      buildPayment('confirmed', 5000.1),
      buildPayment('confirmed', 0.2),
      buildPayment('pending', 2000),
      buildPayment('rejected', 700),
      buildCollection({ status: 'confirmed', amount: 90 }),
    ]),
  );

  expect(
    await screen.findByText('₹5,000.30 of ₹18,400 collected'),
  ).toBeOnTheScreen();
  expect(screen.getByText('₹2,000 is not confirmed yet')).toBeOnTheScreen();
});

test('the collected amount covers every page', async () => {
  const firstPage = buildPage([buildPayment('confirmed', 1000)], 'next');
  const secondPage = buildPage([buildPayment('confirmed', 400)]);

  await openDetail(({ query }) => {
    if (!query.orderId) {
      return buildPage();
    }
    return query.cursor ? secondPage : firstPage;
  });

  expect(
    await screen.findByText('₹1,400 of ₹18,400 collected'),
  ).toBeOnTheScreen();
});

test('a dealer sees the collected amount as paid', async () => {
  await openDetail(buildPage([buildPayment('confirmed', 400)]), 'dealer');

  expect(await screen.findByText('₹400 of ₹18,400 paid')).toBeOnTheScreen();
});
