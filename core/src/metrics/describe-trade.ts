import {
  type Candles,
  DAY_MS,
  findLowerBound,
  getDayNumber,
  getDayStart,
  parseExchangeDate,
  type Side,
} from '../market';
import {
  calculatePnlPct,
  type ClosedTrade,
  countClosedBy,
  type PreparedInstrument,
} from '../simulation';

import type { Trade, TradeMark } from './report-schemas';
import type { TradeCosts } from './trade-costs';

/** A larger relative move overnight may be an unadjusted split or bonus. */
const MAX_ORDINARY_OVERNIGHT_MOVE = 0.25;

function spansPossibleSplit(trade: ClosedTrade, { time, open, close }: Candles): boolean {
  const findNextDayIndex = (from: number): number =>
    findLowerBound(time, getDayStart(from) + DAY_MS);
  const endIndex = findNextDayIndex(trade.exitTime);
  for (
    let index = findNextDayIndex(trade.entryTime);
    index < endIndex;
    index = findNextDayIndex(time[index])
  ) {
    if (Math.abs(open[index] / close[index - 1] - 1) > MAX_ORDINARY_OVERNIGHT_MOVE) return true;
  }
  return false;
}

function listMarks(trade: ClosedTrade, { steps, expiryRecord }: PreparedInstrument): TradeMark[] {
  const marks: TradeMark[] = [];
  if (trade.touchedStopAndTarget) marks.push('stopAndTarget');
  if (getDayNumber(trade.exitTime) > getDayNumber(trade.entryTime)) {
    if (spansPossibleSplit(trade, steps)) marks.push('possibleSplit');
    if (expiryRecord && trade.entryTime < parseExchangeDate(expiryRecord.recordedSince)) {
      marks.push('possibleRoll');
    }
  }
  if (trade.exitReason === 'end') marks.push('openAtEnd');
  return marks;
}

export function describeTrade(
  trade: ClosedTrade,
  side: Side,
  instrument: PreparedInstrument,
  { charges, slippage, netPnl }: TradeCosts,
): Trade {
  const { bars } = instrument;
  return {
    instrumentId: trade.instrumentId,
    quantity: trade.quantity,
    lotSize: trade.lotSize,
    entryBarTime: trade.entryBarTime,
    entryTime: trade.entryTime,
    entryPrice: trade.entryPrice,
    stopPrice: trade.stopPrice,
    targetPrice: trade.targetPrice,
    exitTime: trade.exitTime,
    exitPrice: trade.exitPrice,
    exitReason: trade.exitReason,
    pnl: trade.pnl,
    pnlPct: trade.pnlPct,
    costs: charges.total + slippage,
    netPnl,
    holdBars: countClosedBy(bars, trade.exitTime) - findLowerBound(bars.time, trade.entryBarTime),
    bestExcursionPct: calculatePnlPct(side, trade.entryPrice, trade.bestPrice),
    worstExcursionPct: calculatePnlPct(side, trade.entryPrice, trade.worstPrice),
    marks: listMarks(trade, instrument),
  };
}
