import { captureScreen } from './captureScreen';
import { DEVANAGARI_NAME, LARGE_AMOUNT, LONG_NAME } from './extremeContent';

const REPORT_PATHS = /^\/reports\/(orders|collections|expenses)$/;
const EMPTY_REPORT = { count: 0, amount: 0, items: [], nextCursor: null };

function withExtremeContent(report) {
  return {
    ...report,
    count: 1_000_000,
    amount: LARGE_AMOUNT,
    items: report.items.map((group, index) => ({
      ...group,
      name: index % 2 === 0 ? LONG_NAME : DEVANAGARI_NAME,
      amount: LARGE_AMOUNT / (index + 1),
    })),
  };
}

function captureReport(title, { as = 'admin', stub }, arrange) {
  captureScreen(title, { as }, async ({ page, app }) => {
    await stub?.(app);
    await app.press(/^Approved orders by month/);
    await arrange?.({ page, app });
  });
}

async function scrollToHeading(page, name) {
  await page
    .getByRole('button', { name: /of the total/ })
    .first()
    .waitFor();
  await page
    .getByRole('heading', { name })
    .evaluate(heading => heading.scrollIntoView());
}

captureReport('sales', {});
captureReport('sales breakdown', {}, ({ page }) =>
  scrollToHeading(page, 'By dealer'),
);
captureReport('month figures', {}, ({ app }) => app.press('Show figures'));
captureReport('financial year', {}, ({ page }) =>
  page.getByRole('radio', { name: 'Financial year' }).click(),
);
captureReport('dates', {}, ({ page }) =>
  page.getByRole('radio', { name: 'Dates' }).click(),
);
captureReport('collections', { as: 'rep' }, ({ app }) =>
  app.openTab('Collections'),
);
captureReport('expenses', {}, async ({ page, app }) => {
  await app.openTab('Expenses');
  await scrollToHeading(page, 'By category');
});
captureReport('dealer', { as: 'dealer' });
captureReport('all groups', {}, async ({ page, app }) => {
  await scrollToHeading(page, 'By product');
  await app.press('View all');
});
captureReport('list behind a product', {}, async ({ app }) => {
  await app.press(/of the total, [\d,.]+ (kg|L|bags?)$/);
});

const stubExtremeContent = app =>
  app.stubResponse(REPORT_PATHS, withExtremeContent);
captureReport('extreme', { stub: stubExtremeContent });
captureReport('extreme breakdown', { stub: stubExtremeContent }, ({ page }) =>
  scrollToHeading(page, 'By dealer'),
);

captureReport('loading', { stub: app => app.holdRequests(REPORT_PATHS) });
captureReport('empty', {
  stub: app => app.stubResponse(REPORT_PATHS, EMPTY_REPORT),
});
captureReport('error', { stub: app => app.failRequests(REPORT_PATHS) });
captureReport('offline', {}, async ({ app }) => {
  await app.goOffline();
  await app.openTab('Expenses');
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
