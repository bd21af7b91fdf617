import type { TFunction } from 'i18next';

import type { InstrumentId } from '@candlewright/core/market';
import type { Basket } from '@candlewright/core/market-data';
import type { Universe } from '@candlewright/core/scanners';

/** Returns no instruments if the universe's basket is not in `baskets`. */
export function listUniverseIds(
  { value }: Universe,
  baskets: readonly Basket[] = [],
): InstrumentId[] {
  return Array.isArray(value) ? value : (baskets.find(({ id }) => id === value)?.instruments ?? []);
}

export function describeUniverse(
  t: TFunction<'scanners'>,
  { kind, value }: Universe,
  baskets: readonly Basket[] = [],
): string {
  if (Array.isArray(value)) return t('stockCount', { count: value.length });
  return (
    baskets.find(({ id }) => id === value)?.name ??
    t(kind === 'sector' ? 'universe.sector' : 'universe.index')
  );
}
