import type {
  BrokerHolding,
  BrokerOrder,
  BrokerPosition,
  Funds,
  Quote,
} from '@candlewright/core/brokers';
import type {
  BrokerId,
  Candles,
  Exchange,
  ExchangeDate,
  Instrument,
  Product,
  Side,
  Timeframe,
} from '@candlewright/core/market';

/** `order` is a request that places, modifies or cancels. */
export type RequestClass = 'history' | 'quote' | 'order' | 'other';

/**
 * Awaited before every HTTP request, retries included. A rejection reaches the caller as it is.
 * `completion` resolves once the request has been answered or has failed. Without it, the request
 * is assumed to reach the broker promptly.
 */
export type AcquirePermit = (
  requestClass: RequestClass,
  completion?: Promise<void>,
) => Promise<void>;

export interface RateLimit {
  /** Whether the broker counts all of the app's requests together, or each user's separately. */
  scope: 'app' | 'user';
  /** All apply at once. Ordered from the shortest window to the longest. */
  windows: readonly { maxRequests: number; durationMs: number }[];
}

export interface BrokerLimits {
  rates: Readonly<Record<RequestClass, RateLimit>>;
  /** Calendar days, counting both ends. */
  maxDaysPerHistoryCall: Readonly<Record<Timeframe, number>>;
  maxInstrumentsPerQuoteCall: number;
}

export interface BrokerAccess {
  accessToken: string;
  acquirePermit: AcquirePermit;
}

export interface BrokerInstrument extends Instrument {
  /** Opaque outside this directory. Valid only with that day's master: brokers reuse keys. */
  brokerKey: string;
  /** Matches a holding that the broker reports under BSE. Kite's master has none. */
  isin?: string;
}

/** A value is null when the query lacks it; `code` also when the user declined. */
export interface ConsentRedirect {
  state: string | null;
  code: string | null;
}

export interface SessionRequest {
  code: string;
  now: number;
  acquirePermit: AcquirePermit;
}

export interface BrokerSession {
  accessToken: string;
  expiresAt: number;
  brokerUserId: string;
  userName: string;
  /** The exchanges on which the account may trade. */
  exchanges: Exchange[];
}

export interface CandleRequest {
  instrument: BrokerInstrument;
  timeframe: Timeframe;
  /** Whole days, both inclusive, at most `maxDaysPerHistoryCall`. */
  from: ExchangeDate;
  to: ExchangeDate;
  now: number;
  /** Adds expired contracts' bars. Ignored unless `hasContinuousHistory`. */
  isContinuous?: boolean;
}

export interface OrderRequest {
  instrument: BrokerInstrument;
  side: Side;
  /** Shares, or lots of a future. */
  quantity: number;
  /** Null for a market order. */
  limitPrice: number | null;
  product: Product;
  isAfterMarket: boolean;
  /** 1 to 20 ASCII letters and digits, echoed in the order book. Brokers accept duplicates. */
  tag: string;
}

export interface OrderModification {
  brokerOrderId: string;
  /** The new total, including what is already filled. */
  quantity: number;
  /** Null keeps the order's type and price. A price turns a market order into a limit order. */
  limitPrice: number | null;
}

/** Names an order to read again. Nothing else in a postback can be trusted. */
export interface PostbackCue {
  brokerUserId: string;
  brokerOrderId: string;
}

/** Reads rows of the user's account and resolves their instruments in `master`. */
type AccountReader<Row> = (
  access: BrokerAccess,
  master: readonly BrokerInstrument[],
) => Promise<Row[]>;

/** Requests fail with a `BrokerError`. Reads are retried; a mutation is sent at most once. */
export interface Broker {
  id: BrokerId;
  limits: BrokerLimits;

  buildConsentUrl: (state: string) => string;
  parseRedirect: (query: URLSearchParams) => ConsentRedirect;
  createSession: (request: SessionRequest) => Promise<BrokerSession>;
  /** Also succeeds when the session has already ended. */
  endSession: (access: BrokerAccess) => Promise<void>;

  /** Returns NSE stocks and indices, and monthly currency and commodity futures. Needs no token. */
  fetchInstruments: (acquirePermit: AcquirePermit) => Promise<BrokerInstrument[]>;
  hasContinuousHistory: (instrument: Instrument, timeframe: Timeframe) => boolean;
  /** The last bar can still be forming. The caller drops it, since that takes the calendar. */
  fetchCandles: (access: BrokerAccess, request: CandleRequest) => Promise<Candles>;
  /** Splits `instruments` into batches. Instruments without a price are omitted. */
  fetchQuotes: (access: BrokerAccess, instruments: readonly BrokerInstrument[]) => Promise<Quote[]>;

  /** Resolves to the broker's order id. The order can still be rejected afterwards. */
  placeOrder: (access: BrokerAccess, request: OrderRequest) => Promise<string>;
  modifyOrder: (access: BrokerAccess, modification: OrderModification) => Promise<void>;
  /** Resolves when the broker accepts the request. A fill can still come first. */
  cancelOrder: (access: BrokerAccess, brokerOrderId: string) => Promise<void>;
  /** Returns today's orders only, including those placed elsewhere. */
  fetchOrders: AccountReader<BrokerOrder>;
  /** Returns null for a body that is malformed, is not about an order or fails its checksum. */
  parsePostback: (rawBody: string) => PostbackCue | null;

  fetchPositions: AccountReader<BrokerPosition>;
  fetchHoldings: AccountReader<BrokerHolding>;
  fetchFunds: (access: BrokerAccess) => Promise<Funds>;
  /**
   * Returns the URL at which the user authorises selling `holdings` (all, if empty), or null if
   * only the broker's own app can do so. The page does not redirect back.
   */
  startHoldingsAuthorisation: (
    access: BrokerAccess,
    holdings: readonly Pick<BrokerHolding, 'isin' | 'quantity'>[],
  ) => Promise<string | null>;
}
