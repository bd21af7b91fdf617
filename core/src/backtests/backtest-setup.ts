import { z } from 'zod';

import { type ExchangeDate, isIntraday, type Timeframe } from '../market';
import { DEFAULT_SLIPPAGE_PCT } from '../metrics';
import { DEFAULT_CAPITAL } from '../simulation';
import type { StrategyRules } from '../strategies';

import { type DateRange, getPresetRange, getRangeOptions, subtractPreset } from './backtest-range';
import { estimateBarCount } from './estimate-bar-count';

const MAX_BACKTEST_BARS = 6_000_000;
/** No supported broker has older candles. */
const EARLIEST_DATE = '1990-01-01';

export const backtestSetupSchema = z.object({
  from: z.iso.date('Choose a start date'),
  /** Inclusive. */
  to: z.iso.date('Choose an end date'),
  /** In rupees. */
  capital: z
    .number('Enter the capital in rupees')
    .min(1, 'Capital must be at least ₹1')
    .max(1e10, 'Capital can be at most ₹1,000 crore'),
  /** On each side of a trade. */
  slippagePct: z
    .number('Enter the slippage')
    .min(0, 'Slippage cannot be negative')
    .max(5, 'Slippage can be at most 5%'),
});
export type BacktestSetup = z.infer<typeof backtestSetupSchema>;

export function getDefaultSetup(timeframe: Timeframe, today: ExchangeDate): BacktestSetup {
  return {
    ...getPresetRange(getRangeOptions(timeframe).defaultPreset, today),
    capital: DEFAULT_CAPITAL,
    slippagePct: DEFAULT_SLIPPAGE_PCT,
  };
}

export interface RangeProblem {
  field: keyof DateRange;
  message: string;
}

/** Returns the first limit that `range` breaks, or null. */
export function findRangeProblem(
  rules: StrategyRules,
  range: DateRange,
  today: ExchangeDate,
): RangeProblem | null {
  const { from, to } = range;
  if (to > today) return { field: 'to', message: 'The end date cannot be after today.' };
  if (from > to) return { field: 'from', message: 'The start date cannot be after the end date.' };
  if (from < subtractPreset(to, getRangeOptions(rules.timeframe).longestPreset)) {
    const message = isIntraday(rules.timeframe)
      ? 'An intraday backtest covers up to 1 year. Start later, or use the 1D time frame.'
      : 'A backtest covers up to 20 years. Choose a later start date.';
    return { field: 'from', message };
  }
  if (from < EARLIEST_DATE) return { field: 'from', message: 'There are no prices before 1990.' };
  if (estimateBarCount(rules, range) > MAX_BACKTEST_BARS) {
    const message =
      'This needs more than 60 lakh bars. Choose a shorter range or fewer instruments.';
    return { field: 'from', message };
  }
  return null;
}
