import { useEffect } from 'react';

import { usePlanStatus } from './usePlanStatus';
import { useDeliveries } from './useReportDetail';
import { useUploadStatus } from './useUploadStatus';
import type { LockedReport } from '../types/reportContent';
import { getSendState, type SendState } from '../utils/sendState';

export function useSendState(report: LockedReport): SendState {
  const deliveries = useDeliveries(report.id).data ?? [];
  const { isWaitingForConnection } = useUploadStatus(report.id);
  const { data: plan, refetch: refetchPlan } = usePlanStatus();
  // Not `useCreditBalance`, which subtracts this very report.
  const hasCredit = plan !== undefined && (plan.isUnlimited || plan.remainingCreditCount > 0);
  const lacksCredit = report.failureReason === 'insufficient_credits';

  // The cached balance may predate the other phone that spent the last credit.
  useEffect(() => {
    if (lacksCredit) void refetchPlan({ cancelRefetch: false });
  }, [lacksCredit, refetchPlan]);

  return getSendState(report, { deliveries, isWaitingForConnection, hasCredit });
}
