import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, StatusPill } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { formatCount, formatDateTime, formatPrice, formatTime } from '@candlewright/core/format';
import { getDayStart, MINUTE_MS } from '@candlewright/core/market';
import type { Order } from '@candlewright/core/orders';

import { useTickSize } from '../hooks/useTickSize';
import { describeTerms } from '../services/describe-order';

import { OrderStatePill } from './OrderStatePill';

export function OrderSummary({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const tickSize = useTickSize(order.instrumentId);
  const isPlacedToday = order.placedAt >= getDayStart(useNow(MINUTE_MS));
  const details = compact([
    isPlacedToday ? formatTime(order.placedAt) : formatDateTime(order.placedAt),
    t(`product.${order.product}`),
    order.isAfterMarket && t('book.afterMarket'),
    order.isExternal && t('book.external'),
  ]);
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <AppText variant="heading" className="grow">
          {order.symbol}
        </AppText>
        {order.paper && <StatusPill label={t('paper')} tone="note" />}
        <OrderStatePill order={order} />
      </View>
      <AppText isNumeric>{describeTerms(order, tickSize)}</AppText>
      {order.filledQty > 0 && (
        <AppText variant="label" isNumeric>
          {t('book.fill', {
            filled: formatCount(order.filledQty),
            total: formatCount(order.qty),
            averagePrice: formatPrice(order.avgPrice, tickSize),
          })}
        </AppText>
      )}
      <AppText variant="caption" tone="muted" isNumeric>
        {details.join(' · ')}
      </AppText>
    </View>
  );
}
