import { buildPlanStatus, buildReportDetail, buildReportSummary } from './apiBuilders';
import {
  createErrorResponse,
  createJsonResponse,
  type ApiRoutes,
  type RecordedRequest,
} from './fakeApi';
import type { ReportSubmission } from '../src/types/api';

function getReportId({ path }: RecordedRequest): string {
  return path.split('/')[2];
}

/** The server's side of sending, as `FakeApi` routes. The e2e tests cover the real server. */
export class FakeReportServer {
  creditCount = 3;
  readonly filesByPhotoId = new Map<string, string>();
  readonly submissions = new Map<string, ReportSubmission>();
  readonly chargedReportIds = new Set<string>();
  /** Each key stands for one round of e-mails. */
  readonly idempotencyKeys = new Set<string>();

  readonly routes: ApiRoutes = {
    'POST /photos': (request) => this.storePhoto(request),
    'PUT /reports/{id}': (request) => this.storeReport(request),
    'POST /reports/{id}/send': (request) => this.sendReport(request),
    'GET /reports/{id}': (request) => this.getReport(getReportId(request)),
    'GET /reports': () => ({
      items: [...this.submissions].map(([id, { subject }]) => buildReportSummary({ id, subject })),
      nextCursor: null,
    }),
    'GET /plan': () =>
      buildPlanStatus({
        remainingCreditCount: this.creditCount,
        chargedReportIds: [...this.chargedReportIds],
      }),
  };

  private storePhoto({ body }: RecordedRequest) {
    if (!this.filesByPhotoId.has(body.id)) this.filesByPhotoId.set(body.id, body.file);
    return { remoteKey: body.id };
  }

  private storeReport(request: RecordedRequest) {
    const submission: ReportSubmission = request.body;
    const storedSubmission = this.submissions.get(getReportId(request));
    if (storedSubmission) {
      const isIdentical = JSON.stringify(storedSubmission) === JSON.stringify(submission);
      return isIdentical ? null : createErrorResponse(409, 'report_locked');
    }
    const { linkedReportId } = submission;
    if (linkedReportId && !this.submissions.has(linkedReportId)) {
      return createErrorResponse(404, 'not_found', { reportId: linkedReportId });
    }
    const photoIds = submission.zones
      .flatMap((zone) => zone.photos ?? [])
      .map((photo) => photo.id)
      .filter((photoId) => !this.filesByPhotoId.has(photoId));
    if (photoIds.length > 0) return createErrorResponse(409, 'photos_missing', { photoIds });
    this.submissions.set(getReportId(request), submission);
    return null;
  }

  private sendReport(request: RecordedRequest) {
    const reportId = getReportId(request);
    if (!this.submissions.has(reportId)) return createErrorResponse(404, 'not_found');
    if (!this.chargedReportIds.has(reportId)) {
      if (this.creditCount === 0) return createErrorResponse(402, 'insufficient_credits');
      this.creditCount -= 1;
      this.chargedReportIds.add(reportId);
    }
    this.idempotencyKeys.add(request.body.idempotencyKey);
    return createJsonResponse(202, {});
  }

  private getReport(id: string) {
    const submission = this.submissions.get(id);
    if (!submission) return createErrorResponse(404, 'not_found');
    const { subject, client } = submission;
    return buildReportDetail({ id, subject, client: { ...client, phone: null } });
  }
}
