import type { ExchangeDate } from '@candlewright/core/market';

import type { Bar } from './bar';
import type { Listing } from './listing';

/** Returns the bars that start in [`startTime`, `endTime`). Both are midnights. */
type ReadBars = (listing: Listing, startTime: number, endTime: number) => Bar[];

/** Complete bars of any day, whatever the clock says. */
export interface PriceSource {
  listInstruments: (date: ExchangeDate) => Listing[];
  getDayBars: ReadBars;
  getMinuteBars: ReadBars;
  /** Returns the last day bar stamped before the midnight `endTime`. */
  findDayBarBefore: (listing: Listing, endTime: number) => Bar | undefined;
}
