import { type Functions, FunctionsError, httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import {
  type CallContract,
  CallError,
  callErrorCodeSchema,
  omitUndefinedFields,
} from '@candlewright/core/calls';

import { i18n } from '../i18n';

export const CALL_TIMEOUT_MS = 30_000;

const refusalSchema = z.object({ code: callErrorCodeSchema, message: z.string() });

function toCallError(error: unknown): CallError {
  if (error instanceof FunctionsError) {
    const refusal = refusalSchema.safeParse(error.details);
    if (refusal.success) return new CallError(refusal.data.code, refusal.data.message);
    if (error.code === 'functions/deadline-exceeded')
      return new CallError('timeout', i18n.t('errors.timeout'));
  }
  return new CallError('internal', i18n.t('errors.unexpected'));
}

/** Rejects only with `CallError`. After `timeout` or `internal`, the call may have taken effect. */
export async function callFunction<Request extends z.ZodType, Response extends z.ZodType>(
  functions: Functions,
  contract: CallContract<Request, Response>,
  input: z.input<Request>,
): Promise<z.output<Response>> {
  try {
    const callable = httpsCallable(functions, contract.name, { timeout: CALL_TIMEOUT_MS });
    const { data } = await callable(omitUndefinedFields(input));
    return contract.response.parse(data);
  } catch (error) {
    throw toCallError(error);
  }
}
