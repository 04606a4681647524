import { expect, test } from './fixtures';

function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function switchUser(page, app, user) {
  await app.openTab('Home');
  await app.press('Open profile');
  await app.press('Sign out');
  // The confirmation's button has the same name as the one that opens it.
  await app.waitForHeading('Sign out?');
  await app.press('Sign out');
  await app.signIn(user);
}

test("a rep's order is numbered, approved and delivered", async ({
  page,
  app,
  company,
}) => {
  await company.createDealer({ name: 'Green Valley Agro' });
  await company.createProduct({ name: 'Zinc sulphate', unitPrice: 250.5 });
  await company.createProduct({ name: 'Neem oil', unitPrice: 99.99 });
  const rep = await company.createUser({ role: 'rep' });
  const admin = await company.createUser({ role: 'admin' });
  const factory = await company.createUser({ role: 'factory' });

  await test.step('the rep submits it', async () => {
    await app.signIn(rep);
    await app.openTab('Orders');
    await app.press('New order');
    await app.press('Choose a dealer');
    await app.press('Green Valley Agro');
    await app.press('Add products');
    await page.getByRole('checkbox', { name: 'Zinc sulphate' }).click();
    await page.getByRole('checkbox', { name: 'Neem oil' }).click();
    await app.press('Add 2 products');
    await page.getByLabel('Quantity of Zinc sulphate').fill('10');
    await page.getByLabel('Quantity of Neem oil').fill('3');
    await expect(findText(page, '₹2,804.97')).toBeVisible();

    await app.press('Submit order');

    await expect(
      page.getByRole('heading', { name: /^ORD-\d{4}-00001$/ }),
    ).toBeVisible();
    await app.press('Back');
  });

  await test.step('the admin approves it', async () => {
    await switchUser(page, app, admin);
    await app.openTab('Orders');
    await app.press('Green Valley Agro');

    await app.press(/^Approve$/);

    await expect(findText(page, 'Next: In production')).toBeVisible();
    await app.press('Back');
  });

  await test.step('the factory manager delivers it', async () => {
    await switchUser(page, app, factory);
    await app.openTab('Production');
    await app.press('Green Valley Agro');
    // The board has a button with the same name as the detail's.
    await app.waitForHeading(/^ORD-/);

    for (const action of [
      'Start production',
      'Mark ready',
      'Mark dispatched',
      'Mark delivered',
    ]) {
      await app.press(`${action}, ORD`);
      await app.press(new RegExp(`^${action}$`));
    }

    await expect(page.getByLabel(`Delivered, ${factory.name}`)).toBeVisible();
  });

  const { items } = await rep.api.get('/orders');
  expect(items).toMatchObject([{ status: 'delivered', subtotal: 2804.97 }]);
});
