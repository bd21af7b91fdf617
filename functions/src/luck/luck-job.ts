import { setImmediate } from 'node:timers/promises';

import { computeBaseline, computeLuckResult, luckCheckSchema } from '@candlewright/core/luck';
import { parseExchangeDate } from '@candlewright/core/market';
import type { SimulationMarket } from '@candlewright/core/simulation';
import { COLLECTIONS } from '@candlewright/core/storage';
import type { DocumentData } from 'firebase-admin/firestore';

import { loadSimulationMarket } from '../backtests';
import type { JobDefinition, JobRun, JobUpdate } from '../jobs';
import { openFeed } from '../market-data';
import type { ServerContext } from '../platform';

import { readCheckableBacktest } from './read-backtest';
import { requireSameResult, restrictToTestedInstruments } from './reproduce-backtest';

/** The share of the progress meter for one load of candles. A check makes one or two. */
const LOAD_PROGRESS_PCT = 20;

async function executeLuckCheck(
  context: ServerContext,
  jobData: DocumentData,
  run: JobRun,
): Promise<JobUpdate> {
  const { userId, backtestId } = luckCheckSchema.parse(jobData);
  const backtest = await readCheckableBacktest(context.db, userId, backtestId);
  const { rules, capital, slippagePct } = backtest;
  const startTime = parseExchangeDate(backtest.from);
  const feed = await openFeed(context, userId);
  let loadedPct = 0;

  function reportProgressPct(progressPct: number): void {
    run.reportProgress({ completedCount: Math.floor(progressPct), totalCount: 100 });
  }

  async function loadMarket(endTime: number): Promise<SimulationMarket> {
    const span = { rules, startTime, endTime };
    const loaded = await loadSimulationMarket(context, feed, span, {
      signal: run.signal,
      reportProgress: ({ completedCount, totalCount }) =>
        reportProgressPct(loadedPct + (LOAD_PROGRESS_PCT * completedCount) / totalCount),
    });
    loadedPct += LOAD_PROGRESS_PCT;
    return restrictToTestedInstruments(loaded, backtest);
  }

  const market = await loadMarket(backtest.asOf);
  const brokerId = backtest.source.broker;
  const baseline = computeBaseline({ rules, market, startTime, capital, slippagePct, brokerId });
  requireSameResult(baseline.report, backtest, feed.source.broker);

  const result = await computeLuckResult(baseline, {
    loadMarket,
    async onProgress(completedFraction) {
      reportProgressPct(loadedPct + (100 - loadedPct) * completedFraction);
      // Lets the job's heartbeat timers run.
      await setImmediate();
      run.signal.throwIfAborted();
    },
  });
  return { fields: { result } };
}

export const LUCK_JOB: JobDefinition = {
  triggerName: 'processLuckCheck',
  collection: COLLECTIONS.luckChecks,
  counter: 'backtests',
  execute: executeLuckCheck,
};
