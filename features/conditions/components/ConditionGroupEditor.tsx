import { isEqual } from 'es-toolkit';
import { type ReactNode, type Ref, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

import { ActionButton, AppText, showToast } from '@/shared/components';
import {
  findExceededSizeLimit,
  type GroupDraft,
  insertItem,
  isGroupDraft,
  type ItemPath,
  LIMIT_MESSAGES,
  MAX_CONDITION_LENGTH,
  MAX_CONDITIONS,
  replaceItem,
  reviewRows,
  type RowDraft,
  setRowText,
  wrapItemInGroup,
} from '@candlewright/core/conditions';
import type { Side, Timeframe } from '@candlewright/core/market';

import { useIndicatorListings } from '../hooks/useIndicatorListings';
import { useParseOptions } from '../hooks/useParseOptions';
import { applyItemAction, type ItemAction, listItemActions } from '../services/item-actions';

import type { GroupEditor } from './group/group-editor';
import { ItemMenuSheet } from './group/ItemMenuSheet';
import { RootGroup } from './group/RootGroup';
import { StarterConditions } from './group/StarterConditions';
import { ConditionSheet } from './row/ConditionSheet';

const BLANK_ROW: RowDraft = { id: 0, text: '' };

interface RowEdit {
  /** Differs for each opening, to reset the sheet. */
  key: number;
  /** Each change of text is applied to this tree, because the text can expand to several rows. */
  baseDraft: GroupDraft;
  path: ItemPath;
  initialText: string;
  isOpen: boolean;
}

interface ItemMenu {
  path: ItemPath;
  title: string;
  actions: ItemAction[];
  isOpen: boolean;
}

interface ConditionGroupEditorProps {
  /** Spoken by screen readers. */
  label: string;
  value: GroupDraft;
  onChange: (value: GroupDraft) => void;
  timeframe: Timeframe;
  /** The error of the group as a whole. Each row shows its own. */
  error?: string;
  /** When false, the AND/OR controls are hidden. Typed text can still produce a group. */
  allowsGroups?: boolean;
  /** Whether the one-tap conditions of an empty group are signals to buy or to sell. */
  starterSide?: Side;
  /** The enclosing scroll view, which scrolls when a row is dragged to its edge. */
  scrollRef?: AnimatedRef<ScrollView>;
  /** Receives the first row that does not parse, so that a form can scroll to it. */
  invalidRowRef?: Ref<View>;
}

export function ConditionGroupEditor({
  label,
  value,
  onChange,
  timeframe,
  error,
  allowsGroups = true,
  starterSide = 'buy',
  scrollRef,
  invalidRowRef,
}: ConditionGroupEditorProps): ReactNode {
  const { t } = useTranslation('conditions');
  const parseOptions = useParseOptions(timeframe);
  const listings = useIndicatorListings();
  const reviews = useMemo(() => reviewRows(value, parseOptions), [value, parseOptions]);
  const [rowEdit, setRowEdit] = useState<RowEdit>();
  const [menu, setMenu] = useState<ItemMenu>();
  const [deletion, setDeletion] = useState<{ before: GroupDraft; after: GroupDraft }>();

  function openRow(baseDraft: GroupDraft, path: ItemPath, initialText = ''): void {
    setRowEdit({ key: (rowEdit?.key ?? 0) + 1, baseDraft, path, initialText, isOpen: true });
  }

  function changeRowText({ baseDraft, path, initialText }: RowEdit, text: string): void {
    const nextValue = setRowText(baseDraft, path, text, parseOptions);
    const isCleared = initialText !== '' && text.trim() === '';
    if (isCleared) setDeletion({ before: baseDraft, after: nextValue });
    onChange(nextValue);
  }

  function runAction(path: ItemPath, action: ItemAction): void {
    const nextValue = applyItemAction(value, path, action);
    const limitMessage = findExceededSizeLimit(nextValue);
    // Pasted text can already be past a limit, and must stay editable.
    if (limitMessage && !findExceededSizeLimit(value)) return showToast(limitMessage);
    setDeletion(action === 'delete' ? { before: value, after: nextValue } : undefined);
    onChange(nextValue);
  }

  const listActions = (path: ItemPath): ItemAction[] => listItemActions(value, path, allowsGroups);
  const firstInvalidRow = [...reviews.keys()].find((row) => reviews.get(row)?.error);
  const editor: GroupEditor = {
    reviews,
    allowsGroups,
    canAddRow: reviews.size < MAX_CONDITIONS,
    scrollRef,
    getRowRef: (row) => (row === firstInvalidRow ? invalidRowRef : undefined),
    addRow: (path) => openRow(insertItem(value, path, BLANK_ROW), path),
    addGroup: (path) =>
      openRow(wrapItemInGroup(insertItem(value, path, BLANK_ROW), path), [...path, 0]),
    editRow: (path, row) => openRow(value, path, row.text),
    setText: (path, text) => onChange(setRowText(value, path, text, parseOptions)),
    replaceGroup: (path, group) => onChange(replaceItem(value, path, group)),
    openMenu: (path, item) => {
      setMenu({
        path,
        title: isGroupDraft(item) ? t('editor.group') : item.text.slice(0, MAX_CONDITION_LENGTH),
        actions: listActions(path),
        isOpen: true,
      });
    },
    listActions,
    runAction,
  };

  return (
    <View role="group" aria-label={label}>
      <View className="gap-2">
        {error ? (
          <AppText role="alert" aria-live="polite" variant="caption" tone="loss">
            {error}
          </AppText>
        ) : null}
        {value.items.length === 0 && (
          <StarterConditions
            side={starterSide}
            onSelect={(text) => onChange(insertItem(value, [0], { ...BLANK_ROW, text }))}
          />
        )}
        <RootGroup group={value} editor={editor} />
        {!editor.canAddRow && (
          <AppText variant="caption" tone="muted">
            {LIMIT_MESSAGES.conditionCount}
          </AppText>
        )}
        {deletion && isEqual(deletion.after, value) && (
          <View className="flex-row items-center justify-between">
            <AppText role="status" aria-live="polite" tone="muted">
              {t('editor.deleted')}
            </AppText>
            <ActionButton
              isCompact
              variant="text"
              icon="undo"
              label={t('editor.undo')}
              onPress={() => onChange(deletion.before)}
            />
          </View>
        )}
      </View>
      {rowEdit && (
        <ConditionSheet
          key={rowEdit.key}
          isOpen={rowEdit.isOpen}
          initialText={rowEdit.initialText}
          timeframe={timeframe}
          listings={listings}
          onChangeText={(text) => changeRowText(rowEdit, text)}
          onClose={() => setRowEdit({ ...rowEdit, isOpen: false })}
        />
      )}
      {menu && (
        <ItemMenuSheet
          isOpen={menu.isOpen}
          title={menu.title}
          actions={menu.actions}
          onSelect={(action) => runAction(menu.path, action)}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </View>
  );
}
