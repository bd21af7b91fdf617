export function computeHighest(values: Float64Array, period: number): Float64Array {
  return computeExtreme(values, period, 1);
}

export function computeLowest(values: Float64Array, period: number): Float64Array {
  return computeExtreme(values, period, -1);
}

/** Returns how many bars ago the window's maximum was. Of equal values, the latest counts. */
export function computeBarsSinceHighest(values: Float64Array, period: number): Float64Array {
  return computeBarsSinceExtreme(values, period, 1);
}

/** Returns how many bars ago the window's minimum was. Of equal values, the latest counts. */
export function computeBarsSinceLowest(values: Float64Array, period: number): Float64Array {
  return computeBarsSinceExtreme(values, period, -1);
}

/** Uses the block scheme of rolling-sums.ts. `sign` is 1 for the maximum and -1 for the minimum. */
function computeExtreme(values: Float64Array, period: number, sign: 1 | -1): Float64Array {
  const { length } = values;
  const result = new Float64Array(length).fill(NaN, 0, period - 1);
  const suffixMaxima = new Float64Array(period).fill(-Infinity);
  for (let start = period - 1; start < length; start += period) {
    for (let count = 1, maximum = -Infinity; count < period; count++) {
      maximum = Math.max(maximum, sign * values[start - count]);
      suffixMaxima[count] = maximum;
    }
    const blockLength = Math.min(period, length - start);
    for (let offset = 0, maximum = -Infinity; offset < blockLength; offset++) {
      maximum = Math.max(maximum, sign * values[start + offset]);
      result[start + offset] = sign * Math.max(maximum, suffixMaxima[period - 1 - offset]);
    }
  }
  return result;
}

/** Keeps a monotonic queue of indexes, whose head is the window's extreme. `values` has no NaN. */
function computeBarsSinceExtreme(values: Float64Array, period: number, sign: 1 | -1): Float64Array {
  const result = new Float64Array(values.length);
  const queue = new Int32Array(values.length);
  let head = 0;
  let tail = 0;
  for (let index = 0; index < values.length; index++) {
    while (tail > head && sign * values[queue[tail - 1]] <= sign * values[index]) tail--;
    queue[tail++] = index;
    if (queue[head] <= index - period) head++;
    result[index] = index - queue[head];
  }
  return result.fill(NaN, 0, period - 1);
}
