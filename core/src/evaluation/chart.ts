import { once } from 'es-toolkit';

import { computeBarCloseTimes, resampleCandles, sliceClosedBars } from '../bars';
import { type MarketSchedule } from '../calendar';
import { type IndicatorDefinition, type IndicatorValues, releaseSeries } from '../indicators';
import {
  allocateCandles,
  type Candles,
  type InstrumentId,
  isIntraday,
  type OperandTimeframe,
  sliceCandlesByTime,
  type Timeframe,
} from '../market';

import { type Series } from './series';

/**
 * The candles that each time frame's bars can come from, best first. Day bars are never built from
 * minutes, which lack the exchange's closing price.
 */
const SOURCE_TIMEFRAMES: Readonly<Record<OperandTimeframe, readonly Timeframe[]>> = {
  '1m': ['1m'],
  '5m': ['5m', '1m'],
  '15m': ['15m', '5m', '1m'],
  '30m': ['30m', '15m', '5m', '1m'],
  '1h': ['1h', '30m', '15m', '5m', '1m'],
  '1D': ['1D'],
  '1W': ['1D'],
  '1M': ['1D'],
};

/**
 * Returns an instrument's candles, warm-up included. Where it has none for an intraday time
 * frame, shorter candles are resampled. Without any, the instrument's values are missing.
 */
export type CandleLookup = (
  instrumentId: InstrumentId,
  timeframe: Timeframe,
) => Candles | undefined;

export interface EvaluationContext {
  /** The strategy's or scanner's time frame. */
  timeframe: Timeframe;
  /** Epoch milliseconds. Bars that close later are left out. */
  asOf: number;
  /** Reads the bar that is forming at `asOf` as if it had closed, as 1D scans do. */
  includeFormingBar?: boolean;
  getCandles: CandleLookup;
  getSchedule: (instrumentId: InstrumentId) => MarketSchedule;
}

/** One instrument's bars on one time frame, and the series computed on them so far. */
export interface Chart {
  instrumentId: InstrumentId;
  timeframe: OperandTimeframe;
  schedule: MarketSchedule;
  bars: Candles;
  /** Lazy, since only an alignment with another chart needs them. */
  getCloseTimes: () => Float64Array;
  operandCache: Map<string, Series>;
  indicatorCache: Map<string, IndicatorValues>;
}

export type ChartLookup = (instrumentId: InstrumentId, timeframe: OperandTimeframe) => Chart;

export function getOrCompute<Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  computeValue: () => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = computeValue();
    cache.set(key, value);
  }
  return value;
}

/** True if `definition` needs the instrument's day bars besides its bars of `timeframe`. */
export function needsDayBars(
  definition: IndicatorDefinition,
  timeframe: OperandTimeframe,
): boolean {
  return definition.readsPreviousDay && isIntraday(timeframe);
}

/** Empties the chart's caches, and lets later indicators reuse their memory. */
export function releaseChart({ operandCache, indicatorCache }: Chart): void {
  for (const outputs of indicatorCache.values()) Object.values(outputs).forEach(releaseSeries);
  indicatorCache.clear();
  operandCache.clear();
}

/** Returns a lookup that builds each chart once, and keeps it in `charts`. */
export function createChartLookup(
  context: EvaluationContext,
  charts: Map<string, Chart> = new Map(),
): ChartLookup {
  return (instrumentId, timeframe) =>
    getOrCompute(charts, `${instrumentId}/${timeframe}`, () =>
      createChart(context, instrumentId, timeframe),
    );
}

function createChart(
  { asOf, includeFormingBar, getCandles, getSchedule }: EvaluationContext,
  instrumentId: InstrumentId,
  timeframe: OperandTimeframe,
): Chart {
  const schedule = getSchedule(instrumentId);
  const candles = resolveCandles(getCandles, instrumentId, timeframe, schedule);
  const bars = includeFormingBar
    ? sliceCandlesByTime(candles, -Infinity, asOf)
    : sliceClosedBars(candles, timeframe, schedule, asOf);
  return {
    instrumentId,
    timeframe,
    schedule,
    bars,
    getCloseTimes: once(() => computeBarCloseTimes(bars, timeframe, schedule)),
    operandCache: new Map(),
    indicatorCache: new Map(),
  };
}

function resolveCandles(
  getCandles: CandleLookup,
  instrumentId: InstrumentId,
  timeframe: OperandTimeframe,
  schedule: MarketSchedule,
): Candles {
  for (const sourceTimeframe of SOURCE_TIMEFRAMES[timeframe]) {
    const candles = getCandles(instrumentId, sourceTimeframe);
    if (!candles) continue;
    return sourceTimeframe === timeframe ? candles : resampleCandles(candles, timeframe, schedule);
  }
  return allocateCandles(0);
}
