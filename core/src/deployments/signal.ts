import { z } from 'zod';

import { conditionSnapshotSchema } from '../evaluation';
import { type InstrumentId, instrumentIdSchema, MINUTE_MS } from '../market';
import { orderableSignalSchema } from '../orders';
import { closedTradeSchema } from '../simulation';

const MAX_ON_TIME_DELAY_MS = 2 * MINUTE_MS;

/** `instrumentId`, `side` and `product` are those of the order that the signal asks for. */
const signalFieldsSchema = orderableSignalSchema.extend({
  id: z.string(),
  strategyName: z.string(),
  tickSize: z.number(),
  lotSize: z.number(),
  price: z.number(),
  /** The strategy's shares or lots. An exit order is for the user's `SignalHolding` instead. */
  quantity: z.number(),
  /** The close of the bar or minute that gave the signal. */
  at: z.number(),
  createdAt: z.number(),
  isLate: z.boolean(),
  /** The entry or exit condition's values. Empty for an exit by a price level or the clock. */
  snapshots: z.array(conditionSnapshotSchema),
});

export const entrySignalSchema = signalFieldsSchema.extend({
  kind: z.literal('entry'),
  stopPrice: z.number(),
  targetPrice: z.number(),
  /** Set with `hasTradeEnded`. After a split, `quantity` differs from the entry's. */
  exit: z.object({ signalId: z.string(), at: z.number(), quantity: z.number() }).nullable(),
  /** True once the user is known to hold nothing more from this entry. */
  isSettled: z.boolean(),
});
export type EntrySignal = z.infer<typeof entrySignalSchema>;

export const exitSignalSchema = signalFieldsSchema.extend({
  kind: z.literal('exit'),
  entrySignalId: z.string(),
  trade: closedTradeSchema,
  netPnl: z.number(),
});
export type ExitSignal = z.infer<typeof exitSignalSchema>;

export const signalSchema = z.discriminatedUnion('kind', [
  entrySignalSchema,
  exitSignalSchema,
  signalFieldsSchema.extend({ kind: z.literal('insufficientSize') }),
]);
export type Signal = z.infer<typeof signalSchema>;

/** What the user still holds from one entry signal. */
export const signalHoldingSchema = z.object({
  deploymentId: z.string(),
  entrySignalId: z.string(),
  /** Set if a signal has told the user to exit. */
  exitSignalId: z.string().nullable(),
  instrumentId: instrumentIdSchema,
  /** Shares or lots, above 0. */
  quantity: z.number(),
  /** False if the broker could not be asked, so that only the orders placed here were counted. */
  isConfirmed: z.boolean(),
});
export type SignalHolding = z.infer<typeof signalHoldingSchema>;

/** Both signals of a trade are named after its entry bar, so neither can be stored twice. */
export function buildSignalId(
  deploymentId: string,
  instrumentId: InstrumentId,
  entryBarTime: number,
  leg: 'entry' | 'exit',
): string {
  return `${deploymentId}_${instrumentId}_${entryBarTime}_${leg}`;
}

export function getAlertPath(signalId: string): string {
  return `/alerts/${encodeURIComponent(signalId)}`;
}

export function isLateSignal(closeTime: number, createdAt: number): boolean {
  return createdAt - closeTime > MAX_ON_TIME_DELAY_MS;
}
