import { i18n } from '@/shared/i18n';
import { countsFuturesInLots } from '@candlewright/core/brokers';
import { formatCount, formatPercent, formatPrice, formatRupees } from '@candlewright/core/format';
import { type BrokerId, type InstrumentId, parseInstrumentId } from '@candlewright/core/market';
import type { Order, OrderEvent, OrderWarning } from '@candlewright/core/orders';

const t = i18n.getFixedT(null, 'orders');

type DescribedTerms = Pick<Order, 'instrumentId' | 'side' | 'qty' | 'price'> &
  Partial<Pick<Order, 'type' | 'account'>>;

/** Gives `10 shares` or `2 lots`, or the bare number where the unit is not known. */
export function describeQuantity(
  count: number,
  instrumentId: InstrumentId | null,
  brokerId?: BrokerId,
): string {
  const formattedCount = formatCount(count);
  if (instrumentId === null) return formattedCount;
  const isFuture = parseInstrumentId(instrumentId).expiry !== undefined;
  if (!isFuture) return t('quantity.shares', { count, formattedCount });
  return brokerId && !countsFuturesInLots(brokerId)
    ? formattedCount
    : t('quantity.lots', { count, formattedCount });
}

/** Gives `Buy 10 shares at ₹1,500.00`. */
export function describeTerms(terms: DescribedTerms, tickSize: number): string {
  const { instrumentId, side, qty, price, type, account } = terms;
  const pricedType = price === null ? 'market' : 'limit';
  return t(`terms.${type === 'other' ? type : pricedType}`, {
    side: i18n.t(`side.${side}`),
    quantity: describeQuantity(qty, instrumentId, account?.broker),
    price: formatPrice(price, tickSize),
  });
}

export function describeEvent(order: Order, event: OrderEvent, tickSize: number): string {
  return t(`event.${event.kind}`, {
    filled: formatCount(event.filledQty),
    total: formatCount(event.qty),
    averagePrice: formatPrice(event.avgPrice, tickSize),
    terms: describeTerms({ ...order, qty: event.qty, price: event.price }, tickSize),
  });
}

/** Returns the broker's reason verbatim, or what a state of our own means. */
export function explainOrder({ reason, placement }: Order): string | null {
  if (placement === 'confirmed') return reason;
  if (placement === 'notPlaced' && reason) return reason;
  return t(`explanation.${placement}`);
}

export function describeWarning(warning: OrderWarning): string {
  switch (warning.kind) {
    case 'noMarketPrice':
      return t('warning.noMarketPrice');
    case 'largeValue':
      return t('warning.largeValue', { value: formatRupees(warning.value) });
    default:
      return t(`warning.${warning.kind}`, { deviation: formatPercent(warning.deviationPct) });
  }
}

/** For an order that had ended when a cancellation or modification was answered. */
export function describeEnding({ status }: Order): string {
  return t(`outcome.${status === 'cancelled' || status === 'complete' ? status : 'ended'}`);
}
