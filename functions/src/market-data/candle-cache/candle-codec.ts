import { CANDLE_COLUMNS, type Candles } from '@candlewright/core/market';

/*
 * Columns are stored one after another. Each starts with a byte that indexes `SCALES`, followed by
 * the differences between consecutive scaled values as zigzag varints. A column that no scale
 * reproduces exactly starts with `FLOAT64_ENCODING`, followed by little-endian doubles.
 */

interface Scale {
  multiplier: number;
  divisor: number;
}

/** Coarsest first: whole minutes for times, then 0 to 4 decimal places. */
const SCALES: readonly Scale[] = [
  { multiplier: 1, divisor: 60_000 },
  ...[1, 10, 100, 1000, 10_000].map((multiplier) => ({ multiplier, divisor: 1 })),
];
const FLOAT64_ENCODING = 255;
const MAX_BYTES_PER_VALUE = 8;
/** Keeps a zigzag-encoded difference below 2^53, and so within `MAX_BYTES_PER_VALUE`. */
const MAX_SCALED_VALUE = 2 ** 50;
const VARINT_BASE = 128;

export interface PackedCandles {
  barCount: number;
  data: Buffer;
}

export function packCandles(candles: Candles): PackedCandles {
  const barCount = candles.time.length;
  const buffer = Buffer.alloc(CANDLE_COLUMNS.length * (1 + barCount * MAX_BYTES_PER_VALUE));
  let offset = 0;
  for (const column of CANDLE_COLUMNS) offset = writeColumn(candles[column], buffer, offset);
  return { barCount, data: buffer.subarray(0, offset) };
}

/** Decodes `data` into `target`, whose length must be the packed bar count. */
export function unpackCandles(data: Buffer, target: Candles): void {
  let offset = 0;
  for (const column of CANDLE_COLUMNS) {
    const encoding = data[offset];
    offset =
      encoding === FLOAT64_ENCODING
        ? readDoubles(data, offset + 1, target[column])
        : readDeltas(data, offset + 1, target[column], SCALES[encoding]);
  }
  if (offset !== data.length) {
    throw new Error(`data has ${data.length} bytes, but ${target.time.length} bars took ${offset}`);
  }
}

function scaleValue(value: number, { multiplier, divisor }: Scale): number {
  return Math.round((value * multiplier) / divisor);
}

function unscaleValue(scaledValue: number, { multiplier, divisor }: Scale): number {
  return (scaledValue * divisor) / multiplier;
}

function isLossless(values: Float64Array, scale: Scale): boolean {
  return values.every((value) => {
    const scaledValue = scaleValue(value, scale);
    return Math.abs(scaledValue) <= MAX_SCALED_VALUE && unscaleValue(scaledValue, scale) === value;
  });
}

/** Returns the offset after the column, as the readers do. */
function writeColumn(values: Float64Array, buffer: Buffer, startOffset: number): number {
  const scaleIndex = SCALES.findIndex((scale) => isLossless(values, scale));
  let offset = buffer.writeUInt8(scaleIndex < 0 ? FLOAT64_ENCODING : scaleIndex, startOffset);
  if (scaleIndex < 0) {
    for (const value of values) offset = buffer.writeDoubleLE(value, offset);
    return offset;
  }

  // Arithmetic instead of bitwise operators, which would truncate volumes to 32 bits.
  let previousValue = 0;
  for (const value of values) {
    const scaledValue = scaleValue(value, SCALES[scaleIndex]);
    const delta = scaledValue - previousValue;
    let zigzag = delta < 0 ? -2 * delta - 1 : 2 * delta;
    while (zigzag >= VARINT_BASE) {
      buffer[offset++] = VARINT_BASE + (zigzag % VARINT_BASE);
      zigzag = Math.floor(zigzag / VARINT_BASE);
    }
    buffer[offset++] = zigzag;
    previousValue = scaledValue;
  }
  return offset;
}

function readDoubles(data: Buffer, startOffset: number, target: Float64Array): number {
  for (let index = 0; index < target.length; index++) {
    target[index] = data.readDoubleLE(startOffset + index * target.BYTES_PER_ELEMENT);
  }
  return startOffset + target.byteLength;
}

function readDeltas(data: Buffer, startOffset: number, target: Float64Array, scale: Scale): number {
  let offset = startOffset;
  let scaledValue = 0;
  for (let index = 0; index < target.length; index++) {
    let byte = data[offset++];
    let zigzag = byte & 0x7f;
    for (let weight = VARINT_BASE; byte >= VARINT_BASE; weight *= VARINT_BASE) {
      byte = data[offset++];
      zigzag += (byte & 0x7f) * weight;
    }
    // Branchless, because the sign of a price change is unpredictable.
    const signBit = zigzag & 1;
    scaledValue += (zigzag + signBit) * (0.5 - signBit);
    target[index] = unscaleValue(scaledValue, scale);
  }
  return offset;
}
