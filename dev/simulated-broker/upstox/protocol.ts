import { getMinuteOfDay, MINUTE_MS, parseTimeOfDay } from '@candlewright/core/market';
import type { HonoRequest } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';

import {
  type BrokerProtocol,
  type GuardFailure,
  type Operation,
  type RateLimit,
  readJsonBody,
} from '../gateway';
import type { AccountId } from '../trading';

/** For bad requests that have no code of their own. */
export const INVALID_INPUT_CODE = 'UDAPI100036';

const SERVICE_OPEN_TIME = '05:30';
const ORDER_OPERATIONS: readonly Operation[] = ['placeOrder', 'modifyOrder', 'cancelOrder'];

export class UpstoxError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly errorCode: string,
    message: string,
  ) {
    super(message);
  }
}

const GUARD_ERRORS: Record<GuardFailure, ConstructorParameters<typeof UpstoxError>> = {
  invalidToken: [401, 'UDAPI100050', 'Invalid token used to access API'],
  readOnlyToken: [403, 'UDAPI100067', 'This API is not permitted with a read-only token'],
  rateLimited: [429, 'UDAPI10005', 'Too many requests sent'],
  unavailable: [503, 'UDAPI100500', 'Something went wrong'],
};

const tagSchema = z.object({ tag: z.string() });

/** Throws an error that names the first invalid field, with its code in `errorCodes` if it has one. */
export function parseFields<Fields>(
  schema: z.ZodType<Fields>,
  input: unknown,
  errorCodes: Partial<Record<string, string>> = {},
): Fields {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const field = result.error.issues[0].path.join('.') || 'JSON body';
  throw new UpstoxError(
    400,
    errorCodes[field] ?? INVALID_INPUT_CODE,
    `Missing or invalid ${field}`,
  );
}

export function assertAcceptHeader(request: HonoRequest): void {
  if (!request.header('Accept')?.includes('application/json')) {
    throw new UpstoxError(406, INVALID_INPUT_CODE, 'The Accept header must be application/json');
  }
}

/** Orders and funds are served from 05:30 to midnight. */
export function assertServiceHours(now: number, errorCode: string): void {
  if (getMinuteOfDay(now) < parseTimeOfDay(SERVICE_OPEN_TIME)) {
    throw new UpstoxError(400, errorCode, 'This service is available from 5:30 AM to 12:00 AM IST');
  }
}

function readAccessToken(request: HonoRequest): string {
  assertAcceptHeader(request);
  const accessToken = /^Bearer (.+)$/.exec(request.header('Authorization') ?? '')?.[1];
  if (!accessToken) throw new UpstoxError(...GUARD_ERRORS.invalidToken);
  return accessToken;
}

function getRateLimits(operation: Operation, { clientId }: AccountId): RateLimit[] {
  const isOrderOperation = ORDER_OPERATIONS.includes(operation);
  const key = `upstox:${isOrderOperation ? 'orders' : operation}:${clientId}`;
  return [
    { key, requestCount: isOrderOperation ? 10 : 50, windowMs: 1000 },
    { key, requestCount: 500, windowMs: MINUTE_MS },
    { key, requestCount: 2000, windowMs: 30 * MINUTE_MS },
  ];
}

export const UPSTOX_PROTOCOL: BrokerProtocol = {
  broker: 'upstox',
  readAccessToken,
  readOrderTag: async (request) =>
    tagSchema.safeParse(await readJsonBody(request)).data?.tag ?? null,
  getRateLimits,
  createError: (failure) => new UpstoxError(...GUARD_ERRORS[failure]),
};
