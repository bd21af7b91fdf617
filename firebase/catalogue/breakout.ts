import type { StrategyText } from './catalogue-entry';
import { BROAD_MARKET, CYCLICALS, LARGE_CAPS } from './instrument-lists';

export const BREAKOUT_STRATEGIES: readonly StrategyText[] = [
  {
    id: 'twenty-day-high',
    name: '20-day high breakout',
    idea: 'A close above the high of the last 20 days shows that buyers are winning, and may start a move.',
    failsWhen:
      'In a sideways market, the price pokes above the range and falls back, so you keep buying near the top.',
    instruments: LARGE_CAPS,
    entry: 'close crosses above Highest(high, 20)[1]',
    stopLossPct: 4,
    targetPct: 8,
  },
  {
    id: 'yearly-high',
    name: '52-week high breakout',
    idea: 'At a one-year high, no one who bought this year is waiting to sell at break-even.',
    failsWhen:
      'Late in a rally, a new high can be the last push before a sharp fall. In a falling market it hardly trades.',
    instruments: BROAD_MARKET,
    entry: 'close > Highest(close, 250)[1]',
    exit: 'close crosses below EMA(50)',
    stopLossPct: 7,
    targetPct: 25,
    sizing: { type: 'capitalPct', value: 10 },
    maxOpenTrades: 10,
  },
  {
    id: 'bollinger-squeeze',
    name: 'Bollinger squeeze',
    idea: 'Quiet spells often end in a big move. This buys the first close above the bands after they narrow.',
    failsWhen:
      'The first move out of a squeeze is often the false one, and the real move then goes the other way.',
    instruments: CYCLICALS,
    entry:
      'BBWidth(20, 2)[1] <= 1.25 * Lowest(BBWidth(20, 2), 60)[1] and close crosses above BBands(20, 2).upper',
    exit: 'close crosses below SMA(20)',
    stopLossPct: 4,
    targetPct: 12,
  },
  {
    id: 'narrow-range-breakout',
    name: 'Narrow range (NR7) breakout',
    idea: 'The narrowest day in seven is a pause. In an uptrend, a close above its high may restart the move.',
    failsWhen:
      'A narrow day around a holiday is just thin trading. The tight stop-loss is also easily hit by an overnight gap.',
    instruments: LARGE_CAPS,
    entry: 'NarrowRange(7)[1] > 0 and close > high[1] and close > EMA(50)',
    stopLossPct: 2.5,
    targetPct: 5,
  },
  {
    id: 'volume-breakout',
    name: 'Volume breakout',
    idea: 'A two-week high on unusually heavy volume suggests that large buyers are behind the move.',
    failsWhen:
      'Results days and block deals bring a one-day spike in volume with no buying after it.',
    instruments: CYCLICALS,
    entry: 'close > Highest(high, 10)[1] and volume > 1.5 * SMA(volume, 20)',
    stopLossPct: 4,
    targetPct: 10,
  },
];
