import {
  type Calendars,
  exchangeCalendarSchema,
  REGULAR_CALENDARS,
} from '@candlewright/core/calendar';
import type { InstrumentId } from '@candlewright/core/market';
import { type Basket, basketSchema } from '@candlewright/core/market-data';
import { COLLECTIONS } from '@candlewright/core/storage';
import { mapValues } from 'es-toolkit';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

const stockIsinsSchema = z.object({ isins: z.record(z.string(), z.string()) });

/** The operator edits these documents in the console, so a malformed one is logged, not thrown. */
function parseOperatorDocument<Value>(
  schema: z.ZodType<Value>,
  snapshot: DocumentSnapshot | undefined,
): Value | null {
  if (!snapshot?.exists) return null;
  const result = schema.safeParse(snapshot.data());
  if (result.success) return result.data;
  logger.error('Ignoring malformed document', {
    path: snapshot.ref.path,
    issues: z.prettifyError(result.error),
  });
  return null;
}

/** An exchange whose calendar is missing or malformed gets its regular hours, without holidays. */
export async function loadCalendars(db: Firestore): Promise<Calendars> {
  const { docs } = await db.collection(COLLECTIONS.calendars).get();
  return mapValues(REGULAR_CALENDARS, (regularCalendar, exchange) => {
    const snapshot = docs.find((document) => document.id === exchange);
    return parseOperatorDocument(exchangeCalendarSchema, snapshot) ?? regularCalendar;
  });
}

/** Returns null if the basket is missing or malformed. */
export async function readBasket(db: Firestore, basketId: string): Promise<Basket | null> {
  const snapshot = await db.collection(COLLECTIONS.baskets).doc(basketId).get();
  return parseOperatorDocument(basketSchema, snapshot);
}

export async function readSectorNames(db: Firestore): Promise<Map<InstrumentId, string>> {
  const { docs } = await db.collection(COLLECTIONS.baskets).where('kind', '==', 'sector').get();
  const sectors = docs.flatMap((document) => parseOperatorDocument(basketSchema, document) ?? []);
  return new Map(
    sectors.flatMap(({ name, instruments }) => instruments.map((id) => [id, name] as const)),
  );
}

export function getStockIsinsReference(db: Firestore): DocumentReference {
  return db.collection(COLLECTIONS.stockIsins).doc('NSE');
}

/** Returns the ISINs that the operator has imported from NSE's index lists. */
export async function readStockIsins(db: Firestore): Promise<Map<InstrumentId, string>> {
  const stored = parseOperatorDocument(stockIsinsSchema, await getStockIsinsReference(db).get());
  return new Map(Object.entries(stored?.isins ?? {}));
}
