import { range } from 'es-toolkit';

import { roundToTick } from '../market';

const LEVEL_COUNT = 5;

/** Returns bids and offers one tick apart, in the shape that both brokers' full quotes use. */
export function formatDepth(lastPrice: number, tickSize: number): object {
  const formatLevels = (priceStep: number): object[] =>
    range(1, LEVEL_COUNT + 1).map((level) => ({
      price: roundToTick(lastPrice + level * priceStep, tickSize),
      quantity: 100 * level,
      orders: level,
    }));
  return { buy: formatLevels(-tickSize), sell: formatLevels(tickSize) };
}
