import { noop, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useErrorToast } from './useErrorToast';
import { usePurchaseContext } from './usePurchaseContext';
import { useTranslation } from '../contexts/LanguageContext';
import { useToast } from '../contexts/ToastContext';
import {
  isTransactionRefused,
  recoverInterruptedPurchase,
  resubmitPurchase,
} from '../services/purchaseService';
import { queryKeys } from '../services/queryKeys';

const RESUBMISSION_INTERVAL_MS = 30_000;

/**
 * Submits the stored purchases and yields those that remain. As a query, it runs at launch, on
 * foreground and on reconnect.
 */
export function usePendingPurchasesQuery() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const context = usePurchaseContext();

  async function submitPendingPurchases() {
    for (const purchase of await context.purchaseStore.listPurchases()) {
      try {
        await resubmitPurchase(context, purchase);
        showToast({ message: t('plans.purchaseConfirmed'), tone: 'success' });
      } catch (error) {
        if (isTransactionRefused(error)) showError(error);
      }
    }
    return context.purchaseStore.listPurchases();
  }

  return useQuery({
    queryKey: queryKeys.pendingPurchases,
    queryFn: submitPendingPurchases,
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => (state.data?.length ? RESUBMISSION_INTERVAL_MS : false),
  });
}

/** Mounted once while signed in, so that a paid purchase always reaches the server. */
export function usePendingPurchases(): void {
  const context = usePurchaseContext();
  const { refetch, isFetched } = usePendingPurchasesQuery();

  // `refetch` joins the first fetch while it runs, so recovery waits for that one to end.
  useEffect(() => {
    // If the store is unreachable, the intent stays for the next launch.
    if (isFetched) recoverInterruptedPurchase(context).then(() => refetch(), noop);
  }, [context, isFetched, refetch]);
}
