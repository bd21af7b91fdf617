import type { BrokerId } from '@candlewright/core/market';
import type { ServerSettings } from '@candlewright/functions/platform';

export const APP_CREDENTIALS: Readonly<Record<BrokerId, { apiKey: string; apiSecret: string }>> = {
  kite: { apiKey: 'simulatedkitekey', apiSecret: 'simulatedkitesecret' },
  upstox: { apiKey: 'simulated-upstox-key', apiSecret: 'simulated-upstox-secret' },
};

/** Market-data tokens that never expire and cannot read an account or place an order. */
export const OPERATOR_TOKENS: Readonly<Record<BrokerId, string>> = {
  kite: 'simulatedkiteoperatortoken',
  upstox: 'simulated-upstox-operator-token',
};

/** Each prefix stands for one of the real brokers' hosts. */
export const PATH_PREFIXES = {
  kiteApi: '/kite/api',
  kiteLogin: '/kite/web',
  upstoxApi: '/upstox/api',
  upstoxOrderApi: '/upstox/hft',
  upstoxAssets: '/upstox/assets',
  control: '/control',
} as const;

export function createSimulatedBrokerSettings(
  url: string,
  operatorBroker: BrokerId = 'upstox',
): Required<Pick<ServerSettings, 'kite' | 'upstox' | 'operatorFeed'>> {
  return {
    kite: {
      ...APP_CREDENTIALS.kite,
      apiUrl: url + PATH_PREFIXES.kiteApi,
      loginUrl: url + PATH_PREFIXES.kiteLogin,
    },
    upstox: {
      ...APP_CREDENTIALS.upstox,
      apiUrl: url + PATH_PREFIXES.upstoxApi,
      orderApiUrl: url + PATH_PREFIXES.upstoxOrderApi,
      assetsUrl: url + PATH_PREFIXES.upstoxAssets,
    },
    operatorFeed: { broker: operatorBroker, accessToken: OPERATOR_TOKENS[operatorBroker] },
  };
}
