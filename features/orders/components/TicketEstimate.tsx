import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel, ValueRow } from '@/shared/components';
import { estimateOrderCharges } from '@candlewright/core/charges';
import { formatRupees } from '@candlewright/core/format';
import type { BrokerId, Exchange, Instrument } from '@candlewright/core/market';
import { calculateOrderValue, type OrderTerms } from '@candlewright/core/orders';

import { useAvailableFunds } from '../hooks/useAvailableFunds';
import type { TicketRouting } from '../hooks/useTicketRouting';

/** Whose tariff a user without a broker sees. */
const DEFAULT_TARIFF_BROKER: BrokerId = 'kite';

interface FundsRowProps {
  exchange: Exchange;
  /** Null where the broker asks for a margin, which only it can compute. */
  requiredFunds: number | null;
}

function FundsRow({ exchange, requiredFunds }: FundsRowProps): ReactNode {
  const { t } = useTranslation('orders');
  const funds = useAvailableFunds(exchange);
  const label = t('ticket.funds');
  if (funds === null)
    return <ValueRow label={label} value={t('ticket.fundsUnavailable')} tone="muted" />;

  const value = formatRupees(funds ?? null);
  const shortfall = funds === undefined || requiredFunds === null ? 0 : requiredFunds - funds;
  if (shortfall <= 0) return <ValueRow label={label} value={value} />;
  const explanation = t('ticket.fundsShortfall', { amount: formatRupees(shortfall) });
  return <ValueRow label={label} value={value} tone="loss" explanation={explanation} />;
}

interface TicketEstimateProps {
  instrument: Instrument;
  routing: TicketRouting;
  /** Undefined while the form is invalid. */
  terms: OrderTerms | undefined;
  currentPrice: number | null;
}

export function TicketEstimate({
  instrument,
  routing,
  terms,
  currentPrice,
}: TicketEstimateProps): ReactNode {
  const { t } = useTranslation('orders');
  const { exchange } = instrument;
  const brokerId = routing.brokerId ?? DEFAULT_TARIFF_BROKER;
  const value = terms ? calculateOrderValue(instrument, terms, currentPrice) : null;
  const charges =
    terms && value !== null
      ? estimateOrderCharges({ brokerId, exchange, product: terms.product }, terms.side, value)
          .total
      : null;
  const isFullyPaid = terms?.side === 'buy' && terms.product === 'delivery';
  return (
    <Panel className="gap-2">
      <ValueRow label={t('ticket.value')} value={formatRupees(value)} />
      <ValueRow
        label={t(routing.isPaper ? 'ticket.paperCharges' : 'ticket.charges')}
        value={formatRupees(charges)}
      />
      {!routing.isPaper && (
        <FundsRow exchange={exchange} requiredFunds={isFullyPaid ? value : null} />
      )}
    </Panel>
  );
}
