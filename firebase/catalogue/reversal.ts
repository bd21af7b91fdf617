import type { StrategyText } from './catalogue-entry';
import { DEFENSIVES, LARGE_CAPS } from './instrument-lists';

export const REVERSAL_STRATEGIES: readonly StrategyText[] = [
  {
    id: 'rsi-oversold-bounce',
    name: 'RSI oversold bounce',
    idea: 'Large companies often bounce after heavy selling. This waits for RSI to climb back over 30.',
    failsWhen:
      'When the business itself is in trouble, a stock can stay oversold for months, and each bounce fades.',
    instruments: LARGE_CAPS,
    entry: 'RSI(14) crosses above 30',
    stopLossPct: 4,
    targetPct: 6,
  },
  {
    id: 'bollinger-band-bounce',
    name: 'Bollinger Band bounce',
    idea: 'A steady stock rarely stays under its lower band. This buys its return and sells at the average.',
    failsWhen:
      'In a real downtrend, the price slides along the lower band while the average falls to meet it.',
    instruments: DEFENSIVES,
    entry: 'close crosses above BBands(20, 2).lower',
    exit: 'close > SMA(20)',
    stopLossPct: 4,
    targetPct: 8,
  },
  {
    id: 'two-day-rsi-pullback',
    name: 'Two-day RSI pullback',
    idea: 'A sharp, short drop in a long uptrend tends to snap back. This buys it and leaves within days.',
    failsWhen:
      'Gains are small, so one drop that turns into a crash can undo many wins. Charges take a large share too.',
    instruments: LARGE_CAPS,
    entry: 'RSI(2) < 10 and close > SMA(200)',
    exit: 'close > SMA(5)',
    stopLossPct: 6,
    targetPct: 6,
  },
  {
    id: 'stochastic-range-turn',
    name: 'Stochastic turn in a range',
    idea: 'With no strong trend, prices swing between the same levels. This buys the upturn near the bottom.',
    failsWhen:
      'Every range ends. ADX is slow to notice a new downtrend, so the last signal buys into the breakdown.',
    instruments: DEFENSIVES,
    entry: 'Stoch(14, 3, 3).k crosses above 20 and ADX(14) < 25',
    stopLossPct: 3,
    targetPct: 4,
  },
];
