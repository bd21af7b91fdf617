import type { BrokerInstrument } from '..';
import {
  startStubBrokerServer,
  type StubBrokerServer,
} from '../../../../dev/broker-samples/stub-broker-server';

export * from '../../../../dev/broker-samples/adapter-fixtures';
export type { StubReply } from '../../../../dev/broker-samples/stub-broker-server';

/** A new server for each test of the importing file. */
export let server: StubBrokerServer;

beforeEach(async () => {
  server = await startStubBrokerServer();
});
afterEach(() => server.stop());

export const KITE_STOCK: BrokerInstrument = {
  id: 'NSE:M&M',
  exchange: 'NSE',
  symbol: 'M&M',
  name: 'MAHINDRA & MAHINDRA',
  type: 'equity',
  lotSize: 1,
  tickSize: 0.1,
  brokerKey: 'NSE:M&M:519937',
};

export const KITE_FUTURE: BrokerInstrument = {
  id: 'MCX:GOLD:2027-02-05',
  exchange: 'MCX',
  symbol: 'GOLD',
  name: 'GOLD',
  type: 'commodityFuture',
  lotSize: 100,
  tickSize: 1,
  expiry: '2027-02-05',
  brokerKey: 'MCX:GOLD27FEBFUT:700',
};

export const UPSTOX_STOCK: BrokerInstrument = { ...KITE_STOCK, brokerKey: 'NSE_EQ|INE101A01026' };
export const UPSTOX_FUTURE: BrokerInstrument = { ...KITE_FUTURE, brokerKey: 'MCX_FO|700' };

export function createSuccess(data: unknown) {
  return { body: { status: 'success', data } };
}

export function createKiteError(status: number, errorType: string, message = 'Reason') {
  return { status, body: { status: 'error', error_type: errorType, message } };
}

export function createUpstoxError(status: number, errorCode: string, message = 'Reason') {
  return { status, body: { status: 'error', errors: [{ error_code: errorCode, message }] } };
}

export function getLastRequest() {
  return server.requests.at(-1)!;
}

export function getLastForm() {
  return Object.fromEntries(new URLSearchParams(getLastRequest().body));
}
