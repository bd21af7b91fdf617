import { CallError } from '@candlewright/core/calls';
import { DAY_MS, type InstrumentId } from '@candlewright/core/market';
import {
  MAX_OPERATOR_BASKET_SIZE,
  type Scanner,
  scannerSchema,
  type Universe,
} from '@candlewright/core/scanners';
import { COLLECTIONS } from '@candlewright/core/storage';
import { uniq } from 'es-toolkit';
import {
  type DocumentReference,
  type Firestore,
  type Query,
  Timestamp,
} from 'firebase-admin/firestore';

import { readBasket } from '../market-data';
import { hashDocumentId } from '../platform';

const SCAN_TTL_MS = 30 * DAY_MS;

export function getScanExpiry(createdAt: number): Timestamp {
  return Timestamp.fromMillis(createdAt + SCAN_TTL_MS);
}

/** The id includes the user, because many users can make the same catalogue scanner live. */
export function getLiveScanReference(
  db: Firestore,
  userId: string,
  scannerId: string,
): DocumentReference {
  return db.collection(COLLECTIONS.liveScans).doc(hashDocumentId(`${userId}/${scannerId}`));
}

export function queryScans(db: Firestore, userId: string, scannerId: string): Query {
  return db
    .collection(COLLECTIONS.scans)
    .where('userId', '==', userId)
    .where('scannerId', '==', scannerId);
}

/** Reads the user's own or a catalogue scanner. Clients write these, so all of it is validated. */
export async function readScanner(
  db: Firestore,
  userId: string,
  scannerId: string,
): Promise<Scanner> {
  const data = (await db.collection(COLLECTIONS.scanners).doc(scannerId).get()).data();
  if (data?.ownerId !== userId && data?.isCatalogue !== true) {
    throw new CallError('notFound', 'This scanner no longer exists.');
  }
  const result = scannerSchema.safeParse(data);
  if (!result.success) {
    throw new CallError('invalid', `Edit this scanner first: ${result.error.issues[0].message}`);
  }
  return result.data;
}

export async function resolveUniverse(
  db: Firestore,
  { kind, value }: Universe,
): Promise<InstrumentId[]> {
  if (Array.isArray(value)) return value;
  const basket = await readBasket(db, value);
  if (!basket || basket.instruments.length === 0) {
    const subject = kind === 'sector' ? 'sector' : 'index';
    throw new CallError(
      'invalid',
      `This ${subject} is not available. Choose other stocks to scan.`,
    );
  }
  if (basket.instruments.length > MAX_OPERATOR_BASKET_SIZE) {
    throw new CallError('invalid', `${basket.name} has too many stocks. Choose a smaller index.`);
  }
  return uniq(basket.instruments);
}
