export {
  calculateQuantity,
  calculateRequiredCapital,
  SKIP_REASONS,
  type SkipReason,
  skipReasonSchema,
} from './account';
export * from './advance-simulation';
export type { ExpiryRecord } from './contract-rolls';
export { calculateStopPrice, calculateTargetPrice } from './exit-levels';
export * from './isolated-trades';
export type { PreparedInstrument, SimulationMarket } from './prepare-instrument';
export * from './simulate-backtest';
export {
  createSimulationState,
  type SimulationState,
  simulationStateSchema,
} from './simulation-state';
export { countClosedBy } from './timed-candles';
export {
  calculatePnlPct,
  calculateTradeValue,
  type ClosedTrade,
  closedTradeSchema,
  EXIT_REASONS,
  type ExitReason,
  exitReasonSchema,
  type OpenTrade,
  openTradeSchema,
} from './trade';
