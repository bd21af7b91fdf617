import { z } from 'zod';

import {
  type InstrumentId,
  instrumentIdSchema,
  type Product,
  productSchema,
  type Side,
} from '../market';

/** The document `positions/{id}`. Live positions are read from the broker and never stored. */
export const paperPositionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  paper: z.literal(true),
  instrumentId: instrumentIdSchema,
  /** For display. */
  symbol: z.string(),
  product: productSchema,
  /** Rupees that one share or lot gains when the price rises ₹1. */
  lotSize: z.number(),
  /** Shares or lots. Negative when short, 0 when closed. */
  qty: z.int(),
  /** The cost of the open quantity; 0 when closed. */
  avgPrice: z.number(),
  /** In rupees before charges, since the position was last opened from 0. */
  realisedPnl: z.number(),
  /** `pending` on an open future, and `done` once its contract's expiry has closed it. */
  settlement: z.enum(['none', 'pending', 'done']).default('none'),
  /** `qty` and `avgPrice` reflect every split up to this time. */
  updatedAt: z.number(),
});
export type PaperPosition = z.infer<typeof paperPositionSchema>;

type PricedQuantity = Pick<PaperPosition, 'qty' | 'avgPrice'>;
export type PositionBalance = PricedQuantity & Pick<PaperPosition, 'realisedPnl'>;

export const FLAT_BALANCE: PositionBalance = { qty: 0, avgPrice: 0, realisedPnl: 0 };

export function buildPaperPositionId(
  userId: string,
  instrumentId: InstrumentId,
  product: Product,
): string {
  return `${userId}_${instrumentId}_${product}`;
}

/** Adds to, reduces, closes or reverses `balance`, by the average cost method. */
export function applyFill(
  balance: PositionBalance,
  fill: PricedQuantity & { side: Side },
  lotSize: number,
): PositionBalance {
  const signedQuantity = fill.side === 'buy' ? fill.qty : -fill.qty;
  const qty = balance.qty + signedQuantity;
  if (balance.qty === 0) return { qty, avgPrice: fill.avgPrice, realisedPnl: 0 };

  const direction = Math.sign(balance.qty);
  if (Math.sign(signedQuantity) === direction) {
    const avgPrice = (balance.qty * balance.avgPrice + signedQuantity * fill.avgPrice) / qty;
    return { qty, avgPrice, realisedPnl: balance.realisedPnl };
  }

  const closedQuantity = Math.min(fill.qty, Math.abs(balance.qty));
  const realisedPnl =
    balance.realisedPnl + (fill.avgPrice - balance.avgPrice) * direction * closedQuantity * lotSize;
  if (qty === 0) return { qty, avgPrice: 0, realisedPnl };
  const isReversed = Math.sign(qty) !== direction;
  return { qty, avgPrice: isReversed ? fill.avgPrice : balance.avgPrice, realisedPnl };
}

/** Restates shares after a split whose new price over old is `priceRatio`. The cost is unchanged. */
export function rescaleShares<Shares extends PricedQuantity>(
  shares: Shares,
  priceRatio: number,
): Shares {
  if (priceRatio === 1 || shares.qty === 0) return shares;
  const qty = Math.sign(shares.qty) * Math.max(1, Math.round(Math.abs(shares.qty) / priceRatio));
  return { ...shares, qty, avgPrice: (shares.qty * shares.avgPrice) / qty };
}

/** Returns realised plus unrealised P&L, or null for an open position without a price. */
export function calculatePaperPnl(
  position: PaperPosition,
  lastPrice: number | null,
): number | null {
  const { qty, avgPrice, lotSize, realisedPnl } = position;
  if (qty === 0) return realisedPnl;
  return lastPrice === null ? null : realisedPnl + (lastPrice - avgPrice) * qty * lotSize;
}
