import { MAX_PHOTOS_PER_ZONE } from '../../../src/constants/limits';
import { buildSingleZoneDraft, getZoneRow, openZone } from '../../support/captureSteps';
import { getPhotoPath, pickFiles } from '../../support/files';
import { expect } from '../../support/fixtures';
import { buildMoveOutDraft, buildVehicleDraft } from '../../support/signingData';
import { openLocalReport } from '../../support/signingSteps';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'damaged',
    isMain: true,
    showState: (context) => openZone(context, buildVehicleDraft(context.t), 1),
  },
  {
    name: 'empty',
    showState: (context) => openZone(context, buildSingleZoneDraft(context.t)),
  },
  { name: 'move-out', showState: (context) => openZone(context, buildMoveOutDraft(context.t), 1) },
  {
    name: 'move-out-empty',
    showState: (context) => openZone(context, buildMoveOutDraft(context.t), 2),
  },
  {
    name: 'move-out-added-zone',
    showState: (context) => openZone(context, buildMoveOutDraft(context.t), 3),
  },
  {
    name: 'photo-limit',
    showState: (context) => openZone(context, buildSingleZoneDraft(context.t, MAX_PHOTOS_PER_ZONE)),
  },
  {
    name: 'importing',
    async showState(context) {
      const { page, app } = context;
      await openZone(context, buildSingleZoneDraft(context.t));
      // Decoding never finishes, which holds the pending state.
      await page.evaluate(() => {
        window.createImageBitmap = () => new Promise(() => undefined);
      });
      await pickFiles(
        app.getButton('capture.photos.library'),
        ['vehicle-front', 'vehicle-rear'].map(getPhotoPath)
      );
      await expect(app.getText('capture.photos.importing')).toBeVisible();
    },
  },
  {
    name: 'photo-deleted',
    async showState(context) {
      await openZone(context, buildVehicleDraft(context.t));
      await context.app.getButton('capture.photos.delete').click();
      await expect(context.app.getButton('common.actions.undo')).toBeVisible();
    },
  },
  {
    name: 'menu',
    async showState(context) {
      await openZone(context, buildVehicleDraft(context.t));
      await context.app.getButton('common.actions.more').click();
      await expect(context.app.getRow('capture.zone.rename')).toBeVisible();
    },
  },
  {
    name: 'permission-denied',
    async showState(context) {
      await openLocalReport(context, buildSingleZoneDraft(context.t));
      await context.app.setCameraPermission('blocked');
      await getZoneRow(context.page, context.t('capture.zoneNames.front')).click();
      await expect(context.app.getButton('capture.camera.openSettings')).toBeVisible();
    },
  },
];
