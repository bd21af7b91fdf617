import {
  createGroupDraft,
  duplicateItem,
  flattenGroupDraft,
  type GroupDraft,
  insertItem,
  isGroupDraft,
  moveItem,
  removeItem,
  setRowText,
  wrapItemInGroup,
} from '..';

import { readGroup } from './fixtures';

function createDraft(text: string): GroupDraft {
  return createGroupDraft(readGroup(text));
}

function formatDraft({ op, items }: GroupDraft): string {
  return items
    .map((item) => (isGroupDraft(item) ? `(${formatDraft(item)})` : item.text))
    .join(` ${op} `);
}

const ROOT_TEXT = 'open > 1 and (high > 2 or low > 3) and close > 4';
const root = createDraft(ROOT_TEXT);

test('an edit leaves its input unchanged', () => {
  moveItem(root, [1, 0], [0]);
  expect(formatDraft(root)).toBe(ROOT_TEXT);
});

test('an item can be appended to a nested group', () => {
  expect(formatDraft(insertItem(root, [1, 2], { id: 0, text: 'doji' }))).toBe(
    'open > 1 and (high > 2 or low > 3 or doji) and close > 4',
  );
});

test('an item can move between groups', () => {
  expect(formatDraft(moveItem(root, [2], [1, 0]))).toBe(
    'open > 1 and (close > 4 or high > 2 or low > 3)',
  );
});

test('reordering keeps the ids', () => {
  expect(moveItem(root, [0], [2]).items.map(({ id }) => id)).toEqual([1, 2, 0]);
});

test('a duplicate follows its original, with an id of its own', () => {
  const { items } = duplicateItem(root, [0]);
  expect(items.slice(0, 2)).toEqual([
    { id: 0, text: 'open > 1' },
    { id: 3, text: 'open > 1' },
  ]);
});

test('a new group takes the other connective', () => {
  expect(wrapItemInGroup(root, [0]).items[0]).toMatchObject({
    op: 'or',
    items: [{ text: 'open > 1' }],
  });
});

test('removing the last row of a group removes the group', () => {
  expect(formatDraft(removeItem(removeItem(root, [1, 0]), [1, 0]))).toBe('open > 1 and close > 4');
});

test('flattening keeps rows that do not parse', () => {
  expect(formatDraft(flattenGroupDraft(setRowText(root, [1, 0], 'rsi <')))).toBe(
    'open > 1 and rsi < and low > 3 and close > 4',
  );
});

test.each([[[]], [[3]], [[0, 0]], [[-1]]])('the path %j is refused', (path) => {
  expect(() => removeItem(root, path)).toThrow(RangeError);
});

describe("setting a row's text", () => {
  const pair = createDraft('open > 1 and close > 4');

  test.each([
    ['prints valid text in canonical form', 'rsi below 30', 'RSI(14) < 30 and close > 4'],
    ['keeps invalid text as typed', 'rsi belo', 'rsi belo and close > 4'],
    ['removes a blank row', '  ', 'close > 4'],
    [
      "splits on the group's own connective",
      'low > 2 and high > 3',
      'low > 2 and high > 3 and close > 4',
    ],
    ['nests on the other connective', 'low > 2 or high > 3', '(low > 2 or high > 3) and close > 4'],
  ])('%s', (_title, text, expectedText) => {
    expect(formatDraft(setRowText(pair, [0], text))).toBe(expectedText);
  });

  test('replaces the root if the row is its only item', () => {
    expect(formatDraft(setRowText(createDraft('open > 1'), [0], 'low > 2 or high > 3'))).toBe(
      'low > 2 or high > 3',
    );
  });
});
