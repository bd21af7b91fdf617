import { clamp, sumBy } from 'es-toolkit';

import { type Candles, findLowerBound } from '../market';
import { type ClosedTrade, type PreparedInstrument, simulateIsolatedTrades } from '../simulation';

import type { Baseline } from './baseline';
import { type EntryPattern, groupEntryPatterns } from './entry-patterns';
import { createSeededGenerator, shuffleItems } from './seeded-generator';
import { drawTimePermutation, permuteIndices, type TimePermutation } from './time-permutation';

export const FULL_RUN_COUNT = 1000;
const MIN_RUN_COUNT = 200;
const RUN_COUNT_INCREMENT = 100;
/** The budget for all runs. It is in steps, not seconds, so that the result is reproducible. */
const MAX_TOTAL_STEPS = 1e9;
/** Opening and closing a trade takes about as long as following it for this many steps. */
const OVERHEAD_STEPS_PER_TRADE = 200;

export interface RandomRun {
  /** Rupees, before costs. */
  pnl: number;
  /** The total over all trades. */
  holdBars: number;
}

interface InstrumentTrades {
  instrument: PreparedInstrument;
  trades: ClosedTrade[];
  /** The size, in rupees, of the backtest's trades that these replace. */
  tradeValue: number;
}

export function chooseRunCount(stepsPerRun: number): number {
  const incrementCount = Math.floor(MAX_TOTAL_STEPS / stepsPerRun / RUN_COUNT_INCREMENT);
  return clamp(incrementCount * RUN_COUNT_INCREMENT, MIN_RUN_COUNT, FULL_RUN_COUNT);
}

/** Counts the candles that start after a trade's entry and by its exit, over all `trades`. */
function countHeldCandles({ time }: Candles, trades: readonly ClosedTrade[]): number {
  return sumBy(
    trades,
    ({ entryTime, exitTime }) =>
      findLowerBound(time, exitTime + 1) - findLowerBound(time, entryTime + 1),
  );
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

  drawTrades(): InstrumentTrades[] {
    const permutation = drawTimePermutation(this.generator);
    return this.patternGroups.flatMap((patterns) =>
      shuffleItems(patterns, this.generator).map((source, index) =>
        this.simulateMovedEntries(source, patterns[index], permutation),
      ),
    );
  }

  drawRun(): RandomRun {
    const results = this.drawTrades();
    return {
      pnl: sumBy(
        results,
        ({ trades, tradeValue }) => (tradeValue * sumBy(trades, ({ pnlPct }) => pnlPct)) / 100,
      ),
      holdBars: sumBy(results, ({ instrument, trades }) =>
        countHeldCandles(instrument.bars, trades),
      ),
    };
  }

  /** Draws a pilot run, because random entries can be held far longer than the strategy's. */
  estimateStepsPerRun(): number {
    return sumBy(
      this.drawTrades(),
      ({ instrument, trades }) =>
        countHeldCandles(instrument.steps, trades) + trades.length * OVERHEAD_STEPS_PER_TRADE,
    );
  }

  private simulateMovedEntries(
    source: EntryPattern,
    { instrument, eligibleBarIndices }: EntryPattern,
    permutation: TimePermutation,
  ): InstrumentTrades {
    const { prepared, settings } = this.baseline;
    const { length } = eligibleBarIndices;
    const indices = source.entryPositions.map((position) => Math.floor(position * length));
    const entryBarIndices = permuteIndices(permutation, indices, length).map(
      (index) => eligibleBarIndices[index],
    );
    const trades = simulateIsolatedTrades(
      prepared,
      { ...instrument, entryBarIndices },
      settings.capital,
    );
    return { instrument, trades, tradeValue: source.tradeValue };
  }
}
