import { buildPlanStatus, USER_ID } from './apiBuilders';
import type { PlanStatus, TeamMember, TeamResponse } from '../src/types/api';
import type { BillingProduct, PurchaseResult, StoreTransaction } from '../src/types/billing';

const PRICES_BY_PRODUCT_ID = {
  single: '€2.99',
  essential: '€14.99',
  pro: '€29.99',
  team_5: '€69.99',
  team_6: '€81.99',
};

export function buildTransaction(productId: string): StoreTransaction {
  return { store: 'app_store', productId, transactionId: `transaction-${productId}` };
}

/** A store in which each purchase succeeds and there is nothing to restore. */
export function createMockBilling() {
  const products = Object.entries(PRICES_BY_PRODUCT_ID).map<BillingProduct>(
    ([productId, displayPrice]) => ({ store: 'app_store', productId, displayPrice })
  );
  return {
    isSupported: true,
    getProducts: jest.fn(async () => products),
    buy: jest.fn(async (productId: string): Promise<PurchaseResult> => ({
      status: 'purchased',
      transaction: buildTransaction(productId),
    })),
    restore: jest.fn(async (): Promise<StoreTransaction[]> => []),
    getEntitlements: jest.fn(async (): Promise<StoreTransaction[]> => []),
  };
}

export const PRO_STATUS = buildPlanStatus({
  plan: 'pro',
  productId: 'pro',
  store: 'app_store',
  hasSeat: true,
  isUnlimited: true,
  remainingCreditCount: 0,
  discoveryCreditCount: 0,
  periodStart: '2026-12-28T12:00:00Z',
  periodEnd: '2027-01-28T12:00:00Z',
  willRenew: true,
});

export const ESSENTIAL_STATUS: PlanStatus = {
  ...PRO_STATUS,
  plan: 'essential',
  productId: 'essential',
  isUnlimited: false,
  periodAllowance: 20,
  periodUsedCount: 7,
  remainingCreditCount: 13,
};

export const TEAM_STATUS: PlanStatus = {
  ...PRO_STATUS,
  plan: 'team',
  productId: 'team_5',
  seatLimit: 5,
};

export const TEAM_OWNER: TeamMember = {
  id: 'membership-1',
  userId: USER_ID,
  displayName: 'Marc Petit',
  email: 'marc@example.com',
  role: 'owner',
  hasSeat: true,
};

export const TEAM_MEMBER: TeamMember = {
  id: 'membership-2',
  userId: 'user-2',
  displayName: 'Inès Garcia',
  email: 'ines@example.com',
  role: 'member',
  hasSeat: true,
};

export function buildTeam(overrides: Partial<TeamResponse> = {}): TeamResponse {
  const members = [TEAM_OWNER, TEAM_MEMBER];
  return { hasTeamPlan: true, seatLimit: 5, members, invitations: [], ...overrides };
}
