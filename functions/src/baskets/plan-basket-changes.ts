import type { InstrumentId } from '@candlewright/core/market';
import { type Basket, basketSchema } from '@candlewright/core/market-data';
import { MAX_OPERATOR_BASKET_SIZE } from '@candlewright/core/scanners';
import { difference, kebabCase, union, uniqBy } from 'es-toolkit';

import type { IndexMember } from './parse-index-list';
import type { IndexList } from './read-index-list';

export interface BasketChange {
  basket: Basket;
  addedIds: InstrumentId[];
  removedIds: InstrumentId[];
}

/** The id follows from the name, so that scanners find the basket after every import. */
export function createBasket(
  kind: Basket['kind'],
  name: string,
  instruments: InstrumentId[],
): Basket {
  const result = basketSchema.safeParse({ id: kebabCase(name), kind, name, instruments });
  if (!result.success) throw new Error(`"${name}" is not a valid basket name.`);
  return result.data;
}

export function isScannable({ members }: IndexList): boolean {
  return members.length <= MAX_OPERATOR_BASKET_SIZE;
}

/** A list covers only part of each sector, so a stock leaves its sector only to join another. */
function mergeSectors(storedBaskets: readonly Basket[], members: readonly IndexMember[]): Basket[] {
  const sectorsByStock = new Map(
    members.map(({ instrumentId, sector }) => [instrumentId, createBasket('sector', sector, [])]),
  );
  const storedSectors = storedBaskets.filter(({ kind }) => kind === 'sector');
  return uniqBy([...storedSectors, ...sectorsByStock.values()], ({ id }) => id).map((sector) => ({
    ...sector,
    instruments: union(sector.instruments, [...sectorsByStock.keys()]).filter(
      (instrumentId) => (sectorsByStock.get(instrumentId) ?? sector).id === sector.id,
    ),
  }));
}

/** Returns the baskets that `lists` create or change. A stored basket keeps its name. */
export function planBasketChanges(
  storedBaskets: readonly Basket[],
  lists: readonly IndexList[],
): BasketChange[] {
  const indexBaskets = lists.filter(isScannable).map(({ name, members }) =>
    createBasket(
      'index',
      name,
      members.map(({ instrumentId }) => instrumentId),
    ),
  );
  const baskets = [
    ...indexBaskets,
    ...mergeSectors(
      storedBaskets,
      lists.flatMap(({ members }) => members),
    ),
  ];
  const duplicate = difference(
    baskets,
    uniqBy(baskets, ({ id }) => id),
  ).at(0);
  if (duplicate)
    throw new Error(`The name "${duplicate.name}" is used by more than one list or sector.`);

  return baskets.flatMap((basket) => {
    const stored = storedBaskets.find(({ id }) => id === basket.id);
    const instruments = [...basket.instruments].sort();
    const addedIds = difference(instruments, stored?.instruments ?? []);
    const removedIds = difference(stored?.instruments ?? [], instruments);
    if (addedIds.length + removedIds.length === 0) return [];
    return [
      {
        basket: { ...basket, name: stored?.name ?? basket.name, instruments },
        addedIds,
        removedIds,
      },
    ];
  });
}
