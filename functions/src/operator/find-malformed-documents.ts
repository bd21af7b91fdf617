import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { type OperatorCollection, STARTING_SET } from './starting-set';

export interface MalformedDocument {
  path: string;
  reason: string;
}

function findProblem(
  { schema, idField }: OperatorCollection,
  snapshot: QueryDocumentSnapshot,
): string | undefined {
  const { error } = schema.safeParse(snapshot.data());
  if (error) return z.prettifyError(error);
  if (idField && snapshot.get(idField) !== snapshot.id) {
    return `The field "${idField}" must equal the document id "${snapshot.id}"`;
  }
  return undefined;
}

/** Validates every stored document that the operator maintains, including those added by hand. */
export async function findMalformedDocuments(db: Firestore): Promise<MalformedDocument[]> {
  const malformedDocuments: MalformedDocument[] = [];
  for (const collection of STARTING_SET) {
    const reference = db.collection(collection.name);
    const query = collection.hasUserDocuments
      ? reference.where('isCatalogue', '==', true)
      : reference;
    for (const snapshot of (await query.get()).docs) {
      const reason = findProblem(collection, snapshot);
      if (reason) malformedDocuments.push({ path: snapshot.ref.path, reason });
    }
  }
  return malformedDocuments;
}
