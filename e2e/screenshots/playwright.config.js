import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/playwrightConfig';
import { VIEWPORTS } from './viewports';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.screenshots.js',
  globalSetup: path.join(__dirname, 'startDemoServer.js'),
  use: {
    ...baseConfig.use,
    viewport: VIEWPORTS[0],
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
  },
});
