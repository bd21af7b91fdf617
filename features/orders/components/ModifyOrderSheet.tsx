import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useInstrument } from '@/features/instruments';
import {
  ActionButton,
  AppText,
  BottomSheet,
  ErrorNotice,
  RemoteView,
  showToast,
} from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import { formatCount } from '@candlewright/core/format';
import type { Instrument } from '@candlewright/core/market';
import {
  createTicketFormSchema,
  listOrderWarnings,
  type ModifiableOrder,
  modifyOrderCall,
  type Order,
} from '@candlewright/core/orders';

import { useMarketPrice } from '../hooks/useMarketPrice';
import { useOrderReview } from '../hooks/useOrderReview';
import { describeEnding, describeWarning } from '../services/describe-order';

import { OrderAmountFields } from './OrderAmountFields';
import { OrderTypeField } from './OrderTypeField';
import { OrderWarningSheet } from './OrderWarningSheet';
import { QuoteHeadline } from './QuoteHeadline';

interface ModifyOrderSheetProps {
  order: ModifiableOrder;
  onClose: () => void;
}

function ModificationForm({
  order,
  instrument,
  onClose,
}: ModifyOrderSheetProps & { instrument: Instrument }): ReactNode {
  const { t } = useTranslation('orders');
  const marketPrice = useMarketPrice(instrument.id);
  const modification = useCall(modifyOrderCall);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTicketFormSchema(instrument, order.filledQty)),
    defaultValues: {
      side: order.side,
      product: order.product,
      type: order.type,
      qty: String(order.qty),
      price: String(order.price ?? ''),
    },
  });

  function reportResult(result: { order: Order }): void {
    onClose();
    // A new price can fill the order at once, so a complete order does not mean a late change.
    const hasEndedUnfilled = !result.order.isActive && result.order.status !== 'complete';
    if (hasEndedUnfilled) showToast(describeEnding(result.order));
    else showToast(t(result.order.isActive ? 'modify.sent' : 'modify.filled'));
  }

  const review = useOrderReview(
    (terms) => listOrderWarnings(instrument, terms, marketPrice.currentPrice).map(describeWarning),
    ({ qty, price }) =>
      modification.mutate({ orderId: order.id, qty, price }, { onSuccess: reportResult }),
  );

  const footer = (
    <ActionButton
      label={t('modify.submit')}
      requiresNetwork
      disabled={!formState.isDirty}
      isBusy={modification.isPending}
      onPress={handleSubmit(review.reviewTerms)}
    />
  );
  return (
    <BottomSheet isOpen title={t(`modify.title.${order.side}`)} footer={footer} onClose={onClose}>
      <QuoteHeadline instrument={instrument} marketPrice={marketPrice} />
      <OrderAmountFields control={control} instrument={instrument} />
      {order.type === 'market' && (
        <OrderTypeField control={control} currentPrice={marketPrice.currentPrice} />
      )}
      {order.filledQty > 0 && (
        <AppText variant="caption" tone="muted">
          {t('modify.filledHint', { filled: formatCount(order.filledQty) })}
        </AppText>
      )}
      {modification.error && <ErrorNotice error={modification.error} />}
      <OrderWarningSheet instrument={instrument} review={review} />
    </BottomSheet>
  );
}

export function ModifyOrderSheet({ order, onClose }: ModifyOrderSheetProps): ReactNode {
  const { t } = useTranslation('orders');
  const instrument = useInstrument(order.instrumentId);
  if (instrument.data)
    return <ModificationForm order={order} instrument={instrument.data} onClose={onClose} />;
  return (
    <BottomSheet isOpen title={t(`modify.title.${order.side}`)} onClose={onClose}>
      <RemoteView source={instrument}>
        {() => <AppText tone="muted">{t('ticket.unknownMessage')}</AppText>}
      </RemoteView>
    </BottomSheet>
  );
}
