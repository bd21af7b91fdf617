import { type IndicatorRef, isIndicatorRef, type Operand } from '../conditions';
import { computeIndicator, getIndicator } from '../indicators';
import { DAY_MS, getDayStart, isIntraday, type OperandTimeframe } from '../market';

import { applyBinaryOperator, applyUnaryOperator } from './arithmetic';
import { type Chart, type ChartLookup, getOrCompute, needsDayBars } from './chart';
import { alignSeries, broadcastSeries, type Series, shiftSeries } from './series';

/** Longer than any run of holidays, so only a suspension, an expiry or lost data exceeds it. */
const MAX_DAYS_WITHOUT_BARS = 7;
const DAYS_UNTIL_NEXT_BAR: Readonly<Partial<Record<OperandTimeframe, number>>> = {
  '1W': 7,
  '1M': 31,
};

/** Returns the operand's value on each bar of `chart`. Equal operands are computed once. */
export function evaluateOperand(operand: Operand, chart: Chart, getChart: ChartLookup): Series {
  if (typeof operand === 'number') return Float64Array.of(operand);

  return getOrCompute(chart.operandCache, JSON.stringify(operand), () => {
    if (isIndicatorRef(operand)) return evaluateIndicatorRef(operand, chart, getChart);
    if ('operand' in operand) {
      return applyUnaryOperator(
        operand.operator,
        evaluateOperand(operand.operand, chart, getChart),
      );
    }
    return applyBinaryOperator(
      operand.operator,
      evaluateOperand(operand.left, chart, getChart),
      evaluateOperand(operand.right, chart, getChart),
    );
  });
}

function evaluateIndicatorRef(ref: IndicatorRef, chart: Chart, getChart: ChartLookup): Series {
  const refChart = getChart(ref.instrument ?? chart.instrumentId, ref.timeframe ?? chart.timeframe);
  const series = shiftSeries(computeOutput(ref, refChart, getChart), ref.offset ?? 0);
  if (refChart === chart) return series;
  return alignSeries(
    series,
    getAvailableTimes(refChart, chart),
    chart.getCloseTimes(),
    getMaxAgeMs(refChart, chart),
  );
}

/** The outputs of one indicator, such as MACD's line and signal, share one computation. */
function computeOutput(
  { key, params, source, field }: IndicatorRef,
  chart: Chart,
  getChart: ChartLookup,
): Series {
  const definition = getIndicator(key);
  const outputs = getOrCompute(chart.indicatorCache, JSON.stringify([key, params, source]), () =>
    computeIndicator(definition, {
      candles: chart.bars,
      params,
      timeframe: chart.timeframe,
      dayBars: needsDayBars(definition, chart.timeframe)
        ? getChart(chart.instrumentId, '1D').bars
        : undefined,
      getOpenTime: (time) => chart.schedule.getDay(time).openTime,
      source:
        source === undefined
          ? undefined
          : broadcastSeries(evaluateOperand(source, chart, getChart), chart.bars.time.length),
    }),
  );
  return outputs[field ?? definition.outputs[0].field];
}

/**
 * Returns when each bar of `sourceChart` can first be read from `targetChart`: at its close. An
 * intraday chart waits for the next date, since a session that the calendar does not know of can
 * trade after the day bar's expected close, and would otherwise see its own outcome.
 */
function getAvailableTimes(sourceChart: Chart, targetChart: Chart): Float64Array {
  const closeTimes = sourceChart.getCloseTimes();
  return isIntraday(targetChart.timeframe) && !isIntraday(sourceChart.timeframe)
    ? closeTimes.map((closeTime) => getDayStart(closeTime) + DAY_MS)
    : closeTimes;
}

/** Returns how long a value of `sourceChart` stays readable when no later bar replaces it. */
function getMaxAgeMs({ instrumentId, timeframe }: Chart, targetChart: Chart): number {
  if (instrumentId === targetChart.instrumentId) return Infinity;
  return (MAX_DAYS_WITHOUT_BARS + (DAYS_UNTIL_NEXT_BAR[timeframe] ?? 0)) * DAY_MS;
}
