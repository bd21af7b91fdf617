import { type Exchange, isIntraday, parseInstrumentId, type Product } from '../market';

import type { StrategyRules } from './strategy';

type HoldingRules = Pick<StrategyRules, 'timeframe' | 'holdOvernight'>;

export function exitsAtWindowEnd({ timeframe, holdOvernight }: HoldingRules): boolean {
  return isIntraday(timeframe) && !holdOvernight;
}

/** Returns the product for the strategy's orders and charges on `exchange`. */
export function getProduct(rules: HoldingRules, exchange: Exchange): Product {
  if (exitsAtWindowEnd(rules)) return 'intraday';
  return exchange === 'NSE' ? 'delivery' : 'carryForward';
}

/** Such a strategy can be backtested and paper traded, but cannot go live. */
export function holdsStockShortOvernight(
  rules: HoldingRules & Pick<StrategyRules, 'side' | 'instruments'>,
): boolean {
  return (
    rules.side === 'sell' &&
    rules.instruments.some((id) => getProduct(rules, parseInstrumentId(id).exchange) === 'delivery')
  );
}
