import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { ApiClient } from './apiClient';
import { queryKeys } from './queryKeys';
import type { QueryPersistence } from './queryPersistence';
import { fetchReportDetail, type ReportLocator } from './reportService';
import { invalidateReportData } from './workspaceQueries';
import { fetchPlanStatus } from './workspaceService';
import type { ClientResponse, ReportDetail, ReportPage, ReportSummary } from '../types/api';
import { isApiError } from '../utils/apiError';
import { hasItem } from '../utils/arrays';
import { matchesReportFilters, type ReportFilters } from '../utils/reportFilters';

interface CacheDependencies {
  apiClient: ApiClient;
  queryClient: QueryClient;
  queryPersistence: Pick<QueryPersistence, 'saveNow'>;
}

function toReportSummary(report: ReportDetail): ReportSummary {
  return {
    id: report.id,
    type: report.type,
    direction: report.direction,
    status: report.status,
    failureReason: report.failureReason,
    subject: report.subject,
    clientId: report.client.id,
    clientName: report.client.name,
    authorId: report.authorId,
    authorName: report.authorName,
    signedAt: report.signedAt,
    linkedReportId: report.linkedReportId,
    hasBouncedDelivery: false,
    thumbnail: report.zones.flatMap((zone) => zone.photos).at(0)?.thumbnail ?? null,
  };
}

function addToReportLists(queryClient: QueryClient, workspaceId: string, report: ReportDetail) {
  const summary = toReportSummary(report);
  const lists = queryClient.getQueriesData<InfiniteData<ReportPage>>({
    queryKey: queryKeys.reportLists(workspaceId),
  });
  for (const [queryKey, list] of lists) {
    if (!list || list.pages.some((page) => hasItem(page.items, summary.id))) continue;
    if (!matchesReportFilters(summary, queryKey.at(-1) as ReportFilters)) continue;
    const [firstPage, ...otherPages] = list.pages;
    const items = [summary, ...firstPage.items].sort(
      (first, second) => Date.parse(second.signedAt) - Date.parse(first.signedAt)
    );
    queryClient.setQueryData(queryKey, {
      ...list,
      pages: [{ ...firstPage, items }, ...otherPages],
    });
  }
}

function addToClientBook(queryClient: QueryClient, workspaceId: string, report: ReportDetail) {
  const { id, ...client } = report.client;
  queryClient.setQueryData<ClientResponse[]>(queryKeys.clients(workspaceId), (clients) =>
    clients && id !== null && !hasItem(clients, id)
      ? [
          {
            ...client,
            id,
            notes: null,
            updatedAt: report.receivedAt,
            lastReportAt: report.signedAt,
          },
          ...clients,
        ]
      : clients
  );
}

/**
 * Stores the server's copy of a sent report and the balance that it was charged to. The local copy
 * is deleted afterwards, so History, Report detail and the credit check never lack the report.
 */
export async function cacheSentReport(
  { apiClient, queryClient, queryPersistence }: CacheDependencies,
  { id, workspaceId }: ReportLocator,
  signal: AbortSignal
): Promise<void> {
  try {
    const [report, planStatus] = await Promise.all([
      fetchReportDetail(apiClient, { id, workspaceId }, signal),
      fetchPlanStatus(apiClient, workspaceId, signal),
    ]);
    // This cancels the fetches in flight first, which may predate `send`.
    void invalidateReportData(queryClient, workspaceId);
    queryClient.setQueryData(queryKeys.report(workspaceId, id), report);
    queryClient.setQueryData(queryKeys.plan(workspaceId), planStatus);
    addToReportLists(queryClient, workspaceId, report);
    addToClientBook(queryClient, workspaceId, report);
    if (!signal.aborted) await queryPersistence.saveNow();
  } catch (error) {
    // An author removed after `send` can no longer see the report, so there is nothing to cache.
    if (!isApiError(error, 'workspace_not_found')) throw error;
  }
}
