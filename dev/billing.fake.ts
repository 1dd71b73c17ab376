import type { Billing } from '../src/types/billing';

export function createFakeBilling(): Billing {
  return {
    isSupported: true,
    getProducts: async () => [],
    buy: async () => ({ status: 'cancelled' }),
    restore: async () => [],
    getEntitlements: async () => [],
  };
}
