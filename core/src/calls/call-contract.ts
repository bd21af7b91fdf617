import type { z } from 'zod';

/** Mumbai: nearest to the brokers' servers. */
export const FUNCTIONS_REGION = 'asia-south1';

/** The name and schemas of one callable function, shared by the app and the server. */
export interface CallContract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  request: Request;
  response: Response;
}

export type CallInput<Contract extends CallContract> = z.input<Contract['request']>;
export type CallRequest<Contract extends CallContract> = z.output<Contract['request']>;
export type CallResponse<Contract extends CallContract> = z.output<Contract['response']>;

export function defineCall<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallContract<Request, Response>,
): CallContract<Request, Response> {
  return contract;
}

/** The callable protocol encodes `undefined` as null, which optional fields reject. */
export function omitUndefinedFields(payload: unknown): unknown {
  return JSON.parse(JSON.stringify(payload));
}
