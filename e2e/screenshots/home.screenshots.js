import { demoUsers } from '../support/demoUsers';
import { captureScreen, disconnect, pullToRefresh } from './captureScreen';
import { DEVANAGARI_NAME, LARGE_AMOUNT, LONG_NAME } from './extremeContent';

const USERS = [
  'rep',
  'admin',
  'superadmin',
  'factory',
  'dealer',
  'restrictedDealer',
];

async function stubNewCompany(app) {
  await app.emptyList(/^\/(dealers|users|orders|collections|expenses)$/);
  await app.stubResponse('/dashboard', {
    orders: [],
    collections: [],
    expenses: [],
  });
  await app.stubResponse('/reports/summary', summary => ({
    ...summary,
    approvedCount: 0,
    approvedAmount: 0,
    collectedAmount: 0,
    outstandingAmount: 0,
    months: summary.months.map(month => ({ ...month, amount: 0 })),
  }));
}

async function stubExtremeContent(app) {
  await app.stubResponse('/me', user => ({
    ...user,
    name: DEVANAGARI_NAME,
    dealerName: LONG_NAME,
  }));
  await app.stubResponse('/dashboard', dashboard => ({
    ...dashboard,
    orders: dashboard.orders.map(({ status }) => ({
      status,
      count: 12345,
      amount: LARGE_AMOUNT,
    })),
  }));
  await app.stubResponse('/reports/summary', summary => ({
    ...summary,
    approvedAmount: LARGE_AMOUNT,
    collectedAmount: LARGE_AMOUNT,
    outstandingAmount: LARGE_AMOUNT,
  }));
}

const findTiles = page => page.getByText('Your work');
const findAttentionSection = page => page.getByText('Needs your attention');

for (const user of USERS) {
  captureScreen(user, { as: user });
}
captureScreen('loading', {
  as: 'rep',
  stub: app => app.holdRequests('/dashboard'),
});
captureScreen('error', {
  as: 'rep',
  stub: app => app.failRequests('/dashboard'),
});
captureScreen('offline', { as: 'rep' }, disconnect);
captureScreen('refreshing', { as: 'rep' }, pullToRefresh);
captureScreen('new company', { as: 'superadmin', stub: stubNewCompany });
captureScreen('extreme content', { as: 'dealer', stub: stubExtremeContent });
captureScreen('tiles with extreme content', {
  as: 'dealer',
  stub: stubExtremeContent,
  scrollTo: findTiles,
});

captureScreen('attention', { as: 'rep', scrollTo: findAttentionSection });
captureScreen('attention empty', {
  as: 'admin',
  stub: stubNewCompany,
  scrollTo: findAttentionSection,
});
captureScreen('attention list', { as: 'rep' }, ({ app }) =>
  app.press('View all'),
);

captureScreen('more', { as: 'superadmin' }, ({ app }) => app.openTab('More'));
captureScreen('more for an admin', { as: 'admin' }, ({ app }) =>
  app.openTab('More'),
);

captureScreen('crash', {}, async ({ page, app }) => {
  // React logs the render error that this scenario causes.
  await page.evaluate(() => {
    console.error = () => {};
  });
  await app.stubResponse('/reports/summary', summary => ({
    ...summary,
    months: null,
  }));
  await app.signIn(demoUsers.rep);
  await page.getByText('Something went wrong').waitFor();
});
