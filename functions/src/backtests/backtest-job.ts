import {
  type BacktestOutcome,
  backtestSchema,
  type InstrumentResult,
  type LatestBacktest,
} from '@candlewright/core/backtests';
import { BROKER_NAMES, type BrokerId, DAY_MS, parseExchangeDate } from '@candlewright/core/market';
import { type BacktestRow, computeBacktestReport } from '@candlewright/core/metrics';
import { COLLECTIONS } from '@candlewright/core/storage';
import type { DocumentData } from 'firebase-admin/firestore';

import type { JobDefinition, JobRun, JobUpdate } from '../jobs';
import { openFeed } from '../market-data';
import type { ServerContext } from '../platform';

import { generateResultParts } from './generate-result-parts';
import { type LoadedMarket, loadSimulationMarket } from './load-simulation-market';
import { getLatestBacktestReference, storeFullBatches } from './result-store';

/** A broker outage that leaves nothing to test fails the run, so that it is not counted. */
function throwIfFeedIsDown({ failures }: LoadedMarket, instrumentCount: number): void {
  const outageError = [...failures.values()].find(({ code }) => code !== 'notFound');
  if (outageError && failures.size === instrumentCount) throw outageError;
}

function toInstrumentResult(
  row: BacktestRow,
  { market, failures }: LoadedMarket,
  brokerId: BrokerId,
): InstrumentResult {
  const { instrumentId } = row;
  const contract = market.getContract(instrumentId);
  if (!contract || !row.coverage) {
    const emptyRangeReason = `${BROKER_NAMES[brokerId]} has no finished bars for these dates.`;
    return { ...row, noDataReason: failures.get(instrumentId)?.message ?? emptyRangeReason };
  }
  const isContinuous = market.getExpiryRecord?.(instrumentId) !== undefined;
  return { ...row, contract: { id: contract.id, tickSize: contract.tickSize, isContinuous } };
}

async function executeBacktest(
  context: ServerContext,
  jobData: DocumentData,
  run: JobRun,
): Promise<JobUpdate> {
  const backtest = backtestSchema.parse(jobData);
  const { userId, strategyId, rules, capital, slippagePct } = backtest;
  const startTime = parseExchangeDate(backtest.from);
  const endTime = Math.min(backtest.createdAt, parseExchangeDate(backtest.to) + DAY_MS);

  const feed = await openFeed(context, userId);
  const loaded = await loadSimulationMarket(context, feed, { rules, startTime, endTime }, run);
  throwIfFeedIsDown(loaded, rules.instruments.length);

  const { market } = loaded;
  const brokerId = feed.source.broker;
  const report = computeBacktestReport({
    rules,
    market,
    startTime,
    capital,
    slippagePct,
    brokerId,
  });
  const parts = generateResultParts(rules, market, report);
  const addRemainingParts = await storeFullBatches(run, userId, parts);

  const outcome: BacktestOutcome = {
    summary: report.summary,
    results: report.rows.map((row) => toInstrumentResult(row, loaded, brokerId)),
    source: feed.source,
    asOf: market.asOf,
  };
  const latest: LatestBacktest = {
    userId,
    strategyId,
    rules,
    backtestId: backtest.id,
    createdAt: backtest.createdAt,
    netReturnPct: report.summary.net.returnPct,
    tradeCount: report.trades.length,
  };
  return {
    fields: outcome,
    addWrites(batch) {
      addRemainingParts(batch);
      batch.set(getLatestBacktestReference(context.db, userId, strategyId), latest);
    },
  };
}

export const BACKTEST_JOB: JobDefinition = {
  triggerName: 'processBacktest',
  collection: COLLECTIONS.backtests,
  counter: 'backtests',
  execute: executeBacktest,
};
