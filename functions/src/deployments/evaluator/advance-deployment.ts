import { CallError } from '@candlewright/core/calls';
import type { Signal } from '@candlewright/core/deployments';
import { createEvaluator } from '@candlewright/core/evaluation';
import {
  type Candles,
  type Instrument,
  type InstrumentId,
  parseExchangeDate,
  sliceCandlesByTime,
} from '@candlewright/core/market';
import {
  advanceSimulation,
  type SimulationMarket,
  type SimulationState,
} from '@candlewright/core/simulation';
import { memoize } from 'es-toolkit';

import { buildSignals } from './build-signals';
import type { LoadedCheck } from './load-checks';
import { rescaleAfterSplits } from './rescale-after-splits';

/** Keeps a commit small after a long outage. Later checks take the rest. */
const MAX_SIGNALS_PER_CHECK = 200;

export interface Advance {
  simulation: SimulationState;
  signals: Signal[];
  /** The due instruments that were left as they were, for a later check to catch up. */
  failures: Map<InstrumentId, CallError>;
  /** True if the check stopped short of `asOf` at `MAX_SIGNALS_PER_CHECK`. */
  hasBacklog: boolean;
}

function buildMarket({
  asOf,
  directory,
  dueInstruments,
  outcomes,
}: LoadedCheck): Pick<Advance, 'failures'> & { market: SimulationMarket } {
  const candlesBySeries = new Map<string, Candles>();
  const contracts = new Map<InstrumentId, Instrument>();
  const failures = new Map<InstrumentId, CallError>();
  for (const { instrumentId, needs } of dueInstruments) {
    for (const need of needs) {
      const { request } = need;
      const outcome = outcomes.get(need);
      if (outcome instanceof CallError) {
        failures.set(instrumentId, outcome);
      } else if (outcome) {
        // A shared load can start earlier than this deployment's own history.
        const candles =
          outcome.request.from === request.from
            ? outcome.candles
            : sliceCandlesByTime(outcome.candles, parseExchangeDate(request.from), Infinity);
        candlesBySeries.set(`${request.instrumentId}/${request.timeframe}`, candles);
        if (request.instrumentId === instrumentId) contracts.set(instrumentId, outcome.instrument);
      }
    }
  }
  const market: SimulationMarket = {
    asOf,
    getSchedule: directory.getSchedule,
    getCandles: (instrumentId, timeframe) => candlesBySeries.get(`${instrumentId}/${timeframe}`),
    getContract: (instrumentId) =>
      failures.has(instrumentId) ? undefined : contracts.get(instrumentId),
  };
  return { market, failures };
}

/** Runs the backtest's simulator over the candles that the deployment has not processed. */
export function advanceDeployment(check: LoadedCheck, now: number): Advance {
  const { deployment } = check;
  const { rules, capital, runningSince } = deployment;
  const { market: fullMarket, failures } = buildMarket(check);
  const initialState = rescaleAfterSplits(deployment.simulation, rules, fullMarket);

  function advanceUntil(asOf: number): Pick<Advance, 'simulation' | 'signals'> {
    const market = { ...fullMarket, asOf };
    const evaluator = {
      evaluateInstrument: memoize(
        createEvaluator({ ...market, timeframe: rules.timeframe }).evaluateInstrument,
      ),
    };
    const { state, events } = advanceSimulation({
      rules,
      capital,
      market,
      state: initialState,
      startTime: runningSince,
      evaluator,
    });
    return {
      simulation: state,
      signals: buildSignals({ deployment, market, evaluator, now }, events),
    };
  }

  const advance = advanceUntil(check.asOf);
  const cutoffTime = advance.signals.at(MAX_SIGNALS_PER_CHECK)?.at ?? check.asOf;
  const hasBacklog = cutoffTime < check.asOf;
  return { ...(hasBacklog ? advanceUntil(cutoffTime) : advance), failures, hasBacklog };
}
