import { sortBy, sumBy } from 'es-toolkit';

import {
  type BrokerProduct,
  calculateHoldingPnl,
  calculatePositionPnl,
  type InstrumentReference,
} from '../brokers';
import { formatInstrumentId } from '../format';
import {
  addExchangeDays,
  type ExchangeDate,
  getDayStart,
  type InstrumentId,
  parseInstrumentId,
  toExchangeDate,
} from '../market';

import { type ExitOrder, getExitSide, isHoldingSale, type Portfolio } from './exits';
import { calculatePaperPnl, type PaperPosition } from './paper-position';

/** An expiry closes a paper position at night, so its result stays listed for a while. */
const EXPIRED_CONTRACT_DISPLAY_DAYS = 7;

/** A position, a holding or a paper position, valued at the latest price. */
export interface PortfolioRow {
  key: string;
  state: 'open' | 'closed' | 'soldFromHoldings' | 'expired';
  instrumentId: InstrumentId | null;
  symbol: string;
  /** Null for a holding. */
  product: BrokerProduct | null;
  /** Negative when short. */
  qty: number;
  unsettledQty: number;
  /** What active orders are already closing. */
  exitingQty: number;
  avgPrice: number | null;
  lastPrice: number | null;
  pnl: number | null;
  exit: ExitOrder | null;
}

type LastPrices = ReadonlyMap<InstrumentId, { lastPrice: number }>;

function getDisplaySymbol({ instrumentId, brokerSymbol }: InstrumentReference): string {
  return instrumentId ? formatInstrumentId(instrumentId) : brokerSymbol;
}

function findLastPrice(quotes: LastPrices, instrumentId: InstrumentId | null): number | undefined {
  return instrumentId === null ? undefined : quotes.get(instrumentId)?.lastPrice;
}

/** By name, so that rows do not move under the user's finger as prices change. */
function sortRows(rows: PortfolioRow[]): PortfolioRow[] {
  return sortBy(rows, [({ state }) => Number(state !== 'open'), 'symbol', 'key']);
}

export function buildPositionRows({ positions }: Portfolio, quotes: LastPrices): PortfolioRow[] {
  const rows = positions.map((position): PortfolioRow => {
    const { instrumentId, product, quantity } = position;
    const canReprice = position.multiplier !== null && position.lastPrice !== null;
    const quotedPrice = canReprice ? findLastPrice(quotes, instrumentId) : undefined;
    const row: PortfolioRow = {
      key: `${position.brokerExchange}:${position.brokerSymbol}:${product}`,
      state: quantity === 0 ? 'closed' : 'open',
      instrumentId,
      symbol: getDisplaySymbol(position),
      product,
      qty: quantity,
      unsettledQty: 0,
      exitingQty: position.exit ? Math.abs(quantity) - position.exit.qty : 0,
      avgPrice: position.averagePrice,
      lastPrice: quotedPrice ?? position.lastPrice,
      pnl: quotedPrice === undefined ? position.pnl : calculatePositionPnl(position, quotedPrice),
      exit: position.exit,
    };
    // Brokers value such a sale as a short, which is neither a gain nor a loss to the seller.
    return isHoldingSale(position) ? { ...row, state: 'soldFromHoldings', pnl: null } : row;
  });
  return sortRows(rows);
}

export function buildHoldingRows({ holdings }: Portfolio, quotes: LastPrices): PortfolioRow[] {
  const rows = holdings
    .filter(({ quantity }) => quantity > 0)
    .map((holding): PortfolioRow => {
      const lastPrice = findLastPrice(quotes, holding.instrumentId) ?? holding.lastPrice;
      return {
        key: `${holding.brokerExchange}:${holding.brokerSymbol}`,
        state: 'open',
        instrumentId: holding.instrumentId,
        symbol: getDisplaySymbol(holding),
        product: null,
        qty: holding.quantity,
        unsettledQty: holding.unsettledQuantity,
        exitingQty: holding.exit ? holding.sellableQuantity - holding.exit.qty : 0,
        avgPrice: holding.averagePrice,
        lastPrice,
        pnl: calculateHoldingPnl(holding, lastPrice),
        exit: holding.exit,
      };
    });
  return sortRows(rows);
}

function hasExpiredBefore({ instrumentId }: PaperPosition, date: ExchangeDate): boolean {
  const { expiry } = parseInstrumentId(instrumentId);
  return expiry !== undefined && expiry < date;
}

/** Lists open paper positions, those closed on the date of `now`, and those that expired lately. */
export function buildPaperRows(
  positions: readonly PaperPosition[],
  quotes: LastPrices,
  now: number,
): PortfolioRow[] {
  const today = toExchangeDate(now);
  const oldestListedExpiry = addExchangeDays(today, -EXPIRED_CONTRACT_DISPLAY_DAYS);
  const rows = positions
    .filter(
      ({ qty, settlement, updatedAt }) =>
        qty !== 0 || settlement === 'done' || updatedAt >= getDayStart(now),
    )
    .filter((position) => !hasExpiredBefore(position, oldestListedExpiry))
    .map((position): PortfolioRow => {
      const { id, instrumentId, symbol, product, qty, avgPrice } = position;
      const lastPrice = findLastPrice(quotes, instrumentId) ?? null;
      const pnl = calculatePaperPnl(position, lastPrice);
      const row = {
        key: id,
        instrumentId,
        symbol,
        product,
        qty,
        unsettledQty: 0,
        exitingQty: 0,
        avgPrice,
        lastPrice,
        pnl,
      };
      if (position.settlement === 'done') return { ...row, state: 'expired', exit: null };
      if (qty === 0) return { ...row, state: 'closed', exit: null };
      if (hasExpiredBefore(position, today)) return { ...row, state: 'expired', exit: null };
      const exit = { instrumentId, side: getExitSide(qty), product, qty: Math.abs(qty) };
      return { ...row, state: 'open', exit };
    });
  return sortRows(rows);
}

interface PortfolioTotals {
  /** Null if no row can be valued. */
  pnl: number | null;
  /** Rows that `pnl` leaves out for lack of a price or a cost. */
  unvaluedCount: number;
}

export function sumRows(rows: readonly PortfolioRow[]): PortfolioTotals {
  const countedRows = rows.filter(({ state }) => state !== 'soldFromHoldings');
  const unvaluedCount = countedRows.filter(({ pnl }) => pnl === null).length;
  const hasValuedRow = unvaluedCount < countedRows.length;
  return { pnl: hasValuedRow ? sumBy(countedRows, ({ pnl }) => pnl ?? 0) : null, unvaluedCount };
}

/** Returns the cost of the holdings that have a P&L, so that the two figures agree. */
export function sumHoldingCost(rows: readonly PortfolioRow[]): number {
  return sumBy(rows, ({ qty, avgPrice, pnl }) =>
    avgPrice === null || pnl === null ? 0 : qty * avgPrice,
  );
}
