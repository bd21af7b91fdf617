import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/shared/components';
import { BROKER_NAMES } from '@candlewright/core/market';

import { explainOrder } from '../services/describe-order';

import { AuthorisationNotice } from './AuthorisationNotice';
import { OrderActions, type OrderActionsProps } from './OrderActions';
import { OrderSummary } from './OrderSummary';
import { OrderTimeline } from './OrderTimeline';

interface OrderCardProps extends OrderActionsProps {
  isExpanded: boolean;
  onToggle: () => void;
}

export function OrderCard({
  order,
  isExpanded,
  onToggle,
  ...actionProps
}: OrderCardProps): ReactNode {
  const { t } = useTranslation('orders');
  const showsAuthorisation = isExpanded && order.needsAuthorisation;
  const explanation = showsAuthorisation ? null : explainOrder(order);
  return (
    <View testID="order-card" className="mb-3 gap-3 rounded-card bg-card p-4">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="gap-2 active:opacity-60"
      >
        <OrderSummary order={order} />
        {explanation ? (
          <AppText variant="caption" tone={order.status === 'rejected' ? 'loss' : 'content'}>
            {explanation}
          </AppText>
        ) : null}
      </Pressable>
      {showsAuthorisation && <AuthorisationNotice key={order.id} order={order} />}
      {isExpanded && (
        <View className="gap-3 border-t border-divider pt-3">
          <OrderTimeline order={order} />
          {order.account && order.brokerOrderId ? (
            <AppText selectable variant="caption" tone="muted">
              {t('book.brokerOrderId', {
                broker: BROKER_NAMES[order.account.broker],
                id: order.brokerOrderId,
              })}
            </AppText>
          ) : null}
        </View>
      )}
      {(isExpanded || order.isActive) && <OrderActions order={order} {...actionProps} />}
    </View>
  );
}
