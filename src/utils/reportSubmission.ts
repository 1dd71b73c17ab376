import type { ReportSubmission } from '../types/api';
import type { SignedReport } from '../types/localReport';

/** Returns the body of `PUT /reports/{id}`. It depends on signed content only, so retries are identical. */
export function toReportSubmission(report: SignedReport): ReportSubmission {
  return {
    type: report.type,
    direction: report.direction,
    subject: report.subject,
    language: report.language,
    timeZone: report.timeZone,
    client: { ...report.client, phone: report.client.phone || null },
    authorName: report.authorName,
    authorSignature: report.authorSignature,
    signerName: report.signerName,
    signature: report.signature,
    createdAt: report.createdAt,
    signedAt: report.signedAt,
    linkedReportId: report.linkedReport?.id ?? null,
    generalComment: report.generalComment,
    reportFields: report.reportFields.map(({ label, value }) => ({ label, value })),
    zones: report.zones.map((zone) => ({
      id: zone.id,
      name: zone.name,
      note: zone.note,
      condition: zone.condition,
      linkedZoneId: zone.linkedZoneId,
      photos: zone.photos.map(({ id, takenAt, captureSource, damageMarkers }) => ({
        id,
        takenAt,
        captureSource,
        damageMarkers,
      })),
    })),
  };
}
