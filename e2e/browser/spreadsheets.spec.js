import { chooseCsvFile, chooseFile, openImport } from '../support/importSteps';
import { expect, test } from './fixtures';

async function downloadFile({ page, app }, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.press(buttonName),
  ]);
  return download;
}

test('an admin corrects a dealer file and imports it', async ({
  page,
  app,
  company,
}) => {
  const header = '\uFEFFREGION;Name;Opening balance';
  await app.signIn(company.superadmin);
  await openImport(app, 'dealers');

  await test.step('an ambiguous amount is named with its row', async () => {
    await chooseCsvFile({ page, app }, [header, 'Dhule;राम एग्रो;12,50']);

    await expect(page.getByText('Row 2', { exact: true })).toBeVisible();
    await expect(page.getByText(/“12,50” has a comma/)).toBeVisible();
  });

  await test.step('the corrected file is previewed, then imported', async () => {
    const lines = [header, 'Dhule;राम एग्रो;₹1,25,000.50'];
    await chooseCsvFile({ page, app }, lines, {
      buttonName: 'Choose another file',
    });
    await app.press('Import 1 dealer');

    await expect(page.getByText('1 dealer added')).toBeVisible();
  });

  await test.step('the dealer list has the opening balance', async () => {
    await app.press('Done');

    await expect(
      page.getByRole('button', { name: /राम एग्रो.*₹1,25,000\.50/ }),
    ).toBeVisible();
  });
});

test('a report row opens a list with the same total, which exports', async ({
  page,
  app,
  company,
}) => {
  const rep = await company.createUser({ role: 'rep' });
  const zinc = await company.createProduct({ name: 'Zinc', unitPrice: 250.5 });
  const neem = await company.createProduct({ name: 'Neem', unitPrice: 99.99 });
  const zincLine = { product: zinc, qty: 10 };
  const neemLine = { product: neem, qty: 3 };
  for (const lines of [[zincLine, neemLine], [zincLine], [neemLine]]) {
    await company.createOrder(rep, { lines, status: 'approved' });
  }
  await company.createOrder(rep, { lines: [zincLine] });
  await app.signIn(company.superadmin);
  await app.openFromMore(/^Reports/);

  await app.press(/^Zinc, ₹5,010,/);

  await expect(page.getByLabel(/^2 orders, total ₹5,010/)).toBeVisible();
  const download = await downloadFile({ page, app }, 'Export orders');
  expect(download.suggestedFilename()).toMatch(/^orders-[\d-]+\.xlsx$/);
});

test('the downloaded template is a workbook that the import reads', async ({
  page,
  app,
  company,
}) => {
  await app.signIn(company.superadmin);
  await openImport(app, 'products');
  const template = await downloadFile({ page, app }, 'Download template');

  await chooseFile({ page, app }, await template.path());

  await expect(page.getByText('no rows below these headings')).toBeVisible();
});
