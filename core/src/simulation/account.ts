import { z } from 'zod';

import { getDayNumber } from '../market';
import type { Sizing, StrategyRules } from '../strategies';

import type { InstrumentState, SimulationState } from './simulation-state';
import { calculateTradeValue, type ClosedTrade } from './trade';

/** In the order in which they are checked. */
export const SKIP_REASONS = [
  'contractExpiring',
  'insufficientSize',
  'maxOpenTrades',
  /** Open trades' entry values would exceed the capital. */
  'capitalInUse',
  /** Realised losses have reached the capital. */
  'capitalLost',
  'maxEntriesPerDay',
  'dailyLossLimit',
] as const;
export const skipReasonSchema = z.enum(SKIP_REASONS);
export type SkipReason = z.infer<typeof skipReasonSchema>;

// Lets an exact fit pass despite rounding, as when each of 3 instruments gets 100/3 percent.
const TOLERANCE_FACTOR = 1 + 1e-12;

/** Returns shares, or lots of a future. `unitValue` is the price times `lotSize`. */
export function calculateQuantity(sizing: Sizing, capital: number, unitValue: number): number {
  if (!(unitValue > 0)) return 0;
  if (sizing.type === 'fixedQty') return sizing.value;
  return Math.floor(((capital * sizing.value) / 100 / unitValue) * TOLERANCE_FACTOR);
}

/** Returns the least capital, in whole rupees, with which `sizing` can enter at `unitValue`. */
export function calculateRequiredCapital(sizing: Sizing, unitValue: number): number {
  const capital =
    sizing.type === 'fixedQty' ? unitValue * sizing.value : (unitValue * 100) / sizing.value;
  return Math.ceil(capital / TOLERANCE_FACTOR);
}

/** The capital that all instruments share, and its limits. Updates `state` in place. */
export class Account {
  /** The sum of open trades' entry values. */
  capitalInUse = 0;
  private openTradeCount = 0;
  private lastExitTime = 0;
  /** `state.lossLimitDay` as it was before the exits at `lastExitTime`. */
  private previousLossLimitDay = 0;

  constructor(
    private readonly rules: StrategyRules,
    private readonly capital: number,
    private readonly state: SimulationState,
  ) {
    for (const { openTrade } of Object.values(state.instruments)) {
      if (!openTrade) continue;
      this.openTradeCount++;
      this.capitalInUse += calculateTradeValue(openTrade, openTrade.entryPrice);
    }
  }

  findSkipReason(instrument: InstrumentState, entryValue: number, time: number): SkipReason | null {
    const { rules, capital, state } = this;
    if (entryValue === 0) return 'insufficientSize';
    if (this.openTradeCount >= rules.maxOpenTrades) return 'maxOpenTrades';
    if (this.capitalInUse + entryValue > capital * TOLERANCE_FACTOR) return 'capitalInUse';
    if (-state.realisedPnl * TOLERANCE_FACTOR >= capital) return 'capitalLost';
    const day = getDayNumber(time);
    const entryCount = instrument.entryDay === day ? instrument.entryCount : 0;
    if (entryCount >= (rules.maxEntriesPerDay ?? Infinity)) return 'maxEntriesPerDay';
    return state.lossLimitDay === day ? 'dailyLossLimit' : null;
  }

  recordEntry(instrument: InstrumentState, entryValue: number, time: number): void {
    this.openTradeCount++;
    this.capitalInUse += entryValue;
    const day = getDayNumber(time);
    instrument.entryCount = instrument.entryDay === day ? instrument.entryCount + 1 : 1;
    instrument.entryDay = day;
  }

  recordExit(trade: ClosedTrade, time: number): void {
    const { rules, state } = this;
    this.openTradeCount--;
    this.capitalInUse -= calculateTradeValue(trade, trade.entryPrice);
    state.realisedPnl += trade.pnl;

    const day = getDayNumber(time);
    // An instrument whose candles came late can exit on a day that the others have left behind.
    if (day < state.exitDay) return;
    state.exitDayPnl = day === state.exitDay ? state.exitDayPnl + trade.pnl : trade.pnl;
    state.exitDay = day;

    // Simultaneous exits are netted, so that the order of instruments cannot decide the outcome.
    if (time !== this.lastExitTime) this.previousLossLimitDay = state.lossLimitDay;
    this.lastExitTime = time;
    const isLimitReached =
      -state.exitDayPnl * TOLERANCE_FACTOR >= (rules.dailyLossLimit ?? Infinity);
    state.lossLimitDay = isLimitReached ? day : this.previousLossLimitDay;
  }
}
