import type { Clock } from '@candlewright/core/market';
import type { PushPayload } from '@candlewright/core/notifications';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { ServerSettings } from './server-settings';

export interface PushSender {
  send: (token: string, payload: PushPayload) => Promise<void>;
}

export interface VerifiedPurchase {
  /** The store's unique id of the transaction. */
  transactionId: string;
  /** End of the paid period, in epoch milliseconds. */
  expiresAt: number;
}

export interface PurchaseVerifier {
  /** Resolves to null when the store does not accept `receipt`. */
  verifyReceipt: (receipt: string) => Promise<VerifiedPurchase | null>;
}

/** Every dependency of the functions, supplied by the entry point. */
export interface ServerContext {
  db: Firestore;
  auth: Auth;
  clock: Clock;
  /** A function because secrets are readable only while a handler runs. */
  getSettings: () => ServerSettings;
  push?: PushSender;
  purchaseVerifier?: PurchaseVerifier;
  /** The VPC connector whose static address the brokers accept orders from. */
  orderVpcConnector?: string;
}
