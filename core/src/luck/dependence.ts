import { maxBy, sum } from 'es-toolkit';

import { type Baseline, simulateOutcome, toReturnPct } from './baseline';
import type { Dependence } from './luck-result';

export const BEST_TRADE_COUNT = 5;

/** Simulates again, because the other instruments may use the capital and slots that are freed. */
function excludeBestInstrument({
  prepared,
  settings,
  report,
}: Baseline): Dependence['withoutBestInstrument'] {
  const rowsWithBars = report.rows.filter(({ coverage }) => coverage !== null);
  const bestRow = maxBy(
    rowsWithBars.filter(({ metrics }) => metrics.trades > 0),
    ({ netPnl }) => netPnl,
  );
  if (!bestRow || rowsWithBars.length < 2) return null;

  const { instrumentId } = bestRow;
  const instruments = prepared.instruments.filter(
    (instrument) => instrument.instrumentId !== instrumentId,
  );
  const { returnPct } = simulateOutcome({ ...prepared, instruments }, settings);
  return { instrumentId, returnPct };
}

export function measureDependence(baseline: Baseline): Dependence {
  const { prepared, settings, report } = baseline;
  const descendingPnl = report.trades
    .map(({ netPnl }) => netPnl)
    .sort((left, right) => right - left);
  return {
    withoutBestInstrument: excludeBestInstrument(baseline),
    withoutBestTradesReturnPct: toReturnPct(
      sum(descendingPnl.slice(BEST_TRADE_COUNT)),
      settings.capital,
    ),
    nextOpenReturnPct: simulateOutcome(prepared, { ...settings, entersAtNextOpen: true }).returnPct,
  };
}
