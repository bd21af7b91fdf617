import { union } from 'es-toolkit';

import type { IndicatorListing } from '@candlewright/core/catalogue';
import {
  listIndicatorNames,
  POPULAR_INDICATOR_KEYS,
  searchByName,
} from '@candlewright/core/conditions';
import {
  getIndicator,
  INDICATOR_CATEGORIES,
  INDICATOR_CATEGORY_NAMES,
} from '@candlewright/core/indicators';

import type { IndicatorListings } from '../hooks/useIndicatorListings';

export const INDICATOR_SECTIONS = ['popular', ...INDICATOR_CATEGORIES] as const;
export type IndicatorSection = (typeof INDICATOR_SECTIONS)[number];

export function listSectionIndicators(
  listings: IndicatorListings,
  section: IndicatorSection,
): IndicatorListing[] {
  const members =
    section === 'popular'
      ? POPULAR_INDICATOR_KEYS.map((key) => listings[key])
      : Object.values(listings).filter(({ category }) => category === section);
  return members.filter(({ hidden }) => !hidden);
}

/** Matches of a name come before matches of a description or a category. */
export function searchIndicators(listings: IndicatorListings, query: string): IndicatorListing[] {
  const candidates = union(
    listSectionIndicators(listings, 'popular'),
    Object.values(listings).filter(({ hidden }) => !hidden),
  );
  return union(
    searchByName(candidates, query, ({ key, name }) => [
      name,
      ...listIndicatorNames(getIndicator(key)),
    ]),
    searchByName(candidates, query, ({ description, category }) => [
      description,
      INDICATOR_CATEGORY_NAMES[category],
    ]),
  );
}
