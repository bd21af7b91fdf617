export const CANDLE_COLUMNS = ['time', 'open', 'high', 'low', 'close', 'volume'] as const;

export type CandleColumn = (typeof CANDLE_COLUMNS)[number];

/** Equal-length columns. `time` is each bar's start in epoch milliseconds, strictly increasing. */
export type Candles = Readonly<Record<CandleColumn, Float64Array>>;

export type CandleRow = readonly [
  time: number,
  open: number,
  high: number,
  low: number,
  close: number,
  volume: number,
];

export function buildCandles(
  buildColumn: (column: CandleColumn, columnIndex: number) => Float64Array,
): Candles {
  return {
    time: buildColumn('time', 0),
    open: buildColumn('open', 1),
    high: buildColumn('high', 2),
    low: buildColumn('low', 3),
    close: buildColumn('close', 4),
    volume: buildColumn('volume', 5),
  };
}

export function allocateCandles(barCount: number): Candles {
  // One buffer for all columns: allocating a buffer costs more than filling a short column.
  const values = new Float64Array(barCount * CANDLE_COLUMNS.length);
  return buildCandles((_column, index) =>
    values.subarray(index * barCount, (index + 1) * barCount),
  );
}

export function createCandlesFromRows(rows: readonly CandleRow[]): Candles {
  return buildCandles(
    (_column, columnIndex) => new Float64Array(rows.map((row) => row[columnIndex])),
  );
}

/** Returns a view of bars `startIndex` up to but excluding `endIndex`, without copying. */
export function sliceCandles(candles: Candles, startIndex: number, endIndex?: number): Candles {
  return buildCandles((column) => candles[column].subarray(startIndex, endIndex));
}

/** Returns a view of the bars that start in [`startTime`, `endTime`). */
export function sliceCandlesByTime(candles: Candles, startTime: number, endTime: number): Candles {
  return sliceCandles(
    candles,
    findLowerBound(candles.time, startTime),
    findLowerBound(candles.time, endTime),
  );
}

/** `parts` must be in time order and must not overlap. */
export function concatCandles(parts: readonly Candles[]): Candles {
  const result = allocateCandles(parts.reduce((count, part) => count + part.time.length, 0));
  let offset = 0;
  for (const part of parts) {
    for (const column of CANDLE_COLUMNS) result[column].set(part[column], offset);
    offset += part.time.length;
  }
  return result;
}

/** Returns the index of the first element >= `target`, or `sortedValues.length` if none is. */
export function findLowerBound(sortedValues: Float64Array, target: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedValues[middle] < target) low = middle + 1;
    else high = middle;
  }
  return low;
}
