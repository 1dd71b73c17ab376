import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';

import { useErrorToast } from './useErrorToast';
import { usePurchaseContext } from './usePurchaseContext';
import { useAccount } from '../contexts/AccountContext';
import { useTranslation } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import {
  buyProduct,
  restorePurchases,
  type PurchaseContext,
  type PurchaseOutcome,
} from '../services/purchaseService';
import { queryKeys } from '../services/queryKeys';

const STORE_MUTATION_KEY = ['store'];

const OUTCOME_TONES = {
  credited: 'success',
  subscribed: 'success',
  scheduled: 'success',
  restored: 'success',
  pending: 'info',
  cancelled: 'info',
  nothingToRestore: 'info',
  failed: 'error',
  storeUnreachable: 'error',
} as const satisfies Record<PurchaseOutcome, string>;

export function useProducts() {
  const { billing } = useServices();
  const { isManager } = useAccount();
  return useQuery({
    queryKey: queryKeys.products,
    queryFn: async () => {
      const products = await billing.getProducts();
      if (products.length === 0) throw new Error('Billing.getProducts() returned no product');
      return products;
    },
    enabled: billing.isSupported && isManager,
  });
}

/** Shows each outcome and each error in a toast. */
function useStoreMutation<Variables = void>(
  callStore: (context: PurchaseContext, variables: Variables) => Promise<PurchaseOutcome>
) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const context = usePurchaseContext();
  return useMutation({
    mutationKey: STORE_MUTATION_KEY,
    mutationFn: (variables: Variables) => callStore(context, variables),
    onSuccess: async (outcome) => {
      showToast({ message: t(`plans.outcomes.${outcome}`), tone: OUTCOME_TONES[outcome] });
      const pendingPurchases = await context.purchaseStore.listPurchases();
      context.queryClient.setQueryData(queryKeys.pendingPurchases, pendingPurchases);
    },
    onError: useErrorToast(),
  });
}

export function useBuyProduct() {
  const workspaceId = useAccount().workspace.id;
  return useStoreMutation((context, productId: string) =>
    buyProduct(context, { workspaceId, productId })
  );
}

export function useRestorePurchases() {
  const workspaceId = useAccount().workspace.id;
  return useStoreMutation((context) => restorePurchases(context, workspaceId));
}

export function useIsStoreBusy(): boolean {
  return useIsMutating({ mutationKey: STORE_MUTATION_KEY }) > 0;
}
