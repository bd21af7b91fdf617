import { meanBy, median, sumBy } from 'es-toolkit';

import type { Trade } from '../metrics';

import { toReturnPct } from './baseline';
import { buildHistogram } from './distribution';
import type { Chance } from './luck-result';
import type { RandomRun } from './random-runs';

const HISTOGRAM_BIN_COUNT = 28;
/** The same trades summed in another order differ by rounding, and must count as a tie. */
const TIE_TOLERANCE_RUPEES = 0.005;

/**
 * Ranks the backtest's `trades` among `runs`. Every run pays the backtest's costs, so that costs
 * cannot move the rank.
 *
 * An exit condition or a window often ends random trades sooner than the strategy's, which shields
 * them from the market's drift and swings. The runs are then scaled up to the same time in the
 * market: their mean in proportion to it, and their spread to its square root.
 */
export function rankAgainstChance(
  trades: readonly Pick<Trade, 'pnl' | 'costs' | 'holdBars'>[],
  runs: readonly Pick<RandomRun, 'pnl' | 'holdBars'>[],
  capital: number,
): Chance {
  const pnl = sumBy(trades, (trade) => trade.pnl);
  const costs = sumBy(trades, (trade) => trade.costs);
  const holdBars = sumBy(trades, (trade) => trade.holdBars);

  const meanPnl = meanBy(runs, (run) => run.pnl);
  const meanHoldBars = meanBy(runs, (run) => run.holdBars);
  const exposureScale = meanHoldBars > 0 ? Math.max(1, holdBars / meanHoldBars) : 1;
  const scaledPnl = runs.map(
    (run) => meanPnl * exposureScale + (run.pnl - meanPnl) * Math.sqrt(exposureScale),
  );
  const returnsPct = scaledPnl.map((runPnl) => toReturnPct(runPnl - costs, capital));

  return {
    runCount: runs.length,
    beatenCount: scaledPnl.filter((runPnl) => runPnl < pnl - TIE_TOLERANCE_RUPEES).length,
    exposureScale,
    medianReturnPct: median(returnsPct),
    histogram: buildHistogram(returnsPct, HISTOGRAM_BIN_COUNT),
  };
}

/** Rounds down, so that a rank just short of a threshold is never shown as reaching it. */
export function calculateBeatenPct({
  beatenCount,
  runCount,
}: Pick<Chance, 'beatenCount' | 'runCount'>): number {
  return Math.floor((beatenCount * 100) / runCount);
}
