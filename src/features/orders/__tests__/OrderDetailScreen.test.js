import { screen, waitFor } from '@testing-library/react-native';

import { reply } from '../../../../test/createFakeApi';
import {
  buildOrder,
  buildOrderLine,
  buildPage,
  buildUser,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { fillField, openTab, press } from '../../../../test/userActions';
import { openDetail } from './openDetail';

const TRANSITION = 'POST /orders/:id/transition';

test('a line shows its quantity, unit price and total', async () => {
  await openDetail(
    buildOrder({ lines: [buildOrderLine({ unit: 'bag', qty: 10 })] }),
  );

  expect(screen.getByText('10 bags × ₹250.50')).toBeOnTheScreen();
  expect(screen.getByText('₹2,505.00')).toBeOnTheScreen();
});

test('a factory manager sees quantities and no amount', async () => {
  const line = buildOrderLine({ unitPrice: undefined, lineTotal: undefined });
  await openDetail(
    buildOrder({ status: 'approved', lines: [line], subtotal: undefined }),
    'factory',
  );

  expect(screen.getByText('10 kg')).toBeOnTheScreen();
  expect(screen.queryByText(/₹/)).toBeNull();
});

test('an order that is gone says so', async () => {
  const order = buildOrder();
  await renderApp({
    signedInAs: buildUser(),
    routes: { 'GET /orders': buildPage([order]) },
  });
  await openTab('Orders');

  await press(/^Green Valley Agro/);

  expect(await screen.findByText('Order not found')).toBeOnTheScreen();
});

test('a draft is deleted after a confirmation', async () => {
  const { api } = await openDetail(
    buildOrder({
      status: 'draft',
      number: null,
      allowedActions: ['edit', 'delete', 'submit'],
    }),
  );
  api.on('DELETE /orders/:id', reply(204));
  api.on('GET /orders', buildPage());

  await press('Delete');
  await press('Delete order');

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  expect(api.getRequests('DELETE /orders/:id')).toHaveLength(1);
});

describe('submitting a draft from its detail', () => {
  const draft = buildOrder({
    status: 'draft',
    number: null,
    allowedActions: ['edit', 'delete', 'submit'],
  });

  test('sends the draft as it stands', async () => {
    const { api } = await openDetail(draft);
    api.on('PUT /orders/:id', buildOrder({ id: draft.id, version: 3 }));

    await press('Submit order');

    await screen.findByText('Awaiting approval');
    expect(api.getRequests('PUT /orders/:id')[0].body).toMatchObject({
      dealerId: draft.dealerId,
      lines: [{ qty: 10, unitPrice: 250.5 }],
      shouldSubmit: true,
    });
  });

  test('waits to sync while offline', async () => {
    const phone = await openDetail(draft);
    await phone.setOnline(false);

    await press('Submit order');

    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  });

  test('opens the form with the reason for a refusal', async () => {
    const { api } = await openDetail(draft);
    const fieldErrors = [{ field: 'lines.0.productId', code: 'inactive' }];
    api.on(
      'PUT /orders/:id',
      reply(422, { code: 'validation_failed', fieldErrors }),
    );

    await press('Submit order');

    await screen.findByRole('header', { name: 'Edit order' });
    expect(
      screen.getByText('This product has been deactivated'),
    ).toBeOnTheScreen();
  });

  test('is not offered without a product', async () => {
    await openDetail({ ...draft, lines: [], subtotal: 0 });

    expect(screen.queryByRole('button', { name: 'Submit order' })).toBeNull();
  });
});

test('a rejected order is edited and resubmitted', async () => {
  const order = buildOrder({
    status: 'rejected',
    rejectionReason: 'Quantity looks too high',
    allowedActions: ['edit', 'submit'],
  });
  const { api } = await openDetail(order);
  api.on('PUT /orders/:id', buildOrder({ id: order.id, version: 3 }));

  await press('Edit and resubmit');
  await fillField('Quantity of Zinc sulphate', '4');
  await press('Resubmit order');

  await screen.findByText('Awaiting approval');
  expect(api.getRequests('PUT /orders/:id')[0].body).toMatchObject({
    lines: [{ qty: 4 }],
    shouldSubmit: true,
  });
});

describe('an admin deciding', () => {
  const order = buildOrder({
    version: 2,
    allowedActions: ['approve', 'reject'],
  });
  const decidedOrder = { ...order, version: 3, allowedActions: [] };

  test('approves the version that they saw', async () => {
    const { api } = await openDetail(order, 'admin');
    api.on(TRANSITION, { ...decidedOrder, status: 'approved' });

    await press('Approve');

    await screen.findByText('Next: In production');
    expect(api.getRequests(TRANSITION)[0].body).toEqual({
      to: 'approved',
      version: 2,
    });
  });

  test('is told when someone else was first, and sees the new status', async () => {
    const { api } = await openDetail(order, 'admin');
    api.on(TRANSITION, reply(409, { code: 'stale_record' }));
    api.on('GET /orders/:id', { ...decidedOrder, status: 'approved' });

    await press('Approve');

    expect(
      await screen.findByText('This item was already updated'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Next: In production')).toBeOnTheScreen();
  });

  test('sends nothing while offline', async () => {
    const phone = await openDetail(order, 'admin');
    await phone.setOnline(false);
    const bannerCount = screen.queryAllByText("You're offline").length;

    await press('Approve');

    await waitFor(() =>
      expect(screen.getAllByText("You're offline")).toHaveLength(
        bannerCount + 1,
      ),
    );
    expect(phone.api.getRequests(TRANSITION)).toEqual([]);
  });

  test('fills in a common reason with one tap', async () => {
    const { api } = await openDetail(order, 'admin');
    api.on(TRANSITION, ({ body }) => ({
      ...decidedOrder,
      status: 'rejected',
      rejectionReason: body.reason,
    }));

    await press('Reject');
    await press('Out of stock', 'radio');
    await press('Reject order');

    await screen.findByText('Reason for rejection');
    expect(api.getRequests(TRANSITION)[0].body.reason).toBe('Out of stock');
  });

  test('is asked before a typed reason is lost', async () => {
    await openDetail(order, 'admin');
    await press('Reject');
    await fillField('Reason', 'Wrong shop');

    await press('Back');
    await press('Keep editing');

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue(
      'Wrong shop',
    );
  });

  test('returns to the order after discarding a typed reason', async () => {
    await openDetail(order, 'admin');
    await press('Reject');
    await fillField('Reason', 'Wrong shop');

    await press('Back');
    await press('Discard');

    expect(
      await screen.findByRole('button', { name: 'Approve' }),
    ).toBeOnTheScreen();
  });

  test('keeps the typed reason when the rejection fails', async () => {
    const { api } = await openDetail(order, 'admin');
    api.on(TRANSITION, reply(500, { code: 'internal_error' }));
    await press('Reject');
    await fillField('Reason', 'Wrong shop');

    await press('Reject order');

    await screen.findByText(/The server had a problem/);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong shop');
  });
});

test('Reject is disabled while an approval is in flight', async () => {
  const { api } = await openDetail(
    buildOrder({ allowedActions: ['approve', 'reject'] }),
    'admin',
  );
  api.on(TRANSITION, () => new Promise(() => {}));

  await press('Approve');

  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
});
