import type { IndicatorOutput, ValueRange } from '../indicator-definition';

export const PERCENT_RANGE: ValueRange = { min: 0, max: 100 };
export const SIGNED_PERCENT_RANGE: ValueRange = { min: -100, max: 100 };
export const UNIT_RANGE: ValueRange = { min: 0, max: 1 };
export const SIGNED_UNIT_RANGE: ValueRange = { min: -1, max: 1 };
export const NON_NEGATIVE_RANGE: ValueRange = { min: 0, max: Infinity };

export function defineOutput<Field extends string>(
  field: Field,
  label: string,
  range?: ValueRange,
): IndicatorOutput<Field> {
  return { field, label, range };
}

export function definePriceOutput<Field extends string>(
  field: Field,
  label: string,
): IndicatorOutput<Field> {
  return { field, label, isPriceScale: true };
}

export function defineValueOutput(range?: ValueRange): IndicatorOutput<'value'> {
  return defineOutput('value', 'Value', range);
}

export const PRICE_OUTPUT: IndicatorOutput<'value'> = definePriceOutput('value', 'Value');
export const SIGNAL_OUTPUT: IndicatorOutput<'signal'> = defineOutput('signal', 'Signal');

/** +1 in an uptrend and -1 in a downtrend. */
export const DIRECTION_OUTPUT: IndicatorOutput<'direction'> = defineOutput(
  'direction',
  'Direction',
  SIGNED_UNIT_RANGE,
);

export const BAND_OUTPUTS: readonly IndicatorOutput<'middle' | 'upper' | 'lower'>[] = [
  definePriceOutput('middle', 'Middle band'),
  definePriceOutput('upper', 'Upper band'),
  definePriceOutput('lower', 'Lower band'),
];

export function definePercentOutput(range?: ValueRange): IndicatorOutput<'value'> {
  return { ...defineValueOutput(range), unit: 'percent' };
}
