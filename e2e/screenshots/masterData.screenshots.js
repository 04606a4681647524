import { demoUsers } from '../support/demoUsers';
import { captureScreen } from './captureScreen';
import { DEVANAGARI_NAME, LONG_NAME } from './extremeContent';

async function openFromMore(app, ...buttonNames) {
  await app.openTab('More');
  for (const name of buttonNames) {
    await app.press(name);
  }
}

function captureAsAdmin(title, ...buttonNames) {
  captureScreen(title, { as: 'admin' }, ({ app }) =>
    openFromMore(app, ...buttonNames),
  );
}

captureAsAdmin('products', 'Products');
captureAsAdmin('product form', 'Products', /Per bag/);
captureAsAdmin('product form errors', 'Products', 'New product', 'Add product');
captureAsAdmin(
  'product deactivation',
  'Products',
  /Per bag/,
  'Deactivate product',
);
captureAsAdmin('dealer form', /^Dealers$/, 'New dealer');
captureAsAdmin('rep picker', /^Dealers$/, 'New dealer', 'Sales representative');
captureAsAdmin('vehicles', 'Vehicles');
captureAsAdmin('vehicle history', 'Vehicles', /km, Asha Rao/);
captureAsAdmin('vehicle form', 'Vehicles', /km, Asha Rao/, 'Edit vehicle');

captureScreen('products empty', {}, async ({ app }) => {
  await app.emptyList('/products');
  await app.signIn(demoUsers.admin);
  await openFromMore(app, 'Products');
});

captureScreen(
  'products without matches',
  { as: 'admin' },
  async ({ page, app }) => {
    await openFromMore(app, 'Products');
    await page.getByPlaceholder('Search products').fill('tractor');
  },
);

captureScreen('products with extreme content', {}, async ({ app }) => {
  await app.stubResponse('/products', page => ({
    ...page,
    items: page.items.map((product, index) => ({
      ...product,
      name: index % 2 === 0 ? LONG_NAME : DEVANAGARI_NAME,
      unitPrice: 1_000_000,
      active: index !== 1,
    })),
  }));
  await app.signIn(demoUsers.admin);
  await openFromMore(app, 'Products');
});

captureScreen('vehicle without history', {}, async ({ app }) => {
  await app.emptyList('/expenses');
  await app.stubResponse('/reports/expenses', { count: 0, amount: 0 });
  await app.signIn(demoUsers.admin);
  await openFromMore(app, 'Vehicles', /km, Asha Rao/);
});

captureScreen('vehicle of a rep', { as: 'rep' }, async ({ app }) => {
  await app.press('Open profile');
  await app.press(/ km$/);
});

captureScreen('products error', {}, async ({ app }) => {
  await app.failRequests('/products');
  await app.signIn(demoUsers.admin);
  await openFromMore(app, 'Products');
});

captureScreen('vehicles empty', {}, async ({ app }) => {
  await app.emptyList('/vehicles');
  await app.signIn(demoUsers.admin);
  await openFromMore(app, 'Vehicles');
});
