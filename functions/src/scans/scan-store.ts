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
import { hashDocumentId, readOwnedOrCatalogueDocument } from '../platform';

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

export function readScanner(db: Firestore, userId: string, scannerId: string): Promise<Scanner> {
  const reference = db.collection(COLLECTIONS.scanners).doc(scannerId);
  return readOwnedOrCatalogueDocument(reference, scannerSchema, userId, 'scanner');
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
