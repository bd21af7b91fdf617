import type { BrokerId } from '@candlewright/core/market';

import {
  createBrokerControl,
  createSimulatedBrokerSettings,
  SIMULATED_STOCKS,
  type SimulatedBroker,
  type SimulatedBrokerOptions,
  startSimulatedBroker,
} from '..';

export const KITE_ACCOUNT = { broker: 'kite', clientId: 'AB1234' } as const;
export const UPSTOX_ACCOUNT = { broker: 'upstox', clientId: 'CD5678' } as const;
export const TCS_KEY = `NSE_EQ|${SIMULATED_STOCKS.find(({ symbol }) => symbol === 'TCS')!.isin}`;

export const KITE_MARKET_ORDER = {
  exchange: 'NSE',
  tradingsymbol: 'TCS',
  transaction_type: 'BUY',
  quantity: '10',
  order_type: 'MARKET',
  product: 'CNC',
  market_protection: '-1',
};

const UPSTOX_MARKET_ORDER = {
  instrument_token: TCS_KEY,
  quantity: 10,
  transaction_type: 'BUY',
  order_type: 'MARKET',
  product: 'D',
  validity: 'DAY',
  price: 0,
  trigger_price: 0,
  disclosed_quantity: 0,
  is_amo: false,
};

const runningBrokers: SimulatedBroker[] = [];
afterEach(() => Promise.all(runningBrokers.splice(0).map((broker) => broker.close())));

export function parseTime(exchangeTime: string): number {
  return Date.parse(`${exchangeTime}+05:30`);
}

/** Starts a broker whose clock stands at 11:00:30 on Wednesday 6 January 2027. */
export async function startTestBroker(options: Partial<SimulatedBrokerOptions> = {}) {
  let now = parseTime('2027-01-06T11:00:30');
  const broker = await startSimulatedBroker({
    clock: { now: () => now },
    hasRateLimits: false,
    orderLatencyMs: 0,
    ...options,
  });
  runningBrokers.push(broker);
  const settings = createSimulatedBrokerSettings(broker.url);
  const control = createBrokerControl(broker.url);
  const tokens: Record<BrokerId, string> = { kite: '', upstox: '' };

  async function issueTokens() {
    tokens.kite = (await control.issueAccessToken(KITE_ACCOUNT)).accessToken;
    tokens.upstox = (await control.issueAccessToken(UPSTOX_ACCOUNT)).accessToken;
  }

  async function fetchJson(url: string, headers: object, request: RequestInit) {
    const response = await fetch(url, { ...request, headers: { ...headers, ...request.headers } });
    return { ...(await response.json()), httpStatus: response.status };
  }

  function callKite(path: string, request: RequestInit = {}) {
    const Authorization = `token ${settings.kite.apiKey}:${tokens.kite}`;
    return fetchJson(
      settings.kite.apiUrl + path,
      { 'X-Kite-Version': '3', Authorization },
      request,
    );
  }

  function callUpstox(path: string, request: RequestInit = {}, baseUrl = settings.upstox.apiUrl) {
    const headers = { Accept: 'application/json', Authorization: `Bearer ${tokens.upstox}` };
    return fetchJson(baseUrl + path, headers, request);
  }

  await issueTokens();
  return {
    settings,
    control,
    tokens,
    issueTokens,
    callKite,
    callUpstox,
    setTime(exchangeTime: string) {
      now = parseTime(exchangeTime);
    },
    placeKiteOrder: (fields: Record<string, string> = {}, variety = 'regular') =>
      callKite(`/orders/${variety}`, createFormRequest({ ...KITE_MARKET_ORDER, ...fields })),
    placeUpstoxOrder: (fields: object = {}, baseUrl = settings.upstox.orderApiUrl) =>
      callUpstox(
        '/v3/order/place',
        createJsonRequest({ ...UPSTOX_MARKET_ORDER, ...fields }),
        baseUrl,
      ),
    readLastKiteOrder: async () => (await callKite('/orders')).data.at(-1),
  };
}

export function createFormRequest(fields: Record<string, string>, method = 'POST'): RequestInit {
  return { method, body: new URLSearchParams(fields), redirect: 'manual' };
}

export function createJsonRequest(body: object, method = 'POST'): RequestInit {
  return { method, body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
}
