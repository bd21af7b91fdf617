import { getLatestCloseTime, SETTLE_DELAY_MS } from '@candlewright/core/bars';
import { type Deployment, isRunning } from '@candlewright/core/deployments';
import {
  compareTimeframes,
  type ExchangeDate,
  type InstrumentId,
  type Timeframe,
  toExchangeDate,
} from '@candlewright/core/market';

import { getContractSelection, listNamedInstrumentIds } from '../../backtests';
import type { CandleRequest } from '../../market-data';
import type { MarketDirectory } from '../market-directory';

export interface CandleNeed {
  request: CandleRequest;
  /** Equal for all needs that one broker request can serve. */
  seriesKey: string;
  /** Cached candles fetched before this time can lack a bar that the check reads. */
  minFetchedAt: number;
}

/** An instrument with bars or minutes that the deployment has not processed. */
export interface DueInstrument {
  instrumentId: InstrumentId;
  hasOpenTrade: boolean;
  /** The close of the latest such bar or minute. */
  dueUntil: number;
  needs: CandleNeed[];
}

/** Returns the time up to which the instrument's candles can give no further signal. */
export function getProcessedUntil(
  { simulation, runningSince }: Pick<Deployment, 'simulation' | 'runningSince'>,
  instrumentId: InstrumentId,
): number {
  const state = simulation.instruments[instrumentId];
  return state?.openTrade ? state.cursor : Math.max(state?.cursor ?? 0, runningSince);
}

/** Lists what a check as of `asOf` has to load. It is empty when nothing has closed. */
export function listDueInstruments(
  deployment: Deployment,
  directory: MarketDirectory,
  asOf: number,
): DueInstrument[] {
  if (!isRunning(deployment.state)) return [];
  const { rules, history, simulation } = deployment;
  const to = toExchangeDate(asOf);
  const selection = getContractSelection(rules);

  function createNeed(
    instrumentId: InstrumentId,
    timeframe: Timeframe,
    from: ExchangeDate,
    stepTimeframe: Timeframe,
  ): CandleNeed {
    const contract = directory.findContract(instrumentId);
    const isContinuous = selection.isContinuous && contract?.expiry !== undefined;
    const readTimeframe =
      compareTimeframes(timeframe, stepTimeframe) > 0 ? timeframe : stepTimeframe;
    return {
      request: { instrumentId, timeframe, from, to, ...selection },
      seriesKey: `${contract?.id ?? instrumentId}/${timeframe}/${isContinuous}`,
      minFetchedAt:
        getLatestCloseTime(directory.getSchedule(instrumentId), readTimeframe, asOf) +
        SETTLE_DELAY_MS,
    };
  }

  function listHistoryNeeds(instrumentId: InstrumentId, stepTimeframe: Timeframe): CandleNeed[] {
    return history
      .filter(({ instrumentIds }) => instrumentIds.includes(instrumentId))
      .map(({ timeframe, from }) => createNeed(instrumentId, timeframe, from, stepTimeframe));
  }

  const namedNeeds = listNamedInstrumentIds(rules).flatMap((id) =>
    listHistoryNeeds(id, rules.timeframe),
  );

  return rules.instruments.flatMap((instrumentId) => {
    const schedule = directory.getSchedule(instrumentId);
    const openTrade = simulation.instruments[instrumentId]?.openTrade;
    const processedUntil = getProcessedUntil(deployment, instrumentId);
    const barCloseTime = getLatestCloseTime(schedule, rules.timeframe, asOf);
    const minuteCloseTime = getLatestCloseTime(schedule, '1m', asOf);
    const dueUntil = openTrade ? Math.max(barCloseTime, minuteCloseTime) : barCloseTime;
    const isPastDeadline = (openTrade?.deadline?.time ?? Infinity) <= asOf;
    if (dueUntil <= processedUntil && !isPastDeadline) return [];

    const needs = [...listHistoryNeeds(instrumentId, '1m'), ...namedNeeds];
    if (rules.timeframe === '1D') {
      // A missed day bar can open a trade that later minutes have to follow.
      const hasMissedBar = getLatestCloseTime(schedule, '1D', minuteCloseTime) > processedUntil;
      const from = toExchangeDate(openTrade?.lastPriceTime ?? processedUntil);
      if (openTrade || hasMissedBar) needs.push(createNeed(instrumentId, '1m', from, '1m'));
    }
    return [{ instrumentId, hasOpenTrade: Boolean(openTrade), dueUntil, needs }];
  });
}
