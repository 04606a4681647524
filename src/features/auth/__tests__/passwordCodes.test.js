import { screen } from '@testing-library/react-native';
import { reply } from '../../../../test/createFakeApi';
import { buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { fillField, press } from '../../../../test/userActions';

const SESSION = { token: 'test-token', user: buildUser() };

async function submitInviteCode() {
  await fillField('Email', 'asha@example.com');
  await press('I have an invite code');
  await fillField('Invite code', ' K7QM-4XTD ');
  await fillField('New password', 'a-long-password');
  await press('Join and sign in');
}

test('an invite code signs in the email typed on the sign-in screen', async () => {
  const { api } = await renderApp({
    routes: { 'POST /auth/password': SESSION },
  });

  await submitInviteCode();

  await screen.findByText('Hi, Asha');
  expect(api.getRequests('POST /auth/password')[0].body).toEqual({
    email: 'asha@example.com',
    code: 'K7QM-4XTD',
    password: 'a-long-password',
  });
});

test('a refused code is explained at its field', async () => {
  await renderApp({
    routes: { 'POST /auth/password': reply(422, { code: 'invalid_code' }) },
  });

  await submitInviteCode();

  await screen.findByText(/^This code is wrong or has expired/);
  expect(screen.getByHintText(/^This code is wrong or has expired/)).toBe(
    screen.getByLabelText('Invite code'),
  );
});

test('a forgotten password is replaced with a mailed code', async () => {
  const { api } = await renderApp({
    routes: {
      'POST /auth/password-reset': reply(202),
      'POST /auth/password': SESSION,
    },
  });
  await press('Forgot password?');
  await fillField('Email', 'asha@example.com');
  await press('Email me a code');
  await fillField('Code from the email', 'K7QM-4XTD');
  await fillField('New password', 'a-long-password');

  await press('Save and sign in');

  expect(await screen.findByText('Hi, Asha')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/password-reset')[0].body).toEqual({
    email: 'asha@example.com',
  });
});

test('asking for a code offline says so', async () => {
  const phone = await renderApp();
  await press('Forgot password?');
  await fillField('Email', 'asha@example.com');
  await phone.setOnline(false);

  await press('Email me a code');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
