import { openApp } from '../support/appDriver';
import { startCompany } from '../support/company';
import { previewTest } from '../support/previewTest';

export { expect } from '@playwright/test';

/** Gives each test a `company` on a server of its own, and the `app` open on it. */
export const test = previewTest.extend({
  // Playwright reads a fixture's dependencies from this pattern.
  // eslint-disable-next-line no-empty-pattern
  company: async ({}, provide) => {
    const company = await startCompany();
    await provide(company);
    await company.server.stop();
  },
  app: async ({ page, company }, provide) => {
    await provide(await openApp(page, company.server.baseUrl));
  },
});
