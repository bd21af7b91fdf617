import { isFinalOrderStatus } from '@candlewright/core/brokers';
import { CallError } from '@candlewright/core/calls';
import type { BrokerId } from '@candlewright/core/market';
import * as logger from 'firebase-functions/logger';

import { findLinkedUserIds } from '../broker-links';
import { getBroker } from '../brokers';
import { enforceUserRateLimit, type ServerContext } from '../platform';

import { ORDER_RATE_LIMITS } from './order-rate-limits';
import { listOrdersByBrokerOrderId } from './order-store';
import { syncOrdersInBackground } from './sync-orders';

async function syncUnlessFinal(
  context: ServerContext,
  userId: string,
  brokerOrderId: string,
): Promise<void> {
  const orders = await listOrdersByBrokerOrderId(context.db, userId, brokerOrderId);
  if (orders.some(({ status }) => isFinalOrderStatus(status))) return;
  try {
    // Upstox does not sign postbacks, so anyone could otherwise use up the user's request quota.
    await enforceUserRateLimit(context, userId, ORDER_RATE_LIMITS.postback);
    await syncOrdersInBackground(context, userId);
  } catch (error) {
    if (!(error instanceof CallError)) throw error;
    logger.info('Postback skipped; polling or the sweep syncs the order', {
      userId,
      code: error.code,
    });
  }
}

/** Reads the order book of the account that `rawBody` names. No state is taken from the body. */
export async function handlePostback(
  context: ServerContext,
  brokerId: BrokerId,
  rawBody: string,
): Promise<void> {
  const cue = getBroker(context.getSettings(), brokerId).parsePostback(rawBody);
  if (!cue) return;
  const userIds = await findLinkedUserIds(context.db, brokerId, cue.brokerUserId);
  await Promise.all(userIds.map((userId) => syncUnlessFinal(context, userId, cue.brokerOrderId)));
}
