import { useMemo } from 'react';

import { useInstruments } from '@/features/instruments';
import type { ParseOptions } from '@candlewright/core/conditions';
import type { Timeframe } from '@candlewright/core/market';

/** Instrument names are checked once the instrument list has loaded. */
export function useParseOptions(timeframe: Timeframe): ParseOptions {
  const { data: instruments } = useInstruments();
  return useMemo(() => ({ timeframe, instruments }), [timeframe, instruments]);
}
