import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { useUserSession } from '../contexts/SessionContext';
import { getReportPagesQueryOptions } from '../services/workspaceQueries';
import type { ReportPage } from '../types/api';
import { matchesReportFilters, type ReportFilters } from '../utils/reportFilters';

function filterCachedPages(
  pages: ReportPage[],
  filters: ReportFilters
): InfiniteData<ReportPage, string | null> | undefined {
  const items = pages
    .flatMap((page) => page.items)
    .filter((report) => matchesReportFilters(report, filters));
  // No match in a partial list does not mean that the server has none.
  const isListComplete = pages.at(-1)?.nextCursor === null;
  if (items.length === 0 && !isListComplete) return undefined;
  return { pages: [{ items, nextCursor: null }], pageParams: [null] };
}

/** The server's reports. A filtered list starts from the cached History, so it works offline too. */
export function useReportPages({ search, ...otherFilters }: ReportFilters = {}) {
  const { apiClient, queryClient } = useUserSession();
  const { workspace } = useAccount();
  const filters = { ...otherFilters, search: search?.trim() || undefined };
  const unfilteredKey = getReportPagesQueryOptions(apiClient, workspace.id, {}).queryKey;

  return useInfiniteQuery({
    ...getReportPagesQueryOptions(apiClient, workspace.id, filters),
    ...(Object.values(filters).some(Boolean) && {
      gcTime: 0,
      initialData: () =>
        filterCachedPages(queryClient.getQueryData(unfilteredKey)?.pages ?? [], filters),
      initialDataUpdatedAt: 0,
    }),
  });
}
