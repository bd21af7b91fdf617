import {
  buildInstrumentId,
  type ExchangeDate,
  exchangeDateSchema,
  type Instrument,
  type InstrumentId,
  parseInstrumentId,
} from '@candlewright/core/market';
import { COLLECTIONS } from '@candlewright/core/storage';
import { compact, groupBy, union } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { updateAtomically } from '../platform';

/** The document `contractExpiries/{exchange}:{root}`. Masters list only unexpired contracts. */
const contractExpiriesSchema = z.object({
  /** The date of the first master seen. Earlier expiries are unknown. */
  recordedSince: exchangeDateSchema,
  /** Ascending. */
  expiries: z.array(exchangeDateSchema),
});
export type ContractExpiries = z.infer<typeof contractExpiriesSchema>;

function getRootId(instrumentId: InstrumentId): string {
  const { exchange, symbol } = parseInstrumentId(instrumentId);
  return buildInstrumentId({ exchange, symbol });
}

function getExpiriesReference(db: Firestore, rootId: string): DocumentReference {
  return db.collection(COLLECTIONS.contractExpiries).doc(rootId);
}

export async function recordContractExpiries(
  db: Firestore,
  instruments: readonly Instrument[],
  masterDate: ExchangeDate,
): Promise<void> {
  const futures = instruments.filter((instrument) => instrument.expiry);
  const contractsByRoot = groupBy(futures, (future) => getRootId(future.id));
  await Promise.all(
    Object.entries(contractsByRoot).map(([rootId, contracts]) =>
      updateAtomically(getExpiriesReference(db, rootId), (current) => {
        const record: ContractExpiries = current
          ? contractExpiriesSchema.parse(current)
          : { recordedSince: masterDate, expiries: [] };
        const listedExpiries = compact(contracts.map((contract) => contract.expiry));
        const expiries = union(record.expiries, listedExpiries).sort();
        const hasNewExpiry = expiries.length > record.expiries.length;
        return { fields: hasNewExpiry ? { ...record, expiries } : undefined, result: undefined };
      }),
    ),
  );
}

/** Returns the record for the root of `instrumentId`, or null if no master has listed that root. */
export async function readContractExpiries(
  db: Firestore,
  instrumentId: InstrumentId,
): Promise<ContractExpiries | null> {
  const snapshot = await getExpiriesReference(db, getRootId(instrumentId)).get();
  return snapshot.exists ? contractExpiriesSchema.parse(snapshot.data()) : null;
}
