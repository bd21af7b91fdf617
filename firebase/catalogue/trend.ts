import type { StrategyText } from './catalogue-entry';
import { CYCLICALS, LARGE_CAPS } from './instrument-lists';

export const TREND_STRATEGIES: readonly StrategyText[] = [
  {
    id: 'ema-crossover',
    name: 'EMA 20/50 crossover',
    idea: 'This buys when the fast average rises over the slow one. A few long trends must pay for many losses.',
    failsWhen:
      'In a sideways market, the averages cross back and forth, and each crossing costs a small loss.',
    instruments: LARGE_CAPS,
    entry: 'EMA(20) crosses above EMA(50)',
    exit: 'EMA(20) crosses below EMA(50)',
    stopLossPct: 6,
    targetPct: 20,
  },
  {
    id: 'supertrend-follower',
    name: 'Supertrend follower',
    idea: 'Supertrend gives a stock more room when it swings more. This holds from one flip of the line to the next.',
    failsWhen:
      'It gives back much of a gain before it flips, and a choppy market flips it at the worst moments.',
    instruments: CYCLICALS,
    entry: 'close crosses above Supertrend(10, 3)',
    exit: 'close crosses below Supertrend(10, 3)',
    stopLossPct: 8,
    targetPct: 25,
  },
  {
    id: 'adx-trend-start',
    name: 'ADX trend start',
    idea: 'ADX rising through 25 says that a trend has begun. This buys when that trend points up.',
    failsWhen: 'ADX is slow. After a short, sharp rally, it signals just as the move runs out.',
    instruments: CYCLICALS,
    entry: 'ADX(14) crosses above 25 and PlusDI(14) > MinusDI(14)',
    exit: 'PlusDI(14) crosses below MinusDI(14)',
    stopLossPct: 5,
    targetPct: 15,
  },
  {
    id: 'pullback-to-average',
    name: 'Pullback to the 20-day average',
    idea: 'Rising stocks often dip to their average and carry on. This buys the dip that holds by the close.',
    failsWhen: 'The last pullback of a trend looks like all the others, and then keeps falling.',
    instruments: LARGE_CAPS,
    entry: 'EMA(20) > EMA(50) and low crosses below EMA(20) and close > EMA(20)',
    stopLossPct: 3,
    targetPct: 7,
  },
];
