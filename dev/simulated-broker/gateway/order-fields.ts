import type { Side } from '@candlewright/core/market';
import { invert } from 'es-toolkit';
import { z } from 'zod';

import type { OrderType } from '../trading';

/** Both brokers spell order types and sides alike. */
export const ORDER_TYPE_CODES: Readonly<Record<OrderType, string>> = {
  market: 'MARKET',
  limit: 'LIMIT',
  stopLimit: 'SL',
  stopMarket: 'SL-M',
};

/** Returns a schema that accepts a value of `codes` and gives its key. */
export function createCodeSchema<Key extends string>(codes: Record<Key, string>): z.ZodType<Key> {
  const keysByCode = invert(codes);
  return z.enum(Object.keys(keysByCode)).transform((code) => keysByCode[code]);
}

export const orderTypeCodeSchema = createCodeSchema(ORDER_TYPE_CODES);
export const sideCodeSchema = createCodeSchema<Side>({ buy: 'BUY', sell: 'SELL' });
