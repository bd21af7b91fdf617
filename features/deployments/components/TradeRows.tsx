import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeQuantity, useTickSize } from '@/features/orders';
import { AppText, getSignTone, ListRow } from '@/shared/components';
import {
  buildSignalId,
  type Deployment,
  type ExitSignal,
  getAlertPath,
  type ListedOpenTrade,
} from '@candlewright/core/deployments';
import { formatInstrumentId, formatPrice, formatRupees } from '@candlewright/core/format';

import { describeSignalReason, formatRecentTime } from '../services/signal-text';

export function OpenTradeRow({
  deployment,
  openTrade,
}: {
  deployment: Deployment;
  openTrade: ListedOpenTrade;
}): ReactNode {
  const { t } = useTranslation('deployments');
  const router = useRouter();
  const { instrumentId, trade } = openTrade;
  const tickSize = useTickSize(trade.contractId);
  const formatLevel = (price: number): string => formatPrice(price, tickSize);
  return (
    <ListRow
      title={formatInstrumentId(trade.contractId)}
      subtitle={t('detail.openTrade', {
        quantity: describeQuantity(trade.quantity, trade.contractId),
        price: formatLevel(trade.entryPrice),
        target: formatLevel(trade.targetPrice),
      })}
      trailing={
        <View className="items-end">
          <AppText variant="strong" isNumeric>
            {formatLevel(trade.stopPrice)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {t('detail.currentStop')}
          </AppText>
        </View>
      }
      onPress={() =>
        router.push(
          getAlertPath(buildSignalId(deployment.id, instrumentId, trade.entryBarTime, 'entry')),
        )
      }
    />
  );
}

export function ClosedTradeRow({ signal, now }: { signal: ExitSignal; now: number }): ReactNode {
  const { t } = useTranslation('deployments');
  const router = useRouter();
  const { trade, tickSize, netPnl } = signal;
  const prices = t('detail.closedTrade', {
    entry: formatPrice(trade.entryPrice, tickSize),
    exit: formatPrice(trade.exitPrice, tickSize),
  });
  return (
    <ListRow
      title={formatInstrumentId(signal.instrumentId)}
      subtitle={`${prices}\n${formatRecentTime(signal.at, now)} · ${describeSignalReason(signal)}`}
      trailing={
        <AppText variant="strong" tone={getSignTone(netPnl)} isNumeric>
          {formatRupees(netPnl, { signed: true })}
        </AppText>
      }
      onPress={() => router.push(getAlertPath(signal.id))}
    />
  );
}
