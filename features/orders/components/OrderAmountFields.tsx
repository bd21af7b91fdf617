import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, FieldFrame, FormTextField } from '@/shared/components';
import { formatRupees } from '@candlewright/core/format';
import type { Instrument } from '@candlewright/core/market';
import type { OrderTerms, TicketFormValues } from '@candlewright/core/orders';

interface OrderAmountFieldsProps {
  control: Control<TicketFormValues, unknown, OrderTerms>;
  instrument: Instrument;
}

export function OrderAmountFields({ control, instrument }: OrderAmountFieldsProps): ReactNode {
  const { t } = useTranslation('orders');
  const orderType = useWatch({ control, name: 'type' });
  const isFuture = instrument.expiry !== undefined;
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="qty"
          label={t(isFuture ? 'ticket.lots' : 'ticket.shares')}
          unit="count"
          selectTextOnFocus
          className="flex-1"
        />
        {orderType === 'limit' ? (
          <FormTextField
            control={control}
            name="price"
            label={t('ticket.price')}
            unit="rupees"
            className="flex-1"
          />
        ) : (
          <FieldFrame label={t('ticket.price')} className="flex-1">
            <View className="min-h-12 justify-center rounded-control border border-divider px-3.5">
              <AppText tone="muted">{t('ticket.atMarket')}</AppText>
            </View>
          </FieldFrame>
        )}
      </View>
      {isFuture && instrument.lotSize !== null && (
        <AppText variant="caption" tone="muted">
          {t('ticket.lotHint', { amount: formatRupees(instrument.lotSize, { decimals: 0 }) })}
        </AppText>
      )}
    </View>
  );
}
