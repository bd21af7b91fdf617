import { AVERAGE_RULES } from '../average-rules';
import { OSCILLATOR_RULES } from '../oscillator-rules';
import { type Vote } from '../technical-summary';

type VoteCase = [expectedVote: Vote, values: Record<string, number>];

const AVERAGE_LABELS = [
  ...[10, 20, 30, 50, 100, 200].flatMap((period) => [`SMA (${period})`, `EMA (${period})`]),
  'Hull MA (9)',
  'VWMA (20)',
];

const AVERAGE_CASES: VoteCase[] = [
  ['buy', { close: 100.05, value: 100 }],
  ['sell', { close: 99.95, value: 100 }],
  ['neutral', { close: 100, value: 100 + 1e-13 }],
];

const CASES_BY_LABEL: Record<string, VoteCase[]> = {
  ...Object.fromEntries(AVERAGE_LABELS.map((label) => [label, AVERAGE_CASES])),
  'Ichimoku base line (9, 26, 52)': [
    ['buy', { close: 5, conversion: 4, value: 3, spanA: 2, spanB: 1 }],
    ['sell', { close: 1, conversion: 2, value: 3, spanA: 4, spanB: 5 }],
    ['neutral', { close: 5, conversion: 4, value: 3, spanA: 1, spanB: 2 }],
    ['neutral', { close: 2, conversion: 1, value: 3, spanA: 4, spanB: 5 }],
  ],
  'RSI (14)': [
    ['buy', { previous: 25, value: 29 }],
    ['sell', { previous: 75, value: 71 }],
    ['neutral', { previous: 25, value: 30 }],
    ['neutral', { previous: 29, value: 25 }],
    ['neutral', { previous: 75, value: 70 }],
    ['neutral', { previous: 71, value: 75 }],
  ],
  'CCI (20)': [
    ['buy', { previous: -150, value: -101 }],
    ['sell', { previous: 150, value: 101 }],
    ['neutral', { previous: -150, value: -100 }],
    ['neutral', { previous: 150, value: 100 }],
  ],
  'Williams %R (14)': [
    ['buy', { previous: -90, value: -81 }],
    ['sell', { previous: -10, value: -19 }],
    ['neutral', { previous: -90, value: -80 }],
    ['neutral', { previous: -10, value: -20 }],
  ],
  'Stochastic %K (14, 3, 3)': [
    ['buy', { value: 19, d: 15 }],
    ['sell', { value: 81, d: 85 }],
    ['neutral', { value: 20, d: 15 }],
    ['neutral', { value: 15, d: 19 }],
    ['neutral', { value: 80, d: 85 }],
    ['neutral', { value: 85, d: 81 }],
  ],
  'Stochastic RSI (3, 3, 14, 14)': [
    ['buy', { value: 19, d: 15, close: 99, trendEma: 100 }],
    ['sell', { value: 81, d: 85, close: 101, trendEma: 100 }],
    ['neutral', { value: 19, d: 15, close: 101, trendEma: 100 }],
    ['neutral', { value: 81, d: 85, close: 99, trendEma: 100 }],
    ['neutral', { value: 50, d: 45, close: 99, trendEma: 100 }],
  ],
  'ADX (14)': [
    ['buy', { previous: 20, value: 21, plusDi: 30, minusDi: 10 }],
    ['sell', { previous: 20, value: 21, plusDi: 10, minusDi: 30 }],
    ['neutral', { previous: 19, value: 20, plusDi: 30, minusDi: 10 }],
    ['neutral', { previous: 40, value: 39, plusDi: 10, minusDi: 30 }],
  ],
  'Awesome Oscillator': [
    ['buy', { twoBarsAgo: -1, previous: 0, value: 1 }],
    ['buy', { twoBarsAgo: 3, previous: 1, value: 2 }],
    ['sell', { twoBarsAgo: 1, previous: 0, value: -1 }],
    ['sell', { twoBarsAgo: -3, previous: -1, value: -2 }],
    ['neutral', { twoBarsAgo: 1, previous: 2, value: 3 }],
    ['neutral', { twoBarsAgo: -1, previous: -3, value: -2 }],
    ['neutral', { twoBarsAgo: 1, previous: 3, value: 2 }],
  ],
  'Momentum (10)': [
    ['buy', { previous: -5, value: -4 }],
    ['sell', { previous: 5, value: 4 }],
    ['neutral', { previous: 5, value: 5 }],
  ],
  'MACD (12, 26, 9)': [
    ['buy', { value: -1, signal: -2 }],
    ['sell', { value: 1, signal: 2 }],
    ['neutral', { value: 1e-14, signal: 0 }],
  ],
  'Bull and Bear Power (13)': [
    ['buy', { close: 101, trendEma: 100, previousBear: -2, bear: -1, previousBull: 2, bull: 1 }],
    ['sell', { close: 99, trendEma: 100, previousBear: -2, bear: -1, previousBull: 2, bull: 1 }],
    [
      'neutral',
      { close: 101, trendEma: 100, previousBear: -1, bear: -2, previousBull: 2, bull: 1 },
    ],
    ['neutral', { close: 101, trendEma: 100, previousBear: -1, bear: 1, previousBull: 2, bull: 3 }],
    ['neutral', { close: 99, trendEma: 100, previousBear: -2, bear: -1, previousBull: 1, bull: 2 }],
    [
      'neutral',
      { close: 99, trendEma: 100, previousBear: -2, bear: -3, previousBull: 1, bull: -1 },
    ],
  ],
  'Ultimate Oscillator (7, 14, 28)': [
    ['buy', { value: 71 }],
    ['sell', { value: 29 }],
    ['neutral', { value: 70 }],
    ['neutral', { value: 30 }],
  ],
};

describe.each([...AVERAGE_RULES, ...OSCILLATOR_RULES])('$label', ({ label, castVote }) => {
  test.each(CASES_BY_LABEL[label])('votes %s on %j', (expectedVote, values) => {
    expect(castVote(values)).toBe(expectedVote);
  });
});
