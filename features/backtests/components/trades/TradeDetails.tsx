import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConditionValues } from '@/features/conditions';
import { AppText, getSignTone, Notice, HeadlineFigure, Panel } from '@/shared/components';
import type { FinishedBacktest } from '@candlewright/core/backtests';
import { formatRupees } from '@candlewright/core/format';

import { formatReturn, formatTradeTime } from '../../services/result-format';
import type { TradeDetail } from '../../services/results.service';
import { getTradedInstrument } from '../../services/traded-instrument';

import { TradeChartPanel } from './TradeChartPanel';
import { TradeFactsPanel } from './TradeFactsPanel';

export function TradeDetails({
  backtest,
  trade,
  entryValues,
}: TradeDetail & { backtest: FinishedBacktest }): ReactNode {
  const { t } = useTranslation('backtests');
  const { rules } = backtest;
  const { tickSize } = getTradedInstrument(backtest, trade.instrumentId);
  return (
    <>
      <Panel>
        <HeadlineFigure
          label={t('costs.netPnl')}
          value={formatRupees(trade.netPnl, { signed: true })}
          tone={getSignTone(trade.netPnl)}
          explanation={`${t(`exitReasons.${trade.exitReason}`)} · ${t('beforeCosts', { value: formatReturn(trade.pnlPct) })}`}
        />
      </Panel>
      {trade.marks.map((mark) => (
        <Notice key={mark} message={t(`trade.marks.${mark}`)} />
      ))}
      <TradeChartPanel backtest={backtest} trade={trade} />
      <Panel title={t('trade.whyTitle')} testID="entry-values">
        <ConditionValues group={rules.entry} snapshots={entryValues} />
        <AppText variant="caption" tone="muted">
          {t('trade.whySubtitle', { time: formatTradeTime(trade.entryBarTime, rules.timeframe) })}
        </AppText>
      </Panel>
      <TradeFactsPanel trade={trade} rules={rules} tickSize={tickSize} />
    </>
  );
}
