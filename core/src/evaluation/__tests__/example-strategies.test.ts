import { range } from 'es-toolkit';

import { resampleCandles } from '../../bars';
import { SCHEDULES } from '../../calendar/__tests__/schedules';
import { EXAMPLE_STRATEGIES } from '../../conditions/__tests__/example-strategies';

import {
  type BarSpec,
  type CandleStore,
  createBars,
  evaluateStock,
  listSignalIndexes,
  STOCK_ID,
} from './evaluation-fixtures';

const BARS_PER_DAY = 75;
const FIRST_BAR_START = { '5m': '2026-12-01 09:15', '1D': '2025-01-01' };

function repeatBar(spec: BarSpec, count: number): BarSpec[] {
  return Array<BarSpec>(count).fill(spec);
}

/** Returns a full day of 5m bars: `firstBars`, then the rest at `closingPrice`. */
function createDay(firstBars: BarSpec[], closingPrice: number): BarSpec[] {
  return [...firstBars, ...repeatBar(closingPrice, BARS_PER_DAY - firstBars.length)];
}

function createRangeBar(close: number, halfRange = 1): BarSpec {
  return { close, high: close + halfRange, low: close - halfRange };
}

function listExampleSignals(
  name: keyof typeof EXAMPLE_STRATEGIES,
  specs: BarSpec[],
  otherInstruments: CandleStore = {},
): number[] {
  const { timeframe, text } = EXAMPLE_STRATEGIES[name];
  const bars = createBars(timeframe, FIRST_BAR_START[timeframe], specs);
  const stock = { '1D': resampleCandles(bars, '1D', SCHEDULES.stock), [timeframe]: bars };
  return listSignalIndexes(
    evaluateStock(timeframe, { [STOCK_ID]: stock, ...otherInstruments }),
    text,
  );
}

test("price breaks the first 15 minutes' high after a gap down", () => {
  const gapDownDay = createDay([97, 99, 98, 99, 99.5], 100);
  const gapUpDay = createDay([101, 103, 102, 103, 103.5], 104);

  expect(
    listExampleSignals('openingRangeBreakout', [...createDay([], 100), ...gapDownDay, ...gapUpDay]),
  ).toEqual([BARS_PER_DAY + 4]);
});

test("the day opened 1.5% above yesterday's close", () => {
  const bars = [...createDay([], 100), ...createDay([101.5], 100), ...createDay([101.45], 105)];

  expect(listExampleSignals('gapUp', bars)).toEqual(range(BARS_PER_DAY, 2 * BARS_PER_DAY));
});

test("the day's open equals its low", () => {
  expect(listExampleSignals('openEqualsLow', createDay([100, 101, 100, 99.95], 102))).toEqual([
    0, 1, 2,
  ]);
});

test("yesterday's range was the narrowest of seven days, and price breaks its high", () => {
  const wideDays = range(6).flatMap(() => createDay([createRangeBar(100, 5)], 100));
  const narrowDay = createDay([createRangeBar(100, 1)], 100);
  const breakoutDay = createDay([100, 101, 101.5], 104);
  const secondBreakoutDay = createDay([103, 105], 105);

  expect(
    listExampleSignals('narrowRangeBreakout', [
      ...wideDays,
      ...narrowDay,
      ...breakoutDay,
      ...secondBreakoutDay,
    ]),
  ).toEqual([7 * BARS_PER_DAY + 2]);
});

test('price crosses above pivot R1', () => {
  // The pivot is (110 + 90 + 106) / 3 = 102, so R1 is 2 × 102 - 90 = 114.
  const yesterday = createDay([createRangeBar(100, 10)], 106);

  expect(listExampleSignals('pivotBreakout', [...yesterday, 111, 114, 114.05, 115])).toEqual([
    BARS_PER_DAY + 2,
  ]);
});

test('price is within 15% of its 250-day high', () => {
  // The high of 200 on bar 3 leaves the window on bar 253.
  const first250Days = [...repeatBar(170, 3), { close: 170, high: 200 }, ...repeatBar(170, 246)];

  expect(listExampleSignals('nearYearlyHigh', [...first250Days, 169.95, 171, 150, 150])).toEqual([
    249, 251, 253,
  ]);
});

test("volume is twice its 20-bar average, and price is above yesterday's close", () => {
  const bars = [
    ...repeatBar({ close: 100, volume: 1000 }, 20),
    { close: 101, volume: 3000 },
    { close: 100, volume: 3000 },
    // The average is now 1,275.
    { close: 101, volume: 2500 },
  ];

  expect(listExampleSignals('volumeSurge', bars)).toEqual([20]);
});

test('price is above Supertrend while Bank Nifty is above its EMA 20', () => {
  const indexRisingOnBar22 = [...repeatBar(1000, 19), ...repeatBar(990, 3), ...repeatBar(1010, 5)];
  const stockFallingOnBar25 = [...repeatBar(createRangeBar(100), 25), 80, 80];
  const index = {
    'NSE:NIFTY BANK': { '5m': createBars('5m', FIRST_BAR_START['5m'], indexRisingOnBar22) },
  };

  expect(listExampleSignals('indexFilter', stockFallingOnBar25, index)).toEqual([22, 23, 24]);
});

test('Supertrend turns up on 5m while it is up on 15m', () => {
  const dipWithinOne15mBar = [90, 100, 100];
  const fallThatCloses15mBar = [70, 70, 70];
  const closes = [
    ...Array<number>(45).fill(100),
    ...dipWithinOne15mBar,
    ...fallThatCloses15mBar,
    100,
  ];

  expect(
    listExampleSignals(
      'supertrendAlignment',
      closes.map((close) => createRangeBar(close)),
    ),
  ).toEqual([46]);
});

test('RSI 9 and its EMA 3 are above 50 and above its WMA 21', () => {
  const fall = range(140, 100, -1);
  // RSI reads 20, 35, 46, 55, 62, 67, and its EMA 10, 22, 34, 44, 53, 60.
  const rally = [103, 105, 107, 109, 111, 113];

  expect(listExampleSignals('smoothedRsi', [...fall, ...rally, 90])).toEqual([44, 45]);
});

test('monthly and weekly RSI are above 60 as daily RSI crosses 60', () => {
  // Price gains 1 a day, but loses 10 on bars 150 and 400. Daily RSI then reads 56.5, 58.5, 60.4.
  // The first cross comes before the monthly RSI has its 15 months.
  const closes = [...range(100, 250), ...range(239, 489), ...range(478, 488)];

  expect(listExampleSignals('multiTimeframeRsi', closes)).toEqual([402]);
});

test('Bollinger width was at a 120-day low yesterday, and price closes over the top band', () => {
  const narrowingSwings = range(150).map((index) => 100 + (-1) ** index * (5 - 0.03 * index));

  expect(listExampleSignals('bollingerSqueeze', [...narrowingSwings, 105, 110])).toEqual([150]);
});
