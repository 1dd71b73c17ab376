import { expect } from '@playwright/test';

import type { DeliveryResponse, ReportDetail } from '../../../src/types/api';
import type { UploadFailureReason } from '../../../src/types/localReport';
import type { SendState } from '../../../src/utils/sendState';
import { API_URL } from '../../support/environment';
import { failRequests, goOffline, stallRequests } from '../../support/network';
import { buildClient, createSentReport, createSignedReport } from '../../support/reports';
import { buildQueuedReport, MOVE_IN_OPTIONS } from '../../support/signingData';
import { openLocalReport, openReport, openSentReport } from '../../support/signingSteps';
import { setPlan, updateWorkspace } from '../../support/users';
import type { Scenario, ScenarioContext } from '../scenario';

const NO_PDF = { pdfKey: null, pageCount: null, previewPages: [] };

async function waitForState({ app }: ScenarioContext, state: SendState) {
  await expect(app.getText(`reports.states.${state}.title`).last()).toBeVisible();
}

async function showSentReport(context: ScenarioContext, clientEmail = 'camille@example.com') {
  await updateWorkspace(context.user, { name: 'Rhône Location' });
  await openSentReport(context, {
    language: context.language,
    client: buildClient('Camille Laurent', clientEmail),
    reportFields: [{ label: context.t('capture.fields.suggestions.mileage'), value: '48,210 km' }],
    generalComment: 'Handed over clean, with both keys.',
  });
}

async function showResendSheet(context: ScenarioContext) {
  await showSentReport(context, 'bounce@example.com');
  await context.app.getButton('reports.actions.resend').click();
  await expect(context.app.getField('reports.resend.clientEmail')).toBeVisible();
}

async function showUploadFailure(
  context: ScenarioContext,
  failureReason: UploadFailureReason,
  state: SendState = failureReason
) {
  await openLocalReport(context, buildQueuedReport(context.t, { status: 'failed', failureReason }));
  await waitForState(context, state);
}

/** Holds a state that the real worker leaves within a second, or reaches only after 24 hours. */
async function showServerState(
  context: ScenarioContext,
  overrides: Partial<ReportDetail>,
  deliveryState: DeliveryResponse['state'] = 'queued'
) {
  const { page, user, language } = context;
  const report = await createSentReport(user, { language });
  const deliveries: DeliveryResponse[] = [
    { email: 'camille@example.com', kind: 'client', state: deliveryState },
    { email: user.email, kind: 'author', state: deliveryState },
  ];
  const reportUrl = `${API_URL}/reports/${report.id}`;
  await page.route(reportUrl, (route) => route.fulfill({ json: { ...report, ...overrides } }));
  await page.route(`${reportUrl}/deliveries`, (route) => route.fulfill({ json: deliveries }));
  await openReport(context, report);
  await waitForState(context, overrides.failureReason ?? 'sending');
}

export const scenarios: Scenario[] = [
  {
    name: 'sent',
    isMain: true,
    async showState(context) {
      await updateWorkspace(context.user, { extraAddresses: ['bounce@example.com'] });
      await showSentReport(context);
      await expect(context.app.getText('reports.recipients.states.bounced').last()).toBeVisible();
    },
  },
  {
    name: 'sent-end',
    async showState(context) {
      await showSentReport(context);
      await context.app.scrollToEnd();
      await expect(context.app.getHeading('signing.review.commentLabel')).toBeInViewport();
    },
  },
  {
    name: 'sent-offline',
    async showState(context) {
      await showSentReport(context);
      await goOffline(context.page);
      await expect(context.app.getText('reports.offline')).toBeVisible();
    },
  },
  {
    name: 'move-in-with-move-out',
    async showState(context) {
      const options = { ...MOVE_IN_OPTIONS, language: context.language };
      await setPlan(context.user, { productId: 'pro' });
      const moveIn = await createSentReport(context.user, options);
      await createSignedReport(context.user, {
        ...options,
        direction: 'move_out',
        linkedReportId: moveIn.id,
      });
      await openReport(context, moveIn);
      await context.app.getRow('reports.links.move_in').click();
      await expect(context.app.getRow('reports.followUp.move_out.start')).toBeVisible();
    },
  },
  {
    name: 'waiting-for-connection',
    async showState(context) {
      await failRequests(context.page, 'POST /photos', 503);
      await failRequests(context.page, 'GET /health', 503);
      await openLocalReport(context, buildQueuedReport(context.t));
      await waitForState(context, 'waiting_for_connection');
    },
  },
  {
    name: 'uploading',
    async showState(context) {
      const report = buildQueuedReport(context.t);
      const uploadedPhotoIds = report.zones[1].photos.map(({ id }) => id);
      await stallRequests(context.page, 'POST /photos');
      await openLocalReport(context, { ...report, uploadedPhotoIds });
      await waitForState(context, 'uploading');
    },
  },
  {
    name: 'sending',
    showState: (context) => showServerState(context, { ...NO_PDF, status: 'sending' }),
  },
  {
    name: 'interrupted',
    async showState(context) {
      const options = { subject: 'GH-482-KL' };
      await createSignedReport(context.user, options);
      await openReport(context, options);
      await waitForState(context, 'interrupted');
    },
  },
  { name: 'upload-failed', showState: (context) => showUploadFailure(context, 'upload_failed') },
  { name: 'rejected', showState: (context) => showUploadFailure(context, 'rejected') },
  {
    name: 'removed-from-team',
    showState: (context) => showUploadFailure(context, 'removed_from_team'),
  },
  {
    name: 'no-credit',
    async showState(context) {
      await setPlan(context.user, { usedCreditCount: 0 });
      await showUploadFailure(context, 'insufficient_credits');
    },
  },
  {
    name: 'credit-bought',
    showState: (context) => showUploadFailure(context, 'insufficient_credits', 'ready_to_resend'),
  },
  {
    name: 'all-bounced',
    showState: (context) =>
      showServerState(context, { status: 'failed', failureReason: 'all_bounced' }, 'bounced'),
  },
  {
    name: 'delivery-failed',
    showState: (context) =>
      showServerState(context, { status: 'failed', failureReason: 'delivery_failed' }),
  },
  {
    name: 'client-bounced',
    async showState(context) {
      await showSentReport(context, 'bounce@example.com');
      await waitForState(context, 'client_bounced');
    },
  },
  {
    name: 'address-corrected',
    async showState(context) {
      const { app } = context;
      await showSentReport(context, 'bounce@example.com');
      await app.getButton('reports.actions.resend').click();
      await app.getField('reports.resend.clientEmail').fill('camille@example.com');
      await app.getButton('reports.resend.confirmCorrection').click();
      await app.getText('reports.resend.done').click();
      await waitForState(context, 'sent');
      await app.getRow('reports.saveAddress.title').scrollIntoViewIfNeeded();
    },
  },
  { name: 'resend', showState: showResendSheet },
  {
    name: 'resend-limit',
    async showState(context) {
      const { page, app } = context;
      await showResendSheet(context);
      await failRequests(page, 'POST /reports/*/send', 429, { code: 'correction_limit_reached' });
      await app.getField('reports.resend.clientEmail').fill('camille@example.com');
      await app.getButton('reports.resend.confirmCorrection').click();
      await expect(app.getText('errors.api.correction_limit_reached')).toBeVisible();
    },
  },
  {
    name: 'loading',
    async showState(context) {
      await stallRequests(context.page, 'GET /reports/*');
      await openReport(context, await createSentReport(context.user));
      await expect(context.app.getHeading('reports.title')).toBeVisible();
    },
  },
  {
    name: 'error',
    async showState(context) {
      await failRequests(context.page, 'GET /reports/*');
      await openReport(context, await createSentReport(context.user));
      await expect(context.app.getButton('common.actions.retry')).toBeVisible();
    },
  },
  {
    name: 'pdf-viewer',
    isMain: true,
    async showState(context) {
      await showSentReport(context);
      await context.app.getButton('reports.pdf.open').click();
      await expect(context.app.getButton('reports.viewer.next')).toBeVisible();
    },
  },
];
