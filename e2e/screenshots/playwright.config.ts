import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    {
      name: 'light-en',
      testMatch: 'screens.spec.ts',
      use: { colorScheme: 'light', locale: 'en-GB', viewport: { width: 390, height: 844 } },
    },
    {
      name: 'dark-fr',
      testMatch: 'screens.spec.ts',
      use: { colorScheme: 'dark', locale: 'fr-FR', viewport: { width: 320, height: 640 } },
    },
    { name: 'documents', testMatch: 'documents.spec.ts' },
  ],
});
