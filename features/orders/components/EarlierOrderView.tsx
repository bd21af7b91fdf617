import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Notice, Panel, ScreenFrame } from '@/shared/components';
import type { Order } from '@candlewright/core/orders';

import { OrderSummary } from './OrderSummary';

interface EarlierOrderViewProps {
  order: Order;
  onOpenOrder: (order: Order) => void;
  onStartAnother: () => void;
}

/** Replaces the ticket until the user has seen the order whose reply did not arrive. */
export function EarlierOrderView({
  order,
  onOpenOrder,
  onStartAnother,
}: EarlierOrderViewProps): ReactNode {
  const { t } = useTranslation('orders');
  // The primary button is last, so a tap aimed at Submit cannot start another order.
  const footer = (
    <>
      <ActionButton label={t('ticket.startAnother')} variant="text" onPress={onStartAnother} />
      <ActionButton label={t('ticket.viewOrder')} onPress={() => onOpenOrder(order)} />
    </>
  );
  return (
    <ScreenFrame title={t('ticket.title')} footer={footer}>
      <Notice title={t('ticket.earlierTitle')} message={t('ticket.earlierHint')} />
      <Panel>
        <OrderSummary order={order} />
      </Panel>
    </ScreenFrame>
  );
}
