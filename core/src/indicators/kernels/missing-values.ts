export function allocateMissing(length: number): Float64Array {
  return new Float64Array(length).fill(NaN);
}

/** Returns the index of the first element that is not NaN, or `values.length` if there is none. */
export function findFirstValueIndex(values: Float64Array): number {
  let index = 0;
  while (index < values.length && Number.isNaN(values[index])) index++;
  return index;
}

export function findFiniteIndexes(values: Float64Array): Int32Array {
  const indexes = new Int32Array(values.length);
  let count = 0;
  for (let index = 0; index < values.length; index++) {
    if (Number.isFinite(values[index])) indexes[count++] = index;
  }
  return indexes.subarray(0, count);
}

export function gatherValues(values: Float64Array, indexes: Int32Array): Float64Array {
  const result = new Float64Array(indexes.length);
  for (let index = 0; index < indexes.length; index++) result[index] = values[indexes[index]];
  return result;
}

/** The inverse of `gatherValues`. Elements that `indexes` does not name are NaN. */
export function scatterValues(
  values: Float64Array,
  indexes: Int32Array,
  length: number,
): Float64Array {
  const result = allocateMissing(length);
  for (let index = 0; index < indexes.length; index++) result[indexes[index]] = values[index];
  return result;
}

/** Returns a copy of `values` whose elements before `startIndex` are NaN. */
export function maskBefore(values: Float64Array, startIndex: number): Float64Array {
  return values.slice().fill(NaN, 0, startIndex);
}

/** Replaces each NaN with the latest value before it. */
export function fillForward(values: Float64Array): Float64Array {
  const result = values.slice();
  for (let index = 1; index < result.length; index++) {
    if (Number.isNaN(result[index])) result[index] = result[index - 1];
  }
  return result;
}
