import { minBy } from 'es-toolkit';

import { DAY_MS, type Instrument, MINUTE_MS, parseExchangeDate, parseTimeOfDay } from '../market';

type Contract = Pick<Instrument, 'exchange' | 'symbol' | 'expiry'>;

const CURRENCY_EXPIRY_OFFSET_MS = parseTimeOfDay('12:30') * MINUTE_MS;

function getExpiryTime({ exchange, expiry }: Contract): number {
  if (!expiry) return Infinity;
  return parseExchangeDate(expiry) + (exchange === 'CDS' ? CURRENCY_EXPIRY_OFFSET_MS : DAY_MS);
}

/** Returns the contract on `root` that is the next to expire after `now`. A stock is its own. */
export function findNearestContract<Listed extends Contract>(
  instruments: readonly Listed[],
  root: Pick<Instrument, 'exchange' | 'symbol'>,
  now: number,
): Listed | undefined {
  const unexpiredContracts = instruments.filter(
    (instrument) =>
      instrument.symbol === root.symbol &&
      instrument.exchange === root.exchange &&
      getExpiryTime(instrument) > now,
  );
  return minBy(unexpiredContracts, getExpiryTime);
}
