import { getLinkState } from '@candlewright/core/broker-links';
import { getTradingRestriction } from '@candlewright/core/brokers';
import { getNextTradingDay, type MarketSchedule } from '@candlewright/core/calendar';
import { CallError } from '@candlewright/core/calls';
import { formatInstrumentId, formatRupees } from '@candlewright/core/format';
import {
  BROKER_NAMES,
  type BrokerId,
  getMinuteOfDay,
  type Instrument,
  type InstrumentId,
  type TimeOfDay,
  toTimeOfDay,
} from '@candlewright/core/market';
import { calculateRequiredCapital } from '@candlewright/core/simulation';
import {
  exitsAtWindowEnd,
  holdsStockShortOvernight,
  type StrategyRules,
} from '@candlewright/core/strategies';
import { maxBy, median } from 'es-toolkit';

import { createRelinkError, readBrokerLink } from '../broker-links';
import type { Feed } from '../market-data';
import type { ServerContext } from '../platform';

import type { MarketDirectory } from './market-directory';

const QUOTE_MAX_AGE_MS = 30_000;

export function requireContract(
  directory: MarketDirectory,
  instrumentId: InstrumentId,
): Instrument {
  const contract = directory.findContract(instrumentId);
  if (contract) return contract;
  throw new CallError(
    'invalid',
    `${formatInstrumentId(instrumentId)} has expired or is not listed. Edit the strategy to replace it.`,
  );
}

/** `brokerId` is null for paper trading. */
export function requireTradable(brokerId: BrokerId | null, contracts: readonly Instrument[]): void {
  for (const contract of contracts) {
    const restriction = getTradingRestriction(brokerId, contract);
    if (restriction !== null) throw new CallError('invalid', restriction);
  }
}

/** Takes the median of three trading days, so that one special session does not decide. */
function getUsualSquareOff(schedule: MarketSchedule, brokerId: BrokerId, now: number): TimeOfDay {
  const firstDay = getNextTradingDay(schedule, now);
  const secondDay = getNextTradingDay(schedule, firstDay.openTime);
  const days = [firstDay, secondDay, getNextTradingDay(schedule, secondDay.openTime)];
  return toTimeOfDay(median(days.map((day) => getMinuteOfDay(day.squareOffTimes[brokerId]))));
}

/** Throws unless the user's broker would accept every order that `rules` can ask for. */
export async function requireLiveTrading(
  { db, clock }: ServerContext,
  userId: string,
  rules: StrategyRules,
  directory: MarketDirectory,
): Promise<void> {
  if (holdsStockShortOvernight(rules)) {
    throw new CallError(
      'invalid',
      'Stocks can’t be held short overnight, so this strategy can only be paper traded.',
    );
  }
  const link = await readBrokerLink(db, userId);
  if (!link) throw new CallError('linkBroker', 'Link your broker to deploy live.');
  if (getLinkState(link, clock.now()) !== 'linked') throw createRelinkError(link.broker);

  const brokerName = BROKER_NAMES[link.broker];
  for (const instrumentId of rules.instruments) {
    const contract = requireContract(directory, instrumentId);
    requireTradable(link.broker, [contract]);
    if (!link.exchanges.includes(contract.exchange)) {
      throw new CallError(
        'invalid',
        `Your ${brokerName} account can’t trade on ${contract.exchange}, where ${contract.symbol} is listed.`,
      );
    }
    const squareOff = getUsualSquareOff(
      directory.getSchedule(instrumentId),
      link.broker,
      clock.now(),
    );
    if (exitsAtWindowEnd(rules) && rules.windowEnd > squareOff) {
      throw new CallError(
        'invalid',
        `${brokerName} squares off ${contract.symbol} at ${squareOff}, before your window ends at ${rules.windowEnd}. End the window earlier to go live.`,
      );
    }
  }
}

/** Throws unless `capital` pays for an entry in each of `contracts` at its current price. */
export async function requireLotFits(
  feed: Feed,
  { sizing }: StrategyRules,
  contracts: readonly Instrument[],
  capital: number,
): Promise<void> {
  const { quotes } = await feed.loadQuotes(
    contracts.map(({ id }) => id),
    { maxAgeMs: QUOTE_MAX_AGE_MS },
  );
  const requirements = contracts.flatMap(({ id, lotSize }) => {
    const price = quotes.get(id)?.lastPrice;
    return price && lotSize
      ? [{ id, capital: calculateRequiredCapital(sizing, price * lotSize) }]
      : [];
  });
  const largest = maxBy(requirements, (requirement) => requirement.capital);
  if (!largest || largest.capital <= capital) return;
  throw new CallError(
    'invalid',
    `With this position size, a trade in ${formatInstrumentId(largest.id)} needs capital of at least ${formatRupees(largest.capital, { decimals: 0 })}.`,
  );
}
