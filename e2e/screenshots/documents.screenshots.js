import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { openApp } from '../support/appDriver';
import { demoUsers } from '../support/demoUsers';
import { ROOT_DIRECTORY } from '../support/paths';
import { previewTest } from '../support/previewTest';
import { withExtremeContent } from './extremeContent';

const A4_VIEWPORT = { width: 794, height: 1123 };

/** Captures the first page of the document that `share` shares. */
function captureDocument(name, { as, stub }, share) {
  previewTest(name, async ({ page }) => {
    const app = await openApp(page, process.env.API_URL);
    await stub?.(app);
    await app.signIn(demoUsers[as]);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      share(app),
    ]);
    const html = await readFile(await download.path(), 'utf8');

    await page.goto('about:blank');
    await page.setViewportSize(A4_VIEWPORT);
    await page.setContent(html);
    // Only printing applies the margin of the `@page` rule.
    await page.addStyleTag({ content: 'body { padding: 36pt; }' });
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots/documents', `${name}.png`),
      scale: 'css',
    });
  });
}

function shareRecord(tabName, cardName) {
  return async app => {
    await app.openTab(tabName);
    await app.press(cardName);
    await app.press(/^Share (as PDF|receipt)$/);
  };
}

function stubExtremeOrder(app) {
  return app.stubResponse(/^\/orders\/[^/]+$/, withExtremeContent);
}

const shareOrder = shareRecord('Orders', /ORD-/);

captureDocument('order', { as: 'rep' }, shareOrder);
captureDocument(
  'order-extreme',
  { as: 'rep', stub: stubExtremeOrder },
  shareOrder,
);
captureDocument(
  'receipt',
  { as: 'rep' },
  shareRecord('Collections', /Pending/),
);
captureDocument('statement', { as: 'dealer' }, async app => {
  await app.openTab('Account');
  await app.press('Share PDF');
});
