import { sortBy, uniq } from 'es-toolkit';

import type { Strategy } from '@candlewright/core/strategies';

export interface CategoryGroup {
  /** In lower case, because the operator types categories by hand. Empty for no category. */
  key: string;
  name: string | undefined;
  strategies: Strategy[];
}

function getCategoryKey({ category = '' }: Strategy): string {
  return category.toLowerCase();
}

/** Sorts categories and their strategies by name. Strategies without a category come last. */
export function groupByCategory(strategies: readonly Strategy[]): CategoryGroup[] {
  const sortedStrategies = sortBy(strategies, [
    ({ category }) => category === undefined,
    getCategoryKey,
    ({ name }) => name.toLowerCase(),
  ]);
  return uniq(sortedStrategies.map(getCategoryKey)).map((key) => {
    const members = sortedStrategies.filter((strategy) => getCategoryKey(strategy) === key);
    return { key, name: members[0].category, strategies: members };
  });
}
