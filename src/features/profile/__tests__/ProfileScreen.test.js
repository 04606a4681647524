import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reply } from '../../../../test/createFakeApi';
import {
  buildDealer,
  buildPage,
  buildUser,
  buildVehicle,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import {
  chooseDealer,
  fillField,
  openNewOrderForm,
  press,
} from '../../../../test/userActions';

async function renderProfile({ signedInAs = buildUser(), routes } = {}) {
  const phone = await renderApp({ signedInAs, routes });
  await press('Open profile');
  return phone;
}

test("shows the user's role and company", async () => {
  await renderProfile();

  expect(await screen.findByText('Sahyadri Agro Inputs')).toBeOnTheScreen();
  expect(screen.getByText('Sales representative')).toBeOnTheScreen();
});

test('keeps the chosen theme after a restart', async () => {
  const phone = await renderProfile();
  await press('Theme: Same as phone');
  await press('Dark', 'radio');

  await phone.restart();

  expect(await screen.findByText('Hi, Asha')).toHaveStyle({ color: '#F1F4F8' });
});

test('returns to sign-in after a confirmed sign-out', async () => {
  await renderProfile();
  await press('Sign out');
  await screen.findByText('Sign out?');

  await press('Sign out');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

test('stays signed in when the sign-out is cancelled', async () => {
  const { api } = await renderProfile();
  await press('Sign out');

  await press('Cancel');

  expect(await screen.findByText('asha@example.com')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/logout')).toHaveLength(0);
});

test('warns about unsent entries before signing out', async () => {
  const phone = await renderApp({
    signedInAs: buildUser(),
    routes: { 'GET /dealers': buildPage([buildDealer()]) },
  });
  await openNewOrderForm();
  await chooseDealer('Green Valley Agro');
  await phone.setOnline(false);
  await press('Save draft');
  await screen.findAllByText('Waiting to sync');
  await phone.restart();
  await press('Open profile');

  await press('Sign out');

  expect(
    await screen.findByText(/1 entry hasn't been sent yet/),
  ).toBeOnTheScreen();
});

test("shows a rep's vehicle with its reading", async () => {
  await renderProfile({ signedInAs: buildUser({ vehicle: buildVehicle() }) });

  expect(
    await screen.findByText('Mahindra Bolero · 42,000 km'),
  ).toBeOnTheScreen();
});

test('turns the email digest off', async () => {
  const user = buildUser();
  const { api } = await renderProfile({
    signedInAs: user,
    routes: { 'PATCH /me': user },
  });

  fireEvent(await screen.findByLabelText('Email digest'), 'valueChange', false);

  await waitFor(() =>
    expect(api.getRequests('PATCH /me')).toMatchObject([
      { body: { isDigestEnabled: false } },
    ]),
  );
});

test('puts the digest switch back when the change fails', async () => {
  await renderProfile({
    routes: { 'PATCH /me': reply(503, { code: 'unavailable' }) },
  });

  fireEvent(await screen.findByLabelText('Email digest'), 'valueChange', false);

  await screen.findByText(/The server is busy/);
  expect(screen.getByLabelText('Email digest')).toHaveProp('value', true);
});

test('explains a wrong current password', async () => {
  const fieldErrors = [{ field: 'currentPassword', code: 'incorrect' }];
  await renderProfile({
    routes: {
      'PUT /me/password': reply(422, {
        code: 'validation_failed',
        fieldErrors,
      }),
    },
  });
  await press('Change password');
  await fillField('Current password', 'wrong-password');
  await fillField('New password', 'a-long-password');

  await press('Save password');

  expect(
    await screen.findByText('This is not your current password'),
  ).toBeOnTheScreen();
});
