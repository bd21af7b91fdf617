import { cloneDeep } from 'es-toolkit';

import {
  type ConditionGroup,
  type ConditionItem,
  isConditionGroup,
  type ItemPath,
} from '../condition-tree';

// Each edit returns a new root and shares the items that it does not touch. None checks the limits.

function createPathError(path: ItemPath): RangeError {
  return new RangeError(`path [${path.join(', ')}] is outside the condition tree`);
}

export function getItem(root: ConditionGroup, path: ItemPath): ConditionItem {
  return path.reduce<ConditionItem>((parent, index) => {
    if (!isConditionGroup(parent) || !(index in parent.items)) throw createPathError(path);
    return parent.items[index];
  }, root);
}

function spliceItems(
  root: ConditionGroup,
  path: ItemPath,
  deleteCount: number,
  newItems: ConditionItem[],
): ConditionGroup {
  const parentPath = path.slice(0, -1);
  const index = path.at(-1) ?? -1;
  const parent = getItem(root, parentPath);
  if (!isConditionGroup(parent) || index < 0 || index + deleteCount > parent.items.length) {
    throw createPathError(path);
  }
  const items = [...parent.items];
  items.splice(index, deleteCount, ...newItems);
  return replaceItem(root, parentPath, { ...parent, items });
}

/** The last index of `path` may equal the group's length, to append. */
export function insertItem(
  root: ConditionGroup,
  path: ItemPath,
  item: ConditionItem,
): ConditionGroup {
  return spliceItems(root, path, 0, [item]);
}

export function replaceItem(
  root: ConditionGroup,
  path: ItemPath,
  item: ConditionItem,
): ConditionGroup {
  if (path.length === 0 && isConditionGroup(item)) return item;
  return spliceItems(root, path, 1, [item]);
}

/** Keeps a group that becomes empty, so that `insertItem` at the same path undoes the removal. */
export function removeItem(root: ConditionGroup, path: ItemPath): ConditionGroup {
  return spliceItems(root, path, 1, []);
}

/** `targetPath` is the item's path in the returned tree. */
export function moveItem(
  root: ConditionGroup,
  sourcePath: ItemPath,
  targetPath: ItemPath,
): ConditionGroup {
  return insertItem(removeItem(root, sourcePath), targetPath, getItem(root, sourcePath));
}

export function duplicateItem(root: ConditionGroup, path: ItemPath): ConditionGroup {
  const item = getItem(root, path);
  return spliceItems(root, path, 1, [item, cloneDeep(item)]);
}
