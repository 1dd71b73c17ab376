import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getZoneRow, openSetup } from './support/captureSteps';
import { getPhotoPath, pickFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { storeLocalReports } from './support/localReports';
import { listMails, readAttachedPdf, waitForMail, waitForSignInCode } from './support/mail';
import { buildClient } from './support/reports';
import { buildVehicleDraft } from './support/signingData';
import { openReview, openSentReport, signReport } from './support/signingSteps';
import { openCodeScreen } from './support/signInSteps';
import { createEmailAddress } from './support/users';

test('a new account has an empty History and one Discovery credit', async ({ page, app }) => {
  const email = createEmailAddress('Nadia');
  await openCodeScreen(page, app, email);

  await app.getField('auth.code.label').fill(await waitForSignInCode(email));

  await expect(app.getHeading('history.empty.title')).toBeVisible();
  await app.openMenuItem('Plans');
  await expect(app.getText('plans.names.discovery')).toBeVisible();
  await expect(app.getText('plans.summary.credits', { count: 1 })).toBeVisible();
});

test('signing consumes the Discovery credit, so that New report opens Plans', async ({
  page,
  app,
  user,
  t,
}) => {
  await openSetup({ app, user }, ['Camille Laurent']);
  await app.getField('capture.setup.subjectLabels.vehicle').fill('GH-482-KL');
  await page.getByRole('radio', { name: 'Camille Laurent' }).click();
  await app.getButton('capture.setup.continue', { count: 7 }).click();
  await getZoneRow(page, 'Documents').click();
  await pickFiles(
    app.getButton('capture.photos.library'),
    ['vehicle-documents', 'vehicle-documents-close'].map(getPhotoPath)
  );
  await app.getButton('capture.editor.review').click();

  await signReport({ page, app, t });

  await expect(app.getText('reports.states.sent.title')).toBeVisible();
  await app.getButton('common.actions.back').click();
  await app.getButton('common.actions.newReport').click();
  await expect(app.getHeading('common.menu.Plans')).toBeVisible();
});

test('the author and the client receive the same PDF', async ({ page, app, user, t }) => {
  const draft = buildVehicleDraft(t);
  await openReview({ page, app, user }, draft);
  await app.getField('signing.review.commentLabel').fill('Both keys handed over.');

  await signReport({ page, app, t });

  const clientPdf = await readAttachedPdf(await waitForMail(draft.client.email, draft.subject));
  expect(clientPdf.text).toContain('Both keys handed over.');
  expect(await readAttachedPdf(await waitForMail(user.email, draft.subject))).toEqual(clientPdf);
});

test('an empty pad cannot be confirmed, and the report stays a draft', async ({
  page,
  app,
  user,
  t,
}) => {
  await openReview({ page, app, user }, buildVehicleDraft(t));
  await app.getButton('signing.review.sign').click();
  const confirmButton = app.getButton('signing.pad.confirm');
  await page.getByLabel(t('signing.pad.label')).hover();

  await confirmButton.click({ force: true });

  await expect(confirmButton).toBeDisabled();
  await page.reload();
  await expect(app.getRow('common.statuses.draft')).toContainText('GH-482-KL');
});

test('the line follows the pointer before the stroke ends', async ({ page, app, user, t }) => {
  await openReview({ page, app, user }, buildVehicleDraft(t));
  await app.getButton('signing.review.sign').click();
  const pad = page.getByLabel(t('signing.pad.label'));

  await pad.hover({ position: { x: 40, y: 60 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 140, y: 90 } });

  await expect(pad.locator('path')).toHaveAttribute('d', 'M40.0 60.0L140.0 90.0');
});

test('with the camera denied, Zone capture offers Open Settings and the library', async ({
  page,
  app,
  user,
  t,
}) => {
  await storeLocalReports(page, user, [buildVehicleDraft(t)]);
  await app.open(user);
  await app.setCameraPermission('blocked');
  await app.getRow('common.statuses.draft').click();

  await getZoneRow(page, 'Interior').click();

  await expect(app.getText('capture.camera.deniedTitle')).toBeVisible();
  await expect(app.getButton('capture.camera.openSettings')).toBeVisible();
  await pickFiles(app.getButton('capture.photos.library'), [
    getPhotoPath('vehicle-interior-close'),
  ]);
  await expect(page.getByLabel(t('capture.photos.position', { position: 2 }))).toBeVisible();
});

test('a sent report has Resend and Share PDF, and no edit or delete control', async ({
  page,
  app,
  user,
}) => {
  await openSentReport({ page, app, user });

  await expect(app.getButton('reports.actions.resend')).toBeEnabled();
  await expect(app.getButton('reports.actions.share')).toBeEnabled();
  await expect(page.getByRole('button', { name: /edit|delete|more actions/i })).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('Resend mails only the corrected address after a bounce', async ({ page, app, user }) => {
  const correctedEmail = createEmailAddress('Camille');
  await openSentReport(
    { page, app, user },
    { client: buildClient('Camille Laurent', createEmailAddress('bounce')) }
  );
  await expect(app.getText('reports.states.client_bounced.title')).toBeVisible();

  await app.getButton('reports.actions.resend').click();
  await app.getField('reports.resend.clientEmail').fill(correctedEmail);
  await app.getButton('reports.resend.confirmCorrection').click();

  await waitForMail(correctedEmail, 'GH-482-KL');
  await expect(app.getText('reports.states.sent.title')).toBeVisible();
  expect(await listMails(user.email)).toHaveLength(1);
});

test('Share PDF gives the stored PDF under its file name', async ({ page, app, user }) => {
  const report = await openSentReport({ page, app, user });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.getButton('reports.actions.share').click(),
  ]);

  const pdfBytes = readFileSync(await download.path());
  expect(createHash('sha256').update(pdfBytes).digest('hex')).toBe(report.pdfSha256);
  expect(download.suggestedFilename()).toBe(report.pdfFileName);
});

test('a double tap zooms into a page of the PDF', async ({ page, app, user }) => {
  await openSentReport({ page, app, user });
  await app.getButton('reports.pdf.open').click();
  const firstPage = page.getByRole('img', { name: /^Page 1 of/ });
  const getPageWidth = () => firstPage.evaluate((image) => image.getBoundingClientRect().width);
  const initialWidth = await getPageWidth();

  await page.getByTestId('zoom-gallery').dblclick();

  await expect.poll(getPageWidth).toBeGreaterThan(3 * initialWidth);
});
