import type { MarketSchedule } from '@candlewright/core/calendar';
import { getHistoryStart, listDataRequirements } from '@candlewright/core/evaluation';
import {
  DAY_MS,
  type InstrumentId,
  isIntraday,
  type Timeframe,
  toExchangeDate,
} from '@candlewright/core/market';
import { getMinuteHistoryStart } from '@candlewright/core/simulation';
import type { StrategyRules } from '@candlewright/core/strategies';
import { compact, sortBy, uniqBy } from 'es-toolkit';

import type { CandleRequest } from '../market-data';

/** Up to this much warm-up costs fewer broker requests as extra minutes than as a second series. */
const MAX_RESAMPLED_WARM_UP_MS = 30 * DAY_MS;

export interface SimulationSpan {
  rules: StrategyRules;
  /** Earlier bars only warm up the indicators. */
  startTime: number;
  /** Must not be in the future. */
  endTime: number;
}

interface HistorySpan {
  instrumentId: InstrumentId;
  timeframe: Timeframe;
  historyStart: number;
}

/**
 * Intraday bars exist only for listed contracts. An intraday strategy therefore reads that same
 * contract's day bars, or `high on 1D` would be the price of another contract.
 */
export function getContractSelection({
  dynamicContracts,
  timeframe,
}: StrategyRules): Required<Pick<CandleRequest, 'isDynamic' | 'isContinuous'>> {
  return { isDynamic: dynamicContracts, isContinuous: dynamicContracts && !isIntraday(timeframe) };
}

/** Returns one request for each instrument and time frame that a simulation reads. */
export function planCandleRequests(
  { rules, startTime, endTime }: SimulationSpan,
  getSchedule: (instrumentId: InstrumentId) => MarketSchedule,
): CandleRequest[] {
  const minuteStart = getMinuteHistoryStart(rules, startTime, endTime);
  const minuteSpans: HistorySpan[] =
    minuteStart === null
      ? []
      : rules.instruments.map((instrumentId) => ({
          instrumentId,
          timeframe: '1m',
          historyStart: minuteStart,
        }));

  const groups = compact([rules.entry, rules.exit]);
  const conditionSpans = listDataRequirements(groups, rules.timeframe, rules.instruments).map(
    (requirement): HistorySpan => {
      const { instrumentId, timeframe } = requirement;
      const historyStart = getHistoryStart(requirement, getSchedule(instrumentId), startTime);
      const isResampled =
        isIntraday(timeframe) &&
        rules.instruments.includes(instrumentId) &&
        startTime - historyStart <= MAX_RESAMPLED_WARM_UP_MS;
      return { instrumentId, timeframe: isResampled ? '1m' : timeframe, historyStart };
    },
  );

  const longestSpans = uniqBy(
    sortBy([...minuteSpans, ...conditionSpans], ['historyStart']),
    ({ instrumentId, timeframe }) => `${instrumentId}/${timeframe}`,
  );
  return longestSpans.map(({ instrumentId, timeframe, historyStart }) => ({
    instrumentId,
    timeframe,
    from: toExchangeDate(historyStart),
    to: toExchangeDate(endTime - 1),
    ...getContractSelection(rules),
  }));
}
