import { z } from 'zod';

export const callErrorCodeSchema = z.enum([
  /** A plan limit was reached or the plan has expired. */
  'subscribe',
  /** The action needs a broker session, and there is no valid one. */
  'linkBroker',
  'brokerRefused',
  'invalid',
  'notFound',
  'conflict',
  'rateLimited',
  'unauthenticated',
  'reauthenticate',
  'unavailable',
  'timeout',
  'internal',
]);
export type CallErrorCode = z.infer<typeof callErrorCodeSchema>;

/** An expected failure of a call. `message` is shown to the user as it is. */
export class CallError extends Error {
  override readonly name = 'CallError';
  readonly code: CallErrorCode;

  constructor(code: CallErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
