import { MAX_ZONES_PER_REPORT } from '../../../src/constants/limits';
import { buildDraft, buildZone } from '../../../test-support/localReportBuilders';
import { dragZone } from '../../support/captureSteps';
import { expect } from '../../support/fixtures';
import { buildDemoPhoto } from '../../support/localReports';
import { buildMoveOutDraft, buildVehicleDraft } from '../../support/signingData';
import { openLocalReport } from '../../support/signingSteps';
import type { Scenario, ScenarioContext } from '../scenario';

async function openVehicleDraft(context: ScenarioContext): Promise<void> {
  const { app, t } = context;
  const draft = buildVehicleDraft(t);
  const [front, leftSide, rims] = draft.zones;
  const zones = [
    front,
    buildZone({
      name: t('capture.zoneNames.rear'),
      condition: 'good',
      photos: [buildDemoPhoto('vehicle-rear')],
    }),
    leftSide,
    buildZone({
      name: t('capture.zoneNames.rightSide'),
      condition: 'good',
      photos: [buildDemoPhoto('vehicle-right-side')],
    }),
    rims,
    buildZone({ name: t('capture.zoneNames.interior') }),
    buildZone({ name: t('capture.zoneNames.documents') }),
  ];
  await openLocalReport(context, { ...draft, zones, reportFields: draft.reportFields.slice(0, 2) });
  await expect(app.getButton('capture.editor.takePhotos')).toBeVisible();
}

export const scenarios: Scenario[] = [
  { name: 'vehicle', isMain: true, showState: openVehicleDraft },
  {
    name: 'dragging',
    async showState(context) {
      await openVehicleDraft(context);
      await dragZone(context.page, 0, 105);
    },
  },
  {
    name: 'zone-deleted',
    async showState(context) {
      const { app, t } = context;
      await openVehicleDraft(context);
      await app.getButton('common.actions.edit').click();
      await app
        .getButton('capture.zone.deleteNamed', { name: t('capture.zoneNames.rear') })
        .click();
      await expect(app.getButton('common.actions.undo')).toBeVisible();
    },
  },
  {
    name: 'rename-zone',
    async showState(context) {
      const { app, t } = context;
      await openVehicleDraft(context);
      await app.getButton('common.actions.edit').click();
      await app
        .getButton('capture.zone.renameNamed', { name: t('capture.zoneNames.rear') })
        .click();
      await expect(app.getField('capture.zone.name')).toBeVisible();
    },
  },
  {
    name: 'empty',
    async showState(context) {
      await openLocalReport(
        context,
        buildDraft({ type: 'free', subject: 'Excavator 12', zones: [] })
      );
      await expect(context.app.getHeading('capture.editor.emptyTitle')).toBeVisible();
    },
  },
  {
    name: 'add-zones',
    async showState(context) {
      const { app } = context;
      await openLocalReport(
        context,
        buildDraft({ type: 'free', subject: 'Excavator 12', zones: [] })
      );
      await app.getButton('capture.zone.add').click();
      await app.getButton('capture.zoneNames.overview').click();
      await app.getButton('capture.zoneNames.front').click();
      await expect(app.getButton('capture.zoneNames.front')).toBeHidden();
    },
  },
  {
    name: 'zone-limit',
    async showState(context) {
      const { app } = context;
      const zones = Array.from({ length: MAX_ZONES_PER_REPORT }, (_, index) =>
        buildZone({
          name: `Stand ${index + 1}, east hall, behind the main stage`,
          condition: 'damaged',
          note: 'Torn',
        })
      );
      await openLocalReport(
        context,
        buildDraft({ type: 'free', subject: 'International trade fair, Lyon Eurexpo', zones })
      );
      await expect(async () => {
        await app.scrollToEnd();
        await expect(context.page.getByText(`Stand ${MAX_ZONES_PER_REPORT}`)).toBeInViewport({
          timeout: 500,
        });
        await expect(
          app.getText('errors.local.zone_limit', { limit: MAX_ZONES_PER_REPORT })
        ).toBeInViewport({ timeout: 500 });
      }).toPass();
    },
  },
  {
    name: 'mileage-field',
    async showState(context) {
      await openVehicleDraft(context);
      await context.page.getByText('48,210 km').click();
      await expect(context.app.getButton('capture.fields.remove')).toBeVisible();
    },
  },
  {
    name: 'custom-field',
    async showState(context) {
      await openVehicleDraft(context);
      await context.app.getText('capture.fields.custom').click();
      await context.app.getButton('common.actions.done').click();
      await expect(context.app.getText('capture.fields.labelRequired')).toBeVisible();
    },
  },
  {
    name: 'move-out',
    async showState(context) {
      await openLocalReport(context, buildMoveOutDraft(context.t));
      await expect(context.app.getButton('capture.editor.takePhotos')).toBeVisible();
    },
  },
  {
    name: 'move-out-field',
    async showState(context) {
      const { app, t } = context;
      await openLocalReport(context, buildMoveOutDraft(t));
      await app
        .getButton('capture.fields.add', { label: t('capture.fields.suggestions.keys') })
        .click();
      await expect(app.getButton('capture.earlier.value', { value: 3 })).toBeVisible();
    },
  },
  {
    name: 'move-out-menu',
    async showState(context) {
      await openLocalReport(context, buildMoveOutDraft(context.t));
      await context.app.getButton('common.actions.more').click();
      await expect(context.app.getRow('capture.editor.openOriginal')).toBeVisible();
    },
  },
];
