import { cloneDeep } from 'es-toolkit';

import type { ItemPath } from '../condition-tree';
import { parseConditionItem } from '../text/parse';
import type { ParseOptions } from '../text/parse-options';

import { createItemDraft, type GroupDraft, isGroupDraft, type ItemDraft } from './group-draft';

// Each edit returns a new root and shares the items that it does not touch. None checks the limits.

function createPathError(path: ItemPath): RangeError {
  return new RangeError(`path [${path.join(', ')}] is outside the condition tree`);
}

function getItem(root: GroupDraft, path: ItemPath): ItemDraft {
  return path.reduce<ItemDraft>((parent, index) => {
    if (!isGroupDraft(parent) || !(index in parent.items)) throw createPathError(path);
    return parent.items[index];
  }, root);
}

export function getParentGroup(root: GroupDraft, path: ItemPath): GroupDraft {
  const parent = getItem(root, path.slice(0, -1));
  if (path.length === 0 || !isGroupDraft(parent)) throw createPathError(path);
  return parent;
}

/** Gives a new id to each of `newItems` whose id is already taken. */
function assignUniqueIds(newItems: ItemDraft[], siblings: ItemDraft[]): ItemDraft[] {
  const takenIds = new Set(siblings.map(({ id }) => id));
  return newItems.map((item) => {
    const id = takenIds.has(item.id) ? Math.max(...takenIds) + 1 : item.id;
    takenIds.add(id);
    return { ...item, id };
  });
}

function spliceItems(
  root: GroupDraft,
  path: ItemPath,
  deleteCount: number,
  newItems: ItemDraft[],
): GroupDraft {
  const parent = getParentGroup(root, path);
  const index = path[path.length - 1];
  if (index < 0 || index + deleteCount > parent.items.length) throw createPathError(path);
  const items = [...parent.items];
  items.splice(index, deleteCount);
  items.splice(index, 0, ...assignUniqueIds(newItems, items));
  return replaceItem(root, path.slice(0, -1), { ...parent, items });
}

/** The last index of `path` may equal the group's length, to append. */
export function insertItem(root: GroupDraft, path: ItemPath, item: ItemDraft): GroupDraft {
  return spliceItems(root, path, 0, [item]);
}

export function replaceItem(root: GroupDraft, path: ItemPath, item: ItemDraft): GroupDraft {
  if (path.length === 0 && isGroupDraft(item)) return item;
  return spliceItems(root, path, 1, [item]);
}

function removeEmptyGroups(group: GroupDraft): GroupDraft {
  const items = group.items
    .map((item) => (isGroupDraft(item) ? removeEmptyGroups(item) : item))
    .filter((item) => !isGroupDraft(item) || item.items.length > 0);
  return { ...group, items };
}

/** Also removes a nested group that this leaves empty. */
export function removeItem(root: GroupDraft, path: ItemPath): GroupDraft {
  return removeEmptyGroups(spliceItems(root, path, 1, []));
}

/** `targetPath` addresses the tree with the item taken out, and with its group still in place. */
export function moveItem(root: GroupDraft, sourcePath: ItemPath, targetPath: ItemPath): GroupDraft {
  return removeEmptyGroups(
    insertItem(spliceItems(root, sourcePath, 1, []), targetPath, getItem(root, sourcePath)),
  );
}

export function duplicateItem(root: GroupDraft, path: ItemPath): GroupDraft {
  const nextPath = [...path.slice(0, -1), path[path.length - 1] + 1];
  return insertItem(root, nextPath, cloneDeep(getItem(root, path)));
}

/** Puts the item in a group of its own, with the connective that its parent does not have. */
export function wrapItemInGroup(root: GroupDraft, path: ItemPath): GroupDraft {
  const item = getItem(root, path);
  const op = getParentGroup(root, path).op === 'and' ? 'or' : 'and';
  return replaceItem(root, path, { id: item.id, op, items: [item] });
}

/**
 * Text that parses is stored in canonical form, with a row for each condition. Other text is kept
 * as it is, and blank text removes the row.
 */
export function setRowText(
  root: GroupDraft,
  path: ItemPath,
  text: string,
  options?: ParseOptions,
): GroupDraft {
  if (text.trim() === '') return removeItem(root, path);
  const { id } = getItem(root, path);
  const { data } = parseConditionItem(text, options);
  const item = data ? createItemDraft(data, id) : { id, text };
  if (!isGroupDraft(item)) return replaceItem(root, path, item);

  if (path.length === 1 && root.items.length === 1) return { ...item, id: root.id };
  return spliceItems(
    root,
    path,
    1,
    item.op === getParentGroup(root, path).op ? item.items : [item],
  );
}
