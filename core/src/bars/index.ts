export * from './bar-times';
export * from './resample-candles';
