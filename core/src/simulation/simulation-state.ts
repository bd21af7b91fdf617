import { z } from 'zod';

import { openTradeSchema } from './trade';

const instrumentStateSchema = z.object({
  /** Bars and steps that start before this time have been processed. */
  cursor: z.number(),
  openTrade: openTradeSchema.nullable(),
  /** The day number of the latest entry, and the number of entries on that day. */
  entryDay: z.int(),
  entryCount: z.int(),
  /** The day number on which an insufficient size was last reported. */
  insufficientSizeDay: z.int(),
});
export type InstrumentState = z.infer<typeof instrumentStateSchema>;

/** Everything that a run carries over to the next. Amounts are rupees before costs. */
export const simulationStateSchema = z.object({
  realisedPnl: z.number(),
  /** The day number of the latest exit, and the P&L realised on that day. */
  exitDay: z.int(),
  exitDayPnl: z.number(),
  /** The day number on which `dailyLossLimit` was last reached. */
  lossLimitDay: z.int(),
  /** By the strategy's instrument id. */
  instruments: z.record(z.string(), instrumentStateSchema),
});
export type SimulationState = z.infer<typeof simulationStateSchema>;

export function createSimulationState(): SimulationState {
  return { realisedPnl: 0, exitDay: 0, exitDayPnl: 0, lossLimitDay: 0, instruments: {} };
}

export function createInstrumentState(): InstrumentState {
  return { cursor: 0, openTrade: null, entryDay: 0, entryCount: 0, insufficientSizeDay: 0 };
}
