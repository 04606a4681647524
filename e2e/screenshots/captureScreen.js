import path from 'node:path';
import { openApp } from '../support/appDriver';
import { demoUsers } from '../support/demoUsers';
import { ROOT_DIRECTORY } from '../support/paths';
import { previewTest } from '../support/previewTest';
import { VIEWPORTS } from './viewports';

const COLOR_SCHEMES = ['light', 'dark'];
const FRAME_INTERVAL_MS = 300;
const MAX_FRAME_COUNT = 10;

function getOutputPath({ titlePath: [file], title }, directoryName) {
  const featureName = path.basename(file, '.screenshots.js');
  const slug = title.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  const fileName = `${featureName}-${slug}.png`;
  return path.join(ROOT_DIRECTORY, 'screenshots', directoryName, fileName);
}

function waitForPaint(page) {
  return page.evaluate(
    () =>
      new Promise(resolve => {
        requestAnimationFrame(() => requestAnimationFrame(resolve));
      }),
  );
}

/** Captures until two frames are equal, so that loading and motion have ended. */
async function saveStableFrame(page, outputPath) {
  let previousFrame;
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({
      path: outputPath,
      animations: 'disabled',
    });
    if (previousFrame?.equals(frame)) {
      return;
    }
    previousFrame = frame;
  }
}

/**
 * Registers one scenario, captured in each viewport and colour scheme. `as` is a key
 * of `demoUsers` to sign in with, and `arrange` takes the app to the state to capture.
 */
export function captureScreen(title, { as }, arrange) {
  previewTest(title, async ({ page }, testInfo) => {
    const app = await openApp(page, process.env.API_URL);
    if (as) {
      await app.signIn(demoUsers[as]);
    }
    await arrange?.({ page, app });

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      // react-native-web misses a scheme change that arrives during the resize's render.
      await waitForPaint(page);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        const directoryName = `${colorScheme}-${viewport.width}`;
        await saveStableFrame(page, getOutputPath(testInfo, directoryName));
      }
    }

    // Teardown releases held requests, and a released write would change the demo data.
    await app.goOffline();
  });
}
