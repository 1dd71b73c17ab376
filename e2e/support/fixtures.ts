import { test as base, expect } from '@playwright/test';

import { AppPage } from './AppPage';
import { API_URL, APP_URL } from './environment';
import { createUser, type TestUser } from './users';
import { STORAGE_KEYS } from '../../dev/browser/storageKeys';
import { createTranslate, type Translate } from '../../src/locales';
import type { Language } from '../../src/types/api';

export interface AppFixtures {
  /** Follows Playwright's `locale` option, as the app follows the device. */
  language: Language;
  t: Translate;
  /** A new account on the Discovery plan. `app.open(user)` signs it in. */
  user: TestUser;
  app: AppPage;
}

export const test = base.extend<AppFixtures>({
  language: ({ locale }, provide) => provide(locale?.startsWith('fr') ? 'fr' : 'en'),
  t: ({ language }, provide) => provide(createTranslate(language)),
  // Playwright requires a destructuring pattern, even an empty one.
  // eslint-disable-next-line no-empty-pattern
  user: async ({}, provide) => provide(await createUser('Marc Petit')),
  app: ({ page, t }, provide) => provide(new AppPage(page, t)),

  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.addInitScript(
      ([key, url]) => localStorage.setItem(key, url),
      [STORAGE_KEYS.apiUrl, API_URL]
    );
    // Against a running Metro, a saved file would otherwise reload the app during a test.
    await page.routeWebSocket(
      (url) => url.host === new URL(APP_URL).host,
      () => undefined
    );

    await provide(page);

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
