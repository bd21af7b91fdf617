import { BROKER_NAMES, type BrokerId, brokerIdSchema } from '@candlewright/core/market';

import type { ServerSettings } from '../platform';

import type { Broker } from './broker';
import { BrokerError } from './broker-error';
import { createKiteBroker } from './kite/kite-broker';
import { createUpstoxBroker } from './upstox/upstox-broker';

type BrokerSettings = Pick<ServerSettings, 'functionsUrl' | BrokerId>;

export function listConfiguredBrokers(settings: BrokerSettings): BrokerId[] {
  return brokerIdSchema.options.filter((brokerId) => settings[brokerId]);
}

/** Throws a `refused` error if `settings` has no keys for `brokerId`. */
export function getBroker(settings: BrokerSettings, brokerId: BrokerId): Broker {
  if (brokerId === 'kite' && settings.kite) return createKiteBroker(settings.kite);
  if (brokerId === 'upstox' && settings.upstox) {
    return createUpstoxBroker(settings.upstox, `${settings.functionsUrl}/brokerRedirect`);
  }
  throw new BrokerError('refused', `${BROKER_NAMES[brokerId]} isn’t set up for this app.`);
}
