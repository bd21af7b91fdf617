import type { ReactNode } from 'react';

import { RemoteView } from '@/shared/components';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import type { Backtest, FinishedBacktest } from '@candlewright/core/backtests';

import { MissingResultView } from './MissingResultView';

interface FinishedBacktestViewProps {
  source: RemoteData<Backtest | null>;
  children: (backtest: FinishedBacktest) => ReactNode;
}

/** A `RemoteView` that treats a backtest without results as missing. */
export function FinishedBacktestView({ source, children }: FinishedBacktestViewProps): ReactNode {
  return (
    <RemoteView source={source}>
      {(backtest) => (backtest?.status === 'done' ? children(backtest) : <MissingResultView />)}
    </RemoteView>
  );
}
