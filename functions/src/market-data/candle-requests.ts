import type { CallError } from '@candlewright/core/calls';
import type {
  Candles,
  ExchangeDate,
  Instrument,
  InstrumentId,
  Timeframe,
} from '@candlewright/core/market';
import type { FeedSource } from '@candlewright/core/market-data';

import type { BrokerRequestOptions } from '../broker-links';

export const DEFAULT_CANDLE_MAX_AGE_MS = 60_000;

export interface CandleRequest {
  instrumentId: InstrumentId;
  timeframe: Timeframe;
  /** Whole days, both inclusive. Days after today are ignored. */
  from: ExchangeDate;
  to: ExchangeDate;
  /** Reads the nearest contract of a future's root. Has no effect on a stock or an index. */
  isDynamic?: boolean;
  /** Like `isDynamic`, and also includes expired contracts' bars where the broker has them. */
  isContinuous?: boolean;
}

export interface LoadedCandles {
  status: 'loaded';
  request: CandleRequest;
  /** The instrument that was read, which differs from the requested one after a roll. */
  instrument: Instrument;
  /** Empty if the broker has no bars in the range. */
  candles: Candles;
  /** Only bars that had closed by this time are complete. Use it, not the clock, to drop the rest. */
  asOf: number;
  source: FeedSource;
  /** Whether `candles` includes expired contracts' bars. */
  isContinuous: boolean;
}

interface FailedCandles {
  status: 'failed';
  request: CandleRequest;
  /** `notFound` if the broker does not list the instrument. The message is for the user. */
  error: CallError;
}

export type CandleResult = LoadedCandles | FailedCandles;

export interface FeedReadOptions extends BrokerRequestOptions {
  /** Today's cached prices are used if they are younger than this. 0 always asks the broker. */
  maxAgeMs?: number;
}

export interface CandleBatchOptions extends FeedReadOptions {
  /** Called once for each request as it finishes, cached ones first. */
  onProgress?: (result: CandleResult, completedCount: number) => void;
}
