import { z } from 'zod';

import { defineCall } from '../calls';
import { instrumentIdSchema, timeframeSchema } from '../market';
import { getCandlesCall } from '../market-data';

import { technicalSummarySchema } from './technical-summary';

/** `rows` holds the latest bars, for the chart. `summary` rates the last of them. */
const technicalsSchema = getCandlesCall.response.extend({
  timeframe: timeframeSchema,
  summary: technicalSummarySchema,
  /** When the last bar will close, or null if it had closed by `asOf`. */
  formingBarCloseTime: z.number().nullable(),
});
export type Technicals = z.infer<typeof technicalsSchema>;

export const getTechnicalsCall = defineCall({
  name: 'getTechnicals',
  request: z.object({ instrumentId: instrumentIdSchema, timeframe: timeframeSchema }),
  response: technicalsSchema,
});
