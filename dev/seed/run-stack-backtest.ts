import { randomUUID } from 'node:crypto';

import {
  backtestSchema,
  type BacktestSetup,
  type FinishedBacktest,
  runBacktestCall,
} from '@candlewright/core/backtests';
import { isJobPending } from '@candlewright/core/jobs';
import { MINUTE_MS } from '@candlewright/core/market';
import { COLLECTIONS } from '@candlewright/core/storage';
import { delay } from 'es-toolkit';

import { getStackContext } from '../stack/stack-context';

import type { StackUser } from './stack-user';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 10 * MINUTE_MS;

/** Polls a backtest on the running stack. Rejects if it fails, is cancelled or times out. */
export async function waitForBacktest(backtestId: string): Promise<FinishedBacktest> {
  const reference = getStackContext().db.collection(COLLECTIONS.backtests).doc(backtestId);
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  for (;;) {
    const backtest = backtestSchema.parse((await reference.get()).data());
    if (backtest.status === 'done') return backtest;
    if (!isJobPending(backtest)) {
      throw new Error(
        `Backtest ${backtestId} did not finish: ${backtest.error?.message ?? backtest.status}`,
      );
    }
    await delay(POLL_INTERVAL_MS, { signal });
  }
}

export async function runStackBacktest(
  user: StackUser,
  strategyId: string,
  setup: Partial<BacktestSetup> = {},
): Promise<FinishedBacktest> {
  const { backtestId } = await user.call(runBacktestCall, {
    ...setup,
    strategyId,
    backtestId: randomUUID(),
  });
  return waitForBacktest(backtestId);
}
