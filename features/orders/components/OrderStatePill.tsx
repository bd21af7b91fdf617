import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill, type Tone } from '@/shared/components';
import { getOrderState, type Order, type OrderState } from '@candlewright/core/orders';

const TONE_BY_STATE: Record<OrderState, Tone> = {
  unconfirmed: 'brand',
  pending: 'note',
  open: 'note',
  partlyFilled: 'note',
  complete: 'gain',
  rejected: 'loss',
  cancelled: 'muted',
  notPlaced: 'loss',
  unresolved: 'brand',
};

export function OrderStatePill({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const state = getOrderState(order);
  return <StatusPill label={t(`state.${state}`)} tone={TONE_BY_STATE[state]} />;
}
