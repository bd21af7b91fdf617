import { z } from 'zod';

import type { User } from '../accounts';
import { callErrorCodeSchema } from '../calls';
import {
  brokerIdSchema,
  exchangeDateSchema,
  type InstrumentId,
  instrumentIdSchema,
  MINUTE_MS,
  timeframeSchema,
} from '../market';
import { orderableSignalSchema } from '../orders';
import { type OpenTrade, type SimulationState, simulationStateSchema } from '../simulation';
import { strategyRulesSchema } from '../strategies';

import { type DeploymentState, deploymentStateSchema, getNextState } from './deployment-state';

/** A check that changes nothing is stored only once in each such interval. */
export const CHECKPOINT_INTERVAL_MS = 5 * MINUTE_MS;

export const deploymentModeSchema = orderableSignalSchema.shape.mode;
export type DeploymentMode = z.infer<typeof deploymentModeSchema>;

/** Why the latest check could not read some or all instruments. */
const checkIssueSchema = z.object({
  /** `staleData` means that the broker answered without new bars. */
  code: z.enum([...callErrorCodeSchema.options, 'staleData']),
  message: z.string(),
  instrumentIds: z.array(instrumentIdSchema),
  since: z.number(),
});
export type CheckIssue = z.infer<typeof checkIssueSchema>;

const reminderLogSchema = z.object({
  /** The end time of which the user has been warned. */
  warnedEndTime: z.number().nullable(),
  /** The market open before which the broker link was last checked. */
  linkCheckedOpenTime: z.number().nullable(),
  issueNotifiedAt: z.number().nullable(),
  /** 1D alerts to send again at `time`, unless acted on. */
  repeats: z.array(z.object({ signalId: z.string(), time: z.number() })),
});
export type ReminderLog = z.infer<typeof reminderLogSchema>;

/** Candles that the conditions read, warm-up included. */
const historySpanSchema = z.object({
  timeframe: timeframeSchema,
  from: exchangeDateSchema,
  instrumentIds: z.array(instrumentIdSchema),
});
export type HistorySpan = z.infer<typeof historySpanSchema>;

export const deploymentSchema = z.object({
  id: z.string(),
  formatVersion: z.literal(1),
  userId: z.string(),
  strategyId: z.string(),
  strategyName: z.string(),
  /** A copy, which later edits of the strategy do not change. */
  rules: strategyRulesSchema,
  mode: deploymentModeSchema,
  capital: z.number(),
  /** Whose tariff the net P&L uses. */
  brokerId: brokerIdSchema,
  /** The rate limit against which the deployment was admitted. */
  feedPoolId: z.string(),
  /** As of the last write. Use `getEffectiveState` for decisions. */
  state: deploymentStateSchema,
  startedAt: z.number(),
  /** `startedAt`, or the latest resume. Bars closed by then give no entry. */
  runningSince: z.number(),
  validUntil: z.number(),
  endedAt: z.number().nullable(),
  /** Fixed when deploying, so that running totals such as OBV do not shift. */
  history: z.array(historySpanSchema),
  /** Stored as JSON text, which Firestore encodes far faster than hundreds of nested fields. */
  simulation: z
    .string()
    .transform((json): unknown => JSON.parse(json))
    .pipe(simulationStateSchema),
  closedTradeCount: z.int(),
  /** Of the closed trades, in rupees after charges and slippage. */
  netPnl: z.number(),
  /** Can trail the latest check by up to `CHECKPOINT_INTERVAL_MS`. */
  checkedAt: z.number().nullable(),
  /** Stays in the past while checks run every minute. Null once the deployment has ended. */
  nextCheckAt: z.number().nullable(),
  issue: checkIssueSchema.nullable(),
  reminders: reminderLogSchema,
});
export type Deployment = z.infer<typeof deploymentSchema>;

type PlanAccess = Pick<User, 'accessEndsAt'>;

export function getEndTime(deployment: Pick<Deployment, 'validUntil'>, user: PlanAccess): number {
  return Math.min(deployment.validUntil, user.accessEndsAt);
}

/** Derived from the dates, so that a deployment expires on time whether or not a check has run. */
export function getEffectiveState(
  deployment: Pick<Deployment, 'state' | 'validUntil'>,
  user: PlanAccess,
  now: number,
): DeploymentState {
  const { state } = deployment;
  return now >= getEndTime(deployment, user) ? (getNextState(state, 'expire') ?? state) : state;
}

export interface ListedOpenTrade {
  /** As the strategy lists it. */
  instrumentId: InstrumentId;
  trade: OpenTrade;
}

export function listOpenTrades(simulation: SimulationState): ListedOpenTrade[] {
  return Object.entries(simulation.instruments).flatMap(([instrumentId, { openTrade }]) =>
    openTrade ? [{ instrumentId, trade: openTrade }] : [],
  );
}
