import {
  createGroupDraft,
  formatConditionGroup,
  parseConditionGroup,
  parseGroupDraft,
} from '@candlewright/core/conditions';

import { applyItemAction, type ItemAction, listItemActions } from '../services/item-actions';

const root = createGroupDraft(
  parseConditionGroup('open > 1 and (high > 2 or low > 3) and close > 4').data,
);

test.each<[ItemAction, number[], string]>([
  ['moveDown', [0], '(high > 2 or low > 3) and open > 1 and close > 4'],
  ['duplicate', [1, 1], 'open > 1 and (high > 2 or low > 3 or low > 3) and close > 4'],
  ['moveIntoGroupBelow', [0], '(open > 1 or high > 2 or low > 3) and close > 4'],
  ['moveIntoGroupAbove', [2], 'open > 1 and (high > 2 or low > 3 or close > 4)'],
  ['moveOutOfGroup', [1, 0], 'open > 1 and low > 3 and high > 2 and close > 4'],
  ['delete', [1], 'open > 1 and close > 4'],
])('%s at %j gives %s', (action, path, expectedText) => {
  expect(formatConditionGroup(parseGroupDraft(applyItemAction(root, path, action)).group)).toBe(
    expectedText,
  );
});

test('a row is offered only the moves that its position allows', () => {
  expect(listItemActions(root, [0], true)).toEqual([
    'moveDown',
    'duplicate',
    'wrapInGroup',
    'moveIntoGroupBelow',
    'delete',
  ]);
});
