import assert from 'node:assert/strict';

import type { BrokerInstrument } from '@candlewright/functions/brokers';

import {
  ACCESS,
  createMarketBuy,
  getInstrument,
  parseExchangeTime,
  toRows,
} from './adapter-fixtures';
import { assertFields, type SampleChecks, type SampleContext } from './sample-check';

// The master samples lack the instruments that the other samples name.
const EXTRA_MASTER_ROWS = [
  '408065,1594,INFY,INFOSYS,0,,0,0.05,1,EQ,NSE,NSE',
  '779521,3045,SBIN,STATE BANK OF INDIA,0,,0,0.05,1,EQ,NSE,NSE',
  '53496327,208970,LEADMINI17DECFUT,LEADMINI,0,2017-12-29,0,0.05,1,FUT,MCX-FUT,MCX',
];

function fetchMaster(context: SampleContext): Promise<BrokerInstrument[]> {
  const { broker, server, readSample, serveSample } = context;
  const [header] = readSample('instruments_nse.csv').split(/\r?\n/);
  serveSample('GET /instruments/NSE', 'instruments_nse.csv');
  serveSample('GET /instruments/NFO', 'instruments_all.csv');
  server.setReplies('GET /instruments/CDS', { body: header });
  server.setReplies('GET /instruments/MCX', { body: [header, ...EXTRA_MASTER_ROWS].join('\n') });
  return broker.fetchInstruments(ACCESS.acquirePermit);
}

async function fetchMinuteRows(
  context: SampleContext,
  fileName: string,
  date: string,
): Promise<number[][]> {
  const instrument = getInstrument(await fetchMaster(context), 'NSE:INFY');
  context.serveSample('GET /instruments/historical/408065/minute', fileName);
  const now = parseExchangeTime(`${date}T16:00`);
  return toRows(
    await context.broker.fetchCandles(ACCESS, {
      instrument,
      timeframe: '1m',
      from: date,
      to: date,
      now,
    }),
  );
}

export const KITE_SAMPLE_CHECKS: SampleChecks = {
  async 'a session expires at the next 06:00'({ broker, serveSample }) {
    serveSample('POST /session/token', 'generate_session.json');
    const now = parseExchangeTime('2021-01-01T16:15:14');
    assert.deepEqual(
      await broker.createSession({ code: 'code', now, acquirePermit: ACCESS.acquirePermit }),
      {
        accessToken: 'XXXXXX',
        expiresAt: parseExchangeTime('2021-01-02T06:00'),
        brokerUserId: 'XX0000',
        userName: 'Kite Connect',
        exchanges: ['NSE', 'CDS', 'MCX'],
      },
    );
  },

  async 'a logout is acknowledged'({ broker, serveSample }) {
    serveSample('DELETE /session/token', 'session_logout.json');
    await assert.doesNotReject(broker.endSession(ACCESS));
  },

  async 'the master lists ordinary NSE shares, without other series, BSE or options'(context) {
    const master = await fetchMaster(context);
    assertFields(getInstrument(master, 'NSE:ADANIPORTS'), {
      name: 'ADANI PORT & SEZ',
      type: 'equity',
      tickSize: 0.05,
      lotSize: 1,
    });
    assert.equal(master.length, 30 + EXTRA_MASTER_ROWS.length);
  },

  async 'minute candles keep their exchange time'(context) {
    const rows = await fetchMinuteRows(context, 'historical_minute.json', '2017-12-15');
    assert.equal(rows.length, 6);
    assert.deepEqual(rows[0], [Date.UTC(2017, 11, 15, 3, 45), 1704.5, 1705, 1699.25, 1702.8, 2499]);
  },

  async 'open interest is not read as volume'(context) {
    const rows = await fetchMinuteRows(context, 'historical_oi.json', '2019-12-04');
    assert.deepEqual(rows[0].slice(4), [12001.5, 163275]);
  },

  async 'a quote takes ohlc.close as the previous close'(context) {
    const instrument = getInstrument(await fetchMaster(context), 'NSE:INFY');
    context.serveSample('GET /quote', 'quote.json');
    const [quote] = await context.broker.fetchQuotes(ACCESS, [instrument]);
    assert.deepEqual(quote, {
      instrumentId: 'NSE:INFY',
      lastPrice: 1412.95,
      previousClose: 1389.65,
      dayBar: {
        date: '2021-06-08',
        open: 1396,
        high: 1421.75,
        low: 1395.55,
        close: 1412.95,
        volume: 7360198,
      },
    });
  },

  async 'the order book keeps every row'(context) {
    context.serveSample('GET /orders', 'orders.json');
    const orders = await context.broker.fetchOrders(ACCESS, await fetchMaster(context));
    assert.equal(orders.length, 10);
    assertFields(orders[0], { status: 'cancelled', filledQuantity: 0, averagePrice: null });
    assertFields(orders[2], {
      side: 'sell',
      type: 'market',
      limitPrice: null,
      averagePrice: 109.35,
    });
    assertFields(orders[3], {
      instrumentId: 'NSE:SBIN',
      status: 'rejected',
      tag: 'icebergord',
      time: parseExchangeTime('2022-05-24T12:26:52'),
    });
    assert.match(orders[3].reason ?? '', /^Insufficient funds\. Required margin is 95417\.84/);
    assertFields(orders[7], { product: 'other' });
    assertFields(orders[9], {
      brokerOrderId: '1953367517686685697',
      instrumentId: null,
      brokerSymbol: 'NIFTY2580724400CE',
    });
  },

  async 'a placed order has an id'(context) {
    const instrument = getInstrument(await fetchMaster(context), 'NSE:INFY');
    context.serveSample('POST /orders/regular', 'order_response.json');
    assert.equal(
      await context.broker.placeOrder(ACCESS, createMarketBuy(instrument)),
      '151220000000000',
    );
  },

  async 'a modification and a cancellation are acknowledged'({ broker, serveSample }) {
    const brokerOrderId = '171229000724687';
    serveSample(`GET /orders/${brokerOrderId}`, 'order_info.json');
    serveSample(`PUT /orders/regular/${brokerOrderId}`, 'order_modify.json');
    serveSample(`DELETE /orders/regular/${brokerOrderId}`, 'order_cancel.json');
    await assert.doesNotReject(
      broker.modifyOrder(ACCESS, { brokerOrderId, quantity: 2, limitPrice: 301 }),
    );
    await assert.doesNotReject(broker.cancelOrder(ACCESS, brokerOrderId));
  },

  'a postback is accepted only with our own checksum'({ broker, readSample }) {
    const body = readSample('postback.json');
    const checksum = 'f3336920db057beff5f3decf340d67ac78e0feda17f6e7bdb849473c43f9196d';
    assert.equal(broker.parsePostback(body), null);
    assert.deepEqual(broker.parsePostback(body.replace(/[0-9a-f]{64}/, checksum)), {
      brokerUserId: 'AB1234',
      brokerOrderId: '220303000308932',
    });
  },

  async 'positions are the net ones'(context) {
    context.serveSample('GET /portfolio/positions', 'positions.json');
    const positions = await context.broker.fetchPositions(ACCESS, await fetchMaster(context));
    assert.equal(positions.length, 3);
    assertFields(positions[0], {
      instrumentId: 'MCX:LEADMINI:2017-12-29',
      product: 'carryForward',
      quantity: 1,
      multiplier: 1000,
      averagePrice: 161.05,
    });
    assertFields(positions[1], { quantity: 0, pnl: 801 });
    assertFields(positions[2], { product: 'other', pnl: -2 });
  },

  async 'holdings include margin-funded shares and BSE rows'(context) {
    context.serveSample('GET /portfolio/holdings', 'holdings.json');
    const holdings = await context.broker.fetchHoldings(ACCESS, await fetchMaster(context));
    assertFields(holdings[0], {
      quantity: 1001,
      sellableQuantity: 1,
      averagePrice: 100_161 / 1001,
    });
    assertFields(holdings[1], {
      brokerExchange: 'BSE',
      isin: 'INE062A01020',
      quantity: 16,
      previousClose: 766.4,
    });
  },

  async 'funds are given by segment'({ broker, serveSample }) {
    serveSample('GET /user/margins', 'margins.json');
    assert.deepEqual(await broker.fetchFunds(ACCESS), {
      equity: { available: 99725.05000000002, used: 145706.55 },
      commodity: { available: 100661.7, used: 0 },
    });
  },

  async 'a holdings authorisation has a page'({ broker, serveSample }) {
    serveSample('POST /portfolio/holdings/authorise', 'holdings_auth.json');
    const url = await broker.startHoldingsAuthorisation(ACCESS, []);
    assert.match(url ?? '', /\/authorise\/holdings\/key\/na8QgCeQm05UHG6NL9sAGRzdfSF64UdB$/);
  },
};
