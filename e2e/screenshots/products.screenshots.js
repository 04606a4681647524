import { captureScreen, disconnect } from './captureScreen';
import { getExtremeName } from './extremeContent';
import { captureListStates, stubItems } from './listScenarios';

const PRODUCT_PATH = /^\/products\/[\w-]+$/;

function captureProducts(title, buttonNames, stub) {
  captureScreen(title, { as: 'admin', stub }, ({ app }) =>
    app.openFromMore('Products', ...buttonNames),
  );
}

async function changePrice({ page, app }) {
  await app.openFromMore('Products', /Per bag/);
  await page.getByLabel('Price', { exact: true }).fill('1,425');
}

captureListStates({
  as: 'admin',
  path: '/products',
  open: ({ app }) => app.openFromMore(/^Products/),
  isPaged: false,
  stubExtremeContent: app =>
    stubItems(app, '/products', (product, index) => ({
      ...product,
      name: getExtremeName(index),
      unitPrice: 1_000_000,
      active: index !== 1,
    })),
});

captureProducts('form', [/Per bag/]);
captureProducts('form loading', [/Per bag/], app =>
  app.holdRequests(PRODUCT_PATH),
);
captureProducts('form not found', [/Per bag/], app =>
  app.stubNotFound(PRODUCT_PATH),
);
captureProducts('form errors', ['New product', 'Add product']);
captureProducts('deactivation', [/Per bag/, 'Deactivate product']);
captureScreen('form saving', { as: 'superadmin' }, async ({ page, app }) => {
  await changePrice({ page, app });
  await app.holdRequests(PRODUCT_PATH);
  await app.press('Save changes');
});
captureScreen('form offline', { as: 'admin' }, async context => {
  await changePrice(context);
  await disconnect(context);
  await context.app.press('Save changes');
});
