export * from './elementwise';
export * from './missing-values';
export * from './rolling-extremes';
export * from './rolling-sums';
export * from './smoothing';
