import { useMemo } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useUserSession } from '../contexts/SessionContext';
import { PendingPurchaseStore } from '../services/pendingPurchaseStore';
import type { PurchaseContext } from '../services/purchaseService';

export function usePurchaseContext(): PurchaseContext {
  const { billing } = useServices();
  const { apiClient, queryClient, userStorage } = useUserSession();
  return useMemo(
    () => ({
      billing,
      apiClient,
      queryClient,
      purchaseStore: new PendingPurchaseStore(userStorage),
    }),
    [billing, apiClient, queryClient, userStorage]
  );
}
