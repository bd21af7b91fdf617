import type { IToken } from 'chevrotain';

import type { Comparator } from '../condition-tree';

import { isToken } from './token-utils';
import * as Tokens from './tokens';

const CHAINABLE_COMPARATORS: readonly (readonly Comparator[])[] = [
  ['gt', 'gte'],
  ['lt', 'lte'],
];

/** True if `nextToken` is a comparator in the same direction as `previous`: `30 < RSI <= 70`. */
export function canChain(previous: Comparator, nextToken: IToken): boolean {
  return CHAINABLE_COMPARATORS.some(
    (set) =>
      set.includes(previous) &&
      isToken(nextToken, ...set.map((name) => Tokens.COMPARATOR_TOKENS[name])),
  );
}
