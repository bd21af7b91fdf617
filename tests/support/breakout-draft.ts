import type { StrategyDraft } from '@candlewright/core/strategies';

/** Buys 10 shares when a 1m bar closes above ₹99.50, with a 2% stop and a 20% target. */
export function createBreakoutDraft(instrumentId: string): Partial<StrategyDraft> {
  return {
    name: 'Breakout',
    mode: 'advanced',
    timeframe: '1m',
    instruments: [instrumentId],
    entry: {
      op: 'and',
      items: [{ left: { key: 'close', params: [] }, comparator: 'gt', right: 99.5 }],
    },
    sizing: { type: 'fixedQty', value: 10 },
    stopLossPct: 2,
    targetPct: 20,
    holdOvernight: false,
  };
}
