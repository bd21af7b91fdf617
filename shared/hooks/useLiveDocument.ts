import { doc, onSnapshot } from 'firebase/firestore';
import type { z } from 'zod';

import { useServices } from './useServices';
import { type RemoteData, type SubscriptionOptions, useSubscription } from './useSubscription';

/** Listens to one document. `data` is null when it does not exist or belongs to another user. */
export function useLiveDocument<Data>(
  collectionPath: string,
  documentId: string | undefined,
  schema: z.ZodType<Data>,
  options: SubscriptionOptions = {},
): RemoteData<Data | null> {
  const { db } = useServices().firebase;
  return useSubscription<Data | null>(
    ['document', collectionPath, documentId],
    (onData, onError) => {
      // An id from a deep link can be absent or contain a path separator.
      if (!documentId || documentId.includes('/')) {
        onData(null);
        return () => undefined;
      }
      return onSnapshot(
        doc(db, collectionPath, documentId),
        { includeMetadataChanges: true },
        (snapshot) => {
          // Offline, Firestore reports a document that it has not cached as missing.
          if (snapshot.metadata.fromCache && !snapshot.exists()) return;
          const result = schema.nullable().safeParse(snapshot.data() ?? null);
          if (result.success) onData(result.data);
          else onError(result.error);
        },
        (error) => (error.code === 'permission-denied' ? onData(null) : onError(error)),
      );
    },
    options,
  );
}
