// Faulting in fresh memory costs as much as computing an EMA, so a backtest's instruments reuse
// one another's buffers.

const MAX_FREE_BUFFER_COUNT = 8;

const freeBuffers: ArrayBufferLike[] = [];
const seriesInUse = new WeakSet<Float64Array>();

/** The contents are arbitrary: the caller must write every element. */
export function allocateSeries(length: number): Float64Array {
  const buffer = freeBuffers.pop();
  const series =
    buffer && buffer.byteLength >= length * Float64Array.BYTES_PER_ELEMENT
      ? new Float64Array(buffer, 0, length)
      : new Float64Array(length);
  seriesInUse.add(series);
  return series;
}

/** `series` must not be read afterwards. Has no effect unless it came from `allocateSeries`. */
export function releaseSeries(series: Float64Array): void {
  if (seriesInUse.delete(series) && freeBuffers.length < MAX_FREE_BUFFER_COUNT) {
    freeBuffers.push(series.buffer);
  }
}
