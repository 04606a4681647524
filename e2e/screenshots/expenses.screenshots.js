import { RECEIPT_IMAGE } from '../support/paths';
import { captureScreen } from './captureScreen';
import { DEVANAGARI_NAME, LONG_NAME } from './extremeContent';
import { captureListStates, openRecord, stubItems } from './listScenarios';
import { captureDetailStates, captureFormStates } from './recordScenarios';

const EXPENSE_PATH = /^\/expenses\/[\w-]+$/;
const RECEIPT_PATH = /^\/expenses\/[\w-]+\/receipt$/;

function withExtremeContent(expense) {
  return {
    ...expense,
    version: expense.version + 1,
    category: 'vehicle_maintenance',
    subcategories: ['engine_oil', 'brake_pad', 'tyre', 'battery', 'service'],
    vehicleRegistration: 'MH 15 AB 1234',
    odometerKm: 9_999_999,
    amount: 999_999.99,
    description: `${DEVANAGARI_NAME}, ${LONG_NAME}`,
  };
}

async function openForm({ app }) {
  await app.openTab('Expenses');
  await app.press('New expense');
}

async function openWorkSheet({ page, app }) {
  await openForm({ app });
  await page.getByRole('radio', { name: 'Vehicle maintenance' }).click();
  await app.press('Work done');
  await page.getByRole('checkbox', { name: 'Engine oil' }).click();
  await page.getByRole('checkbox', { name: 'Tyre' }).click();
}

async function choosePhoto({ page, app }, file = RECEIPT_IMAGE) {
  await app.press('Add receipt photo');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.press('Choose from gallery'),
  ]);
  await fileChooser.setFiles(file);
}

async function fillForm({ page, app }) {
  await openForm({ app });
  await page.getByRole('radio', { name: 'Food' }).click();
  await page.getByLabel('Amount').fill('340');
  await page.getByLabel('Description').fill('Lunch on the Sinnar route');
}

async function fillFormWithPhoto(context) {
  await fillForm(context);
  await choosePhoto(context);
  await context.page.getByLabel('View receipt').waitFor();
}

async function submitOffline(context) {
  await fillFormWithPhoto(context);
  await context.app.goOffline();
  await context.app.press('Submit expense');
  await context.page.getByText('Waiting to upload').waitFor();
}

async function openExpense(context, statusLabel) {
  await context.app.openTab('Expenses');
  await openRecord(context, statusLabel);
}

/** A rep has the list as a tab, and an admin under More. */
async function openList({ page, app }) {
  await app.openTab(/Expenses|More/);
  if (await page.getByRole('tab', { name: 'More' }).isVisible()) {
    await app.press(/^Expenses/);
  }
}

async function openExpenseWithReceipt({ page }) {
  const cards = page.getByRole('button', { name: /· Receipt, / });
  await cards.filter({ visible: true }).first().click();
}

/** The upload is stubbed, so that the demo data stays as it is. */
function captureUpload(title, stubUpload) {
  captureScreen(title, { as: 'rep' }, async context => {
    await stubUpload(context.app);
    await context.app.stubResponse(EXPENSE_PATH, expense => ({
      ...expense,
      receiptUrl: null,
      version: expense.version + 1,
    }));
    await openExpense(context, 'Approved');
    await choosePhoto(context);
    await context.page.getByLabel('View receipt').waitFor();
    await context.app.scrollToEnd();
  });
}

captureListStates({
  tabName: 'Expenses',
  path: '/expenses',
  stubExtremeContent: app => stubItems(app, '/expenses', withExtremeContent),
});
captureScreen('list for an admin', { as: 'admin' }, openList);
captureScreen('list offline', { as: 'rep' }, async context => {
  await submitOffline(context);
  await context.app.press('Back');
});

captureScreen('form empty', { as: 'rep' }, openForm);
captureFormStates({ path: '/expenses', fillForm });
captureScreen('form errors', { as: 'rep' }, async ({ app }) => {
  await openForm({ app });
  await app.press('Submit expense');
});
captureScreen('work done sheet', { as: 'rep' }, openWorkSheet);
captureScreen('form for maintenance', { as: 'rep' }, async ({ page, app }) => {
  await openWorkSheet({ page, app });
  await app.press(/^Done$/);
  await page.getByLabel('Odometer').fill('1,500');
  await page.getByLabel('Amount').fill('3,450');
  await page.getByLabel('Description').fill('Oil change and one rear tyre');
  await app.press('Submit expense');
});
captureScreen(
  'form without a vehicle',
  {
    as: 'rep',
    stub: app =>
      app.stubResponse('/me', profile => ({ ...profile, vehicle: undefined })),
  },
  async ({ page, app }) => {
    await openForm({ app });
    await page.getByRole('radio', { name: 'Vehicle maintenance' }).click();
    await page.getByText('No vehicle assigned').waitFor();
  },
);
captureScreen('photo source sheet', { as: 'rep' }, async ({ app }) => {
  await openForm({ app });
  await app.press('Add receipt photo');
});
captureScreen(
  'form with a photo',
  { as: 'rep', scrollTo: page => page.getByLabel('View receipt') },
  fillFormWithPhoto,
);
captureScreen('form with an unusable photo', { as: 'rep' }, async context => {
  await openForm(context);
  const buffer = Buffer.from('not an image');
  await choosePhoto(context, { name: 'a.jpg', mimeType: 'image/jpeg', buffer });
  await context.page.getByText("This photo can't be used").waitFor();
});
captureScreen('form copied from a rejection', { as: 'rep' }, async context => {
  await openExpense(context, 'Rejected');
  await context.app.press('Copy to a new expense');
});

for (const statusLabel of ['Draft', 'Approved', 'Rejected']) {
  captureScreen(`detail ${statusLabel}`, { as: 'rep' }, context =>
    openExpense(context, statusLabel),
  );
}
captureDetailStates({ label: 'expense', path: '/expenses', openList });
captureScreen('detail with extreme content', { as: 'rep' }, async context => {
  await context.app.stubResponse(EXPENSE_PATH, withExtremeContent);
  await openExpense(context, 'Approved');
});
captureScreen('detail waiting to sync', { as: 'rep' }, submitOffline);

captureUpload('receipt uploading', app => app.holdRequests(RECEIPT_PATH));
captureUpload('receipt refused', app =>
  app.stubResponse(RECEIPT_PATH, { code: 'too_large', message: 'Stub' }, 413),
);
captureScreen(
  'receipt error',
  {
    as: 'rep',
    scrollTo: page => page.getByRole('heading', { name: 'Receipt' }),
  },
  async context => {
    await context.app.failRequests(RECEIPT_PATH, 503);
    await context.app.openTab('Expenses');
    await openExpenseWithReceipt(context);
  },
);
captureScreen('receipt viewer', { as: 'rep' }, async context => {
  await context.app.openTab('Expenses');
  await openExpenseWithReceipt(context);
  await context.app.press('View receipt');
});
