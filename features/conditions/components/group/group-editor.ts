import type { Ref } from 'react';
import type { ScrollView, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

import type {
  GroupDraft,
  ItemDraft,
  ItemPath,
  RowDraft,
  RowReview,
} from '@candlewright/core/conditions';

import type { ItemAction } from '../../services/item-actions';

/** What `ConditionGroupEditor` passes to each of its groups and rows. */
export interface GroupEditor {
  reviews: ReadonlyMap<RowDraft, RowReview>;
  allowsGroups: boolean;
  /** False at the limit on the number of conditions. */
  canAddRow: boolean;
  scrollRef?: AnimatedRef<ScrollView>;
  getRowRef: (row: RowDraft) => Ref<View> | undefined;
  addRow: (path: ItemPath) => void;
  addGroup: (path: ItemPath) => void;
  editRow: (path: ItemPath, row: RowDraft) => void;
  setText: (path: ItemPath, text: string) => void;
  replaceGroup: (path: ItemPath, group: GroupDraft) => void;
  openMenu: (path: ItemPath, item: ItemDraft) => void;
  listActions: (path: ItemPath) => ItemAction[];
  runAction: (path: ItemPath, action: ItemAction) => void;
}
