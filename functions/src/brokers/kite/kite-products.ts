import type { BrokerProduct } from '@candlewright/core/brokers';
import { type Product, productSchema } from '@candlewright/core/market';

export const PRODUCT_CODES: Readonly<Record<Product, string>> = {
  intraday: 'MIS',
  delivery: 'CNC',
  carryForward: 'NRML',
};

export function parseProductCode(code: string): BrokerProduct {
  return productSchema.options.find((product) => PRODUCT_CODES[product] === code) ?? 'other';
}
