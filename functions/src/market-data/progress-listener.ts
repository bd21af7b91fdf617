import type { JobProgress } from '@candlewright/core/jobs';
import type { InstrumentId } from '@candlewright/core/market';
import { countBy } from 'es-toolkit';

import type { CandleRequest, CandleResult } from './candle-requests';

/** Counts an instrument of `instrumentIds` as completed once all of its requests have finished. */
export function createProgressListener(
  requests: readonly Pick<CandleRequest, 'instrumentId'>[],
  instrumentIds: readonly InstrumentId[],
  reportProgress: (progress: JobProgress) => void,
): (result: CandleResult) => void {
  const pendingCounts = countBy(requests, ({ instrumentId }) => instrumentId);
  const pendingIds = new Set(instrumentIds);
  const totalCount = instrumentIds.length;
  return ({ request: { instrumentId } }) => {
    pendingCounts[instrumentId] -= 1;
    if (pendingCounts[instrumentId] === 0) pendingIds.delete(instrumentId);
    reportProgress({ completedCount: totalCount - pendingIds.size, totalCount });
  };
}
