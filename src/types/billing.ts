export type BillingStore = 'app_store' | 'play_store';

export interface BillingProduct {
  store: BillingStore;
  /** `single`, `essential`, `pro`, or `team_5` to `team_25`. */
  productId: string;
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
}

/** The body of `POST /entitlements`. */
export interface StoreTransaction {
  store: BillingStore;
  productId: string;
  transactionId: string;
}

export type PurchaseResult =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'cancelled' };

/** The app store's billing. Each method rejects when the store is unreachable or refuses the call. */
export interface Billing {
  isSupported: boolean;
  getProducts(): Promise<BillingProduct[]>;
  buy(productId: string): Promise<PurchaseResult>;
  /** Synchronizes with the store, which may ask the user to sign in. */
  restore(): Promise<StoreTransaction[]>;
  /** Reads the store's current transactions without prompting. */
  getEntitlements(): Promise<StoreTransaction[]>;
}
