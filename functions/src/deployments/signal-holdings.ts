import { CallError } from '@candlewright/core/calls';
import {
  type DeploymentMode,
  deploymentModeSchema,
  type EntrySignal,
  entrySignalSchema,
  type SignalHolding,
} from '@candlewright/core/deployments';
import { DAY_MS, getOppositeSide } from '@candlewright/core/market';
import {
  isOrderInAccount,
  mayHaveFills,
  type Order,
  summarizeSignalOrders,
} from '@candlewright/core/orders';
import { type ExitOrder, getExitSide, paperPositionSchema } from '@candlewright/core/portfolio';
import { COLLECTIONS } from '@candlewright/core/storage';
import { orderBy, partition, uniq } from 'es-toolkit';

import { readBrokerLink, rethrowAsCallError } from '../broker-links';
import { listSignalOrders, readPortfolio, rescalePaperPositions } from '../orders';
import type { ServerContext } from '../platform';

import { getSignalReference, readEndTimes } from './deployment-store';

/** A broker can omit a holding while it settles, so its absence is final only after this long. */
const SETTLEMENT_DELAY_MS = 7 * DAY_MS;

/** What the orders placed from one entry signal and its exit signal add up to. */
interface EntryBalance {
  entry: EntrySignal;
  /** Those that have filled or still can. */
  entryOrders: Order[];
  quantity: number;
  workingExitQuantity: number;
  hasWorkingEntry: boolean;
  /** When the trade or its deployment ended; Infinity while it is watched. */
  endedAt: number;
}

function calculateBalance(
  entry: EntrySignal,
  orders: readonly Order[],
  deploymentEndedAt?: number,
): EntryBalance {
  const { filledQty, workingQty, standingOrder } = summarizeSignalOrders(orders, entry.id);
  const exitSummary = entry.exit && summarizeSignalOrders(orders, entry.exit.signalId);
  // An unresolved order may have filled, which the account's position decides.
  const unknownQuantity =
    standingOrder?.placement === 'unresolved' ? standingOrder.qty - standingOrder.filledQty : 0;
  const splitFactor = (entry.exit?.quantity ?? entry.quantity) / entry.quantity;
  return {
    entry,
    entryOrders: orders.filter((order) => order.signalId === entry.id && mayHaveFills(order)),
    quantity:
      Math.round((filledQty + unknownQuantity) * splitFactor) - (exitSummary?.filledQty ?? 0),
    workingExitQuantity: exitSummary?.workingQty ?? 0,
    hasWorkingEntry: workingQty > 0,
    endedAt: entry.exit?.at ?? deploymentEndedAt ?? Infinity,
  };
}

async function readBalances(
  { db }: ServerContext,
  userId: string,
  mode: DeploymentMode,
): Promise<EntryBalance[]> {
  const { docs } = await db
    .collection(COLLECTIONS.signals)
    .where('userId', '==', userId)
    .where('mode', '==', mode)
    .where('acted', '==', true)
    .where('isSettled', '==', false)
    .get();
  const entries = docs.map((snapshot) => entrySignalSchema.parse(snapshot.data()));
  const signalIds = entries.flatMap(({ id, exit }) => (exit ? [id, exit.signalId] : [id]));
  const [orders, endTimes] = await Promise.all([
    listSignalOrders(db, userId, signalIds),
    readEndTimes(
      db,
      uniq(entries.filter(({ exit }) => !exit).map(({ deploymentId }) => deploymentId)),
    ),
  ]);
  const balances = entries.map((entry) =>
    calculateBalance(entry, orders, endTimes.get(entry.deploymentId)),
  );
  // A sale made elsewhere is taken to close the trade that ended first.
  return orderBy(balances, ['endedAt', ({ entry }) => entry.at], ['desc', 'desc']);
}

async function readPaperExits(
  context: ServerContext,
  userId: string,
  balances: readonly EntryBalance[],
): Promise<ExitOrder[]> {
  const hasSplit = balances.some(
    ({ entry }) => entry.exit && entry.exit.quantity !== entry.quantity,
  );
  if (hasSplit) await rescalePaperPositions(context, userId);
  const { docs } = await context.db
    .collection(COLLECTIONS.positions)
    .where('userId', '==', userId)
    .get();
  return docs
    .map((snapshot) => paperPositionSchema.parse(snapshot.data()))
    .map(({ instrumentId, product, qty }) => ({
      instrumentId,
      product,
      side: getExitSide(qty),
      qty: Math.abs(qty),
    }));
}

/** Returns null if the broker cannot be asked. */
async function readBrokerExits(
  context: ServerContext,
  userId: string,
): Promise<ExitOrder[] | null> {
  try {
    const { positions, holdings } = await readPortfolio(context, userId).catch(rethrowAsCallError);
    return [...positions, ...holdings].flatMap(({ exit }) => exit ?? []);
  } catch (error) {
    if (error instanceof CallError) return null;
    throw error;
  }
}

/** Shares what the account holds among `balances` in their order, since the user can exit elsewhere. */
function allocateHoldings(
  balances: readonly EntryBalance[],
  accountExits: readonly ExitOrder[] | null,
): SignalHolding[] {
  const unallocatedByKey = new Map<string, number>();
  for (const { instrumentId, side, product, qty } of accountExits ?? []) {
    const key = `${instrumentId}/${side}/${product}`;
    unallocatedByKey.set(key, (unallocatedByKey.get(key) ?? 0) + qty);
  }
  return balances.flatMap(({ entry, workingExitQuantity, ...balance }) => {
    const { deploymentId, instrumentId } = entry;
    const key = `${instrumentId}/${getOppositeSide(entry.side)}/${entry.product}`;
    // An account's exits leave out what working orders cover, which is still held.
    const availableQuantity = (unallocatedByKey.get(key) ?? 0) + workingExitQuantity;
    const isConfirmed = accountExits !== null;
    const quantity = isConfirmed ? Math.min(balance.quantity, availableQuantity) : balance.quantity;
    if (quantity <= 0) return [];
    unallocatedByKey.set(key, availableQuantity - quantity);
    const exitSignalId = entry.exit?.signalId ?? null;
    return [
      { deploymentId, entrySignalId: entry.id, exitSignalId, instrumentId, quantity, isConfirmed },
    ];
  });
}

async function findHoldings(
  context: ServerContext,
  userId: string,
  mode: DeploymentMode,
  balances: readonly EntryBalance[],
): Promise<SignalHolding[]> {
  if (balances.length === 0) return [];
  if (mode === 'paper')
    return allocateHoldings(balances, await readPaperExits(context, userId, balances));

  const [link, exits] = await Promise.all([
    readBrokerLink(context.db, userId),
    readBrokerExits(context, userId),
  ]);
  // The linked account's portfolio says nothing about an entry that was filled in another account.
  const [linkedBalances, unlinkedBalances] = partition(balances, ({ entryOrders }) =>
    entryOrders.some((order) => link !== null && isOrderInAccount(order, link)),
  );
  const recentUnlinkedBalances = unlinkedBalances.filter(
    ({ endedAt }) => context.clock.now() - endedAt <= SETTLEMENT_DELAY_MS,
  );
  return [
    ...allocateHoldings(linkedBalances, exits),
    ...allocateHoldings(recentUnlinkedBalances, null),
  ];
}

/** Keeps the query of unsettled entries short. */
async function markSettled(
  { db, clock }: ServerContext,
  balances: readonly EntryBalance[],
  holdings: readonly SignalHolding[],
): Promise<void> {
  const heldEntryIds = new Set(holdings.map(({ entrySignalId }) => entrySignalId));
  const settledBalances = balances.filter(({ entry, quantity, hasWorkingEntry, endedAt }) => {
    if (endedAt === Infinity || hasWorkingEntry || heldEntryIds.has(entry.id)) return false;
    return quantity <= 0 || clock.now() - endedAt > SETTLEMENT_DELAY_MS;
  });
  await Promise.all(
    settledBalances.map(({ entry }) =>
      getSignalReference(db, entry.id).update({ isSettled: true }),
    ),
  );
}

export async function listModeHoldings(
  context: ServerContext,
  userId: string,
  mode: DeploymentMode,
): Promise<SignalHolding[]> {
  const balances = await readBalances(context, userId, mode);
  const openBalances = balances.filter(({ quantity }) => quantity > 0);
  const holdings = await findHoldings(context, userId, mode, openBalances);
  await markSettled(context, balances, holdings);
  return holdings;
}

/** Lists what the user really holds from each entry signal that they acted on. */
export async function listSignalHoldings(
  context: ServerContext,
  userId: string,
): Promise<SignalHolding[]> {
  const holdingsByMode = await Promise.all(
    deploymentModeSchema.options.map((mode) => listModeHoldings(context, userId, mode)),
  );
  return holdingsByMode.flat();
}
