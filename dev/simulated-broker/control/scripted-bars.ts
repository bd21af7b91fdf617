import { getNextOpenTime, isMarketOpen } from '@candlewright/core/calendar';
import { MINUTE_MS } from '@candlewright/core/market';
import { range } from 'es-toolkit';

import { type Bar, getSchedule, type Listing, roundToTick } from '../market';

import type { CommandInputs } from './commands';

const DEFAULT_VOLUME = 1000;

type ScriptedBar = CommandInputs['scriptPrices']['bars'][number];

/** Assigns `scriptedBars` to consecutive trading minutes, from the minute of `startTime`. */
export function createScriptedBars(
  listing: Listing,
  startTime: number,
  scriptedBars: ScriptedBar[],
): Bar[] {
  const schedule = getSchedule(listing);
  let nextTime = startTime - (startTime % MINUTE_MS);
  return scriptedBars.map((scriptedBar) => {
    const time = isMarketOpen(schedule, nextTime) ? nextTime : getNextOpenTime(schedule, nextTime);
    nextTime = time + MINUTE_MS;
    return createBar(listing, time, scriptedBar);
  });
}

/** Returns flat bars from the minute of `now` to the day's close. */
export function createFlatBarsUntilClose(listing: Listing, now: number, price: number): Bar[] {
  const { date, sessions } = getSchedule(listing).getDay(now);
  const times = sessions
    .flatMap(({ openTime, closeTime }) => range(openTime, closeTime, MINUTE_MS))
    .filter((time) => time + MINUTE_MS > now);
  if (times.length === 0) throw new Error(`${listing.id} has no trading minute left on ${date}`);
  return times.map((time) => createBar(listing, time, price));
}

function createBar({ tickSize }: Listing, time: number, scriptedBar: ScriptedBar): Bar {
  const {
    open,
    high,
    low,
    close,
    volume = DEFAULT_VOLUME,
  } = typeof scriptedBar === 'number'
    ? { open: scriptedBar, high: scriptedBar, low: scriptedBar, close: scriptedBar }
    : scriptedBar;
  return {
    time,
    open: roundToTick(open, tickSize),
    high: roundToTick(high, tickSize),
    low: roundToTick(low, tickSize),
    close: roundToTick(close, tickSize),
    volume,
  };
}
