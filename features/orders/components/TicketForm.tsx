import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton, Panel, ScreenFrame, SwitchRow } from '@/shared/components';
import { BROKER_NAMES, type Instrument } from '@candlewright/core/market';
import {
  createTicketFormSchema,
  listOrderWarnings,
  type OrderTerms,
} from '@candlewright/core/orders';

import { useMarketPrice } from '../hooks/useMarketPrice';
import { useOrderReview } from '../hooks/useOrderReview';
import { useOrders } from '../hooks/useOrders';
import { useTicketRouting } from '../hooks/useTicketRouting';
import { useTicketSubmission } from '../hooks/useTicketSubmission';
import { describeWarning } from '../services/describe-order';
import { getInitialFormValues, type TicketParams } from '../services/ticket-route';

import { EarlierOrderView } from './EarlierOrderView';
import { OrderWarningSheet } from './OrderWarningSheet';
import { QuoteHeadline } from './QuoteHeadline';
import { SubmissionNotice } from './SubmissionNotice';
import { TicketEstimate } from './TicketEstimate';
import { TicketFields } from './TicketFields';
import { TicketRoutingNotice } from './TicketRoutingNotice';

interface TicketFormProps {
  instrument: Instrument;
  params: TicketParams;
  deviceKey: string;
}

export function TicketForm({ instrument, params, deviceKey }: TicketFormProps): ReactNode {
  const { t } = useTranslation('orders');
  const routing = useTicketRouting(instrument, params);
  const marketPrice = useMarketPrice(instrument.id);
  const { state, submitTicket, openOrder, startAnotherOrder } = useTicketSubmission(deviceKey);
  const unconfirmedOrder = useOrders().data?.find(
    (order) => order.instrumentId === instrument.id && order.placement === 'unconfirmed',
  );
  const schema = useMemo(() => createTicketFormSchema(instrument), [instrument]);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: getInitialFormValues(params, instrument),
    mode: 'onTouched',
  });
  const values = useWatch({ control });
  const side = useWatch({ control, name: 'side' });
  const { currentPrice } = marketPrice;

  function listWarnings(terms: OrderTerms): string[] {
    const warnings = listOrderWarnings(instrument, terms, currentPrice).map(describeWarning);
    return unconfirmedOrder && !routing.isPaper
      ? [t('warning.unconfirmedOrder', { symbol: unconfirmedOrder.symbol }), ...warnings]
      : warnings;
  }

  const review = useOrderReview(listWarnings, (terms) =>
    submitTicket({
      ...terms,
      instrumentId: instrument.id,
      paper: routing.isPaper,
      allowsAfterMarket: routing.timing.kind === 'afterMarket',
      isExit: params.isExit,
      signalId: params.signalId,
    }),
  );

  if (state.kind === 'alreadyOrdered') {
    return (
      <EarlierOrderView
        order={state.order}
        onOpenOrder={openOrder}
        onStartAnother={startAnotherOrder}
      />
    );
  }

  const subtitle =
    routing.brokerId && !routing.isPaper
      ? t('ticket.liveSubtitle', { broker: BROKER_NAMES[routing.brokerId] })
      : undefined;
  const footer = (
    <>
      {routing.canSubmit && <SubmissionNotice state={state} />}
      <ActionButton
        label={t(`ticket.${routing.isPaper ? 'submitPaper' : 'submit'}.${side}`)}
        variant={routing.isPaper ? 'primary' : side}
        requiresNetwork
        disabled={!routing.canSubmit}
        isBusy={state.kind === 'sending'}
        onPress={handleSubmit(review.reviewTerms)}
      />
    </>
  );
  return (
    <ScreenFrame title={t('ticket.title')} subtitle={subtitle} footer={footer}>
      <QuoteHeadline instrument={instrument} marketPrice={marketPrice} />
      <TicketRoutingNotice routing={routing} />
      <TicketFields
        control={control}
        instrument={instrument}
        routing={routing}
        currentPrice={currentPrice}
        isFromAlert={params.signalId !== undefined}
        isExit={params.isExit}
      />
      <TicketEstimate
        instrument={instrument}
        routing={routing}
        terms={schema.safeParse(values).data}
        currentPrice={currentPrice}
      />
      {routing.setIsPaper && (
        <Panel className="py-2">
          <SwitchRow
            label={t('ticket.paperSwitch')}
            value={routing.isPaper}
            disabled={state.kind === 'sending'}
            onChange={routing.setIsPaper}
          />
        </Panel>
      )}
      <OrderWarningSheet instrument={instrument} review={review} />
    </ScreenFrame>
  );
}
