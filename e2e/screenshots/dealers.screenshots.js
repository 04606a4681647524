import { captureScreen } from './captureScreen';
import { DEVANAGARI_NAME, LARGE_AMOUNT, LONG_NAME } from './extremeContent';
import {
  captureListStates,
  captureStubbedScreen,
  stubItems,
} from './listScenarios';

const STATEMENT_PATH = /^\/dealers\/[\w-]+\/statement$/;

async function stubExtremeContent(app) {
  await stubItems(app, '/dealers', (dealer, index) => ({
    ...dealer,
    name: index % 2 === 0 ? LONG_NAME : DEVANAGARI_NAME,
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

async function openListAsAdmin({ app }) {
  await app.openTab('More');
  await app.press(/^Dealers/);
}

async function openAccountAsAdmin({ page, app }) {
  await openListAsAdmin({ app });
  await page.getByLabel('Search', { exact: true }).fill('Green Valley');
  await app.press('Green Valley Agro');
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
captureScreen('list for an admin', { as: 'admin' }, async ({ page, app }) => {
  await openListAsAdmin({ app });
  await page.getByRole('radio', { name: 'Highest outstanding' }).click();
});

captureScreen('account', { as: 'rep' }, openAccount);
captureScreen('account for an admin', { as: 'admin' }, openAccountAsAdmin);
captureScreen('account for a dealer', { as: 'dealer' }, ({ app }) =>
  app.openTab('Account'),
);
captureScreen('account read only', { as: 'restrictedDealer' }, ({ app }) =>
  app.openTab('Account'),
);
captureScreen('account of another rep', { as: 'secondRep' }, openAccount);
captureScreen('account menu', { as: 'admin' }, async context => {
  await openAccountAsAdmin(context);
  await context.app.press('More actions');
});
captureScreen('account offline', { as: 'rep' }, async context => {
  await context.app.openTab('Dealers');
  await context.page.getByRole('radio', { name: 'By name' }).waitFor();
  await context.app.goOffline();
  await openAccount(context);
});
captureStubbedScreen(
  'account loading',
  { user: 'dealer', stub: app => app.holdRequests('/balances') },
  ({ app }) => app.openTab('Account'),
);
captureStubbedScreen(
  'account error',
  { user: 'dealer', stub: app => app.failRequests('/balances') },
  ({ app }) => app.openTab('Account'),
);
captureStubbedScreen(
  'account with extreme content',
  { stub: stubExtremeContent },
  openExtremeAccount,
);

captureStubbedScreen(
  'statement with extreme content',
  { stub: stubExtremeContent },
  async context => {
    await openExtremeAccount(context);
    await context.page.getByText('Share PDF').waitFor();
    await context.app.scrollToEnd();
  },
);
captureScreen('statement of last month', { as: 'rep' }, async context => {
  await openAccount(context);
  await context.page.getByRole('radio', { name: 'Last month' }).click();
  await context.page.getByText(/^Balance on/).waitFor();
  await context.app.scrollToEnd();
});
captureScreen('statement date sheet', { as: 'rep' }, async context => {
  await openAccount(context);
  await context.page.getByRole('radio', { name: 'Dates' }).click();
});
captureScreen('statement error', { as: 'rep' }, async context => {
  await context.app.failRequests(STATEMENT_PATH);
  await openAccount(context);
});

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
