import { findLowerBound } from '../market';

import { calculateStopPrice, calculateTargetPrice, followSteps } from './exit-levels';
import type { PreparedInstrument } from './prepare-instrument';
import type { RunSettings } from './run-settings';
import type { InstrumentState } from './simulation-state';
import { countClosedBy, getCloseTime } from './timed-candles';
import {
  type ClosedTrade,
  closeTrade,
  type Deadline,
  type Exit,
  type ExitReason,
  type OpenTrade,
} from './trade';
import { getWindowEndTime, type WindowOffsets } from './trading-window';

/** An entry signal, before the account has accepted or skipped it. */
export interface EntryCandidate {
  type: 'entry';
  time: number;
  price: number;
  barIndex: number;
  deadline: Deadline | null;
}

export interface PendingExit {
  type: 'exit';
  time: number;
  trade: ClosedTrade;
}

/**
 * Yields one instrument's entry candidates and exits in time order, updating `state` in place.
 * An exit does not depend on the account, so a trade is followed to its end as soon as it opens.
 */
export class InstrumentRun {
  private entrySignalIndex = 0;
  private exitSignalIndex = 0;

  /** `exitWindow` is null if trades are held overnight. */
  constructor(
    readonly instrument: PreparedInstrument,
    readonly state: InstrumentState,
    private readonly settings: RunSettings,
    private readonly exitWindow: WindowOffsets | null,
  ) {}

  /** Returns null when nothing more happens by `endTime`. */
  findNextEvent(): EntryCandidate | PendingExit | null {
    const { instrument, state, settings } = this;
    if (!state.openTrade) return this.findEntry();
    const exit = this.findExit(state.openTrade);
    if (!exit) return null;
    const trade = closeTrade(instrument.instrumentId, settings.rules.side, state.openTrade, exit);
    state.openTrade = null;
    // The bar in which the trade ended starts before the cursor, so it gives no entry.
    state.cursor = exit.time;
    return { type: 'exit', time: exit.time, trade };
  }

  openTrade({ time, price, barIndex, deadline }: EntryCandidate, quantity: number): OpenTrade {
    const { rules, entersAtNextOpen } = this.settings;
    const { contract, lotSize, bars } = this.instrument;
    const entryTime = entersAtNextOpen ? time : this.getCloseFillTime(barIndex);
    this.state.cursor = time;
    this.state.openTrade = {
      contractId: contract.id,
      quantity,
      lotSize,
      entryBarTime: bars.time[barIndex],
      entryTime,
      entryPrice: price,
      stopPrice: calculateStopPrice(rules, price),
      targetPrice: calculateTargetPrice(rules, price),
      bestPrice: price,
      worstPrice: price,
      lastPrice: price,
      lastPriceTime: entryTime,
      deadline,
    };
    return this.state.openTrade;
  }

  private findEntry(): EntryCandidate | null {
    const { bars, entryBarIndices } = this.instrument;
    const { startTime, endTime, entersAtNextOpen } = this.settings;
    while (this.entrySignalIndex < entryBarIndices.length) {
      const barIndex = entryBarIndices[this.entrySignalIndex++];
      if (getCloseTime(bars, barIndex) > endTime) break;
      if (bars.time[barIndex] < this.state.cursor || getCloseTime(bars, barIndex) <= startTime)
        continue;
      const candidate = entersAtNextOpen
        ? this.fillAtNextOpen(barIndex)
        : this.fillAtClose(barIndex);
      if (candidate) return candidate;
    }
    const closedBarCount = countClosedBy(bars, endTime);
    if (closedBarCount > 0) {
      this.state.cursor = Math.max(this.state.cursor, getCloseTime(bars, closedBarCount - 1));
    }
    return null;
  }

  private fillAtClose(barIndex: number): EntryCandidate | null {
    const { bars } = this.instrument;
    const { endTime, isFinal } = this.settings;
    const time = getCloseTime(bars, barIndex);
    const deadline = this.findDeadline(time);
    const endsAtWindow = deadline?.reason === 'window' && deadline.time <= endTime;
    const closesAsBacktestEnds = isFinal && !endsAtWindow && !this.hasStepBetween(time, endTime);
    if (closesAsBacktestEnds) return null;
    return { type: 'entry', time, price: bars.close[barIndex], barIndex, deadline };
  }

  /** The signal lapses if its window or its contract's last holding day ends before the fill. */
  private fillAtNextOpen(barIndex: number): EntryCandidate | null {
    const { bars } = this.instrument;
    if (!this.isBarClosed(barIndex + 1)) return null;
    const time = bars.time[barIndex + 1];
    const deadline = this.findDeadline(getCloseTime(bars, barIndex));
    if (deadline && !this.hasStepBetween(time, deadline.time)) return null;
    return { type: 'entry', time, price: bars.open[barIndex + 1], barIndex, deadline };
  }

  /** The result is at or before `signalTime` while the contract is about to expire. */
  private findDeadline(signalTime: number): Deadline | null {
    const roll = this.instrument.rolls.find(({ resumeTime }) => resumeTime > signalTime);
    const windowEndTime = this.exitWindow && getWindowEndTime(this.exitWindow, signalTime);
    if (windowEndTime !== null && windowEndTime <= (roll?.exitTime ?? Infinity)) {
      return { time: windowEndTime, reason: 'window' };
    }
    return roll ? { time: roll.exitTime, reason: 'expiry' } : null;
  }

  private findExit(trade: OpenTrade): Exit | null {
    const { bars, contract } = this.instrument;
    const { endTime, isFinal, exitsAtNextOpen } = this.settings;
    const deadline = trade.deadline && trade.deadline.time <= endTime ? trade.deadline : null;
    const deadlineExit = deadline && createExit(deadline.time, deadline.reason);
    // After a pause across a roll the candles are the next contract's, so they are ignored.
    if (trade.contractId !== contract.id) return deadlineExit;

    const cutoffTime = deadline?.time ?? endTime;
    const signalBarIndex = this.findExitSignal(trade, cutoffTime);
    if (signalBarIndex === null) {
      const finalExit = isFinal ? createExit(endTime, 'end') : null;
      return this.followUntil(trade, cutoffTime) ?? deadlineExit ?? finalExit;
    }

    const signalTime = getCloseTime(bars, signalBarIndex);
    const levelExit = this.followUntil(trade, signalTime);
    if (levelExit || !exitsAtNextOpen) return levelExit ?? createExit(signalTime, 'exit');
    trade.lastPrice = bars.open[signalBarIndex + 1];
    trade.lastPriceTime = bars.time[signalBarIndex + 1];
    return createExit(trade.lastPriceTime, 'exit');
  }

  /** Returns the first bar after the entry's whose exit signal can be filled by `cutoffTime`. */
  private findExitSignal(trade: OpenTrade, cutoffTime: number): number | null {
    const { bars, exitBarIndices } = this.instrument;
    for (; this.exitSignalIndex < exitBarIndices.length; this.exitSignalIndex++) {
      const barIndex = exitBarIndices[this.exitSignalIndex];
      if (bars.time[barIndex] <= trade.entryBarTime) continue;
      const isFillable = this.settings.exitsAtNextOpen
        ? this.isBarClosed(barIndex + 1) && bars.time[barIndex + 1] < cutoffTime
        : getCloseTime(bars, barIndex) <= cutoffTime;
      return isFillable ? barIndex : null;
    }
    return null;
  }

  /** Follows `trade` through the steps that close by `time`, unless its stop or target ends it. */
  private followUntil(trade: OpenTrade, time: number): Exit | null {
    const { state } = this;
    const { bars, steps } = this.instrument;
    const startIndex = findLowerBound(steps.time, state.cursor);
    const endIndex = countClosedBy(steps, time);
    const exit = followSteps(trade, this.settings.rules, steps, startIndex, endIndex);
    if (exit) return exit;

    if (endIndex > startIndex) {
      trade.lastPrice = steps.close[endIndex - 1];
      trade.lastPriceTime = steps.time[endIndex - 1];
      state.cursor = getCloseTime(steps, endIndex - 1);
    }
    // A day bar's close is the exchange's closing price, which comes after the last minute's.
    const barIndex = countClosedBy(bars, time) - 1;
    if (barIndex >= 0 && getCloseTime(bars, barIndex) >= state.cursor) {
      trade.lastPrice = bars.close[barIndex];
      trade.lastPriceTime = this.getCloseFillTime(barIndex);
      state.cursor = getCloseTime(bars, barIndex);
    }
    return null;
  }

  /** Returns the start of the bar's last step, or of the day on 1D. */
  private getCloseFillTime(barIndex: number): number {
    const { bars, steps } = this.instrument;
    if (steps === bars || this.settings.rules.timeframe === '1D') return bars.time[barIndex];
    return steps.time[countClosedBy(steps, getCloseTime(bars, barIndex)) - 1];
  }

  private isBarClosed(barIndex: number): boolean {
    const { bars } = this.instrument;
    return barIndex < bars.time.length && getCloseTime(bars, barIndex) <= this.settings.endTime;
  }

  private hasStepBetween(startTime: number, endTime: number): boolean {
    const { steps } = this.instrument;
    const index = findLowerBound(steps.time, startTime);
    return index < steps.time.length && getCloseTime(steps, index) <= endTime;
  }
}

function createExit(time: number, reason: ExitReason): Exit {
  return { time, reason, touchedStopAndTarget: false };
}
