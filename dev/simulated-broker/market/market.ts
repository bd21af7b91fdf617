import {
  type Clock,
  DAY_MS,
  getDayStart,
  type InstrumentId,
  MINUTE_MS,
  toExchangeDate,
} from '@candlewright/core/market';

import { type Bar, getFormingBar, groupBars } from './bar';
import { EditedSource } from './edited-source';
import { getSchedule, type Listing, roundToTick } from './listing';
import type { PriceSource } from './price-source';

const CIRCUIT_BAND = 0.2;

export interface Quote {
  lastPrice: number;
  lastTradeTime: number;
  /** The latest session's bar so far. */
  dayBar: Bar;
  previousDayBar: Bar | undefined;
  previousClose: number;
  lowerCircuit: number;
  upperCircuit: number;
}

export interface BarQuery {
  listing: Listing;
  /** Minutes per bar, or `day`. */
  interval: number | 'day';
  startTime: number;
  /** Exclusive. */
  endTime: number;
  /** Adds the days before a future was listed. */
  isContinuous?: boolean;
}

type GetListingKey = (listing: Listing) => string;

/** What is computed once for the clock's date. */
interface DailyCache {
  dayStart: number;
  listings: Listing[];
  listingIndexes: Map<GetListingKey, Map<string, Listing>>;
  minuteBars: Map<InstrumentId, Bar[]>;
  previousDayBars: Map<InstrumentId, Bar | undefined>;
}

/** The prices that both brokers see, up to the clock. */
export class Market {
  private readonly source: EditedSource;
  private dailyCache: DailyCache | undefined;

  constructor(
    source: PriceSource,
    private readonly clock: Clock,
  ) {
    this.source = new EditedSource(source);
  }

  getListings(): readonly Listing[] {
    return this.getDailyCache().listings;
  }

  /** `getKey` must be a module-level function, because the index is cached by its identity. */
  findListing(getKey: GetListingKey, key: string): Listing | undefined {
    const { listings, listingIndexes } = this.getDailyCache();
    const index =
      listingIndexes.get(getKey) ?? new Map(listings.map((listing) => [getKey(listing), listing]));
    listingIndexes.set(getKey, index);
    return index.get(key);
  }

  editPrices(listing: Listing, applyEdit: (source: EditedSource) => void): void {
    applyEdit(this.source);
    const { minuteBars, previousDayBars } = this.getDailyCache();
    minuteBars.delete(listing.id);
    previousDayBars.delete(listing.id);
  }

  /** Includes the forming bar. Bars are grouped from the minutes in range, so may be partial. */
  getBars({ listing, interval, isContinuous, endTime, ...query }: BarQuery): Bar[] {
    const isSingleContract = listing.kind === 'future' && !isContinuous;
    const startTime = Math.max(query.startTime, isSingleContract ? listing.listingTime : 0);
    if (interval === 'day') return this.getDayBars(listing, getDayStart(startTime), endTime);

    const minuteBars = this.getMinuteBars(listing, startTime, endTime);
    if (interval === 1) return minuteBars;
    const schedule = getSchedule(listing);
    return groupBars(
      minuteBars,
      (time) => time - ((time - schedule.getDay(time).openTime) % (interval * MINUTE_MS)),
    );
  }

  /** Returns undefined if the instrument has no bar up to the clock. */
  findQuote(listing: Listing): Quote | undefined {
    const dayBar = this.findLatestDayBar(listing);
    if (!dayBar) return undefined;
    const previousDayBar = this.findDayBarBefore(listing, dayBar.time);
    const { closeTime } = getSchedule(listing).getDay(dayBar.time);
    return {
      lastPrice: dayBar.close,
      lastTradeTime: Math.min(this.clock.now(), closeTime - 1000),
      dayBar,
      previousDayBar,
      previousClose: previousDayBar?.close ?? dayBar.open,
      // The band follows the last price, so that a scripted price is always inside it.
      lowerCircuit: roundToTick(dayBar.close * (1 - CIRCUIT_BAND), listing.tickSize),
      upperCircuit: roundToTick(dayBar.close * (1 + CIRCUIT_BAND), listing.tickSize),
    };
  }

  /** Returns 0 if the instrument has no bar up to the clock, as the brokers do. */
  getLastPrice(listing: Listing): number {
    return this.findLatestDayBar(listing)?.close ?? 0;
  }

  private getDayBars(listing: Listing, startTime: number, endTime: number): Bar[] {
    const { dayStart } = this.getDailyCache();
    const bars = this.source.getDayBars(listing, startTime, this.getPastEndTime(endTime));
    const todayBar = startTime <= dayStart && dayStart < endTime && this.findTodayBar(listing);
    return todayBar ? [...bars, todayBar] : bars;
  }

  private getMinuteBars(listing: Listing, startTime: number, endTime: number): Bar[] {
    return this.source
      .getMinuteBars(listing, getDayStart(startTime), this.getPastEndTime(endTime))
      .concat(this.getTodayMinuteBars(listing))
      .filter(({ time }) => startTime <= time && time < endTime);
  }

  /** Rounds `endTime` up to a midnight, but not past the start of today. */
  private getPastEndTime(endTime: number): number {
    return Math.min(getDayStart(endTime - 1) + DAY_MS, this.getDailyCache().dayStart);
  }

  private findLatestDayBar(listing: Listing): Bar | undefined {
    const { dayStart } = this.getDailyCache();
    return this.findTodayBar(listing) ?? this.findDayBarBefore(listing, dayStart);
  }

  private findDayBarBefore(listing: Listing, endTime: number): Bar | undefined {
    const { dayStart, previousDayBars } = this.getDailyCache();
    if (endTime !== dayStart) return this.source.findDayBarBefore(listing, endTime);
    const bar = previousDayBars.get(listing.id) ?? this.source.findDayBarBefore(listing, dayStart);
    previousDayBars.set(listing.id, bar);
    return bar;
  }

  private findTodayBar(listing: Listing): Bar | undefined {
    const { dayStart } = this.getDailyCache();
    if (this.getCompleteMinuteBars(listing).length > 0) {
      return groupBars(this.getTodayMinuteBars(listing), () => dayStart).at(0);
    }
    // A file source can hold today's day bar without its minutes.
    const dayBar = this.source.getDayBars(listing, dayStart, dayStart + DAY_MS).at(0);
    const { openTime, closeTime } = getSchedule(listing).getDay(dayStart);
    const elapsedFraction = (this.clock.now() - openTime) / (closeTime - openTime);
    if (!dayBar || elapsedFraction < 0) return undefined;
    return getFormingBar(dayBar, elapsedFraction, listing.tickSize);
  }

  /** Returns today's minutes so far, the forming one included. */
  private getTodayMinuteBars(listing: Listing): Bar[] {
    const now = this.clock.now();
    const bars = this.getCompleteMinuteBars(listing).filter(({ time }) => time <= now);
    const lastBar = bars.at(-1);
    if (!lastBar) return [];
    return bars.with(
      -1,
      getFormingBar(lastBar, (now - lastBar.time) / MINUTE_MS, listing.tickSize),
    );
  }

  private getCompleteMinuteBars(listing: Listing): Bar[] {
    const { dayStart, minuteBars } = this.getDailyCache();
    const bars =
      minuteBars.get(listing.id) ?? this.source.getMinuteBars(listing, dayStart, dayStart + DAY_MS);
    minuteBars.set(listing.id, bars);
    return bars;
  }

  private getDailyCache(): DailyCache {
    const dayStart = getDayStart(this.clock.now());
    if (this.dailyCache?.dayStart !== dayStart) {
      this.dailyCache = {
        dayStart,
        listings: this.source.listInstruments(toExchangeDate(dayStart)),
        listingIndexes: new Map(),
        minuteBars: new Map(),
        previousDayBars: new Map(),
      };
    }
    return this.dailyCache;
  }
}
