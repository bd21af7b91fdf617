import fc from 'fast-check';

import {
  conditionGroupSchema,
  describeCondition,
  formatCondition,
  formatConditionGroup,
  getParameterHint,
  getSuggestions,
  normalizeCondition,
  normalizeConditionGroup,
  parseConditionGroup,
} from '..';

import { conditionArbitrary, createGroupArbitrary } from './arbitraries';
import { readCondition, readGroup } from './fixtures';

const SEED = 20_270_108;

const FRAGMENTS =
  `close rsi macd bb time weekday sma max abs signal on of and or between crosses above is daily 1W 1m
  upper day ago period minute previous candle [-1]
  ( ) [ ] [1] , . " “ % ₹ + - * / > = 14 0 1,000 2% 10:30 monday nifty constructor __proto__ İ 😀`.split(
    /\s+/,
  );

const fragmentArbitrary = fc.constantFrom(...FRAGMENTS);
const mutatedTextArbitrary = fc
  .tuple(conditionArbitrary.map(formatCondition), fc.nat(80), fc.nat(3), fragmentArbitrary)
  .map(
    ([text, index, deleteCount, fragment]) =>
      text.slice(0, index) + fragment + text.slice(index + deleteCount),
  );
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc
    .tuple(fc.array(fragmentArbitrary), fc.constantFrom('', ' '))
    .map(([fragments, separator]) => fragments.join(separator)),
  mutatedTextArbitrary,
);

test('a valid condition prints as text that reads back as its canonical form', () => {
  fc.assert(
    fc.property(conditionArbitrary, (condition) => {
      expect(readCondition(formatCondition(condition))).toStrictEqual(
        normalizeCondition(condition),
      );
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

test('a valid group prints as text that reads back as its canonical form', () => {
  fc.assert(
    fc.property(createGroupArbitrary(conditionArbitrary, 4), (group) => {
      fc.pre(conditionGroupSchema.safeParse(group).success);
      expect(readGroup(formatConditionGroup(group))).toStrictEqual(normalizeConditionGroup(group));
    }),
    { seed: SEED, numRuns: 100 },
  );
});

test('normalising a canonical group changes nothing', () => {
  fc.assert(
    fc.property(
      createGroupArbitrary(conditionArbitrary, 4).map(normalizeConditionGroup),
      (group) => {
        expect(normalizeConditionGroup(group)).toStrictEqual(group);
      },
    ),
    { seed: SEED },
  );
});

test('the sentence of a valid condition has no operator symbols or missing parts', () => {
  fc.assert(
    fc.property(conditionArbitrary, (condition) => {
      expect(describeCondition(condition)).not.toMatch(/[<>=*[\]]|undefined|NaN/);
    }),
    { seed: SEED, numRuns: 300 },
  );
});

test('any text gives a valid tree, or an error that points inside the text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { data, error } = parseConditionGroup(text);
      return error
        ? error.start >= 0 && error.start <= error.end && error.end <= text.length
        : conditionGroupSchema.safeParse(data).success;
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

test('at any cursor in any text, each suggestion replaces a range around the cursor', () => {
  fc.assert(
    fc.property(textArbitrary, fc.nat(), (text, randomIndex) => {
      const cursor = randomIndex % (text.length + 1);
      return getSuggestions(text, cursor).every(
        ({ start, end }) => start >= 0 && start <= cursor && cursor <= end && end <= text.length,
      );
    }),
    { seed: SEED, numRuns: 300 },
  );
});

test('any text gives a parameter hint with a valid index, or none', () => {
  fc.assert(
    fc.property(
      textArbitrary,
      fc.nat(80),
      (text, cursor) => (getParameterHint(text, cursor)?.activeIndex ?? 0) >= 0,
    ),
    { seed: SEED, numRuns: 300 },
  );
});
