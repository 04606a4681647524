import { expect } from '@playwright/test';
import { captureScreen } from './captureScreen';
import { withExtremeContent } from './extremeContent';
import {
  captureListStates,
  captureStubbedScreen,
  openRecord,
  stubItems,
} from './listScenarios';

const ORDER_PATH = /^\/orders\/[\w-]+$/;

async function openOrder(context, statusLabel) {
  await context.app.openTab('Orders');
  await openRecord(context, statusLabel);
}

async function openNewOrder({ app }) {
  await app.openTab('Orders');
  await app.press('New order');
}

async function openProductPicker({ page, app }) {
  await openNewOrder({ app });
  await app.press('Choose a dealer');
  await app.press('Green Valley Agro');
  await app.press('Add products');
  for (const name of ['Zinc sulphate', 'Neem oil']) {
    await page.getByLabel('Search products').fill(name);
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByLabel('Search products').clear();
}

async function fillOrder({ page, app }) {
  await openProductPicker({ page, app });
  await app.press('Add 2 products');
  await page.getByLabel('Quantity of Zinc sulphate').fill('10');
  await page.getByLabel('Quantity of Neem oil').fill('3');
  await page.getByLabel('Quantity of Neem oil').blur();
  await page.getByText('Items (2)').hover();
  await page.mouse.wheel(0, -1000);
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
captureScreen('list for the factory', { as: 'factory' }, ({ app }) =>
  app.openTab('Orders'),
);

captureScreen('list offline', { as: 'rep' }, async context => {
  await fillOrder(context);
  await context.app.goOffline();
  await context.app.press('Submit order');
  await context.page.getByText('Waiting to sync').last().waitFor();
  await context.app.press('Back');
});

captureScreen('filter sheet', { as: 'rep' }, async ({ page, app }) => {
  await app.openTab('Orders');
  await app.press('Filters');
  await page.getByRole('checkbox', { name: 'Approved' }).click();
});

captureScreen('form empty', { as: 'rep' }, openNewOrder);
captureScreen('form errors', { as: 'rep' }, async ({ app }) => {
  await openNewOrder({ app });
  await app.press('Submit order');
});
captureScreen('dealer picker', { as: 'rep' }, async ({ app }) => {
  await openNewOrder({ app });
  await app.press('Choose a dealer');
});
captureScreen('product picker', { as: 'rep' }, openProductPicker);
captureScreen('form', { as: 'rep' }, fillOrder);
captureScreen('form for an admin', { as: 'admin' }, fillOrder);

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
captureScreen('detail for an admin', { as: 'admin' }, context =>
  openOrder(context, 'Submitted'),
);
captureScreen('detail for the factory', { as: 'factory' }, context =>
  openOrder(context, 'Ready'),
);
captureScreen('detail with extreme content', { as: 'rep' }, async context => {
  await context.app.stubResponse(ORDER_PATH, withExtremeContent);
  await openOrder(context, 'Approved');
});
captureScreen('detail not found', { as: 'rep' }, async context => {
  await context.app.stubResponse(
    ORDER_PATH,
    { code: 'not_found', message: 'Stub' },
    404,
  );
  await openOrder(context, 'Approved');
});
captureScreen('detail waiting to sync', { as: 'rep' }, async context => {
  await fillOrder(context);
  await context.app.goOffline();
  await context.app.press('Submit order');
});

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
  { as: 'admin' },
  async ({ page, app }) => {
    const { items } = await app.api.get('/collections?limit=500');
    const { orderNumber } = items.find(
      ({ orderNumber, status }) => orderNumber && status === 'confirmed',
    );
    await app.openTab('Orders');
    await page.getByLabel('Search', { exact: true }).fill(orderNumber);
    await app.press(orderNumber);
    await page.getByText(/ collected$/).waitFor();
    await page.getByText('Status history').scrollIntoViewIfNeeded();
  },
);

captureScreen('list loading more', { as: 'admin' }, async ({ page, app }) => {
  await page.route(/\/orders\?.*cursor=/, () => {});
  await app.openTab('Orders');
  await page.getByRole('radio', { name: 'Delivered' }).click();
  await expect(async () => {
    await app.scrollToEnd();
    await expect(page.getByLabel('Loading more')).toBeInViewport({
      timeout: 500,
    });
  }).toPass({ timeout: 20_000 });
});
captureScreen('form for a dealer', { as: 'dealer' }, openNewOrder);
captureScreen('form discard question', { as: 'rep' }, async context => {
  await fillOrder(context);
  await context.app.press('Discard');
});
captureScreen('detail for a dealer', { as: 'dealer' }, context =>
  openOrder(context, 'Delivered'),
);
captureScreen('detail busy', { as: 'admin' }, async context => {
  await context.app.holdRequests(/\/transition$/);
  await openOrder(context, 'Submitted');
  await context.app.press(/^Approve$/);
});
captureScreen('detail delete question', { as: 'rep' }, async context => {
  await openOrder(context, 'Draft');
  await context.app.press(/^Delete/);
});

/** The read receipt is held, so that the demo data stays as it is. */
async function openFromNotification({ app }) {
  await app.holdRequests(/^\/notifications\/.*read/);
  await app.press('Notifications');
  await app.press(/^(Unread, )?Order /);
}

for (const [title, stubOrder] of [
  ['detail loading', app => app.holdRequests(ORDER_PATH)],
  ['detail error', app => app.failRequests(ORDER_PATH)],
]) {
  const stub = async app => {
    await app.emptyList('/orders');
    await stubOrder(app);
  };
  captureStubbedScreen(title, { stub }, openFromNotification);
}
