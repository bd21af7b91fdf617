import type { RemoteData } from '@/shared/hooks/useSubscription';
import type { FinishedBacktest } from '@candlewright/core/backtests';

import { loadTradeDetail, type TradeDetail } from '../services/results.service';

import { useResultQuery } from './useResultQuery';

export function useTradeDetail(
  backtest: FinishedBacktest,
  tradeIndex: number,
): RemoteData<TradeDetail> {
  return useResultQuery(['trade', backtest.id, tradeIndex], (db) =>
    loadTradeDetail(db, backtest, tradeIndex),
  );
}
