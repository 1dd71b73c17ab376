import { fireEvent, screen } from '@testing-library/react-native';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import {
  buildSignedReport,
  createErrorResponse,
  type RenderOptions,
  renderScreen,
} from '../../../test-support';

function renderDeleteAccount(options?: RenderOptions) {
  return renderScreen('DeleteAccount', DeleteAccountScreen, options);
}

function getDeleteButton() {
  return screen.getByRole('button', { name: 'Delete my account' });
}

async function typeWord(word: string) {
  await fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), word);
}

async function confirmDeletion() {
  await typeWord('DELETE');
  await fireEvent.press(getDeleteButton());
}

it.each(['', 'DELET', 'DELETED'])('disables deletion when the typed word is %j', async (word) => {
  await renderDeleteAccount();

  await typeWord(word);

  expect(getDeleteButton()).toBeDisabled();
});

it('ignores case and surrounding spaces in the typed word', async () => {
  await renderDeleteAccount();

  await typeWord('Delete ');

  expect(getDeleteButton()).toBeEnabled();
});

it('says that a subscription is cancelled in the store', async () => {
  await renderDeleteAccount();

  expect(screen.getByText(/Cancel it in your phone’s app store/)).toBeOnTheScreen();
});

it('warns about unsent reports', async () => {
  await renderDeleteAccount({ localReports: [buildSignedReport()], isOffline: true });

  expect(screen.getByText('1 signed report is not sent yet')).toBeOnTheScreen();
});

it('signs out once the account is deleted', async () => {
  const { getSessionStatus } = await renderDeleteAccount({ routes: { 'DELETE /account': null } });

  await confirmDeletion();

  await screen.findByText('Your account has been deleted');
  expect(getSessionStatus()).toBe('signedOut');
});

it('stays signed in when the request fails', async () => {
  const { getSessionStatus } = await renderDeleteAccount({ isOffline: true });

  await confirmDeletion();

  await screen.findByText(/^No connection/);
  expect(getSessionStatus()).toBe('signedIn');
});

it('leads a manager with members to Team', async () => {
  const routes = { 'DELETE /account': createErrorResponse(409, 'team_has_members') };
  const { getCurrentRoute } = await renderDeleteAccount({ routes });
  await confirmDeletion();

  await fireEvent.press(await screen.findByRole('button', { name: 'Open Team' }));

  expect(getCurrentRoute()?.name).toBe('Team');
});
