import { callApi } from './support/api';
import {
  chooseMenuAction,
  dragZone,
  getZoneRow,
  openSetup,
  openZone,
} from './support/captureSteps';
import { getPhotoPath, pickFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { readAttachedPdf, waitForMail } from './support/mail';
import { createClient } from './support/reports';
import { buildVehicleDraft } from './support/signingData';
import { openLocalReport, openReport, signReport } from './support/signingSteps';
import type { TestUser } from './support/users';
import type { ReportDetail, ReportPage } from '../src/types/api';
import { buildDraft, buildZone } from '../test-support/localReportBuilders';

const MAX_TAP_COUNT = 30;
const VEHICLE_ZONE_COUNT = 7;

async function fetchSentReport(user: TestUser): Promise<ReportDetail> {
  await waitForMail(user.email, 'GH-482-KL');
  const { items } = await callApi<ReportPage>(user, 'GET', '/reports');
  return callApi<ReportDetail>(user, 'GET', `/reports/${items[0].id}`);
}

test('a vehicle report with 14 photos takes at most 30 taps from History to Confirm', async ({
  page,
  app,
  user,
  t,
}) => {
  await createClient(user, 'Camille Laurent');
  await app.open(user);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate((padLabel) => {
    const handlePointerDown = ({ target }: Event) => {
      const isStroke = (target as Element).closest(`[aria-label="${padLabel}"]`);
      if (!isStroke) Reflect.get(window, 'countTap')();
    };
    window.addEventListener('pointerdown', handlePointerDown, { capture: true });
  }, t('signing.pad.label'));

  await app.getButton('common.actions.newReport').click();
  await app.getField('capture.setup.subjectLabels.vehicle').click();
  await page.keyboard.type('GH-482-KL');
  await page.getByRole('radio', { name: 'Camille Laurent' }).click();
  await app.getButton('capture.setup.continue', { count: VEHICLE_ZONE_COUNT }).click();
  await app.getButton('capture.editor.takePhotos').click();
  for (let index = 0; index < VEHICLE_ZONE_COUNT; index++) {
    await app.getButton('capture.camera.shutter').click();
    await app.getButton('capture.camera.shutter').click();
    await page.getByRole('button', { name: /^(Next: |Review$)/ }).click();
  }
  await signReport({ page, app, t });

  const { zones } = await fetchSentReport(user);
  test.info().annotations.push({ type: 'tapCount', description: String(tapCount) });
  expect(zones.map(({ photos }) => photos.length)).toEqual(Array(VEHICLE_ZONE_COUNT).fill(2));
  expect(tapCount).toBeGreaterThan(14);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('Setup preselects the last type after a restart', async ({ page, app, user }) => {
  await openSetup({ app, user }, ['Hugo Bernard']);
  await page.getByRole('radio', { name: 'Housing' }).click();
  await app.getField('capture.setup.subjectLabels.housing').fill('14 rue des Lilas');
  await page.getByRole('radio', { name: 'Hugo Bernard' }).click();
  await app.getButton('capture.setup.continue', { count: 5 }).click();
  await expect(getZoneRow(page, 'Kitchen')).toBeVisible();

  await openSetup({ app, user });

  await expect(page.getByRole('radio', { name: 'Housing' })).toBeChecked();
});

test('dragging a zone by its handle reorders the zones', async ({ page, app, user, t }) => {
  await openLocalReport({ page, app, user }, buildVehicleDraft(t));

  await dragZone(page, 0, 150);
  await page.mouse.up();

  await expect(page.getByTestId('zone-list')).toContainText(/Left side.*Rims.*Front.*Interior/);
});

test('Library adds several photos at once', async ({ page, app, user }) => {
  await openZone({ page, app, user }, buildDraft({ zones: [buildZone()] }));

  await pickFiles(
    app.getButton('capture.photos.library'),
    ['vehicle-front', 'vehicle-rear', 'vehicle-rim'].map(getPhotoPath)
  );

  await expect(page.getByRole('radio', { name: /^Photo \d/ })).toHaveCount(3);
});

test('a damage marker reaches the server at the tapped position', async ({
  page,
  app,
  user,
  t,
}) => {
  const { client } = buildVehicleDraft(t);
  await openZone({ page, app, user }, buildDraft({ client }));
  const photo = app.getButton('capture.photos.markerCount', { count: 0 });
  const { width, height } = await photo.evaluate((element) =>
    element.getBoundingClientRect().toJSON()
  );

  await photo.click({ position: { x: width * 0.25, y: height * 0.6 } });
  await app.getButton('capture.editor.review').click();
  await signReport({ page, app, t });

  const { zones } = await fetchSentReport(user);
  expect(zones[0].photos[0].damageMarkers).toEqual([
    { x: expect.closeTo(0.25), y: expect.closeTo(0.6) },
  ]);
});

test('a typed mileage is printed in the PDF with its unit', async ({ page, app, user, t }) => {
  await openLocalReport({ page, app, user }, buildVehicleDraft(t, { reportFields: [] }));

  await app.getButton('capture.fields.add', { label: 'Mileage' }).click();
  await app.getField('capture.fields.valueWithUnit', { unit: 'km' }).fill('48 210');
  await app.getButton('common.actions.done').click();
  await app.getButton('capture.editor.review').click();
  await signReport({ page, app, t });

  const { text } = await readAttachedPdf(await waitForMail(user.email, 'GH-482-KL'));
  expect(text).toMatch(/48,210\skm/);
});

test('New report like this one copies typed zones, also after a restart', async ({
  page,
  app,
  user,
}) => {
  const zoneNames = ['Bucket', 'Tracks', 'Cab'];
  const draft = buildDraft({ type: 'free', subject: 'Excavator 12', zones: [] });
  await openLocalReport({ page, app, user }, draft);
  await app.getButton('capture.zone.add').click();
  for (const zoneName of zoneNames) {
    await app.getField('capture.zone.name').fill(zoneName);
    await app.getButton('common.actions.add').click();
  }
  await app.getButton('common.actions.done').click();
  await expect(getZoneRow(page, 'Cab')).toBeVisible();
  await openReport({ page, app, user }, draft);

  await chooseMenuAction({ app }, 'reports.actions.copy');
  await app.getField('capture.setup.subjectLabels.free').fill('Excavator 15');
  await page.getByRole('radio', { name: 'Camille Laurent' }).click();
  await app.getButton('capture.setup.continue', { count: 3 }).click();

  await expect(page.getByRole('heading', { name: 'Excavator 15' })).toBeVisible();
  await expect(app.getRow('capture.photos.none')).toContainText(zoneNames);
});
