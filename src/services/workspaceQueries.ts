import { infiniteQueryOptions, queryOptions, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from './apiClient';
import { fetchClients } from './clientService';
import { queryKeys } from './queryKeys';
import { fetchReportPage } from './reportService';
import { fetchPlanStatus } from './workspaceService';
import { MEDIA_LINK_REFRESH_INTERVAL_MS } from '../constants/limits';
import { sortByLastUse } from '../utils/clientBook';
import type { ReportFilters } from '../utils/reportFilters';

/** Marks the queries that an offline start needs; the cache's size limit drops them last. */
export const REQUIRED_OFFLINE_META = { isRequiredOffline: true };

export function getPlanQueryOptions(apiClient: ApiClient, workspaceId: string) {
  return queryOptions({
    queryKey: queryKeys.plan(workspaceId),
    queryFn: () => fetchPlanStatus(apiClient, workspaceId),
    meta: REQUIRED_OFFLINE_META,
  });
}

export function getClientsQueryOptions(apiClient: ApiClient, workspaceId: string) {
  return queryOptions({
    queryKey: queryKeys.clients(workspaceId),
    // A book too large for the cache is truncated, which then keeps the recent clients.
    queryFn: async () => sortByLastUse(await fetchClients(apiClient, workspaceId)),
    meta: REQUIRED_OFFLINE_META,
  });
}

export function getReportPagesQueryOptions(
  apiClient: ApiClient,
  workspaceId: string,
  filters: ReportFilters
) {
  return infiniteQueryOptions({
    queryKey: queryKeys.reportList(workspaceId, filters),
    queryFn: ({ pageParam }) => fetchReportPage(apiClient, workspaceId, filters, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: MEDIA_LINK_REFRESH_INTERVAL_MS,
    meta: REQUIRED_OFFLINE_META,
  });
}

/** Invalidates what a new or changed report affects: reports, credits and the client book. */
export async function invalidateReportData(
  queryClient: QueryClient,
  workspaceId: string
): Promise<void> {
  // The book can be large, so it is refetched only when a screen next needs it.
  void queryClient.invalidateQueries({
    queryKey: queryKeys.clients(workspaceId),
    refetchType: 'none',
  });
  await Promise.all(
    [queryKeys.reports(workspaceId), queryKeys.plan(workspaceId)].map(async (queryKey) => {
      // Invalidation alone lets a query's first fetch finish, although it may predate the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    })
  );
}
