import type { ApiClient } from './apiClient';
import type { LocalReportStore } from './localReportStore';
import { sendReport, submitReport } from './reportService';
import type { SignedReport } from '../types/localReport';
import { isApiError } from '../utils/apiError';
import { removeLink } from '../utils/reportCreation';

interface SendingDependencies {
  apiClient: ApiClient;
  localReportStore: LocalReportStore;
}

/** `report_locked` means that an earlier attempt has already stored the report without its link. */
function isLinkRejection(error: unknown, linkedReportId: string): boolean {
  if (isApiError(error, 'report_locked')) return true;
  return isApiError(error, 'not_found') && error.details.reportId === linkedReportId;
}

/** Calls `PUT` and then `send`. A link to a report that the author may no longer see is left out. */
export async function sendSignedReport(
  { apiClient, localReportStore }: SendingDependencies,
  report: SignedReport,
  signal: AbortSignal
): Promise<void> {
  const { linkedReport, idempotencyKey } = report;
  try {
    await submitReport(apiClient, report, signal);
  } catch (error) {
    if (!linkedReport || !isLinkRejection(error, linkedReport.id)) throw error;
    // A linked report that is still on the phone can yet be sent, which makes the link valid.
    if (localReportStore.getReport(linkedReport.id)) throw error;
    await submitReport(apiClient, removeLink(report), signal);
  }
  await sendReport(apiClient, report, { idempotencyKey }, signal);
}
