import { reviewRowText } from '..';

import { EXAMPLE_STRATEGIES } from './example-strategies';

test.each([
  ['volume > 20 sma', 'volume > SMA(volume, 20)'],
  ['volume > 2 * sma(20)', 'volume > 2 * SMA(volume, 20)'],
  ['ema(9) crosses below rsi', 'EMA(RSI(14), 9) crosses below RSI(14)'],
  ['close >= max(250, high) * 0.85', 'close >= Highest(high, 250) * 0.85'],
  ['low = min(low, 20)', 'low = Lowest(low, 20)'],
  ['close / close[1] > 2%', 'close / close[1] - 1 > 0.02'],
])('%s is offered the correction %s', (text, expected) => {
  expect(reviewRowText(text).fixedText).toBe(expected);
});

test.each(['supertrend > 0', 'williams %r < 20'])('%s is reported as always true', (text) => {
  expect(reviewRowText(text).warning).toContain('always true');
});

test.each([
  'close > 0',
  'atr > 2% of sma(20)',
  'close > max(open, 1500)',
  'close / close[1] > 1.02',
  'close / close of "NIFTY 50" > 0.05',
  'ema(rsi, 3) > 50',
  ...Object.values(EXAMPLE_STRATEGIES).map(({ text }) => text),
])('%s gets no warning', (text) => {
  expect(reviewRowText(text)).toEqual({ item: expect.anything() });
});

test("an impossible condition is found although it restates the strategy's time frame", () => {
  const review = reviewRowText('close > Highest(high, 20) on 1D', { timeframe: '1D' });

  expect(review.fixedText).toBe('close > Highest(high, 20)[1]');
});
