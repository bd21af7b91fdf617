export { BacktestHistory } from './components/BacktestHistory';
export { BacktestSetupSheet } from './components/BacktestSetupSheet';
export { JobStatusView } from './components/JobStatusView';
export { useBacktest } from './hooks/useBacktest';
export { useJobId } from './hooks/useJobId';
export { useLatestReturns } from './hooks/useLatestReturns';
