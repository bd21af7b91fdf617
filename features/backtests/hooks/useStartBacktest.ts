import { useCall } from '@/shared/hooks/useCall';
import {
  type BacktestRequest,
  type BacktestSetup,
  runBacktestCall,
} from '@candlewright/core/backtests';
import type { CallError } from '@candlewright/core/calls';

import { useJobId } from './useJobId';

interface BacktestStarter {
  startBacktest: (setup: BacktestSetup) => void;
  isPending: boolean;
  error: CallError | null;
}

/** A change of `rules` makes the next call a new backtest, even after a failed call. */
export function useStartBacktest(
  { strategyId, rules }: Pick<BacktestRequest, 'strategyId' | 'rules'>,
  onStarted: (backtestId: string) => void,
): BacktestStarter {
  const { mutate, isPending, error } = useCall(runBacktestCall);
  const { getJobId, resetJobId } = useJobId();

  function startBacktest({ from, to, capital, slippagePct }: BacktestSetup): void {
    const input = { strategyId, from, to, capital, slippagePct };
    mutate(
      { ...input, backtestId: getJobId({ ...input, rules }) },
      {
        onSuccess({ backtestId }) {
          resetJobId();
          onStarted(backtestId);
        },
      },
    );
  }
  return { startBacktest, isPending, error };
}
