import { CallError } from '@candlewright/core/calls';
import type { FeedSource } from '@candlewright/core/market-data';
import { once } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import {
  type BrokerConnection,
  connectLink,
  createBrokerConnection,
  createRelinkError,
  markLinkExpired,
  readBrokerLink,
} from '../broker-links';
import { getBroker } from '../brokers';
import type { ServerContext } from '../platform';

export interface FeedConnection extends BrokerConnection {
  source: FeedSource;
  /** For when the broker rejects the token. Returns the next feed, or throws `linkBroker`. */
  failOver: () => Promise<FeedConnection>;
}

/** Connects with the user's session if it is valid, or else with the operator's token. */
export async function connectFeed(
  context: ServerContext,
  userId: string | null,
): Promise<FeedConnection> {
  const link = userId === null ? null : await readBrokerLink(context.db, userId);
  if (!link) {
    const noLinkError = new CallError('linkBroker', 'Link your broker to see market prices.');
    return connectOperatorFeed(context, noLinkError);
  }
  const connection = await connectLink(context, link);
  if (!connection) return connectOperatorFeed(context, createRelinkError(link.broker));
  return {
    ...connection,
    source: { broker: link.broker, owner: 'user' },
    failOver: once(async () => {
      await markLinkExpired(context.db, link);
      return connectOperatorFeed(context, createRelinkError(link.broker));
    }),
  };
}

function connectOperatorFeed(context: ServerContext, noFeedError: CallError): FeedConnection {
  const settings = context.getSettings();
  if (!settings.operatorFeed) throw noFeedError;
  const { broker: brokerId, accessToken } = settings.operatorFeed;
  const broker = getBroker(settings, brokerId);
  return {
    ...createBrokerConnection(context, broker, { accountId: 'operator' }, accessToken),
    source: { broker: brokerId, owner: 'operator' },
    async failOver() {
      logger.error('Broker rejected operatorFeed.accessToken', { brokerId });
      throw noFeedError;
    },
  };
}
