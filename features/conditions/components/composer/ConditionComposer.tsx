import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionButton, AppText } from '@/shared/components';
import {
  type Comparator,
  type Condition,
  createDefaultCondition,
  describeComparator,
  formatCondition,
  getRefOutput,
  isConditionGroup,
  isIndicatorRef,
  normalizeCondition,
  type Operand,
  parseConditionItem,
} from '@candlewright/core/conditions';
import type { Timeframe } from '@candlewright/core/market';

import type { IndicatorListings } from '../../hooks/useIndicatorListings';
import { useParseOptions } from '../../hooks/useParseOptions';

import { ChipSelect } from './ChipSelect';
import { IndicatorList } from './IndicatorList';
import { OperandEditor } from './OperandEditor';

const COMPARATORS_BY_USE: readonly Comparator[] = [
  'gt',
  'lt',
  'crossAbove',
  'crossBelow',
  'eq',
  'gte',
  'lte',
];

interface ConditionComposerProps {
  text: string;
  onChangeText: (text: string) => void;
  timeframe: Timeframe;
  listings: IndicatorListings;
  /** What `text` means, or what is wrong with it. */
  feedback: ReactNode;
  /** Switches to typing. */
  onType: () => void;
}

/** A time, a weekday or a pattern has no meaning beside the previous right side. */
function replaceLeftSide(condition: Condition, left: Operand): Condition {
  const previousKey = isIndicatorRef(condition.left) ? condition.left.key : undefined;
  if (isIndicatorRef(left) && left.key !== previousKey) {
    const { unit } = getRefOutput(left);
    if (unit !== undefined && unit !== 'percent') return createDefaultCondition(left);
  }
  return { ...condition, left };
}

/** Edits the text of a row by tapping. */
export function ConditionComposer({
  text,
  onChangeText,
  timeframe,
  listings,
  feedback,
  onType,
}: ConditionComposerProps): ReactNode {
  const { t } = useTranslation('conditions');
  const { instruments } = useParseOptions(timeframe);
  // The tree is kept, because its text does not parse while a field is empty or out of range.
  const [lastEdit, setLastEdit] = useState<{ condition: Condition; text: string }>();
  // Parsed without `timeframe`, so that an unsuitable time frame can be corrected here.
  const item =
    lastEdit?.text === text ? lastEdit.condition : parseConditionItem(text, { instruments }).data;

  function setCondition(condition: Condition): void {
    const nextText = formatCondition(normalizeCondition(condition));
    setLastEdit({ condition, text: nextText });
    onChangeText(nextText);
  }

  if (text.trim() === '') {
    return (
      <IndicatorList
        timeframe={timeframe}
        listings={listings}
        onSelect={(indicator) => setCondition(createDefaultCondition(indicator))}
      />
    );
  }
  if (!item || isConditionGroup(item)) {
    return (
      <ScrollView contentContainerClassName="gap-3">
        {feedback}
        <AppText tone="muted">
          {t(item ? 'composer.severalConditions' : 'composer.unreadable')}
        </AppText>
        <ActionButton
          isCompact
          variant="secondary"
          label={t('composer.keepTyping')}
          onPress={onType}
        />
        {!item && (
          <ActionButton
            isCompact
            variant="text"
            label={t('composer.startAgain')}
            onPress={() => onChangeText('')}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      <View className="gap-1 border-b border-divider pb-1 pt-2">
        <AppText variant="heading" numberOfLines={2}>
          {text}
        </AppText>
        {feedback}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 pb-4">
        <OperandEditor
          label={t('composer.left')}
          operand={item.left}
          otherSide={item.right}
          onChange={(left) => setCondition(replaceLeftSide(item, left))}
          timeframe={timeframe}
          listings={listings}
        />
        <View className="border-y border-divider py-3">
          <ChipSelect
            label={t('composer.comparator')}
            choices={COMPARATORS_BY_USE.map((comparator) => ({
              value: comparator,
              label: describeComparator({ ...item, comparator }),
            }))}
            value={item.comparator}
            onChange={(comparator) => setCondition({ ...item, comparator })}
          />
        </View>
        <OperandEditor
          label={t('composer.right')}
          operand={item.right}
          otherSide={item.left}
          onChange={(right) => setCondition({ ...item, right })}
          timeframe={timeframe}
          listings={listings}
        />
      </ScrollView>
    </>
  );
}
