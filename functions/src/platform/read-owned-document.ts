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

/** Reads the user's own or a catalogue entry. Clients write these, so all of it is validated. */
export async function readOwnedOrCatalogueDocument<Data>(
  reference: DocumentReference,
  schema: z.ZodType<Data>,
  userId: string,
  kind: 'strategy' | 'scanner',
): Promise<Data> {
  const data = (await reference.get()).data();
  if (data?.ownerId !== userId && data?.isCatalogue !== true) {
    throw new CallError('notFound', `This ${kind} no longer exists.`);
  }
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new CallError('invalid', `Edit this ${kind} first: ${result.error.issues[0].message}`);
  }
  return result.data;
}
