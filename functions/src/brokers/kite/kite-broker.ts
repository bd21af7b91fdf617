import type { KiteSettings } from '../../platform';
import type { Broker } from '../broker';
import type { ClientCredentials, HttpClient } from '../http-client';

import { createKiteClient } from './kite-client';
import { fetchInstruments } from './kite-instruments';
import { KITE_LIMITS } from './kite-limits';
import { fetchCandles, fetchQuotes, hasContinuousHistory } from './kite-market-data';
import { fetchOrders } from './kite-order-book';
import { cancelOrder, modifyOrder, placeOrder } from './kite-order-entry';
import {
  fetchFunds,
  fetchHoldings,
  fetchPositions,
  startHoldingsAuthorisation,
} from './kite-portfolio';
import {
  buildConsentUrl,
  createSession,
  endSession,
  parsePostback,
  parseRedirect,
} from './kite-session';

export function createKiteBroker(settings: KiteSettings): Broker {
  const createClient = (credentials: ClientCredentials): HttpClient =>
    createKiteClient(settings, credentials);

  return {
    id: 'kite',
    limits: KITE_LIMITS,

    buildConsentUrl: (state) => buildConsentUrl(settings, state),
    parseRedirect,
    createSession: (request) => createSession(settings, request),
    endSession: (access) => endSession(settings, access),

    fetchInstruments: (acquirePermit) => fetchInstruments(createClient({ acquirePermit })),
    hasContinuousHistory,
    fetchCandles: (access, request) => fetchCandles(createClient(access), request),
    fetchQuotes: (access, instruments) => fetchQuotes(createClient(access), instruments),

    placeOrder: (access, request) => placeOrder(createClient(access), request),
    modifyOrder: (access, modification) => modifyOrder(createClient(access), modification),
    cancelOrder: (access, brokerOrderId) => cancelOrder(createClient(access), brokerOrderId),
    fetchOrders: (access, master) => fetchOrders(createClient(access), master),
    parsePostback: (rawBody) => parsePostback(settings, rawBody),

    fetchPositions: (access, master) => fetchPositions(createClient(access), master),
    fetchHoldings: (access, master) => fetchHoldings(createClient(access), master),
    fetchFunds: (access) => fetchFunds(createClient(access)),
    startHoldingsAuthorisation: (access, holdings) =>
      startHoldingsAuthorisation(settings, access, holdings),
  };
}
