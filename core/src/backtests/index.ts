export * from './backtest';
export { type DateRange, getPresetRange, getRangeOptions } from './backtest-range';
export * from './backtest-setup';
export * from './result-parts';
export * from './trade-pages';
export * from './format-trades-csv';
