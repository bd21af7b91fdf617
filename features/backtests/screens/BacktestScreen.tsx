import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, RemoteView, ScreenFrame } from '@/shared/components';

import { ExportAction } from '../components/ExportAction';
import { MissingResultView } from '../components/MissingResultView';
import { BacktestProgress } from '../components/results/BacktestProgress';
import { BacktestResults } from '../components/results/BacktestResults';
import { useBacktest } from '../hooks/useBacktest';
import { formatDateRange } from '../services/result-format';

export function BacktestScreen(): ReactNode {
  const { t } = useTranslation('backtests');
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const source = useBacktest(id);
  const { data } = source;
  const hasTrades = data?.status === 'done' && data.summary.metrics.trades > 0;

  return (
    <ScreenFrame
      title={data?.strategyName ?? t('title')}
      subtitle={data ? `${formatDateRange(data)} · ${data.rules.timeframe}` : undefined}
      headerActions={<ExportAction backtest={data} />}
      footer={
        hasTrades && (
          <>
            <ActionButton
              icon="dice-multiple-outline"
              label={t('luck')}
              onPress={() => router.push(`/luck/${id}`)}
            />
            <AppText variant="caption" tone="muted" className="-my-1 text-center">
              {t('luckHint')}
            </AppText>
          </>
        )
      }
    >
      <RemoteView source={source}>
        {(backtest) => {
          if (!backtest) return <MissingResultView />;
          return backtest.status === 'done' ? (
            <BacktestResults backtest={backtest} />
          ) : (
            <BacktestProgress backtest={backtest} />
          );
        }}
      </RemoteView>
    </ScreenFrame>
  );
}
