import { z } from 'zod';

export const brokerIdSchema = z.enum(['kite', 'upstox']);
export type BrokerId = z.infer<typeof brokerIdSchema>;

export const BROKER_NAMES: Readonly<Record<BrokerId, string>> = {
  kite: 'Zerodha Kite',
  upstox: 'Upstox',
};

export const sideSchema = z.enum(['buy', 'sell']);
export type Side = z.infer<typeof sideSchema>;

/** `delivery` applies to stocks held overnight, `carryForward` to futures held overnight. */
export const productSchema = z.enum(['intraday', 'delivery', 'carryForward']);
export type Product = z.infer<typeof productSchema>;

export function getOppositeSide(side: Side): Side {
  return side === 'buy' ? 'sell' : 'buy';
}
