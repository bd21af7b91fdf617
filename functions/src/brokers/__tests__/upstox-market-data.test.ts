import { gzipSync } from 'node:zlib';

import {
  ACCESS,
  createSuccess,
  parseExchangeTime,
  server,
  UPSTOX_FUTURE,
  UPSTOX_STOCK,
} from './stub-support';

describe('the master', () => {
  const STOCK_ROW = {
    segment: 'NSE_EQ',
    instrument_type: 'EQ',
    instrument_key: 'NSE_EQ|INE009A01021',
    trading_symbol: 'INFY',
    tick_size: 10,
  };
  const FUTURE_ROW = {
    segment: 'MCX_FO',
    instrument_type: 'FUT',
    instrument_key: 'MCX_FO|1',
    trading_symbol: 'GOLDM FUT 05 FEB 27',
    name: 'GOLD',
    asset_symbol: 'GOLDM',
    expiry: parseExchangeTime('2027-02-05T23:59:59'),
    tick_size: 100,
    lot_size: 100,
    qty_multiplier: 10,
  };

  function fetchMaster(...rows: object[]) {
    const route = 'GET /assets/market-quote/instruments/exchange';
    server.setReplies(`${route}/NSE.json.gz`, { body: gzipSync(JSON.stringify(rows)) });
    server.setReplies(`${route}/MCX.json.gz`, { body: gzipSync('[]') });
    return server.brokers.upstox.fetchInstruments(ACCESS.acquirePermit);
  }

  it('converts ticks from paise', async () => {
    expect(await fetchMaster(STOCK_ROW)).toMatchObject([{ id: 'NSE:INFY', tickSize: 0.1 }]);
  });

  it("takes a future's root and multiplier, not its name and lot size", async () => {
    const [, future] = await fetchMaster(STOCK_ROW, FUTURE_ROW);
    expect(future).toMatchObject({ id: 'MCX:GOLDM:2027-02-05', lotSize: 10 });
  });

  it('gives an index the same id as Kite does', async () => {
    const [, index] = await fetchMaster(STOCK_ROW, {
      segment: 'NSE_INDEX',
      instrument_type: 'INDEX',
      instrument_key: 'NSE_INDEX|Nifty Bank',
      trading_symbol: 'BANKNIFTY',
    });
    expect(index.id).toBe('NSE:NIFTY BANK');
  });

  it.each([
    ['another series', { ...STOCK_ROW, trading_symbol: 'SMALLCO', instrument_type: 'SM' }],
    ['an option', { ...FUTURE_ROW, instrument_type: 'CE' }],
    ["NSE's commodity segment", { ...FUTURE_ROW, segment: 'NSE_COM' }],
    ['a weekly future', { ...FUTURE_ROW, segment: 'NCD_FO', asset_symbol: 'USDINR', weekly: true }],
    ['a malformed row', { segment: 'NSE_EQ' }],
  ])('omits %s', async (_description, row) => {
    expect(await fetchMaster(STOCK_ROW, row)).toHaveLength(1);
  });

  it('marks a stock with futures as having a closing auction', async () => {
    const master = await fetchMaster(STOCK_ROW, {
      ...FUTURE_ROW,
      segment: 'NSE_FO',
      asset_symbol: 'INFY',
    });
    expect(master).toMatchObject([{ hasClosingAuction: true }]);
  });

  it("uses the master's own closing-auction flag where it has one", async () => {
    expect(await fetchMaster({ ...STOCK_ROW, cas_eligible: true })).toMatchObject([
      { hasClosingAuction: true },
    ]);
  });
});

describe('candles', () => {
  const SERIES = 'NSE_EQ%7CINE101A01026/minutes/5';

  function setCloses(relativePath: string, closesByTime: Record<string, number>) {
    const candles = Object.entries(closesByTime).map(([time, close]) => [
      `${time}:00+05:30`,
      1,
      99,
      1,
      close,
      10,
      0,
    ]);
    server.setReplies(`GET /v3/historical-candle/${relativePath}`, createSuccess({ candles }));
  }

  async function fetchCloses(from: string, to: string) {
    const now = parseExchangeTime('2027-01-08T17:00');
    const candles = await server.brokers.upstox.fetchCandles(ACCESS, {
      instrument: UPSTOX_STOCK,
      timeframe: '5m',
      from,
      to,
      now,
    });
    return [...candles.close];
  }

  it('of earlier days take one request, and are sorted oldest first', async () => {
    setCloses(`${SERIES}/2027-01-07/2027-01-06`, { '2027-01-07T09:15': 2, '2027-01-06T09:15': 1 });
    expect(await fetchCloses('2027-01-06', '2027-01-07')).toEqual([1, 2]);
    expect(server.requests).toHaveLength(1);
  });

  it('of today take one request', async () => {
    setCloses(`intraday/${SERIES}`, { '2027-01-08T09:15': 3 });
    expect(await fetchCloses('2027-01-08', '2027-01-08')).toEqual([3]);
    expect(server.requests).toHaveLength(1);
  });

  it('up to today are merged, and history wins where both have a bar', async () => {
    setCloses(`${SERIES}/2027-01-08/2027-01-07`, { '2027-01-08T09:15': 3, '2027-01-07T09:15': 2 });
    setCloses(`intraday/${SERIES}`, { '2027-01-08T09:20': 4, '2027-01-08T09:15': 33 });
    expect(await fetchCloses('2027-01-07', '2027-01-31')).toEqual([2, 3, 4]);
  });

  it('of today are found after they have moved to the history path', async () => {
    setCloses(`intraday/${SERIES}`, {});
    setCloses(`${SERIES}/2027-01-08/2027-01-08`, { '2027-01-08T09:15': 3 });
    expect(await fetchCloses('2027-01-08', '2027-01-08')).toEqual([3]);
  });
});

it('a quote is matched on its inner key, not on the key of the reply', async () => {
  const row = { instrument_token: UPSTOX_STOCK.brokerKey, last_price: 103 };
  const bar = { open: 101, high: 104, low: 99, close: 103, volume: 900 };
  const liveBar = { ...bar, ts: parseExchangeTime('2027-01-08T00:00') };
  server.setReplies(
    'GET /v3/market-quote/ltp',
    createSuccess({ 'NSE_EQ:M&M': { ...row, cp: 100 } }),
  );
  server.setReplies(
    'GET /v3/market-quote/ohlc',
    createSuccess({ 'NSE_EQ:M&M': { ...row, prev_ohlc: null, live_ohlc: liveBar } }),
  );
  expect(await server.brokers.upstox.fetchQuotes(ACCESS, [UPSTOX_FUTURE, UPSTOX_STOCK])).toEqual([
    {
      instrumentId: 'NSE:M&M',
      lastPrice: 103,
      previousClose: 100,
      dayBar: { date: '2027-01-08', ...bar },
    },
  ]);
});
