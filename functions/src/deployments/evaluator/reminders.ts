import { getLinkState } from '@candlewright/core/broker-links';
import { getNextOpenTime, isMarketOpen } from '@candlewright/core/calendar';
import {
  type Deployment,
  isRunning,
  listOpenTrades,
  type ReminderLog,
  type Signal,
} from '@candlewright/core/deployments';
import { DAY_MS, MINUTE_MS } from '@candlewright/core/market';
import type { PushPayload } from '@candlewright/core/notifications';
import { partition } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { readBrokerLink } from '../../broker-links';
import { readSignals } from '../deployment-store';
import { listSchedules, type MarketDirectory } from '../market-directory';

import { describeEndWarning, describeIssue, describeRelinkReminder } from './deployment-pushes';
import { buildRepeatPushes } from './signal-pushes';

const END_WARNING_LEAD_MS = DAY_MS;
const RELINK_REMINDER_LEAD_MS = 30 * MINUTE_MS;
/** A shorter failure is caught up before its signals are late. */
const ISSUE_NOTIFICATION_DELAY_MS = 2 * MINUTE_MS;
const MIN_ISSUE_NOTIFICATION_INTERVAL_MS = 60 * MINUTE_MS;
/** Applies instead while a failure leaves a stop unwatched. */
const MIN_URGENT_NOTIFICATION_INTERVAL_MS = 10 * MINUTE_MS;

interface ReminderInput {
  db: Firestore;
  /** With this check's state, simulation and issue. */
  deployment: Deployment;
  directory: MarketDirectory;
  newSignals: readonly Signal[];
  endTime: number;
  asOf: number;
}

interface ReminderStep {
  pushes?: PushPayload[];
  logFields?: Partial<ReminderLog>;
  /** When this kind of reminder next needs a check. */
  dueTime?: number;
}

function planEndWarning({ deployment, endTime, asOf }: ReminderInput): ReminderStep {
  if (deployment.reminders.warnedEndTime === endTime) return {};
  // A short deployment is warned halfway, not as it starts.
  const dueTime =
    endTime - Math.min(END_WARNING_LEAD_MS, Math.round((endTime - deployment.startedAt) / 2));
  if (asOf < dueTime) return { dueTime };
  return {
    pushes: [describeEndWarning(deployment, endTime)],
    logFields: { warnedEndTime: endTime },
  };
}

function planIssueNotification({ deployment, asOf }: ReminderInput): ReminderStep {
  const { issue, reminders } = deployment;
  const notifiedAt = reminders.issueNotifiedAt ?? -Infinity;
  if (!issue || notifiedAt >= issue.since) return {};
  const isUrgent = issue.code !== 'staleData' && listOpenTrades(deployment.simulation).length > 0;
  const dueTime = Math.max(
    issue.since + ISSUE_NOTIFICATION_DELAY_MS,
    notifiedAt +
      (isUrgent ? MIN_URGENT_NOTIFICATION_INTERVAL_MS : MIN_ISSUE_NOTIFICATION_INTERVAL_MS),
  );
  if (asOf < dueTime) return { dueTime };
  return { pushes: [describeIssue(deployment, issue)], logFields: { issueNotifiedAt: asOf } };
}

async function planRelinkReminder({
  db,
  deployment,
  directory,
  asOf,
}: ReminderInput): Promise<ReminderStep> {
  if (deployment.mode !== 'live' || deployment.state !== 'waiting') return {};
  const openTime = Math.min(
    ...listSchedules(deployment.rules, directory).map((schedule) =>
      getNextOpenTime(schedule, asOf),
    ),
  );
  if (deployment.reminders.linkCheckedOpenTime === openTime) return {};
  const dueTime = openTime - RELINK_REMINDER_LEAD_MS;
  if (asOf < dueTime) return { dueTime };
  const isLinked = getLinkState(await readBrokerLink(db, deployment.userId), openTime) === 'linked';
  return {
    pushes: isLinked ? [] : [describeRelinkReminder(openTime)],
    logFields: { linkCheckedOpenTime: openTime },
  };
}

/** A 1D alert comes after the market has shut, so it is repeated at the next open. */
async function planRepeats({
  db,
  deployment,
  directory,
  newSignals,
  asOf,
}: ReminderInput): Promise<ReminderStep> {
  if (deployment.rules.timeframe !== '1D') return {};
  const [dueRepeats, repeats] = partition(deployment.reminders.repeats, ({ time }) => time <= asOf);
  for (const { id, kind, instrumentId } of newSignals) {
    const schedule = directory.getSchedule(instrumentId);
    if (kind === 'insufficientSize' || isMarketOpen(schedule, asOf)) continue;
    repeats.push({ signalId: id, time: getNextOpenTime(schedule, asOf) });
  }

  const endedEntryIds = newSignals.flatMap((signal) =>
    signal.kind === 'exit' ? [signal.entrySignalId] : [],
  );
  const dueIds = dueRepeats
    .map(({ signalId }) => signalId)
    .filter((id) => !endedEntryIds.includes(id));
  return {
    pushes: isRunning(deployment.state)
      ? await buildRepeatPushes(db, deployment.userId, await readSignals(db, dueIds))
      : [],
    logFields: { repeats },
    dueTime: Math.min(...repeats.map(({ time }) => time)),
  };
}

/** Returns the notifications other than new signals that are due, and when the next one is. */
export async function planReminders(
  input: ReminderInput,
): Promise<{ pushes: PushPayload[]; log: ReminderLog; dueTime: number }> {
  const steps = [
    planEndWarning(input),
    planIssueNotification(input),
    await planRelinkReminder(input),
    await planRepeats(input),
  ];
  return {
    pushes: steps.flatMap(({ pushes = [] }) => pushes),
    log: steps.reduce(
      (log, { logFields }) => ({ ...log, ...logFields }),
      input.deployment.reminders,
    ),
    dueTime: Math.min(...steps.map(({ dueTime = Infinity }) => dueTime)),
  };
}
