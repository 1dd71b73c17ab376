import type { Page } from '@playwright/test';

import { STORAGE_KEYS } from '../../dev/browser/storageKeys';
import type { KeyValueStorage } from '../../src/services/storage';
import type { TokenStore } from '../../src/types/appServices';

/** Stops the app, and returns the localStorage that backs its AsyncStorage and its token store. */
export async function openBrowserStorage(page: Page) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html' }), { times: 1 });
  await page.goto('/blank');

  const storage: KeyValueStorage = {
    getItem: (key) => page.evaluate((name) => localStorage.getItem(name), key),
    setItem: (key, value) =>
      page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value }),
    removeItem: (key) => page.evaluate((name) => localStorage.removeItem(name), key),
    getAllKeys: () => page.evaluate(() => Object.keys(localStorage)),
  };
  const tokenStore: TokenStore = {
    getToken: () => storage.getItem(STORAGE_KEYS.token),
    setToken: (token) => storage.setItem(STORAGE_KEYS.token, token),
    clearToken: () => storage.removeItem(STORAGE_KEYS.token),
  };
  return { storage, tokenStore };
}
