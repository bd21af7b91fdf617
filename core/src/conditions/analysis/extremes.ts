import { isEqual, omit } from 'es-toolkit';

import { type IndicatorRef, isIndicatorRef, type Operand } from '../condition-tree';

/** An indicator that is the maximum or minimum of `source` over the last `barCount` bars or more. */
interface Extreme {
  direction: Direction;
  source: Operand;
  barCount: number;
}

type Direction = 'upper' | 'lower';

const BAR_PRICE_KEYS = ['open', 'high', 'low', 'close'];
const BAR_EXTREMES: Readonly<Record<Direction, IndicatorRef>> = {
  upper: { key: 'high', params: [] },
  lower: { key: 'low', params: [] },
};

function findExtreme({ key, field, params, source }: IndicatorRef): Extreme | undefined {
  const createExtreme = (direction: Direction, barCount: number): Extreme => ({
    direction,
    barCount,
    source: BAR_EXTREMES[direction],
  });
  switch (key) {
    case 'high':
    case 'dayHigh':
      return createExtreme('upper', 1);
    case 'low':
    case 'dayLow':
      return createExtreme('lower', 1);
    case 'donchian':
      return field === 'upper' || field === 'lower' ? createExtreme(field, params[0]) : undefined;
    case 'highest':
    case 'lowest':
      return {
        direction: key === 'highest' ? 'upper' : 'lower',
        barCount: params[0],
        source: source ?? { key: 'close', params: [] },
      };
    default:
      return undefined;
  }
}

/** True if `bound` is an extreme over a window that includes `value`. Both must be canonical. */
export function isBoundedBy(value: Operand, bound: IndicatorRef, direction: Direction): boolean {
  const extreme = findExtreme(bound);
  if (extreme?.direction !== direction || !isIndicatorRef(value)) return false;
  if (value.timeframe !== bound.timeframe || value.instrument !== bound.instrument) return false;

  const windowIndex = (value.offset ?? 0) - (bound.offset ?? 0);
  if (windowIndex < 0 || windowIndex >= extreme.barCount) return false;
  return (
    isEqual(extreme.source, omit(value, ['offset', 'timeframe', 'instrument'])) ||
    (isEqual(extreme.source, BAR_EXTREMES[direction]) && BAR_PRICE_KEYS.includes(value.key))
  );
}
