import {
  type Firestore,
  onSnapshot,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { z } from 'zod';

import { useServices } from './useServices';
import { type RemoteData, type SubscriptionOptions, useSubscription } from './useSubscription';

function parseDocument<Data>(
  snapshot: QueryDocumentSnapshot,
  schema: z.ZodType<Data>,
): Data | undefined {
  // A document duplicated in the database console keeps the original's `id`.
  if ((snapshot.get('id') ?? snapshot.id) !== snapshot.id) {
    console.warn(
      `Skipped malformed document ${snapshot.ref.path}: id differs from the document id`,
    );
    return undefined;
  }
  const result = schema.safeParse(snapshot.data());
  if (!result.success) {
    console.warn(
      `Skipped malformed document ${snapshot.ref.path}: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

/**
 * Listens to a query. `key` must hold every value that `buildQuery` uses, other than the user's id.
 * A document that fails `schema` is left out and logged.
 */
export function useLiveQuery<Data>(
  key: readonly unknown[],
  buildQuery: (db: Firestore) => Query,
  schema: z.ZodType<Data>,
  options: SubscriptionOptions = {},
): RemoteData<Data[]> {
  const { db } = useServices().firebase;
  return useSubscription<Data[]>(
    ['query', ...key],
    (onData, onError) => {
      const dataById = new Map<string, Data | undefined>();
      return onSnapshot(
        buildQuery(db),
        { includeMetadataChanges: true },
        (snapshot) => {
          for (const { type, doc } of snapshot.docChanges()) {
            if (type === 'removed') dataById.delete(doc.id);
            else dataById.set(doc.id, parseDocument(doc, schema));
          }
          // A cached snapshot can be partial or empty, and must not replace the persisted list.
          if (snapshot.metadata.fromCache) return;
          onData(
            snapshot.docs.map(({ id }) => dataById.get(id)).filter((data) => data !== undefined),
          );
        },
        onError,
      );
    },
    options,
  );
}
