import type { DateRange } from '@candlewright/core/backtests';
import { formatDate, formatDateTime, formatPercent, formatRupees } from '@candlewright/core/format';
import { isIntraday, parseExchangeDate, type Timeframe } from '@candlewright/core/market';

export function formatReturn(returnPct: number | null): string {
  return formatPercent(returnPct, { signed: true });
}

export function formatWholePnl(pnl: number | null): string {
  return formatRupees(pnl, { decimals: 0, signed: true });
}

export function formatWholeRupees(amount: number | null): string {
  return formatRupees(amount, { decimals: 0 });
}

/** Rounds up, so that typing the amount shown is enough. */
export function formatRequiredCapital(capital: number): string {
  return formatWholeRupees(Math.ceil(capital));
}

export function formatDateRange({ from, to }: DateRange): string {
  return `${formatDate(parseExchangeDate(from))} – ${formatDate(parseExchangeDate(to))}`;
}

export function formatTradeTime(time: number, timeframe: Timeframe): string {
  return isIntraday(timeframe) ? formatDateTime(time) : formatDate(time);
}
