import type { UpstoxSettings } from '../../platform';
import type { Broker, BrokerAccess } from '../broker';
import type { HttpClient } from '../http-client';

import { createUpstoxClient } from './upstox-client';
import { fetchInstruments } from './upstox-instruments';
import { UPSTOX_LIMITS } from './upstox-limits';
import { fetchCandles, fetchQuotes } from './upstox-market-data';
import { fetchOrders } from './upstox-order-book';
import { cancelOrder, modifyOrder, placeOrder } from './upstox-order-entry';
import { fetchFunds, fetchHoldings, fetchPositions } from './upstox-portfolio';
import {
  buildConsentUrl,
  createSession,
  endSession,
  parsePostback,
  parseRedirect,
} from './upstox-session';

/** `redirectUrl` must equal the one registered for the Upstox app. */
export function createUpstoxBroker(settings: UpstoxSettings, redirectUrl: string): Broker {
  const createClient = (access: BrokerAccess): HttpClient => createUpstoxClient(settings, access);

  return {
    id: 'upstox',
    limits: UPSTOX_LIMITS,

    buildConsentUrl: (state) => buildConsentUrl(settings, redirectUrl, state),
    parseRedirect,
    createSession: (request) => createSession(settings, redirectUrl, request),
    endSession: (access) => endSession(createClient(access)),

    fetchInstruments: (acquirePermit) => fetchInstruments(settings, acquirePermit),
    hasContinuousHistory: () => false,
    fetchCandles: (access, request) => fetchCandles(createClient(access), request),
    fetchQuotes: (access, instruments) => fetchQuotes(createClient(access), instruments),

    placeOrder: (access, request) => placeOrder(createClient(access), request),
    modifyOrder: (access, modification) => modifyOrder(createClient(access), modification),
    cancelOrder: (access, brokerOrderId) => cancelOrder(createClient(access), brokerOrderId),
    fetchOrders: (access, master) => fetchOrders(createClient(access), master),
    parsePostback,

    fetchPositions: (access, master) => fetchPositions(createClient(access), master),
    fetchHoldings: (access, master) => fetchHoldings(createClient(access), master),
    fetchFunds: (access) => fetchFunds(createClient(access)),
    // Upstox has no API for this.
    startHoldingsAuthorisation: () => Promise.resolve(null),
  };
}
