import assert from 'node:assert/strict';

import { CANDLE_COLUMNS, type Candles } from '@candlewright/core/market';
import type { BrokerAccess, BrokerInstrument, OrderRequest } from '@candlewright/functions/brokers';

export const ACCESS: BrokerAccess = {
  accessToken: 'access-token',
  acquirePermit: () => Promise.resolve(),
};

export function getInstrument(master: BrokerInstrument[], instrumentId: string): BrokerInstrument {
  const instrument = master.find(({ id }) => id === instrumentId);
  assert(instrument, `The master has no ${instrumentId}`);
  return instrument;
}

export function createMarketBuy(instrument: BrokerInstrument): OrderRequest {
  return {
    instrument,
    side: 'buy',
    quantity: 1,
    limitPrice: null,
    product: 'intraday',
    isAfterMarket: false,
    tag: 'ticket1',
  };
}

/** `timestamp` is `yyyy-MM-ddTHH:mm[:ss]` in exchange time. */
export function parseExchangeTime(timestamp: string): number {
  return Date.parse(`${timestamp}+05:30`);
}

export function toRows(candles: Candles): number[][] {
  return Array.from(candles.time, (_time, index) =>
    CANDLE_COLUMNS.map((column) => candles[column][index]),
  );
}
