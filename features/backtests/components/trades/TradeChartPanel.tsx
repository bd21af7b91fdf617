import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CandleChart } from '@/shared/charts';
import { AppText, MessageView, Panel, RemoteView } from '@/shared/components';
import { useCallQuery } from '@/shared/hooks/useCallQuery';
import type { FinishedBacktest } from '@candlewright/core/backtests';
import {
  BROKER_NAMES,
  type Candles,
  createCandlesFromRows,
  getOppositeSide,
} from '@candlewright/core/market';
import { getCandlesCall } from '@candlewright/core/market-data';
import type { Trade } from '@candlewright/core/metrics';
import { calculateStopPrice } from '@candlewright/core/simulation';

import { planTradeChart, sliceAroundTrade } from '../../services/trade-chart';
import { getTradedInstrument } from '../../services/traded-instrument';

export function TradeChartPanel({
  backtest,
  trade,
}: {
  backtest: FinishedBacktest;
  trade: Trade;
}): ReactNode {
  const { t } = useTranslation('backtests');
  const { rules, asOf } = backtest;
  const {
    id: instrumentId,
    name,
    tickSize,
    isContinuous,
  } = getTradedInstrument(backtest, trade.instrumentId);
  const plan = planTradeChart(trade, rules.timeframe, asOf);
  const source = useCallQuery(
    getCandlesCall,
    { ...plan, instrumentId, isContinuous },
    { staleTime: Infinity },
  );

  const markers = [
    { time: trade.entryTime, price: trade.entryPrice, side: rules.side, label: t('trade.entry') },
    {
      time: trade.exitTime,
      price: trade.exitPrice,
      side: getOppositeSide(rules.side),
      label: t('trade.exit'),
    },
  ];
  // A stop that never trailed is drawn once.
  const levels = uniqBy(
    [
      { price: trade.targetPrice, label: t('trade.target'), tone: 'gain' },
      { price: calculateStopPrice(rules, trade.entryPrice), label: t('trade.stop'), tone: 'loss' },
      { price: trade.stopPrice, label: t('trade.trailedStop'), tone: 'brand' },
    ] as const,
    ({ price }) => price,
  );

  function renderChart(candles: Candles | null): ReactNode {
    if (!candles)
      return (
        <MessageView
          icon="chart-line-variant"
          title={t('trade.noChart')}
          message={t('trade.chartMismatch')}
        />
      );
    return (
      <CandleChart
        label={name}
        candles={candles}
        timeframe={plan.timeframe}
        tickSize={tickSize}
        markers={markers}
        levels={levels}
      />
    );
  }

  return (
    // The minimum height keeps the content below from moving when the candles load.
    <Panel className="min-h-[384px]">
      <RemoteView source={source}>
        {({ rows, source: { broker } }) => (
          <>
            {renderChart(sliceAroundTrade(createCandlesFromRows(rows), trade))}
            <AppText variant="caption" tone="muted">
              {t('trade.chart', { timeframe: plan.timeframe, broker: BROKER_NAMES[broker] })}
            </AppText>
          </>
        )}
      </RemoteView>
    </Panel>
  );
}
