import { z } from 'zod';

import { type InstrumentId, instrumentIdSchema, type Side } from '../market';

export const EXIT_REASONS = [
  'stop',
  'trailing',
  'target',
  /** The exit condition. */
  'exit',
  'window',
  /** The last day on which a futures contract is held. */
  'expiry',
  /** Still open at the end of a backtest. */
  'end',
] as const;
export const exitReasonSchema = z.enum(EXIT_REASONS);
export type ExitReason = z.infer<typeof exitReasonSchema>;

const tradeFieldsSchema = z.object({
  /** The contract traded. It differs from the strategy's instrument for a dynamic contract. */
  contractId: instrumentIdSchema,
  /** Shares, or lots of a future. */
  quantity: z.number(),
  lotSize: z.number(),
  /** The start of the bar on which the entry condition was true. */
  entryBarTime: z.number(),
  /** The start of the minute of the fill, or of the day on 1D. */
  entryTime: z.number(),
  entryPrice: z.number(),
  /** The stop in force, after any trailing. */
  stopPrice: z.number(),
  targetPrice: z.number(),
  bestPrice: z.number(),
  worstPrice: z.number(),
});

const deadlineSchema = z.object({
  time: z.number(),
  reason: exitReasonSchema.extract(['window', 'expiry']),
});
export type Deadline = z.infer<typeof deadlineSchema>;

export const openTradeSchema = tradeFieldsSchema.extend({
  lastPrice: z.number(),
  /** The start of the step in which `lastPrice` traded. */
  lastPriceTime: z.number(),
  /** When the clock ends the trade, if nothing else has. */
  deadline: deadlineSchema.nullable(),
});
export type OpenTrade = z.infer<typeof openTradeSchema>;

export const closedTradeSchema = tradeFieldsSchema.extend({
  /** As the strategy lists it. */
  instrumentId: instrumentIdSchema,
  /** The start of the step of the fill. */
  exitTime: z.number(),
  exitPrice: z.number(),
  exitReason: exitReasonSchema,
  /** True if the last step touched both levels, so that the stop was assumed to come first. */
  touchedStopAndTarget: z.boolean(),
  /** Rupees, before costs. */
  pnl: z.number(),
  pnlPct: z.number(),
});
export type ClosedTrade = z.infer<typeof closedTradeSchema>;

/** How a trade ends. The fill is the trade's `lastPrice`. */
export interface Exit {
  /** When the exit becomes known, which orders it among the account's events. */
  time: number;
  reason: ExitReason;
  touchedStopAndTarget: boolean;
}

/** Multiplying prices by this makes "higher" mean "better for the trade" on either side. */
export function getDirection(side: Side): 1 | -1 {
  return side === 'buy' ? 1 : -1;
}

function calculateGain(side: Side, entryPrice: number, price: number): number {
  return side === 'buy' ? price - entryPrice : entryPrice - price;
}

export function calculatePnlPct(side: Side, entryPrice: number, price: number): number {
  return (calculateGain(side, entryPrice, price) / entryPrice) * 100;
}

/** Returns the trade's full value at `price`, in rupees. */
export function calculateTradeValue(
  trade: Pick<OpenTrade, 'quantity' | 'lotSize'>,
  price: number,
): number {
  return price * trade.quantity * trade.lotSize;
}

export function closeTrade(
  instrumentId: InstrumentId,
  side: Side,
  trade: OpenTrade,
  exit: Exit,
): ClosedTrade {
  const { entryPrice, bestPrice, worstPrice, lastPrice } = trade;
  return {
    instrumentId,
    contractId: trade.contractId,
    quantity: trade.quantity,
    lotSize: trade.lotSize,
    entryBarTime: trade.entryBarTime,
    entryTime: trade.entryTime,
    entryPrice,
    stopPrice: trade.stopPrice,
    targetPrice: trade.targetPrice,
    bestPrice: calculateGain(side, bestPrice, lastPrice) > 0 ? lastPrice : bestPrice,
    worstPrice: calculateGain(side, worstPrice, lastPrice) < 0 ? lastPrice : worstPrice,
    exitTime: trade.lastPriceTime,
    exitPrice: lastPrice,
    exitReason: exit.reason,
    touchedStopAndTarget: exit.touchedStopAndTarget,
    pnl: calculateTradeValue(trade, calculateGain(side, entryPrice, lastPrice)),
    pnlPct: calculatePnlPct(side, entryPrice, lastPrice),
  };
}
