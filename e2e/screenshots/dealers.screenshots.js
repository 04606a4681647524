import { captureScreen, disconnect, pullToRefresh } from './captureScreen';
import { getExtremeName, LARGE_AMOUNT } from './extremeContent';
import { captureListStates, stubItems } from './listScenarios';

const STATEMENT_PATH = /^\/dealers\/[\w-]+\/statement$/;

async function stubExtremeContent(app) {
  await stubItems(app, '/dealers', (dealer, index) => ({
    ...dealer,
    name: getExtremeName(index),
    creditLimit: LARGE_AMOUNT,
  }));
  await stubItems(app, '/balances', balance => ({
    ...balance,
    outstandingAmount: LARGE_AMOUNT,
    pendingAmount: LARGE_AMOUNT,
    availableCredit: -LARGE_AMOUNT,
    ageingBuckets: balance.ageingBuckets.map(bucket => ({
      ...bucket,
      amount: LARGE_AMOUNT,
    })),
  }));
  await stubItems(app, STATEMENT_PATH, entry => ({
    ...entry,
    amount: Math.sign(entry.amount) * LARGE_AMOUNT,
    balance: LARGE_AMOUNT,
  }));
}

async function openAccount({ page, app }, name = 'Green Valley Agro') {
  await app.openTab('Dealers');
  await page.getByLabel('Search', { exact: true }).fill(name);
  await app.press(name);
}

async function openExtremeAccount({ page, app }) {
  await app.openTab('Dealers');
  await page
    .getByLabel(/99 outstanding/)
    .first()
    .click();
}

async function openAccountAsAdmin({ page, app }) {
  await app.openFromMore(/^Dealers/);
  await page.getByLabel('Search', { exact: true }).fill('Green Valley');
  await app.press('Green Valley Agro');
}

function openOwnAccount({ app }) {
  return app.openTab('Account');
}

function findStatement(page) {
  return page.getByRole('heading', { name: 'Statement' });
}

async function fillAdjustment({ page, app }) {
  await openAccountAsAdmin({ page, app });
  await app.press('Add adjustment');
  await page.getByRole('radio', { name: 'Correction' }).click();
  await page.getByRole('radio', { name: 'Dealer owes less' }).click();
  await page.getByLabel('Amount').fill('1,200');
  await page.getByLabel('Reason').fill('Freight charged twice in December');
}

captureListStates({
  tabName: 'Dealers',
  path: '/dealers',
  isPaged: false,
  stubExtremeContent,
});
captureScreen('list offline', { as: 'rep' }, async context => {
  await context.app.openTab('Dealers');
  await disconnect(context);
});
captureScreen('list for an admin', { as: 'admin' }, async ({ page, app }) => {
  await app.openFromMore(/^Dealers/);
  await page.getByRole('radio', { name: 'Highest outstanding' }).click();
});
captureScreen(
  'list empty for a superadmin',
  { as: 'superadmin', stub: app => app.emptyList('/dealers') },
  ({ app }) => app.openFromMore(/^Dealers/),
);

captureScreen('account', { as: 'rep' }, openAccount);
captureScreen(
  'account ageing',
  { as: 'rep', scrollTo: page => page.getByText('Age of dues') },
  openAccount,
);
captureScreen('account for an admin', { as: 'admin' }, openAccountAsAdmin);
captureScreen('account for a dealer', { as: 'dealer' }, openOwnAccount);
captureScreen('account read only', { as: 'restrictedDealer' }, openOwnAccount);
captureScreen('account of another rep', { as: 'secondRep' }, openAccount);
captureScreen('account menu', { as: 'admin' }, async context => {
  await openAccountAsAdmin(context);
  await context.app.press('More actions');
});
captureScreen('account offline', { as: 'rep' }, async context => {
  await disconnect(context);
  await openAccount(context);
});
captureScreen('account refreshing', { as: 'dealer' }, async context => {
  await openOwnAccount(context);
  await pullToRefresh(context);
});
for (const [state, stub] of Object.entries({
  loading: app => app.holdRequests('/balances'),
  error: app => app.failRequests('/balances'),
  'not found': app => app.emptyList('/dealers'),
  deactivated: app =>
    stubItems(app, '/dealers', dealer => ({ ...dealer, active: false })),
})) {
  captureScreen(`account ${state}`, { as: 'dealer', stub }, openOwnAccount);
}
captureScreen(
  'account with extreme content',
  { as: 'rep', stub: stubExtremeContent },
  openExtremeAccount,
);

for (const [state, stub] of Object.entries({
  loading: app => app.holdRequests(STATEMENT_PATH),
  empty: app => app.emptyList(STATEMENT_PATH),
  error: app => app.failRequests(STATEMENT_PATH),
  'with extreme content': stubExtremeContent,
})) {
  captureScreen(
    `statement ${state}`,
    { as: 'dealer', stub, scrollTo: findStatement },
    openOwnAccount,
  );
}
captureScreen(
  'statement loading more',
  {
    as: 'dealer',
    stub: app => app.holdNextPage(STATEMENT_PATH),
    scrollTo: findStatement,
  },
  async context => {
    await openOwnAccount(context);
    await context.app.press('Show earlier entries');
  },
);
captureScreen(
  'statement of last month',
  { as: 'rep', scrollTo: findStatement },
  async context => {
    await openAccount(context);
    await context.page.getByRole('radio', { name: 'Last month' }).click();
  },
);
captureScreen('statement date sheet', { as: 'rep' }, async context => {
  await openAccount(context);
  await context.page.getByRole('radio', { name: 'Dates' }).click();
});

captureScreen('form', { as: 'admin' }, ({ app }) =>
  app.openFromMore(/^Dealers/, 'New dealer'),
);
captureScreen('form errors', { as: 'admin' }, ({ app }) =>
  app.openFromMore(/^Dealers/, 'New dealer', 'Add dealer'),
);
captureScreen('form to edit', { as: 'superadmin' }, async context => {
  await openAccountAsAdmin(context);
  await context.app.press('More actions');
  await context.app.press('Edit dealer');
});
captureScreen('rep picker', { as: 'admin' }, ({ app }) =>
  app.openFromMore(/^Dealers/, 'New dealer', 'Sales representative'),
);

captureScreen('adjustment form', { as: 'admin' }, fillAdjustment);
captureScreen('adjustment errors', { as: 'admin' }, async context => {
  await openAccountAsAdmin(context);
  await context.app.press('Add adjustment');
  await context.page.getByLabel('Reason').waitFor();
  await context.app.press('Add adjustment');
});
captureScreen('adjustment confirmation', { as: 'admin' }, async context => {
  await fillAdjustment(context);
  await context.app.press('Add adjustment');
});
captureScreen(
  'adjustment saving',
  { as: 'admin', stub: app => app.holdRequests(/\/adjustments$/) },
  async context => {
    await fillAdjustment(context);
    await context.app.press('Add adjustment');
    await context.app.press(/^Confirm$/);
  },
);
