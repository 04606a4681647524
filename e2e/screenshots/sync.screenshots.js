import { demoUsers } from '../support/demoUsers';
import { captureScreen } from './captureScreen';
import { LONG_NAME } from './extremeContent';

/** Signs the rep in, and goes offline once the working set has arrived. */
async function startOffline({ page, app }) {
  await app.signIn(demoUsers.rep);
  await page.waitForFunction(() =>
    ['dealers', 'products', 'order'].every(name =>
      localStorage.getItem(`cache:${name}:0`),
    ),
  );
  await app.goOffline();
}

async function queueOrder({ page, app }) {
  await app.openTab('Orders');
  await app.press('New order');
  await app.press('Choose a dealer');
  await app.press('Green Valley Agro');
  await app.press('Add products');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await app.press('Add 2 products');
  await page.getByLabel('Quantity of').first().fill('10');
  await app.press('Submit order');
  await page.getByText('and will be sent').waitFor();
  await app.press('Back');
}

async function queueCollection({ page, app }) {
  await app.openTab('Collections');
  await app.press('New collection');
  await app.press('Choose a dealer');
  await app.press('Kisan Seva Kendra');
  await page.getByLabel('Amount', { exact: true }).fill('25000');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await app.press('Submit collection');
  await page.getByText('and will be sent').waitFor();
  await app.press('Back');
}

async function queueWork(context) {
  await startOffline(context);
  await queueOrder(context);
  await queueCollection(context);
  await waitForToastToHide(context.page);
}

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': '*',
};

/** Reconnects with every write answered by `buildResponse`, which leaves the demo data unchanged. */
async function reconnectWithResponse({ page, app }, buildResponse) {
  await page.route(
    ({ pathname }) => ['/orders', '/collections'].includes(pathname),
    (route, request) =>
      request.method() === 'POST'
        ? route.fulfill(buildResponse(request.postDataJSON()))
        : route.fallback(),
  );
  await app.goOnline();
}

function reconnectWithRefusal(context, status, buildError) {
  return reconnectWithResponse(context, body => ({
    status,
    headers: { ...CORS_HEADERS, 'x-tillbook-request-id': 'stub' },
    json: buildError(body),
  }));
}

function buildRefusal({ lines }) {
  if (!lines) {
    const fieldErrors = [{ field: 'dealerId', code: 'inactive' }];
    return { code: 'validation_failed', fieldErrors };
  }
  const priceChanges = lines.map(({ productId, unitPrice }, index) => ({
    productId,
    productName: ['Zinc sulphate', LONG_NAME][index],
    previousPrice: unitPrice,
    currentPrice: unitPrice + 12.5,
  }));
  return { code: 'price_changed', priceChanges };
}

async function openSync({ page }) {
  await page.getByRole('button', { name: 'View', exact: true }).last().click();
  await page.getByRole('heading', { name: 'Sync', exact: true }).waitFor();
}

function waitForToastToHide(page) {
  return page
    .locator('[aria-hidden="true"]', { hasText: 'saved on this phone' })
    .last()
    .waitFor({ state: 'attached' });
}

captureScreen('everything sent', { as: 'rep' }, async ({ app }) => {
  await app.press('Open profile');
  await app.press('Sync: Everything is sent');
});

captureScreen('offline list', {}, async context => {
  await startOffline(context);
  await queueOrder(context);
  await waitForToastToHide(context.page);
});

captureScreen('waiting', {}, async context => {
  await queueWork(context);
  await openSync(context);
});

captureScreen('needs attention', {}, async context => {
  await queueWork(context);
  await openSync(context);
  await reconnectWithRefusal(context, 422, buildRefusal);
  await context.page.getByText('Needs attention (2)').waitFor();
});

captureScreen('discard question', {}, async context => {
  await queueWork(context);
  await openSync(context);
  await context.app.press('Discard');
});

async function openSyncWithOrder(context) {
  await startOffline(context);
  await queueOrder(context);
  await waitForToastToHide(context.page);
  await openSync(context);
}

async function failWithServerErrors(context) {
  await openSyncWithOrder(context);
  await reconnectWithRefusal(context, 500, () => ({ code: 'internal_error' }));
  await context.page.getByText('Needs attention (1)').waitFor();
}

captureScreen('server errors', {}, failWithServerErrors);
captureScreen('discard question after server errors', {}, async context => {
  await failWithServerErrors(context);
  await context.app.press('Discard');
});

async function blockWithFirewall(context) {
  await queueWork(context);
  await openSync(context);
  await reconnectWithResponse(context, () => ({
    status: 403,
    headers: CORS_HEADERS,
    body: '<h1>Blocked</h1>',
  }));
  await context.page.getByText('Set aside').waitFor();
}

captureScreen('blocked', {}, blockWithFirewall);
captureScreen('set aside', {}, async context => {
  await blockWithFirewall(context);
  await context.app.press('Set aside');
  await context.page.getByText('Needs attention (1)').waitFor();
});

async function disableAccount(context) {
  await queueWork(context);
  await reconnectWithRefusal(context, 401, () => ({
    code: 'account_disabled',
  }));
  await context.page.getByText('2 unsent entries').waitFor();
}

captureScreen('disabled user', {}, disableAccount);
captureScreen('disabled user entries', {}, async context => {
  await disableAccount(context);
  await context.app.press('View');
});

captureScreen('update required', {}, async context => {
  await queueWork(context);
  await reconnectWithRefusal(context, 426, () => ({ code: 'update_required' }));
  await context.page.getByText('Update Tillbook').waitFor();
});
