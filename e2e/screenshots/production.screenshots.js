import { captureScreen } from './captureScreen';
import { withExtremeContent } from './extremeContent';
import { captureStubbedScreen, stubItems } from './listScenarios';

function captureStubbedBoard(title, stub) {
  captureStubbedScreen(title, { stub, user: 'factory' }, ({ app }) =>
    app.openTab(/^Production/),
  );
}

captureScreen('board', { as: 'factory' }, ({ app }) =>
  app.openTab(/^Production/),
);
captureStubbedBoard('board loading', app => app.holdRequests('/orders'));
captureStubbedBoard('board empty', app => app.emptyList('/orders'));
captureStubbedBoard('board error', app => app.failRequests('/orders'));
captureStubbedBoard('board with extreme content', app =>
  stubItems(app, '/orders', withExtremeContent),
);

captureScreen('stage change', { as: 'factory' }, async ({ page, app }) => {
  await app.openTab(/^Production/);
  await app.openTab(/^Ready/);
  await page.getByRole('button', { name: 'Mark dispatched' }).first().click();
});

captureScreen('totals', { as: 'factory' }, async ({ app }) => {
  await app.openTab(/^Production/);
  await app.press('To produce');
});

captureScreen('board offline', { as: 'factory' }, async ({ page, app }) => {
  await app.openTab(/^Production/);
  await page.getByText('To produce').waitFor();
  await app.goOffline();
});

captureScreen(
  'board for a superadmin',
  { as: 'superadmin' },
  async ({ app }) => {
    await app.openTab('More');
    await app.press(/^Production/);
  },
);
