import type { BrokerId } from '@candlewright/core/market';
import { storeBrokerSession } from '@candlewright/functions/broker-links';

import { createBrokerControl } from '../../../dev/simulated-broker';
import type { TestServer } from '../support/test-server';

/** Links `userId` without the consent page. Returns the account, for the broker's control commands. */
export async function linkBroker(server: TestServer, userId: string, broker: BrokerId) {
  const account = { broker, clientId: userId };
  const token = await createBrokerControl(server.broker.url).issueAccessToken(account);
  await storeBrokerSession(server.context, userId, broker, {
    ...token,
    brokerUserId: userId,
    userName: 'Test User',
    exchanges: ['NSE', 'CDS', 'MCX'],
  });
  return account;
}
