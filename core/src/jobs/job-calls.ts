import { z } from 'zod';

import { defineCall } from '../calls';
import { documentIdSchema } from '../storage';

import { jobCollectionSchema } from './job';

const jobAddressSchema = z.object({ collection: jobCollectionSchema, jobId: documentIdSchema });

/** A cancelled job stays counted. Has no effect on a job that has ended. */
export const cancelJobCall = defineCall({
  name: 'cancelJob',
  request: jobAddressSchema,
  response: z.object({}),
});

/** Restarts a pending job without counting it again. Has no effect once `attempt` is superseded. */
export const retryJobCall = defineCall({
  name: 'retryJob',
  request: jobAddressSchema.extend({ attempt: z.int() }),
  response: z.object({}),
});
