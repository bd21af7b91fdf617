import type { BrokerId, Instrument, InstrumentType } from '../market';

const RESTRICTIONS: Record<BrokerId, Partial<Record<InstrumentType, string>>> = {
  kite: {},
  upstox: {
    currencyFuture:
      'Currency futures can’t be ordered through Upstox here. Upstox hasn’t confirmed whether it counts lots or units, and a wrong guess would make your order 1,000 times too large. Use the Upstox app.',
    commodityFuture:
      'Commodity futures can’t be ordered through Upstox here. Upstox has switched off MCX orders from other apps, and hasn’t confirmed whether its positions count lots or units. Use the Upstox app.',
  },
};

/**
 * Returns the user-facing reason why `instrument` cannot be ordered, or null if it can.
 * `brokerId` is null for a paper order.
 */
export function getTradingRestriction(
  brokerId: BrokerId | null,
  instrument: Pick<Instrument, 'symbol' | 'type' | 'lotSize'>,
): string | null {
  if (instrument.type === 'index') {
    return `${instrument.symbol} is an index, which can’t be bought or sold.`;
  }
  if (instrument.lotSize === null) {
    return `${instrument.symbol} can’t be traded here, because its contract size isn’t known.`;
  }
  return brokerId && (RESTRICTIONS[brokerId][instrument.type] ?? null);
}

/** False where it is unconfirmed whether a futures quantity counts lots or units. */
export function countsFuturesInLots(brokerId: BrokerId): boolean {
  return brokerId !== 'upstox';
}
