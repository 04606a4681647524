import { demoUsers } from '../support/demoUsers';
import { captureScreen } from './captureScreen';

/** Signs the rep in only after `stub` has changed what the server answers. */
export function captureStubbedScreen(title, { stub, user = 'rep' }, arrange) {
  captureScreen(title, {}, async context => {
    await stub(context.app);
    await context.app.signIn(demoUsers[user]);
    await arrange(context);
  });
}

/** Replaces each item of the list at `path` with the result of `mapItem`. */
export function stubItems(app, path, mapItem) {
  return app.stubResponse(path, page => ({
    ...page,
    items: page.items.map(mapItem),
  }));
}

/** Registers the states of the rep's tab `tabName`, which lists `path`. */
export function captureListStates({ tabName, path, stubExtremeContent }) {
  const openTab = ({ app }) => app.openTab(tabName);
  const stubs = {
    'list loading': app => app.holdRequests(path),
    'list empty': app => app.emptyList(path),
    'list error': app => app.failRequests(path),
    'list with extreme content': stubExtremeContent,
  };

  captureScreen('list', { as: 'rep' }, openTab);
  for (const [title, stub] of Object.entries(stubs)) {
    captureStubbedScreen(title, { stub }, openTab);
  }
  captureScreen('list without matches', { as: 'rep' }, async context => {
    await openTab(context);
    await context.page.getByLabel('Search', { exact: true }).fill('tractor');
  });
}

/** Opens the newest record with this status in the list on screen. */
export async function openRecord({ page }, statusLabel) {
  await page.getByRole('radio', { name: statusLabel }).click();
  await page
    .getByRole('button', { name: `, ${statusLabel},` })
    .filter({ visible: true })
    .first()
    .click();
}
