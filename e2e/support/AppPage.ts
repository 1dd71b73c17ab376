import { expect, type Locator, type Page } from '@playwright/test';

import { callApi } from './api';
import { openBrowserStorage } from './browserStorage';
import type { TestUser } from './users';
import { STORAGE_KEYS } from '../../dev/browser/storageKeys';
import type { Translate } from '../../src/locales';
import { saveStoredSession } from '../../src/services/storedSession';
import type { AccountResponse } from '../../src/types/api';
import type { CameraPermissionStatus } from '../../src/types/appServices';

type Message = Parameters<Translate>;

/** Drives the app in either language: each locator takes a translation key and its values. */
export class AppPage {
  constructor(
    private readonly page: Page,
    private readonly t: Translate
  ) {}

  /** Launches the app on History, signed in as `user`. Data stored by an earlier launch is kept. */
  async open(user: TestUser): Promise<void> {
    const account = await callApi<AccountResponse>(user, 'GET', '/account');
    await saveStoredSession(await openBrowserStorage(this.page), { token: user.token, account });
    await this.page.goto('/');
    await expect(this.getButton('common.actions.openMenu')).toBeVisible();
  }

  async openMenuItem(item: 'History' | 'Clients' | 'Plans' | 'Team' | 'Settings'): Promise<void> {
    await this.getButton('common.actions.openMenu').click();
    const menu = this.page.getByRole('dialog');
    await menu.getByText(this.t(`common.menu.${item}`), { exact: true }).click();
    await expect(menu).toBeHidden();
  }

  getButton(...message: Message): Locator {
    return this.page.getByRole('button', { name: this.t(...message), exact: true });
  }

  getSheetButton(...message: Message): Locator {
    return this.page.getByRole('dialog').locator(this.getButton(...message));
  }

  /** Finds a button by one of its texts, such as a list row by its title. */
  getRow(...message: Message): Locator {
    return this.page.getByRole('button').filter({ has: this.getText(...message) });
  }

  getField(...message: Message): Locator {
    return this.page.getByRole('textbox', { name: this.t(...message), exact: true });
  }

  getHeading(...message: Message): Locator {
    return this.page.getByRole('heading', { name: this.t(...message), exact: true });
  }

  getText(...message: Message): Locator {
    return this.page.getByText(this.t(...message), { exact: true }).filter({ visible: true });
  }

  /** Call it after `open`, and before the screen that reads the permission. */
  async setCameraPermission(status: CameraPermissionStatus): Promise<void> {
    await this.page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [STORAGE_KEYS.cameraPermission, status]
    );
  }

  async scrollToEnd(): Promise<void> {
    await this.page.evaluate(() => {
      for (const element of Array.from(document.querySelectorAll('div'))) {
        if (getComputedStyle(element).overflowY === 'auto')
          element.scrollTop = element.scrollHeight;
      }
    });
  }
}
