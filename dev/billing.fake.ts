import { MAX_TEAM_SEAT_COUNT, MIN_TEAM_SEAT_COUNT } from '../src/constants/limits';
import type { KeyValueStorage } from '../src/services/storage';
import type {
  Billing,
  BillingProduct,
  PurchaseResult,
  StoreTransaction,
} from '../src/types/billing';

export type FakeBillingMode =
  'success' | 'cancel' | 'failure' | 'slow' | 'unreachable' | 'unsupported';

/** Holds a `FakeBillingMode`, which each call reads again. `unsupported` is read at launch. */
export const BILLING_MODE_KEY = 'dev.billingMode';
export const SLOW_RESPONSE_DELAY_MS = 5000;

const TRANSACTIONS_KEY = 'dev.billingTransactions';
const STORE = 'app_store';

function buildProduct(productId: string, priceInEuros: number): BillingProduct {
  const displayPrice = priceInEuros.toLocaleString(undefined, {
    style: 'currency',
    currency: 'EUR',
  });
  return { store: STORE, productId, displayPrice };
}

/** A store with fixed products. server/dev/fake_verifier.py accepts its transactions. */
export class FakeBilling implements Billing {
  isSupported = true;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly defaultMode: string = 'success'
  ) {
    void this.getMode().then((mode) => {
      this.isSupported = mode !== 'unsupported';
    });
  }

  async getProducts(): Promise<BillingProduct[]> {
    await this.simulateConnection();
    const teamProductCount = MAX_TEAM_SEAT_COUNT - MIN_TEAM_SEAT_COUNT + 1;
    return [
      buildProduct('single', 2.99),
      buildProduct('essential', 14.99),
      buildProduct('pro', 29.99),
      ...Array.from({ length: teamProductCount }, (_, extraSeatCount) =>
        buildProduct(`team_${MIN_TEAM_SEAT_COUNT + extraSeatCount}`, 69.99 + 12 * extraSeatCount)
      ),
    ];
  }

  async buy(productId: string): Promise<PurchaseResult> {
    const mode = await this.simulateConnection();
    if (mode === 'cancel') return { status: 'cancelled' };
    if (mode === 'failure') throw new Error(`Simulated payment failure for productId=${productId}`);

    const transactionId = `fake.${productId}.${Date.now()}.${Math.random().toString(36).slice(2)}`;
    const transaction: StoreTransaction = { store: STORE, productId, transactionId };
    // As in the real stores, a subscription replaces the previous one and a Single is not kept.
    if (productId !== 'single') {
      await this.storage.setItem(TRANSACTIONS_KEY, JSON.stringify([transaction]));
    }
    return { status: 'purchased', transaction };
  }

  restore(): Promise<StoreTransaction[]> {
    return this.getEntitlements();
  }

  async getEntitlements(): Promise<StoreTransaction[]> {
    await this.simulateConnection();
    return JSON.parse((await this.storage.getItem(TRANSACTIONS_KEY)) ?? '[]');
  }

  private async getMode(): Promise<string> {
    return (await this.storage.getItem(BILLING_MODE_KEY)) ?? this.defaultMode;
  }

  /** Applies the `slow` and `unreachable` modes, and returns the mode. */
  private async simulateConnection(): Promise<string> {
    const mode = await this.getMode();
    if (mode === 'unreachable') throw new Error('Simulated store outage');
    if (mode === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
    return mode;
  }
}
