import { mapValues } from 'es-toolkit';

import { createEvaluator } from '../evaluation';
import { getDayNumber, type InstrumentId } from '../market';
import type { StrategyRules } from '../strategies';

import { calculateStopPrice, calculateTargetPrice, type LevelRules } from './exit-levels';
import {
  type PreparedInstrument,
  prepareInstrument,
  type SimulationMarket,
} from './prepare-instrument';
import { runSimulation } from './run-simulation';
import { createInstrumentState, type SimulationState } from './simulation-state';
import type { ClosedTrade, OpenTrade } from './trade';

/** `time` is when the event became known. An instrument has at most one event at any `time`. */
export type SimulationEvent = { instrumentId: InstrumentId; time: number } & (
  | { type: 'entry'; trade: OpenTrade }
  | { type: 'exit'; trade: ClosedTrade }
  | { type: 'insufficientSize'; contractId: InstrumentId; barTime: number; price: number }
);

export interface AdvanceInput {
  rules: StrategyRules;
  capital: number;
  /** An instrument that has no contract here is left as it is, and caught up by a later call. */
  market: SimulationMarket;
  /** The previous call's result, or `createSimulationState()`. It is not mutated. */
  state: SimulationState;
  /** When the deployment started or last resumed. Bars closed by then give no entry. */
  startTime: number;
}

function cloneState(state: SimulationState): SimulationState {
  const instruments = mapValues(state.instruments, (instrument) => ({
    ...instrument,
    openTrade: instrument.openTrade && { ...instrument.openTrade },
  }));
  return { ...state, instruments };
}

/** Prepares only what lies past each instrument's cursor. */
function prepareUnprocessed(input: AdvanceInput): PreparedInstrument[] {
  const { rules, market, state } = input;
  const evaluator = createEvaluator({ ...market, timeframe: rules.timeframe });
  return rules.instruments.flatMap((instrumentId) => {
    const contract = market.getContract(instrumentId);
    if (!contract) return [];
    const { cursor, openTrade } = state.instruments[instrumentId] ?? createInstrumentState();
    const startTime = openTrade ? cursor : Math.max(cursor, input.startTime);
    const evaluation = evaluator.evaluateInstrument(instrumentId);
    return [prepareInstrument({ rules, market, instrumentId, contract, evaluation, startTime })];
  });
}

/** Advances a deployment to `market.asOf`. Skipped and repeated calls change no event. */
export function advanceSimulation(input: AdvanceInput): {
  state: SimulationState;
  events: SimulationEvent[];
} {
  const { rules, capital, market, startTime } = input;
  const state = cloneState(input.state);
  const events: SimulationEvent[] = [];
  const settings = {
    rules,
    capital,
    startTime,
    endTime: market.asOf,
    isFinal: false,
    entersAtNextOpen: false,
    exitsAtNextOpen: false,
  };
  runSimulation(prepareUnprocessed(input), settings, state, {
    onEntry({ instrument: { instrumentId } }, trade, time) {
      events.push({ type: 'entry', instrumentId, time, trade: { ...trade } });
    },
    onSkip(run, { time, price, barIndex }, reason) {
      const day = getDayNumber(time);
      if (reason !== 'insufficientSize' || run.state.insufficientSizeDay === day) return;
      run.state.insufficientSizeDay = day;
      const { instrumentId, contract, bars } = run.instrument;
      const barTime = bars.time[barIndex];
      events.push({ type: reason, instrumentId, time, contractId: contract.id, barTime, price });
    },
    onExit(trade, time) {
      events.push({ type: 'exit', instrumentId: trade.instrumentId, time, trade });
    },
  });
  return { state, events };
}

/** Returns `trade` after a split or bonus. `priceRatio` is the new price over the old. */
export function rescaleOpenTrade(
  trade: OpenTrade,
  rules: LevelRules,
  priceRatio: number,
): OpenTrade {
  const entryPrice = trade.entryPrice * priceRatio;
  const bestPrice = trade.bestPrice * priceRatio;
  return {
    ...trade,
    quantity: Math.round(trade.quantity / priceRatio),
    entryPrice,
    bestPrice,
    worstPrice: trade.worstPrice * priceRatio,
    lastPrice: trade.lastPrice * priceRatio,
    stopPrice: calculateStopPrice(rules, entryPrice, bestPrice),
    targetPrice: calculateTargetPrice(rules, entryPrice),
  };
}
