import {
  type Condition,
  type ConditionGroup,
  type ConditionItem,
  isConditionGroup,
  listConditions,
} from '../conditions';
import { type Candles, type InstrumentId } from '../market';

import {
  type Chart,
  type ChartLookup,
  createChartLookup,
  type EvaluationContext,
  getOrCompute,
  releaseChart,
} from './chart';
import { compareSeries } from './comparison';
import { type ConditionSnapshot } from './condition-snapshot';
import { evaluateOperand } from './evaluate-operand';
import { filterSignals } from './filter-signals';
import { getValue, type Series } from './series';
import { allocateSignals, combineSignals, countSignals } from './signals';

/** Holds one instrument's memoised series. */
export interface InstrumentEvaluation {
  /** The closed bars of the context's time frame, warm-up included. Bar indexes refer to these. */
  bars: Candles;
  /** Returns 1 for each bar on which `group` is true, else 0. Do not mutate the result. */
  computeSignals: (group: ConditionGroup) => Uint8Array;
  /** Returns each condition's values on one bar, in the order of `listConditions`. */
  captureSnapshots: (group: ConditionGroup, barIndex: number) => ConditionSnapshot[];
  /** Returns on how many bars from `startIndex` each condition is true, in the same order. */
  countTrueBars: (group: ConditionGroup, startIndex?: number) => number[];
  /** Frees the memoised series for the next instrument. A later call computes them again. */
  releaseMemory: () => void;
}

export interface Evaluator {
  evaluateInstrument: (instrumentId: InstrumentId) => InstrumentEvaluation;
}

interface ConditionResult {
  left: Series;
  right: Series;
  signals: Uint8Array;
}

/**
 * Creates the evaluator for one backtest, deployment check or scan. The series of an instrument
 * that conditions name, such as an index, are computed once for all evaluated instruments.
 */
export function createEvaluator(context: EvaluationContext): Evaluator {
  const getSharedChart = createChartLookup(context);
  return {
    evaluateInstrument(evaluatedId) {
      const ownCharts = new Map<string, Chart>();
      const getOwnChart = createChartLookup(context, ownCharts);
      const getChart: ChartLookup = (instrumentId, timeframe) =>
        instrumentId === evaluatedId
          ? getOwnChart(instrumentId, timeframe)
          : getSharedChart(instrumentId, timeframe);
      return createInstrumentEvaluation(
        getChart(evaluatedId, context.timeframe),
        getChart,
        ownCharts,
      );
    },
  };
}

function createInstrumentEvaluation(
  chart: Chart,
  getChart: ChartLookup,
  ownCharts: ReadonlyMap<string, Chart>,
): InstrumentEvaluation {
  const barCount = chart.bars.time.length;
  const resultsByCondition = new Map<Condition, ConditionResult>();
  const resultsByGroup = new Map<ConditionGroup, ConditionResult[]>();

  function evaluateCondition(condition: Condition): ConditionResult {
    return getOrCompute(resultsByCondition, condition, () => {
      const left = evaluateOperand(condition.left, chart, getChart);
      const right = evaluateOperand(condition.right, chart, getChart);
      return { left, right, signals: compareSeries(condition.comparator, left, right, barCount) };
    });
  }

  function listResults(group: ConditionGroup): ConditionResult[] {
    return getOrCompute(resultsByGroup, group, () => listConditions(group).map(evaluateCondition));
  }

  function computeItemSignals(item: ConditionItem): Uint8Array {
    return isConditionGroup(item) ? computeSignals(item) : evaluateCondition(item).signals;
  }

  function computeSignals({ op, items }: ConditionGroup): Uint8Array {
    if (items.length === 0) return allocateSignals(barCount);
    return items.slice(1).reduce((signals, item) => {
      if (op === 'or' || isConditionGroup(item)) {
        return combineSignals(op, signals, computeItemSignals(item));
      }
      const left = evaluateOperand(item.left, chart, getChart);
      const right = evaluateOperand(item.right, chart, getChart);
      return filterSignals(signals, item.comparator, left, right);
    }, computeItemSignals(items[0]));
  }

  return {
    bars: chart.bars,
    computeSignals,
    captureSnapshots: (group, barIndex) =>
      listResults(group).map(({ left, right, signals }) => ({
        left: getValueOrNull(left, barIndex),
        right: getValueOrNull(right, barIndex),
        isTrue: signals[barIndex] === 1,
      })),
    countTrueBars: (group, startIndex = 0) =>
      listResults(group).map(({ signals }) => countSignals(signals, startIndex)),
    releaseMemory() {
      resultsByGroup.clear();
      resultsByCondition.clear();
      ownCharts.forEach(releaseChart);
    },
  };
}

function getValueOrNull(series: Series, barIndex: number): number | null {
  const value = getValue(series, barIndex);
  return Number.isFinite(value) ? value : null;
}
