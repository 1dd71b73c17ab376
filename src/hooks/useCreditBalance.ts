import { useCallback } from 'react';

import { useLocalReportsSelector } from './useLocalReports';
import { usePlanStatus } from './usePlanStatus';
import { useAccount } from '../contexts/AccountContext';
import { useUserSession } from '../contexts/SessionContext';
import { useIsOnline } from '../contexts/useIsOnline';
import { getPlanQueryOptions } from '../services/workspaceQueries';
import { getCreditBalance, type CreditBalance } from '../utils/credits';

/** The cached balance minus the queued reports; `undefined` until the plan has loaded once. */
export function useCreditBalance(): CreditBalance | undefined {
  const { workspace } = useAccount();
  const planStatus = usePlanStatus().data;
  return useLocalReportsSelector(
    (reports) => planStatus && getCreditBalance(planStatus, reports, workspace.id)
  );
}

/**
 * Returns the check that precedes Setup, Duplicate and Sign. A cached credit passes at once. An
 * empty or unknown balance is refetched first when online, since the period may have rolled over.
 */
export function useCreditCheck(): () => Promise<boolean> {
  const { apiClient, queryClient, localReportStore } = useUserSession();
  const workspaceId = useAccount().workspace.id;
  const isOnline = useIsOnline();

  return useCallback(async () => {
    const queryOptions = getPlanQueryOptions(apiClient, workspaceId);
    const getCachedBalance = () => {
      const planStatus = queryClient.getQueryData(queryOptions.queryKey);
      return planStatus && getCreditBalance(planStatus, localReportStore.getReports(), workspaceId);
    };
    if (!getCachedBalance()?.hasCredit && isOnline) {
      await queryClient.refetchQueries({ queryKey: queryOptions.queryKey });
    }
    // An unknown balance never blocks: the server keeps a report that it cannot charge.
    return getCachedBalance()?.hasCredit ?? true;
  }, [apiClient, queryClient, localReportStore, workspaceId, isOnline]);
}
