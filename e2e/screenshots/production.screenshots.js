import { captureScreen, disconnect, pullToRefresh } from './captureScreen';
import { getExtremeName, withExtremeContent } from './extremeContent';
import { stubItems } from './listScenarios';

const TOTALS_PATH = '/production/totals';

function captureBoard(title, options, arrange) {
  captureScreen(title, { as: 'factory', ...options }, async context => {
    await context.app.openTab(/^Production/);
    await arrange?.(context);
  });
}

async function stubExtremeContent(app) {
  await stubItems(app, '/orders', withExtremeContent);
  await stubItems(app, TOTALS_PATH, (total, index) => ({
    ...total,
    productName: getExtremeName(index),
    qty: 999_999.999,
  }));
}

async function openStageChange({ app }) {
  await app.openTab(/^Ready/);
  await app.press('Mark dispatched');
}

function openTotals({ app }) {
  return app.press('To produce');
}

captureBoard('board');
captureBoard('board loading', { stub: app => app.holdRequests('/orders') });
captureBoard('board empty', {
  stub: async app => {
    await app.emptyList('/orders');
    await app.stubResponse('/dashboard', dashboard => ({
      ...dashboard,
      orders: dashboard.orders.map(({ status }) => ({ status, count: 0 })),
    }));
  },
});
captureBoard('board error', { stub: app => app.failRequests('/orders') });
captureBoard('board offline', {}, disconnect);
captureBoard('board refreshing', {}, pullToRefresh);
captureBoard('board loading more', {
  stub: app => app.holdNextPage('/orders'),
  scrollTo: page => page.getByLabel('Loading more'),
});
captureBoard('board with extreme content', { stub: stubExtremeContent });
captureScreen('board for a superadmin', { as: 'superadmin' }, ({ app }) =>
  app.openFromMore(/^Production/),
);

captureBoard('stage change', {}, openStageChange);
captureBoard(
  'stage change saving',
  { stub: app => app.holdRequests(/\/transition$/) },
  async context => {
    await openStageChange(context);
    await context.app.press(/^Mark dispatched$/);
  },
);

captureBoard('totals', {}, openTotals);
for (const [state, stub] of Object.entries({
  loading: app => app.holdRequests(TOTALS_PATH),
  empty: app => app.emptyList(TOTALS_PATH),
  error: app => app.failRequests(TOTALS_PATH),
  'with extreme content': stubExtremeContent,
})) {
  captureBoard(`totals ${state}`, { stub }, openTotals);
}
captureBoard('totals offline', {}, async context => {
  await disconnect(context);
  await openTotals(context);
});
