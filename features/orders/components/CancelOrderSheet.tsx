import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ConfirmSheet, showToast } from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import { cancelOrderCall, type Order } from '@candlewright/core/orders';

import { useTickSize } from '../hooks/useTickSize';
import { describeEnding, describeTerms } from '../services/describe-order';

interface CancelOrderSheetProps {
  order: Order;
  onClose: () => void;
}

export function CancelOrderSheet({ order, onClose }: CancelOrderSheetProps): ReactNode {
  const { t } = useTranslation('orders');
  const cancellation = useCall(cancelOrderCall);
  const terms = describeTerms(order, useTickSize(order.instrumentId));

  function reportResult(result: { order: Order }): void {
    onClose();
    showToast(result.order.isActive ? t('cancel.sent') : describeEnding(result.order));
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      requiresNetwork
      title={t('cancel.title')}
      message={t('summary', { symbol: order.symbol, terms })}
      confirmLabel={t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      isBusy={cancellation.isPending}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate({ orderId: order.id }, { onSuccess: reportResult })}
      onClose={onClose}
    >
      {order.filledQty > 0 && <AppText tone="muted">{t('cancel.partlyFilled')}</AppText>}
    </ConfirmSheet>
  );
}
