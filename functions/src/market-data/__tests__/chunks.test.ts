import { createCandlesFromRows } from '@candlewright/core/market';
import { range } from 'es-toolkit';
import fc from 'fast-check';

import {
  assembleCandles,
  type ChunksById,
  findMissingSpans,
  mergeIntoChunks,
} from '../candle-cache/chunks';
import { type DayRange, getDayStartTime, toDayRange } from '../candle-cache/day-ranges';

const NOW = Date.parse('2026-12-09T11:00:00+05:30');
const TODAY = toDayRange('2026-12-09', '2026-12-09');

function listDays({ startDay, endDay }: DayRange) {
  return range(startDay, endDay);
}

/** Stores one bar a day, whose volume is its day number. */
function storeDays(chunks: ChunksById, days: DayRange, fetchedAt = NOW): ChunksById {
  const candles = createCandlesFromRows(
    listDays(days).map((day) => [getDayStartTime(day), 1, 1, 1, 1, day]),
  );
  const changedChunks = mergeIntoChunks(chunks, { timeframe: '1m', days, candles, fetchedAt });
  return new Map([...chunks, ...changedChunks]);
}

function findMissingDays(chunks: ChunksById, days: DayRange, now = NOW, minFetchedAt = 0) {
  const spans = findMissingSpans(chunks, { timeframe: '1m', days }, now, minFetchedAt);
  return spans.flatMap((span) => listDays(span.days));
}

describe('candle chunks', () => {
  test('hold each stored day once and in order, and report every other day as missing', () => {
    const allDays = { startDay: 20_000, endDay: 20_160 };
    const dayRange = fc
      .tuple(fc.integer({ min: 20_000, max: 20_100 }), fc.integer({ min: 1, max: 60 }))
      .map(([startDay, dayCount]) => ({ startDay, endDay: startDay + dayCount }));

    fc.assert(
      fc.property(fc.array(dayRange, { maxLength: 5 }), (ranges) => {
        const chunks = ranges.reduce<ChunksById>((all, days) => storeDays(all, days), new Map());
        const storedDays = new Set(ranges.flatMap(listDays));
        const { candles } = assembleCandles(chunks, { timeframe: '1m', days: allDays }, NOW);

        expect([...candles.volume]).toEqual(listDays(allDays).filter((day) => storedDays.has(day)));
        expect(findMissingDays(chunks, allDays)).toEqual(
          listDays(allDays).filter((day) => !storedDays.has(day)),
        );
      }),
      { seed: 1 },
    );
  });

  test("today's bars are missing again the next day", () => {
    const chunks = storeDays(new Map(), TODAY);
    const nextDay = Date.parse('2026-12-10T11:00:00+05:30');
    expect(findMissingDays(chunks, TODAY, nextDay)).toEqual([TODAY.startDay]);
  });

  test('bars fetched before 09:00 the next morning are not yet settled', () => {
    const earlyMorning = Date.parse('2026-12-10T00:30:00+05:30');
    const chunks = storeDays(new Map(), toDayRange('2026-12-08', '2026-12-10'), earlyMorning);
    const afterOpen = Date.parse('2026-12-10T09:00:00+05:30');
    expect(findMissingDays(chunks, toDayRange('2026-12-08', '2026-12-09'), afterOpen)).toEqual([
      TODAY.startDay,
    ]);
  });

  test('a reply that holds only part of the provisional days does not cover them', () => {
    const earlyMorning = Date.parse('2026-12-10T00:30:00+05:30');
    const chunks = storeDays(new Map(), toDayRange('2026-12-10', '2026-12-10'), earlyMorning);
    expect(findMissingDays(chunks, TODAY, earlyMorning)).toContain(TODAY.startDay);
  });

  test("a slow writer does not replace today's newer bars", () => {
    const chunks = storeDays(storeDays(new Map(), TODAY, NOW), TODAY, NOW - 5000);
    expect(assembleCandles(chunks, { timeframe: '1m', days: TODAY }, NOW).asOf).toBe(NOW);
  });

  test('future days are never missing', () => {
    expect(findMissingDays(new Map(), toDayRange('2026-12-10', '2027-12-10'))).toEqual([]);
  });
});
