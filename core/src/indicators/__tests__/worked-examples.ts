import type { Candles } from '../../market';

import { type Bar, createCandles } from './indicator-fixtures';

interface WorkedExample {
  key: string;
  params?: number[];
  candles: Candles;
  /** Each field's values on the last bars. */
  expected: Record<string, number[]>;
}

/** Monday: open 100, high 110, low 90, close 106. Tuesday gaps up by 50%. */
const TWO_DAYS = createCandles(
  [
    [100, 104, 98, 102, 10],
    [102, 110, 101, 103, 20],
    [103, 107, 90, 106, 30],
    [159, 160, 150, 153.7, 40],
    [154, 165, 152, 164.3, 50],
    [164, 164, 148, 148.4, 60],
  ],
  3,
);

const ZIGZAG = createCandles([10, 12, 15, 11, 11, 9, 14]);

/** Bodies average 1 and ranges 2, so a wick under 0.2 is absent and prices within 0.1 are equal. */
function createAfterQuietBars(bars: Bar[]): Candles {
  return createCandles([...Array<Bar>(15).fill([100, 101.5, 99.5, 101]), ...bars]);
}

function createExample(
  key: string,
  candles: Candles,
  value: number[],
  params?: number[],
): WorkedExample {
  return { key, params, candles, expected: { value } };
}

const PRICE_AND_SESSION_EXAMPLES: WorkedExample[] = [
  createExample('open', TWO_DAYS, [159, 154, 164]),
  createExample('high', TWO_DAYS, [160, 165, 164]),
  createExample('low', TWO_DAYS, [150, 152, 148]),
  createExample('close', TWO_DAYS, [153.7, 164.3, 148.4]),
  createExample('volume', TWO_DAYS, [40, 50, 60]),
  createExample('range', TWO_DAYS, [10, 13, 16]),
  createExample('body', TWO_DAYS, [5.3, 10.3, 15.6]),
  createExample('dayOpen', TWO_DAYS, [100, 100, 100, 159, 159, 159]),
  createExample('dayHigh', TWO_DAYS, [104, 110, 110, 160, 165, 165]),
  createExample('dayLow', TWO_DAYS, [98, 98, 90, 150, 150, 148]),
  createExample('dayVolume', TWO_DAYS, [10, 30, 60, 40, 90, 150]),
  createExample('prevDayOpen', TWO_DAYS, [NaN, 100, 100, 100]),
  createExample('prevDayHigh', TWO_DAYS, [NaN, 110, 110, 110]),
  createExample('prevDayLow', TWO_DAYS, [NaN, 90, 90, 90]),
  createExample('prevDayClose', TWO_DAYS, [NaN, 106, 106, 106]),
  createExample('gap', TWO_DAYS, [NaN, 50, 50, 50]),
  createExample('dayChange', TWO_DAYS, [NaN, 45, 55, 40]),
  createExample('timeOfDay', TWO_DAYS, [915, 920, 925, 915, 920, 925]),
  createExample('weekday', TWO_DAYS, [1, 1, 1, 2, 2, 2]),
  {
    key: 'openingRange',
    params: [10],
    candles: TWO_DAYS,
    expected: { high: [NaN, 110, 110, NaN, 165, 165], low: [NaN, 98, 98, NaN, 150, 150] },
  },
  // The pivot is (110 + 90 + 106) / 3 = 102, and the range is 20.
  {
    key: 'pivot',
    candles: TWO_DAYS,
    expected: { pp: [102], r1: [114], r2: [122], r3: [134], s1: [94], s2: [82], s3: [74] },
  },
  {
    key: 'fibPivot',
    candles: TWO_DAYS,
    expected: {
      pp: [102],
      r1: [109.64],
      r2: [114.36],
      r3: [122],
      s1: [94.36],
      s2: [89.64],
      s3: [82],
    },
  },
  {
    key: 'cpr',
    candles: TWO_DAYS,
    expected: { pivot: [102], top: [104], bottom: [100], width: [3.921569] },
  },
  // 106 ± 22 / 12, 22 / 6, 22 / 4 and 22 / 2.
  {
    key: 'camarilla',
    candles: TWO_DAYS,
    expected: {
      r1: [107.833333],
      r2: [109.666667],
      r3: [111.5],
      r4: [117],
      s1: [104.166667],
      s2: [102.333333],
      s3: [100.5],
      s4: [95],
    },
  },
];

const ROLLING_EXAMPLES: WorkedExample[] = [
  createExample('highest', ZIGZAG, [NaN, NaN, 15, 15, 15, 11, 14], [3]),
  createExample('lowest', ZIGZAG, [NaN, NaN, 10, 11, 11, 9, 9], [3]),
  createExample('sum', ZIGZAG, [NaN, NaN, 37, 38, 37, 31, 34], [3]),
  createExample('barsSinceHighest', ZIGZAG, [NaN, NaN, 0, 1, 2, 1, 0], [3]),
  createExample('barsSinceLowest', ZIGZAG, [NaN, NaN, 2, 0, 0, 0, 1], [3]),
  createExample('streak', createCandles([10, 12, 15, 11, 9, 9]), [NaN, 1, 2, -1, -2, 0]),
  createExample('percentRank', ZIGZAG, [NaN, 25, 0, 75], [4]),
  // Net moves of 5, 1, 4, 2 and 3 over paths of 5, 7, 4, 2 and 7.
  createExample('efficiencyRatio', ZIGZAG, [NaN, 1, 1 / 7, 1, 1, 3 / 7], [2]),
  // Log returns of ±0.0953102, times 100 and the square root of 4.
  createExample('historicalVolatility', createCandles([100, 110, 100]), [NaN, 19.062036], [2, 4]),
  // Drawdowns of 10% and 20%: the square root of (100 + 400) / 2.
  createExample('ulcer', createCandles([100, 90, 72]), [NaN, 15.811388], [2]),
  {
    key: 'envelope',
    params: [2, 10],
    candles: ZIGZAG,
    expected: { middle: [10, 11.5], upper: [11, 12.65], lower: [9, 10.35] },
  },
  {
    key: 'fractal',
    params: [1],
    candles: ZIGZAG,
    expected: { high: [NaN, 15, 15, 15, 15], low: [NaN, 9] },
  },
  // With a period of 1, ATR is the size of each move: 2, 1, 1, 4, 1, 1 and 3.
  {
    key: 'atrStop',
    params: [1, 2],
    candles: createCandles([100, 102, 103, 102, 98, 97, 98, 101]),
    expected: {
      value: [NaN, 98, 101, 101, 106, 99, 99, 95],
      direction: [NaN, 1, 1, 1, -1, -1, -1, 1],
    },
  },
];

const NESTED_BARS = createCandles([
  [5, 9, 1, 5],
  [5, 8, 2, 5],
  [5, 8, 3, 5],
  [5, 9, 2, 5],
  [5, 10, 2, 5],
]);

const PATTERN_EXAMPLES: WorkedExample[] = [
  createExample('insideBar', NESTED_BARS, [NaN, 1, 0, 0, 0]),
  createExample('outsideBar', NESTED_BARS, [NaN, 0, 0, 1, 0]),
  createExample('narrowRange', NESTED_BARS, [NaN, NaN, 1, 0, 0], [3]),
  createExample(
    'tweezerBottom',
    createAfterQuietBars([
      [101, 101, 97, 98],
      [98, 100, 97.05, 99],
    ]),
    [0, 1],
  ),
  createExample(
    'tweezerTop',
    createAfterQuietBars([
      [101, 105, 101, 104],
      [104, 104.95, 102, 103],
    ]),
    [0, 1],
  ),
  createExample(
    'piercingLine',
    createAfterQuietBars([
      [101, 101, 96.5, 97],
      [96, 100, 96, 99.5],
    ]),
    [0, 1],
  ),
  createExample(
    'darkCloudCover',
    createAfterQuietBars([
      [101, 105.5, 101, 105],
      [106, 106, 102, 102.5],
    ]),
    [0, 1],
  ),
  createExample(
    'threeWhiteSoldiers',
    createAfterQuietBars([
      [101, 103, 101, 103],
      [102, 105, 102, 105],
      [104, 107, 104, 107],
    ]),
    [0, 0, 1],
  ),
  createExample(
    'threeBlackCrows',
    createAfterQuietBars([
      [101, 101, 99, 99],
      [100, 100, 97, 97],
      [98, 98, 95, 95],
    ]),
    [0, 0, 1],
  ),
  createExample(
    'threeInsideUp',
    createAfterQuietBars([
      [101, 101, 97, 97],
      [98, 99, 98, 98.5],
      [99, 102, 99, 102],
    ]),
    [0, 0, 1],
  ),
];

export const WORKED_EXAMPLES = [
  ...PRICE_AND_SESSION_EXAMPLES,
  ...ROLLING_EXAMPLES,
  ...PATTERN_EXAMPLES,
];
