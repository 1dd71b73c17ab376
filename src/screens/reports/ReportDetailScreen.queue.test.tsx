import { screen, waitFor } from '@testing-library/react-native';

import {
  buildPhotos,
  buildPlanStatus,
  buildSignedReport,
  buildZone,
  neverRespond,
  WORKSPACE_ID,
} from '../../../test-support';
import { pressButton } from '../../../test-support/pressButton';
import type { RenderOptions } from '../../../test-support/renderWithProviders';
import { renderReportDetail, REPORT_ID } from '../../../test-support/reportDetail';
import type { SignedReport } from '../../types/localReport';

const STALLED_UPLOAD = { routes: { 'POST /photos': neverRespond } };

function renderQueuedReport(overrides: Partial<SignedReport>, options: RenderOptions = {}) {
  const localReports = [buildSignedReport({ id: REPORT_ID, ...overrides })];
  return renderReportDetail({}, { localReports, ...options });
}

describe('ReportDetailScreen with a queued report', () => {
  it('shows Waiting for connection offline', async () => {
    await renderQueuedReport({}, { isOffline: true });

    expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
  });

  it('shows the upload progress with Keep the app open', async () => {
    const photos = buildPhotos(4);
    await renderQueuedReport(
      { zones: [buildZone({ photos })], uploadedPhotoIds: [photos[0].id] },
      STALLED_UPLOAD
    );

    expect(screen.getByText('Keep the app open')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photos uploaded: 1 of 4')).toHaveAccessibilityValue({ now: 25 });
  });

  it('stays mounted when the server’s copy replaces the local one', async () => {
    const { setOnline } = await renderQueuedReport({}, { isOffline: true });
    const recipient = await screen.findByText('camille@example.com');

    await setOnline(true);

    await screen.findByText('Signed and sent');
    expect(recipient).toBeOnTheScreen();
  });

  it('sends the report on Resend after five failed uploads', async () => {
    await renderQueuedReport({ status: 'failed', failureReason: 'upload_failed' });
    await screen.findByText('The upload failed');

    await pressButton('Resend');

    expect(await screen.findByText('Signed and sent')).toBeOnTheScreen();
  });

  it('links to Plans when no credit is left', async () => {
    const { getCurrentRoute } = await renderQueuedReport(
      { status: 'failed', failureReason: 'insufficient_credits' },
      { routes: { 'GET /plan': buildPlanStatus({ remainingCreditCount: 0 }) } }
    );
    await screen.findByText('No credit left to send it');

    await pressButton('See plans');

    expect(getCurrentRoute()?.name).toBe('Plans');
  });

  it('is ready to send once the plan has one credit', async () => {
    await renderQueuedReport({ status: 'failed', failureReason: 'insufficient_credits' });

    expect(await screen.findByText('Ready to send')).toBeOnTheScreen();
  });

  it.each(['removed_from_team', 'rejected'] as const)(
    'opens a copy in the own workspace after the failure %s',
    async (failureReason) => {
      const { getCurrentRoute, getLocalReports } = await renderQueuedReport(
        { status: 'failed', failureReason, workspaceId: 'former-team' },
        STALLED_UPLOAD
      );

      await pressButton('Send from my own workspace');

      await waitFor(() => expect(getCurrentRoute()?.params).not.toEqual({ reportId: REPORT_ID }));
      const [copy] = getLocalReports();
      expect(copy).toMatchObject({ workspaceId: WORKSPACE_ID, status: 'sending' });
      expect(getCurrentRoute()?.params).toEqual({ reportId: copy.id });
    }
  );
});
