import { sumBy } from 'es-toolkit';

import { type Rating, type Verdict, type Vote } from './technical-summary';

const VOTE_POINTS: Readonly<Record<Vote, number>> = { buy: 1, neutral: 0, sell: -1 };
export const STRONG_SCORE = 0.5;
export const NEUTRAL_SCORE = 0.1;

/** The score is the average of each group's mean vote. A group without votes is left out. */
export function computeRating(voteGroups: readonly (readonly Vote[])[]): Rating {
  const allVotes = voteGroups.flat();
  const countVotes = (kind: Vote): number => allVotes.filter((vote) => vote === kind).length;
  const counts = {
    buy: countVotes('buy'),
    neutral: countVotes('neutral'),
    sell: countVotes('sell'),
  };
  if (allVotes.length === 0) return { score: null, verdict: null, counts };

  const score = computeScore(voteGroups.filter((votes) => votes.length > 0));
  return { score, verdict: getVerdict(score), counts };
}

/**
 * Adds the means as integers over a common denominator and divides once. Adding rounded means
 * would put (0.8 - 0.6) / 2 just above the boundary of 0.1.
 */
function computeScore(voteGroups: readonly (readonly Vote[])[]): number {
  const denominator = voteGroups.reduce((product, votes) => product * votes.length, 1);
  const numerator = sumBy(
    voteGroups,
    (votes) => sumBy(votes, (vote) => VOTE_POINTS[vote]) * (denominator / votes.length),
  );
  return numerator / (denominator * voteGroups.length);
}

function getVerdict(score: number): Verdict {
  if (score > STRONG_SCORE) return 'strongBuy';
  if (score > NEUTRAL_SCORE) return 'buy';
  if (score < -STRONG_SCORE) return 'strongSell';
  if (score < -NEUTRAL_SCORE) return 'sell';
  return 'neutral';
}
