import { expect } from '@playwright/test';
import { createApiClient } from './apiClient';

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };
const SHORT_PAGE_SIZE = 2;
const HELD_CURSOR = 'held';

/** Opens the preview in `page`, against the API at `apiBaseUrl`. */
export async function openApp(page, apiBaseUrl) {
  await page.addInitScript(url => {
    globalThis.previewApiBaseUrl = url;
  }, apiBaseUrl);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
  await page.goto('/');
  return createAppDriver(page, apiBaseUrl);
}

function trackPendingRequests(page) {
  const pendingRequests = new Set();
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  return pendingRequests;
}

function createAppDriver(page, apiBaseUrl) {
  const pendingRequests = trackPendingRequests(page);

  /** `path` is an exact API path, or a RegExp. */
  function interceptRequests(path, handleRoute) {
    const isMatch = ({ origin, pathname }) =>
      origin === apiBaseUrl &&
      (path instanceof RegExp ? path.test(pathname) : path === pathname);
    return page.route(isMatch, handleRoute);
  }

  /** `body` is the replacement, or a function of the server's own body. */
  function stubResponse(path, body, status = 200) {
    return interceptRequests(path, async route => {
      if (typeof body === 'function') {
        const headers = route.request().headers();
        delete headers['if-none-match'];
        const response = await route.fetch({ headers });
        await route.fulfill({ response, json: body(await response.json()) });
        return;
      }
      const headers = {
        'access-control-allow-origin': '*',
        'access-control-expose-headers': '*',
        'x-tillbook-request-id': 'stub',
      };
      await route.fulfill({ status, headers, json: body });
    });
  }

  function holdRoute(route) {
    pendingRequests.delete(route.request());
  }

  /** Shortens the first page of the list at `path`, and holds the request for the next. */
  async function holdNextPage(path) {
    await stubResponse(path, firstPage => ({
      ...firstPage,
      items: firstPage.items.slice(0, SHORT_PAGE_SIZE),
      nextCursor: HELD_CURSOR,
    }));
    await page.route(
      ({ searchParams }) => searchParams.get('cursor') === HELD_CURSOR,
      holdRoute,
    );
  }

  async function setOffline(isOffline) {
    await page.context().setOffline(isOffline);
    // NetInfo listens for this event, which Chromium's headless shell does not send.
    await page.evaluate(() =>
      navigator.connection.dispatchEvent(new Event('change')),
    );
  }

  // Screens lower in the stack stay in the page, so the topmost match is last.
  function findControl(role, name) {
    return page.getByRole(role, { name }).filter({ visible: true }).last();
  }

  const app = {
    /** An API client for the signed-in user. */
    api: null,

    async signIn({ email, password }) {
      const emailInput = page.getByLabel('Email', { exact: true });
      await emailInput.fill(email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      const [response] = await Promise.all([
        page.waitForResponse(`${apiBaseUrl}/auth/login`),
        app.press('Sign in'),
      ]);
      app.api = createApiClient(apiBaseUrl, (await response.json()).token);
      await expect(emailInput).toBeHidden();
    },

    press: name => findControl('button', name).click(),
    waitForHeading: name => findControl('heading', name).waitFor(),

    /** Waits for the switch, because two tabs can have buttons with the same name. */
    async openTab(name) {
      const tab = findControl('tab', name);
      await tab.click();
      await expect(tab).toHaveAttribute('aria-selected', 'true');
    },

    /** Opens an admin's More tab, and presses each button in turn. */
    async openFromMore(...buttonNames) {
      await app.openTab('More');
      for (const name of buttonNames) {
        await app.press(name);
      }
    },

    async scrollToEnd() {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, 100_000);
    },

    stubResponse,
    emptyList: path => stubResponse(path, { items: [], nextCursor: null }),
    holdRequests: path => interceptRequests(path, holdRoute),
    holdNextPage,
    /** Held requests do not count. */
    hasPendingRequests: () => pendingRequests.size > 0,
    failRequests: (path, status = 500) =>
      stubResponse(path, { code: 'internal_error', message: 'Stub' }, status),
    stubNotFound: path =>
      stubResponse(path, { code: 'not_found', message: 'Stub' }, 404),
    goOffline: () => setOffline(true),
    goOnline: () => setOffline(false),
  };
  return app;
}
