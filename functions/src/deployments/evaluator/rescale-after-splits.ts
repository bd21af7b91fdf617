import {
  findLowerBound,
  getDayNumber,
  type InstrumentId,
  parseInstrumentId,
} from '@candlewright/core/market';
import {
  type OpenTrade,
  rescaleOpenTrade,
  type SimulationMarket,
  type SimulationState,
} from '@candlewright/core/simulation';
import type { StrategyRules } from '@candlewright/core/strategies';
import { mapValues } from 'es-toolkit';

/** A smaller change of a past close is the broker's correction of that bar. */
const MIN_SPLIT_CHANGE = 0.02;

/** Returns the close that the broker now gives for the step in which `trade` was last priced. */
function findRestatedPrice(
  instrumentId: InstrumentId,
  trade: OpenTrade,
  rules: StrategyRules,
  market: SimulationMarket,
): number | null {
  for (const timeframe of ['1m', rules.timeframe] as const) {
    const candles = market.getCandles(instrumentId, timeframe);
    if (!candles) continue;
    const index = findLowerBound(candles.time, trade.lastPriceTime);
    if (candles.time[index] === trade.lastPriceTime) return candles.close[index];
  }
  return null;
}

/**
 * Brings stock trades held overnight to the scale of today's candles. The trade's own last price is
 * the reference, not the candle cache's record of splits, because that record is per broker and a
 * deployment changes feed whenever its user's session expires.
 */
export function rescaleAfterSplits(
  state: SimulationState,
  rules: StrategyRules,
  market: SimulationMarket,
): SimulationState {
  const instruments = mapValues(state.instruments, (instrument, instrumentId) => {
    const trade = instrument.openTrade;
    if (!trade || getDayNumber(trade.lastPriceTime) === getDayNumber(market.asOf))
      return instrument;
    if (parseInstrumentId(instrumentId).exchange !== 'NSE') return instrument;
    const restatedPrice = findRestatedPrice(instrumentId, trade, rules, market);
    const priceRatio = restatedPrice ? restatedPrice / trade.lastPrice : 1;
    if (Math.abs(priceRatio - 1) <= MIN_SPLIT_CHANGE) return instrument;
    return { ...instrument, openTrade: rescaleOpenTrade(trade, rules, priceRatio) };
  });
  return { ...state, instruments };
}
