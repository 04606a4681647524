import { swipeRow } from '../support/swipeRow';
import { expect, test } from './fixtures';

function findRow(page, name) {
  return page.getByRole('button', { name }).filter({ visible: true });
}

async function getStatus(user, path) {
  return (await user.api.get(path)).status;
}

test('a swipe reveals a decision, and only a tap takes it', async ({
  page,
  app,
  company,
}) => {
  const rep = await company.createUser({ role: 'rep' });
  const order = await company.createOrder(rep);
  await app.signIn(company.superadmin);
  await app.openTab('Approvals');

  await swipeRow(page, findRow(page, order.number), 300);

  await expect(findRow(page, /^Approve$/)).toBeVisible();
  expect(await getStatus(rep, `/orders/${order.id}`)).toBe('submitted');

  await app.press(/^Approve$/);

  await expect(
    page.getByRole('heading', { name: 'All caught up' }),
  ).toBeVisible();
  expect(await getStatus(rep, `/orders/${order.id}`)).toBe('approved');
});

test("an admin clears the morning's inbox", async ({ page, app, company }) => {
  const rep = await company.createUser({ role: 'rep' });
  const admin = await company.createUser({ role: 'admin' });
  const today = new Date().toLocaleDateString('en-CA', {
    timeZone: admin.company.timeZone,
  });
  const dealer = await company.createDealer({ creditLimit: 400 });
  const overLimitOrder = await company.createOrder(rep, { dealer });
  const plainOrder = await company.createOrder(rep);
  const cheque = {
    dealerId: plainOrder.dealerId,
    amount: 500,
    mode: 'cheque',
    reference: '004512',
    collectedOn: today,
  };
  const collection = await rep.api.post('/collections', cheque);
  const duplicate = await rep.api.post('/collections', cheque);
  const expense = await rep.api.post('/expenses', {
    category: 'travel',
    amount: 850,
    spentOn: today,
    description: 'Bus to Sinnar',
    shouldSubmit: true,
  });
  await app.signIn(admin);
  await app.openTab('Approvals');
  await expect(page.getByText('5 waiting · oldest first')).toBeVisible();

  await test.step('approve everything without a warning together', async () => {
    await app.press(/^Select$/);
    await app.press('Select all without warnings');
    await app.press('Approve 2');
    await app.press('Approve 2 items');
    await expect(page.getByText('2 of 2 approved')).toBeVisible();
    await app.press('Done');
    await expect(page.getByText('2 of 2 approved')).toBeHidden();
  });

  await test.step('reject the duplicate cheque with a swipe', async () => {
    const row = findRow(page, `Same cheque as ${collection.number}`);
    await swipeRow(page, row, -200);
    await app.press(/^Reject$/);
    await page.getByRole('radio', { name: 'Duplicate payment' }).click();
    await app.press('Reject collection');
    await expect(page.getByText('2 waiting · oldest first')).toBeVisible();
  });

  await test.step('decide the rest from their details', async () => {
    await app.press('₹600 over credit limit');
    await app.waitForHeading(overLimitOrder.number);
    await app.press(/^Reject$/);
    await page.getByRole('radio', { name: 'Over the credit limit' }).click();
    await app.press('Reject order');
    await app.waitForHeading(collection.number);
    await app.press(/^Confirm$/);
    await expect(
      page.getByRole('heading', { name: 'All caught up' }),
    ).toBeVisible();
  });

  const actualStatuses = await Promise.all(
    [
      `/orders/${overLimitOrder.id}`,
      `/orders/${plainOrder.id}`,
      `/collections/${collection.id}`,
      `/collections/${duplicate.id}`,
      `/expenses/${expense.id}`,
    ].map(path => getStatus(rep, path)),
  );
  expect(actualStatuses).toEqual([
    'rejected',
    'approved',
    'confirmed',
    'rejected',
    'approved',
  ]);
});
