import { expect, test } from './fixtures';

test.use({ timezoneId: 'America/Los_Angeles' });

test('the first of a month stays the first on a phone set to Los Angeles', async ({
  page,
  app,
  company,
}) => {
  const dealer = await company.createDealer();
  const rep = await company.createUser({ role: 'rep' });
  await app.signIn(rep);
  await app.openTab('Collections');
  await app.press('New collection');
  await app.press('Choose a dealer');
  await app.press(dealer.name);
  await page.getByLabel('Amount').fill('500');
  await page.getByRole('radio', { name: 'Cash' }).click();

  await app.press(/^Date$/);
  await app.press(/^1 \w{3} \d{4}$/);
  await app.press('Submit collection');

  await expect(page.getByRole('heading', { name: /^COL-/ })).toBeVisible();
  await expect(page.getByText(/^1 \w{3} \d{4}$/)).toBeVisible();
  const { items } = await rep.api.get('/collections');
  expect(items[0].collectedOn).toMatch(/-01$/);
});
