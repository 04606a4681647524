import { screen, waitFor } from '@testing-library/react-native';

import {
  addProducts,
  chooseDealer,
  fillField,
  openNewOrderForm,
  openOrder,
  openTab,
  press,
} from '../../test/userActions';
import { startCompany } from '../support/company';
import { launchApp } from './launchApp';

let company;
let rep;
let dealer;

beforeEach(async () => {
  company = await startCompany();
  rep = await company.createUser({ role: 'rep' });
  dealer = await company.createDealer({
    name: 'Green Valley Agro',
    repId: rep.id,
  });
  await company.createProduct({ name: 'Zinc sulphate', unitPrice: 250.5 });
});

/** Signs in, waits on Home until the working set is stored, and starts again offline. */
async function launchInAirplaneMode() {
  const phone = await launchApp(company.server, { signedInAs: rep });
  await waitFor(async () => {
    const updateTimes = await phone.services.storage.getItem(
      'cache:updateTimes:0',
    );
    for (const name of ['dashboard', 'dealers', 'products', 'order']) {
      expect(updateTimes).toContain(`"${name}"`);
    }
  });
  await phone.setOnline(false);
  await phone.restart();
  return phone;
}

async function fillOrderForm() {
  await openNewOrderForm();
  await chooseDealer('Green Valley Agro');
  await addProducts('Zinc sulphate');
  await fillField('Quantity of Zinc sulphate', '10');
}

test('check 12: a draft submitted offline waits to sync, then gets its number', async () => {
  const phone = await launchInAirplaneMode();
  await fillOrderForm();
  await press('Save draft');
  await press('Edit draft');
  await press('Submit order');
  await screen.findByRole('header', { name: 'New order' });
  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();

  await phone.setOnline(true);

  expect(
    await screen.findByRole('header', { name: /^ORD-\d{4}-00001$/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Waiting to sync')).toBeNull();
  expect((await rep.api.get('/orders')).items).toMatchObject([
    { status: 'submitted', subtotal: 2505 },
  ]);
});

test('an order that was never opened can be searched and read after an offline start', async () => {
  const order = await company.createOrder(rep, { dealer });
  await company.createOrder(rep);
  await launchInAirplaneMode();

  await openTab('Orders');
  await fillField('Search', 'green valley');

  expect(screen.getAllByRole('button', { name: /ORD-/ })).toHaveLength(1);
  await openOrder(order.number);
  expect(screen.getByText(order.lines[0].productName)).toBeOnTheScreen();
});

test('a half-filled form survives a restart', async () => {
  const phone = await launchInAirplaneMode();
  await fillOrderForm();

  await phone.restart();
  await openNewOrderForm();

  expect(screen.getByLabelText('Subtotal ₹2,505.00')).toBeOnTheScreen();
});
