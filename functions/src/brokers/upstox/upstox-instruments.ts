import { gunzipSync } from 'node:zlib';

import { toExchangeDate } from '@candlewright/core/market';
import { compact } from 'es-toolkit';
import { z } from 'zod';

import type { UpstoxSettings } from '../../platform';
import type { AcquirePermit, BrokerInstrument } from '../broker';
import type { HttpClient } from '../http-client';
import {
  collectInstruments,
  createEquity,
  createFuture,
  createIndex,
  MASTER_TIMEOUT_MS,
} from '../instrument-master';

import { createUpstoxClient } from './upstox-client';
import { parseInstrumentKey } from './upstox-instrument-key';

// The NSE file also holds the currency segment.
const MASTER_EXCHANGES = ['NSE', 'MCX'];
const PAISE_PER_RUPEE = 100;

const masterRowSchema = z.object({
  segment: z.string(),
  instrument_type: z.string(),
  instrument_key: z.string(),
  trading_symbol: z.string(),
  name: z.string().nullish(),
  tick_size: z.number().nullish(),
  expiry: z.number().nullish(),
  /** A future's root. `name` is not: five gold contracts share one. */
  asset_symbol: z.string().nullish(),
  /** The multiplier. `lot_size` is not: it is the physical size, in mixed units. */
  qty_multiplier: z.number().nullish(),
  weekly: z.boolean().nullish(),
  cas_eligible: z.boolean().nullish().catch(null),
});
type MasterRow = z.infer<typeof masterRowSchema>;

/** A malformed row is skipped. */
const masterSchema = z.array(masterRowSchema.nullable().catch(null)).transform(compact);

export async function fetchInstruments(
  settings: UpstoxSettings,
  acquirePermit: AcquirePermit,
): Promise<BrokerInstrument[]> {
  const client = createUpstoxClient({ ...settings, apiUrl: settings.assetsUrl }, { acquirePermit });
  const masters = await Promise.all(
    MASTER_EXCHANGES.map((exchange) => fetchMasterRows(client, exchange)),
  );
  const rows = masters.flat();
  const stockFutures = rows.filter(
    (row) => row.segment === 'NSE_FO' && row.instrument_type === 'FUT',
  );
  const symbolsWithFutures = new Set(compact(stockFutures.map((row) => row.asset_symbol)));
  return collectInstruments(
    'upstox',
    rows.map((row) => toInstrument(row, symbolsWithFutures)),
  );
}

function fetchMasterRows(client: HttpClient, exchange: string): Promise<MasterRow[]> {
  return client.sendRequest({
    path: `/market-quote/instruments/exchange/${exchange}.json.gz`,
    requestClass: 'other',
    timeoutMs: MASTER_TIMEOUT_MS,
    decodeBody: (body) => JSON.parse(gunzipSync(body).toString()),
    replySchema: masterSchema,
  });
}

function toInstrument(row: MasterRow, symbolsWithFutures: Set<string>): BrokerInstrument | null {
  switch (row.segment) {
    case 'NSE_INDEX':
      return toIndex(row);
    case 'NSE_EQ':
      // In this segment the type is the series; most rows are bonds.
      return row.instrument_type === 'EQ' ? toEquity(row, symbolsWithFutures) : null;
    case 'NCD_FO':
      return toFuture(row, 'CDS');
    case 'MCX_FO':
      return toFuture(row, 'MCX');
    default:
      return null;
  }
}

function getTickSize(row: MasterRow): number {
  return (row.tick_size ?? 0) / PAISE_PER_RUPEE;
}

/** The exchange's name ("Nifty 50") gives the same id as at Kite; `trading_symbol` would not. */
function toIndex(row: MasterRow): BrokerInstrument {
  const name = parseInstrumentKey(row.instrument_key).identifier;
  return createIndex({ brokerKey: row.instrument_key, symbol: name.toUpperCase(), name });
}

function toEquity(row: MasterRow, symbolsWithFutures: Set<string>): BrokerInstrument {
  const symbol = row.trading_symbol;
  return createEquity({
    brokerKey: row.instrument_key,
    isin: parseInstrumentKey(row.instrument_key).identifier,
    symbol,
    name: row.name || symbol,
    tickSize: getTickSize(row),
    hasClosingAuction: row.cas_eligible ?? symbolsWithFutures.has(symbol),
  });
}

function toFuture(row: MasterRow, exchange: 'CDS' | 'MCX'): BrokerInstrument | null {
  if (row.instrument_type !== 'FUT' || row.weekly || !row.asset_symbol || !row.expiry) return null;
  return createFuture({
    brokerKey: row.instrument_key,
    exchange,
    symbol: row.asset_symbol,
    expiry: toExchangeDate(row.expiry),
    tickSize: getTickSize(row),
    lotSize: row.qty_multiplier || null,
  });
}
