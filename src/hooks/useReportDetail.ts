import { useQuery } from '@tanstack/react-query';

import { useLocalReportsSelector } from './useLocalReports';
import { MEDIA_LINK_REFRESH_INTERVAL_MS } from '../constants/limits';
import { useAccount } from '../contexts/AccountContext';
import { useApiClient } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { fetchDeliveries, fetchReportDetail } from '../services/reportService';
import { hasItem } from '../utils/arrays';

function useIsLocalReport(reportId: string): boolean {
  return useLocalReportsSelector((reports) => hasItem(reports, reportId));
}

/** Disabled while the report is on the phone. Its data is cached before the local copy is deleted. */
export function useReportDetail(reportId: string) {
  const apiClient = useApiClient();
  const workspaceId = useAccount().workspace.id;
  const isLocalReport = useIsLocalReport(reportId);
  return useQuery({
    queryKey: queryKeys.report(workspaceId, reportId),
    queryFn: () => fetchReportDetail(apiClient, { id: reportId, workspaceId }),
    refetchInterval: MEDIA_LINK_REFRESH_INTERVAL_MS,
    enabled: !isLocalReport,
  });
}

/** Disabled while the report is on the phone. */
export function useDeliveries(reportId: string) {
  const apiClient = useApiClient();
  const workspaceId = useAccount().workspace.id;
  const isLocalReport = useIsLocalReport(reportId);
  return useQuery({
    queryKey: queryKeys.deliveries(workspaceId, reportId),
    queryFn: () => fetchDeliveries(apiClient, { id: reportId, workspaceId }),
    enabled: !isLocalReport,
  });
}
