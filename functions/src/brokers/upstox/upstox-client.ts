import { compact } from 'es-toolkit';
import { z } from 'zod';

import type { UpstoxSettings } from '../../platform';
import {
  type BrokerFailure,
  type ClientCredentials,
  createHttpClient,
  type FailedReply,
  type HttpClient,
} from '../http-client';
import { isAuthorisationReason } from '../order-row';

const KINDS_BY_CODE = new Map<string, BrokerFailure['kind']>([
  ['UDAPI100050', 'sessionExpired'],
  ['UDAPI10005', 'rateLimited'],
  ['UDAPI100500', 'unavailable'],
  // A read-only token or a misconfigured app. Relinking does not help, even if the status is 401.
  ['UDAPI100067', 'refused'],
  ['UDAPI100068', 'refused'],
  ['UDAPI100069', 'refused'],
  ['UDAPI100070', 'refused'],
  ['UDAPI100073', 'refused'],
]);

const errorEnvelopeSchema = z.object({
  status: z.literal('error'),
  errors: z
    .array(
      z.object({
        message: z.string(),
        error_code: z.string().nullish(),
        errorCode: z.string().nullish(),
      }),
    )
    .min(1),
});

export function createUpstoxClient(
  { apiUrl, orderApiUrl, apiSecret }: UpstoxSettings,
  { acquirePermit, accessToken, code }: ClientCredentials,
): HttpClient {
  return createHttpClient({
    brokerId: 'upstox',
    getBaseUrl: (requestClass) => (requestClass === 'order' ? orderApiUrl : apiUrl),
    headers: {
      Accept: 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    secrets: compact([accessToken, apiSecret, code]),
    acquirePermit,
    parseFailure,
  });
}

function parseFailure({ status, body }: FailedReply): BrokerFailure | null {
  const errors = errorEnvelopeSchema.safeParse(body).data?.errors;
  if (!errors) return null;
  const code = errors[0].error_code ?? errors[0].errorCode ?? '';
  const message = errors.map((error) => error.message).join('\n');
  return { kind: KINDS_BY_CODE.get(code) ?? classifyUnlistedError(status, message), message, code };
}

function classifyUnlistedError(status: number, message: string): BrokerFailure['kind'] {
  if (status === 401) return 'sessionExpired';
  return isAuthorisationReason(message) ? 'authorisationNeeded' : 'refused';
}
