import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ProfileSettingsScreen } from './ProfileSettingsScreen';
import { buildAccount, type RenderOptions, renderScreen } from '../../../test-support';

function renderProfile(options: RenderOptions = {}) {
  const routes = { 'PATCH /account': buildAccount({ displayName: 'Inès Garcia' }) };
  return renderScreen('ProfileSettings', ProfileSettingsScreen, { routes, ...options });
}

async function saveName(name: string) {
  await fireEvent.changeText(screen.getByLabelText('Your name'), name);
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('saves the trimmed name', async () => {
  const { api } = await renderProfile();

  await saveName('  Inès Garcia ');

  await screen.findByText('Profile saved');
  expect(api.getRequests('PATCH /account')).toMatchObject([
    { body: { displayName: 'Inès Garcia' } },
  ]);
});

it('goes back after saving', async () => {
  const { getRouteNames } = await renderProfile();

  await saveName('Inès Garcia');

  await waitFor(() => expect(getRouteNames()).toEqual(['History']));
});

it('rejects a blank name', async () => {
  await renderProfile();

  await saveName('   ');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('keeps the typed name when saving fails', async () => {
  await renderProfile({ isOffline: true });

  await saveName('Inès Garcia');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Inès Garcia');
});

it('asks before discarding a typed name', async () => {
  await renderProfile();
  await fireEvent.changeText(screen.getByLabelText('Your name'), 'Inès Garcia');

  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
