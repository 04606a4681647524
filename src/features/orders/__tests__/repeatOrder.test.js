import { screen } from '@testing-library/react-native';

import {
  buildDealer,
  buildOrder,
  buildOrderLine,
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
  openOrder,
  press,
} from '../../../../test/userActions';
import { getUsualProductIds } from '../utils/repeatOrder';

const dealer = buildDealer();
const boron = buildProduct({ name: 'Boron', unitPrice: 10 });
const zinc = buildProduct({ name: 'Zinc sulphate', unitPrice: 260 });
const neem = buildProduct({ name: 'Neem oil', active: false });

function buildDealerOrder(products, overrides) {
  return buildOrder({
    dealerId: dealer.id,
    status: 'delivered',
    lines: products.map(product =>
      buildOrderLine({ productId: product.id, productName: product.name }),
    ),
    ...overrides,
  });
}

const lastOrder = buildDealerOrder([zinc, neem]);

function signIn() {
  return renderApp({
    signedInAs: buildUser(),
    routes: {
      'GET /dealers': buildPage([dealer]),
      'GET /products': buildPage([boron, neem, zinc]),
      'GET /orders': buildPage([lastOrder]),
      'GET /orders/:id': lastOrder,
    },
  });
}

async function openRepeatForm() {
  await signIn();
  await openOrder(lastOrder.number);
  await press('Repeat order');
}

async function openFormForDealer() {
  await signIn();
  await openNewOrderForm();
  await chooseDealer(dealer.name);
}

test("a repeated order has the same quantities at today's prices", async () => {
  await openRepeatForm();

  expect(await screen.findByLabelText('Subtotal ₹2,600.00')).toBeOnTheScreen();
});

test('a repeated order names the products that changed price or were left out', async () => {
  await openRepeatForm();

  expect(
    await screen.findByText(
      'New price: Zinc sulphate. No longer sold: Neem oil.',
    ),
  ).toBeOnTheScreen();
});

test('"Repeat last order" adds its lines to the form', async () => {
  await openFormForDealer();
  await addProducts(boron.name);

  await press('Repeat last order');

  expect(await screen.findByLabelText('Subtotal ₹2,610.00')).toBeOnTheScreen();
});

test('"Repeat last order" keeps a quantity that is already typed', async () => {
  await openFormForDealer();
  await addProducts(zinc.name);
  await fillField('Quantity of Zinc sulphate', '2');

  await press('Repeat last order');

  expect(screen.getByLabelText('Subtotal ₹520.00')).toBeOnTheScreen();
});

test("the picker lists the dealer's usual products first", async () => {
  await openFormForDealer();

  await press('Add products');

  const [firstOption] = await screen.findAllByRole('checkbox');
  expect(firstOption).toHaveAccessibleName(/^Zinc sulphate, .*Ordered before$/);
});

test("usual products rank by the dealer's own placed orders", () => {
  const orders = [
    buildDealerOrder([boron, zinc]),
    buildDealerOrder([zinc]),
    buildDealerOrder([neem], { status: 'rejected' }),
    buildDealerOrder([neem], { dealerId: 'another' }),
  ];

  expect(getUsualProductIds(orders, dealer.id)).toEqual([zinc.id, boron.id]);
});
