import { captureScreen, pullToRefresh } from './captureScreen';

/** Replaces each item of the list at `path` with the result of `mapItem`. */
export function stubItems(app, path, mapItem) {
  return app.stubResponse(path, page => ({
    ...page,
    items: page.items.map(mapItem),
  }));
}

/**
 * Registers the states of a searchable list of `path`, under titles that start with
 * `title`. `open` navigates to it, by default through the tab `tabName`. A list that
 * is cached whole has no next page, and passes `isPaged: false`.
 */
export function captureListStates({
  title = 'list',
  as = 'rep',
  path,
  tabName,
  open = ({ app }) => app.openTab(tabName),
  isPaged = true,
  stubExtremeContent,
}) {
  const stubs = {
    loading: app => app.holdRequests(path),
    empty: app => app.emptyList(path),
    error: app => app.failRequests(path),
    'with extreme content': stubExtremeContent,
  };

  captureScreen(title, { as }, open);
  for (const [state, stub] of Object.entries(stubs)) {
    captureScreen(`${title} ${state}`, { as, stub }, open);
  }
  captureScreen(`${title} without matches`, { as }, async context => {
    await open(context);
    await context.page.getByLabel('Search', { exact: true }).fill('tractor');
  });
  captureScreen(`${title} refreshing`, { as }, async context => {
    await open(context);
    await pullToRefresh(context);
  });
  if (isPaged) {
    const stub = app => app.holdNextPage(path);
    const scrollTo = page => page.getByLabel('Loading more');
    captureScreen(`${title} loading more rows`, { as, stub, scrollTo }, open);
  }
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
