import path from 'node:path';
import { openApp } from '../support/appDriver';
import { demoUsers } from '../support/demoUsers';
import { ROOT_DIRECTORY } from '../support/paths';
import { previewTest } from '../support/previewTest';
import { installNativeRendering } from './nativeRendering';
import { VARIANTS } from './variants';

// Longer than the delay of a search, whose request has not started before then.
const SCENARIO_IDLE_MS = 300;
const VARIANT_IDLE_MS = 50;
const MAX_IDLE_WAIT_MS = 3000;

function getOutputPath({ titlePath: [file], title }, directoryName) {
  const featureName = path.basename(file, '.screenshots.js');
  const slug = title.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  const fileName = `${featureName}-${slug}.png`;
  return path.join(ROOT_DIRECTORY, 'screenshots', directoryName, fileName);
}

/** Runs in the page. Resolves once the DOM is unchanged for `idleMs` and three frames. */
async function waitForIdleDom({ idleMs, timeoutMs }) {
  const minIdleFrameCount = 3;
  const startTime = performance.now();
  let changeTime = startTime;
  let idleFrameCount = 0;
  const observer = new MutationObserver(() => {
    changeTime = performance.now();
    idleFrameCount = 0;
  });
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });

  const isIdle = () =>
    idleFrameCount >= minIdleFrameCount &&
    performance.now() - changeTime >= idleMs;
  while (!isIdle() && performance.now() - startTime < timeoutMs) {
    await new Promise(requestAnimationFrame);
    idleFrameCount += 1;
  }
  observer.disconnect();
}

function waitForRender(page, idleMs = VARIANT_IDLE_MS) {
  return page.evaluate(waitForIdleDom, { idleMs, timeoutMs: MAX_IDLE_WAIT_MS });
}

export async function waitForScenario({ page, app }) {
  do {
    await waitForRender(page, SCENARIO_IDLE_MS);
  } while (app.hasPendingRequests());
}

function drawScreen(page) {
  return page.evaluate(() => globalThis.nativeRendering.drawScreen());
}

async function applyVariant(page, { viewport, colorScheme, fontScale = 1 }) {
  await page.emulateMedia({ colorScheme });
  // react-native-web misses a scheme change that arrives during a resize's render.
  await waitForRender(page, 0);
  await page.setViewportSize(viewport);
  if (fontScale > 1) {
    await page.evaluate(scale => {
      globalThis.previewFontScale = scale;
      visualViewport.dispatchEvent(new Event('resize'));
    }, fontScale);
    // Lists and sheets measure the larger text, and can then mount more of it.
    await waitForRender(page);
    await drawScreen(page);
  }
  await waitForRender(page);
  await drawScreen(page);
}

async function scrollToTop(page, locator) {
  await locator
    .filter({ visible: true })
    .last()
    .evaluate(element => {
      element.style.scrollMarginTop = '12px';
      element.scrollIntoView({ container: 'nearest' });
    });
  await waitForRender(page);
  await drawScreen(page);
}

/** Runs in the page. A held request then stays pending however slow the capture is. */
function disableRequestTimeout() {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}

/**
 * Registers one scenario, captured in each of `VARIANTS`. `stub` changes what the
 * server answers, `as` is a key of `demoUsers` to sign in with after that, and
 * `arrange` takes the app to the state to capture. `scrollTo(page)` returns a
 * locator to bring to the top in each variant.
 */
export function captureScreen(title, { as, stub, scrollTo }, arrange) {
  previewTest(title, async ({ page }, testInfo) => {
    await page.addInitScript(installNativeRendering);
    await page.addInitScript(disableRequestTimeout);
    const app = await openApp(page, process.env.API_URL);
    await stub?.(app);
    if (as) {
      await app.signIn(demoUsers[as]);
    }
    await arrange?.({ page, app });
    await waitForScenario({ page, app });

    for (const variant of VARIANTS) {
      await applyVariant(page, variant);
      if (scrollTo) {
        await scrollToTop(page, scrollTo(page));
      }
      await page.screenshot({
        path: getOutputPath(testInfo, variant.name),
        animations: 'disabled',
      });
    }

    // Teardown releases held requests, and a released write would change the demo data.
    await app.goOffline();
  });
}

/** Starts a refresh of the loaded screen, and holds its requests. */
export async function pullToRefresh({ page, app }) {
  await waitForScenario({ page, app });
  await app.holdRequests(/^\/(?!healthz)/);
  await page.evaluate(() => globalThis.nativeRendering.pullToRefresh());
}

/** Goes offline once the screen has loaded. */
export async function disconnect({ page, app }) {
  await waitForScenario({ page, app });
  await app.goOffline();
}
