import { CallError } from '@candlewright/core/calls';
import type { Signal } from '@candlewright/core/deployments';
import { createEvaluator } from '@candlewright/core/evaluation';
import {
  type Candles,
  type InstrumentId,
  parseExchangeDate,
  sliceCandlesByTime,
} from '@candlewright/core/market';
import {
  advanceSimulation,
  type SimulationMarket,
  type SimulationState,
} from '@candlewright/core/simulation';
import * as logger from 'firebase-functions/logger';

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

function collectCandles({ outcomes }: LoadedCheck): Map<string, Candles> {
  const candlesBySeries = new Map<string, Candles>();
  for (const [{ request }, outcome] of outcomes) {
    if (outcome instanceof CallError) continue;
    // A shared load can start earlier than this deployment's own history.
    const candles =
      outcome.request.from === request.from
        ? outcome.candles
        : sliceCandlesByTime(outcome.candles, parseExchangeDate(request.from), Infinity);
    candlesBySeries.set(`${request.instrumentId}/${request.timeframe}`, candles);
  }
  return candlesBySeries;
}

function collectFailures({ dueInstruments, outcomes }: LoadedCheck): Advance['failures'] {
  const failures = new Map<InstrumentId, CallError>();
  for (const { instrumentId, needs } of dueInstruments) {
    const error = needs
      .map((need) => outcomes.get(need))
      .find((outcome) => outcome instanceof CallError);
    if (error) failures.set(instrumentId, error);
  }
  return failures;
}

function buildMarket(check: LoadedCheck, failures: Advance['failures']): SimulationMarket {
  const { asOf, directory, dueInstruments } = check;
  const candlesBySeries = collectCandles(check);
  const dueIds = new Set(dueInstruments.map(({ instrumentId }) => instrumentId));
  return {
    asOf,
    getSchedule: directory.getSchedule,
    getCandles: (instrumentId, timeframe) => candlesBySeries.get(`${instrumentId}/${timeframe}`),
    getContract(instrumentId) {
      if (!dueIds.has(instrumentId)) return undefined;
      const contract = directory.findContract(instrumentId);
      // An expired contract has no candles. Its successor lets a trade left open on it end.
      if (!contract) return directory.findNearestContract(instrumentId);
      return failures.has(instrumentId) ? undefined : contract;
    },
  };
}

function computeAdvance(check: LoadedCheck, now: number): Advance {
  const { deployment } = check;
  const { rules, capital, runningSince } = deployment;
  const failures = collectFailures(check);
  const fullMarket = buildMarket(check, failures);
  const initialState = rescaleAfterSplits(deployment.simulation, rules, fullMarket);

  function advanceUntil(asOf: number): Pick<Advance, 'simulation' | 'signals'> {
    const market = { ...fullMarket, asOf };
    const evaluator = createEvaluator({ ...market, timeframe: rules.timeframe });
    const { state, events } = advanceSimulation({
      rules,
      capital,
      market,
      state: initialState,
      startTime: runningSince,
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

/**
 * Runs the backtest's simulator over the candles that the deployment has not processed. An
 * exception fails every due instrument, so that the user is told that checks have stopped.
 */
export function advanceDeployment(check: LoadedCheck, now: number): Advance {
  try {
    return computeAdvance(check, now);
  } catch (error) {
    const { id: deploymentId, simulation } = check.deployment;
    logger.error('Advancing the simulation failed', error, { deploymentId });
    const failure = new CallError('internal', 'Something went wrong on our side.');
    const failures = new Map(
      check.dueInstruments.map(({ instrumentId }) => [instrumentId, failure]),
    );
    return { simulation, signals: [], failures, hasBacklog: false };
  }
}
