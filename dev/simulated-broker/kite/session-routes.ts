import { hash } from 'node:crypto';

import { Hono } from 'hono';
import { z } from 'zod';

import { APP_CREDENTIALS } from '../broker-settings';
import {
  type BrokerEnv,
  createConsentRoutes,
  createSecret,
  createSuccessReply,
  formatTimestamp,
  type Guard,
  type Simulation,
} from '../gateway';
import type { Account } from '../trading';

import { assertVersionHeader, KiteError, parseForm } from './protocol';

const { apiKey, apiSecret } = APP_CREDENTIALS.kite;

const tokenRequestSchema = z.object({
  api_key: z.literal(apiKey),
  request_token: z.string().min(1),
  checksum: z.string().min(1),
});

export function createLoginRoutes(simulation: Simulation): Hono {
  return createConsentRoutes(simulation, {
    broker: 'kite',
    findQueryError: (query) => {
      if (query.api_key !== apiKey) return 'Missing or invalid api_key.';
      return query.v === '3' ? undefined : 'Missing or invalid API version v.';
    },
    createRedirectParameters: (query, loginCode) => {
      const parameters = new URLSearchParams(query.redirect_params);
      parameters.set('action', 'login');
      parameters.set('status', 'success');
      parameters.set('request_token', loginCode);
      return parameters;
    },
  });
}

export function createSessionRoutes(simulation: Simulation, guard: Guard): Hono<BrokerEnv> {
  const { sessions, orders, clock } = simulation;
  const routes = new Hono<BrokerEnv>();

  routes.post('/session/token', guard('login'), async ({ req: request }) => {
    assertVersionHeader(request);
    const form = await parseForm(tokenRequestSchema, request);
    if (form.checksum !== hash('sha256', apiKey + form.request_token + apiSecret)) {
      throw new KiteError(403, 'TokenException', 'Invalid `checksum`.');
    }
    const accountId = sessions.redeemLoginCode('kite', form.request_token);
    if (!accountId) throw new KiteError(403, 'TokenException', 'Token is invalid or has expired.');
    return createSuccessReply({
      ...formatProfile(orders.getAccount(accountId)),
      api_key: apiKey,
      access_token: sessions.issueToken(accountId).accessToken,
      public_token: createSecret(),
      refresh_token: '',
      login_time: formatTimestamp(clock.now()),
    });
  });

  routes.delete('/session/token', guard('logout'), (context) => {
    sessions.expireSession(context.var.session);
    return createSuccessReply(true);
  });

  routes.get('/user/profile', guard('profile'), (context) =>
    createSuccessReply(formatProfile(context.var.account)),
  );

  return routes;
}

function formatProfile({ clientId, hasDepositoryAuthority }: Account): object {
  return {
    user_id: clientId,
    user_type: 'individual',
    email: `${clientId.toLowerCase()}@example.com`,
    user_name: 'Simulated Trader',
    user_shortname: 'Simulated',
    broker: 'ZERODHA',
    exchanges: ['NSE', 'BSE', 'NFO', 'CDS', 'MCX'],
    products: ['CNC', 'NRML', 'MIS'],
    order_types: ['MARKET', 'LIMIT', 'SL', 'SL-M'],
    avatar_url: null,
    meta: { demat_consent: hasDepositoryAuthority ? 'physical' : 'consent' },
  };
}
