import type { BrokerAccount } from '@candlewright/core/orders';

import {
  type BrokerRequestOptions,
  rethrowAsCallError,
  runWithUserSession,
  type UserSession,
} from '../broker-links';
import { type InstrumentMaster, loadInstrumentMaster } from '../market-data';
import type { ServerContext } from '../platform';

export interface OrderSession extends UserSession {
  userId: string;
  account: BrokerAccount;
  master: InstrumentMaster;
}

/** `runWithUserSession` with the broker's instrument master. Broker failures become `CallError`s. */
export function runWithOrderSession<Result>(
  context: ServerContext,
  userId: string,
  operation: (session: OrderSession) => Promise<Result>,
  options?: BrokerRequestOptions,
): Promise<Result> {
  async function runOperation(session: UserSession): Promise<Result> {
    const account = { broker: session.broker.id, brokerUserId: session.brokerUserId };
    const master = await loadInstrumentMaster(context, account.broker);
    return operation({ ...session, userId, account, master });
  }
  return runWithUserSession(context, userId, runOperation, options).catch(rethrowAsCallError);
}
