import {
  type Condition,
  createIndicatorRef,
  normalizeCondition,
  normalizeConditionGroup,
  type Operand,
} from '..';

import { createRef, readCondition, readGroup } from './fixtures';

const close = createRef('close');

function normalizeLeft(left: Operand): Operand {
  return normalizeCondition({ left, comparator: 'gt', right: close }).left;
}

test('a tapped condition and the same one typed have the same canonical form', () => {
  const tapped: Condition = {
    left: createRef('sma', [], { field: 'value', source: close, offset: 0, timeframe: undefined }),
    comparator: 'gt',
    right: { operator: 'negate', operand: 5 },
  };
  expect(normalizeCondition(tapped)).toStrictEqual(readCondition('sma 20 > -5'));
});

test('a new reference has the default parameters and the first output', () => {
  expect(createIndicatorRef('macd')).toStrictEqual({
    key: 'macd',
    params: [12, 26, 9],
    field: 'line',
  });
});

test('the close is kept as the source of CCI, whose default is the typical price', () => {
  expect(normalizeLeft(createRef('cci', [20], { source: close }))).toHaveProperty('source', close);
});

test('an optional parameter at its default is dropped', () => {
  expect(normalizeLeft(createRef('bbands', [20, 2, 0]))).toHaveProperty('params', [20, 2]);
});

test('a source drops the time frame that it inherits', () => {
  const source = createRef('high', [], { timeframe: '1D' });
  expect(normalizeLeft(createRef('sma', [5], { source, timeframe: '1D' }))).toStrictEqual(
    createRef('sma', [5], { source: createRef('high'), timeframe: '1D' }),
  );
});

test('groups that do not change the meaning are dissolved', () => {
  const [first, second, third] = readGroup('close > 1 and close > 2 and close > 3').items;
  const normalized = normalizeConditionGroup({
    op: 'and',
    items: [
      { op: 'or', items: [first] },
      { op: 'and', items: [second, third] },
      { op: 'or', items: [] },
    ],
  });
  expect(normalized).toStrictEqual({ op: 'and', items: [first, second, third] });
});
