import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/playwrightConfig';

export default defineConfig({ ...baseConfig, testMatch: '*.spec.js' });
