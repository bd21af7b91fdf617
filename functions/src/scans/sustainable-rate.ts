import { CallError } from '@candlewright/core/calls';
import { listDataRequirements } from '@candlewright/core/evaluation';
import { type InstrumentId, isIntraday, MINUTES_PER_BAR } from '@candlewright/core/market';
import type { LiveInterval, ScannerRules } from '@candlewright/core/scanners';

import type { Feed } from '../market-data';

/** Each new intraday bar costs one request per series. Day bars need only a batch of quotes. */
export function requireSustainableRate(
  { capacity }: Feed,
  { conditions, timeframe }: ScannerRules,
  instrumentIds: readonly InstrumentId[],
  intervalMin: LiveInterval,
): void {
  if (!isIntraday(timeframe)) return;
  const requirements = listDataRequirements([conditions], timeframe, instrumentIds);
  const requestCount = requirements.filter((requirement) =>
    isIntraday(requirement.timeframe),
  ).length;
  if (
    requestCount <=
    capacity.requestsPerMinute * Math.max(intervalMin, MINUTES_PER_BAR[timeframe])
  )
    return;
  throw new CallError(
    'conflict',
    `The price feed could not check ${instrumentIds.length} stocks every ${intervalMin} minutes. Choose a longer interval or fewer stocks.`,
  );
}
