export { createBacktestFunctions } from './backtest-functions';
export { BACKTEST_JOB } from './backtest-job';
export {
  listNamedInstrumentIds,
  type LoadedMarket,
  loadSimulationMarket,
} from './load-simulation-market';
export { getContractSelection, planCandleRequests } from './plan-candle-requests';
export { readStrategy } from './read-strategy';
export { deleteStrategyBacktests } from './result-store';
