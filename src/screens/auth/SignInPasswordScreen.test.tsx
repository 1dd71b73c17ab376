import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SignInPasswordScreen } from './SignInPasswordScreen';
import { createErrorResponse, renderScreen } from '../../../test-support';

function renderPasswordScreen(routes = {}) {
  return renderScreen('SignInPassword', SignInPasswordScreen, {
    account: null,
    params: { email: 'marc@example.com' },
    routes,
  });
}

async function submitPassword(password: string) {
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('signs in with the password exactly as typed', async () => {
  const { api, getSessionStatus } = await renderPasswordScreen({
    'POST /auth/verify': { token: 'token' },
  });

  await submitPassword(' Correct horse ');

  await waitFor(() => expect(getSessionStatus()).toBe('signedIn'));
  expect(api.getRequests('POST /auth/verify')[0].body.password).toBe(' Correct horse ');
});

it('shows an inline error for an incorrect password', async () => {
  await renderPasswordScreen({
    'POST /auth/verify': createErrorResponse(400, 'invalid_credentials'),
  });

  await submitPassword('incorrect');

  expect(await screen.findByText(/password is not correct/)).toBeOnTheScreen();
});

it('offers a code as the recovery for a forgotten password', async () => {
  const { getCurrentRoute } = await renderPasswordScreen({ 'POST /auth/code': null });

  await fireEvent.press(screen.getByRole('button', { name: /Get a code/ }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignInCode'));
});
