import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RemoteView, ScreenFrame } from '@/shared/components';
import type { FinishedBacktest } from '@candlewright/core/backtests';
import { formatCount } from '@candlewright/core/format';

import { MissingResultView } from '../components/MissingResultView';
import { TradeDetails } from '../components/trades/TradeDetails';
import { TradePager } from '../components/trades/TradePager';
import { useBacktest } from '../hooks/useBacktest';
import { useTradeDetail } from '../hooks/useTradeDetail';
import { formatResultName } from '../services/result-notes';
import { findResultOfTrade, getTradeRange } from '../services/trade-ranges';

function TradeLoader({
  backtest,
  tradeIndex,
}: {
  backtest: FinishedBacktest;
  tradeIndex: number;
}): ReactNode {
  return (
    <RemoteView source={useTradeDetail(backtest, tradeIndex)}>
      {(detail) => <TradeDetails backtest={backtest} {...detail} />}
    </RemoteView>
  );
}

export function TradeScreen(): ReactNode {
  const { t } = useTranslation('backtests');
  const router = useRouter();
  const params = useLocalSearchParams<{ id: string; tradeIndex: string }>();
  const tradeIndex = Number(params.tradeIndex);
  const source = useBacktest(params.id);
  const backtest = source.data?.status === 'done' ? source.data : undefined;
  const result = backtest && findResultOfTrade(backtest.results, tradeIndex);

  if (!backtest || !result) {
    return (
      <ScreenFrame title={t('trade.title')}>
        <RemoteView source={source}>{() => <MissingResultView />}</RemoteView>
      </ScreenFrame>
    );
  }

  const tradeRange = getTradeRange(backtest.results, result.instrumentId);
  return (
    <ScreenFrame
      title={formatResultName(result)}
      subtitle={t('trade.position', {
        number: formatCount(tradeIndex - tradeRange.startIndex + 1),
        total: formatCount(result.metrics.trades),
      })}
      footer={
        <TradePager
          tradeIndex={tradeIndex}
          tradeRange={tradeRange}
          onChange={(index) => router.setParams({ tradeIndex: String(index) })}
        />
      }
    >
      <TradeLoader backtest={backtest} tradeIndex={tradeIndex} />
    </ScreenFrame>
  );
}
