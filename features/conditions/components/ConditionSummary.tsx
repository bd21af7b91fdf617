import type { ReactNode } from 'react';

import { AppText } from '@/shared/components';
import { type ConditionGroup, describeCondition } from '@candlewright/core/conditions';

import { ConditionOutline } from './ConditionOutline';

/** Shows each condition of `group` as a sentence. */
export function ConditionSummary({ group }: { group: ConditionGroup }): ReactNode {
  return (
    <ConditionOutline
      group={group}
      renderCondition={(condition) => <AppText>{describeCondition(condition)}</AppText>}
    />
  );
}
