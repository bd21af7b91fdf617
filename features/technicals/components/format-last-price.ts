import { formatNumber, formatPrice } from '@candlewright/core/format';
import type { Instrument } from '@candlewright/core/market';

/** An index is quoted in points, not in rupees. */
export function formatLastPrice({ type, tickSize }: Instrument, price: number | null): string {
  return type === 'index' ? formatNumber(price) : formatPrice(price, tickSize);
}
