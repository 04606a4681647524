import { screen, waitFor } from '@testing-library/react-native';

import {
  chooseWorkDone,
  fillField,
  openNewForm,
  openTab,
  press,
  takeReceiptPhoto,
} from '../../test/userActions';
import { startCompany } from '../support/company';
import { launchApp } from './launchApp';

/** Opens a vehicle maintenance expense of a rep whose vehicle reads 42,000 km. */
async function openMaintenanceForm() {
  const company = await startCompany();
  const rep = await company.createUser({ role: 'rep' });
  const vehicle = await company.superadmin.api.post('/vehicles', {
    registration: 'MH 15 AB 1234',
    model: 'Mahindra Bolero',
    assignedUserId: rep.id,
    lastOdometerKm: 42000,
  });
  const phone = await launchApp(company.server, { signedInAs: rep });
  await openNewForm('Expenses', 'New expense');
  await press('Vehicle maintenance', 'radio');
  await fillField('Amount', '3450');
  return { company, rep, vehicle, phone };
}

async function listExpenses(user) {
  return (await user.api.get('/expenses')).items;
}

test('check 8: vehicle maintenance without a subcategory is blocked', async () => {
  const { rep } = await openMaintenanceForm();
  await fillField('Odometer', '42300');

  await press('Submit expense');

  expect(
    await screen.findByText('Choose at least one kind of work'),
  ).toBeOnTheScreen();
  expect(await listExpenses(rep)).toEqual([]);
});

test('check 9: 41,500 km is blocked, and 42,300 km reaches the vehicle on approval', async () => {
  const { company, rep, phone } = await openMaintenanceForm();
  await chooseWorkDone('Engine oil', 'Tyre');

  await fillField('Odometer', '41,500');
  await press('Submit expense');
  expect(
    await screen.findByText('Enter 42,000 km or more, the last reading'),
  ).toBeOnTheScreen();
  expect(await listExpenses(rep)).toEqual([]);

  await fillField('Odometer', '42,300');
  await press('Submit expense');
  await screen.findByText('Expense submitted');
  await phone.close();

  const admin = await company.createUser({ role: 'admin' });
  await launchApp(company.server, { signedInAs: admin });
  await openTab('More');
  await press(/^Expenses/);
  await press(/^Engine oil, tyre/);
  await press('Approve');
  await screen.findByText('Expense approved');
  await press('Back');
  await press('Back');
  await press(/^Vehicles/);
  expect(await screen.findByText(/42,300 km/)).toBeOnTheScreen();
});

test('an expense queued for a vehicle that was then replaced is submitted for the new one after review', async () => {
  const { company, rep, vehicle, phone } = await openMaintenanceForm();
  const { api } = company.superadmin;
  await chooseWorkDone('Service');
  await fillField('Odometer', '42300');
  await phone.setOnline(false);
  await press('Submit expense');
  await screen.findByText('Details');
  await api.patch(`/vehicles/${vehicle.id}`, { assignedUserId: null });
  const newVehicle = await api.post('/vehicles', {
    registration: 'MH 15 ZZ 9999',
    model: 'Tata Ace',
    assignedUserId: rep.id,
    lastOdometerKm: 1000,
  });

  await phone.setOnline(true);
  await screen.findByText(/^Your vehicle has changed/);
  await press(/^Edit/);
  await screen.findByText(/^This was written for another vehicle/);
  await fillField('Odometer', '1200');
  await press('Submit expense');

  await screen.findByText('Expense submitted');
  expect(await listExpenses(rep)).toMatchObject([
    { vehicleId: newVehicle.id, odometerKm: 1200, status: 'submitted' },
  ]);
});

test("a draft's receipt is replaced by the form that submits it", async () => {
  const company = await startCompany();
  const rep = await company.createUser({ role: 'rep' });
  await launchApp(company.server, { signedInAs: rep });
  const getReceiptUrl = async () => (await listExpenses(rep))[0].receiptUrl;
  await openNewForm('Expenses', 'New expense');
  await press('Food', 'radio');
  await fillField('Amount', '180');
  await takeReceiptPhoto();
  await press('Save draft');
  await waitFor(async () => expect(await getReceiptUrl()).not.toBeNull());
  const firstReceiptUrl = await getReceiptUrl();

  await press('Edit draft');
  await screen.findByRole('header', { name: 'Edit expense' });
  await press('Replace photo');
  await press('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await press('Submit expense');

  await waitFor(async () =>
    expect(await listExpenses(rep)).toMatchObject([
      {
        status: 'submitted',
        receiptUrl: expect.not.stringContaining(firstReceiptUrl),
      },
    ]),
  );
});

test("a receipt queued offline reaches the admin after the picker's file is gone", async () => {
  const company = await startCompany();
  const rep = await company.createUser({ role: 'rep' });
  const phone = await launchApp(company.server, { signedInAs: rep });
  await openNewForm('Expenses', 'New expense');
  await phone.setOnline(false);
  await press('Food', 'radio');
  await fillField('Amount', '180');
  await takeReceiptPhoto();
  await press('Submit expense');
  await screen.findByText('Waiting to upload');
  phone.services.fileStorage.removeTemporaryFiles();

  await phone.setOnline(true);
  await waitFor(async () =>
    expect(await listExpenses(rep)).toMatchObject([
      { receiptUrl: expect.any(String) },
    ]),
  );
  await phone.close();

  await launchApp(company.server, { signedInAs: company.superadmin });
  await openTab('Approvals');
  await press(/^Food/);
  await press('View receipt');
  expect(await screen.findByLabelText('Receipt photo')).toBeOnTheScreen();
});
