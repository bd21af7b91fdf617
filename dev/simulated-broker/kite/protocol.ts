import { DAY_MS, MINUTE_MS } from '@candlewright/core/market';
import type { HonoRequest } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { z } from 'zod';

import { APP_CREDENTIALS } from '../broker-settings';
import {
  type BrokerProtocol,
  type GuardFailure,
  type Operation,
  type RateLimit,
  readFormBody,
} from '../gateway';
import type { AccountId } from '../trading';

export class KiteError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly errorType: string,
    message: string,
  ) {
    super(message);
  }
}

const GUARD_ERRORS: Record<GuardFailure, ConstructorParameters<typeof KiteError>> = {
  invalidToken: [403, 'TokenException', 'Incorrect `api_key` or `access_token`.'],
  readOnlyToken: [403, 'PermissionException', 'Insufficient permission for that call.'],
  rateLimited: [429, 'NetworkException', 'Too many requests'],
  unavailable: [503, 'NetworkException', 'Service unavailable'],
};

export function createInputError(message: string): KiteError {
  return new KiteError(400, 'InputException', message);
}

/** Throws an `InputException` that names the first invalid field. */
export function parseFields<Fields>(schema: z.ZodType<Fields>, input: unknown): Fields {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw createInputError(`Missing or invalid \`${result.error.issues[0].path.join('.')}\`.`);
}

export async function parseForm<Fields>(
  schema: z.ZodType<Fields>,
  request: HonoRequest,
): Promise<Fields> {
  return parseFields(schema, Object.fromEntries(await readFormBody(request)));
}

export function assertVersionHeader(request: HonoRequest): void {
  if (request.header('X-Kite-Version') !== '3') {
    throw createInputError('Missing or invalid `X-Kite-Version` header.');
  }
}

function readAccessToken(request: HonoRequest, operation: Operation): string {
  assertVersionHeader(request);
  const [apiKey, accessToken] =
    operation === 'logout'
      ? [request.query('api_key'), request.query('access_token')]
      : (/^token ([^:]+):(.+)$/.exec(request.header('Authorization') ?? '')?.slice(1) ?? []);
  if (!apiKey || !accessToken) throw createInputError('Invalid `api_key` or `access_token`.');
  if (apiKey !== APP_CREDENTIALS.kite.apiKey) throw new KiteError(...GUARD_ERRORS.invalidToken);
  return accessToken;
}

/** Market data is limited per API key, and so across accounts; the rest per account. */
function getRateLimits(operation: Operation, { clientId }: AccountId): RateLimit[] {
  if (operation === 'quotes') return [{ key: 'kite:quotes', requestCount: 1, windowMs: 1000 }];
  if (operation === 'history') return [{ key: 'kite:history', requestCount: 3, windowMs: 1000 }];
  if (operation !== 'placeOrder') {
    return [{ key: `kite:other:${clientId}`, requestCount: 10, windowMs: 1000 }];
  }
  const key = `kite:placeOrder:${clientId}`;
  return [
    { key, requestCount: 10, windowMs: 1000 },
    { key, requestCount: 400, windowMs: MINUTE_MS },
    { key, requestCount: 5000, windowMs: DAY_MS },
  ];
}

export const KITE_PROTOCOL: BrokerProtocol = {
  broker: 'kite',
  readAccessToken,
  readOrderTag: async (request) => (await readFormBody(request)).get('tag'),
  getRateLimits,
  createError: (failure) => new KiteError(...GUARD_ERRORS[failure]),
};
