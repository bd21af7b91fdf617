export * from './compute-indicator';
export { MAX_PERIOD } from './definitions/parameters';
export {
  INDICATOR_CATEGORIES,
  INDICATOR_CATEGORY_NAMES,
  type IndicatorCategory,
  type IndicatorDefinition,
  type IndicatorOutput,
  type IndicatorParameter,
  type IndicatorValues,
  type ValueRange,
} from './indicator-definition';
export { releaseSeries } from './kernels/series-pool';
export * from './registry';
