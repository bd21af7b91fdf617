import { formatInstrumentId } from '@candlewright/core/format';
import {
  type InstrumentId,
  parseInstrumentId,
  type Product,
  type Side,
} from '@candlewright/core/market';
import { getPriceRatioSince, type Split } from '@candlewright/core/market-data';
import { buildOrderId, createPaperOrder, type PlacementResult } from '@candlewright/core/orders';
import {
  applyFill,
  buildPaperPositionId,
  FLAT_BALANCE,
  getExitSide,
  type PaperPosition,
  paperPositionSchema,
  rescaleShares,
} from '@candlewright/core/portfolio';
import { COLLECTIONS } from '@candlewright/core/storage';

import { openFeed } from '../market-data';
import { readPlan } from '../plans';
import { type ServerContext, updateAtomically } from '../platform';

import { assertWithinPosition, isReduceOnly } from './exit-check';
import { findOrder, getOrderReference } from './order-store';

interface PaperFill {
  /** The idempotency key: a ticket's key, or a signal's id. */
  key: string;
  instrumentId: InstrumentId;
  lotSize: number;
  side: Side;
  /** Shares or lots; 1 or more. */
  qty: number;
  product: Product;
  isExit?: boolean;
  fillPrice: number;
  /** When `fillPrice` was quoted. A split since then rescales the fill. */
  pricedAt: number;
  limitPrice?: number | null;
  /** The signal is marked as acted on in the same commit. The caller checks that it is the user's. */
  signalId?: string;
}

async function loadSplits(
  context: ServerContext,
  userId: string,
  instrumentIds: readonly InstrumentId[],
): Promise<Map<InstrumentId, Split[]>> {
  const stockIds = instrumentIds.filter((id) => parseInstrumentId(id).exchange === 'NSE');
  if (stockIds.length === 0) return new Map();
  const feed = await openFeed(context, userId);
  return feed.checkSplits(stockIds);
}

function applySplits(position: PaperPosition, splits: readonly Split[]): PaperPosition {
  return rescaleShares(position, getPriceRatioSince(splits, position.updatedAt));
}

/**
 * Writes a complete paper order and its position in one commit, once per `key`. An exit, and
 * any fill with an expired plan, is refused unless it only reduces the position.
 */
export async function recordPaperFill(
  context: ServerContext,
  userId: string,
  fill: PaperFill,
): Promise<PlacementResult> {
  const { db, clock } = context;
  const { instrumentId, side, product, lotSize, signalId, isExit = false } = fill;
  const [plan, splitsByInstrument] = await Promise.all([
    readPlan(context, userId),
    loadSplits(context, userId, [instrumentId]),
  ]);
  const splits = splitsByInstrument.get(instrumentId) ?? [];
  const { qty, avgPrice } = rescaleShares(
    { qty: fill.qty, avgPrice: fill.fillPrice },
    getPriceRatioSince(splits, fill.pricedAt),
  );
  const positionId = buildPaperPositionId(userId, instrumentId, product);
  const reference = db.collection(COLLECTIONS.positions).doc(positionId);

  return updateAtomically<PlacementResult>(reference, async (data, batch) => {
    const existingOrder = await findOrder(db, buildOrderId(userId, fill.key));
    if (existingOrder) return { result: { order: existingOrder, isRepeat: true } };

    const balance = data ? applySplits(paperPositionSchema.parse(data), splits) : FLAT_BALANCE;
    if (isReduceOnly(plan, { isExit })) {
      const exitableQuantity = side === getExitSide(balance.qty) ? Math.abs(balance.qty) : 0;
      assertWithinPosition({ qty, isExit }, exitableQuantity);
    }

    const now = clock.now();
    const draft = { ...fill, qty, isExit, price: fill.limitPrice ?? null };
    const order = createPaperOrder(userId, draft, avgPrice, now);
    batch.create(getOrderReference(db, order.id), order);
    if (signalId) {
      const signalReference = db.collection(COLLECTIONS.signals).doc(signalId);
      batch.update(signalReference, { acted: true, orderId: order.id });
    }
    const nextBalance = applyFill(balance, { side, qty, avgPrice }, lotSize);
    const isFuture = parseInstrumentId(instrumentId).expiry !== undefined;
    const position: PaperPosition = {
      ...nextBalance,
      id: positionId,
      userId,
      paper: true,
      instrumentId,
      symbol: formatInstrumentId(instrumentId),
      product,
      lotSize,
      settlement: isFuture && nextBalance.qty !== 0 ? 'pending' : 'none',
      updatedAt: now,
    };
    return { fields: position, result: { order, isRepeat: false } };
  });
}

/** Restates the user's open paper positions after any split since they last changed. */
export async function rescalePaperPositions(context: ServerContext, userId: string): Promise<void> {
  const collection = context.db.collection(COLLECTIONS.positions);
  const { docs } = await collection.where('userId', '==', userId).get();
  const openPositions = docs
    .map((snapshot) => paperPositionSchema.parse(snapshot.data()))
    .filter(({ qty }) => qty !== 0);
  const instrumentIds = openPositions.map(({ instrumentId }) => instrumentId);
  const splitsByInstrument = await loadSplits(context, userId, instrumentIds);

  for (const { id, instrumentId } of openPositions) {
    const splits = splitsByInstrument.get(instrumentId) ?? [];
    if (splits.length === 0) continue;
    await updateAtomically(collection.doc(id), (data) => {
      const position = paperPositionSchema.optional().parse(data);
      const rescaled = position && applySplits(position, splits);
      if (rescaled === position) return { result: undefined };
      return { fields: { ...rescaled, updatedAt: context.clock.now() }, result: undefined };
    });
  }
}
