import { type ConditionGroup } from '../conditions';

export const BARS_PER_WORD = Int32Array.BYTES_PER_ELEMENT;

/** Returns one zero byte for each bar, in a buffer that is padded to whole 32-bit words. */
export function allocateSignals(barCount: number): Uint8Array {
  const words = new Int32Array(Math.ceil(barCount / BARS_PER_WORD));
  return new Uint8Array(words.buffer, 0, barCount);
}

/** Combines four bars at a time, so both inputs must come from `allocateSignals`. */
export function combineSignals(
  op: ConditionGroup['op'],
  left: Uint8Array,
  right: Uint8Array,
): Uint8Array {
  const signals = allocateSignals(left.length);
  const words = new Int32Array(signals.buffer);
  const leftWords = new Int32Array(left.buffer);
  const rightWords = new Int32Array(right.buffer);
  const isAnd = op === 'and';
  for (let index = 0; index < words.length; index++) {
    words[index] = isAnd
      ? leftWords[index] & rightWords[index]
      : leftWords[index] | rightWords[index];
  }
  return signals;
}

export function countSignals(signals: Uint8Array, startIndex: number): number {
  let signalCount = 0;
  for (let index = startIndex; index < signals.length; index++) signalCount += signals[index];
  return signalCount;
}
