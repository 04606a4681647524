import { test as baseTest, expect } from '@playwright/test';

// Chromium logs each failed request itself, and tests cause those on purpose.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to .* failed)/;

/** A Playwright test that fails on a console warning or an uncaught error. */
export const previewTest = baseTest.extend({
  context: async ({ context }, provide) => {
    const problems = [];
    context.on('weberror', webError => problems.push(webError.error().stack));
    context.on('console', message => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) {
        problems.push(message.text());
      }
    });

    await provide(context);

    for (const page of context.pages()) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    }
    expect(problems, 'console warnings and errors').toEqual([]);
  },
});
