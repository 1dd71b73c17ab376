import { MIN_TEAM_SEAT_COUNT } from '../constants/limits';
import type { PlanStatus } from '../types/api';
import type { BillingProduct } from '../types/billing';

export const OFFERED_PLANS = ['single', 'essential', 'pro', 'team'] as const;

export type OfferedPlan = (typeof OFFERED_PLANS)[number];

export interface PlanSelection {
  plan: OfferedPlan;
  /** Applies to Team, and is kept while another plan is selected. */
  seatCount: number;
}

export function findProduct(
  products: BillingProduct[],
  { plan, seatCount }: PlanSelection
): BillingProduct | undefined {
  const expectedId = plan === 'team' ? `team_${seatCount}` : plan;
  return products.find(({ productId }) => productId === expectedId);
}

/** Suggests the expired plan, else the next plan up, else the current unlimited one. */
function getSuggestedPlan(planStatus: PlanStatus | undefined): OfferedPlan {
  const expiredPlan = OFFERED_PLANS.find((plan) => plan === planStatus?.expiredPlan?.plan);
  if (expiredPlan) return expiredPlan;
  if (planStatus?.plan === 'team') return 'team';
  return planStatus?.productId ? 'pro' : 'essential';
}

export function getDefaultSelection(
  planStatus: PlanStatus | undefined,
  isTeamRequested: boolean
): PlanSelection {
  return {
    plan: isTeamRequested ? 'team' : getSuggestedPlan(planStatus),
    seatCount: Math.max(planStatus?.seatLimit ?? 0, MIN_TEAM_SEAT_COUNT),
  };
}

export function getPurchaseAction({ plan }: PlanSelection, planStatus: PlanStatus) {
  if (plan === 'single') return 'buy';
  if (planStatus.productId === null) return 'subscribe';
  return plan === planStatus.plan ? 'changeSeats' : 'switch';
}

export function hasFewerSeats({ plan, seatCount }: PlanSelection, planStatus: PlanStatus): boolean {
  return plan !== 'single' && (plan === 'team' ? seatCount : 1) < planStatus.seatLimit;
}
