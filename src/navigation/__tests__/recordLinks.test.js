import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildOrder, buildUser } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';

function launchWithUrl(url, routes) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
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
