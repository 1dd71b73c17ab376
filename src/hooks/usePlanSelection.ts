import { useState } from 'react';

import { usePlanStatus } from './usePlanStatus';
import { useProducts } from './usePurchases';
import {
  findProduct,
  getDefaultSelection,
  OFFERED_PLANS,
  type PlanSelection,
} from '../utils/products';

// Keeps the seat stepper on the first screenful for those who came for it.
const TEAM_FIRST_PLANS = [...OFFERED_PLANS].reverse();

export function usePlanSelection(isTeamRequested: boolean) {
  const planQuery = usePlanStatus();
  const products = useProducts().data ?? [];
  const [userSelection, setSelection] = useState<PlanSelection>();
  const selection = userSelection ?? getDefaultSelection(planQuery.data, isTeamRequested);
  const selectedProduct = findProduct(products, selection);
  const isCurrent = selectedProduct?.productId === planQuery.data?.productId;

  return {
    planQuery,
    offeredPlans:
      isTeamRequested || planQuery.data?.plan === 'team' ? TEAM_FIRST_PLANS : OFFERED_PLANS,
    selection,
    setSelection,
    purchasableProduct: isCurrent ? undefined : selectedProduct,
  };
}
