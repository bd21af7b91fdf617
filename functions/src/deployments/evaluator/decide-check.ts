import type { User } from '@candlewright/core/accounts';
import {
  applyMarketHours,
  CHECKPOINT_INTERVAL_MS,
  type Deployment,
  getEndTime,
  isRunning,
  listOpenTrades,
} from '@candlewright/core/deployments';
import { MINUTE_MS } from '@candlewright/core/market';
import { isEqual, pick, sumBy } from 'es-toolkit';

import type { ServerContext } from '../../platform';
import { createEndFields } from '../deployment-store';
import { isAnyMarketOpen, listSchedules, type MarketDirectory } from '../market-directory';

import { advanceDeployment } from './advance-deployment';
import { findCheckIssue, getRetryTime } from './check-issue';
import { getNextMarketEventTime } from './check-times';
import type { CheckResult } from './commit-check';
import { describeExpiry } from './deployment-pushes';
import type { LoadedCheck } from './load-checks';
import { planReminders } from './reminders';
import { buildSignalPushes } from './signal-pushes';

/** Returns when the market next gives `deployment` something to do. */
function getNextMarketCheckTime(
  { state, rules, simulation }: Deployment,
  directory: MarketDirectory,
  asOf: number,
): number {
  if (!isRunning(state)) return Infinity;
  const times = [
    ...listSchedules(rules, directory).map((schedule) =>
      getNextMarketEventTime(schedule, rules.timeframe, asOf),
    ),
    ...listOpenTrades(simulation).flatMap(({ instrumentId, trade }) => [
      getNextMarketEventTime(directory.getSchedule(instrumentId), '1m', asOf),
      trade.deadline?.time ?? Infinity,
    ]),
  ];
  return Math.min(...times.filter((time) => time > asOf));
}

/** Whatever else a check changes, the next one computes again from the same candles. */
function selectDurableFields(deployment: Deployment): unknown {
  return {
    ...pick(deployment, ['state', 'issue', 'reminders']),
    stopPrices: Object.fromEntries(
      listOpenTrades(deployment.simulation).map(({ instrumentId, trade }) => [
        instrumentId,
        trade.stopPrice,
      ]),
    ),
    checkpoint: Math.floor((deployment.checkedAt ?? 0) / CHECKPOINT_INTERVAL_MS),
  };
}

/** Returns what one check changes, or null if it needs no write. */
export async function decideCheck(
  { db, clock }: ServerContext,
  check: LoadedCheck,
  user: User | undefined,
): Promise<CheckResult | null> {
  const { deployment, directory, asOf } = check;
  const now = clock.now();
  const isDue = deployment.nextCheckAt !== null && deployment.nextCheckAt <= now;
  if (!isDue || asOf < (deployment.checkedAt ?? 0)) return null;

  const endTime = user ? getEndTime(deployment, user) : now;
  if (endTime <= now) {
    return {
      fields: createEndFields('expired', endTime),
      signals: [],
      pushes: [describeExpiry(deployment, endTime)],
    };
  }

  const advance = advanceDeployment(check, now);
  const { simulation, signals } = advance;
  const exits = signals.filter((signal) => signal.kind === 'exit');
  const progress = {
    state: applyMarketHours(deployment.state, isAnyMarketOpen(deployment.rules, directory, asOf)),
    simulation,
    closedTradeCount: deployment.closedTradeCount + exits.length,
    netPnl: deployment.netPnl + sumBy(exits, ({ netPnl }) => netPnl),
    checkedAt: isRunning(deployment.state) ? asOf : deployment.checkedAt,
    issue: findCheckIssue(check, advance),
  };
  const updated = { ...deployment, ...progress };
  const reminders = await planReminders({
    db,
    deployment: updated,
    directory,
    newSignals: signals,
    endTime,
    asOf,
  });
  const nextMinute = asOf + MINUTE_MS;
  const nextCheckAt = Math.min(
    endTime,
    reminders.dueTime,
    getRetryTime(progress.issue, progress.state === 'active', asOf),
    advance.hasBacklog ? nextMinute : getNextMarketCheckTime(updated, directory, asOf),
  );

  const fields = { ...progress, reminders: reminders.log, nextCheckAt };
  const isUnchanged = isEqual(
    selectDurableFields(deployment),
    selectDurableFields({ ...deployment, ...fields }),
  );
  if (isUnchanged && signals.length === 0 && nextCheckAt <= nextMinute) return null;
  return {
    fields,
    signals,
    pushes: [...(await buildSignalPushes(db, updated, signals)), ...reminders.pushes],
  };
}
