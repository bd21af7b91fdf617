import { exitsAtWindowEnd } from '../strategies';

import { Account, calculateQuantity } from './account';
import { InstrumentRun } from './instrument-run';
import { listEntryBarIndices, type PreparedInstrument } from './prepare-instrument';
import { isContractExpiring } from './run-simulation';
import type { PreparedBacktest } from './simulate-backtest';
import { createInstrumentState, createSimulationState } from './simulation-state';
import type { ClosedTrade } from './trade';
import { parseWindow } from './trading-window';

function createRun(
  { rules, startTime, endTime }: PreparedBacktest,
  instrument: PreparedInstrument,
  capital: number,
): InstrumentRun {
  return new InstrumentRun(
    instrument,
    createInstrumentState(),
    {
      rules,
      capital,
      startTime,
      endTime,
      isFinal: true,
      entersAtNextOpen: false,
      exitsAtNextOpen: false,
    },
    exitsAtWindowEnd(rules) ? parseWindow(rules) : null,
  );
}

/** Returns every bar on which an empty account would accept an entry signal. */
export function listEligibleBarIndices(
  backtest: PreparedBacktest,
  instrument: PreparedInstrument,
  capital: number,
): Int32Array {
  const { rules } = backtest;
  const { bars, lotSize } = instrument;
  const entryBarIndices = listEntryBarIndices(
    new Uint8Array(bars.time.length).fill(1),
    bars,
    rules,
  );
  const run = createRun(backtest, { ...instrument, entryBarIndices }, capital);
  const emptyAccount = new Account(rules, capital, createSimulationState());

  const barIndices: number[] = [];
  for (let event = run.findNextEvent(); event?.type === 'entry'; event = run.findNextEvent()) {
    const unitValue = event.price * lotSize;
    const entryValue = calculateQuantity(rules.sizing, capital, unitValue) * unitValue;
    const isSkipped =
      isContractExpiring(event) ||
      emptyAccount.findSkipReason(run.state, entryValue, event.time) !== null;
    if (!isSkipped) barIndices.push(event.barIndex);
  }
  return new Int32Array(barIndices);
}

/**
 * Returns one trade for each of `instrument.entryBarIndices`, which must all be eligible. Each is
 * simulated as if it were the account's only trade, so trades can overlap and none is skipped.
 */
export function simulateIsolatedTrades(
  backtest: PreparedBacktest,
  instrument: PreparedInstrument,
  capital: number,
): ClosedTrade[] {
  const run = createRun(backtest, instrument, capital);
  const trades: ClosedTrade[] = [];
  for (let event = run.findNextEvent(); event; event = run.findNextEvent()) {
    if (event.type === 'entry') {
      const unitValue = event.price * instrument.lotSize;
      run.openTrade(event, calculateQuantity(backtest.rules.sizing, capital, unitValue));
    } else {
      trades.push(event.trade);
      // Rewinding the cursor admits the signals that came while this trade was open.
      run.state.cursor = event.trade.entryBarTime;
    }
  }
  return trades;
}
