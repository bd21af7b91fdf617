import type { StrategyText } from './catalogue-entry';
import { CYCLICALS, LARGE_CAPS } from './instrument-lists';

export const MOMENTUM_STRATEGIES: readonly StrategyText[] = [
  {
    id: 'macd-crossover',
    name: 'MACD crossover',
    idea: 'When MACD rises through its signal line in a long uptrend, a pause may be ending.',
    failsWhen:
      'MACD lags the price. In a narrow range, it buys after the rise and sells after the fall.',
    instruments: LARGE_CAPS,
    entry: 'MACD(12, 26, 9) crosses above MACD(12, 26, 9).signal and close > SMA(200)',
    exit: 'MACD(12, 26, 9) crosses below MACD(12, 26, 9).signal',
    stopLossPct: 4,
    targetPct: 10,
  },
  {
    id: 'daily-weekly-rsi',
    name: 'Daily and weekly RSI strength',
    idea: 'Strong stocks tend to stay strong. This buys a burst in daily RSI when the weekly chart agrees.',
    failsWhen:
      'In a range, an RSI of 60 marks the top of the swing. The weekly RSI also stays high for a while after a peak.',
    instruments: CYCLICALS,
    entry: 'RSI(14) crosses above 60 and RSI(14) on 1W > 50',
    exit: 'RSI(14) crosses below 45',
    stopLossPct: 5,
    targetPct: 15,
  },
  {
    id: 'stronger-than-nifty',
    name: 'Stronger than the Nifty',
    idea: 'Stocks that have beaten the Nifty for three months often keep leading. This buys as one turns up again.',
    failsWhen:
      'When money moves from one sector to another, yesterday’s leaders fall first and fall together.',
    instruments: CYCLICALS,
    entry: 'ROC(60) > ROC(60) of "NIFTY 50" + 5 and close crosses above EMA(20)',
    stopLossPct: 5,
    targetPct: 12,
  },
  {
    id: 'money-flow-surge',
    name: 'Money flow surge',
    idea: 'A rise is more likely to last when volume backs it. This buys as money flows in above the 50-day average.',
    failsWhen:
      'A single heavy day, such as an index reshuffle, lifts money flow for two weeks without any real demand.',
    instruments: LARGE_CAPS,
    entry: 'MFI(14) crosses above 60 and close > EMA(50)',
    stopLossPct: 4,
    targetPct: 8,
  },
];
