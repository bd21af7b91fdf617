import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FinishedBacktestView, useBacktest } from '@/features/backtests';
import { RemoteView, ScreenFrame } from '@/shared/components';

import { LuckProgress } from '../components/LuckProgress';
import { LuckResults } from '../components/LuckResults';
import { useLuckCheck } from '../hooks/useLuckCheck';

export function LuckScreen(): ReactNode {
  const { t } = useTranslation('luck');
  const { backtestId } = useLocalSearchParams<{ backtestId: string }>();
  const backtestSource = useBacktest(backtestId);
  const checkSource = useLuckCheck(backtestId);
  return (
    <ScreenFrame title={t('title')} subtitle={backtestSource.data?.strategyName}>
      <FinishedBacktestView source={backtestSource}>
        {(backtest) => (
          <RemoteView source={checkSource}>
            {(check) =>
              check?.status === 'done' ? (
                <LuckResults backtest={backtest} result={check.result} />
              ) : (
                <LuckProgress backtestId={backtestId} job={check} />
              )
            }
          </RemoteView>
        )}
      </FinishedBacktestView>
    </ScreenFrame>
  );
}
