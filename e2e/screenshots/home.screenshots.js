import { demoUsers } from '../support/demoUsers';
import { DEVANAGARI_NAME, LARGE_AMOUNT, LONG_NAME } from './extremeContent';
import { captureScreen } from './captureScreen';

['rep', 'admin', 'superadmin', 'factory', 'dealer', 'restrictedDealer'].forEach(
  role =>
    captureScreen(role, { as: role }, ({ page }) =>
      page.getByText('Your work').waitFor(),
    ),
);

captureScreen('loading', {}, async ({ app }) => {
  await app.holdRequests('/dashboard');
  await app.signIn(demoUsers.rep);
});

captureScreen('error', {}, async ({ page, app }) => {
  await app.failRequests('/dashboard');
  await app.signIn(demoUsers.rep);
  await page.getByRole('button', { name: 'Try again' }).waitFor();
});

captureScreen('offline', { as: 'rep' }, async ({ page, app }) => {
  await page.getByText('Your work').waitFor();
  await app.goOffline();
});

captureScreen('rep scrolled', { as: 'rep' }, async ({ page, app }) => {
  await page.getByText('Your work').waitFor();
  await app.scrollToEnd();
});

captureScreen('attention list', { as: 'rep' }, ({ app }) =>
  app.press('View all'),
);

captureScreen('new company', {}, async ({ page, app }) => {
  await app.emptyList(/^\/(dealers|users|orders|collections|expenses)$/);
  await app.signIn(demoUsers.superadmin);
  await page.getByText('Get started').waitFor();
});

captureScreen('extreme content', {}, async ({ page, app }) => {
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
  await app.signIn(demoUsers.dealer);
  await page.getByText('Your work').waitFor();
});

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
