import { screen } from '@testing-library/react-native';

import { openOrder, press } from '../../test/userActions';
import { startCompany } from '../support/company';
import { launchApp } from './launchApp';

const PRICE_CHANGE_LABEL = 'Price of Zinc sulphate: was ₹250.50, now ₹260.00';

/** Opens a rep's draft of 10 × ₹250.50, then raises the price to ₹260. */
async function openOutdatedDraft() {
  const company = await startCompany();
  const rep = await company.createUser({ role: 'rep' });
  const product = await company.createProduct({
    name: 'Zinc sulphate',
    unitPrice: 250.5,
  });
  const draft = await company.createOrder(rep, {
    lines: [{ product, qty: 10 }],
    status: 'draft',
  });
  const phone = await launchApp(company.server, { signedInAs: rep });
  await openOrder(draft.dealerName);
  await company.superadmin.api.patch(`/products/${product.id}`, {
    unitPrice: 260,
  });
  return { phone, getOrder: () => rep.api.get(`/orders/${draft.id}`) };
}

async function acceptPriceChange() {
  await screen.findByLabelText(PRICE_CHANGE_LABEL);
  await press('Accept and submit');
  await screen.findByText('Order submitted');
}

const expectedOrder = { status: 'submitted', subtotal: 2600 };

test('a draft submitted from its form takes the new price once accepted', async () => {
  const { getOrder } = await openOutdatedDraft();
  await press('Edit draft');
  await screen.findByRole('header', { name: 'Edit order' });
  await press('Submit order');

  await acceptPriceChange();

  expect(await getOrder()).toMatchObject(expectedOrder);
});

test('a draft submitted from its detail takes the new price once accepted', async () => {
  const { getOrder } = await openOutdatedDraft();
  await press('Submit order');

  await acceptPriceChange();

  expect(await getOrder()).toMatchObject(expectedOrder);
});

test('a queued order takes the new price once accepted on the sync screen', async () => {
  const { phone, getOrder } = await openOutdatedDraft();
  await phone.setOnline(false);
  await press('Submit order');
  await screen.findByText('Waiting to sync');
  await phone.setOnline(true);
  await press(/Review/);

  await acceptPriceChange();

  expect(await getOrder()).toMatchObject(expectedOrder);
});
