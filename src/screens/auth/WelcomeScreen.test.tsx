import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { WelcomeScreen } from './WelcomeScreen';
import { createErrorResponse, renderScreen } from '../../../test-support';

function renderWelcome(options = {}) {
  return renderScreen('Welcome', WelcomeScreen, {
    account: null,
    routes: { 'POST /auth/code': null },
    ...options,
  });
}

async function submitEmail(email: string, buttonName = 'Continue') {
  await fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

it('requests a code for the trimmed, lowercased address', async () => {
  const { api, getCurrentRoute } = await renderWelcome();

  await submitEmail(' Marc@Example.com ');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignInCode'));
  expect(api.getRequests('POST /auth/code')[0].body).toEqual({
    email: 'marc@example.com',
    language: 'en',
  });
});

it('shows an inline error for an invalid address', async () => {
  await renderWelcome();

  await submitEmail('marc@example');

  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
});

it('shows an inline error when offline', async () => {
  await renderWelcome({ isOffline: true });

  await submitEmail('marc@example.com');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});

it('names the retry delay when the code limit is reached', async () => {
  const response = createErrorResponse(429, 'rate_limited', { retryAfterSeconds: 600 });
  await renderWelcome({ routes: { 'POST /auth/code': response } });

  await submitEmail('marc@example.com');

  expect(await screen.findByText(/Try again in 10 minutes/)).toBeOnTheScreen();
});

it('opens the password screen without requesting a code', async () => {
  const { api, getCurrentRoute } = await renderWelcome();

  await submitEmail('marc@example.com', 'Sign in with a password');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignInPassword'));
  expect(api.getRequests('POST /auth/code')).toEqual([]);
});
