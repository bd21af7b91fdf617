import type { BrokerOrder } from '@candlewright/core/brokers';
import { getMarketSchedule, getNextOpenTime } from '@candlewright/core/calendar';
import { parseInstrumentId } from '@candlewright/core/market';
import {
  applyBookAbsence,
  applyBrokerSnapshot,
  buildOrderId,
  createExternalOrder,
  isOrderInAccount,
  type Order,
  orderSchema,
} from '@candlewright/core/orders';
import { COLLECTIONS } from '@candlewright/core/storage';
import { compact } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { BrokerRequestOptions } from '../broker-links';
import { loadCalendars } from '../market-data';
import { type ServerContext, updateAtomically } from '../platform';

import { type OrderSession, runWithOrderSession } from './order-session';
import { findOrders, getOrderReference, listActiveOrders } from './order-store';
import { parseTicketKey } from './order-tag';
import { settleOrder } from './settle-order';

const WRITE_OPTIONS = { concurrency: 10 };
const BACKGROUND_REQUEST_OPTIONS: BrokerRequestOptions = {
  priority: 'background',
  maxWaitMs: 20_000,
};

interface RowMatch {
  row: BrokerOrder;
  /** Undefined for an order placed elsewhere that is not stored yet. */
  order: Order | undefined;
}

function getTicketOrderId({ userId }: OrderSession, row: BrokerOrder): string | null {
  const ticketKey = parseTicketKey(row.tag);
  return ticketKey && buildOrderId(userId, ticketKey);
}

function getExternalOrderId({ userId, account }: OrderSession, row: BrokerOrder): string {
  return buildOrderId(userId, `${account.broker}_${encodeURIComponent(row.brokerOrderId)}`);
}

async function matchRows(
  db: Firestore,
  session: OrderSession,
  rows: readonly BrokerOrder[],
): Promise<RowMatch[]> {
  const ticketOrderIds = rows.map((row) => getTicketOrderId(session, row));
  const unclaimedOrders = await findOrders(db, compact(ticketOrderIds));

  // Brokers allow a tag on several orders. Only one of them is the ticket's.
  const ticketMatches = rows.map((row, index): RowMatch => {
    const order = unclaimedOrders.get(ticketOrderIds[index] ?? '');
    const isTicketOrder =
      order !== undefined &&
      isOrderInAccount(order, session.account) &&
      (order.brokerOrderId === null || order.brokerOrderId === row.brokerOrderId);
    if (!isTicketOrder) return { row, order: undefined };
    unclaimedOrders.delete(order.id);
    return { row, order };
  });

  const externalOrders = await findOrders(
    db,
    ticketMatches.filter(({ order }) => !order).map(({ row }) => getExternalOrderId(session, row)),
  );
  return ticketMatches.map(({ row, order }) => ({
    row,
    order: order ?? externalOrders.get(getExternalOrderId(session, row)),
  }));
}

async function findAfterMarketOpenTime(
  db: Firestore,
  { isAfterMarket, status, instrumentId }: BrokerOrder,
  now: number,
): Promise<number | null> {
  if (!isAfterMarket || status !== 'pending') return null;
  const exchange = instrumentId ? parseInstrumentId(instrumentId).exchange : 'NSE';
  return getNextOpenTime(getMarketSchedule(await loadCalendars(db), { exchange }), now);
}

async function storeExternalOrder(
  db: Firestore,
  session: OrderSession,
  row: BrokerOrder,
  readAt: number,
): Promise<void> {
  const { userId, account } = session;
  const id = getExternalOrderId(session, row);
  const opensAt = await findAfterMarketOpenTime(db, row, readAt);
  await updateAtomically(getOrderReference(db, id), (data, batch) => {
    // This changes nothing, but fails the commit if the account has just been deleted.
    batch.update(db.collection(COLLECTIONS.users).doc(userId), { id: userId });
    const fields = data
      ? applyBrokerSnapshot(orderSchema.parse(data), row, readAt)
      : createExternalOrder({ id, userId }, row, { account, opensAt }, readAt);
    return { fields, result: undefined };
  });
}

export async function listActiveAccountOrders(
  db: Firestore,
  { userId, account }: OrderSession,
): Promise<Order[]> {
  const activeOrders = await listActiveOrders(db, userId);
  return activeOrders.filter((order) => isOrderInAccount(order, account));
}

/** Updates the user's orders from the broker's order book. Returns when the book was requested. */
export async function syncOrders(context: ServerContext, session: OrderSession): Promise<number> {
  const { db, clock } = context;
  const readAt = clock.now();
  const rows = await session.broker.fetchOrders(session.access, session.master.instruments);
  // Read after the book: an order is stored before it is sent, so each row of ours finds its order.
  const [matches, activeOrders] = await Promise.all([
    matchRows(db, session, rows),
    listActiveAccountOrders(db, session),
  ]);

  await pMap(
    matches,
    ({ row, order }) =>
      order
        ? settleOrder(context, order, (current) => applyBrokerSnapshot(current, row, readAt))
        : storeExternalOrder(db, session, row, readAt),
    WRITE_OPTIONS,
  );

  const listedOrderIds = new Set(matches.map(({ order }) => order?.id));
  await pMap(
    activeOrders.filter((order) => !listedOrderIds.has(order.id)),
    (order) => settleOrder(context, order, (current) => applyBookAbsence(current, readAt)),
    WRITE_OPTIONS,
  );
  return readAt;
}

/** For postbacks and the sweep, which leave the broker's rate limit to users who are waiting. */
export async function syncOrdersInBackground(
  context: ServerContext,
  userId: string,
): Promise<void> {
  await runWithOrderSession(
    context,
    userId,
    (session) => syncOrders(context, session),
    BACKGROUND_REQUEST_OPTIONS,
  );
}
