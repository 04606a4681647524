import { screen, waitFor } from '@testing-library/react-native';

import {
  addProducts,
  chooseDealer,
  fillField,
  openNewForm,
  openNewOrderForm,
  openTab,
  press,
} from '../../test/userActions';
import { startCompany } from '../support/company';
import { launchApp } from './launchApp';

test('check 7: a dealer sees a collection of 5,000 as Pending, then as Confirmed', async () => {
  const company = await startCompany();
  const dealer = await company.createDealer();
  const admin = await company.createUser({ role: 'admin' });
  const dealerUser = await company.createUser({
    role: 'dealer',
    dealerId: dealer.id,
    canCollect: true,
  });
  const dealerPhone = await launchApp(company.server, {
    signedInAs: dealerUser,
  });

  await openNewForm('Payments', 'New payment');
  await fillField('Amount', '5,000');
  await press('Cash', 'radio');
  await press('Submit payment');
  await screen.findByRole('header', { name: /^COL-\d{4}-00001$/ });
  await press('Back');
  expect(await screen.findByLabelText(/₹5,000, Pending/)).toBeOnTheScreen();
  await dealerPhone.close();

  const adminPhone = await launchApp(company.server, { signedInAs: admin });
  await openTab('Collections');
  await press(/₹5,000, Pending/);
  await press('Confirm');
  await screen.findByLabelText(`Confirmed, ${admin.name}`, { exact: false });
  await adminPhone.close();

  await dealerPhone.restart();
  await openTab('Payments');
  expect(await screen.findByLabelText(/₹5,000, Confirmed/)).toBeOnTheScreen();
});

test('a collection linked to a queued order gets its number after reconnecting', async () => {
  const company = await startCompany();
  const dealer = await company.createDealer();
  const product = await company.createProduct();
  const rep = await company.createUser({ role: 'rep' });
  const phone = await launchApp(company.server, { signedInAs: rep });
  await openNewOrderForm();
  await chooseDealer(dealer.name);
  await addProducts(product.name);
  await phone.setOnline(false);
  await press('Submit order');
  await screen.findByText('Items (1)');
  await press('Back');

  await openNewForm('Collections', 'New collection');
  await chooseDealer(dealer.name);
  await fillField('Amount', '100');
  await press('Cash', 'radio');
  await press('Link an order');
  await press(/New order.*Waiting to sync/);
  await screen.findByRole('button', { name: 'Unlink order' });
  await press('Submit collection');
  await screen.findByText('For order');
  await phone.setOnline(true);

  await waitFor(async () => {
    const { items } = await rep.api.get('/collections');
    expect(items).toMatchObject([
      { amount: 100, orderNumber: expect.stringMatching(/^ORD-\d{4}-00001$/) },
    ]);
  });
  expect(await screen.findByText(/^ORD-\d{4}-00001$/)).toBeOnTheScreen();
});

test('an edited, rejected collection returns to pending under its number', async () => {
  const company = await startCompany();
  const rep = await company.createUser({ role: 'rep' });
  const { id, number } = await rep.api.post('/collections', {
    dealerId: (await company.createDealer()).id,
    amount: 5000,
    mode: 'cash',
    collectedOn: '2026-04-01',
  });
  await company.superadmin.api.post(`/collections/${id}/transition`, {
    to: 'rejected',
    reason: "Amount doesn't match",
  });
  await launchApp(company.server, { signedInAs: rep });

  await openTab('Collections');
  await press(/Rejected, Amount doesn't match/);
  await press('Edit and resubmit');
  await fillField('Amount', '4,500');
  await press('Resubmit collection');

  await screen.findByText('Collection submitted');
  expect(await rep.api.get(`/collections/${id}`)).toMatchObject({
    number,
    status: 'pending',
    amount: 4500,
    collectedOn: '2026-04-01',
  });
});
