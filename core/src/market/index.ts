export * from './candles';
export * from './clock';
export * from './exchange-time';
export * from './instrument';
export * from './timeframe';
export * from './trade-terms';
