import { getDayNumber, type Timeframe, TIMEFRAMES } from '@candlewright/core/market';
import { maxBy } from 'es-toolkit';

import type { CandleSpan } from './chunks';
import { countDays, type DayRange, getProvisionalDays, mergeRanges } from './day-ranges';
import { type AnchorBar, isVerifiedToday, type SeriesState } from './series-state';

type MaxDaysPerRequest = Readonly<Record<Timeframe, number>>;

/**
 * Returns the fewest broker requests that cover `missingSpans`. The first includes an anchor bar
 * if the cache has not been verified today, or if it can at no extra request.
 */
export function planFetches(
  missingSpans: readonly CandleSpan[],
  state: SeriesState,
  maxDays: MaxDaysPerRequest,
  now: number,
): CandleSpan[] {
  const requests = TIMEFRAMES.flatMap((timeframe) => {
    const gaps = missingSpans.filter((span) => span.timeframe === timeframe);
    const ranges = coverRanges(mergeRanges(gaps.map((span) => span.days)), maxDays[timeframe]);
    return ranges.map((days) => ({ timeframe, days }));
  });
  const needsVerification = !isVerifiedToday(state, now);

  for (const request of requests) {
    // A broker can serve today from a separate endpoint, where an earlier day costs a request.
    const isProvisionalOnly = request.days.startDay >= getProvisionalDays(now).startDay;
    const anchor = state.anchors.find(({ timeframe }) => timeframe === request.timeframe);
    if (!anchor || (isProvisionalOnly && !needsVerification)) continue;
    const days = extendRange(request.days, getAnchorDays(anchor));
    if (countDays(days) <= maxDays[request.timeframe]) {
      return [{ ...request, days }, ...requests.filter((other) => other !== request)];
    }
  }

  const latestAnchor = maxBy(state.anchors, (anchor) => anchor.time);
  if (!latestAnchor || !needsVerification) return requests;
  return [{ timeframe: latestAnchor.timeframe, days: getAnchorDays(latestAnchor) }, ...requests];
}

/** Covers `sortedGaps` with ranges of at most `maxDays`, bridging cached days to save a request. */
function coverRanges(sortedGaps: readonly DayRange[], maxDays: number): DayRange[] {
  const ranges: DayRange[] = [];
  for (const gap of sortedGaps) {
    let day = gap.startDay;
    while (day < gap.endDay) {
      let current = ranges.at(-1);
      if (!current || day >= current.startDay + maxDays) {
        current = { startDay: day, endDay: day };
        ranges.push(current);
      }
      current.endDay = Math.min(gap.endDay, current.startDay + maxDays);
      day = current.endDay;
    }
  }
  return ranges;
}

function getAnchorDays(anchor: AnchorBar): DayRange {
  const day = getDayNumber(anchor.time);
  return { startDay: day, endDay: day + 1 };
}

function extendRange(days: DayRange, includedDays: DayRange): DayRange {
  return {
    startDay: Math.min(days.startDay, includedDays.startDay),
    endDay: Math.max(days.endDay, includedDays.endDay),
  };
}
