import { screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../../test/createDeferred';
import { reply } from '../../../../test/createFakeApi';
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
import * as money from '../../../utils/money';

const dealer = buildDealer();
const zinc = buildProduct();
const neem = buildProduct({ name: 'Neem oil', unit: 'L', unitPrice: 99.99 });

function acceptOrder({ body }) {
  return reply(201, buildOrder({ id: body.id }));
}

async function openForm({ user = buildUser(), routes } = {}) {
  const phone = await renderApp({
    signedInAs: user,
    routes: {
      'GET /dealers': buildPage([dealer]),
      'GET /products': buildPage([zinc, neem]),
      'POST /orders': acceptOrder,
      'GET /orders/:id': ({ params }) => buildOrder({ id: params.id }),
      ...routes,
    },
  });
  await openNewOrderForm();
  return phone;
}

async function openFormWithZinc(options) {
  const phone = await openForm(options);
  await chooseDealer(dealer.name);
  await addProducts(zinc.name);
  return phone;
}

async function getLastSentOrder(api) {
  await screen.findByRole('header', { name: 'ORD-2026-00042' });
  return api.getRequests('POST /orders').at(-1).body;
}

test('an empty order names the missing dealer and products, and sends nothing', async () => {
  const { api } = await openForm();

  await press('Submit order');

  expect(
    await screen.findByRole('alert', { name: 'Choose a dealer' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Add at least one product')).toBeOnTheScreen();
  expect(api.getRequests('POST /orders')).toEqual([]);
});

test('a draft needs only a dealer', async () => {
  const { api } = await openForm();
  await chooseDealer(dealer.name);

  await press('Save draft');

  expect(await getLastSentOrder(api)).toMatchObject({
    dealerId: dealer.id,
    lines: [],
    shouldSubmit: false,
  });
});

test('the stepper changes the quantity and the subtotal', async () => {
  await openFormWithZinc();

  await press('More Zinc sulphate');

  expect(screen.getByLabelText('Subtotal ₹501.00')).toBeOnTheScreen();
});

test('removing a line keeps the quantity of the next one', async () => {
  await openFormWithZinc();
  await addProducts(neem.name);
  await fillField('Quantity of Neem oil', '3');

  await press('Remove Zinc sulphate');

  expect(screen.getByLabelText('Quantity of Neem oil')).toHaveDisplayValue('3');
  expect(screen.getByLabelText('Subtotal ₹299.97')).toBeOnTheScreen();
});

test('a product that is in the order cannot be added again', async () => {
  await openFormWithZinc();

  await press('Add products');

  expect(
    await screen.findByRole('checkbox', { name: /^Zinc sulphate/ }),
  ).toBeDisabled();
});

test('a quantity of zero blocks the submit', async () => {
  await openFormWithZinc();
  await fillField('Quantity of Zinc sulphate', '0');

  await press('Submit order');

  expect(await screen.findByText('Enter a quantity above 0')).toBeOnTheScreen();
});

test('a rep cannot edit a price', async () => {
  await openFormWithZinc();

  expect(screen.getByText('₹250.50 per kg')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Price of Zinc sulphate')).toBeNull();
});

test('an admin submits their own price', async () => {
  const { api } = await openFormWithZinc({
    user: buildUser({ role: 'admin' }),
  });
  await fillField('Price of Zinc sulphate', '240');

  await press('Submit order');

  expect((await getLastSentOrder(api)).lines).toEqual([
    { productId: zinc.id, qty: 1, unitPrice: 240 },
  ]);
});

test('a dealer user cannot change the dealer', async () => {
  await openForm({
    user: buildUser({ role: 'dealer', dealerId: dealer.id, canOrder: true }),
  });

  expect(await screen.findByText(dealer.name)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Change dealer' })).toBeNull();
});

test("the server's refusal of a product appears at its line", async () => {
  await openFormWithZinc({
    routes: {
      'POST /orders': reply(422, {
        code: 'validation_failed',
        fieldErrors: [{ field: 'lines.0.productId', code: 'inactive' }],
      }),
    },
  });

  await press('Submit order');

  expect(
    await screen.findByText(/This product has been deactivated/),
  ).toBeOnTheScreen();
});

test('a refusal without a field appears above the form, and can be retried', async () => {
  const { api } = await openFormWithZinc({
    routes: { 'POST /orders': reply(403, { code: 'forbidden' }) },
  });
  await press('Submit order');
  await screen.findByText(/^You don't have permission/);
  api.on('POST /orders', acceptOrder);

  await press('Submit order');

  expect((await getLastSentOrder(api)).lines).toHaveLength(1);
});

describe('when a price has changed', () => {
  const routes = {
    'POST /orders': reply(422, {
      code: 'price_changed',
      priceChanges: [
        {
          productId: zinc.id,
          productName: zinc.name,
          previousPrice: 250.5,
          currentPrice: 260,
        },
      ],
    }),
  };

  async function submitTwoUnits() {
    const phone = await openFormWithZinc({ routes });
    await fillField('Quantity of Zinc sulphate', '2');
    await press('Submit order');
    await screen.findByText('Prices have changed');
    return phone;
  }

  test('the old and new price and subtotal are shown', async () => {
    await submitTwoUnits();

    expect(
      screen.getByLabelText('Price of Zinc sulphate: was ₹250.50, now ₹260.00'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Order subtotal: was ₹501.00, now ₹520.00'),
    ).toBeOnTheScreen();
  });

  test('one tap submits at the new price', async () => {
    const { api } = await submitTwoUnits();
    api.on('POST /orders', acceptOrder);

    await press('Accept and submit');

    expect(await getLastSentOrder(api)).toMatchObject({
      lines: [{ qty: 2, unitPrice: 260 }],
      shouldSubmit: true,
    });
  });
});

test('an order submitted offline is waiting to sync', async () => {
  const phone = await openFormWithZinc();
  await phone.setOnline(false);

  await press('Submit order');

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
});

test('the input survives a restart', async () => {
  const phone = await openFormWithZinc();
  await fillField('Quantity of Zinc sulphate', '7');

  await phone.restart();
  await openNewOrderForm();

  expect(screen.getByLabelText('Subtotal ₹1,753.50')).toBeOnTheScreen();
});

test('a removed line stays removed after a restart', async () => {
  const phone = await openFormWithZinc();
  await addProducts(neem.name);
  await press('Remove Zinc sulphate');

  await phone.restart();
  await openNewOrderForm();

  expect(screen.getByLabelText('Subtotal ₹99.99')).toBeOnTheScreen();
});

test('the form stays, with its input, when the phone cannot store the order', async () => {
  const { services } = await openFormWithZinc();
  jest
    .spyOn(services.storage, 'multiSet')
    .mockRejectedValue(new Error('database or disk is full'));

  await press('Submit order');

  expect(
    await screen.findByText(/Couldn't save on this phone/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Subtotal ₹250.50')).toBeOnTheScreen();
});

async function openFormWithFailedAutosave() {
  const { services } = await openForm();
  jest
    .spyOn(services.storage, 'setItem')
    .mockRejectedValue(new Error('database or disk is full'));
  await chooseDealer(dealer.name);
  await screen.findByText('Not saved on this phone');
}

test('going back asks first when the input could not be autosaved', async () => {
  await openFormWithFailedAutosave();

  await press('Back');

  expect(await screen.findByText(/so it will be lost/)).toBeOnTheScreen();
});

test('a submitted form closes without a question after a failed autosave', async () => {
  await openFormWithFailedAutosave();
  await addProducts(zinc.name);

  await press('Submit order');

  expect(
    await screen.findByRole('header', { name: 'ORD-2026-00042' }),
  ).toBeOnTheScreen();
});

test('an admin without dealers can add one from the picker', async () => {
  await openForm({
    user: buildUser({ role: 'admin' }),
    routes: { 'GET /dealers': buildPage() },
  });
  await press('Choose a dealer');

  await press('New dealer');

  expect(
    await screen.findByRole('header', { name: 'New dealer' }),
  ).toBeOnTheScreen();
});

test("the quantity limit is shown with the company's digit grouping", async () => {
  await openFormWithZinc();
  await fillField('Quantity of Zinc sulphate', '1000001');

  await press('Submit order');

  expect(
    await screen.findByText('Enter a quantity of 10,00,000 or less'),
  ).toBeOnTheScreen();
});

test('an order refused after the user has left the form needs attention', async () => {
  const response = createDeferred();
  await openFormWithZinc({
    routes: { 'POST /orders': () => response.promise },
  });
  await press('Submit order');
  await press('Back');

  response.resolve(reply(422, { code: 'validation_failed' }));

  expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
});

test('discarded input does not come back', async () => {
  await openFormWithZinc();

  await press('Discard changes');
  await press('Discard');
  await waitFor(() =>
    expect(screen.queryByText('Subtotal')).not.toBeOnTheScreen(),
  );
  await openNewOrderForm();

  expect(screen.getByLabelText('Subtotal ₹0.00')).toBeOnTheScreen();
});

test('a keystroke in a 50-line order formats only that line and the subtotal', async () => {
  const lines = Array.from({ length: 50 }, (_, index) =>
    buildOrderLine({ productName: `Product ${index}`, qty: 1, unitPrice: 10 }),
  );
  const order = buildOrder({
    lines,
    status: 'draft',
    number: null,
    allowedActions: ['edit'],
  });
  await renderApp({
    signedInAs: buildUser(),
    routes: { 'GET /orders': buildPage([order]), 'GET /orders/:id': order },
  });
  await openOrder('Draft order');
  await press('Edit draft');
  await fillField('Quantity of Product 1', '2');
  // Every line formats its price and total whenever it renders.
  const formatMoney = jest.spyOn(money, 'formatMoney');

  await fillField('Quantity of Product 1', '25');

  const formattedAmounts = formatMoney.mock.calls.map(([amount]) => amount);
  expect(formattedAmounts.sort((a, b) => a - b)).toEqual([10, 250, 740]);
});
