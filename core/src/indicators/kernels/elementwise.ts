// Each operation has its own loop: a shared loop with a callback is megamorphic and far slower.

export function addSeries(left: Float64Array, right: Float64Array): Float64Array {
  return addScaledSeries(left, right, 1);
}

export function subtractSeries(left: Float64Array, right: Float64Array): Float64Array {
  return addScaledSeries(left, right, -1);
}

/** Returns `base + factor * values`. */
export function addScaledSeries(
  base: Float64Array,
  values: Float64Array,
  factor: number,
): Float64Array {
  const result = new Float64Array(base.length);
  for (let index = 0; index < result.length; index++) {
    result[index] = base[index] + factor * values[index];
  }
  return result;
}

/** Returns `factor * values + constant`. */
export function scaleSeries(values: Float64Array, factor: number, constant = 0): Float64Array {
  const result = new Float64Array(values.length);
  for (let index = 0; index < result.length; index++) {
    result[index] = factor * values[index] + constant;
  }
  return result;
}

export function multiplySeries(left: Float64Array, right: Float64Array): Float64Array {
  const result = new Float64Array(left.length);
  for (let index = 0; index < result.length; index++) result[index] = left[index] * right[index];
  return result;
}

interface DivisionOptions {
  /** Multiplies the quotient. */
  scale?: number;
  /** The result of 0 / 0, not multiplied by `scale`. Any other division by 0 is NaN. */
  neutral?: number;
}

export function divideSeries(
  numerator: Float64Array,
  denominator: Float64Array,
  { scale = 1, neutral = NaN }: DivisionOptions = {},
): Float64Array {
  const result = new Float64Array(numerator.length);
  for (let index = 0; index < result.length; index++) {
    if (denominator[index] !== 0) result[index] = scale * (numerator[index] / denominator[index]);
    else result[index] = numerator[index] === 0 ? neutral : NaN;
  }
  return result;
}

export function computeMidpoint(left: Float64Array, right: Float64Array): Float64Array {
  const result = new Float64Array(left.length);
  for (let index = 0; index < result.length; index++) {
    result[index] = (left[index] + right[index]) / 2;
  }
  return result;
}

export function computeAbsolute(values: Float64Array): Float64Array {
  const result = new Float64Array(values.length);
  for (let index = 0; index < result.length; index++) result[index] = Math.abs(values[index]);
  return result;
}

export function computeSign(values: Float64Array): Float64Array {
  const result = new Float64Array(values.length);
  for (let index = 0; index < result.length; index++) result[index] = Math.sign(values[index]);
  return result;
}

export function computeSquareRoot(values: Float64Array): Float64Array {
  const result = new Float64Array(values.length);
  for (let index = 0; index < result.length; index++) result[index] = Math.sqrt(values[index]);
  return result;
}

/** Returns the natural logarithm, or NaN for an element that is not positive. */
export function computeLogarithm(values: Float64Array): Float64Array {
  const result = new Float64Array(values.length);
  for (let index = 0; index < result.length; index++) {
    result[index] = values[index] > 0 ? Math.log(values[index]) : NaN;
  }
  return result;
}

/** Returns `max(values, 0)`, without a branch that price changes would make unpredictable. */
export function computePositivePart(values: Float64Array): Float64Array {
  const result = new Float64Array(values.length);
  for (let index = 0; index < result.length; index++) {
    result[index] = (values[index] + Math.abs(values[index])) / 2;
  }
  return result;
}

/** Returns each element's value `barCount` bars earlier. */
export function lagSeries(values: Float64Array, barCount = 1): Float64Array {
  const result = new Float64Array(values.length).fill(NaN, 0, barCount);
  if (barCount < values.length) result.set(values.subarray(0, values.length - barCount), barCount);
  return result;
}

export function computeChange(values: Float64Array, barCount = 1): Float64Array {
  const result = new Float64Array(values.length).fill(NaN, 0, barCount);
  for (let index = barCount; index < result.length; index++) {
    result[index] = values[index] - values[index - barCount];
  }
  return result;
}

/** Returns how far `values` is above `base`, in percent of `base`. */
export function computePercentDifference(values: Float64Array, base: Float64Array): Float64Array {
  return divideSeries(subtractSeries(values, base), base, { scale: 100, neutral: 0 });
}

export function computePercentChange(values: Float64Array, barCount = 1): Float64Array {
  return computePercentDifference(values, lagSeries(values, barCount));
}
