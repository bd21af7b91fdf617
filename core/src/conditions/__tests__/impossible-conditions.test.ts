import fc from 'fast-check';

import {
  COMPARATORS,
  findImpossibleConditions,
  formatCondition,
  listConditions,
  replaceItem,
} from '..';
import {
  createBars,
  evaluateStock,
  STOCK_ID,
} from '../../evaluation/__tests__/evaluation-fixtures';

import { createGroupArbitrary } from './arbitraries';
import { createRef, readCondition, readGroup } from './fixtures';

const SEED = 20_270_108;

const analyzeText = (text: string) => findImpossibleConditions(readGroup(text));

test.each([
  ['rsi > 120', 'RSI(14) never goes above 100'],
  ['rsi crosses above 100', 'RSI(14) never goes above 100'],
  ['rsi = -5', 'RSI(14) never goes below 0'],
  ['williams %R > 20', 'WilliamsR(14) never goes above 0'],
  ['EMA(RSI(9), 3) / 100 > 1.5', 'EMA(RSI(9), 3) / 100 never goes above 1'],
  ['abs(close - open) < 0', 'abs(close - open) never goes below 0'],
])('%s is outside the range of values', (text, reason) => {
  expect(analyzeText(text)).toEqual([{ path: [0], message: `This can never be true: ${reason}` }]);
});

test.each([
  ['close > Highest(high, 20)', 'close > Highest(high, 20)[1]'],
  ['Highest(20) < close', 'Highest(20)[1] < close'],
  ['volume[1] > Highest(volume, 5)', 'volume[1] > Highest(volume, 5)[2]'],
  ['low crosses below Donchian(20).lower', 'low crosses below Donchian(20).lower[1]'],
  ['close > DayHigh', 'close > DayHigh[1]'],
  ['rsi > rsi 14', 'RSI(14) > RSI(14)[1]'],
])('%s is offered the fix %s', (text, expected) => {
  expect(analyzeText(text).map(({ fix }) => formatCondition(fix!))).toEqual([expected]);
});

test.each([
  ['rsi > 70 and rsi < 30', [1], 'RSI(14) > 70'],
  ['50 < rsi and rsi <= 50', [1], '50 < RSI(14)'],
  ['close > open and open > close', [1], 'close > open'],
  ['weekday = monday and weekday = friday', [1], 'Weekday = Monday'],
  ['(rsi < 30 or doji) and rsi > 70', [0, 0], 'RSI(14) > 70'],
])('in %s the condition at %j contradicts %s', (text, path, otherText) => {
  expect(analyzeText(text)).toEqual([
    { path, message: `This can never be true together with ${otherText}` },
  ]);
});

test.each([
  'rsi >= 100',
  'cci > 120',
  'HMA(RSI(14), 9) > 100',
  'close >= Highest(high, 20)',
  'close > Highest(high, 20)[1]',
  'close[20] > Highest(high, 20)',
  'high > Highest(close, 20)',
  'close > Highest(high, 20) on 1D',
  'close > Highest(high on 1D, 20)',
  'close > high of "NIFTY 50"',
  'rsi > 70 or rsi < 30',
  'rsi > 70 and rsi[1] < 30',
  'rsi(2) > 70 and rsi(14) < 30',
  'rsi >= 50 and rsi <= 50',
  '(rsi > 70 or doji) and (rsi < 30 or hammer)',
])('%s is not reported', (text) => {
  expect(analyzeText(text)).toEqual([]);
});

test('an invalid condition is skipped', () => {
  const condition = { left: createRef('unknown'), comparator: 'gt', right: 1 } as const;
  expect(findImpossibleConditions({ op: 'and', items: [condition] })).toEqual([]);
});

test("replacing a reported condition with a false one changes none of the group's signals", () => {
  const price = fc.integer({ min: 45, max: 55 });
  const bars = fc
    .sample(fc.tuple(price, price, price), { seed: SEED, numRuns: 300 })
    .map((prices) => ({
      open: prices[0],
      close: prices[1],
      high: Math.max(...prices),
      low: Math.min(...prices),
    }));
  const evaluation = evaluateStock('5m', {
    [STOCK_ID]: { '5m': createBars('5m', '2027-01-04 09:15', bars) },
  });
  const operands = listConditions(
    readGroup(`close > close[1] and high > low and rsi(2) > 100 and abs(open - close) > 0 and DayHigh > 50
      and Highest(high, 2) > Lowest(2)[1] and -rsi(2) > Donchian(2).lower`),
  ).flatMap(({ left, right }) => [left, right]);
  const condition = fc.record({
    left: fc.constantFrom(...operands),
    comparator: fc.constantFrom(...COMPARATORS),
    right: fc.constantFrom(...operands),
  });
  const falseCondition = readCondition('close < 0');

  fc.assert(
    fc.property(createGroupArbitrary(condition, 3), (group) => {
      const findings = findImpossibleConditions(group);
      fc.pre(findings.length > 0);
      const expected = evaluation.computeSignals(group).join('');
      for (const { path } of findings) {
        expect(evaluation.computeSignals(replaceItem(group, path, falseCondition)).join('')).toBe(
          expected,
        );
      }
    }),
    { seed: SEED, numRuns: 250 },
  );
});
