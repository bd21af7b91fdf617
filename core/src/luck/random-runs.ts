import { range, sumBy } from 'es-toolkit';

import type { Baseline } from './baseline';
import { type EntryPattern, groupEntryPatterns } from './entry-patterns';
import type { RunWorkload } from './run-count';
import { createSeededGenerator, shuffleItems } from './seeded-generator';
import { drawTimePermutation, permuteIndices, type TimePermutation } from './time-permutation';
import type { TradeTable } from './trade-table';

/** Totals over a run's trades. */
export interface RandomRun {
  tradeCount: number;
  /** Rupees, before costs. */
  pnl: number;
  holdBars: number;
  holdSteps: number;
}

/** The moved trades keep the size of those that they replace. */
function moveEntries(
  { entryPositions, tradeValue }: EntryPattern,
  destination: TradeTable,
  permutation: TimePermutation,
): RandomRun {
  const { rowCount } = destination;
  const rowIndices = entryPositions.map((position) => Math.floor(position * rowCount));
  const movedRowIndices = permuteIndices(permutation, rowIndices, rowCount);
  const { pnlPct, holdBars, holdSteps } = destination.sumRows(movedRowIndices);
  return {
    tradeCount: movedRowIndices.length,
    pnl: (tradeValue * pnlPct) / 100,
    holdBars,
    holdSteps,
  };
}

function sumParts(parts: readonly RandomRun[]): RandomRun {
  return {
    tradeCount: sumBy(parts, ({ tradeCount }) => tradeCount),
    pnl: sumBy(parts, ({ pnl }) => pnl),
    holdBars: sumBy(parts, ({ holdBars }) => holdBars),
    holdSteps: sumBy(parts, ({ holdSteps }) => holdSteps),
  };
}

/**
 * Repeats a backtest with its entries moved to random times and instruments.
 *
 * One permutation of time serves all instruments, because real signals come together. Independent
 * entries would diversify the random runs and make an ordinary result look exceptional.
 *
 * Instruments swap their entries, because the number of signals depends on the price path. Buying
 * dips trades most in what fell, where random entries would lose by also buying before the fall.
 */
export class RandomRunSampler {
  private readonly generator = createSeededGenerator();
  private readonly patternGroups: readonly EntryPattern[][];

  constructor(private readonly baseline: Baseline) {
    this.patternGroups = groupEntryPatterns(baseline);
  }

  /** Works through one instrument at a time, so that its candles stay in the CPU's cache. */
  drawRuns(runCount: number): RandomRun[] {
    const draws = range(runCount).map(() => ({
      permutation: drawTimePermutation(this.generator),
      sources: this.patternGroups.flatMap((patterns) => shuffleItems(patterns, this.generator)),
    }));
    const partsByInstrument = this.patternGroups
      .flat()
      .map(({ table }, index) =>
        draws.map(({ permutation, sources }) => moveEntries(sources[index], table, permutation)),
      );
    return range(runCount).map((runIndex) =>
      sumParts(partsByInstrument.map((parts) => parts[runIndex])),
    );
  }

  /** Draws a pilot run, because random entries can be held far longer than the strategy's. */
  estimateWorkload(): RunWorkload {
    const [{ tradeCount, holdSteps }] = this.drawRuns(1);
    return {
      tradeCount,
      stepsPerTrade: holdSteps / Math.max(tradeCount, 1),
      eligibleBarCount: sumBy(this.patternGroups.flat(), ({ table }) => table.rowCount),
    };
  }
}
