import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Panel, StatusPill } from '@/shared/components';
import { type Criterion, type Verdict, VERDICT_THRESHOLDS } from '@candlewright/core/luck';

interface CriterionPanelProps extends PropsWithChildren {
  criterion: Criterion;
  verdict: Verdict;
}

export function CriterionPanel({
  criterion,
  verdict: { failedCriteria },
  children,
}: CriterionPanelProps): ReactNode {
  const { t } = useTranslation('luck');
  const isFailed = failedCriteria?.includes(criterion);
  return (
    <Panel testID={`luck-${criterion}`}>
      <View className="flex-row items-center gap-2">
        <AppText role="heading" variant="heading" className="flex-1">
          {t(`${criterion}.title`)}
        </AppText>
        {failedCriteria && (
          <StatusPill
            label={t(isFailed ? 'failed' : 'passed')}
            tone={isFailed ? 'brand' : 'gain'}
          />
        )}
      </View>
      {children}
      {failedCriteria && (
        <AppText variant="label" tone="muted">
          {t(`${criterion}.threshold`, VERDICT_THRESHOLDS)}
        </AppText>
      )}
    </Panel>
  );
}
