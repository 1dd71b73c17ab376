import { getWorkspaceHeader, readData, type ApiClient } from './apiClient';
import type { ReportAuthor } from '../types/api';

export function fetchReportAuthors(
  apiClient: ApiClient,
  workspaceId: string
): Promise<ReportAuthor[]> {
  const params = { header: getWorkspaceHeader(workspaceId) };
  return readData(apiClient.GET('/report-authors', { params }));
}
