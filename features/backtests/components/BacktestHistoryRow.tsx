import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppIcon, AppText, getSignTone, StatusPill } from '@/shared/components';
import type { Backtest } from '@candlewright/core/backtests';
import { formatCount, formatDateTime } from '@candlewright/core/format';

import { formatDateRange, formatReturn } from '../services/result-format';

const TONE_BY_STATUS = {
  queued: 'brand',
  running: 'brand',
  failed: 'loss',
  cancelled: 'muted',
} as const;

function BacktestOutcome({ backtest }: { backtest: Backtest }): ReactNode {
  const { t } = useTranslation('backtests');
  if (backtest.status !== 'done') {
    return (
      <StatusPill
        label={t(`history.status.${backtest.status}`)}
        tone={TONE_BY_STATUS[backtest.status]}
      />
    );
  }
  const { net, metrics } = backtest.summary;
  if (metrics.trades === 0)
    return (
      <AppText variant="caption" tone="muted">
        {t('noTrades.title')}
      </AppText>
    );
  return (
    <View className="items-end">
      <AppText variant="strong" isNumeric tone={getSignTone(net.returnPct)}>
        {formatReturn(net.returnPct)}
      </AppText>
      <AppText variant="caption" tone="muted">
        {t('tradeCount', { count: metrics.trades, total: formatCount(metrics.trades) })}
      </AppText>
    </View>
  );
}

interface BacktestHistoryRowProps {
  backtest: Backtest;
  /** Omit it for a row that opens the backtest instead of selecting it. */
  isSelected?: boolean;
  onPress: () => void;
}

export function BacktestHistoryRow({
  backtest,
  isSelected,
  onPress,
}: BacktestHistoryRowProps): ReactNode {
  const isSelectable = isSelected !== undefined;
  return (
    <Pressable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-2 py-2 active:opacity-60"
    >
      <View className="flex-1">
        <AppText>{formatDateTime(backtest.createdAt)}</AppText>
        <AppText variant="caption" tone="muted">
          {formatDateRange(backtest)}
        </AppText>
      </View>
      <BacktestOutcome backtest={backtest} />
      {isSelectable ? (
        <AppIcon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={isSelected ? 'brand' : 'muted'}
        />
      ) : (
        <AppIcon name="chevron-right" />
      )}
    </Pressable>
  );
}
