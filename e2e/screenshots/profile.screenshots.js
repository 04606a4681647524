import { captureScreen } from './captureScreen';
import { DEVANAGARI_NAME, LONG_NAME } from './extremeContent';

function captureProfile(title, options, arrange) {
  captureScreen(title, { as: 'rep', ...options }, async context => {
    await context.app.press('Open profile');
    await arrange?.(context);
  });
}

function stubExtremeContent(app) {
  return app.stubResponse('/me', user => ({
    ...user,
    name: LONG_NAME,
    email: 'siddhivinayak.krushi.seva.kendra@accounts.example.com',
    dealerName: DEVANAGARI_NAME,
    company: { ...user.company, name: LONG_NAME },
  }));
}

for (const user of ['rep', 'dealer', 'admin', 'superadmin']) {
  captureProfile(user, { as: user });
}
captureScreen('factory tab', { as: 'factory' }, ({ app }) =>
  app.openTab('Profile'),
);
captureProfile('extreme content', { as: 'dealer', stub: stubExtremeContent });
captureProfile('settings', {
  scrollTo: page => page.getByRole('heading', { name: 'Settings' }),
});
captureProfile('theme', {}, ({ app }) => app.press('Theme'));
captureProfile('sign out', {}, ({ app }) => app.press('Sign out'));

captureProfile('change password errors', {}, async ({ app }) => {
  await app.press('Change password');
  await app.press('Save password');
});
captureProfile(
  'change password saving',
  { stub: app => app.holdRequests('/me/password') },
  async ({ page, app }) => {
    await app.press('Change password');
    await page
      .getByLabel('Current password', { exact: true })
      .fill('old-password');
    await page.getByLabel('New password', { exact: true }).fill('new-password');
    await app.press('Save password');
  },
);
