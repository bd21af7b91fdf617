import { CallError } from '@candlewright/core/calls';
import {
  BROKER_NAMES,
  type BrokerId,
  type Clock,
  type ExchangeDate,
  type Instrument,
  type InstrumentId,
  parseInstrumentId,
  toExchangeDate,
} from '@candlewright/core/market';
import { findNearestContract } from '@candlewright/core/market-data';

import type { BrokerInstrument } from '../brokers';

/** A broker's instruments, without sectors and without contracts that expired before today. */
export interface InstrumentMaster {
  broker: BrokerId;
  date: ExchangeDate;
  instruments: readonly BrokerInstrument[];
  findInstrument: (instrumentId: InstrumentId) => BrokerInstrument | undefined;
  /** Throws `CallError('notFound')` if the instrument is not listed. */
  getInstrument: (instrumentId: InstrumentId) => BrokerInstrument;
  /** Resolves a dynamic contract, whichever expiry `instrumentId` has. A stock resolves to itself. */
  findNearestContract: (instrumentId: InstrumentId, time?: number) => BrokerInstrument | undefined;
}

export function createInstrumentMaster(
  clock: Clock,
  { broker, date, instruments }: Pick<InstrumentMaster, 'broker' | 'date' | 'instruments'>,
): InstrumentMaster {
  // A broker gives an expired contract's key to another instrument.
  const today = toExchangeDate(clock.now());
  const listedInstruments = instruments.filter(({ expiry = today }) => expiry >= today);
  const instrumentsById = new Map(listedInstruments.map((listed) => [listed.id, listed]));
  const futures = listedInstruments.filter((instrument) => instrument.expiry);
  return {
    broker,
    date,
    instruments: listedInstruments,
    findInstrument: (instrumentId) => instrumentsById.get(instrumentId),
    getInstrument(instrumentId) {
      const instrument = instrumentsById.get(instrumentId);
      if (!instrument) throw createNotListedError(broker, instrumentId);
      return instrument;
    },
    findNearestContract(instrumentId, time = clock.now()) {
      const root = parseInstrumentId(instrumentId);
      return root.exchange === 'NSE'
        ? instrumentsById.get(instrumentId)
        : findNearestContract(futures, root, time);
    },
  };
}

export function createNotListedError(brokerId: BrokerId, instrumentId: InstrumentId): CallError {
  const { symbol, expiry } = parseInstrumentId(instrumentId);
  const message = expiry
    ? `This ${symbol} contract has expired, or ${BROKER_NAMES[brokerId]} doesn’t list it.`
    : `${BROKER_NAMES[brokerId]} doesn’t list ${symbol}.`;
  return new CallError('notFound', message);
}

/** Removes the broker's own fields, for an instrument that is stored or sent to the app. */
export function toInstrument({ brokerKey, isin, ...instrument }: BrokerInstrument): Instrument {
  return instrument;
}
