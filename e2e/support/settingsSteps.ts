import type { AppPage } from './AppPage';
import type { TestUser } from './users';

type SettingsPage =
  'profile' | 'password' | 'language' | 'company' | 'extraAddresses' | 'deleteAccount';

export async function openSettings(app: AppPage, user: TestUser): Promise<void> {
  await app.open(user);
  await app.openMenuItem('Settings');
}

export async function openSettingsPage(
  app: AppPage,
  user: TestUser,
  pageName: SettingsPage
): Promise<void> {
  await openSettings(app, user);
  await app.getRow(`settings.${pageName}.title`).click();
}

export async function addExtraAddress(app: AppPage, address: string): Promise<void> {
  await app.getButton('settings.extraAddresses.add').click();
  await app.getField('settings.extraAddresses.field').fill(address);
  await app.getButton('common.actions.add').click();
}

export async function confirmAccountDeletion(app: AppPage): Promise<void> {
  await app.getField('settings.deleteAccount.field', { word: 'DELETE' }).fill('DELETE');
  await app.getButton('settings.deleteAccount.confirm').click();
}
