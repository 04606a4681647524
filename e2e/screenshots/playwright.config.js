import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/playwrightConfig';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export default defineConfig({
  ...baseConfig,
  testMatch: '*.screenshots.js',
  globalSetup: path.join(__dirname, 'startDemoServer.js'),
  projects: VIEWPORTS.flatMap(viewport =>
    ['light', 'dark'].map(colorScheme => ({
      name: `${colorScheme}-${viewport.width}`,
      use: {
        viewport,
        colorScheme,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    })),
  ),
});
