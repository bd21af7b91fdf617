import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon, AppText } from '@/shared/components';
import {
  type Condition,
  type ConditionGroup,
  describeCondition,
  formatCalendarConstant,
  formatOperand,
  hasUnit,
  type Operand,
} from '@candlewright/core/conditions';
import type { ConditionSnapshot } from '@candlewright/core/evaluation';
import { formatNumber, formatPercent, MISSING_VALUE } from '@candlewright/core/format';

import { ConditionOutline } from './ConditionOutline';

const DECIMAL_COUNTS = [2, 4, 6];
const SIDES = ['left', 'right'] as const;

/** Returns the fewest decimals that tell the sides apart, since they are close at a crossing. */
function chooseDecimals({ left, right }: ConditionSnapshot): number {
  if (Number.isInteger(left) && Number.isInteger(right)) return 0;
  const distinctCount = DECIMAL_COUNTS.find(
    (decimals) => formatNumber(left, { decimals }) !== formatNumber(right, { decimals }),
  );
  return distinctCount ?? DECIMAL_COUNTS[0];
}

function formatValue(value: number | null, operand: Operand, decimals: number): string {
  if (value === null) return MISSING_VALUE;
  if (hasUnit(operand, 'percent')) return formatPercent(value, { decimals });
  return formatCalendarConstant(value, operand) ?? formatNumber(value, { decimals });
}

function SnapshotRow({
  condition,
  snapshot,
}: {
  condition: Condition;
  snapshot: ConditionSnapshot;
}): ReactNode {
  const { t } = useTranslation('conditions');
  const decimals = chooseDecimals(snapshot);
  return (
    <View className="flex-row gap-2.5">
      <View
        accessible
        role="img"
        aria-label={t(snapshot.isTrue ? 'values.met' : 'values.notMet')}
        className="pt-px"
      >
        <AppIcon
          name={snapshot.isTrue ? 'check-circle' : 'minus-circle-outline'}
          tone={snapshot.isTrue ? 'gain' : 'muted'}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText>{describeCondition(condition)}</AppText>
        {SIDES.filter((side) => typeof condition[side] !== 'number').map((side) => (
          <View key={side} accessible className="flex-row justify-between gap-3">
            <AppText variant="caption" tone="muted" className="flex-1">
              {formatOperand(condition[side])}
            </AppText>
            <AppText variant="label" isNumeric>
              {formatValue(snapshot[side], condition[side], decimals)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

interface ConditionValuesProps {
  group: ConditionGroup;
  /** In the order of `listConditions(group)`. */
  snapshots: readonly ConditionSnapshot[];
}

/** Shows whether each condition was met on one bar, and the values that it compared. */
export function ConditionValues({ group, snapshots }: ConditionValuesProps): ReactNode {
  return (
    <ConditionOutline
      group={group}
      renderCondition={(condition, index) =>
        index < snapshots.length ? (
          <SnapshotRow condition={condition} snapshot={snapshots[index]} />
        ) : (
          <AppText>{describeCondition(condition)}</AppText>
        )
      }
    />
  );
}
