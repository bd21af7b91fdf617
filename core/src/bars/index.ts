export * from './bar-times';
export * from './latest-close-time';
export * from './resample-candles';
