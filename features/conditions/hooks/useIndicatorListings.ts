import { keyBy } from 'es-toolkit';
import { collection } from 'firebase/firestore';
import { useMemo } from 'react';

import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { type IndicatorListing, indicatorListingSchema } from '@candlewright/core/catalogue';
import { INDICATORS } from '@candlewright/core/indicators';
import { COLLECTIONS } from '@candlewright/core/storage';

/** Has an entry for every indicator key, in the order of the declarations. */
export type IndicatorListings = Readonly<Record<string, IndicatorListing>>;

const DECLARED_LISTINGS = INDICATORS.map(
  ({ key, name, description, category }): IndicatorListing => ({
    key,
    name,
    description,
    category,
    hidden: false,
  }),
);

/** An indicator that the operator has not listed is shown as it is declared. */
export function useIndicatorListings(): IndicatorListings {
  const { data } = useLiveQuery(
    [COLLECTIONS.indicatorListings],
    (db) => collection(db, COLLECTIONS.indicatorListings),
    indicatorListingSchema,
    { persist: true },
  );
  return useMemo(() => keyBy([...DECLARED_LISTINGS, ...(data ?? [])], ({ key }) => key), [data]);
}
