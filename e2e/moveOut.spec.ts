import { chooseMenuAction, getZoneRow } from './support/captureSteps';
import { expect, test } from './support/fixtures';
import { readAttachedPdf, waitForMail } from './support/mail';
import { goOffline } from './support/network';
import { MOVE_IN_OPTIONS, ROOM_NAMES } from './support/signingData';
import { openSentReport, signReport } from './support/signingSteps';
import { setPlan } from './support/users';

test.beforeEach(({ user }) => setPlan(user, { productId: 'pro' }));

test('Duplicate as move-out gives a linked draft with the same zones and no photos', async ({
  page,
  app,
  user,
  t,
}) => {
  await openSentReport({ page, app, user }, MOVE_IN_OPTIONS);

  await app.getRow('reports.followUp.move_out.start').click();

  const emptyZoneRows = page.getByRole('button').filter({ hasText: t('capture.photos.none') });
  await expect(emptyZoneRows).toHaveText(ROOM_NAMES.map((name) => new RegExp(name)));
  await page.reload();
  await expect(app.getRow('common.statuses.draft')).toContainText('Move-out');
  await app.getRow('common.statuses.draft').click();
  await chooseMenuAction({ app }, 'capture.editor.openOriginal');
  await expect(page.getByText('Move-in · Camille Laurent')).toBeVisible();
});

test('a linked draft shows the earlier photos after an offline restart', async ({
  page,
  app,
  user,
}) => {
  await openSentReport({ page, app, user }, MOVE_IN_OPTIONS);
  await app.getRow('reports.followUp.move_out.start').click();
  await expect(app.getButton('capture.editor.review')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await app.getRow('common.statuses.draft').click();
  await app.getButton('capture.editor.review').click();

  const photo = app.getButton('reports.zone.earlierPhoto', { zoneName: 'Entrance', position: 1 });
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 320);
});

test.describe('a return report in which a good zone is damaged', () => {
  test.beforeEach(async ({ page, app, user, t }) => {
    await openSentReport({ page, app, user });
    await app.getRow('reports.followUp.return.start').click();
    await getZoneRow(page, 'Front').click();
    await page.getByRole('radio', { name: t('common.conditions.damaged') }).click();
    await app.getField('capture.zone.note').fill('Cracked bumper.');
    await app.getButton('common.actions.back').click();
    await app.getButton('capture.editor.review').click();
  });

  test('flags the zone as Worse in Review and in the PDF', async ({ page, app, user, t }) => {
    await expect(app.getText('reports.zone.worse')).toBeVisible();

    await signReport({ page, app, t });

    await expect(app.getButton('reports.pdf.open')).toBeVisible();
    const { text } = await readAttachedPdf(await waitForMail(user.email));
    expect(text).toContain('1 zone got worse');
  });

  test('links to the handover report, which links back', async ({ page, app, t }) => {
    await signReport({ page, app, t });

    await app.getRow('reports.links.handover').click();

    await expect(app.getRow('reports.links.return')).toBeVisible();
  });
});
