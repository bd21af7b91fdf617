/**
 * One value a bar, NaN where it is missing. A constant has length 1 and is broadcast to every
 * bar, so that one loop serves both kinds. A series may alias a candle column: never mutate it.
 */
export type Series = Float64Array;

export function isConstant(series: Series): boolean {
  return series.length === 1;
}

/** The value on bar `index` is `series[index & mask]`. The mask maps a constant's indexes to 0. */
export function getIndexMask(series: Series): number {
  return isConstant(series) ? 0 : ~0;
}

export function getValue(series: Series, barIndex: number): number {
  return series[barIndex & getIndexMask(series)];
}

/** Returns `series` with one element for each bar, also if it is a constant. */
export function broadcastSeries(series: Series, barCount: number): Series {
  return series.length === barCount ? series : new Float64Array(barCount).fill(series[0]);
}

/** Returns, for each bar, the value `offset` bars earlier. */
export function shiftSeries(series: Series, offset: number): Series {
  if (offset === 0) return series;
  const shifted = new Float64Array(series.length).fill(NaN, 0, offset);
  if (offset < series.length) shifted.set(series.subarray(0, -offset), offset);
  return shifted;
}

/**
 * An as-of join: for each of `targetTimes`, returns the last value whose time in
 * `availableTimes` is not later, unless it is older than `maxAgeMs`.
 * Both lists of times must be sorted.
 */
export function alignSeries(
  series: Series,
  availableTimes: Float64Array,
  targetTimes: Float64Array,
  maxAgeMs: number,
): Series {
  const aligned = new Float64Array(targetTimes.length);
  let value = NaN;
  let expiryTime = Infinity;
  let sourceIndex = 0;
  for (let index = 0; index < aligned.length; index++) {
    while (sourceIndex < series.length && availableTimes[sourceIndex] <= targetTimes[index]) {
      expiryTime = availableTimes[sourceIndex] + maxAgeMs;
      value = series[sourceIndex++];
    }
    aligned[index] = targetTimes[index] <= expiryTime ? value : NaN;
  }
  return aligned;
}
