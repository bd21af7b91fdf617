import type { RemoteData } from '@/shared/hooks/useSubscription';
import type { FinishedBacktest } from '@candlewright/core/backtests';
import type { InstrumentId } from '@candlewright/core/market';
import type { Curve } from '@candlewright/core/metrics';

import { loadCurve } from '../services/results.service';

import { useResultQuery } from './useResultQuery';

/** Loads the account's curve if `instrumentId` is omitted. */
export function useCurve(
  backtest: FinishedBacktest,
  instrumentId?: InstrumentId,
): RemoteData<Curve> {
  return useResultQuery(['curve', backtest.id, instrumentId], (db) =>
    loadCurve(db, backtest, instrumentId),
  );
}
