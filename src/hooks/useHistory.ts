import { useLocalReports } from './useLocalReports';
import { useReportPages } from './useReportPages';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useUserSession } from '../contexts/SessionContext';
import { convertLocalReport, mergeHistoryItems, type HistoryItem } from '../utils/historyItems';
import type { ReportFilters } from '../utils/reportFilters';

export interface History {
  items: HistoryItem[];
  pagesQuery: ReturnType<typeof useReportPages>;
  /** Also refetches the credits and the invitations that are shown around the list. */
  refreshHistory: () => Promise<void>;
}

/** The drafts, queued reports and loaded server reports that match `filters`. */
export function useHistory(filters: ReportFilters): History {
  const { account } = useAccount();
  const { photoFileStore } = useServices();
  const { queryClient } = useUserSession();
  const pagesQuery = useReportPages(filters);
  const localItems = useLocalReports((reports) =>
    reports.map((report) => convertLocalReport(report, account.id, photoFileStore.getUri))
  );
  const summaries = pagesQuery.data?.pages.flatMap((page) => page.items) ?? [];

  return {
    items: mergeHistoryItems(localItems, summaries, filters),
    pagesQuery,
    refreshHistory: () => queryClient.refetchQueries({ type: 'active' }),
  };
}
