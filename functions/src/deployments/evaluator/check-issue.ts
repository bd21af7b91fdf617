import type { CheckIssue } from '@candlewright/core/deployments';
import { MINUTE_MS } from '@candlewright/core/market';

import type { Advance } from './advance-deployment';
import type { LoadedCheck } from './load-checks';
import { getProcessedUntil } from './plan-check';

/** Trading time without a bar, beyond which a feed is no longer just quiet. */
const MAX_DATA_GAP_MS = 10 * MINUTE_MS;
const FAST_RETRY_PERIOD_MS = 15 * MINUTE_MS;
const SLOW_RETRY_INTERVAL_MS = 30 * MINUTE_MS;

function isDataStale(
  { deployment, directory, dueInstruments }: LoadedCheck,
  { simulation, hasBacklog }: Advance,
): boolean {
  if (hasBacklog || dueInstruments.length === 0) return false;
  return dueInstruments.every(({ instrumentId, dueUntil }) => {
    const processedUntil = getProcessedUntil({ ...deployment, simulation }, instrumentId);
    const { openTime } = directory.getSchedule(instrumentId).getDay(dueUntil);
    return dueUntil - Math.max(processedUntil, openTime) >= MAX_DATA_GAP_MS;
  });
}

/** Returns why the check lacked data, or null if it had all that it needed. */
export function findCheckIssue(check: LoadedCheck, advance: Advance): CheckIssue | null {
  const since = check.deployment.issue?.since ?? check.asOf;
  const errors = [...advance.failures.values()];
  // An unlisted instrument fails at every check, and must not hide a new failure.
  const error = errors.find(({ code }) => code !== 'notFound') ?? errors.at(0);
  if (error) {
    return {
      code: error.code,
      message: error.message,
      instrumentIds: [...advance.failures.keys()],
      since,
    };
  }
  if (!isDataStale(check, advance)) return null;
  return {
    code: 'staleData',
    message: 'The broker has sent no new prices. Trading may be halted, or the exchange closed.',
    instrumentIds: check.dueInstruments.map(({ instrumentId }) => instrumentId),
    since,
  };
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
