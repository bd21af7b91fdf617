import { FlashList } from '@shopify/flash-list';
import { orderBy } from 'es-toolkit';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/components';
import type { ModifiableOrder, Order } from '@candlewright/core/orders';

import { CancelOrderSheet } from './CancelOrderSheet';
import { ModifyOrderSheet } from './ModifyOrderSheet';
import { OrderCard } from './OrderCard';

/** Active orders first, then the newest. The route's `orderId` names the expanded one. */
export function OrderList({ orders }: { orders: readonly Order[] }): ReactNode {
  const { t } = useTranslation('orders');
  const router = useRouter();
  const { orderId: expandedOrderId } = useLocalSearchParams<{ orderId?: string }>();
  const [orderToCancel, setOrderToCancel] = useState<Order | null>(null);
  const [orderToModify, setOrderToModify] = useState<ModifiableOrder | null>(null);
  const sortedOrders = orderBy(orders, ['isActive', 'placedAt'], ['desc', 'desc']);

  function renderOrder(order: Order, index: number): ReactElement {
    const isExpanded = order.id === expandedOrderId;
    const startsSection = index === 0 || sortedOrders[index - 1].isActive !== order.isActive;
    return (
      <>
        {startsSection && (
          <AppText role="heading" variant="label" tone="muted" className="mb-2 mt-1">
            {t(order.isActive ? 'book.active' : 'book.ended')}
          </AppText>
        )}
        <OrderCard
          order={order}
          isExpanded={isExpanded}
          onToggle={() => router.setParams({ orderId: isExpanded ? undefined : order.id })}
          onCancel={setOrderToCancel}
          onModify={setOrderToModify}
        />
      </>
    );
  }

  return (
    <>
      <FlashList
        data={sortedOrders}
        keyExtractor={(order) => order.id}
        renderItem={({ item, index }) => renderOrder(item, index)}
        // A new order must appear at the top, not above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {orderToCancel && (
        <CancelOrderSheet order={orderToCancel} onClose={() => setOrderToCancel(null)} />
      )}
      {orderToModify && (
        <ModifyOrderSheet order={orderToModify} onClose={() => setOrderToModify(null)} />
      )}
    </>
  );
}
