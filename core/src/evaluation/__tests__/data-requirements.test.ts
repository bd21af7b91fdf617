import { getHistoryStart, listDataRequirements } from '..';
import { formatTime, parseTime } from '../../calendar/__tests__/exchange-times';
import { SCHEDULES } from '../../calendar/__tests__/schedules';
import { findLowerBound, type Timeframe } from '../../market';

import { createBars, INDEX_ID, parseGroup, STOCK_ID } from './evaluation-fixtures';

function getWarmUpByTimeframe(text: string, timeframe: Timeframe) {
  const requirements = listDataRequirements([parseGroup(text)], timeframe, [STOCK_ID]);
  return Object.fromEntries(
    requirements.map((requirement) => [requirement.timeframe, requirement.warmUpBars]),
  );
}

test.each([
  ['a price needs no warm-up', 'close > 1', { '5m': 0 }],
  ['an offset needs as many bars', 'close[7] > 1', { '5m': 7 }],
  ['a cross needs one more bar', 'close[7] crosses above 1', { '5m': 8 }],
  ['the longest warm-up counts', 'SMA(20) > SMA(50) and close[9] > 1', { '5m': 50 }],
  ['nested warm-ups add up', 'SMA(SMA(20)[5] + 1, 10) > 1', { '5m': 35 }],
  ['a warm-up stops at 2,500 bars', 'EMA(EMA(500), 500) > 1', { '5m': 2500 }],
  ['a longer time frame needs its last closed bar too', 'SMA(20) on 1h > 1', { '5m': 0, '1h': 21 }],
  [
    'weeks are fetched as days, the forming week included',
    'close[3] on 1W > 1',
    { '5m': 0, '1D': 25 },
  ],
  ['a pivot needs day bars', 'Pivot > 1', { '5m': 150, '1D': 3 }],
  [
    "a source's time frame covers its parent's warm-up",
    'SMA(close on 1D, 150) > 1',
    { '5m': 150, '1D': 3 },
  ],
])('%s', (_title, text, expected) => {
  expect(getWarmUpByTimeframe(text, '5m')).toEqual(expected);
});

test('an index that the entry and the exit read is listed once for all instruments', () => {
  const groups = [parseGroup('close of "NIFTY 50" > 1'), parseGroup('close[4] of "NIFTY 50" < 1')];

  expect(listDataRequirements(groups, '1D', [STOCK_ID, 'NSE:TCS'])).toEqual([
    { instrumentId: STOCK_ID, timeframe: '1D', warmUpBars: 0 },
    { instrumentId: INDEX_ID, timeframe: '1D', warmUpBars: 5 },
    { instrumentId: 'NSE:TCS', timeframe: '1D', warmUpBars: 0 },
  ]);
});

test('intraday history skips closed dates and adds two trading days of margin', () => {
  const historyStart = getHistoryStart(
    { timeframe: '5m', warmUpBars: 76 },
    SCHEDULES.stock,
    parseTime('2026-12-28 10:00'),
  );

  // 24 and 23 December hold the 76 bars.
  expect(formatTime(historyStart)).toBe('2026-12-21 00:00');
});

test.each([1, 20, 250, 600])('daily history holds at least %i bars of warm-up', (warmUpBars) => {
  const { time } = createBars('1D', '2024-01-01', Array(700).fill(100));
  const historyStart = getHistoryStart({ timeframe: '1D', warmUpBars }, SCHEDULES.stock, time[699]);

  expect(699 - findLowerBound(time, historyStart)).toBeGreaterThanOrEqual(warmUpBars);
});

test('on the last day of a month, history holds the whole previous month', () => {
  const [requirement] = listDataRequirements([parseGroup('close > high on 1M')], '1D', [STOCK_ID]);

  expect(
    getHistoryStart(requirement, SCHEDULES.stock, parseTime('2026-08-31')),
  ).toBeLessThanOrEqual(parseTime('2026-07-01'));
});
