import { createHash, timingSafeEqual } from 'node:crypto';

import { z } from 'zod';

import type { KiteSettings } from '../../platform';
import type {
  BrokerAccess,
  BrokerSession,
  ConsentRedirect,
  PostbackCue,
  SessionRequest,
} from '../broker';
import { buildUrl } from '../http-client';
import { parseJsonText, postbackIdsSchema, unwrapEnvelope } from '../reply-fields';
import { ignoreExpiredSession, sessionReplySchema, toBrokerSession } from '../session-reply';

import { createKiteClient } from './kite-client';

const DAILY_EXPIRY = '06:00';

const postbackSchema = postbackIdsSchema.extend({
  order_timestamp: z.string(),
  checksum: z.hash('sha256'),
});

function calculateChecksum(...parts: string[]): Buffer {
  return createHash('sha256').update(parts.join('')).digest();
}

export function buildConsentUrl({ loginUrl, apiKey }: KiteSettings, state: string): string {
  // Kite has no state parameter, but adds the pairs in redirect_params to its redirect.
  return buildUrl(loginUrl, '/connect/login', {
    v: '3',
    api_key: apiKey,
    redirect_params: new URLSearchParams({ state }).toString(),
  });
}

export function parseRedirect(query: URLSearchParams): ConsentRedirect {
  const isApproved = query.get('status') === 'success';
  return { state: query.get('state'), code: isApproved ? query.get('request_token') : null };
}

export async function createSession(
  settings: KiteSettings,
  request: SessionRequest,
): Promise<BrokerSession> {
  const { apiKey, apiSecret } = settings;
  const reply = await createKiteClient(settings, request).sendRequest({
    method: 'POST',
    path: '/session/token',
    form: {
      api_key: apiKey,
      request_token: request.code,
      checksum: calculateChecksum(apiKey, request.code, apiSecret).toString('hex'),
    },
    requestClass: 'other',
    replySchema: unwrapEnvelope(sessionReplySchema),
  });
  return toBrokerSession(reply, request.now, DAILY_EXPIRY);
}

export async function endSession(settings: KiteSettings, access: BrokerAccess): Promise<void> {
  await createKiteClient(settings, access)
    .sendRequest({
      method: 'DELETE',
      path: '/session/token',
      query: { api_key: settings.apiKey, access_token: access.accessToken },
      requestClass: 'other',
      replySchema: unwrapEnvelope(z.literal(true)),
    })
    .catch(ignoreExpiredSession);
}

export function parsePostback({ apiSecret }: KiteSettings, rawBody: string): PostbackCue | null {
  const postback = parseJsonText(rawBody, postbackSchema);
  if (!postback) return null;
  const expectedChecksum = calculateChecksum(
    postback.order_id,
    postback.order_timestamp,
    apiSecret,
  );
  return timingSafeEqual(Buffer.from(postback.checksum, 'hex'), expectedChecksum)
    ? { brokerUserId: postback.user_id, brokerOrderId: postback.order_id }
    : null;
}
