import { expect, test } from './fixtures';

test('a factory manager plans from the totals, and dispatches with a note', async ({
  page,
  app,
  company,
}) => {
  const rep = await company.createUser({ role: 'rep' });
  const factory = await company.createUser({ role: 'factory' });
  const product = await company.createProduct({ name: 'Urea', unit: 'bag' });
  const createOrder = (qty, status) =>
    company.createOrder(rep, { lines: [{ product, qty }], status });
  const approvedOrder = await createOrder(120, 'approved');
  await createOrder(220, 'in_production');
  await createOrder(5000, 'submitted');
  const readyOrder = await createOrder(40, 'ready');
  await app.signIn(factory);
  await app.openTab(/^Production/);

  await test.step('the totals lead to their orders', async () => {
    await app.press('To produce, Urea: 340 bags');
    await app.press('In 2 orders');
    await expect(
      page.getByRole('button', {
        name: `${approvedOrder.number} · Today, Approved, 120 bags`,
      }),
    ).toBeVisible();
    await app.press('Back');
    await app.waitForHeading('To produce');
    await app.press('Back');
  });

  await test.step('the note appears in the history', async () => {
    await app.openTab('Ready 1');
    await app.press(readyOrder.dealerName);
    await app.waitForHeading(readyOrder.number);
    await app.press('Mark dispatched');
    await page.getByLabel('Note (optional)').fill('MH 15 AB 1234, DN 771');
    await app.press(/^Mark dispatched$/);
    await expect(
      page.getByLabel(/^Dispatched, .*MH 15 AB 1234, DN 771$/),
    ).toBeVisible();
  });

  await expect(page.getByText('₹')).toHaveCount(0);
});
