import { AVERAGE_SPREAD_INDICATORS } from './definitions/average-spreads';
import { MOVING_AVERAGES } from './definitions/moving-averages';
import { OSCILLATORS } from './definitions/oscillators';
import { PIVOT_INDICATORS } from './definitions/pivots';
import { PRICE_INDICATORS } from './definitions/prices';
import { RATE_OF_CHANGE_INDICATORS } from './definitions/rates-of-change';
import { SESSION_INDICATORS } from './definitions/session-values';
import { STATISTICS } from './definitions/statistics';
import { STOCHASTIC_INDICATORS } from './definitions/stochastics';
import { TREND_LINE_INDICATORS } from './definitions/trend-lines';
import { TREND_STRENGTH_INDICATORS } from './definitions/trend-strength';
import { VOLATILITY_INDICATORS } from './definitions/volatility';
import { VOLUME_INDICATORS } from './definitions/volume';
import type { IndicatorDefinition } from './indicator-definition';
import { ONE_BAR_PATTERNS } from './patterns/one-bar-patterns';
import { RANGE_PATTERNS } from './patterns/range-patterns';
import { THREE_BAR_PATTERNS } from './patterns/three-bar-patterns';
import { TWO_BAR_PATTERNS } from './patterns/two-bar-patterns';

/** Every indicator and candlestick pattern, grouped by category. */
export const INDICATORS: readonly IndicatorDefinition[] = [
  ...PRICE_INDICATORS,
  ...SESSION_INDICATORS,
  ...PIVOT_INDICATORS,
  ...MOVING_AVERAGES,
  ...TREND_LINE_INDICATORS,
  ...TREND_STRENGTH_INDICATORS,
  ...OSCILLATORS,
  ...AVERAGE_SPREAD_INDICATORS,
  ...STOCHASTIC_INDICATORS,
  ...RATE_OF_CHANGE_INDICATORS,
  ...VOLATILITY_INDICATORS,
  ...VOLUME_INDICATORS,
  ...STATISTICS,
  ...ONE_BAR_PATTERNS,
  ...TWO_BAR_PATTERNS,
  ...THREE_BAR_PATTERNS,
  ...RANGE_PATTERNS,
];

const INDICATORS_BY_KEY = new Map(INDICATORS.map((definition) => [definition.key, definition]));

export function findIndicator(key: string): IndicatorDefinition | undefined {
  return INDICATORS_BY_KEY.get(key);
}

/** Like `findIndicator`, for a key that has been validated. */
export function getIndicator(key: string): IndicatorDefinition {
  const definition = findIndicator(key);
  if (!definition) throw new Error(`Unknown indicator key "${key}"`);
  return definition;
}
