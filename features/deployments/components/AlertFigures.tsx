import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeedLabel, useQuotes } from '@/features/instruments';
import { describeQuantity } from '@/features/orders';
import { AppText, getSignTone, Panel, StatusPill, ValueRow } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import type { Signal } from '@candlewright/core/deployments';
import { formatPercent, formatPrice, formatRupees, MISSING_VALUE } from '@candlewright/core/format';
import { MINUTE_MS } from '@candlewright/core/market';

import type { AlertStatus } from '../services/alert-status';
import {
  describeSignalReason,
  describeSignalTitle,
  formatRecentTime,
} from '../services/signal-text';

import { ModePill } from './DeploymentPills';

function SignalAge({ signal }: { signal: Signal }): ReactNode {
  const { t } = useTranslation('deployments');
  const now = useNow(5000);
  const time = formatRecentTime(signal.at, now);
  const age = formatDistanceStrict(signal.at, now, { roundingMethod: 'floor' });
  return (
    <AppText tone="muted" isNumeric>
      {now - signal.at < MINUTE_MS ? t('alert.justNow', { time }) : t('alert.age', { age, time })}
    </AppText>
  );
}

function CurrentPrice({ signal }: { signal: Signal }): ReactNode {
  const { t } = useTranslation('deployments');
  const { data: batch, error } = useQuotes([signal.instrumentId]);
  const price = batch?.quotes.get(signal.instrumentId)?.lastPrice;
  if (!batch || price === undefined)
    return (
      <ValueRow label={t('alert.priceNow')} value={MISSING_VALUE} explanation={error?.message} />
    );
  const change = formatPercent((price / signal.price - 1) * 100, { signed: true });
  return (
    <View className="gap-0.5">
      <ValueRow
        label={t('alert.priceNow')}
        value={`${formatPrice(price, signal.tickSize)} (${change})`}
      />
      <FeedLabel source={batch.source} asOf={batch.asOf} />
    </View>
  );
}

export function AlertFigures({
  signal,
  status,
}: {
  signal: Signal;
  status: AlertStatus;
}): ReactNode {
  const { t } = useTranslation(['deployments', 'common']);
  const { instrumentId, tickSize } = signal;
  const isExit = signal.kind === 'exit';
  return (
    <Panel>
      <View className="flex-row flex-wrap gap-2">
        <ModePill mode={signal.mode} />
        <StatusPill label={describeSignalReason(signal)} tone="content" />
        {signal.isLate && <StatusPill label={t('signal.late')} tone="loss" />}
      </View>
      <View>
        <AppText role="heading" variant="title">
          {describeSignalTitle(signal)}
        </AppText>
        <SignalAge signal={signal} />
      </View>
      <ValueRow label={t('alert.triggerPrice')} value={formatPrice(signal.price, tickSize)} />
      <CurrentPrice signal={signal} />
      {isExit && <ValueRow label={t('alert.side')} value={t(`common:side.${signal.side}`)} />}
      {isExit && status.kind === 'actionable' ? (
        <ValueRow
          label={t('alert.heldQuantity')}
          value={describeQuantity(status.quantity, instrumentId)}
        />
      ) : (
        <ValueRow
          label={t(isExit ? 'alert.strategyQuantity' : 'alert.quantity')}
          value={describeQuantity(signal.quantity, instrumentId)}
        />
      )}
      {signal.kind === 'entry' && (
        <>
          <ValueRow label={t('alert.stop')} value={formatPrice(signal.stopPrice, tickSize)} />
          <ValueRow label={t('alert.target')} value={formatPrice(signal.targetPrice, tickSize)} />
        </>
      )}
      {isExit && (
        <>
          <ValueRow
            label={t('alert.entryPrice')}
            value={formatPrice(signal.trade.entryPrice, tickSize)}
          />
          <ValueRow
            label={t('alert.netPnl')}
            value={formatRupees(signal.netPnl, { signed: true })}
            tone={getSignTone(signal.netPnl)}
          />
        </>
      )}
    </Panel>
  );
}
