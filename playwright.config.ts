import { defineConfig } from '@playwright/test';

import { APP_URL, findChromiumPath, USES_RUNNING_SERVERS } from './e2e/support/environment';
import { WEB_SERVERS } from './e2e/support/webServers';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
  webServer: USES_RUNNING_SERVERS ? [] : WEB_SERVERS,
});
