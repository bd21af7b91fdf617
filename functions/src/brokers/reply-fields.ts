import { attempt } from 'es-toolkit';
import { z } from 'zod';

/** `2024-02-21 14:40:02` or `03-Aug-2017 15:03:42`. */
const TIMESTAMP_PATTERN = /^(\d{4}-\d{2}-\d{2}|\d{2}-[A-Za-z]{3}-\d{4}) \d{2}:\d{2}:\d{2}$/;

/** Brokers write "no price" as 0, as null or by omitting the field. */
export const optionalPriceSchema = z
  .number()
  .nullish()
  .transform((price) => price || null);

export const optionalQuantitySchema = z
  .number()
  .nullish()
  .transform((quantity) => quantity ?? 0);

export const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? '');

/** An exchange-time timestamp without an offset, as epoch milliseconds. Null if unreadable or 0. */
export const optionalTimestampSchema = z
  .string()
  .regex(TIMESTAMP_PATTERN)
  .transform((timestamp) => Date.parse(`${timestamp} +0530`) || null)
  .catch(null);

export const transactionTypeSchema = z
  .enum(['BUY', 'SELL'])
  .transform((transactionType) => (transactionType === 'BUY' ? 'buy' : 'sell'));

/** Bounded, because a postback is untrusted and its ids go into queries and URLs. */
export const postbackIdsSchema = z.object({
  user_id: z.string().min(1).max(64),
  order_id: z.string().regex(/^[\w-]{1,64}$/),
});

/** Both brokers wrap a successful reply as `{ status: 'success', data }`. */
export function unwrapEnvelope<Data>(dataSchema: z.ZodType<Data>): z.ZodType<Data> {
  return z.object({ status: z.literal('success'), data: dataSchema }).transform(({ data }) => data);
}

/** Returns undefined unless `text` is JSON that matches `schema`. */
export function parseJsonText<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  const [, value] = attempt((): unknown => JSON.parse(text));
  return schema.safeParse(value).data;
}
