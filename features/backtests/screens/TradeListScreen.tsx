import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/shared/components';

import { ExportAction } from '../components/ExportAction';
import { FinishedBacktestView } from '../components/FinishedBacktestView';
import { TradeList } from '../components/trades/TradeList';
import { useBacktest } from '../hooks/useBacktest';
import { formatResultName } from '../services/result-notes';

/** Shows one instrument's curve and trades, or all trades without the `instrument` parameter. */
export function TradeListScreen(): ReactNode {
  const { t } = useTranslation('backtests');
  const { id, instrument } = useLocalSearchParams<{ id: string; instrument?: string }>();
  const source = useBacktest(id);
  const results = source.data?.status === 'done' ? source.data.results : [];
  const result = results.find(({ instrumentId }) => instrumentId === instrument);

  return (
    <ScreenFrame
      isScrollable={false}
      title={result ? formatResultName(result) : t('trades.title')}
      subtitle={source.data?.strategyName}
      headerActions={!result && <ExportAction backtest={source.data} />}
    >
      <FinishedBacktestView source={source}>
        {(backtest) => <TradeList backtest={backtest} result={result} />}
      </FinishedBacktestView>
    </ScreenFrame>
  );
}
