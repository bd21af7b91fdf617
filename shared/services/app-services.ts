import type { Clock } from '@candlewright/core/market';
import type { PushPayload } from '@candlewright/core/notifications';

import type { FirebaseClient } from './firebase.service';

export interface GoogleSignIn {
  /** Resolves to null when the user cancels. */
  requestIdToken: () => Promise<string | null>;
}

export interface PushGateway {
  /** Resolves to this device's token, or to null when notification permission is denied. */
  register: () => Promise<string | null>;
  /** Reports each tapped notification, the one that launched the app too. Returns an unsubscribe. */
  onOpen: (handler: (payload: PushPayload) => void) => () => void;
}

export interface Offering {
  id: string;
  /** Localised by the store, with its period: `₹499 a month`. */
  priceLabel: string;
}

export interface StorePurchase {
  /** Opaque proof of purchase, which the server verifies with the store. */
  receipt: string;
}

export interface Billing {
  offerings: () => Promise<Offering[]>;
  /** Resolves to null when the user cancels. */
  purchase: (offeringId: string) => Promise<StorePurchase | null>;
  /** Resolves to the store account's current purchase, if it has one. */
  status: () => Promise<StorePurchase | null>;
}

/** Every dependency of the app, supplied by the entry point. */
export interface AppServices {
  firebase: FirebaseClient;
  clock: Clock;
  googleSignIn?: GoogleSignIn;
  push?: PushGateway;
  billing?: Billing;
  /** A line shown at the top of every screen, stating what this build's prices and orders are. */
  buildNotice?: string;
}
