import { conditionGroupSchema, findTimeframeIssues, type Operand } from '..';

import { createRef, readGroup } from './fixtures';

const close = createRef('close');
const createCondition = (left: unknown = close) => ({ left, comparator: 'gt', right: 1 });
const createGroup = (...items: unknown[]) => ({ op: 'and', items });

function listIssues(value: unknown) {
  return conditionGroupSchema
    .safeParse(value)
    .error?.issues.map(({ path, message }) => ({ path, message }));
}

function nestGroups(depth: number, leaf: unknown): unknown {
  let item = leaf;
  for (let level = 0; level < depth; level++) item = createGroup(item);
  return item;
}

function nestSources(depth: number): Operand {
  let operand = createRef('rsi', [14]);
  for (let level = 1; level < depth; level++) operand = createRef('ema', [3], { source: operand });
  return operand;
}

function measureDepth(value: unknown): number {
  if (typeof value !== 'object' || value === null) return 0;
  return 1 + Math.max(0, ...Object.values(value).map(measureDepth));
}

test('valid conditions are output in canonical form', () => {
  const group = createGroup(createCondition(createRef('rsi', [], { offset: undefined })));
  expect(conditionGroupSchema.parse(group)).toStrictEqual(
    createGroup(createCondition(createRef('rsi', [14]))),
  );
});

test.each([
  ['an unknown key', createRef('constructor'), 'There is no indicator called "constructor"'],
  [
    'a period of 501',
    createRef('sma', [501]),
    'Period of SMA must be a whole number from 1 to 500',
  ],
  [
    'a fractional period',
    createRef('sma', [2.5]),
    'Period of SMA must be a whole number from 1 to 500',
  ],
  ['a surplus parameter', createRef('sma', [5, 5]), 'Too many settings. SMA takes: period'],
  [
    'an unknown field',
    createRef('macd', [], { field: 'x' }),
    'Choose a line of MACD: line, signal, histogram',
  ],
  [
    'an offset into the future',
    { ...close, offset: -1 },
    'Bars ago must be a whole number from 0 to 500',
  ],
  [
    'a constant source',
    createRef('sma', [5], { source: 3 }),
    'SMA must be calculated on a price or an indicator, not a number',
  ],
])('%s is refused at its row', (_name, operand, message) => {
  const group = createGroup(createCondition(), createGroup(createCondition(operand)));
  expect(listIssues(group)).toEqual([{ path: ['items', 1, 'items', 0], message }]);
});

test.each([
  ['NaN', NaN],
  ['null', null],
  ['a misspelt property', { ...close, ofset: 1 }],
  ['a malformed instrument', { ...close, instrument: '../users' }],
  ['a million parameters', createRef('sma', Array(1e6).fill(1))],
])('%s as an operand is refused', (_name, operand) => {
  expect(listIssues(createGroup(createCondition(operand)))).toHaveLength(1);
});

test('an empty group is refused at its path', () => {
  expect(listIssues(createGroup(createCondition(), createGroup()))).toEqual([
    { path: ['items', 1], message: 'Add at least one condition' },
  ]);
});

test.each([
  [
    '41 conditions',
    { op: 'and', items: Array(41).fill(createCondition()) },
    'Maximum 40 conditions',
  ],
  [
    'a million empty groups',
    { op: 'and', items: Array(1e6).fill(createGroup()) },
    'Maximum 40 conditions',
  ],
  ['groups 5 deep', nestGroups(5, createCondition()), 'at most 4 deep'],
  ['groups 100,000 deep', nestGroups(1e5, createCondition()), 'at most 4 deep'],
  ['sources 8 deep', createGroup(createCondition(nestSources(8))), 'at most 7 steps'],
  ['sources 100,000 deep', createGroup(createCondition(nestSources(1e5))), 'at most 7 steps'],
])('%s are refused with the limit', (_name, group, message) => {
  expect(listIssues(group)).toEqual([{ path: [], message: expect.stringContaining(message) }]);
});

test("the deepest valid tree fits Firestore's 20 levels, two maps inside a document", () => {
  const entry = conditionGroupSchema.parse(nestGroups(4, createCondition(nestSources(7))));
  expect(measureDepth({ request: { rules: { entry } } })).toBe(20);
});

describe('findTimeframeIssues', () => {
  test.each([
    ['rsi on 5m > 60', '15m', '5m is shorter than the 15m'],
    ['close > vwap', '1D', 'VWAP needs an intraday time frame'],
    ['close > OpeningRange(15).high', '30m', 'multiple of 30'],
  ] as const)('refuses %s on %s', (text, timeframe, message) => {
    expect(findTimeframeIssues(readGroup(text), timeframe)).toEqual([
      { path: ['items', 0], message: expect.stringContaining(message) },
    ]);
  });

  test('accepts an equal or a longer time frame', () => {
    expect(findTimeframeIssues(readGroup('rsi on 15m > rsi on 1M'), '15m')).toEqual([]);
  });
});
