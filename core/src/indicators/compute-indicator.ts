import { identity, mapValues } from 'es-toolkit';

import { allocateCandles, buildCandles, type Candles, type OperandTimeframe } from '../market';

import type { IndicatorDefinition, IndicatorValues, SessionContext } from './indicator-definition';
import { findFiniteIndexes, gatherValues, scatterValues } from './kernels';

export const MAX_WARM_UP_BARS = 2500;

const NO_DAY_BARS = allocateCandles(0);

/** Without `dayBars` or `getOpenTime`, session values are derived from `candles` alone. */
export interface IndicatorRequest extends Partial<SessionContext> {
  candles: Candles;
  /** Omitted trailing parameters take their defaults. */
  params: readonly number[];
  timeframe: OperandTimeframe;
  /** One value a bar, in place of the default source. Bars where it is missing are skipped. */
  source?: Float64Array;
}

/** Returns the defaults of the parameters that are not optional. */
export function getDefaultParams(definition: IndicatorDefinition): number[] {
  return definition.parameters
    .filter((parameter) => !parameter.isOptional)
    .map((parameter) => parameter.defaultValue);
}

/** Returns how many earlier bars the indicator needs for its value on a bar to have settled. */
export function getWarmUpBars(
  definition: IndicatorDefinition,
  params: readonly number[],
  barsPerDay: number,
): number {
  const barCount = definition.warmUp(resolveParams(definition, params), barsPerDay);
  return Math.min(Math.ceil(barCount), MAX_WARM_UP_BARS);
}

export function computeIndicator(
  definition: IndicatorDefinition,
  request: IndicatorRequest,
): IndicatorValues {
  const { candles, params, timeframe, source } = request;
  const { dayBars = NO_DAY_BARS, getOpenTime = identity } = request;
  const resolvedParams = resolveParams(definition, params);
  const applyFormula = (bars: Candles, series: Float64Array): IndicatorValues =>
    definition.formula(
      { ...bars, source: series, timeframe, dayBars, getOpenTime },
      resolvedParams,
    );

  if (!source) return applyFormula(candles, definition.getDefaultSource(candles));

  const indexes = findFiniteIndexes(source);
  if (indexes.length === source.length) return applyFormula(candles, source);

  // Removing the missing bars here means that no formula has to recover from a NaN in its state.
  const values = applyFormula(
    buildCandles((column) => gatherValues(candles[column], indexes)),
    gatherValues(source, indexes),
  );
  return mapValues(values, (series) => scatterValues(series, indexes, source.length));
}

function resolveParams(definition: IndicatorDefinition, params: readonly number[]): number[] {
  return definition.parameters.map(({ defaultValue, min, max, isInteger }, index) => {
    const value = params[index] ?? defaultValue;
    if (value >= min && value <= max && (!isInteger || Number.isInteger(value))) return value;
    const expected = `${isInteger ? 'an integer' : 'a number'} in [${min}, ${max}]`;
    throw new RangeError(`${definition.key} params[${index}] must be ${expected}, got ${value}`);
  });
}
