import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components';
import { mergeClasses } from '@/shared/utils/merge-classes';
import { formatExchangeTime } from '@candlewright/core/format';
import { getDayNumber } from '@candlewright/core/market';
import type { Order } from '@candlewright/core/orders';

import { useTickSize } from '../hooks/useTickSize';
import { describeEvent } from '../services/describe-order';

export function OrderTimeline({ order }: { order: Order }): ReactNode {
  const tickSize = useTickSize(order.instrumentId);
  const isWithinOneDay = getDayNumber(order.placedAt) === getDayNumber(order.updatedAt);
  const timePattern = isWithinOneDay ? 'HH:mm:ss' : 'd MMM, HH:mm';
  return (
    <View className="gap-2">
      {order.timeline.map((event, index) => {
        const isLatest = index === order.timeline.length - 1;
        return (
          <View key={index} accessible className="flex-row items-start gap-3">
            <View
              className={mergeClasses(
                'mt-[5px] h-2 w-2 rounded-full',
                isLatest ? 'bg-brand-fill' : 'bg-divider',
              )}
            />
            <AppText variant="label" tone={isLatest ? 'content' : 'muted'} className="flex-1">
              {describeEvent(order, event, tickSize)}
            </AppText>
            <AppText variant="caption" tone="muted" isNumeric>
              {formatExchangeTime(event.time, timePattern)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
