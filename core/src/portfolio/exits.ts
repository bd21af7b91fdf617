import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import {
  type BrokerHolding,
  brokerHoldingSchema,
  type BrokerPosition,
  brokerPositionSchema,
} from '../brokers';
import { formatCount } from '../format';
import { instrumentIdSchema, productSchema, type Side, sideSchema } from '../market';
import { getWorkingQuantity, type Order } from '../orders';

/** The order that closes a position or a holding. `qty` is 0 if working orders already cover it. */
const exitOrderSchema = z.object({
  instrumentId: instrumentIdSchema,
  side: sideSchema,
  product: productSchema,
  qty: z.number(),
});
export type ExitOrder = z.infer<typeof exitOrderSchema>;

/** `exit` is null when nothing is held, or the app does not trade the instrument or product. */
export const portfolioSchema = z.object({
  positions: z.array(brokerPositionSchema.extend({ exit: exitOrderSchema.nullable() })),
  holdings: z.array(brokerHoldingSchema.extend({ exit: exitOrderSchema.nullable() })),
});
export type Portfolio = z.infer<typeof portfolioSchema>;

export function getExitSide(signedQuantity: number): Side {
  return signedQuantity > 0 ? 'sell' : 'buy';
}

/** Brokers list holdings sold today as a negative delivery position, which is no short. */
export function isHoldingSale({ product, quantity }: BrokerPosition): boolean {
  return product === 'delivery' && quantity < 0;
}

function buildExitKey(order: Pick<Order, 'instrumentId' | 'side' | 'product'>): string {
  return `${order.instrumentId}/${order.side}/${order.product}`;
}

function getFullPositionExit(position: BrokerPosition): ExitOrder | null {
  const { instrumentId, product, quantity } = position;
  if (instrumentId === null || product === 'other') return null;
  if (quantity === 0 || isHoldingSale(position)) return null;
  return { instrumentId, side: getExitSide(quantity), product, qty: Math.abs(quantity) };
}

function getFullHoldingExit({ instrumentId, sellableQuantity }: BrokerHolding): ExitOrder | null {
  if (instrumentId === null || sellableQuantity <= 0) return null;
  return { instrumentId, side: 'sell', product: 'delivery', qty: sellableQuantity };
}

/**
 * Gives each row its exit: what is held, less what `orders` are already closing. A delivery sale
 * counts once: against shares bought today first, then against the holding.
 */
export function buildPortfolio(
  positions: readonly BrokerPosition[],
  holdings: readonly BrokerHolding[],
  orders: readonly Order[],
): Portfolio {
  const workingQuantities = new Map<string, number>();
  for (const order of orders) {
    const key = buildExitKey(order);
    workingQuantities.set(key, (workingQuantities.get(key) ?? 0) + getWorkingQuantity(order));
  }

  function deductWorkingQuantity(fullExit: ExitOrder | null): ExitOrder | null {
    if (!fullExit) return null;
    const key = buildExitKey(fullExit);
    const workingQuantity = workingQuantities.get(key) ?? 0;
    const deductedQuantity = Math.min(workingQuantity, fullExit.qty);
    workingQuantities.set(key, workingQuantity - deductedQuantity);
    return { ...fullExit, qty: fullExit.qty - deductedQuantity };
  }

  return {
    positions: positions.map((position) => ({
      ...position,
      exit: deductWorkingQuantity(getFullPositionExit(position)),
    })),
    holdings: holdings.map((holding) => ({
      ...holding,
      exit: deductWorkingQuantity(getFullHoldingExit(holding)),
    })),
  };
}

/** Returns the largest quantity at which `order` only reduces what `portfolio` holds. */
export function getExitableQuantity(
  { positions, holdings }: Portfolio,
  order: Omit<ExitOrder, 'qty'>,
): number {
  const matchingExits = [...positions, ...holdings]
    .flatMap(({ exit }) => exit ?? [])
    .filter((exit) => buildExitKey(exit) === buildExitKey(order));
  return sumBy(matchingExits, (exit) => exit.qty);
}

/** Returns the user-facing reason why `quantity` cannot be exited, or null. */
export function findExitIssue(quantity: number, exitableQuantity: number): string | null {
  if (quantity <= exitableQuantity) return null;
  return exitableQuantity === 0
    ? 'There is nothing left to exit in this account. It is closed, or another order already covers it.'
    : `Only ${formatCount(exitableQuantity)} left to exit. The rest is closed, or another order already covers it.`;
}
