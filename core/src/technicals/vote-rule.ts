import { type IndicatorRef } from '../conditions';

import { type Vote } from './technical-summary';

const ROUNDING_TOLERANCE = 1e-9;

/** An indicator's value on the last bar, or `offset` bars before. The source is the close. */
export type VoteInput = Pick<IndicatorRef, 'key' | 'params' | 'field' | 'offset'>;

export interface VoteRule<InputName extends string = string> {
  label: string;
  /** If any input is missing, the rule has no vote. */
  inputs: Readonly<Record<InputName, VoteInput>>;
  /** Returns the number that the table shows. Defaults to the input named `value`. */
  getDisplayValue?: (values: Readonly<Record<InputName, number>>) => number;
  castVote: (values: Readonly<Record<InputName, number>>) => Vote;
}

export const CLOSE_INPUT: VoteInput = { key: 'close', params: [] };

/** Makes the compiler check that `castVote` reads only declared inputs. */
export function defineVoteRule<InputName extends string>(rule: VoteRule<InputName>): VoteRule {
  return rule;
}

/** Ignores rounding error, which would otherwise decide the votes on a price that has not moved. */
export function isAbove(left: number, right: number): boolean {
  return left - right > ROUNDING_TOLERANCE * Math.max(1, Math.abs(left), Math.abs(right));
}

export function isBelow(left: number, right: number): boolean {
  return isAbove(right, left);
}

export function selectVote({ buy, sell }: Record<'buy' | 'sell', boolean>): Vote {
  if (buy) return 'buy';
  return sell ? 'sell' : 'neutral';
}

/** Buy when `left` is above `right`, sell when it is below. */
export function voteByComparison(left: number, right: number): Vote {
  return selectVote({ buy: isAbove(left, right), sell: isBelow(left, right) });
}
