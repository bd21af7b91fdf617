import { computeIndicator, getIndicator } from '@candlewright/core/indicators';

import type { Comparison } from './comparison';
import type { ReferenceCase, ReferenceFile } from './reference-file';

const TOLERANCE = 1e-8;

/** Describes the first bar on which our output differs from the reference, if there is one. */
export function findMismatch(
  { candles, timeframe }: ReferenceFile,
  { outputs, unstableBars }: ReferenceCase,
  { referenceField, key, params, field, adjust }: Comparison,
): string | undefined {
  const definition = getIndicator(key);
  const values = computeIndicator(definition, { candles, params, timeframe })[field];
  // TA-Lib reports "no pattern" during warm-up, where we report a missing value.
  const actual = definition.category === 'pattern' ? values.map((value) => value || 0) : values;
  const reference = outputs[referenceField];
  const expected = adjust?.(reference, candles) ?? reference;

  const barIndex = expected.findIndex(
    (value, index) =>
      value !== undefined && !isClose(actual[index], value) && !unstableBars.includes(index),
  );
  if (barIndex === -1) return undefined;
  return `${key}.${field} at bar ${barIndex}: expected ${expected[barIndex]}, got ${actual[barIndex]}`;
}

function isClose(actual: number, expected: number): boolean {
  if (Number.isNaN(expected)) return Number.isNaN(actual);
  return Math.abs(actual - expected) <= TOLERANCE * (1 + Math.abs(expected));
}
