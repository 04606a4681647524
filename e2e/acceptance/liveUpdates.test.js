import { screen, waitFor } from '@testing-library/react-native';

import {
  chooseDealer,
  fillField,
  openNewForm,
  openOrder,
  openTab,
  press,
} from '../../test/userActions';
import { startCompany } from '../support/company';
import { createNodeServices } from './createNodeServices';
import { launchApp } from './launchApp';

/** Signs `user` in, and waits until the connection that carries the push token is ready. */
async function launchConnected(server, user) {
  const { WebSocket } = createNodeServices(server);
  let isReady = false;
  class ObservedWebSocket extends WebSocket {
    send(message) {
      if (JSON.parse(message).pushToken) {
        this.once('message', () => (isReady = true));
      }
      super.send(message);
    }
  }
  const phone = await launchApp(server, {
    signedInAs: user,
    services: { WebSocket: ObservedWebSocket },
  });
  await waitFor(() => expect(isReady).toBe(true));
  return phone;
}

test('a collection recorded on one phone appears on the admin’s without a refresh', async () => {
  const company = await startCompany();
  const rep = await company.createUser({ role: 'rep' });
  await company.createDealer({ name: 'Green Valley Agro' });
  const adminPhone = await launchConnected(company.server, company.superadmin);
  await openTab('Collections');
  await screen.findByText('No collections yet');

  await launchApp(company.server, { signedInAs: rep });
  await openNewForm('Collections', 'New collection');
  await chooseDealer('Green Valley Agro');
  await fillField('Amount', '5000');
  await press('Cash', 'radio');
  await press('Submit collection');

  const card = await adminPhone.screen.findByRole('button', {
    name: /^Green Valley Agro, COL-\d{4}-00001/,
  });
  expect(card).toHaveAccessibleName(/₹5,000, Pending/);
});

test('another admin’s decision clears the unread notification of a submission', async () => {
  const company = await startCompany();
  const rep = await company.createUser({ role: 'rep' });
  const admin = await company.createUser({ role: 'admin' });
  const order = await company.createOrder(rep);
  await launchConnected(company.server, admin);
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });

  await company.superadmin.api.post(`/orders/${order.id}/transition`, {
    to: 'approved',
  });

  expect(
    await screen.findByRole('button', { name: 'Notifications' }),
  ).toBeOnTheScreen();
});

test('a dealer’s new name reaches the orders of an open list', async () => {
  const company = await startCompany();
  const rep = await company.createUser({ role: 'rep' });
  const { dealerId, dealerName } = await company.createOrder(rep);
  await launchConnected(company.server, rep);
  await openTab('Orders');
  await screen.findByText(dealerName);

  await company.superadmin.api.patch(`/dealers/${dealerId}`, {
    name: 'Sunrise Seeds',
  });

  expect(await screen.findByText('Sunrise Seeds')).toBeOnTheScreen();
});

describe('when an admin rejects an order', () => {
  async function rejectOpenOrder() {
    const company = await startCompany();
    const rep = await company.createUser({ role: 'rep' });
    const order = await company.createOrder(rep);
    const phone = await launchConnected(company.server, rep);
    await openOrder(order.number);
    await company.superadmin.api.post(`/orders/${order.id}/transition`, {
      to: 'rejected',
      reason: 'Out of stock',
    });
    return phone;
  }

  test('the rep’s open detail follows', async () => {
    await rejectOpenOrder();

    expect(await screen.findByText('Reason for rejection')).toBeOnTheScreen();
  });

  test('the rep gets a banner and an unread notification', async () => {
    const { services } = await rejectOpenOrder();

    await press('Back');
    await openTab('Home');

    expect(
      await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
    ).toBeOnTheScreen();
    expect(services.push.shownNotifications).toMatchObject([
      { title: 'Order rejected' },
    ]);
  });
});
