import { uniq } from 'es-toolkit';

import { findFuturesContract } from '../brokers';
import { getPreviousTradingDay, type MarketDay, type MarketSchedule } from '../calendar';
import {
  DAY_MS,
  type ExchangeDate,
  type Instrument,
  isIntraday,
  parseExchangeDate,
} from '../market';
import type { StrategyRules } from '../strategies';

import { getWindowEndTime, parseWindow } from './trading-window';

/** The monthly expiries of a future's root that have been recorded from the instrument master. */
export interface ExpiryRecord {
  /** The date of the first master recorded. Earlier expiries are unknown. */
  recordedSince: ExchangeDate;
  expiries: readonly ExchangeDate[];
}

/** Trades end at `exitTime`, and entries are skipped from then until `resumeTime`. */
export interface ContractRoll {
  exitTime: number;
  resumeTime: number;
}

/** Returns the trading day before the expiry, or before the delivery period if there is one. */
function getLastHoldingDay(root: string, expiryStart: number, schedule: MarketSchedule): MarketDay {
  const deliveryLeadDays = findFuturesContract(root)?.deliveryLeadDays ?? 0;
  let day = getPreviousTradingDay(schedule, expiryStart);
  for (let count = 0; count < deliveryLeadDays; count++) {
    day = getPreviousTradingDay(schedule, day.openTime);
  }
  return day;
}

/** An intraday strategy exits by its window's end, while an order can still be placed. */
function getRollExitTime(day: MarketDay, rules: StrategyRules): number {
  if (!isIntraday(rules.timeframe)) return day.closingPriceTime;
  const windowEndTime = getWindowEndTime(parseWindow(rules), day.openTime);
  return windowEndTime > day.openTime ? Math.min(windowEndTime, day.closeTime) : day.closeTime;
}

/** Returns the rolls that end after `startTime`, in time order. A stock has none. */
export function listContractRolls(
  contract: Instrument,
  expiryRecord: ExpiryRecord | undefined,
  rules: StrategyRules,
  schedule: MarketSchedule,
  startTime: number,
): ContractRoll[] {
  if (contract.expiry === undefined) return [];
  return uniq([contract.expiry, ...(expiryRecord?.expiries ?? [])])
    .sort()
    .map(parseExchangeDate)
    .filter((expiryStart) => expiryStart + DAY_MS > startTime)
    .map((expiryStart) => ({
      exitTime: getRollExitTime(getLastHoldingDay(contract.symbol, expiryStart, schedule), rules),
      resumeTime: expiryStart + DAY_MS,
    }));
}
