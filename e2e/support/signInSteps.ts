import { expect, type Page } from '@playwright/test';

import type { AppPage } from './AppPage';

export async function openCodeScreen(page: Page, app: AppPage, email: string): Promise<void> {
  await page.goto('/');
  await app.getField('auth.welcome.email').fill(email);
  await app.getButton('common.actions.continue').click();
  await expect(app.getHeading('auth.code.title')).toBeVisible();
}

export async function submitPassword(
  page: Page,
  app: AppPage,
  credentials: { email: string; password: string }
): Promise<void> {
  await page.goto('/');
  await app.getField('auth.welcome.email').fill(credentials.email);
  await app.getButton('auth.usePassword').click();
  await app.getField('auth.password.label').fill(credentials.password);
  await app.getButton('auth.signIn').click();
}
