import {
  addExchangeDays,
  brokerIdSchema,
  type Timeframe,
  TIMEFRAMES,
  toExchangeDate,
} from '@candlewright/core/market';

import {
  ACCESS,
  type ContractFixture,
  createTestAccount,
  getInstrument,
  parseExchangeTime,
  START_TIME,
  startContractFixture,
  toRows,
} from './contract-support';

describe.each(brokerIdSchema.options)('%s', (brokerId) => {
  let fixture: ContractFixture;

  beforeAll(async () => {
    fixture = await startContractFixture(brokerId);
  });
  afterAll(() => fixture.stop());

  describe('linking', () => {
    const createSession = (code: string) =>
      fixture.broker.createSession({ code, now: START_TIME, acquirePermit: ACCESS.acquirePermit });

    async function giveConsent(state: string) {
      const response = await fetch(fixture.broker.buildConsentUrl(state), {
        method: 'POST',
        body: new URLSearchParams({ clientId: 'AB1234' }),
        redirect: 'manual',
      });
      return fixture.broker.parseRedirect(new URL(response.headers.get('location')!).searchParams);
    }

    it('the redirect returns the state unchanged', async () => {
      expect(await giveConsent('a+b/c=&d')).toMatchObject({ state: 'a+b/c=&d' });
    });

    it('the code gives a session that expires when the broker ends it', async () => {
      const { code } = await giveConsent('nonce');
      const { expiresAt } = await fixture.control.issueAccessToken({
        broker: brokerId,
        clientId: 'OTHER',
      });
      expect(await createSession(code!)).toMatchObject({ brokerUserId: 'AB1234', expiresAt });
    });

    it('ending a session revokes its token', async () => {
      const account = await createTestAccount(fixture);
      await fixture.broker.endSession(account.access);
      await expect(account.fetchOrders()).rejects.toMatchObject({ kind: 'sessionExpired' });
    });

    it('an expired session can still be ended', async () => {
      const account = await createTestAccount(fixture);
      await fixture.control.expireTokens(account.id);
      await expect(fixture.broker.endSession(account.access)).resolves.toBeUndefined();
    });
  });

  describe('the master', () => {
    it.each(['NSE', 'MCX'])('has every instrument of %s, under our ids', async (exchange) => {
      const marketIds = await fixture.control.listInstrumentIds({});
      const instruments = fixture.master.filter((instrument) => instrument.exchange === exchange);
      expect(instruments.map(({ id }) => id).sort()).toEqual(
        marketIds.filter((id) => id.startsWith(exchange)).sort(),
      );
    });

    it('has only the monthly expiries of a currency future', () => {
      const contracts = fixture.master.filter(({ symbol }) => symbol === 'USDINR');
      expect(contracts.map(({ expiry }) => expiry).sort()).toEqual([
        '2027-01-27',
        '2027-02-24',
        '2027-03-29',
      ]);
    });

    it.each([
      ['RELIANCE', { type: 'equity', lotSize: 1, hasClosingAuction: true }],
      ['NIFTY 50', { type: 'index' }],
      ['USDINR', { type: 'currencyFuture', lotSize: 1000, tickSize: 0.0025 }],
      ['GOLDM', { type: 'commodityFuture', lotSize: 10, tickSize: 1 }],
    ])('describes %s as %j', (symbol, expected) => {
      expect(fixture.master.find((instrument) => instrument.symbol === symbol)).toMatchObject(
        expected,
      );
    });
  });

  describe('prices', () => {
    function fetchCandles(
      timeframe: Timeframe,
      from: string,
      to: string,
      instrumentId = 'NSE:M&M',
    ) {
      const instrument = getInstrument(fixture.master, instrumentId);
      return fixture.broker.fetchCandles(fixture.operatorAccess, {
        instrument,
        timeframe,
        from,
        to,
        now: START_TIME,
      });
    }

    it.each([
      ['1m', 375],
      ['5m', 75],
      ['15m', 25],
      ['30m', 13],
      ['1h', 7],
      ['1D', 1],
    ] as const)('a full day on %s has %i bars', async (timeframe, barCount) => {
      const candles = await fetchCandles(timeframe, '2027-01-07', '2027-01-07', 'NSE:NIFTY 50');
      expect(candles.time).toHaveLength(barCount);
    });

    it('a series up to today runs from the first open to the forming bar', async () => {
      const { time } = await fetchCandles('5m', '2027-01-07', '2027-01-08');
      expect([time[0], time.at(-1)]).toEqual(
        ['2027-01-07T09:15', '2027-01-08T11:00'].map(parseExchangeTime),
      );
    });

    it.each(TIMEFRAMES)('the declared longest range on %s is accepted', async (timeframe) => {
      const to = '2026-03-02';
      const from = addExchangeDays(to, 1 - fixture.broker.limits.maxDaysPerHistoryCall[timeframe]);
      const { time } = await fetchCandles(timeframe, from, to);
      expect(toExchangeDate(time.at(-1)!)).toBe(to);
    });

    it.each(['NSE:M&M', 'NSE:NIFTY 50'])(
      'a quote of %s agrees with its day bars',
      async (instrumentId) => {
        const [yesterday, today] = toRows(
          await fetchCandles('1D', '2027-01-07', '2027-01-08', instrumentId),
        );
        const [, open, high, low, close, volume] = today;
        const quotes = await fixture.broker.fetchQuotes(fixture.operatorAccess, [
          getInstrument(fixture.master, instrumentId),
        ]);
        expect(quotes).toEqual([
          {
            instrumentId,
            lastPrice: close,
            previousClose: yesterday[4],
            dayBar: { date: '2027-01-08', open, high, low, close, volume },
          },
        ]);
      },
    );

    it('more instruments than one call takes are all quoted', async () => {
      const instruments = fixture.master.slice(
        0,
        fixture.broker.limits.maxInstrumentsPerQuoteCall + 1,
      );
      const quotes = await fixture.broker.fetchQuotes(fixture.operatorAccess, instruments);
      expect(quotes).toHaveLength(501);
    });
  });
});
