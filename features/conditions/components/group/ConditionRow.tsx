import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, IconAction } from '@/shared/components';
import { mergeClasses } from '@/shared/utils/merge-classes';
import { describeCondition, type ItemPath, type RowDraft } from '@candlewright/core/conditions';

import { MarkedText } from '../row/MarkedText';
import { RowProblem } from '../row/RowProblem';

import { DragHandle } from './DragHandle';
import type { GroupEditor } from './group-editor';

interface ConditionRowProps {
  row: RowDraft;
  path: ItemPath;
  isDraggable: boolean;
  editor: GroupEditor;
}

export function ConditionRow({ row, path, isDraggable, editor }: ConditionRowProps): ReactNode {
  const { t } = useTranslation('conditions');
  const review = editor.reviews.get(row) ?? {};
  const sentence = review.item && describeCondition(review.item);
  const actions = editor.listActions(path);
  return (
    <View ref={editor.getRowRef(row)} className="rounded-control bg-field">
      <View className="flex-row items-center">
        {isDraggable && <DragHandle />}
        <Pressable
          testID="condition-row"
          role="button"
          aria-label={row.text}
          accessibilityHint={sentence}
          accessibilityActions={actions.map((name) => ({ name, label: t(`actions.${name}`) }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const action = actions.find((name) => name === nativeEvent.actionName);
            if (action) editor.runAction(path, action);
          }}
          onPress={() => editor.editRow(path, row)}
          className={mergeClasses(
            'min-h-14 flex-1 justify-center py-2.5 active:opacity-60',
            !isDraggable && 'pl-3.5',
          )}
        >
          <MarkedText text={row.text} range={review.error} />
          {sentence ? (
            <AppText variant="caption" tone="muted">
              {sentence}
            </AppText>
          ) : null}
        </Pressable>
        <IconAction
          icon="dots-vertical"
          tone="muted"
          label={t('editor.rowOptions', { text: row.text })}
          onPress={() => editor.openMenu(path, row)}
        />
      </View>
      <RowProblem
        review={review}
        className="mx-1.5 mb-1.5"
        onFix={(text) => editor.setText(path, text)}
      />
    </View>
  );
}
