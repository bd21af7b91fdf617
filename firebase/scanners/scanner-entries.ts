import type { Timeframe } from '@candlewright/core/market';
import type { Universe } from '@candlewright/core/scanners';

/** A ready-made scanner with its conditions as text. Publishing matches on `id`: never change it. */
export interface ScannerEntry {
  id: string;
  name: string;
  description?: string;
  universe: Universe;
  timeframe: Timeframe;
  conditions: string;
}

// An intraday scan costs one broker request a stock, so those use the smallest index.
const NIFTY_50: Universe = { kind: 'basket', value: 'nifty-50' };
const NIFTY_100: Universe = { kind: 'basket', value: 'nifty-100' };
const NIFTY_200: Universe = { kind: 'basket', value: 'nifty-200' };
const NIFTY_500: Universe = { kind: 'basket', value: 'nifty-500' };

export const STARTING_SCANNERS: readonly ScannerEntry[] = [
  {
    id: 'yearly-high',
    name: '52-week high',
    description: 'Trading above every price of the last 250 sessions.',
    universe: NIFTY_500,
    timeframe: '1D',
    conditions: 'close > Highest(high, 250)[1]',
  },
  {
    id: 'yearly-low',
    name: '52-week low',
    description: 'Trading below every price of the last 250 sessions.',
    universe: NIFTY_500,
    timeframe: '1D',
    conditions: 'close < Lowest(low, 250)[1]',
  },
  {
    id: 'rsi-oversold',
    name: 'Oversold on RSI',
    description: 'Large companies after a sharp fall. An oversold stock can keep falling.',
    universe: NIFTY_100,
    timeframe: '1D',
    conditions: 'RSI(14) < 30',
  },
  {
    id: 'rsi-overbought',
    name: 'Overbought on RSI',
    description:
      'Large companies after a sharp rise. A strong trend can stay overbought for weeks.',
    universe: NIFTY_100,
    timeframe: '1D',
    conditions: 'RSI(14) > 70',
  },
  {
    id: 'volume-surge',
    name: 'Rising on double volume',
    description:
      'Up on the day, with twice the usual volume. Volume builds through the session, so most matches come late.',
    universe: NIFTY_200,
    timeframe: '1D',
    conditions: 'volume > 2 * SMA(volume, 20)[1] and DayChange > 0%',
  },
  {
    id: 'golden-cross',
    name: 'Golden cross',
    description:
      'The 50-day average has just moved above the 200-day average. Many days have none.',
    universe: NIFTY_500,
    timeframe: '1D',
    conditions: 'SMA(50) crosses above SMA(200)',
  },
  {
    id: 'macd-turning-up',
    name: 'MACD turning up',
    description: 'Momentum is turning up in a stock that is above its 200-day average.',
    universe: NIFTY_200,
    timeframe: '1D',
    conditions: 'MACD(12, 26, 9) crosses above MACD(12, 26, 9).signal and close > SMA(200)',
  },
  {
    id: 'gap-up-holding',
    name: 'Gap up and holding',
    description: 'Opened at least 1% up, and is still above its opening price.',
    universe: NIFTY_200,
    timeframe: '1D',
    conditions: 'Gap >= 1% and close > open',
  },
  {
    id: 'gap-down-falling',
    name: 'Gap down and falling',
    description: 'Opened at least 1% down, and is now below its opening price.',
    universe: NIFTY_200,
    timeframe: '1D',
    conditions: 'Gap <= -1% and close < open',
  },
  {
    id: 'bollinger-squeeze',
    name: 'Bollinger squeeze',
    description:
      'The bands are at their narrowest in six months. It says nothing about the direction of the next move.',
    universe: NIFTY_200,
    timeframe: '1D',
    conditions: 'BBWidth(20, 2) = Lowest(BBWidth(20, 2), 120)',
  },
  {
    id: 'beating-nifty',
    name: 'Beating the Nifty',
    description: 'More than 10 percentage points ahead of the Nifty 50 over the last 60 sessions.',
    universe: NIFTY_100,
    timeframe: '1D',
    conditions: 'ROC(60) - ROC(60) of "NSE:NIFTY 50" > 10',
  },
  {
    id: 'financials-uptrend',
    name: 'Financials in an uptrend',
    description:
      'Banks, lenders and insurers with the price above the 20-day average, and that above the 50-day.',
    universe: { kind: 'sector', value: 'financial-services' },
    timeframe: '1D',
    conditions: 'close > EMA(20) and EMA(20) > EMA(50)',
  },
  {
    id: 'technology-pullback',
    name: 'IT stocks on a pullback',
    description: 'A short, sharp dip in an IT stock that is still above its 200-day average.',
    universe: { kind: 'sector', value: 'information-technology' },
    timeframe: '1D',
    conditions: 'RSI(2) < 10 and close > SMA(200)',
  },
  {
    id: 'above-opening-range',
    name: 'Above the opening range',
    description:
      'Above both the high of the first 15 minutes and VWAP. It can be checked from 09:30.',
    universe: NIFTY_50,
    timeframe: '5m',
    conditions: 'close > OpeningRange(15).high and close > VWAP',
  },
  {
    id: 'vwap-reclaim',
    name: 'Back above VWAP',
    description: 'The last 15-minute bar closed back above the average price paid today.',
    universe: NIFTY_50,
    timeframe: '15m',
    conditions: 'close crosses above VWAP',
  },
  {
    id: 'supertrend-turning-down',
    name: 'Supertrend turning down',
    description: 'The hourly Supertrend has just turned from up to down.',
    universe: NIFTY_50,
    timeframe: '1h',
    conditions: 'Supertrend(10, 3).direction crosses below 0',
  },
];
