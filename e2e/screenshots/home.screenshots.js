import { demoUsers } from '../support/demoUsers';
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
