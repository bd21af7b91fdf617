import {
  type Calendars,
  getMarketSchedule,
  isMarketOpen,
  type MarketSchedule,
} from '@candlewright/core/calendar';
import { type Instrument, type InstrumentId, parseInstrumentId } from '@candlewright/core/market';
import type { StrategyRules } from '@candlewright/core/strategies';
import { memoize, uniq } from 'es-toolkit';

import type { InstrumentMaster } from '../market-data';

/** Resolves ids as a strategy states them to today's contracts and their hours. */
export interface MarketDirectory {
  findContract: (instrumentId: InstrumentId) => Instrument | undefined;
  findNearestContract: (instrumentId: InstrumentId) => Instrument | undefined;
  getSchedule: (instrumentId: InstrumentId) => MarketSchedule;
}

export function createMarketDirectory(
  master: InstrumentMaster,
  calendars: Calendars,
  dynamicContracts: boolean,
): MarketDirectory {
  const findContract = memoize((instrumentId: InstrumentId) =>
    dynamicContracts
      ? master.findNearestContract(instrumentId)
      : master.findInstrument(instrumentId),
  );
  const getSchedule = memoize((instrumentId: InstrumentId) =>
    getMarketSchedule(calendars, findContract(instrumentId) ?? parseInstrumentId(instrumentId)),
  );
  return { findContract, findNearestContract: master.findNearestContract, getSchedule };
}

export function listSchedules(rules: StrategyRules, directory: MarketDirectory): MarketSchedule[] {
  return uniq(rules.instruments.map((instrumentId) => directory.getSchedule(instrumentId)));
}

export function isAnyMarketOpen(
  rules: StrategyRules,
  directory: MarketDirectory,
  time: number,
): boolean {
  return listSchedules(rules, directory).some((schedule) => isMarketOpen(schedule, time));
}
