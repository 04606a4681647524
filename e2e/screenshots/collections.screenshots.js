import { captureScreen } from './captureScreen';
import { DEVANAGARI_NAME, LARGE_AMOUNT, LONG_NAME } from './extremeContent';
import { captureListStates, openRecord, stubItems } from './listScenarios';
import { captureDetailStates, captureFormStates } from './recordScenarios';

const COLLECTION_PATH = /^\/collections\/[\w-]+$/;

function withExtremeContent(collection, index = 0) {
  return {
    ...collection,
    version: collection.version + 1,
    dealerName: index % 2 === 0 ? LONG_NAME : DEVANAGARI_NAME,
    amount: LARGE_AMOUNT,
    mode: 'bank_transfer',
    reference: 'NEFT/HDFCN52027010912345678/SIDDHIVINAYAKKRUSHISEVAKENDRA',
  };
}

async function openCollection(context, statusLabel) {
  await context.app.openTab(/Collections|Payments/);
  await openRecord(context, statusLabel);
}

async function openForm({ app }) {
  await app.openTab('Collections');
  await app.press('New collection');
}

async function fillForm({ page, app }, reference = '004512') {
  await openForm({ app });
  await app.press('Choose a dealer');
  await app.press('Green Valley Agro');
  await page.getByLabel('Amount').fill('25,000');
  await page.getByRole('radio', { name: 'Cheque' }).click();
  await page.getByLabel('Cheque number').fill(reference);
}

async function submitOffline(context) {
  await fillForm(context);
  await context.app.goOffline();
  await context.app.press('Submit collection');
  await context.page.getByText('Waiting to sync').last().waitFor();
}

async function openOrderPicker(context) {
  await fillForm(context);
  await context.app.press('Link an order');
}

captureListStates({
  tabName: 'Collections',
  path: '/collections',
  stubExtremeContent: app => stubItems(app, '/collections', withExtremeContent),
});
captureScreen('list for an admin', { as: 'admin' }, ({ app }) =>
  app.openTab('Collections'),
);
captureScreen('list offline', { as: 'rep' }, async context => {
  await submitOffline(context);
  await context.app.press('Back');
});
captureScreen('list for a dealer', { as: 'dealer' }, ({ app }) =>
  app.openTab('Payments'),
);

captureScreen('form', { as: 'rep' }, fillForm);
captureFormStates({ path: '/collections', fillForm });
captureScreen('form after a rejection', { as: 'rep' }, async context => {
  await openCollection(context, 'Rejected');
  await context.app.press('Edit and resubmit');
});
captureScreen('form errors', { as: 'rep' }, async ({ page, app }) => {
  await openForm({ app });
  await page.getByLabel('Amount').fill('12,50');
  await page.getByRole('radio', { name: 'Cheque' }).click();
  await app.press('Submit collection');
});
captureScreen('form for a dealer', { as: 'dealer' }, async ({ app }) => {
  await app.openTab('Payments');
  await app.press('New payment');
});
captureScreen('form date sheet', { as: 'rep' }, async ({ app }) => {
  await openForm({ app });
  await app.press(/^Date$/);
});
captureScreen(
  'form with a duplicate',
  { as: 'rep', scrollTo: page => page.getByText('Cheque number') },
  async context => {
    const { items } = await context.app.api.get(
      '/collections?q=Green+Valley&status=confirmed',
    );
    await fillForm(context, items.find(item => item.reference).reference);
    await context.page.getByText(/^Possible duplicate/).waitFor();
  },
);
captureScreen('order picker', { as: 'rep' }, openOrderPicker);
captureScreen(
  'order picker empty',
  { as: 'rep', stub: app => app.emptyList('/orders') },
  openOrderPicker,
);
captureScreen('form with an order', { as: 'rep' }, async context => {
  await fillForm(context);
  await context.page.getByLabel('Amount').fill('99,99,99,999.99');
  await context.app.press('Link an order');
  await context.app.press(/ORD-\d{4}/);
});

for (const statusLabel of ['Pending', 'Confirmed', 'Rejected']) {
  captureScreen(`detail ${statusLabel}`, { as: 'rep' }, context =>
    openCollection(context, statusLabel),
  );
}
captureDetailStates({
  label: 'collection',
  path: '/collections',
  openList: ({ app }) => app.openTab('Collections'),
  pendingLabel: 'Pending',
  approveLabel: 'Confirm',
});
captureScreen('detail for a dealer', { as: 'dealer' }, context =>
  openCollection(context, 'Confirmed'),
);
captureScreen('detail with extreme content', { as: 'rep' }, async context => {
  await context.app.stubResponse(COLLECTION_PATH, withExtremeContent);
  await openCollection(context, 'Confirmed');
});
captureScreen('detail waiting to sync', { as: 'rep' }, submitOffline);
