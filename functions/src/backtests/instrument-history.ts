import {
  type Candles,
  DAY_MS,
  type Instrument,
  parseExchangeDate,
  sliceCandlesByTime,
  type Timeframe,
} from '@candlewright/core/market';
import type { ExpiryRecord } from '@candlewright/core/simulation';
import type { Firestore } from 'firebase-admin/firestore';

import { type LoadedCandles, readContractExpiries } from '../market-data';

interface InstrumentHistory {
  contract: Instrument;
  candlesByTimeframe: ReadonlyMap<Timeframe, Candles>;
  /** Set only if the strategy's bars are a continuous history of several contracts. */
  expiryRecord?: ExpiryRecord;
}

/** Returns the time from which `contract` is known to have been the nearest one. */
function getNearestSinceTime({ expiry = '' }: Instrument, record: ExpiryRecord): number {
  const previousExpiry = record.expiries.findLast((date) => date < expiry);
  return previousExpiry
    ? parseExchangeDate(previousExpiry) + DAY_MS
    : parseExchangeDate(record.recordedSince);
}

/** `series` holds every time frame loaded for one instrument. */
export async function buildInstrumentHistory(
  db: Firestore,
  series: readonly LoadedCandles[],
  strategyTimeframe: Timeframe,
): Promise<InstrumentHistory> {
  const contract = series[0].instrument;
  const candlesByTimeframe = new Map(
    series.map(({ request, candles }) => [request.timeframe, candles]),
  );
  const findSeries = (timeframe: Timeframe): LoadedCandles | undefined =>
    series.find(({ request }) => request.timeframe === timeframe);
  if (!findSeries(strategyTimeframe)?.isContinuous) return { contract, candlesByTimeframe };

  const expiryRecord = await readContractExpiries(db, contract.id);
  if (!expiryRecord) throw new Error(`No expiries are recorded for listed contract ${contract.id}`);
  const minutes = findSeries('1m');
  if (minutes && !minutes.isContinuous) {
    // Earlier continuous bars are another contract's, at prices that these minutes do not match.
    const startTime = getNearestSinceTime(contract, expiryRecord);
    candlesByTimeframe.set('1m', sliceCandlesByTime(minutes.candles, startTime, Infinity));
  }
  return { contract, candlesByTimeframe, expiryRecord };
}
