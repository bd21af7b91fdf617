import type { CandleRow, Candles } from '@candlewright/core/market';

export function toCandleRows({ time, open, high, low, close, volume }: Candles): [...CandleRow][] {
  return Array.from(time, (barTime, index) => [
    barTime,
    open[index],
    high[index],
    low[index],
    close[index],
    volume[index],
  ]);
}
