import { chunk, range } from 'es-toolkit';

import { toExchangeDate } from '../market';
import type { PreparedBacktest } from '../simulation';

import type { Baseline } from './baseline';
import { rankAgainstChance } from './chance';
import { measureDependence } from './dependence';
import { GRID_CELLS } from './level-grid';
import type { LuckResult, PeriodOutcomes } from './luck-result';
import { type RandomRun, RandomRunSampler } from './random-runs';
import { resampleDays } from './resampling';
import { chooseRunCount } from './run-count';
import { type MarketLoader, simulateCell, splitBacktest } from './sensitivity';

/** Bounds the work between two progress reports. */
const TRADES_PER_BATCH = 200_000;

interface LuckOptions {
  loadMarket: MarketLoader;
  /** Awaited between simulations, so that the caller can yield to its event loop or abort. */
  onProgress: (completedFraction: number) => Promise<void>;
}

export async function computeLuckResult(
  baseline: Baseline,
  { loadMarket, onProgress }: LuckOptions,
): Promise<LuckResult> {
  const { settings, report } = baseline;
  const split = await splitBacktest(baseline, loadMarket);
  const sampler = new RandomRunSampler(baseline);
  const runCount = chooseRunCount(sampler.estimateWorkload());
  const simulationCount = runCount + (split ? 2 * GRID_CELLS.length : 0);
  let completedCount = 0;

  async function mapWithProgress<Item, Result>(
    items: readonly Item[],
    simulate: (item: Item) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const item of items) {
      results.push(simulate(item));
      await onProgress(++completedCount / simulationCount);
    }
    return results;
  }

  async function simulateGrid(period: PreparedBacktest): Promise<PeriodOutcomes> {
    return {
      from: toExchangeDate(period.startTime),
      to: toExchangeDate(period.endTime - 1),
      outcomes: await mapWithProgress(GRID_CELLS, (cell) => simulateCell(period, settings, cell)),
    };
  }

  const randomRuns: RandomRun[] = [];
  const batchSize = Math.ceil(TRADES_PER_BATCH / Math.max(report.trades.length, 1));
  for (const batch of chunk(range(runCount), batchSize)) {
    randomRuns.push(...sampler.drawRuns(batch.length));
    completedCount += batch.length;
    await onProgress(completedCount / simulationCount);
  }

  const closingEquities = report.days.map(({ equity }) => equity);
  return {
    returnPct: report.summary.net.returnPct,
    tradeCount: report.trades.length,
    chance: rankAgainstChance(report.trades, randomRuns, settings.capital),
    resampling: resampleDays(closingEquities, settings.capital),
    dependence: measureDependence(baseline),
    sensitivity: split && {
      inSample: await simulateGrid(split.inSample),
      outOfSample: await simulateGrid(split.outOfSample),
    },
  };
}
