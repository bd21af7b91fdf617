import type { StrategyText } from './catalogue-entry';
import { CYCLICALS, LARGE_CAPS } from './instrument-lists';

export const CANDLESTICK_STRATEGIES: readonly StrategyText[] = [
  {
    id: 'bullish-engulfing',
    name: 'Bullish engulfing after a dip',
    idea: 'After a dip, a green candle that swallows the red one before it shows buyers taking over.',
    failsWhen:
      'In a steady downtrend, one strong day is often just short sellers covering, and the fall resumes.',
    instruments: LARGE_CAPS,
    entry: 'BullishEngulfing > 0 and close[1] < EMA(20)[1]',
    stopLossPct: 3,
    targetPct: 6,
  },
  {
    id: 'hammer-after-fall',
    name: 'Hammer after a fall',
    idea: 'A long lower wick means that sellers pushed the price down and buyers took it all back by the close.',
    failsWhen:
      'It buys without waiting for the next day to confirm. When bad news drives the fall, the wick’s low soon breaks.',
    instruments: CYCLICALS,
    entry: 'Hammer > 0 and close < EMA(20)',
    stopLossPct: 3,
    targetPct: 6,
  },
  {
    id: 'inside-bar-breakout',
    name: 'Inside bar in an uptrend',
    idea: 'A day inside the one before is a rest. This buys when the price then clears the high of both days.',
    failsWhen:
      'In a choppy market, inside bars are common and break one way only to reverse the next day.',
    instruments: LARGE_CAPS,
    entry: 'InsideBar[1] > 0 and close > high[2] and close > EMA(50)',
    stopLossPct: 3,
    targetPct: 6,
  },
  {
    id: 'heikin-ashi-turn',
    name: 'Heikin-Ashi colour change',
    idea: 'Averaged candles hide the daily noise. In an uptrend, this holds from the first green one to the first red.',
    failsWhen:
      'Without a trend, the colour flips every few days, and charges on the many short trades add up.',
    instruments: CYCLICALS,
    entry: 'HeikinAshi.close crosses above HeikinAshi.open and close > EMA(50)',
    exit: 'HeikinAshi.close crosses below HeikinAshi.open',
    stopLossPct: 4,
    targetPct: 12,
  },
];
