import { compact } from 'es-toolkit';
import { z } from 'zod';

import type { KiteSettings } from '../../platform';
import {
  type BrokerFailure,
  type ClientCredentials,
  createHttpClient,
  type FailedReply,
  type HttpClient,
} from '../http-client';

const errorEnvelopeSchema = z.object({
  status: z.literal('error'),
  message: z.string(),
  error_type: z.string(),
});

export function createKiteClient(
  { apiUrl, apiKey, apiSecret }: KiteSettings,
  { acquirePermit, accessToken, code }: ClientCredentials,
): HttpClient {
  return createHttpClient({
    brokerId: 'kite',
    getBaseUrl: () => apiUrl,
    headers: {
      'X-Kite-Version': '3',
      ...(accessToken && { Authorization: `token ${apiKey}:${accessToken}` }),
    },
    secrets: compact([accessToken, apiSecret, code]),
    acquirePermit,
    parseFailure,
  });
}

function parseFailure(reply: FailedReply): BrokerFailure | null {
  const envelope = errorEnvelopeSchema.safeParse(reply.body).data;
  if (!envelope) return null;
  const { error_type: code, message } = envelope;
  return { kind: classifyError(code, reply), message, code };
}

function classifyError(
  errorType: string,
  { status, requestClass }: FailedReply,
): BrokerFailure['kind'] {
  if (status === 428) return 'authorisationNeeded';
  switch (errorType) {
    // HTTP 403 alone is no expiry: a PermissionException has it too, and relinking does not help.
    case 'TokenException':
      return 'sessionExpired';
    case 'NetworkException':
    case 'DataException':
      return 'unavailable';
    // Unclassified, so it does not prove that the order system ignored the request.
    case 'GeneralException':
      return requestClass === 'order' ? 'unavailable' : 'refused';
    default:
      return 'refused';
  }
}
