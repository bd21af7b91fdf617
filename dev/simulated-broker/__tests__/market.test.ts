import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { DAY_MS } from '@candlewright/core/market';
import { range, sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { createFileSource, Market, SEEDED_SOURCE, SIMULATED_STOCKS } from '../market';

import { parseTime } from './test-broker';

function createMarket(exchangeTime = '2027-01-06T11:00:30', source = SEEDED_SOURCE) {
  const market = new Market(source, { now: () => parseTime(exchangeTime) });
  const getListing = (id: string) => market.getListings().find((listing) => listing.id === id)!;
  const getBars = (id: string, interval: number | 'day', firstDate: string, lastDate = firstDate) =>
    market.getBars({
      listing: getListing(id),
      interval,
      startTime: parseTime(`${firstDate}T00:00`),
      endTime: parseTime(`${lastDate}T00:00`) + DAY_MS,
    });
  return { market, getListing, getBars };
}

describe('the seeded market', () => {
  const { market, getListing, getBars } = createMarket();
  const pastDayArbitrary = fc
    .record({
      listing: fc.constantFrom(...market.getListings()),
      daysAgo: fc.integer({ min: 1, max: 9000 }),
    })
    .map(({ listing, daysAgo }) => {
      const startTime = parseTime('2027-01-06T00:00') - daysAgo * DAY_MS;
      return { listing, startTime, endTime: startTime + DAY_MS, isContinuous: true };
    })
    .filter((query) => market.getBars({ ...query, interval: 'day' }).length > 0);

  it('lists 500 distinct stocks in 20 sectors', () => {
    expect(uniq(SIMULATED_STOCKS.map((stock) => stock.symbol))).toHaveLength(500);
    expect(uniq(SIMULATED_STOCKS.map((stock) => stock.sector))).toHaveLength(20);
  });

  it('gives no two live instruments of an exchange the same token', () => {
    const tokens = market.getListings().map((item) => `${item.exchange}:${item.exchangeToken}`);
    expect(uniq(tokens)).toEqual(tokens);
  });

  it('has intraday bars of any size that add up to the day bar', () => {
    fc.assert(
      fc.property(pastDayArbitrary, fc.constantFrom(1, 5, 60), (query, interval) => {
        const bars = market.getBars({ ...query, interval });
        expect(market.getBars({ ...query, interval: 'day' })).toEqual([
          {
            time: query.startTime,
            open: bars[0].open,
            high: Math.max(...bars.map((bar) => bar.high)),
            low: Math.min(...bars.map((bar) => bar.low)),
            close: bars.at(-1)!.close,
            volume: sumBy(bars, (bar) => bar.volume),
          },
        ]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it("keeps every price positive, on the tick and within its bar's range", () => {
    fc.assert(
      fc.property(pastDayArbitrary, (query) =>
        market.getBars({ ...query, interval: 1 }).every(({ open, high, low, close }) =>
          [open, high, low, close].every((price) => {
            const tickCount = price / query.listing.tickSize;
            const isOnTick = Math.abs(tickCount - Math.round(tickCount)) < 1e-6;
            return isOnTick && low > 0 && low <= price && price <= high;
          }),
        ),
      ),
      { seed: 2 },
    );
  });

  it('gives a past day the same bars whatever the clock and the range', () => {
    const laterBars = createMarket('2027-06-01T10:00').getBars(
      'NSE:TCS',
      1,
      '2025-06-02',
      '2025-06-10',
    );
    expect(laterBars.slice(-375)).toEqual(getBars('NSE:TCS', 1, '2025-06-10'));
  });

  it.each([
    ['a stock before closing auctions began', 'NSE:TCS', '2026-07-01', 375],
    ['a closing-auction stock', 'NSE:TCS', '2027-01-05', 360],
    ['any other stock', 'NSE:ZULUTEXT', '2027-01-05', 375],
    ['a currency future', 'CDS:USDINR:2027-01-27', '2027-01-05', 480],
    ['an MCX future in US winter', 'MCX:GOLD:2027-02-05', '2027-01-05', 895],
    ['a holiday', 'NSE:TCS', '2026-12-25', 0],
    ['tomorrow', 'NSE:TCS', '2027-01-07', 0],
  ])('has the minutes that the calendar gives %s', (_case, id, date, expectedCount) => {
    expect(getBars(id, 1, date)).toHaveLength(expectedCount);
  });

  it('quotes the close of the forming bar, beside the previous close', () => {
    const formingBar = getBars('NSE:TCS', 1, '2027-01-06').at(-1)!;
    expect(formingBar.time).toBe(parseTime('2027-01-06T11:00'));
    expect(market.findQuote(getListing('NSE:TCS'))).toMatchObject({
      lastPrice: formingBar.close,
      previousClose: getBars('NSE:TCS', 'day', '2027-01-05')[0].close,
    });
  });

  it("quotes the last session's close before the open", () => {
    expect(createMarket('2027-01-06T08:00').market.getLastPrice(getListing('NSE:TCS'))).toBe(
      getBars('NSE:TCS', 'day', '2027-01-05')[0].close,
    );
  });

  it.each(['NSE:RELIANCE', 'NSE:ZULUTEXT'])('gives %s rallies, declines and gaps', (id) => {
    const bars = getBars(id, 'day', '2024-01-01', '2026-12-31');
    const monthlyRatios = range(20, bars.length).map(
      (end) => bars[end].close / bars[end - 20].close,
    );
    const gaps = range(1, bars.length).map((day) => bars[day].open / bars[day - 1].close - 1);
    expect(Math.max(...monthlyRatios)).toBeGreaterThan(1.08);
    expect(Math.min(...monthlyRatios)).toBeLessThan(0.92);
    expect(Math.max(...gaps.map(Math.abs))).toBeGreaterThan(0.02);
  });

  it('replaces a contract with a later one on the day after its expiry', () => {
    const listGoldIds = (exchangeTime: string) =>
      createMarket(exchangeTime)
        .market.getListings()
        .filter(({ symbol }) => symbol === 'GOLD')
        .map(({ id }) => id.replace('MCX:GOLD:', ''));
    expect(listGoldIds('2027-02-05T10:00')).toEqual(['2027-02-05', '2027-04-05', '2027-06-04']);
    expect(listGoldIds('2027-02-06T10:00')).toEqual(['2027-04-05', '2027-06-04', '2027-08-05']);
  });
});

describe('a market of candle files', () => {
  const directory = mkdtempSync(join(tmpdir(), 'candles-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  const file = gzipSync(`time,open,high,low,close,volume
2020-02-28T00:00:00+05:30,100.123,104,99,103,500
2020-03-02T00:00:00+05:30,103,120,101,119,900
2020-03-03T00:00:00+05:30,119,121,110,111,700`);
  mkdirSync(join(directory, '1D'));
  writeFileSync(join(directory, '1D', 'M&M.csv.gz'), file);
  writeFileSync(join(directory, '1D', 'GOLD-FUT.csv.gz'), file);
  const { market, getBars } = createMarket('2020-03-02T09:15', createFileSource(directory));

  it('lists only what has a file', () => {
    expect(uniq(market.getListings().map(({ symbol }) => symbol))).toEqual(['M&M', 'GOLD']);
  });

  it('serves past bars unchanged and nothing after the clock', () => {
    expect(getBars('NSE:M&M', 'day', '2020-01-01', '2020-12-31')).toMatchObject([
      { open: 100.123, high: 104, low: 99, close: 103, volume: 500 },
      { open: 103, high: 103, low: 103, close: 103, volume: 0 },
    ]);
  });

  it('names a directory that holds no candle file', () => {
    expect(() => createFileSource(join(directory, 'missing'))).toThrow(/missing has no .csv.gz/);
  });
});
