import { randomUUID } from 'node:crypto';

import { getRetryDelayMs } from './retryScheduler';
import { createErrorResponse } from '../../test-support/fakeApi';
import { advanceTime, createPhone } from '../../test-support/fakePhone';
import {
  buildDraft,
  buildPhotos,
  buildSignedReport,
  buildZone,
} from '../../test-support/localReportBuilders';
import { MAX_UPLOAD_ATTEMPTS } from '../constants/limits';
import { copyToWorkspace } from '../utils/reportCreation';
import { getFileNames, getPhotos } from '../utils/reportPhotos';

const TEN_MINUTES_MS = 600_000;
const FAILING_UPLOADS = { 'POST /photos': createErrorResponse(503, 'service_unavailable') };

describe('a failing upload', () => {
  it('is retried with a growing delay', async () => {
    const phone = createPhone();
    phone.api.setRoutes(FAILING_UPLOADS);
    await phone.launchSignedIn([buildSignedReport()]);

    await advanceTime(getRetryDelayMs(1) * 2);

    expect(phone.api.getRequests('POST /photos')).toHaveLength(2);
  });

  it('fails the report after five attempts and keeps its files', async () => {
    const phone = createPhone();
    const report = buildSignedReport();
    phone.api.setRoutes(FAILING_UPLOADS);
    await phone.launchSignedIn([report]);

    await advanceTime(TEN_MINUTES_MS);

    expect(phone.api.getRequests('POST /photos')).toHaveLength(MAX_UPLOAD_ATTEMPTS);
    expect(phone.getReport(report.id)).toMatchObject({
      status: 'failed',
      failureReason: 'upload_failed',
    });
    expect(phone.photoFileStore.listFileNames()).toEqual(getFileNames(report));
  });

  it('counts only the attempts after Confirm', async () => {
    const phone = createPhone();
    const draft = buildDraft();
    phone.api.setRoutes(FAILING_UPLOADS);
    await phone.launchSignedIn([draft]);
    await advanceTime(TEN_MINUTES_MS);

    await phone.confirmReport(draft.id);
    await advanceTime();

    expect(phone.getReport(draft.id)).toMatchObject({
      status: 'sending',
      attemptCounts: { [getPhotos(draft)[0].id]: 1 },
    });
  });

  it('does not delay another report', async () => {
    const phone = createPhone();
    const noteOnlyReport = buildSignedReport({ zones: [buildZone({ note: 'Scratch' })] });
    phone.api.setRoutes(FAILING_UPLOADS);

    await phone.launchSignedIn([buildSignedReport(), noteOnlyReport]);

    expect([...phone.server.chargedReportIds]).toEqual([noteOnlyReport.id]);
  });

  it('resumes at the first missing photo on Resend', async () => {
    const phone = createPhone();
    const photos = buildPhotos(3);
    const report = buildSignedReport({
      status: 'failed',
      failureReason: 'upload_failed',
      zones: [buildZone({ photos })],
      uploadedPhotoIds: [photos[0].id],
    });
    phone.server.filesByPhotoId.set(photos[0].id, photos[0].fileName);
    await phone.launchSignedIn([report]);

    phone.session.uploadQueue.retryReport(report.id);
    await advanceTime();

    const uploadedPhotoIds = phone.api.getRequests('POST /photos').map(({ body }) => body.id);
    expect(uploadedPhotoIds).toEqual([photos[1].id, photos[2].id]);
    expect([...phone.server.chargedReportIds]).toEqual([report.id]);
  });
});

describe('photos_missing', () => {
  it('uploads the listed photos again and sends the report', async () => {
    const phone = createPhone();
    const draft = buildDraft();
    await phone.launchSignedIn([draft]);
    phone.server.filesByPhotoId.clear();

    await phone.confirmReport(draft.id);
    await advanceTime(getRetryDelayMs(1));

    expect([...phone.server.chargedReportIds]).toEqual([draft.id]);
  });

  it('fails the report when the server keeps losing the photo', async () => {
    const phone = createPhone();
    const report = buildSignedReport();
    phone.api.setRoutes({ 'POST /photos': { remoteKey: 'discarded' } });
    await phone.launchSignedIn([report]);

    await advanceTime(TEN_MINUTES_MS);

    expect(phone.getReport(report.id)).toMatchObject({
      status: 'failed',
      failureReason: 'rejected',
    });
  });
});

describe('insufficient_credits', () => {
  it('fails the report at once and keeps its files', async () => {
    const phone = createPhone();
    const report = buildSignedReport();
    phone.server.creditCount = 0;

    await phone.launchSignedIn([report]);

    expect(phone.getReport(report.id)).toMatchObject({
      status: 'failed',
      failureReason: 'insufficient_credits',
    });
    expect(phone.photoFileStore.listFileNames()).toEqual(getFileNames(report));
  });

  it('sends the report on Resend after a purchase', async () => {
    const phone = createPhone();
    const report = buildSignedReport();
    phone.server.creditCount = 0;
    await phone.launchSignedIn([report]);

    phone.server.creditCount = 1;
    phone.session.uploadQueue.retryReport(report.id);
    await advanceTime();

    expect([...phone.server.idempotencyKeys]).toEqual([report.idempotencyKey]);
  });
});

describe('removal from the team', () => {
  const workspaceNotFound = createErrorResponse(404, 'workspace_not_found');

  it('fails the report at once', async () => {
    const phone = createPhone();
    const report = buildSignedReport();
    phone.api.setRoutes({ 'PUT /reports/{id}': workspaceNotFound });

    await phone.launchSignedIn([report]);

    expect(phone.getReport(report.id)).toMatchObject({
      status: 'failed',
      failureReason: 'removed_from_team',
    });
  });

  it('does not fail a report that was sent just before', async () => {
    const phone = createPhone();
    const report = buildSignedReport();
    phone.api.setRoutes({ 'GET /reports/{id}': workspaceNotFound });

    await phone.launchSignedIn([report]);

    expect(phone.getReport(report.id)).toBeUndefined();
  });

  it('leaves only the copy when the app is killed after "Send from my own workspace"', async () => {
    const phone = createPhone();
    const report = buildSignedReport({ status: 'failed', failureReason: 'removed_from_team' });
    phone.api.isOffline = true;
    await phone.launchSignedIn([report]);
    const copy = copyToWorkspace(report, 'own-workspace', randomUUID);
    await phone.session.localReportStore.replaceFailedReport(report.id, () => copy);
    phone.api.isOffline = false;

    await phone.restartApp();
    await phone.restartApp();

    expect([...phone.server.chargedReportIds]).toEqual([copy.id]);
    expect(phone.session.localReportStore.getReports()).toEqual([]);
  });
});

it('never fails a sent report whose server copy cannot be fetched', async () => {
  const phone = createPhone();
  const report = buildSignedReport();
  phone.api.setRoutes({ 'GET /reports/{id}': createErrorResponse(500, 'internal_error') });
  await phone.launchSignedIn([report]);

  await advanceTime(TEN_MINUTES_MS);

  expect(phone.getReport(report.id)?.status).toBe('sending');
  expect(phone.api.getRequests('POST /reports/{id}/send')).toHaveLength(1);
});
