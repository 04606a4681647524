import { createDeferred } from '../../../test/createDeferred';
import { createNetworkError, reply } from '../../../test/createFakeApi';
import { buildPage, buildUser } from '../../../test/fixtures';
import { advanceTime, startStore } from '../../../test/startStore';
import { loadReceipt } from '../cache/receiptThunks';
import { selectRecord } from '../cache/recordSelectors';
import { discardEntry, suspendEntry } from '../queue/recoveryThunks';
import { saveRecord } from '../queue/writeThunks';
import { signOut } from '../session/sessionThunks';
import { selectUploadProgress } from '../slices/queueSlice';

const UPLOAD_ROUTE = 'POST /expenses/:id/receipt';
const RECEIPT_URL = '/expenses/a/receipt?v=2';

function buildServerExpense(overrides) {
  const createdAt = '2026-03-09T05:00:00Z';
  return { id: 'a', status: 'submitted', version: 1, createdAt, ...overrides };
}

function startWithExpenses(routes) {
  return startStore({
    routes: {
      'POST /expenses': buildServerExpense(),
      'PUT /expenses/:id': buildServerExpense({ version: 3 }),
      'GET /expenses/:id': buildServerExpense({
        version: 2,
        receiptUrl: RECEIPT_URL,
      }),
      [UPLOAD_ROUTE]: { receiptUrl: RECEIPT_URL },
      ...routes,
    },
  });
}

function saveExpense(phone, { shouldSubmit = true, name = 'bill.jpg' } = {}) {
  const receipt = phone.services.fileStorage.createFile({
    name,
    type: 'image/jpeg',
    content: name,
  });
  const input = { category: 'food', amount: 240, shouldSubmit };
  return phone.run(
    saveRecord({ entityType: 'expense', id: 'a', input, receipt }),
  );
}

test('a receipt is uploaded after its expense, and its file is then deleted', async () => {
  const phone = await startWithExpenses();

  await saveExpense(phone);
  await advanceTime(5000);

  const expense = phone.select(selectRecord, 'expense', 'a');
  expect(expense.receiptUrl).toBe(RECEIPT_URL);
  expect(phone.services.fileStorage.listStoredKeys()).toEqual([]);
});

test('an uploaded receipt is readable offline after a restart', async () => {
  const phone = await startWithExpenses();
  await saveExpense(phone, { name: 'bill.jpg' });
  await phone.setOnline(false);
  await phone.restart();

  const file = await phone.run(loadReceipt(RECEIPT_URL));

  const bytes = phone.services.fileStorage.readFile(file);
  expect(new TextDecoder().decode(bytes)).toBe('bill.jpg');
});

test('sign-out deletes the phone’s copy of an uploaded receipt', async () => {
  const phone = await startWithExpenses();
  await saveExpense(phone);
  await phone.run(signOut());
  await phone.signIn(buildUser());
  await phone.setOnline(false);

  await expect(phone.run(loadReceipt(RECEIPT_URL))).rejects.toMatchObject({
    code: 'offline',
  });
});

test('sign-out leaves no file of a downloaded receipt', async () => {
  const phone = await startWithExpenses();
  const { fileStorage } = phone.services;
  const download = fileStorage.createFile({ content: 'bill' });
  jest.spyOn(fileStorage, 'downloadFile').mockResolvedValue(download);
  const shownFile = await phone.run(loadReceipt(RECEIPT_URL));

  await phone.run(signOut());

  expect(() => fileStorage.readFile(download)).toThrow('No file');
  expect(() => fileStorage.readFile(shownFile)).toThrow('No file');
});

test('a receipt waits while its expense is unanswered', async () => {
  const phone = await startWithExpenses({
    'POST /expenses': createNetworkError,
  });

  await saveExpense(phone);

  expect(phone.api.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('a receipt is not uploaded with the token of the next user', async () => {
  const phone = await startWithExpenses();
  const formData = createDeferred();
  jest
    .spyOn(phone.services.fileStorage, 'createFormData')
    .mockReturnValue(formData.promise);
  await saveExpense(phone);
  await phone.run(signOut());
  await phone.signIn(buildUser({ id: 'ravi', email: 'ravi@example.com' }));

  formData.resolve(new FormData());
  await advanceTime();

  expect(phone.api.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('a receipt that cannot be uploaded holds up no other entry', async () => {
  const phone = await startWithExpenses({
    [UPLOAD_ROUTE]: reply(503, { code: 'unavailable' }),
  });
  await saveExpense(phone);

  const actual = await phone.saveOrder('order');

  expect(actual).toEqual({ isQueued: false });
  expect(phone.getEntries()).toMatchObject([{ kind: 'receipt' }]);
});

test('a request in flight counts as uploading', async () => {
  const phone = await startWithExpenses();
  phone.api.on(UPLOAD_ROUTE, () => new Promise(() => {}));

  await saveExpense(phone);

  expect(phone.select(selectUploadProgress, phone.getEntries()[0].id)).toBe(0);
});

test('a newer photo replaces an unsent one', async () => {
  const phone = await startWithExpenses();
  await phone.setOnline(false);
  await saveExpense(phone, { shouldSubmit: false, name: 'first.jpg' });

  await saveExpense(phone, { name: 'second.jpg' });

  expect(phone.getEntries()).toMatchObject([
    { kind: 'record' },
    { file: { name: 'second.jpg' } },
  ]);
  expect(phone.services.fileStorage.listStoredKeys()).toHaveLength(1);
});

test('a draft’s receipt is replaced before the draft is submitted', async () => {
  const draft = buildServerExpense({ status: 'draft', receiptUrl: '/old' });
  const phone = await startWithExpenses({
    'GET /expenses': buildPage([draft]),
  });
  let submitCountAtUpload;
  phone.api.on(UPLOAD_ROUTE, () => {
    submitCountAtUpload = phone.api.getRequests('PUT /expenses/a').length;
    return { receiptUrl: RECEIPT_URL };
  });

  const actual = await saveExpense(phone);

  expect(submitCountAtUpload).toBe(0);
  expect(actual).toEqual({ isQueued: false });
});

test('a refusal at the form takes the receipt back too', async () => {
  const phone = await startWithExpenses({
    'POST /expenses': reply(422, { code: 'vehicle_changed' }),
  });

  await saveExpense(phone).catch(() => {});

  expect(phone.getEntries()).toEqual([]);
  expect(phone.services.fileStorage.listStoredKeys()).toEqual([]);
});

test('discarding an unsent expense discards its receipt', async () => {
  const phone = await startWithExpenses();
  await phone.setOnline(false);
  await saveExpense(phone);

  await phone.run(discardEntry(phone.getEntries()[0].id));

  expect(phone.getEntries()).toEqual([]);
  expect(phone.services.fileStorage.listStoredKeys()).toEqual([]);
});

test('discarding the entry of an expense that the server has still uploads its receipt', async () => {
  const phone = await startWithExpenses({
    'POST /expenses': createNetworkError,
  });
  await saveExpense(phone);
  const [entry] = phone.getEntries();
  await phone.run(suspendEntry(entry));

  await phone.run(discardEntry(entry.id));

  expect(phone.api.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

test('a receipt whose file is gone needs attention', async () => {
  const phone = await startWithExpenses();
  await phone.setOnline(false);
  await saveExpense(phone);
  await phone.services.fileStorage.deleteFile(phone.getEntries()[1].file);

  await phone.setOnline(true);

  expect(phone.getEntries()).toMatchObject([
    { kind: 'receipt', status: 'failed', error: { code: 'file_missing' } },
  ]);
});

test('a photo that cannot be copied fails the save', async () => {
  const phone = await startWithExpenses();
  jest
    .spyOn(phone.services.fileStorage, 'saveFile')
    .mockRejectedValue(new Error('disk full'));

  await expect(saveExpense(phone)).rejects.toMatchObject({
    code: 'storage_failed',
  });

  expect(phone.getEntries()).toEqual([]);
});
