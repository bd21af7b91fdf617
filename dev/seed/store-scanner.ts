import { type Scanner, scannerSchema } from '@candlewright/core/scanners';
import { COLLECTIONS } from '@candlewright/core/storage';
import type { ServerContext } from '@candlewright/functions/platform';

import { buildCatalogueScanner, type ScannerEntry } from '../../firebase/scanners';

export type ScannerOverrides = Partial<Omit<ScannerEntry, 'id' | 'description'>>;

/** Stores a 1D scanner that three stocks match, unless `overrides` differ. A null owner is the catalogue. */
export async function storeScanner(
  { db, clock }: ServerContext,
  ownerId: string | null,
  overrides: ScannerOverrides = {},
): Promise<Scanner> {
  const reference = db.collection(COLLECTIONS.scanners).doc();
  const entry: ScannerEntry = {
    id: reference.id,
    name: 'Watch list',
    universe: { kind: 'basket', value: ['NSE:INFY', 'NSE:ITC', 'NSE:TCS'] },
    timeframe: '1D',
    conditions: 'close > 1',
    ...overrides,
  };
  const scanner = scannerSchema.parse({
    ...buildCatalogueScanner(entry, clock.now()),
    ownerId,
    isCatalogue: ownerId === null,
  });
  await reference.set(scanner);
  return scanner;
}
