import { brokerIdSchema, instrumentIdSchema } from '@candlewright/core/market';
import { z } from 'zod';

import { clientIdSchema } from '../trading';

import { operationSchema } from './operation';

/** Describes a request. As a filter, an absent field matches every request. */
export const requestScopeSchema = z.strictObject({
  broker: brokerIdSchema.optional(),
  clientId: clientIdSchema.optional(),
  operation: operationSchema.optional(),
  /** Known for `history` requests and postbacks. */
  instrumentId: instrumentIdSchema.optional(),
});
export type RequestScope = z.infer<typeof requestScopeSchema>;

const SCOPE_FIELDS = requestScopeSchema.keyof().options;

export function matchesScope(filter: RequestScope, request: RequestScope): boolean {
  return SCOPE_FIELDS.every((field) => !filter[field] || filter[field] === request[field]);
}
