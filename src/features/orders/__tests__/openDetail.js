import { buildPage, buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { openOrder } from '../../../../test/userActions';

/** Signs in with `role`, and opens `order`, the only one in the list. */
export async function openDetail(order, role = 'rep') {
  const phone = await renderApp({
    signedInAs: buildUser({ role }),
    routes: { 'GET /orders': buildPage([order]), 'GET /orders/:id': order },
  });
  await openOrder('9 Mar');
  return phone;
}
