import { screen } from '@testing-library/react-native';

import {
  buildBalance,
  buildDealer,
  buildPage,
  buildProduct,
  buildUser,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import {
  addProducts,
  chooseDealer,
  fillField,
  openNewOrderForm,
} from '../../../../test/userActions';

async function fillOrder({ creditLimit, availableCredit, qty }) {
  const dealer = buildDealer({ creditLimit });
  const product = buildProduct({ unitPrice: 1000 });
  const balance = buildBalance({ dealerId: dealer.id, availableCredit });
  await renderApp({
    signedInAs: buildUser(),
    routes: {
      'GET /dealers': buildPage([dealer]),
      'GET /products': buildPage([product]),
      'GET /balances': buildPage([balance]),
    },
  });
  await openNewOrderForm();
  await chooseDealer(dealer.name);
  await addProducts(product.name);
  await fillField(`Quantity of ${product.name}`, qty);
}

test('an order that uses exactly the available credit has no warning', async () => {
  await fillOrder({ creditLimit: 500000, availableCredit: 124000, qty: '124' });

  expect(screen.getByText('₹1,24,000 of ₹5,00,000')).toBeOnTheScreen();
  expect(screen.queryByText(/over the credit limit/)).toBeNull();
});

test('an order past the available credit warns, and can still be submitted', async () => {
  await fillOrder({ creditLimit: 500000, availableCredit: 124000, qty: '125' });

  expect(screen.getByText(/^₹1,000 over the credit limit/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit order' })).toBeEnabled();
});

test('a dealer already past the limit shows by how much', async () => {
  await fillOrder({ creditLimit: 300000, availableCredit: -76000, qty: '1' });

  expect(screen.getByText('by ₹76,000')).toBeOnTheScreen();
});

test('a dealer without a limit shows no credit', async () => {
  await fillOrder({ creditLimit: null, availableCredit: null, qty: '9999' });

  expect(screen.queryByText(/credit/i)).toBeNull();
});
