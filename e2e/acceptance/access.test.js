import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, press } from '../../test/userActions';
import { startCompany } from '../support/company';
import { launchApp } from './launchApp';

// Only the stand-in prints mail, and a Redis shared with other servers would let one of them send it.
const MAIL_STAND_IN_ENV = { SMTP_HOST: '', REDIS_URL: '' };

function waitForResetCode(server) {
  return waitFor(
    () => /reset your Tillbook password.*\s+(\S+)/.exec(server.getLog())[1],
  );
}

test('a mailed code replaces a forgotten password', async () => {
  const { server, superadmin } = await startCompany({ env: MAIL_STAND_IN_ENV });
  await launchApp(server);
  await fillField('Email', superadmin.email);
  await press('Forgot password?');
  await press('Email me a code');

  await fillField('Code from the email', await waitForResetCode(server));
  await fillField('New password', 'another-password');
  await press('Save and sign in');

  expect(await screen.findByText('Hi, Meera')).toBeOnTheScreen();
});

test('a disabled user is signed out of the open app', async () => {
  const company = await startCompany();
  const rep = await company.createUser({ role: 'rep' });
  await launchApp(company.server, { signedInAs: rep });
  await screen.findByText('Your work');

  await company.superadmin.api.patch(`/users/${rep.id}`, { active: false });

  expect(
    await screen.findByText('This account is disabled. Contact your admin.'),
  ).toBeOnTheScreen();
});

test('a new order permission reaches the open app', async () => {
  const company = await startCompany();
  const dealer = await company.createDealer();
  const user = await company.createUser({
    role: 'dealer',
    dealerId: dealer.id,
  });
  await launchApp(company.server, { signedInAs: user });
  await openTab('Orders');
  await screen.findByText('No orders yet');

  await company.superadmin.api.patch(`/users/${user.id}`, { canOrder: true });

  expect(
    await screen.findAllByRole('button', { name: 'New order' }),
  ).not.toHaveLength(0);
});

test('a new role replaces the tabs of the open app', async () => {
  const company = await startCompany();
  const rep = await company.createUser({ role: 'rep' });
  await launchApp(company.server, { signedInAs: rep });
  await screen.findByRole('tab', { name: 'Expenses' });

  await company.superadmin.api.patch(`/users/${rep.id}`, { role: 'factory' });

  expect(
    await screen.findByRole('tab', { name: /^Production/ }),
  ).toBeOnTheScreen();
});

test('an app below the minimum version asks to be updated', async () => {
  const { server } = await startCompany({ env: { MIN_APP_VERSION: '1.2.0' } });

  await launchApp(server, { services: { appVersion: '1.1.9' } });

  expect(await screen.findByText('Update Tillbook')).toBeOnTheScreen();
});
