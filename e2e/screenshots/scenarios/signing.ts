import { expect } from '@playwright/test';

import { buildZone } from '../../../test-support/localReportBuilders';
import { SIGNATURE } from '../../support/signature';
import { buildMoveOutDraft, buildVehicleDraft } from '../../support/signingData';
import { drawOnPad, openReview } from '../../support/signingSteps';
import { createEmailAddress, createSession } from '../../support/users';
import type { Scenario, ScenarioContext } from '../scenario';

async function openPad(context: ScenarioContext) {
  await openReview(context, buildVehicleDraft(context.t));
  await context.app.getButton('signing.review.sign').click();
  await expect(context.app.getButton('signing.pad.confirm')).toBeVisible();
}

export const scenarios: Scenario[] = [
  {
    name: 'review',
    isMain: true,
    showState: (context) => openReview(context, buildVehicleDraft(context.t)),
  },
  {
    name: 'review-end',
    async showState(context) {
      await openReview(context, buildVehicleDraft(context.t, { authorSignature: SIGNATURE }));
      await context.app.scrollToEnd();
      await expect(context.app.getText('signing.authorSignature.added')).toBeInViewport();
    },
  },
  {
    name: 'review-incomplete',
    async showState(context) {
      const zones = buildVehicleDraft(context.t).zones.map(({ name }) => buildZone({ name }));
      await openReview(context, buildVehicleDraft(context.t, { zones, reportFields: [] }));
    },
  },
  {
    name: 'review-author-name',
    async showState(context) {
      const user = await createSession(createEmailAddress('Marc'));
      await openReview({ ...context, user }, buildVehicleDraft(context.t, { authorName: '' }));
    },
  },
  {
    name: 'review-move-out',
    showState: (context) => openReview(context, buildMoveOutDraft(context.t)),
  },
  {
    name: 'review-move-out-zones',
    async showState(context) {
      await openReview(context, buildMoveOutDraft(context.t));
      await context.app
        .getHeading('signing.review.sections.flagged')
        .evaluate((heading) => heading.scrollIntoView());
    },
  },
  {
    name: 'review-move-out-changes',
    async showState(context) {
      await openReview(context, buildMoveOutDraft(context.t));
      await context.app
        .getHeading('capture.zoneNames.bedroom')
        .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
      await expect(context.app.getText('reports.zone.removed')).toBeVisible();
    },
  },
  { name: 'signature-empty', isMain: true, showState: openPad },
  {
    name: 'signature',
    async showState(context) {
      await openPad(context);
      await drawOnPad(context);
      await expect(context.app.getButton('signing.pad.confirm')).toBeEnabled();
    },
  },
  {
    name: 'signature-write-failed',
    async showState(context) {
      await openPad(context);
      await drawOnPad(context);
      await context.page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('Injected write failure');
        };
      });
      await context.app.getButton('signing.pad.confirm').click();
      await expect(context.app.getText('errors.local.storage_write_failed')).toBeVisible();
    },
  },
  {
    name: 'signature-author',
    async showState(context) {
      await openReview(context, buildMoveOutDraft(context.t));
      await context.app.getRow('signing.authorSignature.suggestion').click();
      await expect(context.app.getHeading('signing.pad.titles.author')).toBeVisible();
    },
  },
  {
    name: 'photo-viewer',
    isMain: true,
    async showState(context) {
      const { app, t } = context;
      await openReview(context, buildVehicleDraft(t));
      await app
        .getButton('reports.zone.photo', { zoneName: t('capture.zoneNames.leftSide'), position: 1 })
        .click();
      await expect(app.getButton('reports.viewer.next')).toBeVisible();
    },
  },
  {
    name: 'photo-viewer-earlier',
    async showState(context) {
      const { app, t } = context;
      await openReview(context, buildMoveOutDraft(t));
      await app
        .getButton('reports.zone.earlierPhoto', {
          zoneName: t('capture.zoneNames.kitchen'),
          position: 1,
        })
        .click();
      await expect(app.getButton('reports.viewer.next')).toBeVisible();
    },
  },
];
