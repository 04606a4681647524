import { fireEvent, screen } from '@testing-library/react-native';
import { reply, createTimeoutError } from '../../../../test/createFakeApi';
import { buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

async function submitCredentials(user, email = 'asha@example.com') {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'test-password');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('opens the home screen after valid credentials', async () => {
  const { user } = await renderApp();

  await submitCredentials(user);

  expect(await screen.findByText('Hi, Asha')).toBeOnTheScreen();
});

test('trims the space that a keyboard adds after the email', async () => {
  const { api, user } = await renderApp();

  await submitCredentials(user, 'asha@example.com ');

  await screen.findByText('Hi, Asha');
  expect(api.getRequests('POST /auth/login')[0].body.email).toBe(
    'asha@example.com',
  );
});

test('shows an error at each empty field and sends nothing', async () => {
  const { api, user } = await renderApp();

  await user.press(await screen.findByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Enter an email address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/login')).toHaveLength(0);
});

test.each([
  [401, 'invalid_credentials', 'Wrong email or password.'],
  [401, 'account_disabled', 'This account is disabled. Contact your admin.'],
  [429, 'too_many_attempts', 'Too many attempts. Try again in a few minutes.'],
])('explains a %i %s response', async (status, code, expectedMessage) => {
  const { user } = await renderApp({
    routes: { 'POST /auth/login': reply(status, { code }) },
  });

  await submitCredentials(user);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('signs in on a retry after a timeout, with the input kept', async () => {
  const { api, user } = await renderApp({
    routes: { 'POST /auth/login': createTimeoutError() },
  });
  await submitCredentials(user);
  await screen.findByText(/taking too long/);
  api.on('POST /auth/login', { token: 'test-token', user: buildUser() });

  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Hi, Asha')).toBeOnTheScreen();
});

test('ignores the return key while a sign-in is in progress', async () => {
  const { api, user } = await renderApp({
    routes: { 'POST /auth/login': () => new Promise(() => {}) },
  });
  await submitCredentials(user);

  await user.type(screen.getByLabelText('Password'), 'x', {
    submitEditing: true,
  });

  expect(api.getRequests('POST /auth/login')).toHaveLength(1);
});

test('reveals the password on request', async () => {
  const { user } = await renderApp();

  await user.press(
    await screen.findByRole('button', { name: 'Show characters' }),
  );

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('says why the user was signed out after the session expires', async () => {
  const phone = await renderApp({ signedInAs: buildUser() });
  phone.api.on('GET /me', reply(401, { code: 'unauthenticated' }));

  await phone.restart();

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
