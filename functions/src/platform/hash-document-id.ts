import { createHash } from 'node:crypto';

/** Turns any text into a valid document id that does not reveal the text. */
export function hashDocumentId(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
