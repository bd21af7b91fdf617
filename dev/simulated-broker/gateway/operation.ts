import { z } from 'zod';

/** The groups of endpoints that faults, rate limits and request counts refer to. */
export const operationSchema = z.enum([
  'login',
  'logout',
  'profile',
  'instruments',
  'history',
  'quotes',
  'placeOrder',
  'modifyOrder',
  'cancelOrder',
  'readOrders',
  'positions',
  'holdings',
  'funds',
]);
export type Operation = z.infer<typeof operationSchema>;

export function isMarketDataOperation(operation: Operation): boolean {
  return operation === 'instruments' || operation === 'history' || operation === 'quotes';
}
