import type { Page } from '@playwright/test';

import type { AppPage } from './AppPage';
import type { TestUser } from './users';

export async function openClients(app: AppPage, user: TestUser): Promise<void> {
  await app.open(user);
  await app.openMenuItem('Clients');
}

export async function openClient(
  page: Page,
  app: AppPage,
  user: TestUser,
  clientName: string
): Promise<void> {
  await openClients(app, user);
  await page.getByRole('button', { name: clientName }).click();
}

export async function chooseClientAction(
  app: AppPage,
  action: 'clients.editClient' | 'clients.deletion.action'
): Promise<void> {
  await app.getButton('common.actions.more').click();
  await app.getButton(action).click();
}
