import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components';
import {
  type Condition,
  type ConditionGroup,
  isConditionGroup,
  listConditions,
} from '@candlewright/core/conditions';

interface ConditionOutlineProps {
  group: ConditionGroup;
  /** `conditionIndex` is the index in `listConditions` of the root group. */
  renderCondition: (condition: Condition, conditionIndex: number) => ReactNode;
  startIndex?: number;
}

/** Lays out a read-only group, with its connective between items and nested groups indented. */
export function ConditionOutline({
  group,
  renderCondition,
  startIndex = 0,
}: ConditionOutlineProps): ReactNode {
  const { t } = useTranslation('conditions');
  return (
    <View className="gap-1.5">
      {group.items.map((item, index) => {
        const conditionIndex =
          startIndex + listConditions({ ...group, items: group.items.slice(0, index) }).length;
        return (
          <Fragment key={index}>
            {index > 0 && (
              <AppText variant="label" tone="brand">
                {t(`connective.${group.op}`)}
              </AppText>
            )}
            {isConditionGroup(item) ? (
              <View className="border-l-2 border-divider pl-3">
                <ConditionOutline
                  group={item}
                  renderCondition={renderCondition}
                  startIndex={conditionIndex}
                />
              </View>
            ) : (
              renderCondition(item, conditionIndex)
            )}
          </Fragment>
        );
      })}
    </View>
  );
}
