import path from 'node:path';
import which from 'which';
import { EXPO_ENVIRONMENT } from '../../dev/scripts/expoEnvironment';
import { ROOT_DIRECTORY } from './paths';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? 8091;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

const staticPreviewServer = {
  command: `npx expo export --platform web --output-dir dist && npx sirv dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
  cwd: path.join(ROOT_DIRECTORY, 'dev'),
  env: EXPO_ENVIRONMENT,
  url: `http://127.0.0.1:${PREVIEW_PORT}`,
  timeout: 600_000,
};

/**
 * What browser tests and screenshots share. PREVIEW_URL names a running
 * preview; without it, the preview is exported and served for the run.
 */
export const baseConfig = {
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  outputDir: path.join(ROOT_DIRECTORY, 'dist/test-results'),
  globalSetup: path.join(__dirname, 'buildServer.js'),
  webServer: process.env.PREVIEW_URL ? undefined : staticPreviewServer,
  use: {
    baseURL: process.env.PREVIEW_URL ?? staticPreviewServer.url,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
};
