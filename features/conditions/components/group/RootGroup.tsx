import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { ActionButton, AppText, ChoiceBar, IconAction } from '@/shared/components';
import {
  type GroupDraft,
  isGroupDraft,
  type ItemDraft,
  type ItemPath,
  MAX_GROUP_DEPTH,
} from '@candlewright/core/conditions';

import { ConditionRow } from './ConditionRow';
import { DragHandle } from './DragHandle';
import type { GroupEditor } from './group-editor';

const CONNECTIVES = ['and', 'or'] as const;

interface GroupProps {
  group: GroupDraft;
  path: ItemPath;
  editor: GroupEditor;
}

function getItemKey({ id }: ItemDraft): string {
  return String(id);
}

function ConnectiveBar({ group, path, editor }: GroupProps): ReactNode {
  const { t } = useTranslation('conditions');
  return (
    <ChoiceBar
      label={t('editor.match')}
      choices={CONNECTIVES.map((value) => ({
        value,
        label: t(path.length === 0 ? `editor.${value}` : `editor.nested.${value}`),
      }))}
      value={group.op}
      onChange={(op) => editor.replaceGroup(path, { ...group, op })}
    />
  );
}

function AddButtons({ group, path, editor }: GroupProps): ReactNode {
  const { t } = useTranslation('conditions');
  const newPath = [...path, group.items.length];
  const isRoot = path.length === 0;
  if (!editor.canAddRow) return null;
  return (
    <View className="flex-row flex-wrap justify-between">
      <ActionButton
        isCompact
        icon="plus"
        variant={isRoot ? 'secondary' : 'text'}
        className={isRoot ? 'grow' : undefined}
        label={t(isRoot ? 'editor.addCondition' : 'editor.nested.add')}
        accessibilityLabel={isRoot ? undefined : t('editor.addToGroup')}
        onPress={() => editor.addRow(newPath)}
      />
      {editor.allowsGroups && group.items.length > 0 && newPath.length < MAX_GROUP_DEPTH && (
        <ActionButton
          isCompact
          variant="text"
          label={t(isRoot ? 'editor.addGroup' : 'editor.addSubgroup')}
          onPress={() => editor.addGroup(newPath)}
        />
      )}
    </View>
  );
}

function SortableItems({ group, path, editor }: GroupProps): ReactNode {
  const isDraggable = group.items.length > 1;
  return (
    <Sortable.Grid
      customHandle
      data={group.items}
      keyExtractor={getItemKey}
      rowGap={8}
      overDrag="vertical"
      activeItemScale={1.02}
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      scrollableRef={editor.scrollRef}
      onDragEnd={({ data }) => editor.replaceGroup(path, { ...group, items: data })}
      renderItem={({ item, index }) =>
        isGroupDraft(item) ? (
          <NestedGroup
            group={item}
            path={[...path, index]}
            isDraggable={isDraggable}
            editor={editor}
          />
        ) : (
          <ConditionRow
            row={item}
            path={[...path, index]}
            isDraggable={isDraggable}
            editor={editor}
          />
        )
      }
    />
  );
}

function NestedGroup({ isDraggable, ...props }: GroupProps & { isDraggable: boolean }): ReactNode {
  const { t } = useTranslation('conditions');
  const { group, path, editor } = props;
  return (
    <View
      role="group"
      aria-label={t('editor.group')}
      className="gap-1 rounded-card border border-divider bg-card px-1.5 pb-0.5"
    >
      <View className="-mr-1.5 min-h-14 flex-row items-center">
        {isDraggable && (
          <View className="-ml-1.5">
            <DragHandle />
          </View>
        )}
        <View className="flex-1">
          <ConnectiveBar {...props} />
        </View>
        <IconAction
          icon="dots-vertical"
          tone="muted"
          label={t('editor.groupOptions')}
          onPress={() => editor.openMenu(path, group)}
        />
      </View>
      <SortableItems {...props} />
      <AddButtons {...props} />
    </View>
  );
}

export function RootGroup({ group, editor }: Omit<GroupProps, 'path'>): ReactNode {
  const { t } = useTranslation('conditions');
  const props = { group, path: [], editor };
  const hasSeveralItems = group.items.length > 1;
  return (
    <View className="gap-2">
      {hasSeveralItems && editor.allowsGroups && <ConnectiveBar {...props} />}
      {hasSeveralItems && !editor.allowsGroups && (
        <AppText variant="caption" tone="muted">
          {t('editor.allMustBeTrue')}
        </AppText>
      )}
      {group.items.length > 0 && <SortableItems {...props} />}
      <AddButtons {...props} />
    </View>
  );
}
