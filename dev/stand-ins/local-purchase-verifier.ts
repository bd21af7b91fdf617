import { type Clock, DAY_MS } from '@candlewright/core/market';
import type { PurchaseVerifier } from '@candlewright/functions/platform';

export const LOCAL_RECEIPT_PREFIX = 'local-receipt:';

const PAID_DAYS = 30;

/** Accepts the receipts that `localBilling` issues. */
export function createLocalPurchaseVerifier(clock: Clock): PurchaseVerifier {
  return {
    verifyReceipt: async (receipt) =>
      receipt.startsWith(LOCAL_RECEIPT_PREFIX)
        ? { transactionId: receipt, expiresAt: clock.now() + PAID_DAYS * DAY_MS }
        : null,
  };
}
