import {
  ACCOUNT_CURVE_PATH,
  getEntryValuesPath,
  getInstrumentCurvePath,
  getTradePagePath,
  packEntryValues,
  packTradeRows,
  serializeTradeRow,
  TRADES_PER_PAGE,
} from '@candlewright/core/backtests';
import {
  type ConditionSnapshot,
  createEvaluator,
  type InstrumentEvaluation,
} from '@candlewright/core/evaluation';
import { findLowerBound, type InstrumentId } from '@candlewright/core/market';
import type { BacktestReport, Curve, Trade } from '@candlewright/core/metrics';
import type { SimulationMarket } from '@candlewright/core/simulation';
import type { StrategyRules } from '@candlewright/core/strategies';
import { chunk, groupBy, mapValues, round } from 'es-toolkit';

const CURVE_DECIMALS = 4;

export interface SerializedPart {
  /** Relative to the backtest's document. */
  path: string;
  json: string;
}

function packCurve(curve: Curve): string {
  return JSON.stringify(
    mapValues(curve, (column) => column.map((value) => round(value, CURVE_DECIMALS))),
  );
}

/** Keeps only the last instrument's series in memory, so pass it trades in instrument order. */
function createEntryValueReader(
  rules: StrategyRules,
  market: SimulationMarket,
): (trade: Trade) => ConditionSnapshot[] {
  const evaluator = createEvaluator({ ...market, timeframe: rules.timeframe });
  let current: { instrumentId: InstrumentId; evaluation: InstrumentEvaluation } | undefined;
  return ({ instrumentId, entryBarTime }) => {
    if (current?.instrumentId !== instrumentId) {
      current = { instrumentId, evaluation: evaluator.evaluateInstrument(instrumentId) };
    }
    const { bars, captureSnapshots } = current.evaluation;
    return captureSnapshots(rules.entry, findLowerBound(bars.time, entryBarTime));
  };
}

/**
 * Yields the documents below a backtest one at a time, which bounds memory. Entry values are stored
 * rather than recomputed on demand, because a split or an expiry changes the broker's history.
 */
export function* generateResultParts(
  rules: StrategyRules,
  market: SimulationMarket,
  report: Pick<BacktestReport, 'trades' | 'netCurve' | 'instrumentCurves'>,
): Generator<SerializedPart> {
  const tradesById = groupBy(report.trades, ({ instrumentId }) => instrumentId);
  yield { path: ACCOUNT_CURVE_PATH, json: packCurve(report.netCurve) };
  for (const instrumentId of Object.keys(tradesById)) {
    const curve = report.instrumentCurves[instrumentId];
    if (curve) yield { path: getInstrumentCurvePath(instrumentId), json: packCurve(curve) };
  }

  const tradesByInstrument = rules.instruments
    .flatMap((instrumentId) => tradesById[instrumentId] ?? [])
    .map((trade, index) => ({ trade, row: serializeTradeRow({ index, ...trade }) }));
  const readEntryValues = createEntryValueReader(rules, market);
  for (const [pageIndex, page] of chunk(tradesByInstrument, TRADES_PER_PAGE).entries()) {
    yield {
      path: getTradePagePath('tradesByInstrument', pageIndex),
      json: packTradeRows(page.map(({ row }) => row)),
    };
    yield {
      path: getEntryValuesPath(pageIndex),
      json: packEntryValues(page.map(({ trade }) => readEntryValues(trade))),
    };
  }

  const tradesByTime = tradesByInstrument.toSorted(
    (left, right) => left.trade.entryTime - right.trade.entryTime,
  );
  for (const [pageIndex, page] of chunk(tradesByTime, TRADES_PER_PAGE).entries()) {
    yield {
      path: getTradePagePath('tradesByTime', pageIndex),
      json: packTradeRows(page.map(({ row }) => row)),
    };
  }
}
