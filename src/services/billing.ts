import type { Billing } from '../types/billing';

/** The release entry's `Billing`: the app ships no adapter for the stores' native billing. */
export const unsupportedBilling: Billing = {
  isSupported: false,
  getProducts: async () => [],
  getEntitlements: async () => [],
  restore: async () => [],
  buy: async (productId) => {
    throw new Error(`Store billing is unsupported; cannot buy productId=${productId}`);
  },
};
