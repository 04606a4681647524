import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { reply } from '../../../../test/createFakeApi';
import { buildExpense, buildPage, buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { openTab, press, takeReceiptPhoto } from '../../../../test/userActions';
import { getToday } from '../../../utils/dates';

const RECEIPT_URL = '/expenses/id/receipt?v=1';
const UPLOAD_ROUTE = 'POST /expenses/:id/receipt';

/** Answers an upload, after which the server has a receipt for `expense`. */
function acceptUpload(expense) {
  return () => {
    expense.receiptUrl = RECEIPT_URL;
    expense.version += 1;
    return { receiptUrl: RECEIPT_URL };
  };
}

async function openExpenseList(expense, { role = 'rep', routes } = {}) {
  const phone = await renderApp({
    signedInAs: buildUser({ role }),
    routes: {
      'GET /expenses': buildPage([expense]),
      'GET /expenses/:id': expense,
      'GET /expenses/:id/receipt': 'image bytes',
      [UPLOAD_ROUTE]: acceptUpload(expense),
      ...routes,
    },
  });
  if (role === 'rep') {
    await openTab('Expenses');
  } else {
    await openTab('More');
    await press(/^Expenses/);
  }
  await screen.findByLabelText(new RegExp(`₹${expense.amount}, `));
  return phone;
}

async function openExpense(expense, options) {
  const phone = await openExpenseList(expense, options);
  await press(new RegExp(`₹${expense.amount}, `));
  await screen.findByText('Details');
  return phone;
}

test("an admin's list names who claimed each expense", async () => {
  await openExpenseList(buildExpense(), { role: 'admin' });

  expect(screen.getByText(/^Asha Rao · 9 Mar/)).toBeOnTheScreen();
});

test("a rejected expense says that it can't be resubmitted", async () => {
  await openExpense(
    buildExpense({ status: 'rejected', rejectionReason: 'Receipt is missing' }),
  );

  expect(screen.getByText("Can't be resubmitted")).toBeOnTheScreen();
});

test('a maintenance expense shows the work, the vehicle and the reading', async () => {
  await openExpense(
    buildExpense({
      category: 'vehicle_maintenance',
      subcategories: ['engine_oil', 'tyre'],
      vehicleRegistration: 'MH 15 AB 1234',
      odometerKm: 42300,
    }),
  );

  expect(screen.getByText('Engine oil, tyre')).toBeOnTheScreen();
  expect(screen.getByText('MH 15 AB 1234')).toBeOnTheScreen();
  expect(screen.getByText('42,300 km')).toBeOnTheScreen();
});

test('a rejected expense is copied to a new one', async () => {
  const expense = buildExpense({
    status: 'rejected',
    rejectionReason: 'Receipt is missing',
  });
  const { api } = await openExpense(expense, {
    routes: {
      'POST /expenses': ({ body }) => reply(201, buildExpense({ id: body.id })),
    },
  });

  await press('Copy to a new expense');
  await press('Save draft');

  await screen.findByText('Draft saved');
  const [{ body }] = api.getRequests('POST /expenses');
  expect(body).toMatchObject({ category: 'travel', amount: 450 });
  expect(body.id).not.toBe(expense.id);
});

test('the creator adds a first receipt to an approved expense', async () => {
  const { api } = await openExpense(buildExpense({ status: 'approved' }));

  await takeReceiptPhoto();

  expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

test('an admin cannot add a receipt', async () => {
  await openExpense(buildExpense(), { role: 'admin' });

  expect(screen.getByText('No receipt attached')).toBeOnTheScreen();
  expect(screen.queryByText('Add receipt photo')).toBeNull();
});

test.each([
  ['draft', 1],
  ['submitted', 0],
])(
  'a %s expense has %d button to replace its receipt',
  async (status, expected) => {
    await openExpense(buildExpense({ status, receiptUrl: RECEIPT_URL }));

    expect(screen.queryAllByText('Replace photo')).toHaveLength(expected);
  },
);

test('a running upload shows its progress', async () => {
  let reportProgress;
  await openExpense(buildExpense(), {
    routes: {
      [UPLOAD_ROUTE]: ({ onUploadProgress }) => {
        reportProgress = onUploadProgress;
        return new Promise(() => {});
      },
    },
  });
  await takeReceiptPhoto();
  await screen.findByText('Uploading… 0%');

  await act(async () => reportProgress({ progress: 0.4 }));

  expect(await screen.findByText('Uploading… 40%')).toBeOnTheScreen();
});

test('an upload that met an unavailable store can be retried', async () => {
  const expense = buildExpense();
  const { api } = await openExpense(expense, {
    routes: { [UPLOAD_ROUTE]: reply(503, { code: 'unavailable' }) },
  });
  await takeReceiptPhoto();
  const retryButton = await screen.findByRole('button', {
    name: 'Retry upload',
  });
  api.on(UPLOAD_ROUTE, acceptUpload(expense));

  await act(async () => fireEvent.press(retryButton));

  await waitFor(() => expect(expense.receiptUrl).toBe(RECEIPT_URL));
});

test('a refused photo can be removed, to add another', async () => {
  await openExpense(buildExpense(), {
    routes: { [UPLOAD_ROUTE]: reply(422, { code: 'unsupported_file' }) },
  });
  await takeReceiptPhoto();
  await screen.findByText(/^The photo wasn't uploaded/);

  await press('Remove');
  await press('Remove photo');

  expect(await screen.findByText('Add receipt photo')).toBeOnTheScreen();
});

test('a receipt opens full screen', async () => {
  await openExpense(buildExpense({ receiptUrl: RECEIPT_URL }));

  await press('View receipt');

  expect(await screen.findByLabelText('Receipt photo')).toBeOnTheScreen();
});

test('a receipt that could not load offline appears on reconnect', async () => {
  const phone = await openExpenseList(
    buildExpense({ receiptUrl: RECEIPT_URL }),
  );
  await phone.setOnline(false);
  await press(/₹450, /);
  await screen.findByText(/^A receipt is attached/);

  await phone.setOnline(true);

  expect(await screen.findByLabelText('View receipt')).toBeOnTheScreen();
});

describe('submitting a draft from its detail', () => {
  function buildDraft(overrides) {
    const spentOn = getToday('Asia/Kolkata');
    return buildExpense({
      status: 'draft',
      spentOn,
      allowedActions: ['edit', 'delete', 'submit'],
      ...overrides,
    });
  }

  test('sends the draft as it stands', async () => {
    const draft = buildDraft();
    const { api } = await openExpense(draft);
    api.on('PUT /expenses/:id', buildExpense({ id: draft.id, version: 2 }));

    await press('Submit expense');

    await screen.findByText('Expense submitted');
    expect(api.getRequests('PUT /expenses/:id')[0].body).toMatchObject({
      amount: 450,
      spentOn: draft.spentOn,
      shouldSubmit: true,
    });
  });

  test.each([
    ['no date', { spentOn: null }],
    ['a date over 90 days ago', { spentOn: '2020-01-01' }],
    ['maintenance without its details', { category: 'vehicle_maintenance' }],
  ])('is not offered for %s', async (_description, overrides) => {
    await openExpense(buildDraft(overrides));

    expect(screen.queryByRole('button', { name: 'Submit expense' })).toBeNull();
  });
});
