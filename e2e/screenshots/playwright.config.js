import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/playwrightConfig';
import { VARIANTS } from './variants';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.screenshots.js',
  globalSetup: path.join(__dirname, 'startDemoServer.js'),
  use: {
    ...baseConfig.use,
    viewport: VARIANTS[0].viewport,
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
  },
});
