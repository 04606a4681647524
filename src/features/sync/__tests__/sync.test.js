import { screen } from '@testing-library/react-native';

import { reply } from '../../../../test/createFakeApi';
import { buildOrder, buildPage, buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { acceptOrder, dealer, product } from '../../../../test/startStore';
import {
  addProducts,
  chooseDealer,
  fillField,
  openNewForm,
  openNewOrderForm,
  press,
  takeReceiptPhoto,
} from '../../../../test/userActions';

const INACTIVE_PRODUCT = reply(422, {
  code: 'validation_failed',
  fieldErrors: [{ field: 'lines.0.productId', code: 'inactive' }],
});

async function renderWithFilledForm() {
  const phone = await renderApp({
    signedInAs: buildUser(),
    routes: {
      'GET /dealers': buildPage([dealer]),
      'GET /products': buildPage([product]),
    },
  });
  await openNewOrderForm();
  await chooseDealer(dealer.name);
  await addProducts(product.name);
  await fillField(`Quantity of ${product.name}`, '10');
  return phone;
}

async function renderWithQueuedOrder() {
  const phone = await renderWithFilledForm();
  await phone.setOnline(false);
  await press('Submit order');
  await screen.findByText("You're offline · 1 waiting to sync");
  return phone;
}

async function reconnectWithResponse(response) {
  const phone = await renderWithQueuedOrder();
  phone.api.on('POST /orders', response);
  await phone.setOnline(true);
  return phone;
}

async function openRefusedOrder(response) {
  const phone = await reconnectWithResponse(response);
  await screen.findByText('1 needs attention');
  await press('View');
  await screen.findByText('Needs attention (1)');
  phone.api.on('POST /orders', acceptOrder);
  return phone;
}

async function expectEverythingSent() {
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
}

test('the offline banner leads to what is waiting', async () => {
  await renderWithQueuedOrder();

  await press('View');

  expect(await screen.findByText('Waiting to sync (1)')).toBeOnTheScreen();
  expect(screen.getByText("Sends when you're online")).toBeOnTheScreen();
});

test('a receipt is listed after its expense, whichever is read from storage first', async () => {
  const phone = await renderApp({ signedInAs: buildUser() });
  await openNewForm('Expenses', 'New expense');
  await press('Food', 'radio');
  await fillField('Amount', '180');
  await takeReceiptPhoto();
  await phone.setOnline(false);
  await press('Submit expense');
  await screen.findByText("You're offline · 2 waiting to sync");
  const { storage } = phone.services;
  const keys = await storage.getAllKeys();
  jest.spyOn(storage, 'getAllKeys').mockResolvedValue([...keys].reverse());
  await phone.restart();

  await press('View');

  const [firstRow] = await screen.findAllByRole('button', { name: /^Food, / });
  expect(firstRow).toHaveAccessibleName(/New expense/);
});

test('a failed storage write is reported and the form stays', async () => {
  const { services } = await renderWithFilledForm();
  jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('full'));

  await press('Submit order');

  expect(await screen.findByText(/^Couldn't save on this/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Subtotal ₹2,505.00')).toBeOnTheScreen();
});

test('a refusal names the product and the cause', async () => {
  await openRefusedOrder(INACTIVE_PRODUCT);

  expect(
    screen.getByText('Zinc sulphate: This product has been deactivated'),
  ).toBeOnTheScreen();
});

test('retry sends a refused entry again', async () => {
  await openRefusedOrder(INACTIVE_PRODUCT);

  await press('Retry');

  await expectEverythingSent();
});

test('edit opens the refused order, and submits it under the same ID', async () => {
  const { api } = await openRefusedOrder(INACTIVE_PRODUCT);

  api.on('GET /orders/:id', ({ params }) => buildOrder({ id: params.id }));

  await press('Edit');
  await fillField(`Quantity of ${product.name}`, '4');
  await press('Submit order');

  await screen.findByRole('header', { name: 'ORD-2026-00042' });
  const [refused, edited] = api.getRequests('POST /orders');
  expect(edited.body).toMatchObject({
    id: refused.body.id,
    lines: [{ qty: 4 }],
  });
});

test('discard asks first, then removes the entry', async () => {
  const { api } = await openRefusedOrder(INACTIVE_PRODUCT);

  await press('Discard');
  await screen.findByText('Discard this order?');
  await press('Discard');

  await expectEverythingSent();
  expect(api.getRequests('POST /orders')).toHaveLength(1);
});

describe('an order that a firewall blocks', () => {
  async function suspendOrder(serverResponse) {
    const { api } = await reconnectWithResponse(
      reply(403, '<html>', { 'x-tillbook-request-id': false }),
    );
    await screen.findByText('1 waiting to sync');
    api.on('GET /orders/:id', serverResponse);
    await press('View');
    await press('Set aside');
  }

  async function openDiscardQuestion(serverResponse) {
    await suspendOrder(serverResponse);
    await press('Discard');
  }

  test('shows its number if the server has it', async () => {
    const number = 'ORD-2026-00077';

    await suspendOrder(({ params }) => buildOrder({ id: params.id, number }));

    expect(
      await screen.findByText(
        `Head office received this as ${number}. Don't enter it again.`,
      ),
    ).toBeOnTheScreen();
  });

  test('can be set aside and discarded', async () => {
    await openDiscardQuestion(reply(404, { code: 'not_found' }));
    await screen.findByText(/^Head office hasn't received it/);

    await press('Discard');

    await expectEverythingSent();
  });

  test('is not to be entered again if the server has it', async () => {
    await openDiscardQuestion(({ params }) => buildOrder({ id: params.id }));

    expect(
      await screen.findByText(/^Head office already has this order/),
    ).toBeOnTheScreen();
  });
});

describe('a changed price', () => {
  const PRICE_CHANGED = reply(422, {
    code: 'price_changed',
    priceChanges: [
      {
        productId: product.id,
        productName: product.name,
        previousPrice: 250.5,
        currentPrice: 260,
      },
    ],
  });

  test('shows the old and the new amounts', async () => {
    await openRefusedOrder(PRICE_CHANGED);

    expect(
      screen.getByLabelText('Price of Zinc sulphate: was ₹250.50, now ₹260.00'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Order subtotal: was ₹2,505.00, now ₹2,600.00'),
    ).toBeOnTheScreen();
  });

  test('is accepted with one tap', async () => {
    await openRefusedOrder(PRICE_CHANGED);

    await press('Accept and submit');

    await expectEverythingSent();
  });
});

test('a disabled user can share what was unsent', async () => {
  const { services } = await reconnectWithResponse(
    reply(401, { code: 'account_disabled' }),
  );
  await screen.findByText('1 unsent entry is safe on this phone.');

  await press('View');
  await press('Share');

  expect(services.sharing.sharedTexts).toEqual([
    expect.stringContaining(
      'New order: Green Valley Agro\nZinc sulphate: 10 kg × ₹250.50\nTotal ₹2,505.00',
    ),
  ]);
});

test('an outdated app asks for an update, and the update sends its queue', async () => {
  const phone = await reconnectWithResponse(
    reply(426, { code: 'update_required' }),
  );
  await screen.findByRole('header', { name: 'Update Tillbook' });
  phone.api.on('POST /orders', acceptOrder);

  await phone.restart();

  await press('Open profile');
  expect(
    await screen.findByRole('button', { name: 'Sync: Everything is sent' }),
  ).toBeOnTheScreen();
  expect(phone.api.getRequests('POST /orders')).toHaveLength(2);
});
