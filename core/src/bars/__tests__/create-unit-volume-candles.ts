import { parseTime } from '../../calendar/__tests__/exchange-times';
import { type Candles, createCandlesFromRows } from '../../market';

export function createUnitVolumeCandles(times: string[]): Candles {
  return createCandlesFromRows(times.map((time) => [parseTime(time), 100, 100, 100, 100, 1]));
}
