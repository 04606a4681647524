import { screen } from '@testing-library/react-native';

import { reply } from '../../../../test/createFakeApi';
import {
  buildDashboard,
  buildOrder,
  buildPage,
  buildUser,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { openTab } from '../../../../test/userActions';

export const TRANSITION = 'POST /orders/:id/transition';

/** A submitted order that an admin may decide. A lower `rank` was submitted earlier. */
export function buildPendingOrder(rank, overrides) {
  return buildOrder({
    number: `ORD-2026-0000${rank}`,
    dealerName: `Dealer ${rank}`,
    submittedAt: `2026-03-0${rank}T05:00:00Z`,
    allowedActions: ['approve', 'reject'],
    approvalHints: { overCreditLimitAmount: 0 },
    ...overrides,
  });
}

/** Opens the inbox on a fake API whose `orders` follow the transitions that it receives. */
export async function openInbox(orders, routes) {
  const ordersById = new Map(orders.map(order => [order.id, order]));
  const listPending = () =>
    [...ordersById.values()].filter(order => order.status === 'submitted');

  function changeOrder(id, changes) {
    const order = ordersById.get(id);
    ordersById.set(id, { ...order, ...changes, version: order.version + 1 });
    return ordersById.get(id);
  }

  function transitionOrder({ params: { id }, body }) {
    if (body.version !== ordersById.get(id).version) {
      return reply(409, { code: 'stale_record' });
    }
    return changeOrder(id, {
      status: body.to,
      rejectionReason: body.reason ?? null,
      allowedActions: [],
    });
  }

  const phone = await renderApp({
    signedInAs: buildUser({ role: 'admin' }),
    routes: {
      'GET /dashboard': () =>
        buildDashboard({
          orders: [{ status: 'submitted', count: listPending().length }],
        }),
      'GET /approvals': ({ query: { entityType = 'order' } }) =>
        buildPage(
          entityType === 'order'
            ? listPending().map(order => ({ entityType, order }))
            : [],
        ),
      'GET /orders': () => buildPage([...ordersById.values()]),
      'GET /orders/:id': ({ params }) => ordersById.get(params.id),
      [TRANSITION]: transitionOrder,
      ...routes,
    },
  });
  await openTab('Approvals');
  await screen.findByRole('header', { name: 'Approvals' });
  return Object.assign(phone, { changeOrder });
}

export function listDecidedIds(api) {
  return api.getRequests(TRANSITION).map(({ path }) => path.split('/')[2]);
}
