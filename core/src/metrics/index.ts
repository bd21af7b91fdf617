export type { BacktestSettings } from './comparisons';
export * from './compute-backtest-report';
export { calculateDrawdownPct } from './drawdown';
export * from './report-schemas';
export { calculateNetPnl, createCostCalculator, DEFAULT_SLIPPAGE_PCT } from './trade-costs';
