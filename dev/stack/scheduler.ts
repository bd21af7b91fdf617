import { type Clock, MINUTE_MS } from '@candlewright/core/market';
import { delay } from 'es-toolkit';

import { runSchedule } from './control-client';

const SCHEDULED_FUNCTIONS = [
  'evaluateDeployments',
  'runLiveScans',
  'sweepOrders',
  'sweepJobs',
  'sweepAccounts',
];

/** Stands in for Cloud Scheduler, at the start of each minute of `clock`. Never resolves. */
export async function runScheduler(clock: Clock): Promise<never> {
  for (;;) {
    await delay(MINUTE_MS - (clock.now() % MINUTE_MS));
    for (const functionName of SCHEDULED_FUNCTIONS) {
      await runSchedule(functionName).catch((error: unknown) =>
        console.error(`Scheduled function ${functionName} failed: ${String(error)}`),
      );
    }
  }
}
