import type { FinishedBacktest, InstrumentResult } from '@candlewright/core/backtests';
import type { InstrumentId } from '@candlewright/core/market';

import { formatResultName } from './result-notes';

type TradedInstrument = NonNullable<InstrumentResult['contract']> & { name: string };

/** `instrumentId` must be that of one of the backtest's trades. */
export function getTradedInstrument(
  { id, results }: FinishedBacktest,
  instrumentId: InstrumentId,
): TradedInstrument {
  const result = results.find((candidate) => candidate.instrumentId === instrumentId);
  if (!result?.contract) throw new Error(`Backtest ${id} has no contract for ${instrumentId}`);
  return { ...result.contract, name: formatResultName(result) };
}
