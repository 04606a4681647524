import { expect, test } from './fixtures';

test("a rep finds a dealer's order by voice", async ({
  page,
  app,
  company,
}) => {
  const rep = await company.createUser({ role: 'rep' });
  for (const name of ['Green Valley Agro', 'Sunrise Seeds']) {
    const dealer = await company.createDealer({ name });
    await company.createOrder(rep, { dealer });
  }
  await app.signIn(rep);
  await app.openTab('Orders');
  await expect(page.getByRole('button', { name: /ORD-/ })).toHaveCount(2);

  // The preview's recognizer hears "Green Valley Agro."
  await app.press('Search by voice');

  await expect(page.getByRole('button', { name: /ORD-/ })).toHaveText([
    /Green Valley Agro/,
  ]);
});
