import { STARTER_INDICATORS } from './definitions/starter';
import type { IndicatorDefinition } from './indicator-definition';

/** Every indicator and candlestick pattern, grouped by category with the best known first. */
export const INDICATORS: readonly IndicatorDefinition[] = [...STARTER_INDICATORS];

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
