import { zip } from 'es-toolkit';
import { Hono } from 'hono';
import { html } from 'hono/html';

import { APP_CREDENTIALS, PATH_PREFIXES } from '../broker-settings';
import {
  type BrokerEnv,
  createSecret,
  createSuccessReply,
  DECISION_BUTTONS,
  getNextOccurrence,
  type Guard,
  readFormBody,
  renderMessagePage,
  renderPage,
  type Simulation,
} from '../gateway';
import type { StockListing } from '../market';
import { type Account, getOpeningQuantity } from '../trading';

import { createInputError } from './protocol';

const AUTHORISATION_EXPIRY = '17:30';
const API_PATH = `${PATH_PREFIXES.kiteApi}/portfolio/holdings/authorise`;
const PAGE_PATH =
  `${PATH_PREFIXES.kiteLogin}/connect/portfolio/authorise/holdings/:apiKey/:requestId` as const;

interface Sale {
  listing: StockListing;
  quantity: number;
}

/** The depository's authorisation of a sale: an API call, then a page on the login host. */
export function createAuthorisationRoutes({ clock }: Simulation, guard: Guard): Hono<BrokerEnv> {
  const routes = new Hono<BrokerEnv>();
  const pendingRequests = new Map<string, { account: Account; sales: Sale[] }>();

  routes.post(API_PATH, guard('holdings'), async ({ req: request, var: { account } }) => {
    const sales = readSales(account, await readFormBody(request));
    const requestId = createSecret();
    pendingRequests.set(requestId, { account, sales });
    return createSuccessReply({ request_id: requestId });
  });

  routes.on(['GET', 'POST'], PAGE_PATH, async (context) => {
    const { apiKey, requestId } = context.req.param();
    const pendingRequest = pendingRequests.get(requestId);
    if (!pendingRequest || apiKey !== APP_CREDENTIALS.kite.apiKey) {
      const message = 'This request is unknown or finished. Start again from the app.';
      return context.html(renderMessagePage('kite', 'Cannot authorise', message), 404);
    }
    if (context.req.method !== 'POST') return context.html(renderForm(pendingRequest.sales));

    const isAllowed = (await readFormBody(context.req)).get('decision') !== 'deny';
    if (isAllowed) {
      const expiresAt = getNextOccurrence(AUTHORISATION_EXPIRY, clock.now());
      for (const { listing, quantity } of pendingRequest.sales) {
        pendingRequest.account.saleAuthorisations.set(listing.isin, { quantity, expiresAt });
      }
    }
    pendingRequests.delete(requestId);
    const status = isAllowed ? 'success' : 'error';
    return context.redirect(`${context.req.path}/finish?status=${status}`, 303);
  });

  routes.get(`${PAGE_PATH}/finish`, (context) => {
    const isAuthorised = context.req.query('status') === 'success';
    const heading = isAuthorised ? 'Sale authorised' : 'Sale not authorised';
    return context.html(
      renderMessagePage('kite', heading, 'Close this page to return to the app.'),
    );
  });

  return routes;
}

/** Without `isin` and `quantity` pairs, the request covers every holding. */
function readSales({ holdings }: Account, form: URLSearchParams): Sale[] {
  const pairs = zip(form.getAll('isin'), form.getAll('quantity').map(Number));
  if (pairs.length === 0) {
    return holdings.map((holding) => ({ ...holding, quantity: getOpeningQuantity(holding) }));
  }
  return pairs.map(([isin, quantity]) => {
    const holding = holdings.find(({ listing }) => listing.isin === isin);
    if (!holding) throw createInputError(`No holding has the \`isin\` ${isin}.`);
    if (!Number.isInteger(quantity) || quantity <= 0) throw createInputError('Invalid `quantity`.');
    return { listing: holding.listing, quantity };
  });
}

function renderForm(sales: Sale[]): ReturnType<typeof renderPage> {
  return renderPage(
    'kite',
    'Authorise the sale of your shares',
    html`<form method="post">
      <p>The real depository asks for your TPIN here. The authorisation lasts until 5:30 pm.</p>
      <ul>
        ${sales.map(({ listing, quantity }) => html`<li>${quantity} × ${listing.symbol}</li>`)}
      </ul>
      ${DECISION_BUTTONS}
    </form>`,
  );
}
