import { getPhotosToUpload } from './reportPhotos';
import type { LocalPhoto, LocalReport, SignedReport } from '../types/localReport';

export type UploadStep =
  | { kind: 'uploadPhoto'; report: LocalReport; photo: LocalPhoto }
  | { kind: 'send'; report: SignedReport }
  | { kind: 'deleteLocalCopy'; report: SignedReport };

function getReportStep(report: LocalReport, isSent: boolean): UploadStep | undefined {
  if (report.status !== 'draft' && isSent) return { kind: 'deleteLocalCopy', report };
  if (report.status === 'failed') return undefined;
  const [photo] = getPhotosToUpload(report);
  if (photo) return { kind: 'uploadPhoto', report, photo };
  return report.status === 'sending' ? { kind: 'send', report } : undefined;
}

/** Signed reports come first, oldest first; drafts follow, newest first. */
function compareReports(first: LocalReport, second: LocalReport): number {
  if (first.status === 'draft') {
    return second.status === 'draft' ? second.createdAt.localeCompare(first.createdAt) : 1;
  }
  return second.status === 'draft' ? -1 : first.signedAt.localeCompare(second.signedAt);
}

/** Returns the next step of each report that has one, in order of priority. */
export function getUploadSteps(
  reports: LocalReport[],
  sentReportIds: ReadonlySet<string>
): UploadStep[] {
  // The server accepts a link only to a report that it already has.
  const awaitsLinkedReport = ({ kind, report }: UploadStep) =>
    kind === 'send' &&
    reports.some(({ id, status }) => id === report.linkedReport?.id && status === 'sending');

  return [...reports]
    .sort(compareReports)
    .flatMap((report) => getReportStep(report, sentReportIds.has(report.id)) ?? [])
    .filter((step) => !awaitsLinkedReport(step));
}
