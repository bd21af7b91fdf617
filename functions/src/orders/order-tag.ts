import { ticketKeySchema } from '@candlewright/core/orders';

const TAG_PREFIX = 'cw';

/** The broker echoes the tag, which identifies an order whose acknowledgement was lost. */
export function buildOrderTag(ticketKey: string): string {
  return TAG_PREFIX + ticketKey;
}

/** Returns null for a tag that this app did not write. */
export function parseTicketKey(tag: string | null): string | null {
  if (!tag?.startsWith(TAG_PREFIX)) return null;
  return ticketKeySchema.safeParse(tag.slice(TAG_PREFIX.length)).data ?? null;
}
