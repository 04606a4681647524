import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildOrder, buildUser } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { press } from '../../../test/userActions';

function launchWithUrl(url, routes) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  return renderApp({ signedInAs: buildUser(), routes });
}

test('a link opens its order once the user has signed in', async () => {
  const order = buildOrder({ number: 'ORD-2026-00042' });

  await launchWithUrl(`tillbook://orders/${order.id}`, {
    'GET /orders/:id': order,
  });

  expect(
    await screen.findByRole('header', { name: 'ORD-2026-00042' }),
  ).toBeOnTheScreen();
});

test('a link without a valid ID leaves the user on Home', async () => {
  await launchWithUrl('tillbook://orders/../users');

  expect(await screen.findByText('Your work')).toBeOnTheScreen();
});

test('the launch link does not open again after the next sign-in', async () => {
  const order = buildOrder();
  const phone = await launchWithUrl(`tillbook://orders/${order.id}`, {
    'GET /orders/:id': order,
  });
  await press('Back');
  await press('Open profile');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');

  await phone.signIn(buildUser());

  expect(await screen.findByText('Your work')).toBeOnTheScreen();
  expect(phone.api.getRequests('GET /orders/:id')).toHaveLength(1);
});
