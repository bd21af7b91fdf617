export const FULL_RUN_COUNT = 1000;
const MIN_RUN_COUNT = 200;
const RUN_COUNT_DECREMENT = 100;

// Costs are in units of following a trade for one step. Unlike seconds, these are reproducible.
const MAX_TOTAL_COST = 1e9;
const TRADE_OVERHEAD_COST = 400;
const LOOKUP_COST = 30;

export interface RunWorkload {
  tradeCount: number;
  stepsPerTrade: number;
  /** No bar's trade is simulated twice, so this bounds the number of simulations. */
  eligibleBarCount: number;
}

function estimateCost(
  { tradeCount, stepsPerTrade, eligibleBarCount }: RunWorkload,
  runCount: number,
): number {
  const lookupCount = runCount * tradeCount;
  const simulationCount = Math.min(lookupCount, eligibleBarCount);
  return lookupCount * LOOKUP_COST + simulationCount * (TRADE_OVERHEAD_COST + stepsPerTrade);
}

export function chooseRunCount(workload: RunWorkload): number {
  let runCount = FULL_RUN_COUNT;
  while (runCount > MIN_RUN_COUNT && estimateCost(workload, runCount) > MAX_TOTAL_COST) {
    runCount -= RUN_COUNT_DECREMENT;
  }
  return runCount;
}
