import { CallError } from '@candlewright/core/calls';
import { formatRupees } from '@candlewright/core/format';
import { parseInstrumentId, toExchangeDate } from '@candlewright/core/market';
import type { PushPayload } from '@candlewright/core/notifications';
import {
  applyFill,
  getExitSide,
  type PaperPosition,
  paperPositionSchema,
} from '@candlewright/core/portfolio';
import { COLLECTIONS } from '@candlewright/core/storage';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { openFeed } from '../market-data';
import { notifyUser } from '../notifications';
import { type ServerContext, updateAtomically } from '../platform';

const POSITION_CONCURRENCY = 10;
const QUOTE_MAX_AGE_MS = 60_000;

/** Returns null if there is no feed, or the broker no longer lists the contract. */
async function loadLastPrice(
  context: ServerContext,
  { userId, instrumentId }: PaperPosition,
): Promise<number | null> {
  try {
    const feed = await openFeed(context, userId);
    const { quotes } = await feed.loadQuotes([instrumentId], { maxAgeMs: QUOTE_MAX_AGE_MS });
    return quotes.get(instrumentId)?.lastPrice ?? null;
  } catch (error) {
    if (error instanceof CallError) return null;
    throw error;
  }
}

/** Without `lastPrice`, the open quantity closes at its cost and adds no P&L. */
function closePosition(
  position: PaperPosition,
  lastPrice: number | null,
  now: number,
): PaperPosition {
  const { qty, avgPrice, lotSize } = position;
  const fill = { side: getExitSide(qty), qty: Math.abs(qty), avgPrice: lastPrice ?? avgPrice };
  return { ...position, ...applyFill(position, fill, lotSize), settlement: 'done', updatedAt: now };
}

function describeSettlement(
  { symbol, realisedPnl }: PaperPosition,
  lastPrice: number | null,
): PushPayload {
  const price = lastPrice === null ? 'its cost, as no last price was available' : 'the last price';
  return {
    title: `${symbol} has expired`,
    body: `Your paper position was closed at ${price}. P&L: ${formatRupees(realisedPnl, { signed: true })}.`,
    path: '/portfolio?tab=paper',
  };
}

async function settleIfExpired(context: ServerContext, snapshot: DocumentSnapshot): Promise<void> {
  const position = paperPositionSchema.parse(snapshot.data());
  const now = context.clock.now();
  const today = toExchangeDate(now);
  const { expiry } = parseInstrumentId(position.instrumentId);
  if (expiry === undefined || expiry > today) return;

  const lastPrice = await loadLastPrice(context, position);
  // Until midnight, the next run can still get a price.
  if (lastPrice === null && expiry === today) return;

  const settledPosition = await updateAtomically<PaperPosition | null>(snapshot.ref, (data) => {
    const current = paperPositionSchema.optional().parse(data);
    if (current?.settlement !== 'pending') return { result: null };
    const fields = closePosition(current, lastPrice, now);
    return { fields, result: fields };
  });
  if (settledPosition) {
    await notifyUser(context, position.userId, describeSettlement(settledPosition, lastPrice));
  }
}

/** Closes paper positions whose contract expires today or has expired. Run it after every close. */
export async function settlePaperPositions(context: ServerContext): Promise<void> {
  const { docs } = await context.db
    .collection(COLLECTIONS.positions)
    .where('settlement', '==', 'pending')
    .get();
  await pMap(docs, (snapshot) => settleIfExpired(context, snapshot), {
    concurrency: POSITION_CONCURRENCY,
    stopOnError: false,
  });
}
