import {
  type CallContract,
  CallError,
  type CallErrorCode,
  omitUndefinedFields,
} from '@candlewright/core/calls';
import {
  type CallableFunction,
  type CallableOptions,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import type { z } from 'zod';

import { LIGHT_FUNCTION_OPTIONS } from './function-options';

export interface Caller {
  userId: string;
  email: string;
  /** When the user last entered credentials, in epoch milliseconds of the system clock. */
  signedInAt: number;
}

export type Callable = CallableFunction<unknown, Promise<unknown>>;

const STATUS_BY_ERROR_CODE: Record<CallErrorCode, FunctionsErrorCode> = {
  subscribe: 'resource-exhausted',
  linkBroker: 'failed-precondition',
  brokerRefused: 'failed-precondition',
  invalid: 'invalid-argument',
  notFound: 'not-found',
  conflict: 'aborted',
  rateLimited: 'resource-exhausted',
  unauthenticated: 'unauthenticated',
  reauthenticate: 'unauthenticated',
  unavailable: 'unavailable',
  timeout: 'deadline-exceeded',
  internal: 'internal',
};

/** Wraps `handleCall` with authentication, request validation and `CallError` mapping. */
export function createCallable<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallContract<Request, Response>,
  handleCall: (caller: Caller, request: z.output<Request>) => Promise<z.input<Response>>,
  options: CallableOptions = {},
): Callable {
  return onCall({ ...LIGHT_FUNCTION_OPTIONS, ...options }, async ({ auth, data }) => {
    try {
      if (!auth) throw new CallError('unauthenticated', 'Sign in to continue.');
      const request = contract.request.safeParse(data);
      if (!request.success) throw new CallError('invalid', request.error.issues[0].message);
      const caller = {
        userId: auth.uid,
        email: auth.token.email ?? '',
        signedInAt: auth.token.auth_time * 1000,
      };
      return omitUndefinedFields(await handleCall(caller, request.data));
    } catch (error) {
      if (!(error instanceof CallError)) throw error;
      throw new HttpsError(STATUS_BY_ERROR_CODE[error.code], error.message, {
        code: error.code,
        message: error.message,
      });
    }
  });
}
