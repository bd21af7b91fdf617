import { exchangeCalendarSchema } from '@candlewright/core/calendar';
import { indicatorListingSchema } from '@candlewright/core/catalogue';
import { INDICATORS } from '@candlewright/core/indicators';
import { scannerSchema } from '@candlewright/core/scanners';
import { COLLECTIONS } from '@candlewright/core/storage';
import { strategySchema } from '@candlewright/core/strategies';
import type { z } from 'zod';

import { STARTING_CALENDARS } from '../../../firebase/calendar';
import { buildCatalogueStrategy, STARTING_CATALOGUE } from '../../../firebase/catalogue';
import { buildCatalogueScanner, STARTING_SCANNERS } from '../../../firebase/scanners';

/** A collection that the operator maintains in the console, and the entries that it starts with. */
export interface OperatorCollection {
  name: string;
  schema: z.ZodType<object>;
  /** The field that must equal the document's id. */
  idField?: string;
  /** True if users' documents share the collection, in which case `isCatalogue` marks the operator's. */
  hasUserDocuments?: boolean;
  entries: readonly { id: string; buildDocument: (now: number) => unknown }[];
}

export const STARTING_SET: readonly OperatorCollection[] = [
  {
    name: COLLECTIONS.strategies,
    schema: strategySchema,
    idField: 'id',
    hasUserDocuments: true,
    entries: STARTING_CATALOGUE.map((entry) => ({
      id: entry.id,
      buildDocument: (now) => buildCatalogueStrategy(entry, now),
    })),
  },
  {
    name: COLLECTIONS.scanners,
    schema: scannerSchema,
    idField: 'id',
    hasUserDocuments: true,
    entries: STARTING_SCANNERS.map((entry) => ({
      id: entry.id,
      buildDocument: (now) => buildCatalogueScanner(entry, now),
    })),
  },
  {
    name: COLLECTIONS.indicatorListings,
    schema: indicatorListingSchema,
    idField: 'key',
    entries: INDICATORS.map(({ key, name, description, category }) => ({
      id: key,
      buildDocument: () => ({ key, name, description, category, hidden: false }),
    })),
  },
  {
    name: COLLECTIONS.calendars,
    schema: exchangeCalendarSchema,
    entries: Object.entries(STARTING_CALENDARS).map(([exchange, calendar]) => ({
      id: exchange,
      buildDocument: () => calendar,
    })),
  },
];
