import assert from 'node:assert/strict';
import { gzipSync } from 'node:zlib';

import { findFuturesContract } from '@candlewright/core/brokers';
import type { BrokerInstrument } from '@candlewright/functions/brokers';
import { countBy } from 'es-toolkit';

import {
  ACCESS,
  createMarketBuy,
  getInstrument,
  parseExchangeTime,
  toRows,
} from './adapter-fixtures';
import { assertFields, type SampleChecks, type SampleContext } from './sample-check';

const MASTER_ROUTE = 'GET /assets/market-quote/instruments/exchange';
const CANDLE_ROUTE = 'GET /v3/historical-candle';
const ENCODED_NHPC_KEY = 'NSE_EQ%7CINE848E01016';

function fetchMaster({ broker, server, readSample }: SampleContext): Promise<BrokerInstrument[]> {
  server.setReplies(`${MASTER_ROUTE}/NSE.json.gz`, {
    body: gzipSync(readSample('instruments_excerpt.json')),
  });
  server.setReplies(`${MASTER_ROUTE}/MCX.json.gz`, { body: gzipSync('[]') });
  return broker.fetchInstruments(ACCESS.acquirePermit);
}

async function fetchNhpc(context: SampleContext): Promise<BrokerInstrument> {
  return getInstrument(await fetchMaster(context), 'NSE:NHPC');
}

export const UPSTOX_SAMPLE_CHECKS: SampleChecks = {
  async 'the master omits other series, weeklies, options and NSE commodities'(context) {
    const counts = countBy(await fetchMaster(context), ({ type }) => type);
    assert.deepEqual(counts, { equity: 7, index: 1, currencyFuture: 5, commodityFuture: 33 });
  },

  async 'ticks are converted from paise, and lot sizes are multipliers'(context) {
    const master = await fetchMaster(context);
    assertFields(getInstrument(master, 'NSE:M&M'), { tickSize: 0.1, lotSize: 1 });
    assertFields(getInstrument(master, 'NSE:MRF'), { tickSize: 5 });
    assertFields(getInstrument(master, 'NSE:NIFTY 50'), { type: 'index' });
    assertFields(getInstrument(master, 'CDS:USDINR:2025-11-26'), {
      tickSize: 0.0025,
      lotSize: 1000,
    });
    assertFields(getInstrument(master, 'MCX:GOLDM:2025-12-05'), { tickSize: 1, lotSize: 10 });
    assertFields(getInstrument(master, 'MCX:ZINC:2025-11-28'), { tickSize: 0.05, lotSize: 5000 });
  },

  "our contract table agrees with the master's multipliers and order caps"({ readSample }) {
    const rows: Record<string, unknown>[] = JSON.parse(readSample('instruments_excerpt.json'));
    const checkedRoots = new Set<unknown>();
    for (const row of rows.filter(({ instrument_type }) => instrument_type === 'FUT')) {
      const contract = findFuturesContract(String(row.asset_symbol));
      if (!contract) continue;
      assert.deepEqual(
        [contract.multiplier, contract.maxLotsPerOrder],
        [row.qty_multiplier, row.freeze_quantity],
      );
      checkedRoots.add(row.asset_symbol);
    }
    assert.equal(checkedRoots.size, 24);
  },

  async 'a day bar starts at midnight in exchange time'(context) {
    const date = '2025-01-01';
    context.serveSample(
      `${CANDLE_ROUTE}/${ENCODED_NHPC_KEY}/days/1/${date}/${date}`,
      'historical_day_v3.json',
    );
    const candles = await context.broker.fetchCandles(ACCESS, {
      instrument: await fetchNhpc(context),
      timeframe: '1D',
      from: date,
      to: date,
      now: parseExchangeTime('2025-01-02T10:00'),
    });
    assert.deepEqual(toRows(candles), [
      [Date.UTC(2024, 11, 31, 18, 30), 53.1, 53.95, 51.6, 52.05, 235519861],
    ]);
  },

  async 'intraday bars are put in time order'(context) {
    const date = '2023-10-19';
    context.serveSample(
      `${CANDLE_ROUTE}/intraday/${ENCODED_NHPC_KEY}/minutes/30`,
      'intraday_30minute.json',
    );
    const candles = await context.broker.fetchCandles(ACCESS, {
      instrument: await fetchNhpc(context),
      timeframe: '30m',
      from: date,
      to: date,
      now: parseExchangeTime(`${date}T16:00`),
    });
    assert.deepEqual([...candles.close], [2305.3, 2304.65]);
  },

  async 'quotes are matched on their inner key'(context) {
    const instrument = { ...(await fetchNhpc(context)), brokerKey: 'NSE_FO|51834' };
    context.serveSample('GET /v3/market-quote/ltp', 'ltp_v3.json');
    context.serveSample('GET /v3/market-quote/ohlc', 'ohlc_v3.json');
    const [quote] = await context.broker.fetchQuotes(ACCESS, [instrument]);
    assertFields(quote, {
      lastPrice: 303.9,
      previousClose: 29,
      dayBar: {
        date: '2025-04-07',
        open: 304.45,
        high: 304.45,
        low: 302.75,
        close: 303.9,
        volume: 2250,
      },
    });
  },

  async 'a placed order has an id'(context) {
    context.serveSample('POST /hft/v3/order/place', 'order_place_v3.json');
    const request = createMarketBuy(await fetchNhpc(context));
    assert.equal(await context.broker.placeOrder(ACCESS, request), '1644490272000');
  },

  // There is no sample of an order reply, but a webhook carries the same fields.
  async 'an order is matched to its stock despite the symbol suffix'(context) {
    const body = `{"status":"success","data":[${context.readSample('webhook_order.json')}]}`;
    context.server.setReplies('GET /v2/order/retrieve-all', { body });
    const [order] = await context.broker.fetchOrders(ACCESS, await fetchMaster(context));
    assertFields(order, {
      instrumentId: 'NSE:NHPC',
      status: 'pending',
      product: 'delivery',
      time: parseExchangeTime('2024-02-21T14:40:02'),
    });
  },

  async 'a modification and a cancellation are acknowledged'(context) {
    const { broker, server, readSample, serveSample } = context;
    const brokerOrderId = '1644490272000';
    const body = `{"status":"success","data":${readSample('webhook_order.json')}}`;
    server.setReplies('GET /v2/order/details', { body });
    serveSample('PUT /hft/v3/order/modify', 'order_modify_v3.json');
    serveSample('DELETE /hft/v3/order/cancel', 'order_cancel_v3.json');
    await assert.doesNotReject(
      broker.modifyOrder(ACCESS, { brokerOrderId, quantity: 2, limitPrice: 80 }),
    );
    await assert.doesNotReject(broker.cancelOrder(ACCESS, brokerOrderId));
  },

  'a webhook names its order'({ broker, readSample }) {
    assert.deepEqual(broker.parsePostback(readSample('webhook_order.json')), {
      brokerUserId: '******',
      brokerOrderId: '240221025997024',
    });
  },

  async 'funds are given by segment'({ broker, serveSample }) {
    serveSample('GET /v2/user/get-funds-and-margin', 'funds_v2.json');
    const noFunds = { available: 0, used: 0 };
    assert.deepEqual(await broker.fetchFunds(ACCESS), { equity: noFunds, commodity: noFunds });
  },

  async 'an error envelope is a refusal with its message'({ broker, server, readSample }) {
    server.setReplies('DELETE /hft/v3/order/cancel', {
      status: 400,
      body: readSample('error_envelope.json'),
    });
    await assert.rejects(broker.cancelOrder(ACCESS, '1'), { kind: 'refused', message: 'string' });
  },

  async 'a logout is acknowledged'({ broker, serveSample }) {
    serveSample('DELETE /v2/logout', 'logout.json');
    await assert.doesNotReject(broker.endSession(ACCESS));
  },
};
