import { callApi } from './support/api';
import { expect, test } from './support/fixtures';
import { waitForSignInCode } from './support/mail';
import { openCodeScreen, submitPassword } from './support/signInSteps';

test('signs in with the mailed code when the address has capitals and spaces', async ({
  page,
  app,
  user,
}) => {
  await openCodeScreen(page, app, ` ${user.email.toUpperCase()} `);

  await app.getField('auth.code.label').fill(await waitForSignInCode(user.email));

  await app.getButton('common.actions.openMenu').click();
  await expect(page.getByText(user.displayName)).toBeVisible();
});

test('stays signed in after a password sign-in and a restart', async ({ page, app, user }) => {
  const password = 'correct horse battery';
  await callApi(user, 'PUT', '/account/password', { password });
  await submitPassword(page, app, { email: user.email, password });
  await expect(app.getHeading('common.menu.History')).toBeVisible();

  await page.reload();

  await expect(app.getHeading('common.menu.History')).toBeVisible();
});
