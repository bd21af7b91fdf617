import { type PreparedBacktest, simulateBacktest } from '../simulation';

import { calculateNetPnl, type CostSettings } from './trade-costs';

export interface BacktestSettings extends CostSettings {
  capital: number;
}

const BUY_AND_HOLD_RULES = { side: 'buy', timeframe: '1D', holdOvernight: true } as const;

/**
 * Returns the net return of equal shares of the capital held from each instrument's first close to
 * its last. Quantities are fractional, so that the figure does not depend on a lot fitting.
 */
export function calculateBuyAndHoldReturnPct(
  { instruments }: PreparedBacktest,
  settings: BacktestSettings,
): number | null {
  const pricedInstruments = instruments.filter(({ bars }) => (bars.close.at(0) ?? 0) > 0);
  if (pricedInstruments.length === 0) return null;
  const holdings = pricedInstruments.map(({ instrumentId, bars: { time, close } }) => {
    const lastIndex = time.length - 1;
    const quantity = settings.capital / pricedInstruments.length / close[0];
    return {
      instrumentId,
      quantity,
      lotSize: 1,
      entryTime: time[0],
      entryPrice: close[0],
      exitTime: time[lastIndex],
      exitPrice: close[lastIndex],
      pnl: (close[lastIndex] - close[0]) * quantity,
    };
  });
  return (calculateNetPnl(holdings, BUY_AND_HOLD_RULES, settings) / settings.capital) * 100;
}

/** A 1D signal comes after the market's close, so the next open is the earliest possible fill. */
export function calculateNextOpenReturnPct(
  prepared: PreparedBacktest,
  settings: BacktestSettings,
): number | null {
  if (prepared.rules.timeframe !== '1D') return null;
  const { capital } = settings;
  const { trades } = simulateBacktest(prepared, {
    capital,
    entersAtNextOpen: true,
    exitsAtNextOpen: true,
  });
  return (calculateNetPnl(trades, prepared.rules, settings) / capital) * 100;
}
