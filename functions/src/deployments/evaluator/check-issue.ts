import type { CheckIssue } from '@candlewright/core/deployments';
import { MINUTE_MS } from '@candlewright/core/market';
import { isSubset } from 'es-toolkit';

import type { Advance } from './advance-deployment';
import type { LoadedCheck } from './load-checks';
import { getProcessedUntil } from './plan-check';

/** Trading time without a bar, beyond which a feed is no longer just quiet. */
const MAX_DATA_GAP_MS = 10 * MINUTE_MS;
const FAST_RETRY_PERIOD_MS = 15 * MINUTE_MS;
const SLOW_RETRY_INTERVAL_MS = 30 * MINUTE_MS;

type IssueCause = Omit<CheckIssue, 'since'>;

/** While other instruments trade, a quiet one is an issue only if it has an open trade. */
function findStaleData(
  { deployment, directory, dueInstruments }: LoadedCheck,
  { simulation, failures, hasBacklog }: Advance,
): IssueCause | null {
  if (hasBacklog) return null;
  const loadedInstruments = dueInstruments.filter(
    ({ instrumentId }) => !failures.has(instrumentId),
  );
  const quietInstruments = loadedInstruments.filter(({ instrumentId, dueUntil }) => {
    const processedUntil = getProcessedUntil({ ...deployment, simulation }, instrumentId);
    const { openTime } = directory.getSchedule(instrumentId).getDay(dueUntil);
    return dueUntil - Math.max(processedUntil, openTime) >= MAX_DATA_GAP_MS;
  });
  const areAllQuiet = quietInstruments.length === loadedInstruments.length;
  const staleInstruments = quietInstruments.filter(
    ({ hasOpenTrade }) => areAllQuiet || hasOpenTrade,
  );
  if (staleInstruments.length === 0) return null;
  return {
    code: 'staleData',
    message: 'The broker has sent no new prices. Trading may be halted, or the exchange closed.',
    instrumentIds: staleInstruments.map(({ instrumentId }) => instrumentId),
  };
}

function findIssueCause(check: LoadedCheck, advance: Advance): IssueCause | null {
  const instrumentIds = [...advance.failures.keys()];
  const causes = [...advance.failures.values()].map(({ code, message }) => ({
    code,
    message,
    instrumentIds,
  }));
  // An unlisted instrument fails at every check, and must not hide a new failure.
  return (
    causes.find(({ code }) => code !== 'notFound') ??
    findStaleData(check, advance) ??
    causes.at(0) ??
    null
  );
}

/** Once an issue is notified, another cause on further instruments starts a new one. */
function getIssueStart({ deployment, asOf }: LoadedCheck, cause: IssueCause): number {
  const { issue, reminders } = deployment;
  if (!issue) return asOf;
  const isNotified = (reminders.issueNotifiedAt ?? -Infinity) >= issue.since;
  const hasSpread =
    cause.code !== issue.code && !isSubset(issue.instrumentIds, cause.instrumentIds);
  return isNotified && hasSpread ? asOf : issue.since;
}

/** Returns why the check lacked data, or null if it had all that it needed. */
export function findCheckIssue(check: LoadedCheck, advance: Advance): CheckIssue | null {
  const cause = findIssueCause(check, advance);
  return cause && { ...cause, since: getIssueStart(check, cause) };
}

/** Returns when to repeat a check that had `issue`, or Infinity to wait for the next bar. */
export function getRetryTime(
  issue: CheckIssue | null,
  isMarketOpen: boolean,
  asOf: number,
): number {
  if (!issue || issue.code === 'notFound' || issue.code === 'staleData') return Infinity;
  const isUrgent = isMarketOpen || asOf - issue.since < FAST_RETRY_PERIOD_MS;
  return asOf + (isUrgent ? MINUTE_MS : SLOW_RETRY_INTERVAL_MS);
}
