import { noop, type QueryClient } from '@tanstack/react-query';

import { fetchAccount } from './accountService';
import { getWorkspaceHeader, readData, type ApiClient } from './apiClient';
import type { PendingPurchase, PendingPurchaseStore, PurchaseIntent } from './pendingPurchaseStore';
import { queryKeys } from './queryKeys';
import type { PlanStatus } from '../types/api';
import type { Billing } from '../types/billing';
import { isApiError } from '../utils/apiError';

export interface PurchaseContext {
  billing: Billing;
  apiClient: ApiClient;
  queryClient: QueryClient;
  purchaseStore: PendingPurchaseStore;
}

export type PurchaseOutcome =
  | 'credited'
  | 'subscribed'
  | 'scheduled'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'restored'
  | 'nothingToRestore'
  | 'storeUnreachable';

/** The server will never accept the transaction, so submitting it again is pointless. */
export function isTransactionRefused(error: unknown): boolean {
  return isApiError(error, 'invalid_transaction') || isApiError(error, 'transaction_conflict');
}

/** Records the purchase on the server. Its stored copy is kept after any error but a refusal. */
async function submitPurchase(
  { apiClient, queryClient, purchaseStore }: PurchaseContext,
  purchase: PendingPurchase
): Promise<PlanStatus> {
  const { workspaceId, transaction } = purchase;
  const params = { header: getWorkspaceHeader(workspaceId) };
  try {
    const status = await readData(apiClient.POST('/entitlements', { params, body: transaction }));
    await purchaseStore.removePurchase(purchase);
    // Returning from the payment sheet starts a refetch, whose response can predate the purchase.
    await queryClient.cancelQueries({ queryKey: queryKeys.plan(workspaceId) });
    queryClient.setQueryData(queryKeys.plan(workspaceId), status);
    void queryClient.invalidateQueries({ queryKey: queryKeys.account });
    void queryClient.invalidateQueries({ queryKey: queryKeys.team(workspaceId) });
    return status;
  } catch (error) {
    if (isTransactionRefused(error)) await purchaseStore.removePurchase(purchase);
    throw error;
  }
}

export async function buyProduct(
  context: PurchaseContext,
  intent: PurchaseIntent
): Promise<PurchaseOutcome> {
  const { billing, purchaseStore } = context;
  await purchaseStore.saveIntent(intent);
  const result = await billing.buy(intent.productId).catch(() => null);
  // The intent is kept after an error, because the store may have charged the user before it.
  if (result === null) return 'failed';
  if (result.status === 'cancelled') {
    await purchaseStore.removeIntent();
    return 'cancelled';
  }

  const purchase = { workspaceId: intent.workspaceId, transaction: result.transaction };
  // If this write fails, the purchase is still submitted and the intent remains to recover it.
  await purchaseStore.savePurchase(purchase).then(() => purchaseStore.removeIntent(), noop);
  try {
    const { productId } = await submitPurchase(context, purchase);
    if (intent.productId === 'single') return 'credited';
    // The stores apply a downgrade at the next renewal.
    return productId === intent.productId ? 'subscribed' : 'scheduled';
  } catch (error) {
    if (isTransactionRefused(error)) throw error;
    return 'pending';
  }
}

/** A buyer who no longer manages the purchase's workspace receives it in one that they do. */
export async function resubmitPurchase(
  context: PurchaseContext,
  purchase: PendingPurchase
): Promise<void> {
  const { workspaces } = await fetchAccount(context.apiClient);
  const managedIds = workspaces.filter(({ role }) => role !== 'member').map(({ id }) => id);
  const workspaceId = managedIds.find((id) => id === purchase.workspaceId) ?? managedIds[0];
  await submitPurchase(context, { ...purchase, workspaceId });
}

export async function restorePurchases(
  context: PurchaseContext,
  workspaceId: string
): Promise<PurchaseOutcome> {
  const transactions = await context.billing.restore().catch(() => null);
  if (transactions === null) return 'storeUnreachable';
  const errors: unknown[] = [];
  for (const transaction of transactions) {
    await submitPurchase(context, { workspaceId, transaction }).catch((error) => {
      if (!isTransactionRefused(error)) throw error;
      errors.push(error);
    });
  }
  if (errors.length < transactions.length) return 'restored';
  if (errors.length > 0) throw errors[0];
  return 'nothingToRestore';
}

/** Stores the result of a payment sheet that was still open when the app was killed. */
export async function recoverInterruptedPurchase({
  billing,
  purchaseStore,
}: PurchaseContext): Promise<void> {
  const intent = await purchaseStore.getIntent();
  if (intent === null) return;
  for (const transaction of await billing.getEntitlements()) {
    if (transaction.productId === intent.productId) {
      await purchaseStore.savePurchase({ workspaceId: intent.workspaceId, transaction });
    }
  }
  await purchaseStore.removeIntent();
}
