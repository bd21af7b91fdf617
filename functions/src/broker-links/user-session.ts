import { getLinkState } from '@candlewright/core/broker-links';
import { CallError } from '@candlewright/core/calls';
import type { Exchange } from '@candlewright/core/market';
import * as logger from 'firebase-functions/logger';

import {
  type Broker,
  type BrokerAccess,
  getBroker,
  isBrokerError,
  listConfiguredBrokers,
} from '../brokers';
import type { ServerContext } from '../platform';

import { createRelinkError, rethrowAsCallError } from './broker-call-errors';
import { type BrokerLink, deleteBrokerLink, markLinkExpired, readBrokerLink } from './link-store';
import {
  type BrokerRequestOptions,
  createAcquirePermit,
  type RateLimitAccount,
} from './rate-limit/broker-permits';
import { decryptToken } from './token-cipher';

/** A token at a broker. The token stays in a closure, so logging this object cannot reveal it. */
export interface BrokerConnection {
  broker: Broker;
  account: RateLimitAccount;
  createAccess: (options?: BrokerRequestOptions) => BrokerAccess;
}

export interface UserSession {
  broker: Broker;
  access: BrokerAccess;
  brokerUserId: string;
  /** The exchanges on which the account may trade. */
  exchanges: Exchange[];
}

export function createBrokerConnection(
  { db }: ServerContext,
  broker: Broker,
  account: RateLimitAccount,
  accessToken: string,
): BrokerConnection {
  return {
    broker,
    account,
    createAccess: (options) => ({
      accessToken,
      acquirePermit: createAcquirePermit(db, broker, account, options),
    }),
  };
}

/** Returns null if the session of `link` cannot be used, and marks it as expired. */
export async function connectLink(
  context: ServerContext,
  link: BrokerLink,
): Promise<BrokerConnection | null> {
  if (link.status === 'expired') return null;
  const accessToken = readUsableToken(context, link);
  if (accessToken === null) {
    await markLinkExpired(context.db, link);
    return null;
  }
  const broker = getBroker(context.getSettings(), link.broker);
  const account = { accountId: link.brokerUserId, userId: link.userId };
  return createBrokerConnection(context, broker, account, accessToken);
}

function readUsableToken({ clock, getSettings }: ServerContext, link: BrokerLink): string | null {
  const settings = getSettings();
  if (!link.encryptedToken || getLinkState(link, clock.now()) !== 'linked') return null;
  if (!listConfiguredBrokers(settings).includes(link.broker)) return null;
  try {
    return decryptToken(link.encryptedToken, settings.tokenEncryptionKey, link.userId);
  } catch {
    logger.warn('Stored token does not decrypt with tokenEncryptionKey', { userId: link.userId });
    return null;
  }
}

/**
 * Runs `operation` with the user's own session. Throws `CallError('linkBroker')` if there is none
 * or it has expired. Other `BrokerError`s pass through: see `rethrowAsCallError`.
 */
export async function runWithUserSession<Result>(
  context: ServerContext,
  userId: string,
  operation: (session: UserSession) => Promise<Result>,
  options?: BrokerRequestOptions,
): Promise<Result> {
  const link = await readBrokerLink(context.db, userId);
  if (!link) throw new CallError('linkBroker', 'Link your broker to continue.');
  const connection = await connectLink(context, link);
  if (!connection) throw createRelinkError(link.broker);
  try {
    return await operation({
      broker: connection.broker,
      access: connection.createAccess(options),
      brokerUserId: link.brokerUserId,
      exchanges: link.exchanges,
    });
  } catch (error) {
    if (!isBrokerError(error, 'sessionExpired')) throw error;
    await markLinkExpired(context.db, link);
    throw createRelinkError(link.broker);
  }
}

/** If the broker cannot be reached, throws a `CallError` and keeps the link for another attempt. */
export async function unlinkBroker(context: ServerContext, userId: string): Promise<void> {
  const link = await readBrokerLink(context.db, userId);
  const connection = link && (await connectLink(context, link));
  try {
    await connection?.broker.endSession(connection.createAccess());
  } catch (error) {
    // A refusal is permanent, so keeping the link would leave the user unable to remove it.
    if (!isBrokerError(error, 'refused')) rethrowAsCallError(error);
    logger.warn('Broker refused to end the session', { userId });
  }
  await deleteBrokerLink(context.db, userId);
}
