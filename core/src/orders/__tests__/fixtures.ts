import type { BrokerOrder } from '../../brokers';
import type { Instrument } from '../../market';
import { createLiveOrder } from '../create-order';
import type { OrderTerms } from '../ticket';

export const PLACED_AT = Date.parse('2026-12-09T11:00:00+05:30');

export const STOCK: Instrument = {
  id: 'NSE:SBIN',
  exchange: 'NSE',
  symbol: 'SBIN',
  name: 'State Bank of India',
  type: 'equity',
  lotSize: 1,
  tickSize: 0.05,
};

export const GOLD: Instrument = {
  id: 'MCX:GOLD:2027-02-05',
  exchange: 'MCX',
  symbol: 'GOLD',
  name: 'GOLD',
  type: 'commodityFuture',
  lotSize: 100,
  tickSize: 1,
  expiry: '2027-02-05',
};

/** An unconfirmed order to buy 10 SBIN for delivery at ₹800, unless `terms` differ. */
export function createOrder(terms: Partial<OrderTerms> = {}) {
  return createLiveOrder(
    'user',
    {
      key: 'key',
      instrumentId: STOCK.id,
      side: 'buy',
      qty: 10,
      price: 800,
      product: 'delivery',
      isExit: false,
      ...terms,
    },
    { account: { broker: 'kite', brokerUserId: 'AB1234' }, opensAt: null },
    PLACED_AT,
  );
}

export function createSnapshot(overrides: Partial<BrokerOrder> = {}): BrokerOrder {
  return {
    brokerOrderId: '1',
    instrumentId: STOCK.id,
    brokerSymbol: 'SBIN',
    brokerExchange: 'NSE',
    tag: null,
    side: 'buy',
    type: 'limit',
    product: 'delivery',
    quantity: 10,
    limitPrice: 800,
    isAfterMarket: false,
    status: 'open',
    filledQuantity: 0,
    averagePrice: null,
    reason: null,
    needsAuthorisation: false,
    time: PLACED_AT,
    ...overrides,
  };
}
