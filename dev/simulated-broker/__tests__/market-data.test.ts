import { gunzipSync } from 'node:zlib';

import Papa from 'papaparse';

import { parseTime, startTestBroker, TCS_KEY } from './test-broker';

const TCS_PATH = encodeURIComponent(TCS_KEY);

let broker: Awaited<ReturnType<typeof startTestBroker>>;
beforeEach(async () => {
  broker = await startTestBroker();
});

async function findKiteRow(exchange: string, symbol: string) {
  const response = await fetch(`${broker.settings.kite.apiUrl}/instruments/${exchange}`);
  const rows = Papa.parse<Record<string, string>>(await response.text(), { header: true }).data;
  return rows.find((row) => row.tradingsymbol === symbol)!;
}

async function fetchKiteHistory(interval: string, from: string, to: string) {
  const token = (await findKiteRow('NSE', 'TCS')).instrument_token;
  return broker.callKite(`/instruments/historical/${token}/${interval}?from=${from}&to=${to}`);
}

describe('Kite', () => {
  it('lists an MCX future under its root, with a lot size of 1 and a tick in rupees', async () => {
    expect(await findKiteRow('MCX', 'GOLDM27FEBFUT')).toMatchObject({
      name: 'GOLDM',
      expiry: '2027-02-05',
      lot_size: '1',
      tick_size: '1',
      segment: 'MCX-FUT',
    });
  });

  it('serves at most 60 days of minutes in a call', async () => {
    expect((await fetchKiteHistory('minute', '2026-10-01', '2026-11-30')).httpStatus).toBe(200);
    expect((await fetchKiteHistory('minute', '2026-10-01', '2026-12-01')).httpStatus).toBe(400);
  });

  it('returns a partial bar when `to` falls inside it', async () => {
    const startTime = parseTime('2027-01-06T09:40');
    const bars = [3000, 3010, 2990, 3050, 3020];
    await broker.control.scriptPrices({ instrumentId: 'NSE:TCS', startTime, bars });
    const reply = await fetchKiteHistory('5minute', '2027-01-06 09:40:00', '2027-01-06 09:42:00');
    expect(reply.data.candles).toEqual([
      ['2027-01-06T09:40:00+0530', 3000, 3010, 2990, 2990, 3000],
    ]);
  });

  it("serves the days before a future's listing only as continuous history", async () => {
    const token = (await findKiteRow('MCX', 'GOLD27FEBFUT')).instrument_token;
    const path = `/instruments/historical/${token}/day?from=2023-06-05&to=2023-06-09`;
    expect((await broker.callKite(path)).data.candles).toHaveLength(0);
    expect((await broker.callKite(`${path}&continuous=1`)).data.candles).toHaveLength(5);
  });

  it('omits an unknown instrument from quotes', async () => {
    const reply = await broker.callKite('/quote?i=NSE:M%26M&i=NSE:UNKNOWN');
    expect(Object.keys(reply.data)).toEqual(['NSE:M&M']);
  });
});

describe('Upstox', () => {
  it('lists an MCX future with its physical lot size and a tick in paise', async () => {
    const url = `${broker.settings.upstox.assetsUrl}/market-quote/instruments/exchange/MCX.json.gz`;
    const file = await (await fetch(url)).arrayBuffer();
    expect(JSON.parse(gunzipSync(file).toString())).toContainEqual(
      expect.objectContaining({
        trading_symbol: 'GOLDM FUT 05 FEB 27',
        name: 'GOLD',
        expiry: parseTime('2027-02-05T23:59:59'),
        lot_size: 100,
        qty_multiplier: 10,
        tick_size: 100,
      }),
    );
  });

  it("serves Kite's bars, newest first", async () => {
    const kite = await fetchKiteHistory('15minute', '2027-01-06', '2027-01-07');
    const upstox = await broker.callUpstox(`/v3/historical-candle/intraday/${TCS_PATH}/minutes/15`);
    const getValues = (candle: unknown[]) => candle.slice(1, 6);
    expect(upstox.data.candles[0][0]).toBe('2027-01-06T11:00:00+05:30');
    expect(upstox.data.candles.map(getValues).reverse()).toEqual(kite.data.candles.map(getValues));
  });

  it('leaves today out of the history path', async () => {
    const path = `/v3/historical-candle/${TCS_PATH}/days/1/2027-01-06/2027-01-04`;
    expect((await broker.callUpstox(path)).data.candles[0][0]).toBe('2027-01-05T00:00:00+05:30');
  });

  it.each([
    ['more than a month of minutes', 'minutes/1/2026-12-02/2026-11-01', 'UDAPI1148'],
    ['the earlier date first', 'days/1/2026-11-01/2026-12-01', 'UDAPI1148'],
    ['an unknown unit', 'minute/1/2026-12-01/2026-12-01', 'UDAPI1146'],
    ['too long an interval', 'hours/6/2026-12-01/2026-12-01', 'UDAPI1147'],
  ])('refuses %s', async (_case, pathEnd, expectedCode) => {
    const reply = await broker.callUpstox(`/v3/historical-candle/${TCS_PATH}/${pathEnd}`);
    expect(reply).toMatchObject({ httpStatus: 400, errors: [{ error_code: expectedCode }] });
  });

  it('keys a quote by symbol, with the requested key inside', async () => {
    await broker.control.setPrice({ instrumentId: 'NSE:TCS', price: 3000 });
    const reply = await broker.callUpstox(`/v3/market-quote/ltp?instrument_key=${TCS_PATH}`);
    expect(reply.data).toMatchObject({
      'NSE_EQ:TCS': { instrument_token: TCS_KEY, last_price: 3000 },
    });
  });
});

describe('edited prices', () => {
  const fetchDayCandle = async () =>
    (await fetchKiteHistory('day', '2027-01-05', '2027-01-05')).data.candles[0];

  it("puts a scripted minute into its day's bar", async () => {
    const startTime = parseTime('2027-01-05T10:00');
    await broker.control.scriptPrices({ instrumentId: 'NSE:TCS', startTime, bars: [9000] });
    const [, , high] = await fetchDayCandle();
    expect(high).toBe(9000);
  });

  it('back-adjusts history for a split', async () => {
    const [, openBefore] = await fetchDayCandle();
    await broker.control.applySplit({ instrumentId: 'NSE:TCS', ratio: 5 });
    const [, openAfter] = await fetchDayCandle();
    expect(openBefore / openAfter).toBeCloseTo(5, 2);
  });

  it('names an instrument that is not listed', async () => {
    await expect(broker.control.setPrice({ instrumentId: 'NSE:NONE', price: 1 })).rejects.toThrow(
      'NSE:NONE is not listed',
    );
  });
});
