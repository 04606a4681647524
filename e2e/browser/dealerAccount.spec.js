import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures';

/** Gives a rep's dealer a limit of ₹50,000 and an approved order of ₹25,050. */
async function createAccount(company) {
  const rep = await company.createUser({ role: 'rep' });
  const dealer = await company.createDealer({
    name: 'Green Valley Agro',
    repId: rep.id,
    creditLimit: 50000,
  });
  const product = await company.createProduct({ unitPrice: 250.5 });
  await company.createOrder(rep, {
    dealer,
    lines: [{ product, qty: 100 }],
    status: 'approved',
  });
  return { rep, dealer, product };
}

async function readSharedDocument({ page, app }, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.press(buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}

test("a rep's visit: the balance, a repeat order, a cheque offline and its receipt", async ({
  page,
  app,
  company,
}) => {
  const { rep, product } = await createAccount(company);
  await company.superadmin.api.patch(`/products/${product.id}`, {
    unitPrice: 260,
  });
  await app.signIn(rep);

  await test.step('the account shows what is owed', async () => {
    await app.openTab('Dealers');
    await app.press('₹25,050 outstanding');

    await expect(page.getByLabel('Available: ₹24,950')).toBeVisible();
    await expect(page.getByLabel('0–30 days: ₹25,050')).toBeVisible();
  });

  await test.step("two taps repeat the last order at today's price", async () => {
    await app.press('Repeat last order');
    await expect(page.getByLabel(/^Quantity of/)).toHaveValue('100');
    await app.press('Submit order');

    await expect(page.getByRole('heading', { name: /-00002$/ })).toBeVisible();
    const { items } = await rep.api.get('/orders?status=submitted');
    expect(items).toMatchObject([{ subtotal: 26000 }]);
    await app.press('Back');
  });

  await test.step('a cheque taken offline prints as unsent', async () => {
    await app.goOffline();
    await expect(page.getByText(/^Figures as of/)).toBeVisible();
    await app.press('Add collection');
    await page.getByLabel('Amount').fill('10,000');
    await page.getByRole('radio', { name: 'Cheque' }).click();
    await page.getByLabel('Cheque number').fill('004512');
    await app.press('Submit collection');

    const html = await readSharedDocument({ page, app }, 'Share receipt');

    expect(html).toContain('Not yet sent');
    await app.press('Back');
    await expect(page.getByLabel('Unconfirmed: ₹10,000')).toBeVisible();
  });

  await test.step('its confirmation reaches the open account', async () => {
    await app.goOnline();
    const listCollections = async () =>
      (await rep.api.get('/collections')).items;
    await expect.poll(listCollections).toHaveLength(1);
    const [{ id }] = await listCollections();

    await company.superadmin.api.post(`/collections/${id}/transition`, {
      to: 'confirmed',
    });

    await expect(page.getByLabel('Available: ₹34,950')).toBeVisible();
    await expect(
      page.getByLabel(/^Payment by cheque.*balance ₹15,050$/),
    ).toBeVisible();
  });
});

test('a dealer records a payment, sees it confirmed and shares the statement', async ({
  page,
  app,
  company,
}) => {
  const { dealer } = await createAccount(company);
  const dealerUser = await company.createUser({
    role: 'dealer',
    dealerId: dealer.id,
    canCollect: true,
  });
  await app.signIn(dealerUser);

  await test.step('the payment is pending', async () => {
    await app.openTab('Account');
    await app.press('Add payment');
    await page.getByLabel('Amount').fill('5000');
    await page.getByRole('radio', { name: 'UPI' }).click();
    await app.press('Link an order');
    await app.press(/ORD-\d{4}-00001/);
    await app.press('Submit payment');

    await expect(page.getByText('Awaiting confirmation')).toBeVisible();
  });

  await test.step('the confirmation lowers the balance', async () => {
    const [{ id }] = (await dealerUser.api.get('/collections')).items;

    await company.superadmin.api.post(`/collections/${id}/transition`, {
      to: 'confirmed',
    });

    await expect(page.getByLabel(/^Confirmed, Meera/)).toBeVisible();
    await app.press('Back');
    await expect(page.getByLabel('Available: ₹29,950')).toBeVisible();
  });

  await test.step('the statement ends at that balance', async () => {
    const html = await readSharedDocument({ page, app }, 'Share PDF');

    expect(html).toMatch(/Closing balance.*₹20,050\.00/);
  });
});

test("an admin's credit note appears on the statement", async ({
  page,
  app,
  company,
}) => {
  await createAccount(company);
  await app.signIn(company.superadmin);
  await app.openFromMore(/^Dealers/, '₹25,050 outstanding');

  await app.press('Add adjustment');
  await page.getByRole('radio', { name: 'Credit note' }).click();
  await page.getByLabel('Amount').fill('1,050');
  await page.getByLabel('Reason').fill('Damaged bags');
  await app.press('Add adjustment');
  await app.press(/^Confirm$/);

  await expect(
    page.getByLabel(/^Credit note, Damaged bags.*balance ₹24,000$/),
  ).toBeVisible();
  await expect(page.getByLabel('Available: ₹26,000')).toBeVisible();
});

test("an admin's edit of a dealer is saved, and shows on the account", async ({
  page,
  app,
  company,
}) => {
  const { dealer } = await createAccount(company);
  const newRep = await company.createUser({ role: 'rep', name: 'Ravi Menon' });
  await app.signIn(company.superadmin);
  await app.openFromMore(
    /^Dealers/,
    '₹25,050 outstanding',
    'More actions',
    'Edit dealer',
  );

  await page.getByLabel('Region').fill('Dhule');
  await page.getByLabel('Credit limit (optional)').fill('75,000');
  await app.press('Sales representative');
  await page.getByRole('radio', { name: newRep.name }).click();
  await app.press('Save changes');

  await expect(page.getByText('Dhule · Rep: Ravi Menon')).toBeVisible();
  await expect(page.getByLabel('Available: ₹49,950')).toBeVisible();
  expect(
    await company.superadmin.api.get(`/dealers/${dealer.id}`),
  ).toMatchObject({
    name: dealer.name,
    region: 'Dhule',
    creditLimit: 75000,
    repId: newRep.id,
  });
});
