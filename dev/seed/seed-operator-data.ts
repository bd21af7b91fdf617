import { buildInstrumentId } from '@candlewright/core/market';
import type { Basket } from '@candlewright/core/market-data';
import { COLLECTIONS } from '@candlewright/core/storage';
import { createBasket } from '@candlewright/functions/baskets';
import { publishStartingSet } from '@candlewright/functions/operator';
import type { ServerContext } from '@candlewright/functions/platform';
import { groupBy } from 'es-toolkit';

import { SIMULATED_INDEX_BASKETS, SIMULATED_STOCKS } from '../simulated-broker/market/stock-list';

function buildBasket(kind: Basket['kind'], name: string, symbols: string[]): Basket {
  const instruments = symbols.map((symbol) => buildInstrumentId({ exchange: 'NSE', symbol }));
  return createBasket(kind, name, instruments);
}

/** Writes what an operator publishes, with the simulated market's sectors and indices. */
export async function seedOperatorData({
  db,
  clock,
}: Pick<ServerContext, 'db' | 'clock'>): Promise<void> {
  const stocksBySector = groupBy(SIMULATED_STOCKS, ({ sector }) => sector);
  const baskets = [
    ...Object.entries(stocksBySector).map(([sector, stocks]) =>
      buildBasket(
        'sector',
        sector,
        stocks.map(({ symbol }) => symbol),
      ),
    ),
    ...SIMULATED_INDEX_BASKETS.map(({ name, symbols }) => buildBasket('index', name, symbols)),
  ];
  const batch = db.batch();
  for (const basket of baskets)
    batch.set(db.collection(COLLECTIONS.baskets).doc(basket.id), basket);
  await batch.commit();

  const { skippedEntries } = await publishStartingSet({ db, clock });
  for (const { path, reason } of skippedEntries) console.warn(`Skipped ${path}: ${reason}`);
}
