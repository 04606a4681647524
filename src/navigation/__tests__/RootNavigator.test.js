import { act, screen } from '@testing-library/react-native';

import { buildOrder, buildPage, buildUser } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { openOrder } from '../../../test/userActions';

test('a user who is moved to another dealer starts again at Home', async () => {
  const user = buildUser({ role: 'dealer', dealerId: 'first-dealer' });
  const order = buildOrder();
  const { api, services } = await renderApp({
    signedInAs: user,
    routes: { 'GET /orders': buildPage([order]), 'GET /orders/:id': order },
  });
  await openOrder(order.number);
  api.on('GET /me', { ...user, dealerId: 'second-dealer' });

  await act(async () => services.WebSocket.instances.at(-1).emitClose(4401));

  expect(
    await screen.findByRole('tab', { name: /^Home/, selected: true }),
  ).toBeOnTheScreen();
});
