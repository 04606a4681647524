import { screen } from '@testing-library/react-native';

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

test('check 2: a dealer without the order permission has no create button', async () => {
  const company = await startCompany();
  const dealer = await company.createDealer();
  const dealerUser = await company.createUser({
    role: 'dealer',
    dealerId: dealer.id,
    canOrder: false,
  });
  await launchApp(company.server, { signedInAs: dealerUser });

  await openTab('Orders');

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New order' })).toBeNull();
});

test('check 3: 10 × 250.50 and 3 × 99.99 total 2,804.97, and submitting assigns a number', async () => {
  const company = await startCompany();
  await company.createDealer({ name: 'Green Valley Agro' });
  await company.createProduct({ name: 'Zinc sulphate', unitPrice: 250.5 });
  await company.createProduct({ name: 'Neem oil', unitPrice: 99.99 });
  const rep = await company.createUser({ role: 'rep' });
  await launchApp(company.server, { signedInAs: rep });

  await openNewOrderForm();
  await chooseDealer('Green Valley Agro');
  await addProducts('Zinc sulphate', 'Neem oil');
  await fillField('Quantity of Zinc sulphate', '10');
  await fillField('Quantity of Neem oil', '3');
  expect(screen.getByLabelText('Subtotal ₹2,804.97')).toBeOnTheScreen();
  await press('Submit order');

  expect(
    await screen.findByRole('header', { name: /^ORD-\d{4}-00001$/ }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Submitted, User/)).toBeOnTheScreen();
  const { items } = await rep.api.get('/orders');
  expect(items).toMatchObject([{ status: 'submitted', subtotal: 2804.97 }]);
});

test('check 4: a rejection needs a reason, which the rep then sees', async () => {
  const company = await startCompany();
  const rep = await company.createUser({ role: 'rep' });
  const admin = await company.createUser({ role: 'admin' });
  const order = await company.createOrder(rep);
  const adminPhone = await launchApp(company.server, { signedInAs: admin });
  await openOrder(order.number);

  await press('Reject');
  await press('Reject order');
  expect(await screen.findByText('Choose or type a reason')).toBeOnTheScreen();
  expect(await rep.api.get(`/orders/${order.id}`)).toMatchObject({
    status: 'submitted',
  });

  await fillField('Reason', 'Wrong shop');
  await press('Reject order');
  await screen.findByText('Reason for rejection');
  await adminPhone.close();
  await launchApp(company.server, { signedInAs: rep });
  await openOrder(order.number);

  expect(screen.getByRole('alert')).toHaveTextContent(/Wrong shop/);
  expect(await rep.api.get(`/orders/${order.id}`)).toMatchObject({
    status: 'rejected',
  });
});

test('check 5: an admin can neither approve nor reject their own order', async () => {
  const company = await startCompany();
  const admin = await company.createUser({ role: 'admin' });
  const order = await company.createOrder(admin);
  await launchApp(company.server, { signedInAs: admin });

  await openOrder(order.number);

  expect(screen.getByText(/another admin must decide/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Reject' })).toBeNull();
});

test('check 6: the factory sees only the approved order, and moves it into production', async () => {
  const company = await startCompany();
  const rep = await company.createUser({ role: 'rep' });
  const factory = await company.createUser({ role: 'factory' });
  const approvedOrder = await company.createOrder(rep, { status: 'approved' });
  const submittedOrder = await company.createOrder(rep);
  await launchApp(company.server, { signedInAs: factory });

  await openTab('Production');
  expect(await screen.findByRole('tab', { name: 'Approved 1' })).toBeSelected();
  await press(`Start production, ${approvedOrder.number}`);
  await press('Start production');

  expect(
    await screen.findByRole('tab', { name: 'In production 1' }),
  ).toBeOnTheScreen();
  expect(await rep.api.get(`/orders/${approvedOrder.id}`)).toMatchObject({
    status: 'in_production',
  });
  await openTab('Orders');
  await screen.findByText(new RegExp(approvedOrder.number));
  expect(screen.queryByText(new RegExp(submittedOrder.number))).toBeNull();
});
