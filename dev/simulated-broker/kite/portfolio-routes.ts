import { Hono } from 'hono';
import { z } from 'zod';

import { type BrokerEnv, createSuccessReply, type Guard, type Simulation } from '../gateway';
import type { Market } from '../market';
import {
  type Account,
  addTotals,
  computeFunds,
  createTotals,
  type Funds,
  getAveragePrices,
  getOpeningQuantity,
  getProfit,
  getSoldQuantity,
  type Holding,
  NO_TRADES,
  type Position,
} from '../trading';

import { formatInstrument } from './order-format';
import { parseFields } from './protocol';

const segmentPathSchema = z.object({ segment: z.enum(['equity', 'commodity']).optional() });

export function createPortfolioRoutes({ market }: Simulation, guard: Guard): Hono<BrokerEnv> {
  const routes = new Hono<BrokerEnv>();

  routes.get('/portfolio/positions', guard('positions'), ({ var: { account } }) =>
    createSuccessReply({
      net: account.positions.map((position) => formatPosition(position, market)),
      day: account.positions
        .filter(({ today }) => today.buyQuantity + today.sellQuantity > 0)
        .map((position) => formatPosition({ ...position, overnight: NO_TRADES }, market)),
    }),
  );

  routes.get('/portfolio/holdings', guard('holdings'), ({ var: { account } }) =>
    createSuccessReply(account.holdings.map((holding) => formatHolding(account, holding, market))),
  );

  routes.get('/user/margins/:segment?', guard('funds'), ({ req: request, var: { account } }) => {
    const { segment } = parseFields(segmentPathSchema, request.param());
    const margins = {
      equity: formatMargins(computeFunds(account, 'equity', market)),
      commodity: formatMargins(computeFunds(account, 'commodity', market)),
    };
    return createSuccessReply(segment ? margins[segment] : margins);
  });

  return routes;
}

function formatPosition(position: Position, market: Market): object {
  const { listing, overnight, today } = position;
  const { multiplier } = listing;
  const { lastPrice = 0, previousClose = 0 } = market.findQuote(listing) ?? {};
  const totals = addTotals(overnight, today);
  const overnightQuantity = overnight.buyQuantity - overnight.sellQuantity;
  const markedTotals = addTotals(createTotals(listing, overnightQuantity, previousClose), today);
  const prices = getAveragePrices(totals, multiplier);
  const dayPrices = getAveragePrices(today, multiplier);
  const profit = getProfit(totals, lastPrice, multiplier);
  return {
    ...formatInstrument(listing, position.product),
    quantity: totals.buyQuantity - totals.sellQuantity,
    overnight_quantity: overnightQuantity,
    multiplier,
    average_price: position.averagePrice,
    close_price: overnightQuantity === 0 ? 0 : previousClose,
    last_price: lastPrice,
    value: totals.sellValue - totals.buyValue,
    pnl: profit,
    m2m: getProfit(markedTotals, lastPrice, multiplier),
    // Kite reports even a closed position's profit as unrealised.
    unrealised: profit,
    realised: 0,
    buy_quantity: totals.buyQuantity,
    buy_price: prices.buy,
    buy_value: totals.buyValue,
    buy_m2m: markedTotals.buyValue,
    sell_quantity: totals.sellQuantity,
    sell_price: prices.sell,
    sell_value: totals.sellValue,
    sell_m2m: markedTotals.sellValue,
    day_buy_quantity: today.buyQuantity,
    day_buy_price: dayPrices.buy,
    day_buy_value: today.buyValue,
    day_sell_quantity: today.sellQuantity,
    day_sell_price: dayPrices.sell,
    day_sell_value: today.sellValue,
  };
}

/** `quantity` and `t1_quantity` are net of today's sales, which `used_quantity` counts. */
function formatHolding(account: Account, holding: Holding, market: Market): object {
  const { listing, settledQuantity, averagePrice } = holding;
  const { lastPrice = 0, previousClose = 0 } = market.findQuote(listing) ?? {};
  const soldQuantity = getSoldQuantity(account, listing);
  const quantity = Math.max(0, settledQuantity - soldQuantity);
  return {
    ...formatInstrument(listing, 'delivery'),
    isin: listing.isin,
    price: 0,
    quantity,
    used_quantity: soldQuantity,
    t1_quantity: getOpeningQuantity(holding) - soldQuantity - quantity,
    realised_quantity: settledQuantity,
    authorised_quantity: account.saleAuthorisations.get(listing.isin)?.quantity ?? 0,
    opening_quantity: getOpeningQuantity(holding),
    short_quantity: 0,
    collateral_quantity: 0,
    collateral_type: '',
    discrepancy: false,
    average_price: averagePrice,
    last_price: lastPrice,
    close_price: previousClose,
    pnl: (lastPrice - averagePrice) * quantity,
    day_change: lastPrice - previousClose,
    day_change_percentage: previousClose && (lastPrice / previousClose - 1) * 100,
    mtf: { quantity: 0, used_quantity: 0, average_price: 0, value: 0, initial_margin: 0 },
  };
}

function formatMargins(funds: Funds): object {
  return {
    enabled: true,
    net: funds.available,
    available: {
      adhoc_margin: 0,
      cash: funds.openingBalance,
      opening_balance: funds.openingBalance,
      live_balance: funds.available,
      collateral: 0,
      intraday_payin: 0,
    },
    utilised: {
      debits: funds.usedMargin - funds.realisedProfit,
      exposure: 0,
      m2m_realised: -funds.realisedProfit,
      m2m_unrealised: 0,
      option_premium: 0,
      payout: 0,
      span: 0,
      holding_sales: 0,
      turnover: 0,
      liquid_collateral: 0,
      stock_collateral: 0,
      delivery: 0,
    },
  };
}
