import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceBar } from '@/shared/components';
import { type OrderType, orderTypeSchema } from '@candlewright/core/brokers';
import type { OrderTerms, TicketFormValues } from '@candlewright/core/orders';

interface OrderTypeFieldProps {
  control: Control<TicketFormValues, unknown, OrderTerms>;
  /** Fills an empty limit price. */
  currentPrice: number | null;
}

export function OrderTypeField({ control, currentPrice }: OrderTypeFieldProps): ReactNode {
  const { t } = useTranslation('orders');
  const { field: type } = useController({ control, name: 'type' });
  const { field: price } = useController({ control, name: 'price' });

  function selectType(orderType: OrderType): void {
    type.onChange(orderType);
    if (orderType === 'limit' && price.value === '' && currentPrice !== null) {
      price.onChange(String(currentPrice));
    }
  }

  return (
    <ChoiceBar
      label={t('ticket.type')}
      choices={orderTypeSchema.options.map((value) => ({ value, label: t(`ticket.${value}`) }))}
      value={type.value}
      onChange={selectType}
    />
  );
}
