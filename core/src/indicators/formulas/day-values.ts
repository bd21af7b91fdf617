import {
  type Candles,
  DAY_MS,
  findLowerBound,
  getDayStart,
  isIntraday,
  MINUTE_MS,
  MINUTES_PER_BAR,
} from '../../market';
import type { FormulaInput, IndicatorValues } from '../indicator-definition';
import { allocateMissing, gatherValues, lagSeries } from '../kernels';

export type DayColumn = 'open' | 'high' | 'low' | 'close' | 'volume';

/** Returns, for each bar, `column` of the day bar as it stood at that bar's close. */
export function computeDayValue(candles: Candles, column: DayColumn): Float64Array {
  return accumulateDayColumn(candles, column, findDayStartIndexes(candles.time));
}

/**
 * Returns, for each bar, `column` of the last earlier day that traded: from its bar in `dayBars`,
 * or from the chart's own bars if it has none there.
 */
export function computePreviousDayValue(input: FormulaInput, column: DayColumn): Float64Array {
  const { time, dayBars } = input;
  const dayStarts = findDayStartIndexes(time);
  const values = lagSeries(accumulateDayColumn(input, column, dayStarts));
  for (let index = 0; index < time.length; index++) {
    if (dayStarts[index] !== index) continue;
    const dayBarIndex = findLowerBound(dayBars.time, getDayStart(time[index])) - 1;
    const previousDayStart = index > 0 ? getDayStart(time[index - 1]) : -Infinity;
    if (dayBarIndex >= 0 && dayBars.time[dayBarIndex] >= previousDayStart) {
      values[index] = dayBars[column][dayBarIndex];
    }
  }
  return gatherValues(values, dayStarts);
}

export function computeVwap({ time, high, low, close, volume }: Candles): Float64Array {
  const dayStarts = findDayStartIndexes(time);
  const result = new Float64Array(time.length);
  let weightedSum = 0;
  let totalVolume = 0;
  for (let index = 0; index < result.length; index++) {
    if (dayStarts[index] === index) {
      weightedSum = 0;
      totalVolume = 0;
    }
    // Measuring from the day's first close makes VWAP exactly the price on a circuit-locked day.
    const anchor = close[dayStarts[index]];
    const distance = (high[index] - anchor + (low[index] - anchor) + (close[index] - anchor)) / 3;
    weightedSum += distance * volume[index];
    totalVolume += volume[index];
    result[index] = totalVolume > 0 ? anchor + weightedSum / totalVolume : NaN;
  }
  return result;
}

/**
 * The range covers `minutes` from the market's open. It is missing on a day without a bar in that
 * span, and throughout unless whole bars of `timeframe` cover exactly `minutes`.
 */
export function computeOpeningRange(
  input: FormulaInput,
  minutes: number,
): IndicatorValues<'high' | 'low'> {
  const { time, timeframe, getOpenTime } = input;
  const high = allocateMissing(time.length);
  const low = allocateMissing(time.length);
  if (!isIntraday(timeframe) || minutes % MINUTES_PER_BAR[timeframe] !== 0) return { high, low };

  const barDuration = MINUTES_PER_BAR[timeframe] * MINUTE_MS;
  const dayStarts = findDayStartIndexes(time);
  const dayHigh = accumulateDayColumn(input, 'high', dayStarts);
  const dayLow = accumulateDayColumn(input, 'low', dayStarts);
  let rangeEnd = 0;
  let lastIndexInRange = -1;
  for (let index = 0; index < time.length; index++) {
    if (dayStarts[index] === index) rangeEnd = getOpenTime(time[index]) + minutes * MINUTE_MS;
    if (time[index] < rangeEnd) lastIndexInRange = index;
    if (time[index] + barDuration < rangeEnd || lastIndexInRange < dayStarts[index]) continue;
    high[index] = dayHigh[lastIndexInRange];
    low[index] = dayLow[lastIndexInRange];
  }
  return { high, low };
}

/** Returns, for each bar, the index of the first bar of its day. */
function findDayStartIndexes(time: Float64Array): Int32Array {
  const result = new Int32Array(time.length);
  let startIndex = 0;
  let dayEnd = -Infinity;
  for (let index = 0; index < time.length; index++) {
    if (time[index] >= dayEnd) {
      startIndex = index;
      dayEnd = getDayStart(time[index]) + DAY_MS;
    }
    result[index] = startIndex;
  }
  return result;
}

function accumulateDayColumn(
  candles: Candles,
  column: DayColumn,
  dayStarts: Int32Array,
): Float64Array {
  if (column === 'close') return candles.close;
  if (column === 'open') return gatherValues(candles.open, dayStarts);

  const result = candles[column].slice();
  for (let index = 0; index < result.length; index++) {
    if (dayStarts[index] === index) continue;
    if (column === 'high') result[index] = Math.max(result[index], result[index - 1]);
    else if (column === 'low') result[index] = Math.min(result[index], result[index - 1]);
    else result[index] += result[index - 1];
  }
  return result;
}
