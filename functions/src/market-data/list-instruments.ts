import { CallError, type CallResponse } from '@candlewright/core/calls';
import { type listInstrumentsCall, toInstrumentRow } from '@candlewright/core/market-data';

import { readBrokerLink } from '../broker-links';
import { listConfiguredBrokers } from '../brokers';
import type { ServerContext } from '../platform';

import { loadInstrumentMaster } from './instrument-master-store';
import { readSectorNames } from './operator-data';

/** A master needs no token, so a user without any feed can still choose instruments. */
export async function listInstruments(
  context: ServerContext,
  userId: string,
): Promise<CallResponse<typeof listInstrumentsCall>> {
  const settings = context.getSettings();
  const [link, sectorNames] = await Promise.all([
    readBrokerLink(context.db, userId),
    readSectorNames(context.db),
  ]);
  const configuredBrokers = listConfiguredBrokers(settings);
  const broker = [link?.broker, settings.operatorFeed?.broker, ...configuredBrokers].find(
    (candidate) => candidate && configuredBrokers.includes(candidate),
  );
  if (!broker) throw new CallError('unavailable', 'No broker is set up for this app yet.');

  const { date, instruments } = await loadInstrumentMaster(context, broker);
  const rows = instruments.map((instrument) =>
    toInstrumentRow({ ...instrument, sector: sectorNames.get(instrument.id) }),
  );
  return { broker, date, rows };
}
