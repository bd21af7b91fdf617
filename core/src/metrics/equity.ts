import { findLowerBound } from '../market';
import { calculatePnlPct, calculateTradeValue, type PreparedInstrument } from '../simulation';
import type { StrategyRules } from '../strategies';

import type { Trade } from './report-schemas';
import { getValuationTimes } from './timeline';

/** A row's equity is this plus its running P&L %. */
const ROW_STARTING_EQUITY = 100;

export interface EquitySeries {
  times: Float64Array;
  equity: Float64Array;
}

export interface AccountEquity {
  gross: EquitySeries;
  net: EquitySeries;
  timeInMarketPct: number | null;
}

/**
 * Values trades at every bar's close. It records changes rather than levels, so that the work
 * grows with the bars spent in trades and not with all bars.
 */
export class EquityLedger {
  private readonly pnlChanges: Float64Array;
  private readonly costs: Float64Array;
  private readonly openTradeCountChanges: Int32Array;
  private readonly rowBuffer: EquitySeries;

  constructor(
    private readonly timeline: Float64Array,
    private readonly rules: StrategyRules,
  ) {
    this.pnlChanges = new Float64Array(timeline.length);
    this.costs = new Float64Array(timeline.length);
    this.openTradeCountChanges = new Int32Array(timeline.length + 1);
    this.rowBuffer = {
      times: new Float64Array(timeline.length),
      equity: new Float64Array(timeline.length),
    };
  }

  /**
   * Adds one instrument's `trades` to the account, and returns its row's equity, less the points
   * inside flat stretches. The result is a view of a buffer that the next call overwrites.
   */
  addInstrument(instrument: PreparedInstrument, trades: readonly Trade[]): EquitySeries {
    const { timeline, pnlChanges } = this;
    const { times, equity } = this.rowBuffer;
    const { side, timeframe } = this.rules;
    const { baseTimes, offsetMs } = getValuationTimes(instrument, timeframe);
    const closes = instrument.bars.close;
    let realisedEquity = ROW_STARTING_EQUITY;
    let pointCount = 0;
    times[pointCount] = timeline[0];
    equity[pointCount++] = realisedEquity;

    for (const trade of trades) {
      const entryBarIndex = findLowerBound(instrument.bars.time, trade.entryBarTime);
      const exitBarIndex = entryBarIndex + trade.holdBars;
      const rupeesPerPct = calculateTradeValue(trade, trade.entryPrice) / 100;
      let timelineIndex = findLowerBound(timeline, baseTimes[entryBarIndex] + offsetMs);
      let previousPnlPct = 0;
      this.openTradeCountChanges[timelineIndex + 1]++;
      for (let barIndex = entryBarIndex; barIndex <= exitBarIndex; barIndex++) {
        const time = baseTimes[barIndex] + offsetMs;
        while (timeline[timelineIndex] < time) timelineIndex++;
        const price = barIndex < exitBarIndex ? closes[barIndex] : trade.exitPrice;
        const pnlPct = calculatePnlPct(side, trade.entryPrice, price);
        pnlChanges[timelineIndex] += (pnlPct - previousPnlPct) * rupeesPerPct;
        previousPnlPct = pnlPct;
        times[pointCount] = time;
        equity[pointCount++] = realisedEquity + pnlPct;
      }
      this.openTradeCountChanges[timelineIndex + 1]--;
      this.costs[timelineIndex] += trade.costs;
      realisedEquity += trade.pnlPct;
    }

    const endTime = baseTimes[baseTimes.length - 1] + offsetMs;
    if (endTime > times[pointCount - 1]) {
      times[pointCount] = endTime;
      equity[pointCount++] = realisedEquity;
    }
    return { times: times.subarray(0, pointCount), equity: equity.subarray(0, pointCount) };
  }

  /** A trade's costs count from the bar in which it ends. */
  computeAccountEquity(capital: number): AccountEquity {
    const { timeline } = this;
    const gross = new Float64Array(timeline.length);
    const net = new Float64Array(timeline.length);
    let pnl = 0;
    let costs = 0;
    let openTradeCount = 0;
    let exposedBarCount = 0;
    for (let index = 0; index < timeline.length; index++) {
      pnl += this.pnlChanges[index];
      costs += this.costs[index];
      openTradeCount += this.openTradeCountChanges[index];
      if (openTradeCount > 0) exposedBarCount++;
      gross[index] = capital + pnl;
      net[index] = capital + pnl - costs;
    }
    const barCount = timeline.length - 1;
    return {
      gross: { times: timeline, equity: gross },
      net: { times: timeline, equity: net },
      timeInMarketPct: barCount > 0 ? (exposedBarCount / barCount) * 100 : null,
    };
  }
}
