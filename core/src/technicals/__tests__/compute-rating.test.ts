import { computeRating } from '../compute-rating';
import { type Vote } from '../technical-summary';

/** Returns `voteCount` votes that add up to `netPoints`. */
function createVotes(netPoints: number, voteCount: number): Vote[] {
  return Array<Vote>(voteCount)
    .fill('neutral')
    .fill(netPoints > 0 ? 'buy' : 'sell', 0, Math.abs(netPoints));
}

test.each([
  { averagePoints: 15, oscillatorPoints: 11, score: 1, verdict: 'strongBuy' },
  { averagePoints: 11, oscillatorPoints: 3, score: 0.503, verdict: 'strongBuy' },
  { averagePoints: 15, oscillatorPoints: 0, score: 0.5, verdict: 'buy' },
  { averagePoints: -1, oscillatorPoints: 3, score: 0.103, verdict: 'buy' },
  { averagePoints: 3, oscillatorPoints: 0, score: 0.1, verdict: 'neutral' },
  { averagePoints: 0, oscillatorPoints: 0, score: 0, verdict: 'neutral' },
  { averagePoints: -3, oscillatorPoints: 0, score: -0.1, verdict: 'neutral' },
  { averagePoints: 1, oscillatorPoints: -3, score: -0.103, verdict: 'sell' },
  { averagePoints: -15, oscillatorPoints: 0, score: -0.5, verdict: 'sell' },
  { averagePoints: -11, oscillatorPoints: -3, score: -0.503, verdict: 'strongSell' },
  { averagePoints: -15, oscillatorPoints: -11, score: -1, verdict: 'strongSell' },
])('a score of $score is $verdict', ({ averagePoints, oscillatorPoints, score, verdict }) => {
  const rating = computeRating([createVotes(averagePoints, 15), createVotes(oscillatorPoints, 11)]);

  expect(rating.score).toBeCloseTo(score, 3);
  expect(rating.verdict).toBe(verdict);
});

test('means of 0.8 and -0.6 are neutral, although their floating-point average exceeds 0.1', () => {
  expect(computeRating([createVotes(12, 15), createVotes(-6, 10)])).toMatchObject({
    score: 0.1,
    verdict: 'neutral',
  });
});

test('the counts cover both groups', () => {
  expect(computeRating([createVotes(12, 15), createVotes(-4, 11)]).counts).toEqual({
    buy: 12,
    neutral: 10,
    sell: 4,
  });
});

test('a group without votes does not dilute the other', () => {
  expect(computeRating([createVotes(2, 2), []]).score).toBe(1);
});

test('without votes there is no verdict', () => {
  expect(computeRating([[], []])).toMatchObject({ score: null, verdict: null });
});
