import type { CandleRequest } from '..';

import {
  ACCESS,
  createSuccess,
  getLastRequest,
  KITE_FUTURE,
  KITE_STOCK,
  parseExchangeTime,
  server,
  toRows,
} from './stub-support';

describe('the master', () => {
  const HEADER = 'instrument_token,tradingsymbol,name,expiry,tick_size,lot_size,segment,exchange';
  const STOCK_ROW = '1,INFY,"INFOSYS, LTD",,0.1,1,NSE,NSE';

  function fetchMaster(rowsByExchange: Record<string, string[]>) {
    const allRows = { NSE: [STOCK_ROW], CDS: [], MCX: [], NFO: [], ...rowsByExchange };
    for (const [exchange, rows] of Object.entries(allRows)) {
      server.setReplies(`GET /instruments/${exchange}`, { body: [HEADER, ...rows].join('\n') });
    }
    return server.brokers.kite.fetchInstruments(ACCESS.acquirePermit);
  }

  it('keeps hyphenated symbols and omits other series', async () => {
    const symbols = ['BAJAJ-AUTO', 'M&M', 'CENTRALBK-BE', 'HUDCO-N8'];
    const master = await fetchMaster({
      NSE: symbols.map((symbol) => `1,${symbol},,,0.05,1,NSE,NSE`),
    });
    expect(master.map(({ id }) => id)).toEqual(['NSE:BAJAJ-AUTO', 'NSE:M&M']);
  });

  it('lists an index although its tick is zero', async () => {
    const master = await fetchMaster({ NSE: [STOCK_ROW, '2,NIFTY 50,NIFTY 50,,0,0,INDICES,NSE'] });
    expect(master[1]).toMatchObject({ id: 'NSE:NIFTY 50', type: 'index' });
  });

  it('lists only monthly futures on rupee pairs from the currency segment', async () => {
    const master = await fetchMaster({
      CDS: [
        '2,USDINR26OCTFUT,USDINR,2026-10-28,0.0025,1,CDS-FUT,CDS',
        '3,USDINR26O16FUT,USDINR,2026-10-16,0.0025,1,CDS-FUT,CDS',
        '4,EURUSD26OCTFUT,EURUSD,2026-10-28,0.0001,1,CDS-FUT,CDS',
        '5,USDINR26OCT90CE,USDINR,2026-10-28,0.0025,1,CDS-OPT,CDS',
      ],
    });
    expect(master.slice(1)).toMatchObject([{ id: 'CDS:USDINR:2026-10-28', lotSize: 1000 }]);
  });

  it.each([
    ['GOLD', 100],
    ['GOLDM', 10],
    ['GOLDNEW', null],
  ])('gives the root %s the multiplier %s', async (root, lotSize) => {
    const master = await fetchMaster({ MCX: [`2,${root}27FEBFUT,,2027-02-05,1,1,MCX-FUT,MCX`] });
    expect(master[1]).toMatchObject({ symbol: root, lotSize });
  });

  it('marks a stock with futures as having a closing auction', async () => {
    const master = await fetchMaster({
      NSE: [STOCK_ROW, '2,INF,,,0.05,1,NSE,NSE'],
      NFO: ['3,INFY27JANFUT,INFY,2027-01-25,0.1,400,NFO-FUT,NFO'],
    });
    expect(master.map(({ hasClosingAuction }) => hasClosingAuction)).toEqual([true, false]);
  });

  it('skips malformed rows', async () => {
    const master = await fetchMaster({ NSE: ['2,TRUNCATED', '3,NOTICK,,,,1,NSE,NSE', STOCK_ROW] });
    expect(master).toMatchObject([{ name: 'INFOSYS, LTD' }]);
  });

  it('is an error when it has no stock', async () => {
    await expect(fetchMaster({ NSE: [] })).rejects.toMatchObject({ kind: 'unavailable' });
  });
});

describe('candles', () => {
  const REQUEST: CandleRequest = {
    instrument: KITE_FUTURE,
    timeframe: '5m',
    from: '2027-01-06',
    to: '2027-01-07',
    now: parseExchangeTime('2027-01-08T10:00'),
  };

  beforeEach(() => {
    const reply = createSuccess({ candles: [['2027-01-07T09:15:00+0530', 2, 4, 1, 3, 50]] });
    server.setReplies('GET /instruments/historical/700/5minute', reply);
    server.setReplies('GET /instruments/historical/700/day', reply);
  });

  it('are stamped in exchange time despite the offset without a colon', async () => {
    const candles = await server.brokers.kite.fetchCandles(ACCESS, REQUEST);
    expect(toRows(candles)).toEqual([[Date.UTC(2027, 0, 7, 3, 45), 2, 4, 1, 3, 50]]);
  });

  it('are requested for whole days, so that no bar is partial', async () => {
    await server.brokers.kite.fetchCandles(ACCESS, REQUEST);
    expect(Object.fromEntries(getLastRequest().query)).toMatchObject({
      from: '2027-01-06 00:00:00',
      to: '2027-01-07 23:59:59',
    });
  });

  it('are continuous only as day bars', async () => {
    await server.brokers.kite.fetchCandles(ACCESS, { ...REQUEST, isContinuous: true });
    await server.brokers.kite.fetchCandles(ACCESS, {
      ...REQUEST,
      isContinuous: true,
      timeframe: '1D',
    });
    expect(server.requests.map(({ query }) => query.get('continuous'))).toEqual(['0', '1']);
  });
});

describe('quotes', () => {
  const QUOTE_ROW = {
    last_price: 103,
    volume: 900,
    timestamp: '2027-01-08 08:30:00',
    last_trade_time: '2027-01-07 15:29:59',
    ohlc: { open: 101, high: 104, low: 99, close: 100 },
  };

  function fetchQuotes(changes: object) {
    server.setReplies('GET /quote', createSuccess({ 'NSE:M&M': { ...QUOTE_ROW, ...changes } }));
    return server.brokers.kite.fetchQuotes(ACCESS, [KITE_FUTURE, KITE_STOCK]);
  }

  it("read ohlc.close as the previous close, not as today's", async () => {
    expect(await fetchQuotes({})).toMatchObject([{ previousClose: 100, dayBar: { close: 103 } }]);
  });

  it('date the day bar by its last trade', async () => {
    expect(await fetchQuotes({})).toMatchObject([{ dayBar: { date: '2027-01-07' } }]);
  });

  it("date an index's day bar by its timestamp", async () => {
    const quotes = await fetchQuotes({ last_trade_time: '1970-01-01 05:30:00', volume: undefined });
    expect(quotes).toMatchObject([{ dayBar: { date: '2027-01-08', volume: 0 } }]);
  });

  it('have no day bar before the first trade', async () => {
    const quotes = await fetchQuotes({ ohlc: { open: 0, high: 0, low: 0, close: 100 } });
    expect(quotes).toMatchObject([{ dayBar: null }]);
  });

  it('omit an instrument whose price is zero', async () => {
    expect(await fetchQuotes({ last_price: 0 })).toEqual([]);
  });

  it('are requested 500 at a time', async () => {
    server.setReplies('GET /quote', createSuccess({}));
    await server.brokers.kite.fetchQuotes(ACCESS, Array(501).fill(KITE_STOCK));
    expect(server.requests.map(({ query }) => query.getAll('i').length)).toEqual([500, 1]);
  });
});
