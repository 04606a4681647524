import { RECEIPT_IMAGE } from '../support/paths';
import { expect, test } from './fixtures';

async function openFormWithPhoto({ page, app, company }) {
  const rep = await company.createUser({ role: 'rep' });
  await app.signIn(rep);
  await app.openTab('Expenses');
  await app.press('New expense');
  await page.getByRole('radio', { name: 'Food' }).click();
  await page.getByLabel('Amount').fill('180');
  await app.press('Add receipt photo');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.press('Choose from gallery'),
  ]);
  await fileChooser.setFiles(RECEIPT_IMAGE);
  await expect(page.getByLabel('View receipt')).toBeVisible();
  return rep;
}

test('a receipt is uploaded with its expense', async ({
  page,
  app,
  company,
}) => {
  const rep = await openFormWithPhoto({ page, app, company });

  await app.press('Submit expense');

  await expect
    .poll(async () => (await rep.api.get('/expenses')).items)
    .toMatchObject([{ amount: 180, receiptUrl: expect.any(String) }]);
});

for (const [name, zoomIn] of [
  ['a double tap', ({ photo }) => photo.dblclick({ delay: 30 })],
  ['the button', ({ app }) => app.press('Zoom in')],
]) {
  test(`${name} zooms a receipt`, async ({ page, app, company }) => {
    await openFormWithPhoto({ page, app, company });
    await app.press('View receipt');
    const photo = page.getByLabel('Receipt photo');
    const getWidth = async () => (await photo.boundingBox()).width;
    const { width: viewportWidth } = page.viewportSize();
    await expect.poll(getWidth).toBe(viewportWidth);

    await zoomIn({ app, photo });

    await expect.poll(getWidth).toBeGreaterThan(viewportWidth * 1.5);
  });
}
