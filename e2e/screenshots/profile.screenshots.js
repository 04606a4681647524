import { captureScreen } from './captureScreen';

captureScreen('rep', { as: 'rep' }, ({ app }) => app.press('Open profile'));

captureScreen('dealer', { as: 'dealer' }, ({ app }) =>
  app.press('Open profile'),
);

captureScreen('factory tab', { as: 'factory' }, ({ app }) =>
  app.openTab('Profile'),
);

captureScreen('theme', { as: 'rep' }, async ({ app }) => {
  await app.press('Open profile');
  await app.press('Theme');
});

captureScreen('sign out', { as: 'rep' }, async ({ app }) => {
  await app.press('Open profile');
  await app.press('Sign out');
});

captureScreen('change password', { as: 'rep' }, async ({ app }) => {
  await app.press('Open profile');
  await app.press('Change password');
  await app.press('Save password');
});

captureScreen('admin', { as: 'admin' }, ({ app }) => app.press('Open profile'));
