import type { KeyValueStorage } from './storage';
import type { StoreTransaction } from '../types/billing';

const INTENT_KEY = 'purchaseIntent';
const PURCHASE_KEY_PREFIX = 'pendingPurchase:';

/** Stored while the store's payment sheet is open. */
export interface PurchaseIntent {
  workspaceId: string;
  productId: string;
}

/** Paid for in the store, and not yet recorded by the server. */
export interface PendingPurchase {
  workspaceId: string;
  transaction: StoreTransaction;
}

function getPurchaseKey({ transaction }: PendingPurchase): string {
  return PURCHASE_KEY_PREFIX + transaction.transactionId;
}

export class PendingPurchaseStore {
  constructor(private readonly storage: KeyValueStorage) {}

  getIntent(): Promise<PurchaseIntent | null> {
    return this.readValue(INTENT_KEY);
  }

  saveIntent(intent: PurchaseIntent): Promise<void> {
    return this.storage.setItem(INTENT_KEY, JSON.stringify(intent));
  }

  removeIntent(): Promise<void> {
    return this.storage.removeItem(INTENT_KEY);
  }

  async listPurchases(): Promise<PendingPurchase[]> {
    const keys = await this.storage.getAllKeys();
    const purchases = await Promise.all(
      keys
        .filter((key) => key.startsWith(PURCHASE_KEY_PREFIX))
        .map((key) => this.readValue<PendingPurchase>(key))
    );
    return purchases.filter((purchase) => purchase !== null);
  }

  savePurchase(purchase: PendingPurchase): Promise<void> {
    return this.storage.setItem(getPurchaseKey(purchase), JSON.stringify(purchase));
  }

  removePurchase(purchase: PendingPurchase): Promise<void> {
    return this.storage.removeItem(getPurchaseKey(purchase));
  }

  private async readValue<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await this.storage.getItem(key)) ?? 'null');
  }
}
