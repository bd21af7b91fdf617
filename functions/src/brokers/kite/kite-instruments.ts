import { findFuturesContract } from '@candlewright/core/brokers';
import { compact, isSubset } from 'es-toolkit';
import Papa from 'papaparse';
import { z } from 'zod';

import type { BrokerInstrument } from '../broker';
import type { HttpClient } from '../http-client';
import {
  collectInstruments,
  createEquity,
  createFuture,
  createIndex,
  MASTER_TIMEOUT_MS,
} from '../instrument-master';

import { buildBrokerKey } from './kite-instrument-key';

// NFO is read only to learn which stocks have futures, and so a closing auction.
const MASTER_EXCHANGES = ['NSE', 'CDS', 'MCX', 'NFO'];
/** A series other than EQ, as in `CENTRALBK-BE`, or a rights entitlement. Not `BAJAJ-AUTO`. */
const SERIES_SUFFIX_PATTERN = /-([A-Z0-9]{2}|RE\d)$/;
/** `USDINR26OCTFUT`, but not the weekly `USDINR26O16FUT`. */
const MONTHLY_FUTURE_PATTERN = /^(.+)\d{2}[A-Z]{3}FUT$/;

const masterRowSchema = z.object({
  instrument_token: z.string(),
  tradingsymbol: z.string(),
  name: z.string(),
  expiry: z.string(),
  tick_size: z.string(),
  segment: z.string(),
  exchange: z.string(),
});
type MasterRow = z.infer<typeof masterRowSchema>;

/** A malformed row is skipped, but a wrong header means that the body is not a master at all. */
const masterSchema = z
  .object({
    meta: z.object({ fields: z.array(z.string()) }),
    data: z.array(masterRowSchema.nullable().catch(null)),
  })
  .refine(({ meta }) => isSubset(meta.fields, Object.keys(masterRowSchema.shape)))
  .transform(({ data }) => compact(data));

export async function fetchInstruments(client: HttpClient): Promise<BrokerInstrument[]> {
  const masters = await Promise.all(
    MASTER_EXCHANGES.map((exchange) => fetchMasterRows(client, exchange)),
  );
  const rows = masters.flat();
  const symbolsWithFutures = new Set(
    compact(rows.filter((row) => row.segment === 'NFO-FUT').map(findMonthlyRoot)),
  );
  return collectInstruments(
    'kite',
    rows.map((row) => toInstrument(row, symbolsWithFutures)),
  );
}

function fetchMasterRows(client: HttpClient, exchange: string): Promise<MasterRow[]> {
  return client.sendRequest({
    path: `/instruments/${exchange}`,
    requestClass: 'other',
    timeoutMs: MASTER_TIMEOUT_MS,
    decodeBody: (body) =>
      Papa.parse(body.toString(), { header: true, delimiter: ',', skipEmptyLines: true }),
    replySchema: masterSchema,
  });
}

// The root is taken from the symbol because `name` can be blank.
function findMonthlyRoot(row: MasterRow): string | undefined {
  return MONTHLY_FUTURE_PATTERN.exec(row.tradingsymbol)?.[1];
}

function toInstrument(row: MasterRow, symbolsWithFutures: Set<string>): BrokerInstrument | null {
  const symbol = row.tradingsymbol;
  const identity = { brokerKey: buildBrokerKey(row), symbol, name: row.name || symbol };
  switch (row.segment) {
    case 'INDICES':
      return createIndex({ ...identity, symbol: symbol.toUpperCase() });
    case 'NSE':
      if (SERIES_SUFFIX_PATTERN.test(symbol)) return null;
      return createEquity({
        ...identity,
        tickSize: Number(row.tick_size),
        hasClosingAuction: symbolsWithFutures.has(symbol),
      });
    case 'CDS-FUT':
      return toFuture(row, 'CDS');
    case 'MCX-FUT':
      return toFuture(row, 'MCX');
    default:
      return null;
  }
}

function toFuture(row: MasterRow, exchange: 'CDS' | 'MCX'): BrokerInstrument | null {
  const root = findMonthlyRoot(row);
  if (!root) return null;
  return createFuture({
    brokerKey: buildBrokerKey(row),
    exchange,
    symbol: root,
    expiry: row.expiry,
    tickSize: Number(row.tick_size),
    // The master's lot_size is 1 for every such future, and it has no multiplier.
    lotSize: findFuturesContract(root)?.multiplier ?? null,
  });
}
