import { z } from 'zod';

import type { UpstoxSettings } from '../../platform';
import type { BrokerSession, ConsentRedirect, PostbackCue, SessionRequest } from '../broker';
import { buildUrl, type HttpClient } from '../http-client';
import { parseJsonText, postbackIdsSchema, unwrapEnvelope } from '../reply-fields';
import { ignoreExpiredSession, sessionReplySchema, toBrokerSession } from '../session-reply';

import { createUpstoxClient } from './upstox-client';

const DAILY_EXPIRY = '03:30';

const webhookSchema = postbackIdsSchema.extend({ update_type: z.literal('order') });

export function buildConsentUrl(
  { apiUrl, apiKey }: UpstoxSettings,
  redirectUrl: string,
  state: string,
): string {
  return buildUrl(apiUrl, '/v2/login/authorization/dialog', {
    response_type: 'code',
    client_id: apiKey,
    redirect_uri: redirectUrl,
    state,
  });
}

export function parseRedirect(query: URLSearchParams): ConsentRedirect {
  return { state: query.get('state'), code: query.get('code') };
}

export async function createSession(
  settings: UpstoxSettings,
  redirectUrl: string,
  request: SessionRequest,
): Promise<BrokerSession> {
  const reply = await createUpstoxClient(settings, request).sendRequest({
    method: 'POST',
    path: '/v2/login/authorization/token',
    form: {
      code: request.code,
      client_id: settings.apiKey,
      client_secret: settings.apiSecret,
      redirect_uri: redirectUrl,
      grant_type: 'authorization_code',
    },
    requestClass: 'other',
    // The one reply that has no envelope.
    replySchema: sessionReplySchema,
  });
  return toBrokerSession(reply, request.now, DAILY_EXPIRY);
}

export async function endSession(client: HttpClient): Promise<void> {
  await client
    .sendRequest({
      method: 'DELETE',
      path: '/v2/logout',
      requestClass: 'other',
      replySchema: unwrapEnvelope(z.literal(true)),
    })
    .catch(ignoreExpiredSession);
}

/** Upstox does not sign its webhooks, so anyone can send one. */
export function parsePostback(rawBody: string): PostbackCue | null {
  const webhook = parseJsonText(rawBody, webhookSchema);
  return webhook ? { brokerUserId: webhook.user_id, brokerOrderId: webhook.order_id } : null;
}
