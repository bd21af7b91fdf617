import {
  createDefaultCondition,
  createIndicatorRef,
  formatCondition,
  type GroupDraft,
  parseGroupDraft,
  reviewRows,
  reviewRowText,
} from '..';
import { INDICATORS } from '../../indicators';

import { createRef, readGroup } from './fixtures';

function createDraft(texts: string[], op: GroupDraft['op'] = 'and'): GroupDraft {
  return { id: 0, op, items: texts.map((text, id) => ({ id, text })) };
}

test('a draft parses to the same tree as its text', () => {
  expect(parseGroupDraft(createDraft(['rsi < 30', 'hammer or doji']))).toEqual({
    group: readGroup('rsi < 30 and (hammer or doji)'),
  });
});

test.each([
  [[], 'Add at least one condition'],
  [['rsi < 30', 'close >'], 'Fix or delete the marked condition'],
  [['rsi <', 'close >'], 'Fix or delete the 2 marked conditions'],
])('the draft %j cannot be saved: %s', (texts, expectedError) => {
  expect(parseGroupDraft(createDraft(texts)).error).toBe(expectedError);
});

test('a draft of 41 rows cannot be saved', () => {
  expect(parseGroupDraft(createDraft(Array(41).fill('rsi < 30'))).error).toBe(
    'Maximum 40 conditions',
  );
});

test.each([
  ['close > emma 20', 'close > EMA 20'],
  ['close > highest(high, 20)', 'close > Highest(high, 20)[1]'],
])('the fix for %j is %j', (text, expectedText) => {
  expect(reviewRowText(text).fixedText).toBe(expectedText);
});

test('a fix for one condition is not offered for a row of several', () => {
  expect(reviewRowText('rsi < 30 and close > highest(high, 20)')).toMatchObject({
    warning: expect.stringContaining('can never be true'),
    fixedText: undefined,
  });
});

test('a contradiction is reported at its own row, past a row that does not parse', () => {
  const reviews = [...reviewRows(createDraft(['rsi > 70', 'close >', 'rsi < 30'])).values()];
  expect(reviews.map(({ warning }) => warning)).toEqual([
    undefined,
    undefined,
    'This can never be true together with RSI(14) > 70',
  ]);
});

test.each([
  ['constant', createRef('rsi', [14]), NaN],
  ['parameter', createRef('rsi', [NaN]), 30],
  ['offset', createRef('rsi', [14], { offset: NaN }), 30],
])('an empty %s field gives text that is refused', (_field, left, right) => {
  expect(reviewRowText(formatCondition({ left, comparator: 'lt', right })).error?.message).toMatch(
    /number/,
  );
});

test('the default condition of every indicator is valid and can be true', () => {
  const problems = INDICATORS.flatMap(({ key }) => {
    const text = formatCondition(createDefaultCondition(createIndicatorRef(key)));
    const { error, warning } = reviewRowText(text, { timeframe: '5m' });
    return error || warning ? [text] : [];
  });
  expect(problems).toEqual([]);
});
