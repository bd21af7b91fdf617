import type { FinishedBacktest } from '@candlewright/core/backtests';
import { CallError } from '@candlewright/core/calls';
import { BROKER_NAMES, type BrokerId } from '@candlewright/core/market';
import type { BacktestReport } from '@candlewright/core/metrics';
import type { SimulationMarket } from '@candlewright/core/simulation';

import type { LoadedMarket } from '../backtests';

const PNL_TOLERANCE_RUPEES = 0.005;

/**
 * Leaves out the instruments that had no data in `backtest`, even if they have some now.
 * Rethrows a temporary failure to load any other, so that it is not reported as changed prices.
 */
export function restrictToTestedInstruments(
  { market, failures }: LoadedMarket,
  backtest: FinishedBacktest,
): SimulationMarket {
  const testedIds = new Set(
    backtest.results
      .filter(({ coverage }) => coverage !== null)
      .map(({ instrumentId }) => instrumentId),
  );
  for (const [instrumentId, error] of failures) {
    if (testedIds.has(instrumentId) && error.code !== 'notFound') throw error;
  }
  return {
    ...market,
    getContract: (id) => (testedIds.has(id) ? market.getContract(id) : undefined),
  };
}

/** Throws a `CallError` unless each instrument's trade count and net P&L equal the stored ones. */
export function requireSameResult(
  report: BacktestReport,
  backtest: FinishedBacktest,
  feedBrokerId: BrokerId,
): void {
  const isReproduced = backtest.results.every(
    ({ metrics, netPnl }, index) =>
      report.rows[index].metrics.trades === metrics.trades &&
      Math.abs(report.rows[index].netPnl - netPnl) < PNL_TOLERANCE_RUPEES,
  );
  if (isReproduced) return;

  if (feedBrokerId !== backtest.source.broker) {
    const brokerName = BROKER_NAMES[backtest.source.broker];
    throw new CallError(
      'linkBroker',
      `This backtest used prices from ${brokerName}, and those from ${BROKER_NAMES[feedBrokerId]} give another result. Link ${brokerName}, or run a new backtest and check that one.`,
    );
  }
  throw new CallError(
    'invalid',
    'Past prices have changed since this backtest ran, as they do after a split, a bonus or an expiry. Run a new backtest and check that one.',
  );
}
