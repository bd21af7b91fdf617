import {
  DAY_MS,
  type ExchangeDate,
  getDayStart,
  type InstrumentId,
} from '@candlewright/core/market';
import { uniq, uniqBy } from 'es-toolkit';

import { adjustForSplit, type Bar, groupBars } from './bar';
import type { Listing } from './listing';
import type { PriceSource } from './price-source';

/** Wraps a source with the splits and scripted minutes that tests have set. */
export class EditedSource implements PriceSource {
  private readonly splitRatios = new Map<InstrumentId, number>();
  private readonly scriptedBars = new Map<InstrumentId, Bar[]>();

  constructor(private readonly source: PriceSource) {}

  applySplit({ id, tickSize }: Listing, ratio: number): void {
    this.splitRatios.set(id, (this.splitRatios.get(id) ?? 1) * ratio);
    const scriptedBars = this.scriptedBars.get(id) ?? [];
    this.scriptedBars.set(
      id,
      scriptedBars.map((bar) => adjustForSplit(bar, ratio, tickSize)),
    );
  }

  replaceMinuteBars({ id }: Listing, bars: Bar[]): void {
    this.scriptedBars.set(id, mergeBars(this.scriptedBars.get(id) ?? [], bars));
  }

  clearEdits({ id }: Listing): void {
    this.splitRatios.delete(id);
    this.scriptedBars.delete(id);
  }

  listInstruments(date: ExchangeDate): Listing[] {
    return this.source.listInstruments(date);
  }

  getMinuteBars(listing: Listing, startTime: number, endTime: number): Bar[] {
    return mergeBars(
      this.adjustBars(listing, this.source.getMinuteBars(listing, startTime, endTime)),
      this.getScriptedBars(listing, startTime, endTime),
    );
  }

  getDayBars(listing: Listing, startTime: number, endTime: number): Bar[] {
    const scriptedDayStarts = uniq(
      this.getScriptedBars(listing, startTime, endTime).map(({ time }) => getDayStart(time)),
    );
    return mergeBars(
      this.adjustBars(listing, this.source.getDayBars(listing, startTime, endTime)),
      scriptedDayStarts.flatMap((dayStart) =>
        groupBars(this.getMinuteBars(listing, dayStart, dayStart + DAY_MS), getDayStart),
      ),
    );
  }

  findDayBarBefore(listing: Listing, endTime: number): Bar | undefined {
    const uneditedBar = this.source.findDayBarBefore(listing, endTime);
    return uneditedBar && this.getDayBars(listing, uneditedBar.time, endTime).at(-1);
  }

  private getScriptedBars({ id }: Listing, startTime: number, endTime: number): Bar[] {
    const bars = this.scriptedBars.get(id) ?? [];
    return bars.filter(({ time }) => startTime <= time && time < endTime);
  }

  private adjustBars({ id, tickSize }: Listing, bars: Bar[]): Bar[] {
    const ratio = this.splitRatios.get(id);
    return ratio ? bars.map((bar) => adjustForSplit(bar, ratio, tickSize)) : bars;
  }
}

function mergeBars(bars: Bar[], replacements: Bar[]): Bar[] {
  if (replacements.length === 0) return bars;
  return uniqBy([...replacements, ...bars], (bar) => bar.time).sort(
    (left, right) => left.time - right.time,
  );
}
