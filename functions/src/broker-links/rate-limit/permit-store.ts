import { DAY_MS } from '@candlewright/core/market';
import { mapValues } from 'es-toolkit';
import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { updateAtomically } from '../../platform';

import {
  type PermitLog,
  type PermitRequest,
  REQUEST_PRIORITIES,
  type Reservation,
  reservePermits,
} from './permit-log';

const EMPTY_LOG: PermitLog = { openTrade: [], deployment: [], interactive: [], background: [] };
/** Longer than any broker's longest window. */
const DOCUMENT_TTL_MS = 2 * DAY_MS;

// Binary, because Firestore takes tens of milliseconds to convert an array of thousands of numbers.
const packedTimesSchema = z
  .custom<Buffer>(Buffer.isBuffer)
  .transform((data) => Array.from(new Float64Array(Uint8Array.from(data).buffer)));
const permitLogSchema = z.record(z.enum(REQUEST_PRIORITIES), packedTimesSchema);

function packTimes(times: readonly number[]): Buffer {
  return Buffer.from(Float64Array.from(times).buffer);
}

/** Reserves permits in the log that all instances share. `userId` marks a per-user log. */
export function reserveSharedPermits(
  reference: DocumentReference,
  userId: string | undefined,
  request: Omit<PermitRequest, 'now'>,
): Promise<Reservation> {
  return updateAtomically(reference, (current) => {
    // Brokers count in real time, whichever clock the server context has.
    const now = Date.now();
    const storedLog = current ? permitLogSchema.parse(current.permits) : EMPTY_LOG;
    const { log, reservation } = reservePermits(storedLog, { ...request, now });
    if (reservation.permitTimes.length === 0) return { result: reservation };
    const expireAt = Timestamp.fromMillis(now + DOCUMENT_TTL_MS);
    return {
      fields: { permits: mapValues(log, packTimes), userId, expireAt },
      result: reservation,
    };
  });
}
