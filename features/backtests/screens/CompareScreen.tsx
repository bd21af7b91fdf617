import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/shared/components';

import { RunComparison } from '../components/compare/RunComparison';
import { FinishedBacktestView } from '../components/FinishedBacktestView';
import { useBacktest } from '../hooks/useBacktest';

export function CompareScreen(): ReactNode {
  const { t } = useTranslation('backtests');
  const params = useLocalSearchParams<{ first: string; second: string }>();
  const firstSource = useBacktest(params.first);
  const secondSource = useBacktest(params.second);
  return (
    <ScreenFrame title={t('compare.title')} subtitle={secondSource.data?.strategyName}>
      <FinishedBacktestView source={firstSource}>
        {(first) => (
          <FinishedBacktestView source={secondSource}>
            {(second) => <RunComparison runs={[first, second]} />}
          </FinishedBacktestView>
        )}
      </FinishedBacktestView>
    </ScreenFrame>
  );
}
