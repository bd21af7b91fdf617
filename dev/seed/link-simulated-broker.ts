import { randomInt } from 'node:crypto';

import { type BrokerId, exchangeSchema } from '@candlewright/core/market';
import { storeBrokerSession } from '@candlewright/functions/broker-links';
import type { ServerContext } from '@candlewright/functions/platform';

import { getServiceUrl } from '../dev-environment';
import { createBrokerControl } from '../simulated-broker/control/create-broker-control';

export interface SimulatedAccountId {
  broker: BrokerId;
  clientId: string;
}

/** Links the user to a new simulated account, without the consent page. */
export async function linkSimulatedBroker(
  context: ServerContext,
  userId: string,
  broker: BrokerId,
  brokerUrl: string = getServiceUrl('broker'),
): Promise<SimulatedAccountId> {
  const accountId = { broker, clientId: `SIM${randomInt(1e6, 1e7)}` };
  const token = await createBrokerControl(brokerUrl).issueAccessToken(accountId);
  await storeBrokerSession(context, userId, broker, {
    ...token,
    brokerUserId: accountId.clientId,
    userName: 'Simulated account',
    exchanges: exchangeSchema.options,
  });
  return accountId;
}
