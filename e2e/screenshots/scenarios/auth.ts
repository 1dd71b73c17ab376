import { expect } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { openCodeScreen, submitPassword } from '../../support/signInSteps';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'welcome',
    isMain: true,
    async showState({ page, app }) {
      await page.goto('/');
      await expect(app.getField('auth.welcome.email')).toBeVisible();
    },
  },
  {
    name: 'welcome-invalid-address',
    async showState({ page, app }) {
      await page.goto('/');
      await app.getField('auth.welcome.email').fill('marc@example');
      await app.getButton('common.actions.continue').click();
      await expect(app.getText('errors.validation.emailInvalid')).toBeVisible();
    },
  },
  {
    name: 'code-busy',
    async showState({ page, app, user }) {
      await stallRequests(page, 'POST /auth/verify');
      await openCodeScreen(page, app, user.email);
      await app.getField('auth.code.label').fill('482913');
      await expect(app.getButton('auth.signIn')).toHaveAttribute('aria-busy', 'true');
    },
  },
  {
    name: 'code-incorrect',
    isMain: true,
    async showState({ page, app, user }) {
      await failRequests(page, 'POST /auth/verify', 400, { code: 'invalid_code' });
      await openCodeScreen(page, app, user.email);
      await app.getField('auth.code.label').fill('482913');
      await expect(app.getText('errors.api.invalid_code')).toBeVisible();
    },
  },
  {
    name: 'password-incorrect',
    isMain: true,
    async showState({ page, app, user }) {
      await submitPassword(page, app, { email: user.email, password: 'incorrect password' });
      await expect(app.getText('errors.api.invalid_credentials')).toBeVisible();
    },
  },
];
