import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Panel, ValueRow } from '@/shared/components';
import { formatCount, formatPrice, formatRupees } from '@candlewright/core/format';
import { parseInstrumentId } from '@candlewright/core/market';
import type { Trade } from '@candlewright/core/metrics';
import type { StrategyRules } from '@candlewright/core/strategies';

import { formatReturn, formatTradeTime } from '../../services/result-format';

interface TradeFactsPanelProps {
  trade: Trade;
  rules: StrategyRules;
  tickSize: number;
}

export function TradeFactsPanel({ trade, rules, tickSize }: TradeFactsPanelProps): ReactNode {
  const { t } = useTranslation('backtests');
  const unit = parseInstrumentId(trade.instrumentId).expiry ? 'lots' : 'shares';
  return (
    <Panel title={t('trade.detailsTitle')}>
      <ValueRow
        label={t('trade.entry')}
        value={formatPrice(trade.entryPrice, tickSize)}
        explanation={formatTradeTime(trade.entryTime, rules.timeframe)}
      />
      <ValueRow
        label={t('trade.exit')}
        value={formatPrice(trade.exitPrice, tickSize)}
        explanation={formatTradeTime(trade.exitTime, rules.timeframe)}
      />
      <View className="h-px bg-divider" />
      <ValueRow
        label={t(`sides.${rules.side}`)}
        value={t(`trade.${unit}`, { count: trade.quantity, total: formatCount(trade.quantity) })}
      />
      <ValueRow
        label={t(rules.trailingSlPct ? 'trade.trailedStop' : 'trade.stop')}
        value={formatPrice(trade.stopPrice, tickSize)}
      />
      <ValueRow label={t('trade.target')} value={formatPrice(trade.targetPrice, tickSize)} />
      <ValueRow label={t('trade.barsHeld')} value={formatCount(trade.holdBars)} />
      <ValueRow label={t('trade.bestExcursion')} value={formatReturn(trade.bestExcursionPct)} />
      <ValueRow label={t('trade.worstExcursion')} value={formatReturn(trade.worstExcursionPct)} />
      <ValueRow label={t('costs.grossPnl')} value={formatRupees(trade.pnl, { signed: true })} />
      <ValueRow label={t('costs.title')} value={formatRupees(-trade.costs)} />
    </Panel>
  );
}
