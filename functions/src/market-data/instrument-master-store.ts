import { gunzipSync, gzipSync } from 'node:zlib';

import {
  BROKER_NAMES,
  type BrokerId,
  type ExchangeDate,
  exchangeDateSchema,
  instrumentSchema,
  MINUTE_MS,
  parseTimeOfDay,
  toExchangeDate,
} from '@candlewright/core/market';
import { COLLECTIONS } from '@candlewright/core/storage';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { ANONYMOUS_ACCOUNT, createAcquirePermit } from '../broker-links';
import { BrokerError, type BrokerInstrument, getBroker } from '../brokers';
import type { ServerContext } from '../platform';

import { recordContractExpiries } from './contract-expiries';
import { createInstrumentMaster, type InstrumentMaster } from './instrument-master';
import { readStockIsins } from './operator-data';

/** Both brokers have published the day's master by this time. */
const PUBLICATION_OFFSET_MS = parseTimeOfDay('08:00') * MINUTE_MS;
const DOWNLOAD_RETRY_INTERVAL_MS = 5 * MINUTE_MS;

const brokerInstrumentsSchema = z.array(
  instrumentSchema.extend({ brokerKey: z.string(), isin: z.string().optional() }),
);

/** The document `instrumentMasters/{broker}`. `data` is gzipped JSON, about 40 bytes a row. */
const masterDocumentSchema = z.object({
  date: exchangeDateSchema,
  data: z.custom<Buffer>(Buffer.isBuffer),
});

interface MasterRows {
  date: ExchangeDate;
  instruments: BrokerInstrument[];
}

interface CacheEntry {
  /** Changes at midnight, when contracts expire, and when a new master is due. */
  version: string;
  expiresAt: number;
  master: Promise<InstrumentMaster>;
}

const cacheByDatabase = new WeakMap<Firestore, Map<BrokerId, CacheEntry>>();

/** Returns today's master from memory, Firestore or the broker; if the broker fails, the last one. */
export async function loadInstrumentMaster(
  context: ServerContext,
  broker: BrokerId,
): Promise<InstrumentMaster> {
  const now = context.clock.now();
  const date = toExchangeDate(now - PUBLICATION_OFFSET_MS);
  const version = `${date}/${toExchangeDate(now)}`;
  const cache = cacheByDatabase.get(context.db) ?? new Map<BrokerId, CacheEntry>();
  const cachedEntry = cache.get(broker);
  if (cachedEntry?.version === version && now < cachedEntry.expiresAt) return cachedEntry.master;

  const entry = {
    version,
    expiresAt: Infinity,
    master: buildMaster(context, broker, date),
  };
  cacheByDatabase.set(context.db, cache.set(broker, entry));
  try {
    const master = await entry.master;
    if (master.date !== date) entry.expiresAt = now + DOWNLOAD_RETRY_INTERVAL_MS;
    return master;
  } catch (error) {
    entry.expiresAt = -Infinity;
    throw error;
  }
}

/** Kite's master has no ISINs, and only an ISIN identifies a holding that is reported under BSE. */
async function buildMaster(
  context: ServerContext,
  broker: BrokerId,
  date: ExchangeDate,
): Promise<InstrumentMaster> {
  const [rows, isins] = await Promise.all([
    loadMasterRows(context, broker, date),
    readStockIsins(context.db),
  ]);
  const instruments = rows.instruments.map((instrument) => ({
    ...instrument,
    isin: instrument.isin ?? isins.get(instrument.id),
  }));
  return createInstrumentMaster(context.clock, { broker, date: rows.date, instruments });
}

async function loadMasterRows(
  context: ServerContext,
  brokerId: BrokerId,
  date: ExchangeDate,
): Promise<MasterRows> {
  const reference = context.db.collection(COLLECTIONS.instrumentMasters).doc(brokerId);
  const snapshot = await reference.get();
  const stored = snapshot.exists ? masterDocumentSchema.parse(snapshot.data()) : null;
  if (stored?.date === date) return unpackMaster(stored);

  try {
    const instruments = await downloadInstruments(context, brokerId);
    await recordContractExpiries(context.db, instruments, date);
    await reference.set({ date, data: gzipSync(JSON.stringify(instruments)) });
    return { date, instruments };
  } catch (error) {
    if (!stored || !(error instanceof BrokerError)) throw error;
    logger.warn('Instrument master download failed; using the stored master', {
      brokerId,
      storedDate: stored.date,
      detail: error.detail,
    });
    return unpackMaster(stored);
  }
}

function unpackMaster({ date, data }: z.infer<typeof masterDocumentSchema>): MasterRows {
  const rows: unknown = JSON.parse(gunzipSync(data).toString());
  return { date, instruments: brokerInstrumentsSchema.parse(rows) };
}

async function downloadInstruments(
  { db, getSettings }: ServerContext,
  brokerId: BrokerId,
): Promise<BrokerInstrument[]> {
  const broker = getBroker(getSettings(), brokerId);
  const acquirePermit = createAcquirePermit(db, broker, ANONYMOUS_ACCOUNT);
  const instruments = await broker.fetchInstruments(acquirePermit);
  if (instruments.length === 0) {
    const message = `${BROKER_NAMES[brokerId]} sent no instruments. Try again later.`;
    throw new BrokerError('unavailable', message, 'empty instrument master');
  }
  return instruments;
}
