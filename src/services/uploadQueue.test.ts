import { neverRespond } from '../../test-support/fakeApi';
import { advanceTime, createPhone } from '../../test-support/fakePhone';
import {
  buildCapturedPhoto,
  buildDraft,
  buildSignedReport,
} from '../../test-support/localReportBuilders';
import { HEALTH_CHECK_INTERVAL_MS } from '../constants/limits';
import { getFileNames, getPhotos } from '../utils/reportPhotos';
import { toReportLink } from '../utils/signing';

const ONE_HOUR_MS = 3_600_000;

describe('order of requests', () => {
  it('uploads a photo while its report is still a draft', async () => {
    const phone = createPhone();
    const draft = buildDraft();
    await phone.launchSignedIn([draft]);

    phone.getEditor(draft.id).addPhotos(draft.zones[0].id, [buildCapturedPhoto()]);
    await advanceTime();

    expect(phone.server.filesByPhotoId.size).toBe(2);
  });

  it('sends only the report at Confirm when its photos are uploaded', async () => {
    const phone = createPhone();
    const draft = buildDraft();
    await phone.launchSignedIn([draft]);

    await phone.confirmReport(draft.id);
    await advanceTime();

    const writes = phone.api.requests.filter(({ method }) => method !== 'GET');
    expect(writes.map(({ path }) => path)).toEqual([
      '/photos',
      `/reports/${draft.id}`,
      `/reports/${draft.id}/send`,
    ]);
  });

  it("uploads a signed report's photos before a draft's", async () => {
    const phone = createPhone();
    const [draft, report] = [buildDraft(), buildSignedReport()];

    await phone.launchSignedIn([draft, report]);

    const expectedPhotoIds = [report, draft].flatMap(getPhotos).map(({ id }) => id);
    expect([...phone.server.filesByPhotoId.keys()]).toEqual(expectedPhotoIds);
  });

  it("aborts another draft's stalled upload at Confirm", async () => {
    const phone = createPhone();
    const [draft, otherDraft] = [buildDraft(), buildDraft()];
    await phone.launchSignedIn([draft]);
    phone.api.setRoutes({ 'POST /photos': neverRespond });
    await phone.session.localReportStore.addDraft(otherDraft);
    await advanceTime();

    await phone.confirmReport(draft.id);
    await advanceTime();

    expect([...phone.server.chargedReportIds]).toEqual([draft.id]);
  });

  it("lets the report's own upload continue at Confirm", async () => {
    const phone = createPhone();
    const draft = buildDraft();
    phone.api.setRoutes({ 'POST /photos': neverRespond });
    await phone.launchSignedIn([draft]);

    await phone.confirmReport(draft.id);
    await advanceTime();

    expect(phone.api.getRequests('POST /photos')).toHaveLength(1);
  });

  it('sends a linked report before the report that links to it, whatever their signing times', async () => {
    const phone = createPhone();
    const linkedReport = buildSignedReport();
    const report = buildSignedReport({
      linkedReport: toReportLink(linkedReport),
      signedAt: '2001-01-01T00:00:00.000Z',
    });

    await phone.launchSignedIn([report, linkedReport]);

    expect([...phone.server.submissions.keys()]).toEqual([linkedReport.id, report.id]);
  });
});

describe('local copy', () => {
  it('is kept with its files while send is in flight', async () => {
    const phone = createPhone();
    const report = buildSignedReport();
    phone.api.setRoutes({ 'POST /reports/{id}/send': neverRespond });

    await phone.launchSignedIn([report]);

    expect(phone.getReport(report.id)?.status).toBe('sending');
    expect(phone.photoFileStore.listFileNames()).toEqual(getFileNames(report));
  });

  it('is deleted with its files after send succeeds', async () => {
    const phone = createPhone();
    const report = buildSignedReport();

    await phone.launchSignedIn([report]);

    expect(phone.getReport(report.id)).toBeUndefined();
    expect(phone.photoFileStore.listFileNames()).toEqual([]);
  });

  it('is deleted without a send when another phone has sent the report', async () => {
    const phone = createPhone();
    const report = buildSignedReport();
    phone.server.creditCount = 0;
    await phone.launchSignedIn([report]);

    phone.session.uploadQueue.markReportsSent([report.id]);
    await advanceTime();

    expect(phone.getReport(report.id)).toBeUndefined();
    expect(phone.server.idempotencyKeys.size).toBe(0);
  });
});

describe('without a connection', () => {
  it('waits and counts no attempt', async () => {
    const phone = createPhone();
    const report = buildSignedReport();
    phone.api.isOffline = true;
    await phone.launchSignedIn([report]);

    await advanceTime(ONE_HOUR_MS);

    expect(phone.session.uploadQueue.isWaitingForConnection()).toBe(true);
    expect(phone.getReport(report.id)).toEqual(report);
  });

  it.each([
    ['a captive portal page', 200, '<html>Sign in to Wi-Fi</html>'],
    ['a captive portal with an empty body', 200, ''],
    ['a captive portal with a JSON body', 200, '{"captive":true}'],
    ['a proxy that demands authentication', 401, '<html>Unauthorized</html>'],
    ['a gateway error', 502, '<html>Bad Gateway</html>'],
  ])('keeps the report queued behind %s', async (_name, status, body) => {
    const phone = createPhone();
    const report = buildSignedReport();
    phone.fetch = async () => new Response(body, { status });
    await phone.launchSignedIn([report]);

    await advanceTime(ONE_HOUR_MS);

    expect(phone.session.uploadQueue.isWaitingForConnection()).toBe(true);
    expect(phone.getReport(report.id)?.status).toBe('sending');
  });

  it('resumes on its timer, without a network event', async () => {
    const phone = createPhone();
    phone.api.isOffline = true;
    await phone.launchSignedIn([buildSignedReport()]);

    phone.api.isOffline = false;
    await advanceTime(HEALTH_CHECK_INTERVAL_MS);

    expect(phone.server.chargedReportIds.size).toBe(1);
  });

  it('checks the connection again at Confirm', async () => {
    const phone = createPhone();
    const draft = buildDraft();
    phone.api.isOffline = true;
    await phone.launchSignedIn([draft]);

    phone.api.isOffline = false;
    await phone.confirmReport(draft.id);
    await advanceTime();

    expect(phone.server.chargedReportIds.size).toBe(1);
  });

  it('resumes at the next launch after the app is killed', async () => {
    const phone = createPhone();
    const draft = buildDraft();
    phone.api.isOffline = true;
    await phone.launchSignedIn([draft]);
    await phone.confirmReport(draft.id);
    phone.killApp();

    phone.api.isOffline = false;
    await phone.launchApp();

    expect([...phone.server.chargedReportIds]).toEqual([draft.id]);
  });

  it('resumes after the clock is set back', async () => {
    const phone = createPhone();
    phone.api.isOffline = true;
    await phone.launchSignedIn([buildSignedReport()]);

    jest.setSystemTime(new Date('2001-01-01T00:00:00Z'));
    phone.api.isOffline = false;
    await advanceTime(HEALTH_CHECK_INTERVAL_MS);

    expect(phone.session.localReportStore.getReports()).toEqual([]);
  });
});
