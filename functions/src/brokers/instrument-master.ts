import {
  BROKER_NAMES,
  type BrokerId,
  buildInstrumentId,
  type ExchangeDate,
  instrumentSchema,
} from '@candlewright/core/market';
import { compact, uniqBy } from 'es-toolkit';

import type { BrokerInstrument } from './broker';
import { BrokerError } from './broker-error';

export const MASTER_TIMEOUT_MS = 60_000;

// The masters give an index no tick. Its value is published to two decimals.
const INDEX_TICK_SIZE = 0.01;
// The currency segment also holds interest rate futures, and cross pairs not priced in rupees.
const RUPEE_PAIR_PATTERN = /^[A-Z]{3}INR$/;

type IndexFields = Pick<BrokerInstrument, 'brokerKey' | 'symbol' | 'name'>;
type EquityFields = IndexFields & Pick<BrokerInstrument, 'tickSize' | 'hasClosingAuction' | 'isin'>;

interface FutureFields extends Pick<
  BrokerInstrument,
  'brokerKey' | 'symbol' | 'tickSize' | 'lotSize'
> {
  exchange: 'CDS' | 'MCX';
  expiry: ExchangeDate;
}

function addInstrumentId(fields: Omit<BrokerInstrument, 'id'>): BrokerInstrument {
  return { id: buildInstrumentId(fields), ...fields };
}

export function createEquity(fields: EquityFields): BrokerInstrument {
  return addInstrumentId({ ...fields, exchange: 'NSE', type: 'equity', lotSize: 1 });
}

export function createIndex(fields: IndexFields): BrokerInstrument {
  return addInstrumentId({
    ...fields,
    exchange: 'NSE',
    type: 'index',
    lotSize: 1,
    tickSize: INDEX_TICK_SIZE,
  });
}

/** Returns null for a contract that the app does not list. */
export function createFuture(fields: FutureFields): BrokerInstrument | null {
  const isCurrency = fields.exchange === 'CDS';
  if (isCurrency && !RUPEE_PAIR_PATTERN.test(fields.symbol)) return null;
  const type = isCurrency ? 'currencyFuture' : 'commodityFuture';
  return addInstrumentId({ ...fields, name: fields.symbol, type });
}

/** Drops invalid and repeated rows. Throws if no stock remains, so that no cache is emptied. */
export function collectInstruments(
  brokerId: BrokerId,
  candidates: readonly (BrokerInstrument | null)[],
): BrokerInstrument[] {
  const instruments = uniqBy(
    compact(candidates).filter((instrument) => instrumentSchema.safeParse(instrument).success),
    ({ id }) => id,
  );
  if (instruments.some(({ type }) => type === 'equity')) return instruments;
  throw new BrokerError(
    'unavailable',
    `${BROKER_NAMES[brokerId]}’s instrument list couldn’t be read. Try again shortly.`,
    'The instrument master has no valid equity row',
  );
}
