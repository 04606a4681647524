import { screen, waitFor } from '@testing-library/react-native';

import { reply, createTimeoutError } from '../../../../test/createFakeApi';
import { buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';
import { openTab, press } from '../../../../test/userActions';

const ROUTE = 'POST /imports/products';

const NO_CHANGES = {
  createdCount: 0,
  updatedCount: 0,
  unchangedCount: 3,
  errors: [],
  created: [],
  updated: [],
  ignoredColumns: [],
};

const PRICE_CHANGES = {
  ...NO_CHANGES,
  createdCount: 1,
  updatedCount: 1,
  created: [{ row: 3, name: 'Boron', detail: 'kg', fields: [] }],
  updated: [
    {
      row: 2,
      name: 'Urea',
      detail: 'bag',
      fields: [{ field: 'unitPrice', before: '266.5', after: '280' }],
    },
  ],
  ignoredColumns: ['HSN'],
};

const BAD_ROW = {
  ...PRICE_CHANGES,
  errors: [{ row: 7, message: 'Unit is empty.' }],
};

async function openImport() {
  const app = await renderApp({ signedInAs: buildUser({ role: 'admin' }) });
  await openTab('More');
  await press(/^Products/);
  await press('Import products');
  return app;
}

async function chooseFile(response, fileOverrides) {
  const app = await openImport();
  const { fileStorage, documentPicker } = app.services;
  const file = { name: 'prices.csv', type: 'text/csv', content: 'Name' };
  documentPicker.setNextDocument({
    ...fileStorage.createFile(file),
    ...fileOverrides,
  });
  app.api.on(ROUTE, response);
  await press('Choose file');
  return app;
}

function listDryRunFlags(api) {
  return api.getRequests(ROUTE).map(request => request.query.dryRun);
}

test('choosing a file previews it without importing', async () => {
  const { api } = await chooseFile(PRICE_CHANGES);

  expect(await screen.findByText('₹266.50 → ₹280')).toBeOnTheScreen();
  expect(listDryRunFlags(api)).toEqual([true]);
});

test('the preview lists new rows on request', async () => {
  await chooseFile(PRICE_CHANGES);

  await press('New: 1', 'tab');

  expect(await screen.findByText('Boron')).toBeOnTheScreen();
});

test('the preview names the columns that it leaves out', async () => {
  await chooseFile(PRICE_CHANGES);

  expect(await screen.findByText(/not imported: HSN/)).toBeOnTheScreen();
});

test('confirming imports the file', async () => {
  const { api } = await chooseFile(PRICE_CHANGES);

  await press('Import 2 products');

  expect(await screen.findByText('Import complete')).toBeOnTheScreen();
  expect(listDryRunFlags(api)).toEqual([true, false]);
});

test('a bad row shows its number and cause, and blocks the import', async () => {
  await chooseFile(BAD_ROW);

  expect(await screen.findByText('Row 7')).toBeOnTheScreen();
  expect(screen.getByText('Unit is empty.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('a row that went bad after the preview is shown, not reported as imported', async () => {
  const { api } = await chooseFile(PRICE_CHANGES);
  await screen.findByText('Urea');
  api.on(ROUTE, BAD_ROW);

  await press('Import 2 products');

  expect(await screen.findByText('Row 7')).toBeOnTheScreen();
});

test('a confirmation that times out can be repeated', async () => {
  const { api } = await chooseFile(PRICE_CHANGES);
  await screen.findByText('Urea');
  api.on(ROUTE, createTimeoutError());
  await press('Import 2 products');
  await screen.findByText(/taking too long/);
  api.on(ROUTE, NO_CHANGES);

  await press('Import 2 products');

  expect(await screen.findByText('Import complete')).toBeOnTheScreen();
});

test('a file that matches the saved data has nothing to import', async () => {
  await chooseFile(NO_CHANGES);

  expect(await screen.findByText('Nothing to change')).toBeOnTheScreen();
});

test('a file over 10 MB is refused without an upload', async () => {
  const { api } = await chooseFile(NO_CHANGES, { size: 10 * 1024 * 1024 + 1 });

  expect(await screen.findByText(/too large/)).toBeOnTheScreen();
  expect(api.getRequests(ROUTE)).toEqual([]);
});

test('a failed check is retried with the same file', async () => {
  const { api } = await chooseFile(reply(500, { code: 'internal_error' }));
  await screen.findByText('Nothing was imported');
  api.on(ROUTE, PRICE_CHANGES);

  await press('Try again');

  expect(await screen.findByText('Urea')).toBeOnTheScreen();
});

test('the template goes to the share sheet', async () => {
  const { api, services } = await openImport();
  api.on('GET /imports/products/template', 'workbook');

  await press('Download template');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
});
