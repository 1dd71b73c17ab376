import type { PlanStatus } from '../types/api';
import type { LocalReport } from '../types/localReport';

export interface CreditBalance {
  hasCredit: boolean;
  isUnlimited: boolean;
  /** The server's balance minus `reservedCreditCount`. */
  remainingCreditCount: number;
  /** Signed reports on this phone that the server has not charged yet. */
  reservedCreditCount: number;
}

export function getCreditBalance(
  planStatus: PlanStatus,
  localReports: LocalReport[],
  workspaceId: string
): CreditBalance {
  // A report can be both local and charged: after `send`, and for longer if its response is lost.
  const reservedCreditCount = localReports.filter(
    (report) =>
      report.workspaceId === workspaceId &&
      report.status !== 'draft' &&
      !planStatus.chargedReportIds.includes(report.id)
  ).length;
  const remainingCreditCount = Math.max(planStatus.remainingCreditCount - reservedCreditCount, 0);
  return {
    hasCredit: planStatus.isUnlimited || remainingCreditCount > 0,
    isUnlimited: planStatus.isUnlimited,
    remainingCreditCount,
    reservedCreditCount,
  };
}
