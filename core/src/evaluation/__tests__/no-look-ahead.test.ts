import { mapValues, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { type InstrumentEvaluation } from '..';
import { resampleCandles } from '../../bars';
import { parseTime } from '../../calendar/__tests__/exchange-times';
import { SCHEDULES } from '../../calendar/__tests__/schedules';
import {
  type Candles,
  createCandlesFromRows,
  DAY_MS,
  MINUTE_MS,
  sliceCandlesByTime,
  type Timeframe,
  TIMEFRAMES,
} from '../../market';

import {
  type CandleStore,
  evaluateStock,
  INDEX_ID,
  parseGroup,
  STOCK_ID,
} from './evaluation-fixtures';

// Three weeks with a holiday, a month's end and a Sunday session.
const FIRST_OPEN = parseTime('2026-01-19 09:15');
const DAY_COUNT = 21;
const SESSION_MINUTES = 375;

const DAILY_CONDITIONS = [
  'EMA(RSI(3), 2) crosses above SMA(RSI(3)[1], 3)',
  'high on 1D > low[2] on 1D',
  'close on 1W > SMA(volume, 2) on 1W',
  'high on 1M > SMA(close on 1W, 3)',
  'close of "NIFTY 50" > EMA(3)[1] of "NIFTY 50"',
  'SMA(close / close of "NIFTY 50", 2) on 1D > low on 1W of "NIFTY 50"',
];
const INTRADAY_CONDITIONS = [...DAILY_CONDITIONS, 'volume on 1h > SMA(2)[1] on 1h of "NIFTY 50"'];

/** Any date, also one on which the calendar has no session. */
function createTimeArbitrary(maxMinutesAfterOpen: number) {
  return fc
    .tuple(fc.nat(DAY_COUNT - 1), fc.nat(maxMinutesAfterOpen))
    .map(([dayIndex, minutes]) => FIRST_OPEN + dayIndex * DAY_MS + minutes * MINUTE_MS);
}

const sparseMinutesArbitrary = fc
  .uniqueArray(
    fc.record({
      time: createTimeArbitrary(SESSION_MINUTES - 1),
      price: fc.integer({ min: 50, max: 5000 }),
    }),
    { selector: ({ time }) => time, minLength: 150, maxLength: 200 },
  )
  .map((trades) =>
    createCandlesFromRows(
      sortBy(trades, ['time']).map(({ time, price }) => [
        time,
        price,
        price + 2,
        price - 2,
        price + 1,
        price,
      ]),
    ),
  );

/** Returns the candles as a broker serves them at `time`, with today's day bar still forming. */
function createStoreAsOf(minutesById: Record<string, Candles>, time: number): CandleStore {
  return mapValues(minutesById, (allMinutes) => {
    const minutes = sliceCandlesByTime(allMinutes, 0, time);
    return { '1m': minutes, '1D': resampleCandles(minutes, '1D', SCHEDULES.stock) };
  });
}

function captureEveryBar(evaluation: InstrumentEvaluation, timeframe: Timeframe) {
  const group = parseGroup(
    (timeframe === '1D' ? DAILY_CONDITIONS : INTRADAY_CONDITIONS).join(' and '),
  );
  return Array.from(evaluation.bars.time, (_time, index) =>
    evaluation.captureSnapshots(group, index),
  );
}

test.each(TIMEFRAMES)('on %s, appending bars changes no earlier value', (timeframe) => {
  const property = fc.property(
    fc.record({ [STOCK_ID]: sparseMinutesArbitrary, [INDEX_ID]: sparseMinutesArbitrary }),
    createTimeArbitrary(SESSION_MINUTES + 120),
    (minutesById, asOf) => {
      const live = evaluateStock(timeframe, createStoreAsOf(minutesById, asOf), { asOf });
      const backtest = evaluateStock(timeframe, createStoreAsOf(minutesById, Infinity));

      expect(captureEveryBar(backtest, timeframe).slice(0, live.bars.time.length)).toEqual(
        captureEveryBar(live, timeframe),
      );
    },
  );

  fc.assert(property, { seed: 20270108, numRuns: 20, unbiased: true });
});
