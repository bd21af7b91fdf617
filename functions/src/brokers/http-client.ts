import { BROKER_NAMES, type BrokerId } from '@candlewright/core/market';
import { attempt, noop } from 'es-toolkit';
import pRetry, { AbortError } from 'p-retry';
import type { z } from 'zod';

import type { AcquirePermit, RequestClass } from './broker';
import { BrokerError, type BrokerErrorKind, isBrokerError } from './broker-error';

const DEFAULT_TIMEOUT_MS = 8000;
// Three timeouts and the delays between them fit in a callable's 30 seconds.
const READ_RETRY_OPTIONS = { retries: 2, minTimeout: 400, randomize: true };

export interface HttpRequest<Reply> {
  /** Only a GET, the default, is retried. */
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string> | [string, string][];
  form?: Record<string, string> | [string, string][];
  json?: Record<string, unknown>;
  requestClass: RequestClass;
  timeoutMs?: number;
  /** Decodes a successful reply. The default reads JSON. */
  decodeBody?: (body: Buffer) => unknown;
  replySchema: z.ZodType<Reply>;
}

export interface HttpClient {
  sendRequest: <Reply>(request: HttpRequest<Reply>) => Promise<Reply>;
}

export interface ClientCredentials {
  acquirePermit: AcquirePermit;
  accessToken?: string;
  /** The authorisation code, while it is exchanged for a session. */
  code?: string;
}

export interface FailedReply {
  status: number;
  body: unknown;
  requestClass: RequestClass;
}

export interface BrokerFailure {
  /** `unavailable` becomes `outcomeUnknown` when the request changes an order. */
  kind: Exclude<BrokerErrorKind, 'outcomeUnknown'>;
  message: string;
  code: string;
}

interface HttpClientOptions {
  brokerId: BrokerId;
  getBaseUrl: (requestClass: RequestClass) => string;
  headers: Record<string, string>;
  /** Removed from error messages, since a broker can echo an invalid value. */
  secrets: string[];
  acquirePermit: AcquirePermit;
  /** Returns null when the body is not the broker's error envelope. */
  parseFailure: (reply: FailedReply) => BrokerFailure | null;
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  return {
    sendRequest: (request) =>
      pRetry(() => sendWithPermit(options, request), {
        ...READ_RETRY_OPTIONS,
        shouldRetry: ({ error }) =>
          (request.method ?? 'GET') === 'GET' &&
          (isBrokerError(error, 'unavailable') || isBrokerError(error, 'rateLimited')),
      }),
  };
}

async function sendWithPermit<Reply>(
  options: HttpClientOptions,
  request: HttpRequest<Reply>,
): Promise<Reply> {
  let resolveCompletion = noop;
  const completion = new Promise<void>((resolve) => {
    resolveCompletion = resolve;
  });
  try {
    await options.acquirePermit(request.requestClass, completion).catch((error: Error) => {
      throw new AbortError(error);
    });
    return await sendOnce(options, request);
  } finally {
    resolveCompletion();
  }
}

async function sendOnce<Reply>(
  options: HttpClientOptions,
  request: HttpRequest<Reply>,
): Promise<Reply> {
  const { ok, status, body } = await fetchReply(options, request).catch((error: Error) => {
    // Only the name is kept: fetch's message can quote the URL or a header, and so a token.
    throw createIndeterminateError(options, request, `Transport failure: ${error.name}`);
  });
  if (!ok) throw createReplyError(options, request, status, body);

  const [, decodedBody] = attempt(() => (request.decodeBody ?? decodeJson)(body));
  const result = request.replySchema.safeParse(decodedBody);
  if (result.success) return result.data;

  const [{ path, code }] = result.error.issues;
  const detail = `HTTP ${status} with an invalid body: ${code} at "${path.join('.')}"`;
  throw createIndeterminateError(options, request, detail);
}

async function fetchReply(
  { getBaseUrl, headers }: HttpClientOptions,
  request: HttpRequest<unknown>,
): Promise<{ ok: boolean; status: number; body: Buffer }> {
  const { method, path, query, form, json, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const response = await fetch(buildUrl(getBaseUrl(request.requestClass), path, query), {
    method,
    headers: { ...headers, ...(json && { 'Content-Type': 'application/json' }) },
    body: json ? JSON.stringify(json) : form && new URLSearchParams(form),
    // Following a 307 or 308 would send an order a second time.
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const body = Buffer.from(await response.arrayBuffer());
  return { ok: response.ok, status: response.status, body };
}

export function buildUrl(
  baseUrl: string,
  path: string,
  query?: HttpRequest<unknown>['query'],
): string {
  const url = new URL(baseUrl.replace(/\/$/, '') + path);
  url.search = new URLSearchParams(query).toString();
  return url.href;
}

function decodeJson(body: Buffer): unknown {
  return JSON.parse(body.toString());
}

function createReplyError(
  options: HttpClientOptions,
  request: HttpRequest<unknown>,
  status: number,
  rawBody: Buffer,
): BrokerError {
  if (status === 429) {
    const message = `${BROKER_NAMES[options.brokerId]} is getting too many requests. Try again in a moment.`;
    return new BrokerError('rateLimited', message, 'HTTP 429');
  }
  const [, body] = attempt(() => decodeJson(rawBody));
  const failure = options.parseFailure({ status, body, requestClass: request.requestClass });
  if (!failure) return createIndeterminateError(options, request, `HTTP ${status}`);

  const message = redactSecrets(failure.message, options.secrets);
  const detail = `HTTP ${status} ${failure.code}: ${message}`;
  return status >= 500 || status === 408 || failure.kind === 'unavailable'
    ? createIndeterminateError(options, request, detail)
    : new BrokerError(failure.kind, message, detail);
}

/** For a failure that does not show whether the broker processed `request`. */
function createIndeterminateError(
  { brokerId }: HttpClientOptions,
  request: HttpRequest<unknown>,
  detail: string,
): BrokerError {
  const brokerName = BROKER_NAMES[brokerId];
  return request.requestClass === 'order'
    ? new BrokerError('outcomeUnknown', `${brokerName} hasn’t confirmed this yet.`, detail)
    : new BrokerError('unavailable', `${brokerName} isn’t responding. Try again shortly.`, detail);
}

function redactSecrets(text: string, secrets: string[]): string {
  return secrets.reduce((result, secret) => result.replaceAll(secret, '[redacted]'), text);
}
