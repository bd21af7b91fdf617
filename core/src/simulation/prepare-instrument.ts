import { sliceClosedBars } from '../bars';
import { getTradingRestriction } from '../brokers';
import type { MarketSchedule } from '../calendar';
import { CallError } from '../calls';
import type { InstrumentEvaluation } from '../evaluation';
import {
  type Candles,
  type Instrument,
  type InstrumentId,
  isIntraday,
  MINUTE_MS,
  sliceCandles,
  sliceCandlesByTime,
  type Timeframe,
} from '../market';
import type { StrategyRules } from '../strategies';

import { buildSteps } from './build-steps';
import { type ContractRoll, type ExpiryRecord, listContractRolls } from './contract-rolls';
import { createTimedCandles, getCloseTime, type TimedCandles } from './timed-candles';
import { isInsideWindow, parseWindow } from './trading-window';

/** What a run can see. Every id is as the strategy or its conditions state it. */
export interface SimulationMarket {
  /** Nothing that closes later is read. */
  asOf: number;
  getSchedule: (instrumentId: InstrumentId) => MarketSchedule;
  /** With warm-up history. Open trades are followed on the `1m` candles wherever there are any. */
  getCandles: (instrumentId: InstrumentId, timeframe: Timeframe) => Candles | undefined;
  /** Returns the instrument, or the contract that a dynamic one resolves to. Undefined leaves it out. */
  getContract: (instrumentId: InstrumentId) => Instrument | undefined;
  /** Must return a record if, and only if, the candles are a continuous history of several contracts. */
  getExpiryRecord?: (instrumentId: InstrumentId) => ExpiryRecord | undefined;
}

/** All that the simulator reads of one instrument. It does not depend on stops, targets or sizing. */
export interface PreparedInstrument {
  instrumentId: InstrumentId;
  contract: Instrument;
  lotSize: number;
  expiryRecord: ExpiryRecord | undefined;
  rolls: readonly ContractRoll[];
  /** Closed bars of the strategy's time frame, without warm-up history. */
  bars: TimedCandles;
  steps: TimedCandles;
  /** Ascending indices into `bars` where the entry condition is true, inside the window. */
  entryBarIndices: Int32Array;
  /** Ascending indices into `bars` where the exit condition is true. */
  exitBarIndices: Int32Array;
}

function listSignalIndices(
  signals: Uint8Array,
  isAllowed?: (index: number) => boolean,
): Int32Array {
  const indices: number[] = [];
  // The native search crosses the stretches between signals faster than a loop does.
  for (let index = signals.indexOf(1); index >= 0; index = signals.indexOf(1, index)) {
    for (; index < signals.length && signals[index] === 1; index++) {
      if (!isAllowed || isAllowed(index)) indices.push(index);
    }
  }
  return new Int32Array(indices);
}

/** Returns the indices of the ones in `signals` whose bars close inside the trading window. */
export function listEntryBarIndices(
  signals: Uint8Array,
  bars: TimedCandles,
  rules: StrategyRules,
): Int32Array {
  if (!isIntraday(rules.timeframe)) return listSignalIndices(signals);
  const window = parseWindow(rules);
  return listSignalIndices(signals, (index) => isInsideWindow(window, getCloseTime(bars, index)));
}

function requireLotSize(contract: Instrument): number {
  const restriction = getTradingRestriction(null, contract);
  if (restriction !== null) throw new CallError('invalid', restriction);
  if (contract.lotSize === null) throw new Error(`lotSize of ${contract.id} is null`);
  return contract.lotSize;
}

interface PreparationInput {
  rules: StrategyRules;
  market: SimulationMarket;
  instrumentId: InstrumentId;
  contract: Instrument;
  evaluation: InstrumentEvaluation;
  /** Bars that close before this only warm up the indicators. */
  startTime: number;
}

export function prepareInstrument(input: PreparationInput): PreparedInstrument {
  const { rules, market, instrumentId, contract, evaluation, startTime } = input;
  const { timeframe, entry, exit } = rules;
  const schedule = market.getSchedule(instrumentId);
  const expiryRecord = market.getExpiryRecord?.(instrumentId);

  const warmUpBarCount = sliceClosedBars(evaluation.bars, timeframe, schedule, startTime - 1).time
    .length;
  const candles = sliceCandles(evaluation.bars, warmUpBarCount);
  const bars = createTimedCandles(candles, timeframe, schedule);
  const entrySignals = evaluation.computeSignals(entry).subarray(warmUpBarCount);
  const exitSignals = exit && evaluation.computeSignals(exit).subarray(warmUpBarCount);
  evaluation.releaseMemory();

  return {
    instrumentId,
    contract,
    lotSize: requireLotSize(contract),
    expiryRecord,
    rolls: listContractRolls(contract, expiryRecord, rules, schedule, startTime),
    bars,
    steps: prepareSteps(input, bars),
    entryBarIndices: listEntryBarIndices(entrySignals, bars, rules),
    exitBarIndices: exitSignals ? listSignalIndices(exitSignals) : new Int32Array(),
  };
}

function prepareSteps(
  { rules, market, instrumentId, startTime }: PreparationInput,
  bars: TimedCandles,
): TimedCandles {
  const minutes = rules.timeframe === '1m' ? undefined : market.getCandles(instrumentId, '1m');
  if (!minutes) return bars;
  const firstStepTime = Math.min(startTime, bars.time.at(0) ?? startTime);
  const firstUnclosedStepTime = Math.floor(market.asOf / MINUTE_MS) * MINUTE_MS;
  return buildSteps(bars, sliceCandlesByTime(minutes, firstStepTime, firstUnclosedStepTime));
}
