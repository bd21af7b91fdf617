import { COLLECTIONS } from '@candlewright/core/storage';
import {
  getBasicModeDefaults,
  type Strategy,
  type StrategyDraft,
  strategySchema,
} from '@candlewright/core/strategies';
import type { ServerContext } from '@candlewright/functions/platform';

/** Stores a strategy for `ownerId`: RSI(14) < 30 on three stocks, unless `overrides` differ. */
export async function storeStrategy(
  { db, clock }: ServerContext,
  ownerId: string,
  overrides: Partial<StrategyDraft> = {},
): Promise<Strategy> {
  const reference = db.collection(COLLECTIONS.strategies).doc();
  const instruments = overrides.instruments ?? ['NSE:RELIANCE', 'NSE:INFY', 'NSE:TCS'];
  const strategy = strategySchema.parse({
    id: reference.id,
    formatVersion: 1,
    ownerId,
    isCatalogue: false,
    updatedAt: clock.now(),
    revision: 1,
    name: 'Oversold bounce',
    mode: 'basic',
    side: 'buy',
    entry: {
      op: 'and',
      items: [{ left: { key: 'rsi', params: [14] }, comparator: 'lt', right: 30 }],
    },
    stopLossPct: 2,
    targetPct: 4,
    instruments,
    ...getBasicModeDefaults(instruments),
    ...overrides,
  });
  await reference.set(strategy);
  return strategy;
}
