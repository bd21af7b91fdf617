import { BREAKOUT_STRATEGIES } from './breakout';
import { CANDLESTICK_STRATEGIES } from './candlesticks';
import type { CatalogueEntry } from './catalogue-entry';
import { INTRADAY_STRATEGIES } from './intraday';
import { MOMENTUM_STRATEGIES } from './momentum';
import { REVERSAL_STRATEGIES } from './reversal';
import { TREND_STRATEGIES } from './trend';

export { buildCatalogueStrategy } from './catalogue-entry';

const STRATEGIES_BY_CATEGORY = {
  Breakout: BREAKOUT_STRATEGIES,
  Candlesticks: CANDLESTICK_STRATEGIES,
  Intraday: INTRADAY_STRATEGIES,
  Momentum: MOMENTUM_STRATEGIES,
  Reversal: REVERSAL_STRATEGIES,
  Trend: TREND_STRATEGIES,
};

/** Parameters are the customary ones for each setup. None is fitted to past prices. */
export const STARTING_CATALOGUE: readonly CatalogueEntry[] = Object.entries(
  STRATEGIES_BY_CATEGORY,
).flatMap(([category, strategies]) => strategies.map((strategy) => ({ ...strategy, category })));
