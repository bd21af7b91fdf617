import {
  duplicateItem,
  formatConditionGroup,
  getItem,
  insertItem,
  moveItem,
  removeItem,
  replaceItem,
} from '..';

import { readCondition, readGroup } from './fixtures';

const TEXT = 'low > 1 and (low > 2 or low > 3) and low > 4';
const root = readGroup(TEXT);
const newItem = readCondition('low > 9');

test.each([
  [
    'inserting',
    () => insertItem(root, [1, 1], newItem),
    'low > 1 and (low > 2 or low > 9 or low > 3) and low > 4',
  ],
  ['appending', () => insertItem(root, [3], newItem), `${TEXT} and low > 9`],
  ['replacing', () => replaceItem(root, [1], newItem), 'low > 1 and low > 9 and low > 4'],
  ['removing', () => removeItem(root, [1, 0]), 'low > 1 and (low > 3) and low > 4'],
  ['moving down', () => moveItem(root, [0], [2]), '(low > 2 or low > 3) and low > 4 and low > 1'],
  [
    'moving into a group',
    () => moveItem(root, [0], [0, 2]),
    '(low > 2 or low > 3 or low > 1) and low > 4',
  ],
  ['duplicating', () => duplicateItem(root, [0]), `low > 1 and ${TEXT}`],
])('%s returns a new tree and leaves the old one unchanged', (_name, applyEdit, expected) => {
  expect(formatConditionGroup(applyEdit())).toBe(expected);
  expect(formatConditionGroup(root)).toBe(TEXT);
});

test('untouched items keep their identity', () => {
  expect(removeItem(root, [2]).items[1]).toBe(root.items[1]);
});

test('inserting at the same path undoes a removal', () => {
  expect(insertItem(removeItem(root, [1, 0]), [1, 0], getItem(root, [1, 0]))).toEqual(root);
});

test.each([[[]], [[3]], [[-1]], [[0, 0]], [[7, 0]]])('removing at the path %j throws', (path) => {
  expect(() => removeItem(root, path)).toThrow(RangeError);
});
