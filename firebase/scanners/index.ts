import type { Scanner } from '@candlewright/core/scanners';

import { parseConditionText } from '../catalogue/catalogue-entry';

import type { ScannerEntry } from './scanner-entries';

export { type ScannerEntry, STARTING_SCANNERS } from './scanner-entries';

/** Throws if `conditions` does not parse. */
export function buildCatalogueScanner(
  { conditions, ...fields }: ScannerEntry,
  updatedAt: number,
): Scanner {
  return {
    ...fields,
    conditions: parseConditionText(conditions, fields.timeframe),
    formatVersion: 1,
    ownerId: null,
    isCatalogue: true,
    updatedAt,
  };
}
