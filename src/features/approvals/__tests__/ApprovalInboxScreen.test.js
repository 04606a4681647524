import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { reply } from '../../../../test/createFakeApi';
import { buildCollection, buildPage } from '../../../../test/fixtures';
import { press } from '../../../../test/userActions';
import { buildPendingOrder, listDecidedIds, openInbox } from './openInbox';

const first = buildPendingOrder(1);
const second = buildPendingOrder(2, {
  approvalHints: { overCreditLimitAmount: 38500 },
});
const own = buildPendingOrder(3, { allowedActions: [] });

function findRow(order) {
  return screen.findByRole('button', { name: new RegExp(order.number) });
}

async function runRowAction(order, actionName) {
  fireEvent(await findRow(order), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function pressWhenEnabled(name) {
  await screen.findByRole('button', { name, disabled: false });
  await press(name);
}

test('the oldest submission is first', async () => {
  await openInbox([second, first]);

  const rows = await screen.findAllByText(/^Dealer \d$/);

  expect(rows.map(row => row.props.children)).toEqual(['Dealer 1', 'Dealer 2']);
});

test('the header, the chips and the tab count what is waiting', async () => {
  await openInbox([first, second]);

  expect(await screen.findByText('2 waiting · oldest first')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Orders 2' })).toBeOnTheScreen();
  expect(screen.getByHintText('2 waiting')).toBeOnTheScreen();
});

test('a type chip hides the other types', async () => {
  await openInbox([first]);

  await press('Expenses 0', 'radio');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('a failed load offers another try', async () => {
  await openInbox([], {
    'GET /approvals': reply(500, { code: 'internal_error' }),
  });

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

test('the cached rows show after a restart without a connection', async () => {
  const phone = await openInbox([first]);
  await findRow(first);
  await phone.setOnline(false);

  await phone.restart();
  await press('Approvals', 'tab');

  expect(await findRow(first)).toBeOnTheScreen();
});

test('the decisions of a row are hidden until it is swiped', async () => {
  await openInbox([first]);

  await findRow(first);

  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('a screen reader approves a row without swiping', async () => {
  await openInbox([first]);

  await runRowAction(first, 'approve');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('rejecting a row asks for the reason first', async () => {
  const { api } = await openInbox([first]);

  await runRowAction(first, 'reject');

  expect(await screen.findByLabelText('Reason')).toBeOnTheScreen();
  expect(listDecidedIds(api)).toEqual([]);
});

test("the user's own record has no actions", async () => {
  await openInbox([own]);

  const row = await findRow(own);

  expect(row).toHaveAccessibleName(/another admin decides/);
  expect(row).not.toHaveProp('accessibilityActions');
});

test('the detail repeats the warning of its row', async () => {
  await openInbox([second]);

  await press(/₹38,500 over credit limit/);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    '₹38,500 over credit limit',
  );
});

describe('deciding from a detail', () => {
  test('an approval opens the next record, not yet ready for a tap', async () => {
    await openInbox([first, second]);
    await press(new RegExp(first.number));

    await press('Approve');

    await screen.findByRole('header', { name: second.number });
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test('the next record may be one that the inbox had not loaded', async () => {
    await openInbox([first, second], {
      'GET /approvals': ({ query }) =>
        query.cursor
          ? new Promise(() => {})
          : {
              items: [{ entityType: 'order', order: first }],
              nextCursor: 'page2',
            },
    });
    await waitFor(() =>
      expect(screen.queryByText('Dealer 2')).not.toBeOnTheScreen(),
    );
    await press(new RegExp(first.number));

    await press('Approve');

    expect(
      await screen.findByRole('header', { name: second.number }),
    ).toBeOnTheScreen();
  });

  test('a rejection opens the next record', async () => {
    await openInbox([first, second]);
    await press(new RegExp(first.number));

    await press('Reject');
    await press('Out of stock', 'radio');
    await press('Reject order');

    expect(
      await screen.findByRole('header', { name: second.number }),
    ).toBeOnTheScreen();
  });

  test("the inbox returns after the last record, skipping the user's own", async () => {
    const { api } = await openInbox([first, second, own]);
    await press(new RegExp(first.number));

    await press('Approve');
    await screen.findByRole('header', { name: second.number });
    await pressWhenEnabled('Approve');

    await screen.findByText('1 waiting · oldest first');
    await waitFor(() =>
      expect(listDecidedIds(api)).toEqual([first.id, second.id]),
    );
  });

  test('a record that someone else decided stays open', async () => {
    const phone = await openInbox([first, second]);
    await press(new RegExp(first.number));
    await waitFor(() =>
      expect(phone.api.getRequests('GET /orders/:id')).toHaveLength(1),
    );
    phone.changeOrder(first.id, { status: 'approved', allowedActions: [] });

    await press('Approve');

    await screen.findByText('This item was already updated');
    expect(
      screen.getByRole('header', { name: first.number }),
    ).toBeOnTheScreen();
  });
});

test('a double tap on Compare opens the other payment once', async () => {
  const original = buildCollection({ number: 'COL-2026-00012' });
  const collection = buildCollection({
    allowedActions: ['approve', 'reject'],
    approvalHints: {
      duplicate: {
        id: original.id,
        number: original.number,
        match: 'reference',
      },
    },
  });
  await openInbox([], {
    'GET /approvals': buildPage([{ entityType: 'collection', collection }]),
    'GET /collections/:id': ({ params }) =>
      params.id === original.id ? original : collection,
  });
  await press(/Same reference as/);
  const compareButton = await screen.findByRole('button', { name: 'Compare' });

  fireEvent.press(compareButton);
  fireEvent.press(compareButton);

  await screen.findByRole('header', { name: original.number });
  expect(
    screen.getAllByText(original.number, { includeHiddenElements: true }),
  ).toHaveLength(1);
});

test('an empty inbox offers no filter', async () => {
  await openInbox([]);

  await screen.findByText('Nothing waiting');

  expect(screen.queryByRole('radio')).toBeNull();
});
