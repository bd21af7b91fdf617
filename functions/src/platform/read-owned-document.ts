import { CallError } from '@candlewright/core/calls';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { z } from 'zod';

/** Another user's document gives the same `notFound` as a missing one, so ids cannot be probed. */
export async function readOwnedDocument<Data extends { userId: string }>(
  reference: DocumentReference,
  schema: z.ZodType<Data>,
  userId: string,
): Promise<Data> {
  const data = (await reference.get()).data();
  if (data?.userId !== userId) throw new CallError('notFound', 'This no longer exists.');
  return schema.parse(data);
}
