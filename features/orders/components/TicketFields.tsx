import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceBar, FieldFrame, Panel, ValueRow } from '@/shared/components';
import { formatTime } from '@candlewright/core/format';
import { type Instrument, sideSchema } from '@candlewright/core/market';
import { listProducts, type OrderTerms, type TicketFormValues } from '@candlewright/core/orders';

import type { TicketRouting } from '../hooks/useTicketRouting';

import { OrderAmountFields } from './OrderAmountFields';
import { OrderTypeField } from './OrderTypeField';

interface TicketFieldsProps {
  control: Control<TicketFormValues, unknown, OrderTerms>;
  instrument: Instrument;
  routing: TicketRouting;
  currentPrice: number | null;
  isFromAlert: boolean;
  isExit: boolean;
}

export function TicketFields({
  control,
  instrument,
  routing,
  currentPrice,
  isFromAlert,
  isExit,
}: TicketFieldsProps): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const { field: side } = useController({ control, name: 'side' });
  const { field: product } = useController({ control, name: 'product' });
  const hasFixedSideAndProduct = isFromAlert || isExit;

  function getProductHint(): string | undefined {
    if (routing.squareOffTime === null) return undefined;
    if (product.value === 'intraday') {
      return t('ticket.squareOffHint', { time: formatTime(routing.squareOffTime) });
    }
    const isDeliverySale = product.value === 'delivery' && side.value === 'sell';
    return isDeliverySale ? t('ticket.deliverySaleHint') : undefined;
  }

  return (
    <Panel className="gap-4">
      {hasFixedSideAndProduct ? (
        <ValueRow
          label={t(isFromAlert ? 'ticket.fromAlert' : 'ticket.exit')}
          value={`${t(`common:side.${side.value}`)} · ${t(`product.${product.value}`)}`}
        />
      ) : (
        <ChoiceBar
          label={t('ticket.side')}
          choices={sideSchema.options.map((value) => ({ value, label: t(`common:side.${value}`) }))}
          value={side.value}
          onChange={side.onChange}
        />
      )}
      <OrderAmountFields control={control} instrument={instrument} />
      <OrderTypeField control={control} currentPrice={currentPrice} />
      {!hasFixedSideAndProduct && (
        <FieldFrame label={t('ticket.product')} hint={getProductHint()}>
          <ChoiceBar
            label={t('ticket.product')}
            choices={listProducts(instrument).map((value) => ({
              value,
              label: t(`product.${value}`),
            }))}
            value={product.value}
            onChange={product.onChange}
          />
        </FieldFrame>
      )}
    </Panel>
  );
}
