import { getWorkspaceHeader, readData, type ApiClient } from './apiClient';
import type { DeliveryResponse, ReportAuthor, ReportDetail, ReportPage } from '../types/api';
import type { SignedReport } from '../types/localReport';
import { NetworkError } from '../utils/apiError';
import type { ReportFilters } from '../utils/reportFilters';
import { toReportSubmission } from '../utils/reportSubmission';

const HTTP_ACCEPTED = 202;

export interface ReportLocator {
  id: string;
  workspaceId: string;
}

function getReportParams({ id, workspaceId }: ReportLocator) {
  return { header: getWorkspaceHeader(workspaceId), path: { report_id: id } };
}

export async function submitReport(
  apiClient: ApiClient,
  report: SignedReport,
  signal?: AbortSignal
): Promise<void> {
  await apiClient.PUT('/reports/{report_id}', {
    params: getReportParams(report),
    body: toReportSubmission(report),
    signal,
  });
}

export async function sendReport(
  apiClient: ApiClient,
  report: ReportLocator,
  body: { idempotencyKey: string; clientEmail?: string },
  signal?: AbortSignal
): Promise<void> {
  const { response } = await apiClient.POST('/reports/{report_id}/send', {
    params: getReportParams(report),
    body,
    signal,
  });
  // The local copy is deleted after this call, so a captive portal's 200 must not pass for success.
  if (response.status !== HTTP_ACCEPTED) {
    throw new NetworkError(`send returned status ${response.status} for reportId=${report.id}`);
  }
}

export async function fetchReportPage(
  apiClient: ApiClient,
  workspaceId: string,
  { status, ...filters }: ReportFilters,
  cursor: string | null
): Promise<ReportPage> {
  // Drafts exist only on the phone.
  if (status === 'draft') return { items: [], nextCursor: null };
  const params = { header: getWorkspaceHeader(workspaceId), query: { ...filters, status, cursor } };
  return readData(apiClient.GET('/reports', { params }));
}

export function fetchReportDetail(
  apiClient: ApiClient,
  report: ReportLocator,
  signal?: AbortSignal
): Promise<ReportDetail> {
  const params = getReportParams(report);
  return readData(apiClient.GET('/reports/{report_id}', { params, signal }));
}

export function fetchDeliveries(
  apiClient: ApiClient,
  report: ReportLocator
): Promise<DeliveryResponse[]> {
  const params = getReportParams(report);
  return readData(apiClient.GET('/reports/{report_id}/deliveries', { params }));
}

export function fetchReportAuthors(
  apiClient: ApiClient,
  workspaceId: string
): Promise<ReportAuthor[]> {
  const params = { header: getWorkspaceHeader(workspaceId) };
  return readData(apiClient.GET('/report-authors', { params }));
}
