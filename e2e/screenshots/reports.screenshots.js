import { captureScreen, disconnect, pullToRefresh } from './captureScreen';
import { getExtremeName, LARGE_AMOUNT } from './extremeContent';
import { stubItems } from './listScenarios';

const REPORT_PATHS = /^\/reports\/(orders|collections|expenses)$/;
const EMPTY_REPORT = { count: 0, amount: 0, items: [], nextCursor: null };

function withExtremeContent(report) {
  return {
    ...report,
    count: 1_000_000,
    amount: LARGE_AMOUNT,
    items: report.items.map((group, index) => ({
      ...group,
      name: getExtremeName(index),
      amount: LARGE_AMOUNT / (index + 1),
    })),
  };
}

/** The server omits `qty` for a product whose unit changed between orders. */
function stubMixedUnits(app) {
  return stubItems(app, '/reports/orders', (group, index) =>
    index === 0 ? { ...group, qty: undefined } : group,
  );
}

function captureReport(title, options, arrange) {
  captureScreen(title, { as: 'admin', ...options }, async ({ page, app }) => {
    await app.press(/^Approved orders by month/);
    await arrange?.({ page, app });
  });
}

function findHeading(name) {
  return page => page.getByRole('heading', { name });
}

async function openAllGroups({ page }) {
  await page
    .getByRole('heading', { name: 'By dealer' })
    .locator('..')
    .getByRole('button', { name: 'View all' })
    .click();
}

captureReport('sales', {});
captureReport('sales breakdown', { scrollTo: findHeading('By dealer') });
captureReport('product in different units', {
  stub: stubMixedUnits,
  scrollTo: findHeading('By product'),
});
captureReport(
  'month figures',
  { scrollTo: findHeading('By month') },
  ({ app }) => app.press('Show figures'),
);
captureReport('financial year', {}, ({ page }) =>
  page.getByRole('radio', { name: 'Financial year' }).click(),
);
captureReport('dates', {}, ({ page }) =>
  page.getByRole('radio', { name: 'Dates' }).click(),
);
captureReport('collections', { as: 'rep' }, ({ app }) =>
  app.openTab('Collections'),
);
captureReport(
  'expenses',
  { as: 'superadmin', scrollTo: findHeading('By category') },
  ({ app }) => app.openTab('Expenses'),
);
captureReport('dealer', { as: 'dealer' });
captureReport('all groups', {}, openAllGroups);
captureReport(
  'all groups loading more',
  { stub: app => app.holdNextPage('/reports/orders') },
  openAllGroups,
);
captureReport('list behind a product', {}, async ({ app }) => {
  await app.press(/of the total, [\d,.]+ (kg|L|bags?)$/);
});

const stubExtremeContent = app =>
  app.stubResponse(REPORT_PATHS, withExtremeContent);
captureReport('extreme', { stub: stubExtremeContent });
captureReport('extreme breakdown', {
  stub: stubExtremeContent,
  scrollTo: findHeading('By dealer'),
});

captureReport('refreshing', {}, pullToRefresh);
captureReport('loading', { stub: app => app.holdRequests(REPORT_PATHS) });
captureReport('empty', {
  stub: app => app.stubResponse(REPORT_PATHS, EMPTY_REPORT),
});
captureReport('error', { stub: app => app.failRequests(REPORT_PATHS) });
captureReport('offline', {}, async context => {
  await disconnect(context);
  await context.app.openTab('Expenses');
});

captureReport(
  'export preparing',
  { stub: app => app.holdRequests('/exports/orders') },
  ({ app }) => app.press('Export orders'),
);
captureReport(
  'export too large',
  { stub: app => app.failRequests('/exports/orders', 422) },
  ({ app }) => app.press('Export orders'),
);
