import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { useApiClient } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { fetchReportAuthors } from '../services/reportService';
import type { ReportAuthor } from '../types/api';

/** The authors that a manager can filter by; empty for a member. */
export function useReportAuthors(): ReportAuthor[] {
  const apiClient = useApiClient();
  const { workspace, isManager } = useAccount();
  const { data: authors = [] } = useQuery({
    queryKey: queryKeys.reportAuthors(workspace.id),
    queryFn: () => fetchReportAuthors(apiClient, workspace.id),
    enabled: isManager,
  });
  return isManager ? authors : [];
}
