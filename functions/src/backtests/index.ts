export { createBacktestFunctions } from './backtest-functions';
export { BACKTEST_JOB } from './backtest-job';
export { loadSimulationMarket } from './load-simulation-market';
export { readStrategy } from './read-strategy';
export { deleteStrategyBacktests } from './result-store';
