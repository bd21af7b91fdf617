import { calculateCharges, type Charges, type ChargeTerms } from '../charges';
import { type BrokerId, getDayNumber, type InstrumentId, parseInstrumentId } from '../market';
import { calculateTradeValue, type ClosedTrade } from '../simulation';
import { getProduct, type StrategyRules } from '../strategies';

export const DEFAULT_SLIPPAGE_PCT = 0.02;

export interface CostSettings {
  /** Whose tariff applies. */
  brokerId: BrokerId;
  /** Percentage of the traded value lost on each side. */
  slippagePct: number;
}

export interface TradeCosts {
  charges: Charges;
  slippage: number;
  netPnl: number;
}

type CostRules = Pick<StrategyRules, 'side' | 'timeframe' | 'holdOvernight'>;

type RoundTrip = Pick<
  ClosedTrade,
  | 'instrumentId'
  | 'quantity'
  | 'lotSize'
  | 'entryTime'
  | 'entryPrice'
  | 'exitTime'
  | 'exitPrice'
  | 'pnl'
>;

/**
 * Returns a function that prices trades. Call it in time order, because the depository fee is
 * charged only on a stock's first sale of a day.
 */
export function createCostCalculator(
  rules: CostRules,
  { brokerId, slippagePct }: CostSettings,
): (trade: RoundTrip) => TradeCosts {
  const isBuy = rules.side === 'buy';
  const statesByInstrument = new Map<InstrumentId, { terms: ChargeTerms; lastSaleDay: number }>();

  return (trade) => {
    let state = statesByInstrument.get(trade.instrumentId);
    if (!state) {
      const { exchange } = parseInstrumentId(trade.instrumentId);
      state = {
        terms: { brokerId, exchange, product: getProduct(rules, exchange) },
        lastSaleDay: -1,
      };
      statesByInstrument.set(trade.instrumentId, state);
    }
    const entryValue = calculateTradeValue(trade, trade.entryPrice);
    const exitValue = Math.abs(calculateTradeValue(trade, trade.exitPrice));
    const saleDay = getDayNumber(isBuy ? trade.exitTime : trade.entryTime);
    const charges = calculateCharges(state.terms, {
      buyValue: isBuy ? entryValue : exitValue,
      sellValue: isBuy ? exitValue : entryValue,
      isDepositoryFeePaid: saleDay === state.lastSaleDay,
    });
    state.lastSaleDay = saleDay;
    const slippage = ((entryValue + exitValue) * slippagePct) / 100;
    return { charges, slippage, netPnl: trade.pnl - charges.total - slippage };
  };
}

/** Returns the rupee P&L of `trades`, which must be in time order, after charges and slippage. */
export function calculateNetPnl(
  trades: readonly RoundTrip[],
  rules: CostRules,
  settings: CostSettings,
): number {
  const calculateCosts = createCostCalculator(rules, settings);
  return trades.reduce((total, trade) => total + calculateCosts(trade).netPnl, 0);
}
