import { fireEvent, screen } from '@testing-library/react-native';
import { reply } from '../../../../test/createFakeApi';
import { buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

async function renderCompletedSetupForm({ password = 'long-password' } = {}) {
  const superadmin = buildUser({ role: 'superadmin', name: 'Meera Joshi' });
  const phone = await renderApp({
    routes: {
      'GET /auth/setup': { isSetupRequired: true },
      'POST /auth/setup': reply(201, { token: 'test-token', user: superadmin }),
      'GET /me': superadmin,
    },
  });
  fireEvent.changeText(
    await screen.findByLabelText('Company name'),
    'Sahyadri Agro ',
  );
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Meera Joshi');
  fireEvent.changeText(screen.getByLabelText('Email'), 'meera@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  return phone;
}

function pressCreate(user) {
  return user.press(screen.getByRole('button', { name: 'Create company' }));
}

test('creates the company with the default currency and time zone', async () => {
  const { api, user } = await renderCompletedSetupForm();

  await pressCreate(user);

  await screen.findByText('Hi, Meera');
  expect(api.getRequests('POST /auth/setup')[0].body).toEqual({
    companyName: 'Sahyadri Agro',
    currency: 'INR',
    timeZone: 'Asia/Kolkata',
    name: 'Meera Joshi',
    email: 'meera@example.com',
    password: 'long-password',
  });
});

test('sends the currency chosen in the sheet', async () => {
  const { api, user } = await renderCompletedSetupForm();
  await user.press(screen.getByRole('button', { name: 'Currency' }));
  await user.press(
    await screen.findByRole('radio', { name: /Kenyan shilling/ }),
  );

  await pressCreate(user);

  await screen.findByText('Hi, Meera');
  expect(api.getRequests('POST /auth/setup')[0].body.currency).toBe('KES');
});

test.each([
  ['7 characters', '1234567', 'Use at least 8 characters'],
  ['25 characters and 75 bytes', 'क'.repeat(25), 'This password is too long'],
])(
  'refuses a password of %s',
  async (_description, password, expectedMessage) => {
    const { user } = await renderCompletedSetupForm({ password });

    await pressCreate(user);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('moves to sign-in when another phone completed the setup first', async () => {
  const { api, user } = await renderCompletedSetupForm();
  api.on('POST /auth/setup', reply(409, { code: 'already_exists' }));
  api.on('GET /auth/setup', { isSetupRequired: false });

  await pressCreate(user);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});
