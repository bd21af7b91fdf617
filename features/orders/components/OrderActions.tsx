import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBrokerLink } from '@/features/broker';
import { ActionButton, Notice } from '@/shared/components';
import {
  canCancelOrder,
  canModifyOrder,
  isOrderInAccount,
  isStandingOrder,
  type ModifiableOrder,
  type Order,
} from '@candlewright/core/orders';

import { buildTicketHref } from '../services/ticket-route';

export interface OrderActionsProps {
  order: Order;
  onModify: (order: ModifiableOrder) => void;
  onCancel: (order: Order) => void;
}

function OrderAgainButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const router = useRouter();
  const { instrumentId, product } = order;
  if (isStandingOrder(order) || order.isExternal || !instrumentId || product === 'other')
    return null;
  const href = buildTicketHref({
    ...order,
    instrumentId,
    product,
    qty: order.qty - order.filledQty,
    signalId: order.signalId ?? undefined,
  });
  return (
    <ActionButton
      label={t('book.orderAgain')}
      variant="secondary"
      isCompact
      onPress={() => router.push(href)}
    />
  );
}

export function OrderActions({ order, onModify, onCancel }: OrderActionsProps): ReactNode {
  const { t } = useTranslation('orders');
  const { state, status, isLoading } = useBrokerLink();
  if (!canCancelOrder(order)) return <OrderAgainButton order={order} />;
  if (!isLoading && !(status && isOrderInAccount(order, status))) {
    return <Notice kind="warning" message={t('book.accountNotLinked')} />;
  }

  const buttonProps = {
    isCompact: true,
    requiresNetwork: true,
    disabled: state !== 'linked',
    className: 'grow',
  };
  return (
    <View className="flex-row flex-wrap gap-3">
      {canModifyOrder(order) && (
        <ActionButton
          {...buttonProps}
          label={t('book.modify')}
          variant="secondary"
          onPress={() => onModify(order)}
        />
      )}
      <ActionButton
        {...buttonProps}
        label={t('book.cancel')}
        variant="destructive"
        onPress={() => onCancel(order)}
      />
    </View>
  );
}
