import { calculateBeatenPct } from './chance';
import { BASELINE_CELL, getCellIndex, GRID_CELLS, type GridCell } from './level-grid';
import type {
  Dependence,
  LuckResult,
  PeriodOutcomes,
  Resampling,
  Sensitivity,
} from './luck-result';

export const VERDICT_THRESHOLDS = {
  minTradeCount: 30,
  minBeatenPct: 95,
  maxLosingResamplesPct: 5,
  minGainingNeighboursPct: 80,
} as const;

/** In cells, so neighbours have from 0.8 to 1.2 times the strategy's stop and target. */
const NEIGHBOUR_RADIUS = 2;

const CRITERIA = ['chance', 'resampling', 'sensitivity', 'dependence'] as const;
export type Criterion = (typeof CRITERIA)[number];

export interface Verdict {
  type: 'tooFewTrades' | 'noGain' | 'couldBeLuck' | 'fragile' | 'passed';
  /** Null if the result is not graded, so that a loss is never credited with a pass. */
  failedCriteria: Criterion[] | null;
}

function hasGain({ outcomes }: PeriodOutcomes, cell: GridCell): boolean {
  return (outcomes[getCellIndex(cell)]?.returnPct ?? 0) > 0;
}

/** Returns the share of the 5 × 5 cells centred on the strategy's own that have a gain. */
export function calculateGainingNeighboursPct(period: PeriodOutcomes): number {
  const neighbours = GRID_CELLS.filter(
    ({ stopIndex, targetIndex }) =>
      Math.abs(stopIndex - BASELINE_CELL.stopIndex) <= NEIGHBOUR_RADIUS &&
      Math.abs(targetIndex - BASELINE_CELL.targetIndex) <= NEIGHBOUR_RADIUS,
  );
  return (neighbours.filter((cell) => hasGain(period, cell)).length * 100) / neighbours.length;
}

/** Rounds up, so that a share just past the threshold is never shown as within it. */
export function calculateLosingResamplesPct({ lossCount, resampleCount }: Resampling): number {
  return Math.ceil((lossCount * 100) / resampleCount);
}

function passesSensitivity({ inSample, outOfSample }: Sensitivity): boolean {
  return (
    calculateGainingNeighboursPct(inSample) >= VERDICT_THRESHOLDS.minGainingNeighboursPct &&
    hasGain(outOfSample, BASELINE_CELL)
  );
}

function passesDependence(dependence: Dependence): boolean {
  const { withoutBestInstrument, withoutBestTradesReturnPct, nextOpenReturnPct } = dependence;
  return (
    (withoutBestInstrument === null || withoutBestInstrument.returnPct > 0) &&
    withoutBestTradesReturnPct > 0 &&
    nextOpenReturnPct > 0
  );
}

/** A criterion that could not be measured counts as failed. */
export function decideVerdict(result: LuckResult): Verdict {
  const { minTradeCount, minBeatenPct, maxLosingResamplesPct } = VERDICT_THRESHOLDS;
  const { tradeCount, returnPct, chance, resampling, sensitivity, dependence } = result;
  if (tradeCount < minTradeCount) return { type: 'tooFewTrades', failedCriteria: null };
  if (returnPct <= 0) return { type: 'noGain', failedCriteria: null };

  const isPassed: Record<Criterion, boolean> = {
    chance: calculateBeatenPct(chance) >= minBeatenPct,
    resampling:
      resampling !== null && calculateLosingResamplesPct(resampling) <= maxLosingResamplesPct,
    sensitivity: sensitivity !== null && passesSensitivity(sensitivity),
    dependence: passesDependence(dependence),
  };
  const failedCriteria = CRITERIA.filter((criterion) => !isPassed[criterion]);
  if (!isPassed.chance) return { type: 'couldBeLuck', failedCriteria };
  return { type: failedCriteria.length > 0 ? 'fragile' : 'passed', failedCriteria };
}
