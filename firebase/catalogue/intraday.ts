import type { StrategyText } from './catalogue-entry';
import { MOST_TRADED } from './instrument-lists';

export const INTRADAY_STRATEGIES: readonly StrategyText[] = [
  {
    id: 'opening-range-breakout',
    name: 'Opening range breakout',
    idea: 'The first 15 minutes set the day’s range. A morning break above it often sets the day’s direction.',
    failsWhen:
      'On range-bound days, and before big announcements, the break reverses within the hour.',
    instruments: MOST_TRADED,
    timeframe: '5m',
    entry: 'close crosses above OpeningRange(15).high and close > VWAP and TimeOfDay < 11:30',
    stopLossPct: 0.6,
    targetPct: 1.2,
    maxEntriesPerDay: 1,
  },
  {
    id: 'opening-range-breakdown',
    name: 'Opening range breakdown',
    idea: 'A stock that is down on the day and loses its opening low has few buyers left. This sells it short.',
    failsWhen:
      'In a strong market, early dips are bought fast, and short sellers rushing out drive the price up.',
    instruments: MOST_TRADED,
    side: 'sell',
    timeframe: '5m',
    entry:
      'close crosses below OpeningRange(15).low and close < PrevDayClose and TimeOfDay < 11:30',
    stopLossPct: 0.6,
    targetPct: 1.2,
    maxEntriesPerDay: 1,
  },
  {
    id: 'vwap-reclaim',
    name: 'VWAP reclaim',
    idea: 'When the price climbs back over the day’s average on high volume, buyers are in control again.',
    failsWhen:
      'On a flat day, the price crosses VWAP again and again, and the moves are too small to cover charges.',
    instruments: MOST_TRADED,
    timeframe: '5m',
    entry: 'close crosses above VWAP and volume > 1.5 * SMA(volume, 20)',
    stopLossPct: 0.5,
    targetPct: 1,
    windowStart: '09:45',
    maxEntriesPerDay: 2,
  },
  {
    id: 'pivot-support-breakdown',
    name: 'Pivot support breakdown',
    idea: 'Many traders buy at the first pivot support. When it gives way, their stop-losses add to the fall.',
    failsWhen:
      'On quiet days, the first support marks the low of the day, so the short is sold at the worst price.',
    instruments: MOST_TRADED,
    side: 'sell',
    timeframe: '15m',
    entry: 'close crosses below Pivot.s1 and close < VWAP',
    stopLossPct: 0.7,
    targetPct: 1.4,
    maxEntriesPerDay: 1,
  },
  {
    id: 'two-chart-supertrend',
    name: 'Supertrend on two charts',
    idea: 'This buys a 5-minute upturn only when the 15-minute trend agrees, and trails the stop-loss behind it.',
    failsWhen:
      'Both charts lag, so in a short-lived rally they agree only near its end. Midday drift also trips the trailing stop.',
    instruments: MOST_TRADED,
    timeframe: '5m',
    entry: 'close crosses above Supertrend(10, 3) and close on 15m > Supertrend(10, 3) on 15m',
    stopLossPct: 0.8,
    targetPct: 2,
    trailingSlPct: 0.6,
    maxEntriesPerDay: 2,
  },
];
