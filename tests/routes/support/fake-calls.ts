import type { z } from 'zod';

import { toInstrumentRow } from '@candlewright/core/market-data';
import { computeTechnicalSummary } from '@candlewright/core/technicals';

import { DAY_CANDLES, DAY_ROWS, FEED_SOURCE, LAST_CLOSE, NOW, STOCK } from './market';

const FEED_FIELDS = { source: FEED_SOURCE, asOf: NOW };

const POSITION = {
  instrumentId: STOCK.id,
  brokerSymbol: STOCK.symbol,
  brokerExchange: STOCK.exchange,
  product: 'intraday',
  quantity: 10,
  multiplier: 1,
  averagePrice: LAST_CLOSE,
  lastPrice: LAST_CLOSE,
  pnl: 0,
  exit: { instrumentId: STOCK.id, side: 'sell', qty: 10, product: 'intraday' },
};

const QUOTE = {
  instrumentId: STOCK.id,
  lastPrice: LAST_CLOSE + 5,
  previousClose: LAST_CLOSE,
  dayBar: null,
};

const RESPONSES_BY_CALL_NAME: Record<string, object> = {
  brokerCallback: { broker: 'kite' },
  deleteStrategy: {},
  getCandles: { ...FEED_FIELDS, rows: DAY_ROWS },
  getFunds: { equity: { available: 250_000, used: 0 }, commodity: null },
  getPortfolio: { broker: 'kite', asOf: NOW, positions: [POSITION], holdings: [] },
  getQuotes: { ...FEED_FIELDS, quotes: [QUOTE] },
  getTechnicals: {
    ...FEED_FIELDS,
    rows: DAY_ROWS,
    timeframe: '1D',
    summary: computeTechnicalSummary(DAY_CANDLES, '1D'),
    formingBarCloseTime: null,
  },
  listBrokers: { brokers: ['kite', 'upstox'], hasOperatorFeed: true },
  listInstruments: { broker: 'kite', date: '2026-12-09', rows: [toInstrumentRow(STOCK)] },
  listSignalHoldings: { holdings: [] },
  syncOrders: { asOf: NOW },
};

/** Replaces the call service's function. A response that breaks its contract fails the test. */
export async function callFunction(
  _functions: unknown,
  contract: { name: string; response: z.ZodType },
) {
  const result = contract.response.safeParse(RESPONSES_BY_CALL_NAME[contract.name]);
  if (result.success) return result.data;
  // Screens catch a rejection and show it, so it is logged too.
  console.error(`No valid response for ${contract.name}: ${result.error.message}`);
  throw result.error;
}
