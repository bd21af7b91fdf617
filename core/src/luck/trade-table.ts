import { type Candles, findLowerBound } from '../market';
import {
  type ClosedTrade,
  listEligibleBarIndices,
  type PreparedBacktest,
  type PreparedInstrument,
  simulateIsolatedTrades,
} from '../simulation';

interface TradeTotals {
  /** Before costs. */
  pnlPct: number;
  holdBars: number;
  holdSteps: number;
}

/** Counts the candles that start after the trade's entry and by its exit. */
function countHeldCandles({ time }: Candles, { entryTime, exitTime }: ClosedTrade): number {
  return findLowerBound(time, exitTime + 1) - findLowerBound(time, entryTime + 1);
}

/**
 * The trade that each eligible bar of an instrument would give, one row a bar. A row is simulated
 * when first read, because random runs draw the same bars many times over.
 */
export class TradeTable {
  readonly barIndices: Int32Array;
  /** NaN until the row is simulated. */
  private readonly pnlPct: Float64Array;
  private readonly holdBars: Int32Array;
  private readonly holdSteps: Int32Array;

  constructor(
    private readonly backtest: PreparedBacktest,
    readonly instrument: PreparedInstrument,
    private readonly capital: number,
  ) {
    this.barIndices = listEligibleBarIndices(backtest, instrument, capital);
    this.pnlPct = new Float64Array(this.rowCount).fill(NaN);
    this.holdBars = new Int32Array(this.rowCount);
    this.holdSteps = new Int32Array(this.rowCount);
  }

  get rowCount(): number {
    return this.barIndices.length;
  }

  /** `rowIndices` must be in ascending order. */
  sumRows(rowIndices: Int32Array): TradeTotals {
    this.simulateRows(rowIndices.filter((rowIndex) => Number.isNaN(this.pnlPct[rowIndex])));
    const totals = { pnlPct: 0, holdBars: 0, holdSteps: 0 };
    for (const rowIndex of rowIndices) {
      totals.pnlPct += this.pnlPct[rowIndex];
      totals.holdBars += this.holdBars[rowIndex];
      totals.holdSteps += this.holdSteps[rowIndex];
    }
    return totals;
  }

  private simulateRows(rowIndices: Int32Array): void {
    if (rowIndices.length === 0) return;
    const { backtest, instrument, capital } = this;
    const { bars, steps } = instrument;
    const entryBarIndices = rowIndices.map((rowIndex) => this.barIndices[rowIndex]);
    const trades = simulateIsolatedTrades(backtest, { ...instrument, entryBarIndices }, capital);
    rowIndices.forEach((rowIndex, tradeIndex) => {
      const trade = trades[tradeIndex];
      this.pnlPct[rowIndex] = trade.pnlPct;
      this.holdBars[rowIndex] = countHeldCandles(bars, trade);
      this.holdSteps[rowIndex] =
        steps === bars ? this.holdBars[rowIndex] : countHeldCandles(steps, trade);
    });
  }
}
