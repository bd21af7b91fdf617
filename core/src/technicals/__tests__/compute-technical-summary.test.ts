import { range } from 'es-toolkit';

import {
  computeTechnicalSummary,
  getTechnicalsWarmUpBars,
  type TechnicalSummary,
  technicalSummarySchema,
} from '..';
import { type Candles, createCandlesFromRows, DAY_MS, sliceCandles } from '../../market';

function createDays(closes: number[], { halfRange = 1, volume = 1000 } = {}): Candles {
  return createCandlesFromRows(
    closes.map((close, index) => [
      index * DAY_MS,
      close,
      close + halfRange,
      close - halfRange,
      close,
      volume,
    ]),
  );
}

function listAllVotes({ averages, oscillators }: TechnicalSummary) {
  return [...averages.votes, ...oscillators.votes];
}

function findVote(summary: TechnicalSummary, label: string) {
  return listAllVotes(summary).find((vote) => vote.label === label);
}

describe('a price that has gained 1 a day up to 1,000', () => {
  const summary = computeTechnicalSummary(createDays(range(501, 1001)), '1D');

  // On a straight line, an average or a midpoint of n bars lags by (n - 1) / 2.
  test.each([
    ['SMA (10)', 995.5, 'buy'],
    ['EMA (200)', 900.5, 'buy'],
    ['Hull MA (9)', 1000, 'neutral'],
    ['VWMA (20)', 990.5, 'buy'],
    ['Ichimoku base line (9, 26, 52)', 987.5, 'buy'],
    ['RSI (14)', 100, 'neutral'],
    ['CCI (20)', 9.5 / (0.015 * 5), 'neutral'],
    ['Williams %R (14)', -100 / 15, 'neutral'],
    ['Stochastic %K (14, 3, 3)', 1400 / 15, 'neutral'],
    ['Stochastic RSI (3, 3, 14, 14)', 50, 'neutral'],
    ['ADX (14)', 100, 'neutral'],
    ['Awesome Oscillator', 14.5, 'neutral'],
    ['Momentum (10)', 10, 'neutral'],
    ['MACD (12, 26, 9)', 7, 'neutral'],
    ['Bull and Bear Power (13)', 12, 'neutral'],
    ['Ultimate Oscillator (7, 14, 28)', 50, 'neutral'],
  ])('has %s at %d, a %s vote', (label, value, vote) => {
    expect(findVote(summary, label)).toEqual({ label, value: expect.closeTo(value, 6), vote });
  });

  test('is rated as a whole and for each group', () => {
    expect(technicalSummarySchema.parse(summary)).toMatchObject({
      score: 7 / 15,
      verdict: 'buy',
      counts: { buy: 14, neutral: 12, sell: 0 },
      averages: { verdict: 'strongBuy' },
      oscillators: { verdict: 'neutral' },
    });
  });
});

test.each([0.35, 90.2525, 1234.55, 131_072.05])(
  'a stock locked at %d gets only neutral votes',
  (price) => {
    const candles = createDays(Array<number>(1300).fill(price), { halfRange: 0 });

    expect(computeTechnicalSummary(candles, '1D').counts).toEqual({ buy: 0, neutral: 26, sell: 0 });
  },
);

test('CCI reads the close, not the typical price', () => {
  const candles = createDays(Array<number>(30).fill(100));
  candles.high[29] = 150;

  expect(findVote(computeTechnicalSummary(candles, '1D'), 'CCI (20)')?.value).toBe(0);
});

test('a vote without enough history is left out', () => {
  const { averages } = computeTechnicalSummary(createDays(range(100, 299)), '1D');

  expect(averages.omittedLabels).toEqual(['SMA (200)', 'EMA (200)']);
  expect(averages.score).toBe(12 / 13);
});

test('an index, which has no volume, has no VWMA vote', () => {
  const { averages } = computeTechnicalSummary(createDays(range(100, 400), { volume: 0 }), '1D');

  expect(averages.omittedLabels).toEqual(['VWMA (20)']);
});

test.each([0, 1, 9])('%i bars give no verdict', (barCount) => {
  expect(computeTechnicalSummary(createDays(range(100, 100 + barCount)), '1D').verdict).toBeNull();
});

test('the declared warm-up gives the same votes as a much longer history', () => {
  const candles = createDays(
    range(5000).map((index) => 500 + 100 * Math.sin(index / 90) + 9 * Math.sin(index)),
  );
  const expectedVotes = listAllVotes(computeTechnicalSummary(candles, '1D'));

  const summary = computeTechnicalSummary(
    sliceCandles(candles, -1 - getTechnicalsWarmUpBars()),
    '1D',
  );

  expect(listAllVotes(summary)).toEqual(
    expectedVotes.map((vote) => ({ ...vote, value: expect.closeTo(vote.value, 2) })),
  );
});
