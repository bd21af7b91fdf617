import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RemoteView, ScreenFrame } from '@/shared/components';

import { ExportAction } from '../components/ExportAction';
import { MissingResultView } from '../components/MissingResultView';
import { BacktestProgress } from '../components/results/BacktestProgress';
import { BacktestResults } from '../components/results/BacktestResults';
import { ResultsFooter } from '../components/results/ResultsFooter';
import { useBacktest } from '../hooks/useBacktest';
import { formatDateRange } from '../services/result-format';

export function BacktestScreen(): ReactNode {
  const { t } = useTranslation('backtests');
  const { id } = useLocalSearchParams<{ id: string }>();
  const source = useBacktest(id);
  const { data } = source;

  return (
    <ScreenFrame
      title={data?.strategyName ?? t('title')}
      subtitle={data ? `${formatDateRange(data)} · ${data.rules.timeframe}` : undefined}
      headerActions={<ExportAction backtest={data} />}
      footer={data?.status === 'done' && <ResultsFooter backtest={data} />}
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
