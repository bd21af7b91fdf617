import { randomUUID } from 'expo-crypto';

import type { Billing, StorePurchase } from '@/shared/services/app-services';

import { LOCAL_RECEIPT_PREFIX } from './local-purchase-verifier';

let currentPurchase: StorePurchase | null = null;

export const localBilling: Billing = {
  offerings: async () => [{ id: 'monthly', priceLabel: '₹499 a month' }],
  purchase: async () => (currentPurchase = { receipt: LOCAL_RECEIPT_PREFIX + randomUUID() }),
  status: async () => currentPurchase,
};
