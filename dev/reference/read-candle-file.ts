import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { buildCandles, type CandleColumn, type Candles } from '@candlewright/core/market';
import Papa from 'papaparse';

/** Reads a gzipped CSV with the header `time,open,high,low,close,volume` and ISO 8601 times. */
export function readCandleFile(path: string): Candles {
  const { data: rows } = Papa.parse<Record<CandleColumn, string>>(
    gunzipSync(readFileSync(path)).toString(),
    { header: true, skipEmptyLines: true },
  );
  return buildCandles((column) =>
    Float64Array.from(rows, (row, rowIndex) => {
      const value = column === 'time' ? Date.parse(row.time) : Number.parseFloat(row[column]);
      if (!Number.isFinite(value)) {
        throw new Error(`${path}: invalid ${column} "${row[column]}" in data row ${rowIndex + 1}`);
      }
      return value;
    }),
  );
}
