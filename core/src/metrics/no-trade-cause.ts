import { minBy } from 'es-toolkit';

import { listConditions } from '../conditions';
import { createEvaluator } from '../evaluation';
import type { PreparedBacktest, SimulationMarket } from '../simulation';

import type { BacktestRow, NoTradeCause } from './report-schemas';

/** With no trade ever open, only the size or the contract's expiry can have skipped an entry. */
function explainUnusedSignals(rows: readonly BacktestRow[]): NoTradeCause {
  const unaffordableEntries = rows.flatMap(({ instrumentId, skippedEntries, requiredCapital }) => {
    const isUnaffordable = skippedEntries.insufficientSize ?? skippedEntries.capitalInUse;
    return isUnaffordable && requiredCapital !== null ? [{ instrumentId, requiredCapital }] : [];
  });
  const cheapestEntry = minBy(unaffordableEntries, ({ requiredCapital }) => requiredCapital);
  if (cheapestEntry) return { type: 'insufficientCapital', ...cheapestEntry };
  const isExpiring = rows.some(({ skippedEntries }) => skippedEntries.contractExpiring);
  return { type: isExpiring ? 'contractExpiring' : 'onlyOnLastBar' };
}

function explainMissingSignals(
  { rules, instruments }: PreparedBacktest,
  market: SimulationMarket,
): NoTradeCause {
  // Evaluated again, because keeping every instrument's series would multiply each run's memory.
  const evaluator = createEvaluator({ ...market, timeframe: rules.timeframe });
  let conditionIndices = listConditions(rules.entry).map((_condition, index) => index);
  for (const { instrumentId, bars } of instruments) {
    const evaluation = evaluator.evaluateInstrument(instrumentId);
    const warmUpBarCount = evaluation.bars.time.length - bars.time.length;
    if (evaluation.computeSignals(rules.entry).includes(1, warmUpBarCount)) {
      return { type: 'outsideWindow' };
    }
    const trueBarCounts = evaluation.countTrueBars(rules.entry, warmUpBarCount);
    conditionIndices = conditionIndices.filter((index) => trueBarCounts[index] === 0);
  }
  return conditionIndices.length > 0
    ? { type: 'conditionsNeverTrue', conditionIndices }
    : { type: 'neverTrueTogether' };
}

export function findNoTradeCause(
  prepared: PreparedBacktest,
  market: SimulationMarket,
  rows: readonly BacktestRow[],
): NoTradeCause {
  if (rows.every(({ coverage }) => coverage === null)) return { type: 'noData' };
  const hasSignals = prepared.instruments.some(({ entryBarIndices }) => entryBarIndices.length > 0);
  return hasSignals ? explainUnusedSignals(rows) : explainMissingSignals(prepared, market);
}
