import type { PlanStatus } from '../types/api';

/** Charges the reports still queued on the phone in the server's order: held credits first. */
export function getPlanUsage(planStatus: PlanStatus, reservedCreditCount: number) {
  const heldCount = planStatus.discoveryCreditCount + planStatus.singleCreditCount;
  const reservedHeldCount = planStatus.isUnlimited ? 0 : Math.min(reservedCreditCount, heldCount);
  const usedCount = planStatus.periodUsedCount + reservedCreditCount - reservedHeldCount;
  return {
    heldCreditCount: heldCount - reservedHeldCount,
    periodUsedCount: Math.min(usedCount, planStatus.periodAllowance ?? Infinity),
  };
}
