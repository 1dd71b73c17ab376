import { fireEvent, screen } from '@testing-library/react-native';

import { PasswordSettingsScreen } from './PasswordSettingsScreen';
import { buildAccount, renderScreen } from '../../../test-support';

async function savePassword(password: string) {
  const routes = { 'PUT /account/password': null };
  const rendered = await renderScreen('PasswordSettings', PasswordSettingsScreen, { routes });
  await fireEvent.changeText(screen.getByLabelText('New password'), password);
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return rendered;
}

it('saves the password exactly as typed', async () => {
  const { api } = await savePassword(' Two Words ');

  await screen.findByText('Password saved');
  expect(api.getRequests('PUT /account/password')).toMatchObject([
    { body: { password: ' Two Words ' } },
  ]);
});

it.each([
  ['7 letters', 'a'.repeat(7), 'Use at least 8 characters.'],
  ['7 emoji', '🔑'.repeat(7), 'Use at least 8 characters.'],
  ['129 letters', 'a'.repeat(129), 'Use at most 128 characters.'],
])('rejects a password of %s', async (_, password, expectedMessage) => {
  await savePassword(password);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('warns that replacing a password signs out other phones', async () => {
  const account = buildAccount({ hasPassword: true });

  await renderScreen('PasswordSettings', PasswordSettingsScreen, { account });

  expect(screen.getByText(/signs you out on your other phones/)).toBeOnTheScreen();
});
