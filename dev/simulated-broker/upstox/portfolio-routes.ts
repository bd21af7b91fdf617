import { round } from 'es-toolkit';
import { Hono } from 'hono';

import { type BrokerEnv, createSuccessReply, type Guard, type Simulation } from '../gateway';
import type { Market } from '../market';
import {
  type Account,
  addTotals,
  computeFunds,
  type Funds,
  getAveragePrices,
  getOfferedQuantity,
  getOpeningQuantity,
  getProfit,
  getSoldQuantity,
  type Holding,
  type Position,
} from '../trading';

import { formatInstrument } from './order-format';
import { assertServiceHours, INVALID_INPUT_CODE, UpstoxError } from './protocol';

const FUNDS_CLOSED_CODE = 'UDAPI100072';

export function createPortfolioRoutes(
  { market, clock }: Simulation,
  guard: Guard,
): Hono<BrokerEnv> {
  const routes = new Hono<BrokerEnv>();

  routes.get('/v2/portfolio/short-term-positions', guard('positions'), ({ var: { account } }) =>
    createSuccessReply(account.positions.map((position) => formatPosition(position, market))),
  );

  routes.get('/v2/portfolio/long-term-holdings', guard('holdings'), ({ var: { account } }) =>
    createSuccessReply(account.holdings.map((holding) => formatHolding(account, holding, market))),
  );

  routes.get('/v2/user/get-funds-and-margin', guard('funds'), ({ var: { account } }) => {
    assertServiceHours(clock.now(), FUNDS_CLOSED_CODE);
    return createSuccessReply({
      equity: formatFunds(computeFunds(account, 'equity', market)),
      commodity: formatFunds(computeFunds(account, 'commodity', market)),
    });
  });

  routes.get('/v3/user/get-funds-and-margin', guard('funds'), (context) => {
    assertServiceHours(clock.now(), FUNDS_CLOSED_CODE);
    if (context.req.header('Api-Version') !== '3.0') {
      throw new UpstoxError(400, INVALID_INPUT_CODE, 'The Api-Version header must be 3.0');
    }
    const total = computeFunds(context.var.account, 'equity', market).available;
    return createSuccessReply({
      available_to_trade: { total, cash_available_to_trade: { total } },
    });
  });

  return routes;
}

function formatPosition(position: Position, market: Market): object {
  const { listing, overnight, today, realisedProfit } = position;
  const { multiplier } = listing;
  const { lastPrice = 0, previousClose = 0 } = market.findQuote(listing) ?? {};
  const totals = addTotals(overnight, today);
  const overnightQuantity = overnight.buyQuantity - overnight.sellQuantity;
  const prices = getAveragePrices(totals, multiplier);
  const dayPrices = getAveragePrices(today, multiplier);
  const profit = getProfit(totals, lastPrice, multiplier);
  return {
    ...formatInstrument(listing, position.product),
    quantity: position.quantity,
    overnight_quantity: overnightQuantity,
    multiplier,
    // Upstox can leave this at 0 for a position opened today.
    average_price: overnightQuantity === 0 ? 0 : position.averagePrice,
    buy_price: prices.buy,
    sell_price: prices.sell,
    buy_value: totals.buyValue,
    sell_value: totals.sellValue,
    day_buy_quantity: today.buyQuantity,
    day_buy_price: dayPrices.buy,
    day_buy_value: today.buyValue,
    day_sell_quantity: today.sellQuantity,
    day_sell_price: dayPrices.sell,
    day_sell_value: today.sellValue,
    last_price: lastPrice,
    close_price: previousClose,
    pnl: round(profit, 2),
    realised: round(realisedProfit, 2),
    unrealised: round(profit - realisedProfit, 2),
  };
}

/** `quantity` includes T1 shares and today's sales, which `cnc_used_quantity` counts. */
function formatHolding(account: Account, holding: Holding, market: Market): object {
  const { listing, averagePrice } = holding;
  const { lastPrice = 0, previousClose = 0 } = market.findQuote(listing) ?? {};
  const quantity = getOpeningQuantity(holding);
  return {
    ...formatInstrument(listing, 'delivery'),
    isin: listing.isin,
    company_name: listing.name.toUpperCase(),
    quantity,
    t1_quantity: holding.t1Quantity,
    cnc_used_quantity: getSoldQuantity(account, listing) + getOfferedQuantity(account, listing),
    collateral_quantity: 0,
    average_price: averagePrice,
    last_price: lastPrice,
    close_price: previousClose,
    pnl: round((lastPrice - averagePrice) * quantity, 2),
  };
}

function formatFunds(funds: Funds): object {
  return {
    used_margin: funds.usedMargin,
    payin_amount: 0,
    span_margin: 0,
    adhoc_margin: 0,
    notional_cash: 0,
    available_margin: funds.available,
    exposure_margin: 0,
  };
}
