import { screen } from '@testing-library/react-native';
import {
  addProducts,
  chooseDealer,
  fillField,
  openNewOrderForm,
  openTab,
  press,
} from '../../test/userActions';
import { startCompany } from '../support/company';
import { startServer } from '../support/server';
import { launchApp } from './launchApp';

async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(label, text);
  }
}

/** An empty list shows its create button twice. */
async function pressFirst(user, name) {
  const [button] = await screen.findAllByRole('button', { name });
  await user.press(button);
}

async function addFromMore(user, { listName, noun, fields }) {
  await press(listName);
  await pressFirst(user, `New ${noun}`);
  await fillFields(fields);
  await press(`Add ${noun}`);
  await screen.findByRole('header', { name: listName });
  await press('Back');
}

test('an admin takes an empty installation to a rep who submits an order', async () => {
  const server = await startServer();
  const adminPhone = await launchApp(server);

  await fillFields({
    'Company name': 'Sahyadri Agro',
    'Your name': 'Meera Kulkarni',
    Email: 'meera@example.com',
    Password: 'a-long-password',
  });
  await press('Create company');
  await screen.findByText('Get started · 0 of 3 done');

  await openTab('More');
  await addFromMore(adminPhone.user, {
    listName: 'Products',
    noun: 'product',
    fields: { 'Product name': 'Urea', Price: '1,250.50' },
  });
  await addFromMore(adminPhone.user, {
    listName: 'Dealers',
    noun: 'dealer',
    fields: { 'Dealer name': 'Green Valley Agro', Region: 'Nashik' },
  });
  await addFromMore(adminPhone.user, {
    listName: 'Vehicles',
    noun: 'vehicle',
    fields: {
      Registration: 'MH 15 AB 1234',
      Model: 'Bolero',
      Odometer: '42,000',
    },
  });

  await press('Users');
  await press('New user');
  await fillFields({ 'Full name': 'Asha Rao', Email: 'asha@example.com' });
  await press('Vehicle (optional)');
  await press('MH 15 AB 1234', 'radio');
  await press('Create and invite');
  await press('Share code');
  await press(/^Dealers \(0\)/);
  await press('Green Valley Agro', 'checkbox');
  await screen.findByRole('checkbox', { checked: true });
  const [, inviteCode] = /Code: (\S+)/.exec(
    adminPhone.services.sharing.sharedTexts[0],
  );
  await adminPhone.close();

  await launchApp(server);
  await press('I have an invite code');
  await fillFields({
    Email: 'asha@example.com',
    'Invite code': inviteCode,
    'New password': 'her-own-password',
  });
  await press('Join and sign in');
  await press('Open profile');
  expect(await screen.findByText('Bolero · 42,000 km')).toBeOnTheScreen();
  await press('Back');
  await openNewOrderForm();
  await chooseDealer('Green Valley Agro');
  await addProducts('Urea');
  await press('Submit order');

  expect(
    await screen.findByRole('header', { name: /^ORD-\d{4}-00001$/ }),
  ).toBeOnTheScreen();
});

test('a duplicate email gets its message at the field', async () => {
  const company = await startCompany();
  await launchApp(company.server, { signedInAs: company.superadmin });
  await openTab('More');
  await press('Users');
  await press('New user');
  await fillFields({
    'Full name': 'Asha Rao',
    Email: company.superadmin.email.toUpperCase(),
  });

  await press('Create and invite');

  expect(
    await screen.findByText('Another user has this email'),
  ).toBeOnTheScreen();
});

test('a duplicate registration gets its message at the field', async () => {
  const company = await startCompany();
  await company.superadmin.api.post('/vehicles', {
    registration: 'MH 15 AB 1234',
    model: 'Bolero',
  });
  const { user } = await launchApp(company.server, {
    signedInAs: company.superadmin,
  });
  await openTab('More');
  await press('Vehicles');
  await pressFirst(user, 'New vehicle');
  await fillFields({
    Registration: 'mh15-ab-1234',
    Model: 'Ace',
    Odometer: '0',
  });

  await press('Add vehicle');

  expect(
    await screen.findByText('Another vehicle has this registration'),
  ).toBeOnTheScreen();
});

test("an admin removes a rep's vehicle", async () => {
  const company = await startCompany();
  const vehicle = await company.superadmin.api.post('/vehicles', {
    registration: 'MH 15 AB 1234',
    model: 'Bolero',
  });
  const rep = await company.createUser({
    name: 'Asha Rao',
    role: 'rep',
    vehicleId: vehicle.id,
  });
  await launchApp(company.server, { signedInAs: company.superadmin });
  await openTab('More');
  await press('Users');
  await press(/^Asha Rao/);
  await press('Edit user');
  await press('Vehicle (optional)');
  await press('Unassign vehicle');

  await press('Save changes');

  expect(await screen.findByText('No vehicle assigned')).toBeOnTheScreen();
  expect((await rep.api.get('/me')).vehicleId).toBeNull();
});

test('a changed password signs the user in', async () => {
  const company = await startCompany();
  const rep = await company.createUser({ name: 'Asha Rao', role: 'rep' });
  const phone = await launchApp(company.server, { signedInAs: rep });
  await press('Open profile');
  await press('Change password');
  await fillFields({
    'Current password': rep.password,
    'New password': 'another-password',
  });
  await press('Save password');
  await screen.findByText('Password changed');
  await phone.close();

  await launchApp(company.server, {
    signedInAs: { ...rep, password: 'another-password' },
  });

  expect(await screen.findByText('Hi, Asha')).toBeOnTheScreen();
});
