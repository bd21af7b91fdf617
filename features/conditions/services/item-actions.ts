import { compact } from 'es-toolkit';

import {
  duplicateItem,
  getParentGroup,
  type GroupDraft,
  isGroupDraft,
  type ItemPath,
  moveItem,
  removeItem,
  wrapItemInGroup,
} from '@candlewright/core/conditions';

export type ItemAction =
  | 'moveUp'
  | 'moveDown'
  | 'duplicate'
  | 'wrapInGroup'
  | 'moveIntoGroupAbove'
  | 'moveIntoGroupBelow'
  | 'moveOutOfGroup'
  | 'delete';

/** Returns the actions that apply at the position of the item at `path`. */
export function listItemActions(
  root: GroupDraft,
  path: ItemPath,
  allowsGroups: boolean,
): ItemAction[] {
  const { items } = getParentGroup(root, path);
  const index = path[path.length - 1];
  const hasPrevious = index > 0;
  const hasNext = index < items.length - 1;
  return compact<ItemAction | false>([
    hasPrevious && 'moveUp',
    hasNext && 'moveDown',
    'duplicate',
    allowsGroups && items.length > 1 && 'wrapInGroup',
    hasPrevious && isGroupDraft(items[index - 1]) && 'moveIntoGroupAbove',
    hasNext && isGroupDraft(items[index + 1]) && 'moveIntoGroupBelow',
    path.length > 1 && 'moveOutOfGroup',
    'delete',
  ]);
}

export function applyItemAction(root: GroupDraft, path: ItemPath, action: ItemAction): GroupDraft {
  const parentPath = path.slice(0, -1);
  const index = path[path.length - 1];
  switch (action) {
    case 'moveUp':
      return moveItem(root, path, [...parentPath, index - 1]);
    case 'moveDown':
      return moveItem(root, path, [...parentPath, index + 1]);
    case 'duplicate':
      return duplicateItem(root, path);
    case 'wrapInGroup':
      return wrapItemInGroup(root, path);
    case 'moveIntoGroupAbove': {
      const groupPath = [...parentPath, index - 1];
      return moveItem(root, path, [
        ...groupPath,
        getParentGroup(root, [...groupPath, 0]).items.length,
      ]);
    }
    case 'moveIntoGroupBelow':
      // Once the item is taken out, the group below has its index.
      return moveItem(root, path, [...path, 0]);
    case 'moveOutOfGroup':
      return moveItem(root, path, [
        ...parentPath.slice(0, -1),
        parentPath[parentPath.length - 1] + 1,
      ]);
    case 'delete':
      return removeItem(root, path);
  }
}
