export * from './elementwise';
export * from './missing-values';
export * from './rolling-extremes';
export * from './rolling-sums';
export * from './smoothing';
export * from './window-scans';

/** A kernel returns a new array as long as its input, with NaN where it has no value. */
export type PeriodKernel = (values: Float64Array, period: number) => Float64Array;
