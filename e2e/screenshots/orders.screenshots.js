import { captureScreen } from './captureScreen';
import {
  DEVANAGARI_NAME,
  LONG_NAME,
  withExtremeContent,
} from './extremeContent';
import { captureListStates, openRecord, stubItems } from './listScenarios';
import {
  captureDetailStates,
  captureFormStates,
  holdLongTimeouts,
} from './recordScenarios';

const ORDER_PATH = /^\/orders\/[\w-]+$/;

async function openOrder(context, statusLabel) {
  await context.app.openTab('Orders');
  await openRecord(context, statusLabel);
}

async function openNewOrder({ app }) {
  await app.openTab('Orders');
  await app.press('New order');
}

async function openDealerPicker({ app }) {
  await openNewOrder({ app });
  await app.press('Choose a dealer');
}

async function openProductPicker({ app }) {
  await openNewOrder({ app });
  await app.press('Add products');
}

async function selectProducts({ page, app }) {
  await openDealerPicker({ app });
  await app.press('Green Valley Agro');
  await app.press('Add products');
  for (const name of ['Zinc sulphate', 'Neem oil']) {
    await page.getByLabel('Search products').fill(name);
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByLabel('Search products').clear();
}

async function fillOrder({ page, app }) {
  await selectProducts({ page, app });
  await app.press('Add 2 products');
  await page.getByLabel('Quantity of Zinc sulphate').fill('10');
  await page.getByLabel('Quantity of Neem oil').fill('3');
  await page.getByLabel('Quantity of Neem oil').blur();
  await page.getByText('Items (2)').hover();
  await page.mouse.wheel(0, -1000);
}

async function submitOffline(context) {
  await fillOrder(context);
  await context.app.goOffline();
  await holdLongTimeouts(context);
  await context.app.press('Submit order');
  await context.page.getByText('Waiting to sync').last().waitFor();
}

function capturePickerStates({ title, path, open }) {
  const withExtremeName = (item, index) => ({
    ...item,
    name: index % 2 === 0 ? LONG_NAME : DEVANAGARI_NAME,
  });
  const stubs = {
    loading: app => app.holdRequests(path),
    empty: app => app.emptyList(path),
    error: app => app.failRequests(path),
    'with extreme content': app => stubItems(app, path, withExtremeName),
  };

  captureScreen(title, { as: 'rep' }, open);
  for (const [state, stub] of Object.entries(stubs)) {
    captureScreen(`${title} ${state}`, { as: 'rep', stub }, open);
  }
  captureScreen(
    `${title} empty for an admin`,
    { as: 'admin', stub: stubs.empty },
    open,
  );
  captureScreen(`${title} without matches`, { as: 'rep' }, async context => {
    await open(context);
    await context.page
      .getByLabel(/^Search (dealers|products)$/)
      .fill('tractor');
  });
}

captureListStates({
  tabName: 'Orders',
  path: '/orders',
  stubExtremeContent: app => stubItems(app, '/orders', withExtremeContent),
});
captureScreen('list filtered', { as: 'admin' }, async ({ page, app }) => {
  await app.openTab('Orders');
  await page.getByRole('radio', { name: 'Approved' }).click();
});
captureScreen('list for a dealer', { as: 'restrictedDealer' }, ({ app }) =>
  app.openTab('Orders'),
);
captureScreen(
  'list empty for a dealer',
  { as: 'restrictedDealer', stub: app => app.emptyList('/orders') },
  ({ app }) => app.openTab('Orders'),
);
captureScreen('list for the factory', { as: 'factory' }, ({ app }) =>
  app.openTab('Orders'),
);

captureScreen('list offline', { as: 'rep' }, async context => {
  await submitOffline(context);
  await context.app.press('Back');
});

captureScreen('filter sheet', { as: 'rep' }, async ({ page, app }) => {
  await app.openTab('Orders');
  await app.press('Filters');
  await page.getByRole('checkbox', { name: 'Approved' }).click();
});

captureScreen(
  'list with several filters',
  { as: 'superadmin' },
  async ({ page, app }) => {
    await app.openTab('Orders');
    await app.press('Filters');
    await page.getByRole('checkbox', { name: 'Submitted' }).click();
    await page.getByRole('checkbox', { name: 'Approved' }).click();
    await app.press('Show results');
  },
);
captureScreen(
  'list of the last status',
  { as: 'rep' },
  async ({ page, app }) => {
    await app.openTab('Orders');
    await app.press('Filters');
    await page.getByRole('checkbox', { name: 'Rejected' }).click();
    await app.press('Show results');
  },
);

captureScreen('form empty', { as: 'rep' }, openNewOrder);
captureScreen('form errors', { as: 'rep' }, async ({ app }) => {
  await openNewOrder({ app });
  await app.press('Submit order');
});
capturePickerStates({
  title: 'dealer picker',
  path: '/dealers',
  open: openDealerPicker,
});
capturePickerStates({
  title: 'product picker',
  path: '/products',
  open: openProductPicker,
});
captureScreen('product picker with a selection', { as: 'rep' }, selectProducts);
captureFormStates({ path: '/orders', fillForm: fillOrder });
captureScreen('form', { as: 'rep' }, fillOrder);
captureScreen('form for an admin', { as: 'admin' }, fillOrder);

captureScreen('form line errors', { as: 'admin' }, async context => {
  await fillOrder(context);
  await context.page.getByLabel('Price of Zinc sulphate').fill('250.505');
  await context.page.getByLabel('Quantity of Neem oil').fill('1000001');
  await context.app.press('Submit order');
});

captureScreen('form with extreme content', { as: 'rep' }, async context => {
  await context.app.stubResponse(ORDER_PATH, withExtremeContent);
  await openOrder(context, 'Rejected');
  await context.page.getByText('₹99,99,99,999.99').last().waitFor();
  await context.app.press('Edit and resubmit');
  await context.page.getByLabel('Quantity of').last().scrollIntoViewIfNeeded();
});

captureScreen('form price changed', { as: 'rep' }, async context => {
  const { page, app } = context;
  await fillOrder(context);
  const { items: products } = await app.api.get('/products?q=zinc sulphate');
  const priceChanges = products.slice(0, 1).map(product => ({
    productId: product.id,
    productName: product.name,
    previousPrice: product.unitPrice,
    currentPrice: product.unitPrice + 15,
  }));
  await app.stubResponse(
    '/orders',
    { code: 'price_changed', message: 'Stub', priceChanges },
    422,
  );
  await app.press('Submit order');
  await page.getByText('Prices have changed').waitFor();
});

for (const statusLabel of ['Draft', 'In production', 'Rejected', 'Delivered']) {
  captureScreen(`detail ${statusLabel}`, { as: 'rep' }, context =>
    openOrder(context, statusLabel),
  );
}
captureDetailStates({
  label: 'order',
  path: '/orders',
  openList: ({ app }) => app.openTab('Orders'),
});
captureScreen('detail for a superadmin', { as: 'superadmin' }, context =>
  openOrder(context, 'Approved'),
);
captureScreen(
  'detail status history',
  { as: 'rep', scrollTo: page => page.getByText('Status history') },
  context => openOrder(context, 'Dispatched'),
);
captureScreen(
  'detail for the admin who created it',
  { as: 'admin' },
  async context => {
    const user = await context.app.api.get('/me');
    await context.app.stubResponse(ORDER_PATH, order => ({
      ...order,
      version: order.version + 1,
      createdBy: user.id,
      createdByName: user.name,
      statusEvents: order.statusEvents.map(event => ({
        ...event,
        byUserId: user.id,
        byUserName: user.name,
      })),
      allowedActions: [],
    }));
    await openOrder(context, 'Submitted');
  },
);
captureScreen('detail for the factory', { as: 'factory' }, context =>
  openOrder(context, 'Ready'),
);
captureScreen('detail with extreme content', { as: 'rep' }, async context => {
  await context.app.stubResponse(ORDER_PATH, withExtremeContent);
  await openOrder(context, 'Approved');
});
captureScreen('detail waiting to sync', { as: 'rep' }, submitOffline);

captureScreen('reject without a reason', { as: 'admin' }, async context => {
  await openOrder(context, 'Submitted');
  await context.app.press(/^Reject$/);
  await context.app.press('Reject order');
});

captureScreen('form over the credit limit', { as: 'rep' }, async context => {
  await fillOrder(context);
  await context.page.getByLabel('Quantity of').first().fill('2500');
});
captureScreen('form repeating an order', { as: 'rep' }, async context => {
  await openOrder(context, 'Delivered');
  await context.app.press('Repeat order');
});
captureScreen(
  'detail with payments',
  {
    as: 'admin',
    scrollTo: page => page.getByRole('heading', { name: 'Collections' }),
  },
  async ({ page, app }) => {
    const { items } = await app.api.get('/collections?limit=500');
    const { orderNumber } = items.find(
      ({ orderNumber, status }) => orderNumber && status === 'confirmed',
    );
    await app.openTab('Orders');
    await page.getByLabel('Search', { exact: true }).fill(orderNumber);
    await app.press(orderNumber);
    await page.getByText(/ collected$/).waitFor();
  },
);

captureScreen('form for a dealer', { as: 'dealer' }, openNewOrder);
captureScreen('form discard question', { as: 'rep' }, async context => {
  await fillOrder(context);
  await context.app.press('Discard');
});
captureScreen('detail for a dealer', { as: 'dealer' }, context =>
  openOrder(context, 'Delivered'),
);
captureScreen('detail delete question', { as: 'rep' }, async context => {
  await openOrder(context, 'Draft');
  await context.app.press(/^Delete/);
});
