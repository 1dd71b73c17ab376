import { buildDraft } from '../test-support/localReportBuilders';
import { LOGO_PATH, pickFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { storeLocalReports } from './support/localReports';
import { readAttachedPdf, waitForMail, waitForSignInCode } from './support/mail';
import { goOffline } from './support/network';
import { createSentReport, createSignedReport } from './support/reports';
import { addExtraAddress, confirmAccountDeletion, openSettingsPage } from './support/settingsSteps';
import { submitPassword } from './support/signInSteps';

test('an uploaded logo appears on the first page of the PDF', async ({ app, user }) => {
  await openSettingsPage(app, user, 'company');
  await pickFiles(app.getButton('settings.company.addLogo'), [LOGO_PATH]);
  await expect(app.getText('settings.company.logoSaved')).toBeVisible();

  await createSentReport(user, { zones: [{ name: 'Front', note: 'No damage.' }] });

  const pdf = await readAttachedPdf(await waitForMail(user.email));
  expect(pdf.firstPageImageSizes).toEqual([{ width: 256, height: 256 }]);
});

test('after deletion, the same address signs in to an empty account', async ({
  page,
  app,
  user,
}) => {
  await createSignedReport(user);
  await storeLocalReports(page, user, [buildDraft()]);
  await openSettingsPage(app, user, 'deleteAccount');

  await confirmAccountDeletion(app);
  await app.getField('auth.welcome.email').fill(user.email);
  await app.getButton('common.actions.continue').click();
  await app.getField('auth.code.label').fill(await waitForSignInCode(user.email));

  await expect(page.getByText('No reports yet')).toBeVisible();
});

test('the company name and address appear in the PDF', async ({ app, user }) => {
  await openSettingsPage(app, user, 'company');
  await app.getField('settings.company.name').fill('Rhône Location');
  await app.getField('settings.company.address').fill('12 quai Perrache');
  await app.getButton('common.actions.save').click();
  await expect(app.getText('settings.company.saved')).toBeVisible();

  await createSentReport(user);

  const pdf = await readAttachedPdf(await waitForMail(user.email));
  expect(pdf.text).toContain('Rhône Location 12 quai Perrache');
});

test('an extra address receives a copy of a report', async ({ page, app, user }) => {
  const extraAddress = `office.${user.email}`;
  await openSettingsPage(app, user, 'extraAddresses');
  await addExtraAddress(app, extraAddress);
  await expect(page.getByText(extraAddress)).toBeVisible();

  const report = await createSentReport(user);

  expect((await waitForMail(extraAddress)).subject).toContain(report.subject);
});

test('a new password signs the user in after sign-out', async ({ page, app, user }) => {
  const password = crypto.randomUUID();
  await openSettingsPage(app, user, 'password');
  await app.getField('settings.password.field').fill(password);
  await app.getButton('common.actions.save').click();
  await app.getRow('settings.signOut.action').click();
  await app.getSheetButton('settings.signOut.action').click();
  await expect(app.getField('auth.welcome.email')).toBeVisible();

  await submitPassword(page, app, { email: user.email, password });

  await expect(app.getHeading('common.menu.History')).toBeVisible();
});

test('the selected language survives an offline restart', async ({ page, app, user }) => {
  await openSettingsPage(app, user, 'language');
  await page.getByRole('radio', { name: 'Français' }).click();

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Historique' })).toBeVisible();
});
