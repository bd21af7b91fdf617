/** The twelve examples of docs/conditions.md, each with a time frame that it suits. */
export const EXAMPLE_STRATEGIES = {
  openingRangeBreakout: {
    timeframe: '5m',
    text: 'close crosses above OpeningRange(15).high and DayOpen < PrevDayClose',
  },
  gapUp: { timeframe: '5m', text: 'DayOpen >= PrevDayClose * 1.015' },
  openEqualsLow: { timeframe: '5m', text: 'DayOpen = DayLow' },
  narrowRangeBreakout: {
    timeframe: '5m',
    text: 'Range on 1D = Lowest(Range, 7) on 1D and close crosses above PrevDayHigh',
  },
  pivotBreakout: { timeframe: '5m', text: 'close crosses above Pivot.r1' },
  nearYearlyHigh: { timeframe: '1D', text: 'close >= 0.85 * Highest(high, 250)' },
  volumeSurge: { timeframe: '1D', text: 'volume > 2 * SMA(volume, 20) and close > PrevDayClose' },
  indexFilter: {
    timeframe: '5m',
    text: 'close > Supertrend(10, 3) and close of "NIFTY BANK" > EMA(20) of "NIFTY BANK"',
  },
  supertrendAlignment: {
    timeframe: '5m',
    text: 'Supertrend(10, 3).direction crosses above 0 and Supertrend(10, 3).direction on 15m > 0',
  },
  smoothedRsi: {
    timeframe: '1D',
    text: 'min(RSI(9), EMA(RSI(9), 3)) > max(50, WMA(RSI(9), 21))',
  },
  multiTimeframeRsi: {
    timeframe: '1D',
    text: 'RSI(14) on 1M > 60 and RSI(14) on 1W > 60 and RSI(14) crosses above 60',
  },
  bollingerSqueeze: {
    timeframe: '1D',
    text: 'BBWidth(20, 2)[1] = Lowest(BBWidth(20, 2), 120)[1] and close > BBands(20, 2).upper',
  },
} as const;
