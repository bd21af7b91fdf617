import { exitsAtWindowEnd } from '../strategies';

import { Account, calculateQuantity, type SkipReason } from './account';
import { type EntryCandidate, InstrumentRun, type PendingExit } from './instrument-run';
import type { PreparedInstrument } from './prepare-instrument';
import type { RunSettings } from './run-settings';
import { createInstrumentState, type SimulationState } from './simulation-state';
import type { ClosedTrade, OpenTrade } from './trade';
import { parseWindow } from './trading-window';

export interface SimulationListener {
  /** The simulator goes on to mutate `trade`, so copy it to keep it. */
  onEntry: (run: InstrumentRun, trade: OpenTrade, time: number, capitalInUse: number) => void;
  onSkip: (run: InstrumentRun, candidate: EntryCandidate, reason: SkipReason) => void;
  onExit: (trade: ClosedTrade, time: number) => void;
}

/** Times are whole milliseconds, so half of one sorts an entry after the exits of its instant. */
function getSortKey(event: EntryCandidate | PendingExit | null): number {
  if (!event) return Infinity;
  return event.type === 'entry' ? event.time + 0.5 : event.time;
}

/** Returns the first index of the smallest finite key, or -1. */
function findEarliestIndex(sortKeys: Float64Array): number {
  let earliestIndex = -1;
  let earliestKey = Infinity;
  for (let index = 0; index < sortKeys.length; index++) {
    if (sortKeys[index] < earliestKey) {
      earliestKey = sortKeys[index];
      earliestIndex = index;
    }
  }
  return earliestIndex;
}

export function isContractExpiring({ deadline, time }: EntryCandidate): boolean {
  return deadline !== null && deadline.time <= time;
}

/**
 * The one event loop behind backtests and deployments. Advances `state` in place to `endTime`,
 * taking events in time order: exits first, then entries in the order of `instruments`.
 */
export function runSimulation(
  instruments: readonly PreparedInstrument[],
  settings: RunSettings,
  state: SimulationState,
  listener: SimulationListener,
): void {
  const { rules, capital } = settings;
  const account = new Account(rules, capital, state);
  const exitWindow = exitsAtWindowEnd(rules) ? parseWindow(rules) : null;
  const runs = instruments.map((instrument) => {
    const instrumentState = (state.instruments[instrument.instrumentId] ??=
      createInstrumentState());
    return new InstrumentRun(instrument, instrumentState, settings, exitWindow);
  });

  function attemptEntry(run: InstrumentRun, candidate: EntryCandidate): void {
    const { time, price } = candidate;
    const unitValue = price * run.instrument.lotSize;
    const quantity = calculateQuantity(rules.sizing, capital, unitValue);
    const skipReason = isContractExpiring(candidate)
      ? 'contractExpiring'
      : account.findSkipReason(run.state, quantity * unitValue, time);
    if (skipReason) {
      listener.onSkip(run, candidate, skipReason);
    } else {
      account.recordEntry(run.state, quantity * unitValue, time);
      listener.onEntry(run, run.openTrade(candidate, quantity), time, account.capitalInUse);
    }
  }

  const nextEvents = runs.map((run) => run.findNextEvent());
  const sortKeys = new Float64Array(nextEvents.map(getSortKey));
  for (let index = findEarliestIndex(sortKeys); index >= 0; index = findEarliestIndex(sortKeys)) {
    const event = nextEvents[index];
    if (event?.type === 'entry') {
      attemptEntry(runs[index], event);
    } else if (event) {
      account.recordExit(event.trade, event.time);
      listener.onExit(event.trade, event.time);
    }
    nextEvents[index] = runs[index].findNextEvent();
    sortKeys[index] = getSortKey(nextEvents[index]);
  }
}
