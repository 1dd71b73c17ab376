import { MAX_PHOTOS_PER_ZONE } from '../../../src/constants/limits';
import { buildSingleZoneDraft, openCamera } from '../../support/captureSteps';
import { expect } from '../../support/fixtures';
import { buildMoveOutDraft, buildVehicleDraft } from '../../support/signingData';
import { openLocalReport } from '../../support/signingSteps';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'zone',
    isMain: true,
    showState: (context) => openCamera(context, buildVehicleDraft(context.t), 2),
  },
  {
    name: 'note',
    async showState(context) {
      await openCamera(context, buildVehicleDraft(context.t));
      await context.app.getButton('capture.camera.addNote').click();
      await context.app.getButton('capture.phrases.scratch').click();
      await expect(context.app.getField('capture.zone.note')).not.toBeEmpty();
    },
  },
  {
    name: 'earlier-photo',
    showState: (context) => openCamera(context, buildMoveOutDraft(context.t), 2),
  },
  {
    name: 'earlier-photo-overlay',
    async showState(context) {
      await openCamera(context, buildMoveOutDraft(context.t), 1);
      await context.page.getByRole('switch').click();
      await expect(context.app.getText('capture.camera.rotateHint')).toBeVisible();
    },
  },
  {
    name: 'last-zone-at-photo-limit',
    showState: (context) =>
      openCamera(context, buildSingleZoneDraft(context.t, MAX_PHOTOS_PER_ZONE)),
  },
  {
    name: 'permission-denied',
    async showState(context) {
      await openLocalReport(context, buildVehicleDraft(context.t));
      await context.app.setCameraPermission('blocked');
      await context.app.getButton('capture.editor.takePhotos').click();
      await expect(context.app.getButton('capture.camera.openSettings')).toBeVisible();
    },
  },
  {
    name: 'error',
    async showState(context) {
      const { page, app, t } = context;
      await openCamera(context, buildVehicleDraft(t));
      await page
        .getByRole('img', { name: t('capture.zoneNames.front') })
        .dispatchEvent('error', { bubbles: false });
      await expect(app.getHeading('capture.camera.failedTitle')).toBeVisible();
    },
  },
];
