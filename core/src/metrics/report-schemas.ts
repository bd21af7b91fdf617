import { z } from 'zod';

import { chargesSchema } from '../charges';
import { exchangeDateSchema, instrumentIdSchema } from '../market';
import { closedTradeSchema, exitReasonSchema, skipReasonSchema } from '../simulation';

// A figure with nothing to measure is null. Losses are negative, and drawdowns positive.
const figureSchema = z.number().nullable();

export const TRADE_MARKS = ['stopAndTarget', 'possibleSplit', 'possibleRoll', 'openAtEnd'] as const;
const tradeMarkSchema = z.enum(TRADE_MARKS);
export type TradeMark = z.infer<typeof tradeMarkSchema>;

export const tradeSchema = closedTradeSchema
  .omit({ contractId: true, bestPrice: true, worstPrice: true, touchedStopAndTarget: true })
  .extend({
    /** Charges and slippage, in rupees. */
    costs: z.number(),
    netPnl: z.number(),
    holdBars: z.int(),
    bestExcursionPct: z.number(),
    worstExcursionPct: z.number(),
    marks: z.array(tradeMarkSchema),
  });
export type Trade = z.infer<typeof tradeSchema>;

/** Before costs. */
export const metricsSchema = z.object({
  trades: z.int(),
  wins: z.int(),
  losses: z.int(),
  /** From 0 to 100. */
  winRate: figureSchema,
  /** In a summary, rupee P&L over capital. In a row, the sum of its trades' P&L %. */
  totalPnlPct: z.number(),
  maxGainPct: figureSchema,
  maxLossPct: figureSchema,
  avgGainPct: figureSchema,
  avgLossPct: figureSchema,
  maxDrawdownPct: z.number(),
  avgHoldBars: figureSchema,
});
export type Metrics = z.infer<typeof metricsSchema>;

const drawdownSchema = z.object({
  depthPct: z.number(),
  peakTime: z.number(),
  troughTime: z.number(),
  /** Null if equity never regained the peak. */
  recoveryTime: figureSchema,
});
export type Drawdown = z.infer<typeof drawdownSchema>;

/** A stretch below a peak. If `isRecovered` is false, `endTime` is the end of the backtest. */
const recoverySchema = z.object({
  startTime: z.number(),
  endTime: z.number(),
  isRecovered: z.boolean(),
});
export type Recovery = z.infer<typeof recoverySchema>;

const monthlyReturnSchema = z.object({
  /** `yyyy-MM`. */
  month: z.string(),
  pnl: z.number(),
  /** Over capital, so that the months add up to the net return. */
  returnPct: z.number(),
});
export type MonthlyReturn = z.infer<typeof monthlyReturnSchema>;

/** After charges and slippage. */
export const netMetricsSchema = z.object({
  pnl: z.number(),
  returnPct: z.number(),
  /** Compound annual rate. Null for a range under a year. */
  yearlyReturnPct: figureSchema,
  /** With entry and exit conditions filled at the next open. Null unless the time frame is 1D. */
  nextOpenReturnPct: figureSchema,
  buyAndHoldReturnPct: figureSchema,
  /** Null if equity never fell. */
  maxDrawdown: drawdownSchema.nullable(),
  longestRecovery: recoverySchema.nullable(),
  profitFactor: figureSchema,
  /** Rupees per trade. */
  expectancy: figureSchema,
  payoffRatio: figureSchema,
  sharpeRatio: figureSchema,
  sortinoRatio: figureSchema,
  calmarRatio: figureSchema,
  longestWinStreak: z.int(),
  longestLossStreak: z.int(),
  /** The share of bars during which any trade was open. */
  timeInMarketPct: figureSchema,
  peakCapitalUsed: z.number(),
  charges: chargesSchema,
  slippage: z.number(),
  months: z.array(monthlyReturnSchema),
  /** Only the reasons that occurred. */
  exits: z.array(z.object({ reason: exitReasonSchema, trades: z.int(), pnl: z.number() })),
});
export type NetMetrics = z.infer<typeof netMetricsSchema>;

/** Equal-length columns, downsampled so that peaks, troughs and the deepest drawdown remain. */
export const curveSchema = z.object({
  /** Bar closes, or the start of the day on 1D. The first point is the starting equity. */
  times: z.array(z.number()),
  equity: z.array(z.number()),
  drawdownPct: z.array(z.number()),
});
export type Curve = z.infer<typeof curveSchema>;

/** The dates of the first and last candles within the requested range. */
const coverageSchema = z.object({
  from: exchangeDateSchema,
  to: exchangeDateSchema,
  barCount: z.int(),
});
export type Coverage = z.infer<typeof coverageSchema>;

const skipCountsSchema = z.partialRecord(skipReasonSchema, z.int());

export const backtestRowSchema = z.object({
  instrumentId: instrumentIdSchema,
  /** Null if the instrument has no bars in the range. */
  coverage: coverageSchema.nullable(),
  metrics: metricsSchema,
  pnl: z.number(),
  netPnl: z.number(),
  skippedEntries: skipCountsSchema,
  /** The least capital that sizes an entry at the cheapest signal, or else at the last close. */
  requiredCapital: figureSchema,
});
export type BacktestRow = z.infer<typeof backtestRowSchema>;

const noTradeCauseSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('noData') }),
  z.object({
    type: z.literal('conditionsNeverTrue'),
    /** Indices into `listConditions(rules.entry)`. */
    conditionIndices: z.array(z.int()),
  }),
  /** Each condition was true on some bar, but the group on none. */
  z.object({ type: z.literal('neverTrueTogether') }),
  z.object({ type: z.literal('outsideWindow') }),
  z.object({ type: z.literal('onlyOnLastBar') }),
  /** Names the instrument that needs the least. */
  z.object({
    type: z.literal('insufficientCapital'),
    instrumentId: instrumentIdSchema,
    requiredCapital: z.number(),
  }),
  z.object({ type: z.literal('contractExpiring') }),
]);
export type NoTradeCause = z.infer<typeof noTradeCauseSchema>;

export const backtestSummarySchema = z.object({
  metrics: metricsSchema,
  /** Rupees, before costs. */
  pnl: z.number(),
  net: netMetricsSchema,
  coverage: coverageSchema.nullable(),
  /** True if any instrument has no bars in the range. */
  isIncomplete: z.boolean(),
  skippedEntries: skipCountsSchema,
  markedTrades: z.partialRecord(tradeMarkSchema, z.int()),
  /** Null if there are trades. */
  noTradeCause: noTradeCauseSchema.nullable(),
});
export type BacktestSummary = z.infer<typeof backtestSummarySchema>;
