import { minBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { MAX_NAME_LENGTH } from '../limits';

import { foldName } from './vocabulary';

export interface NameCandidate {
  /** The text to suggest. */
  text: string;
  /** The spellings that lead to it. */
  names: readonly string[];
}

export interface NameMatch {
  typedName: string;
  text: string;
}

const MAX_COST_PER_CHARACTER = 0.4;

const MIN_PREFIX_LENGTH = 3;
// Short names are one edit from many others, so swapped letters (`rsi` as `ris`) rank first.
const TRANSPOSITION_COST = 0.5;
const PREFIX_COST = 1.1;

function sortLetters(name: string): string {
  return [...name].sort().join('');
}

function getEditCost(typed: string, name: string): number {
  const editCount = distance(typed, name);
  if (editCount === 2 && sortLetters(typed) === sortLetters(name)) return TRANSPOSITION_COST;
  const isPrefix = typed.length >= MIN_PREFIX_LENGTH && name.startsWith(typed);
  return isPrefix ? Math.min(editCount, PREFIX_COST) : editCount;
}

/** Returns the closest pair of a typed name and a candidate, the earliest on a tie, if it is close. */
export function findNearestName(
  typedNames: readonly string[],
  candidates: readonly NameCandidate[],
): NameMatch | undefined {
  const matches = typedNames.flatMap((typedName) => {
    const typed = foldName(typedName);
    if (typed.length > MAX_NAME_LENGTH) return [];
    return candidates.map(({ text, names }) => {
      const cost = Math.min(...names.map((name) => getEditCost(typed, foldName(name))));
      return { typedName, text, costPerCharacter: cost / typed.length };
    });
  });
  return minBy(
    matches.filter(({ costPerCharacter }) => costPerCharacter <= MAX_COST_PER_CHARACTER),
    ({ costPerCharacter }) => costPerCharacter,
  );
}

export function appendSuggestion(message: string, suggestion: string | undefined): string {
  return suggestion === undefined ? message : `${message}. Did you mean ${suggestion}?`;
}
