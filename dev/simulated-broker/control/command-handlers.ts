import { isMarketOpen } from '@candlewright/core/calendar';
import type { InstrumentId } from '@candlewright/core/market';

import type { Simulation } from '../gateway';
import { type Bar, getSchedule, type Listing, type StockListing } from '../market';

import { createAccountRecord } from './account-record';
import type { CommandHandlers } from './commands';
import { createFlatBarsUntilClose, createScriptedBars } from './scripted-bars';

function getListingId(listing: Listing): string {
  return listing.id;
}

export function createCommandHandlers(simulation: Simulation): CommandHandlers {
  const { clock, market, orders, sessions, faults, rateLimiter, requestCounter } = simulation;

  function getListing(instrumentId: InstrumentId): Listing {
    const listing = market.findListing(getListingId, instrumentId);
    if (!listing) throw new Error(`instrumentId ${instrumentId} is not listed`);
    return listing;
  }

  function getStockListing(instrumentId: InstrumentId): StockListing {
    const listing = getListing(instrumentId);
    if (listing.kind !== 'stock') throw new Error(`instrumentId ${instrumentId} is not a stock`);
    return listing;
  }

  function replaceMinuteBars(listing: Listing, bars: Bar[]): void {
    market.editPrices(listing, (source) => source.replaceMinuteBars(listing, bars));
    // A later command may replace these minutes again before the matching timer has seen them.
    orders.advanceAllAccounts();
  }

  return {
    issueLoginCode: (account) => sessions.issueLoginCode(account),
    issueAccessToken: (account) => sessions.issueToken(account),
    expireTokens: (account) => {
      for (const session of sessions.listActiveSessions(account)) sessions.expireSession(session);
    },
    setFunds: ({ amount, ...account }) => {
      orders.getAccount(account).cash = { equity: amount, commodity: amount };
    },
    setHoldings: ({ holdings, ...account }) => {
      orders.getAccount(account).holdings = holdings.map((holding) => ({
        listing: getStockListing(holding.instrumentId),
        settledQuantity: holding.quantity,
        t1Quantity: holding.t1Quantity,
        averagePrice: holding.averagePrice,
      }));
    },
    setDepositoryAuthority: ({ hasAuthority, ...account }) => {
      orders.getAccount(account).hasDepositoryAuthority = hasAuthority;
    },
    queueOrderOutcomes: ({ outcomes, ...account }) => {
      orders.getAccount(account).queuedOutcomes.push(...outcomes);
    },
    releaseOrders: (account) => {
      orders.releaseOrders(orders.getAccount(account));
    },
    placeExternalOrder: ({ instrumentId, side, product, quantity, price, ...account }) => {
      const listing = getListing(instrumentId);
      const order = orders.placeOrder(orders.getAccount(account), {
        listing,
        side,
        product,
        quantity,
        type: price ? 'limit' : 'market',
        price: price ?? 0,
        triggerPrice: 0,
        validity: 'DAY',
        isAfterMarket: !isMarketOpen(getSchedule(listing), clock.now()),
        isExternal: true,
        tag: null,
      });
      return { orderId: order.id };
    },
    readAccount: (account) => createAccountRecord(simulation, orders.getAccount(account)),

    listInstrumentIds: () => market.getListings().map(getListingId),
    getLastPrice: ({ instrumentId }) => market.getLastPrice(getListing(instrumentId)),
    scriptPrices: ({ instrumentId, startTime, bars }) => {
      const listing = getListing(instrumentId);
      replaceMinuteBars(listing, createScriptedBars(listing, startTime, bars));
    },
    setPrice: ({ instrumentId, price }) => {
      const listing = getListing(instrumentId);
      replaceMinuteBars(listing, createFlatBarsUntilClose(listing, clock.now(), price));
    },
    applySplit: ({ instrumentId, ratio }) => {
      const listing = getStockListing(instrumentId);
      market.editPrices(listing, (source) => source.applySplit(listing, ratio));
      orders.splitHoldings(listing, ratio);
    },
    resetPrices: ({ instrumentId }) => {
      const listing = getListing(instrumentId);
      market.editPrices(listing, (source) => source.clearEdits(listing));
    },

    addFault: (fault) => {
      faults.addFault(fault);
    },
    clearFaults: (filter) => {
      faults.clearFaults(filter);
    },
    getRequestCounts: (filter) => requestCounter.getCounts(filter),
    setRateLimits: ({ isEnabled, account }) => {
      rateLimiter.setEnabled(isEnabled, account);
    },
  };
}
