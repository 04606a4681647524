import { demoUsers } from '../support/demoUsers';
import { captureScreen } from './captureScreen';
import { withExtremeContent } from './extremeContent';

function captureStubbedBoard(title, stub) {
  captureScreen(title, {}, async ({ app }) => {
    await stub(app);
    await app.signIn(demoUsers.factory);
    await app.openTab(/^Production/);
  });
}

captureScreen('board', { as: 'factory' }, ({ app }) =>
  app.openTab(/^Production/),
);
captureStubbedBoard('board loading', app => app.holdRequests('/orders'));
captureStubbedBoard('board empty', app => app.emptyList('/orders'));
captureStubbedBoard('board error', app => app.failRequests('/orders'));
captureStubbedBoard('board with extreme content', app =>
  app.stubResponse('/orders', page => ({
    ...page,
    items: page.items.map(withExtremeContent),
  })),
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
