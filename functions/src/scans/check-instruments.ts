import type { CallError } from '@candlewright/core/calls';
import {
  type ConditionGroup,
  listConditions,
  listIndicatorRefs,
} from '@candlewright/core/conditions';
import { createEvaluator, type EvaluationContext } from '@candlewright/core/evaluation';
import { getDayStart, type InstrumentId } from '@candlewright/core/market';
import {
  type BarCheck,
  checkLatestBar,
  type ScannerRules,
  type UncheckedInstrument,
} from '@candlewright/core/scanners';

import type { LoadedCandles } from '../market-data';

import type { ScanCandles } from './load-scan-candles';

interface InstrumentCheck extends BarCheck {
  instrumentId: InstrumentId;
  tickSize: number;
}

interface InstrumentChecks {
  matches: InstrumentCheck[];
  unchecked: UncheckedInstrument[];
  barTime: number | null;
}

/** Returns the instruments that conditions name, as in `close of "NIFTY 50"`. */
function listReferencedIds(group: ConditionGroup): InstrumentId[] {
  return listConditions(group)
    .flatMap(({ left, right }) => [left, right].flatMap(listIndicatorRefs))
    .flatMap(({ instrument }) => instrument ?? []);
}

/** A failure that affects every instrument fails the scan, so that it is not counted. */
function throwIfNothingCanBeChecked(
  errorsById: ReadonlyMap<InstrumentId, CallError>,
  conditions: ConditionGroup,
  instrumentIds: readonly InstrumentId[],
): void {
  const listErrors = (ids: readonly InstrumentId[]): CallError[] =>
    ids.flatMap((id) => errorsById.get(id) ?? []);
  const referenceError = listErrors(listReferencedIds(conditions)).at(0);
  if (referenceError) throw referenceError;
  const errors = listErrors(instrumentIds);
  const outageError = errors.find(({ code }) => code !== 'notFound');
  if (outageError && errors.length === instrumentIds.length) throw outageError;
}

function findUncheckedReason(
  error: CallError | undefined,
  check: BarCheck | null,
  newestBarTime: number,
): UncheckedInstrument['reason'] | null {
  if (error) return error.code === 'notFound' ? 'notListed' : 'fetchFailed';
  // A suspended stock would otherwise match on its last bar for as long as that bar is loaded.
  if (!check || check.barTime < getDayStart(newestBarTime)) return 'notTraded';
  return check.isMatch === null ? 'missingValue' : null;
}

export function checkInstruments(
  { conditions, timeframe }: ScannerRules,
  instrumentIds: readonly InstrumentId[],
  { results, asOf }: ScanCandles,
  getSchedule: EvaluationContext['getSchedule'],
): InstrumentChecks {
  const loadedByChart = new Map<string, LoadedCandles>();
  const errorsById = new Map<InstrumentId, CallError>();
  for (const result of results) {
    const { request } = result;
    if (result.status === 'failed') errorsById.set(request.instrumentId, result.error);
    else loadedByChart.set(`${request.instrumentId}/${request.timeframe}`, result);
  }
  throwIfNothingCanBeChecked(errorsById, conditions, instrumentIds);

  const evaluator = createEvaluator({
    timeframe,
    asOf,
    includeFormingBar: timeframe === '1D',
    getSchedule,
    getCandles: (instrumentId, chartTimeframe) =>
      loadedByChart.get(`${instrumentId}/${chartTimeframe}`)?.candles,
  });
  const checks = instrumentIds.map((instrumentId): InstrumentCheck | null => {
    const loaded = loadedByChart.get(`${instrumentId}/${timeframe}`);
    if (!loaded) return null;
    const check = checkLatestBar(evaluator.evaluateInstrument(instrumentId), conditions);
    return check && { ...check, instrumentId, tickSize: loaded.instrument.tickSize };
  });
  const barTimes = checks.flatMap((check) => check?.barTime ?? []);
  const barTime = barTimes.length > 0 ? Math.max(...barTimes) : null;

  const outcome: InstrumentChecks = { matches: [], unchecked: [], barTime };
  for (const [index, instrumentId] of instrumentIds.entries()) {
    const check = checks[index];
    const reason = findUncheckedReason(errorsById.get(instrumentId), check, barTime ?? asOf);
    if (reason) outcome.unchecked.push({ instrumentId, reason });
    else if (check?.isMatch) outcome.matches.push(check);
  }
  return outcome;
}
