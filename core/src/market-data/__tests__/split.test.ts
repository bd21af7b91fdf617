import { getPriceRatioSince } from '../split';

const SPLITS = [
  { priceRatio: 0.5, time: 1000 },
  { priceRatio: 0.2, time: 2000 },
];

test.each([
  [999, 0.1],
  [1000, 0.2],
  [2000, 1],
])('a price recorded at %d is rescaled by the later splits only, to %d', (pricedAt, ratio) => {
  expect(getPriceRatioSince(SPLITS, pricedAt)).toBe(ratio);
});
