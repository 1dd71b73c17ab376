import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SettingsScreen } from './SettingsScreen';
import {
  buildAccount,
  buildDraft,
  buildSignedReport,
  buildWorkspace,
  type RenderOptions,
  renderScreen,
} from '../../../test-support';
import { createSettingsRoutes } from '../../../test-support/settingsRoutes';

function renderSettings(options: RenderOptions = {}) {
  return renderScreen('Settings', SettingsScreen, { routes: createSettingsRoutes(), ...options });
}

it.each([
  ['Company', 'CompanySettings'],
  ['Extra addresses', 'ExtraAddresses'],
  ['Profile', 'ProfileSettings'],
  ['Password', 'PasswordSettings'],
  ['Delete account', 'DeleteAccount'],
])('opens the screen of the %s row', async (rowTitle, expectedRouteName) => {
  const { getCurrentRoute } = await renderSettings();

  await fireEvent.press(screen.getByText(rowTitle));

  expect(getCurrentRoute()?.name).toBe(expectedRouteName);
});

it('hides the company and the extra addresses from a member', async () => {
  const workspaces = [buildWorkspace(), buildWorkspace({ id: 'team-1', role: 'member' })];

  await renderSettings({ account: buildAccount({ workspaces }) });

  expect(screen.getByText('Profile')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Company|Extra addresses)$/)).toBeNull();
});

it('switches to the selected language', async () => {
  await renderSettings();

  await fireEvent.press(screen.getByText('Language'));
  await fireEvent.press(await screen.findByRole('radio', { name: 'Français' }));

  expect(await screen.findByText('Réglages')).toBeOnTheScreen();
});

it('opens the privacy policy', async () => {
  const { services } = await renderSettings();

  await fireEvent.press(screen.getByText('Privacy policy'));

  expect(services.links.openUrl).toHaveBeenCalledWith(services.privacyUrl);
});

it('reports a link that no app can open', async () => {
  const { services } = await renderSettings();
  services.links.openUrl.mockRejectedValue(new Error('No activity found'));

  await fireEvent.press(screen.getByText('Terms of use'));

  expect(await screen.findByText('No app on this phone can open this link.')).toBeOnTheScreen();
});

it('signs out after confirmation', async () => {
  const { getSessionStatus } = await renderSettings();

  await fireEvent.press(screen.getByText('Sign out'));
  await fireEvent.press(await screen.findByLabelText('Sign out'));

  await waitFor(() => expect(getSessionStatus()).toBe('signedOut'));
});

it('counts unsent signed reports, but not drafts, in the sign-out warning', async () => {
  const localReports = [buildSignedReport({ id: 'signed-1' }), buildDraft({ id: 'draft-1' })];
  await renderSettings({ localReports, isOffline: true });

  await fireEvent.press(screen.getByText('Sign out'));

  expect(await screen.findByText('1 signed report is not sent yet')).toBeOnTheScreen();
});
