import { sortBy } from 'es-toolkit';

import { foldName } from '../text/vocabulary';

/** Lower is better: the whole name, its start, then the start of a later word. */
function rankMatch(query: string, names: readonly string[]): number | undefined {
  const matchingNames = names.filter((name) => foldName(name).includes(query));
  if (matchingNames.some((name) => foldName(name) === query)) return 0;
  if (matchingNames.some((name) => foldName(name).startsWith(query))) return 1;
  const matchesLaterWord = matchingNames.some((name) =>
    [...name.matchAll(/[ -]/g)].some(({ index }) =>
      foldName(name.slice(index + 1)).startsWith(query),
    ),
  );
  return matchesLaterWord ? 2 : undefined;
}

/** Returns the items with a name that matches `typedText`, the best first. Ties keep their order. */
export function searchByName<Item>(
  items: readonly Item[],
  typedText: string,
  listNames: (item: Item) => readonly string[],
): Item[] {
  const query = foldName(typedText);
  const matches = items.flatMap((item) => {
    const rank = rankMatch(query, listNames(item));
    return rank === undefined ? [] : [{ item, rank }];
  });
  return sortBy(matches, ['rank']).map(({ item }) => item);
}
