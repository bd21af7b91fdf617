import { Hono } from 'hono';
import { z } from 'zod';

import { APP_CREDENTIALS } from '../broker-settings';
import {
  type BrokerEnv,
  createConsentRoutes,
  createSuccessReply,
  type Guard,
  readFormBody,
  type Simulation,
} from '../gateway';
import type { Account } from '../trading';

import { assertAcceptHeader, parseFields, UpstoxError } from './protocol';

const { apiKey, apiSecret } = APP_CREDENTIALS.upstox;

const CREDENTIAL_ERROR_CODES = {
  client_id: 'UDAPI100068',
  client_secret: 'UDAPI100069',
  redirect_uri: 'UDAPI100070',
};

export function createSessionRoutes(simulation: Simulation, guard: Guard): Hono<BrokerEnv> {
  const { sessions, orders, redirectUrl } = simulation;
  const routes = new Hono<BrokerEnv>();
  const tokenRequestSchema = z.object({
    client_id: z.literal(apiKey),
    client_secret: z.literal(apiSecret),
    redirect_uri: redirectUrl ? z.literal(redirectUrl) : z.url(),
    grant_type: z.literal('authorization_code'),
  });

  routes.route('/v2/login/authorization/dialog', createLoginRoutes(simulation));

  routes.post('/v2/login/authorization/token', guard('login'), async (context) => {
    assertAcceptHeader(context.req);
    const form = await readFormBody(context.req);
    // The code is spent even if the rest of the request is invalid.
    const accountId = sessions.redeemLoginCode('upstox', form.get('code') ?? '');
    parseFields(tokenRequestSchema, Object.fromEntries(form), CREDENTIAL_ERROR_CODES);
    if (!accountId) throw new UpstoxError(400, 'UDAPI100057', 'Invalid auth code');
    return context.json({
      ...formatProfile(orders.getAccount(accountId)),
      access_token: sessions.issueToken(accountId).accessToken,
      extended_token: null,
    });
  });

  routes.delete('/v2/logout', guard('logout'), (context) => {
    sessions.expireSession(context.var.session);
    return createSuccessReply(true);
  });

  routes.get('/v2/user/profile', guard('profile'), (context) =>
    createSuccessReply(formatProfile(context.var.account)),
  );

  return routes;
}

function createLoginRoutes(simulation: Simulation): Hono {
  return createConsentRoutes(simulation, {
    broker: 'upstox',
    findQueryError: (query) => {
      if (query.response_type !== 'code') return 'The response_type must be code.';
      if (query.client_id !== apiKey) return 'Missing or invalid client_id.';
      if (query.redirect_uri === simulation.redirectUrl) return undefined;
      return `The redirect_uri "${query.redirect_uri ?? ''}" is not the registered one.`;
    },
    createRedirectParameters: ({ state }, code) =>
      new URLSearchParams({ code, ...(state && { state }) }),
  });
}

function formatProfile({ clientId, hasDepositoryAuthority }: Account): object {
  return {
    user_id: clientId,
    user_name: 'Simulated Trader',
    user_type: 'individual',
    email: `${clientId.toLowerCase()}@example.com`,
    broker: 'UPSTOX',
    exchanges: ['NSE', 'BSE', 'NFO', 'CDS', 'MCX'],
    products: ['D', 'I'],
    order_types: ['MARKET', 'LIMIT', 'SL', 'SL-M'],
    poa: hasDepositoryAuthority,
    is_active: true,
  };
}
