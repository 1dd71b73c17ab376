import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SignInCodeScreen } from './SignInCodeScreen';
import { createErrorResponse, renderScreen } from '../../../test-support';

const EMAIL = 'marc@example.com';

function renderCodeScreen(options = {}) {
  return renderScreen('SignInCode', SignInCodeScreen, {
    account: null,
    params: { email: EMAIL },
    routes: { 'POST /auth/verify': { token: 'token' }, 'POST /auth/code': null },
    ...options,
  });
}

function getCodeField() {
  return screen.getByLabelText('6-digit code');
}

it('submits a pasted code without its spaces', async () => {
  const { api, getSessionStatus } = await renderCodeScreen();

  await fireEvent.changeText(getCodeField(), ' 482 913 ');

  await waitFor(() => expect(getSessionStatus()).toBe('signedIn'));
  expect(api.getRequests('POST /auth/verify')[0].body).toEqual({ email: EMAIL, code: '482913' });
});

it('disables Sign in while the code is incomplete', async () => {
  await renderCodeScreen();

  await fireEvent.changeText(getCodeField(), '48291');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

it('clears an incorrect code and shows an inline error', async () => {
  await renderCodeScreen({
    routes: { 'POST /auth/verify': createErrorResponse(400, 'invalid_code') },
  });

  await fireEvent.changeText(getCodeField(), '000000');

  expect(await screen.findByText('This code is not correct.')).toBeOnTheScreen();
  expect(getCodeField()).toHaveDisplayValue('');
});

it('keeps the code after a network failure', async () => {
  await renderCodeScreen({ isOffline: true });

  await fireEvent.changeText(getCodeField(), '482913');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(getCodeField()).toHaveDisplayValue('482913');
});

it('sends a new code to the same address', async () => {
  const { api } = await renderCodeScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/code')[0].body.email).toBe(EMAIL);
});
