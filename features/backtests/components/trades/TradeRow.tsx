import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppIcon, AppText, getSignTone } from '@/shared/components';
import { formatPrice } from '@candlewright/core/format';
import type { Timeframe } from '@candlewright/core/market';
import type { Trade } from '@candlewright/core/metrics';

import { formatReturn, formatTradeTime } from '../../services/result-format';

interface TradeRowProps {
  trade: Trade;
  timeframe: Timeframe;
  tickSize: number;
  /** Shown in a list of several instruments. */
  instrumentName?: string;
  onPress: () => void;
}

export function TradeRow({
  trade,
  timeframe,
  tickSize,
  instrumentName,
  onPress,
}: TradeRowProps): ReactNode {
  const { t } = useTranslation('backtests');
  const entryTime = formatTradeTime(trade.entryTime, timeframe);
  const prices = `${formatPrice(trade.entryPrice, tickSize)} → ${formatPrice(trade.exitPrice, tickSize)}`;
  return (
    <Pressable
      role="button"
      testID="trade-row"
      onPress={onPress}
      className="mb-2 min-h-16 flex-row items-center gap-2 rounded-control bg-card px-4 py-2 active:bg-field"
    >
      <View className="flex-1">
        <AppText variant="strong">{instrumentName ?? entryTime}</AppText>
        <AppText variant="caption" tone="muted">
          {instrumentName ? entryTime : prices}
        </AppText>
      </View>
      <View className="items-end">
        <View className="flex-row items-center gap-1">
          {trade.marks.length > 0 && (
            <View role="img" aria-label={t('trades.marked')}>
              <AppIcon name="flag-outline" tone="note" size={16} />
            </View>
          )}
          <AppText variant="strong" isNumeric tone={getSignTone(trade.pnlPct)}>
            {formatReturn(trade.pnlPct)}
          </AppText>
        </View>
        <AppText variant="caption" tone="muted">
          {t(`exitReasons.${trade.exitReason}`)}
        </AppText>
      </View>
    </Pressable>
  );
}
